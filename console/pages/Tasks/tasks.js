import {getUkMoment} from '../../../src/utils/dates';
import {formatPence} from '../../../src/utils/money';
import {DISPUTE_REASONS} from '../../../src/utils/tasks';
import {KIND_LABELS, TYPE_LABELS} from './labels';

/** "Dispute · damaged item · £30.00" or "Bill · £28.00 a month" */
export function describeTask({
  type,
  disputeReason,
  claimedPence,
  monthlyCostPence,
}) {
  const details =
    type === 'dispute'
      ? [
          DISPUTE_REASONS[disputeReason].label.toLowerCase(),
          claimedPence && formatPence(claimedPence),
        ]
      : [`${formatPence(monthlyCostPence)} a month`];
  return [TYPE_LABELS[type], ...details].filter(Boolean).join(' · ');
}

export function isSnoozed({snoozeEndsAt}) {
  return snoozeEndsAt !== null && getUkMoment().isBefore(snoozeEndsAt);
}

export function isOpen({closedAt}) {
  return closedAt === null;
}

export function selectKindLabels(kinds) {
  return Object.fromEntries(kinds.map(kind => [kind, KIND_LABELS[kind]]));
}
