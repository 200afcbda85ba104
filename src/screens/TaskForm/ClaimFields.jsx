import {useWatch} from 'react-hook-form';

import {ChoiceField} from '../../components/ChoiceField';
import {DateField} from '../../components/DateField';
import {FormField} from '../../components/FormField';
import {formatPence, parsePounds} from '../../utils/money';
import {DISPUTE_REASONS} from '../../utils/tasks';
import {amountRules} from '../../utils/validation';
import {AccountNumberField} from './AccountNumberField';
import {resolveRemedy} from './formValues';

const REMEDY_OPTIONS = [
  {value: 'refund', label: 'A refund'},
  {value: 'replacement', label: 'A replacement'},
];

function listReasonOptions(provider, order) {
  return Object.entries(DISPUTE_REASONS)
    .map(([value, reason]) => ({value, ...reason}))
    .filter(({isAboutContract}) => !order || !isAboutContract)
    .filter(({sector}) => !sector || sector === provider?.sector);
}

function ClaimedAmountField({control, order}) {
  const limit =
    order && `up to ${formatPence(order.totalPence)}, the order’s total.`;

  function validateAmount(text) {
    return order && parsePounds(text) > order.totalPence
      ? `You can only claim ${limit}`
      : amountRules.validate(text);
  }

  return (
    <FormField
      control={control}
      name="claimedAmount"
      kind="money"
      label="Amount to claim"
      hint={limit && `Anything ${limit}`}
      rules={{validate: validateAmount}}
    />
  );
}

/** What identifies the purchase or charge, where there is no order to say. */
function IncidentFields({control, disputeReason}) {
  const reason = DISPUTE_REASONS[disputeReason];
  return (
    <>
      <AccountNumberField control={control} isOrder={reason?.isAboutGoods} />
      {disputeReason === 'charged_after_cancellation' && (
        <DateField
          control={control}
          name="cancellationDate"
          label="Date you cancelled (optional)"
          allowsFuture={false}
        />
      )}
      {reason && (
        <DateField
          control={control}
          name="incidentDate"
          label={`${reason.dateLabel} (optional)`}
          hint="It helps us quote the right that fits."
          allowsFuture={false}
        />
      )}
    </>
  );
}

/** The fields of a dispute, about `order` if given. */
export function ClaimFields({control, order}) {
  const [provider, disputeReason, remedy] = useWatch({
    control,
    name: ['provider', 'disputeReason', 'remedy'],
  });
  return (
    <>
      <ChoiceField
        control={control}
        name="disputeReason"
        label="What went wrong?"
        options={listReasonOptions(provider, order)}
        rules={{required: 'Choose what went wrong.'}}
      />
      {DISPUTE_REASONS[disputeReason]?.isAboutGoods && (
        <ChoiceField
          control={control}
          name="remedy"
          label="What would you like?"
          options={REMEDY_OPTIONS}
        />
      )}
      {resolveRemedy(disputeReason, remedy) === 'refund' && (
        <ClaimedAmountField control={control} order={order} />
      )}
      {!order && (
        <IncidentFields control={control} disputeReason={disputeReason} />
      )}
    </>
  );
}
