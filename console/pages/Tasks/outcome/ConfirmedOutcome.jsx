import {formatShortDate} from '../../../../src/utils/dates';
import {formatPence} from '../../../../src/utils/money';
import {
  useDismissContestMutation,
  useRefundTaskFeeMutation,
} from '../../../api';
import {DetailList} from '../../../components/DetailList';
import {KIND_LABELS} from '../labels';
import {ExplainedAction} from './ExplainedAction';
import {AMOUNT_LABELS} from './outcomeValues';

const FEE_STATUS_LABELS = {
  pending: 'not paid yet',
  paid: 'paid',
  failed: 'written off',
};

function describeFee({feePence, feeStatus, outcome}) {
  if (!feeStatus) {
    return 'None';
  }
  const status = outcome.isFeeRefunded
    ? 'refunded'
    : FEE_STATUS_LABELS[feeStatus];
  return `${formatPence(feePence)}, ${status}`;
}

function getDetails(task) {
  const {kind, amountPence, endDate, finalPaymentPence, isContested} =
    task.outcome;
  return {
    Result: KIND_LABELS[kind],
    ...(kind in AMOUNT_LABELS && {
      [AMOUNT_LABELS[kind]]: formatPence(amountPence),
    }),
    'End date': endDate && formatShortDate(endDate),
    'Final payment':
      finalPaymentPence !== null && formatPence(finalPaymentPence),
    Ruling: isContested && task.queueReason === null && 'Didn’t happen',
    'Our fee': describeFee(task),
  };
}

export function ConfirmedOutcome({task}) {
  const [refundTaskFee] = useRefundTaskFeeMutation();
  const [dismissContest] = useDismissContestMutation();
  const {isContested, isFeeRefunded} = task.outcome;
  const needsRuling = isContested && task.queueReason !== null;
  const hasRefundableFee = task.feePence > 0 && !isFeeRefunded;

  return (
    <>
      <DetailList valuesByLabel={getDetails(task)} />
      {(needsRuling || hasRefundableFee) && (
        <ExplainedAction
          taskId={task.id}
          label={hasRefundableFee ? 'Refund the fee' : 'Agree it didn’t happen'}
          description="This can’t be undone."
          mutate={refundTaskFee}
        />
      )}
      {needsRuling && (
        <ExplainedAction
          taskId={task.id}
          label="Keep the outcome"
          description="Tell the customer how you know that it went through."
          mutate={dismissContest}
        />
      )}
    </>
  );
}
