import {formatPence} from './money';
import {formatCount} from './text';

/** How each type of task reads. `feeBasis` follows the fee's percentage. */
export const TASK_TYPES = {
  bill: {
    icon: 'trending-down',
    title: 'Lower a bill',
    summary: 'We compare deals and haggle for you. You see any offer first.',
    feeBasis: 'of one month’s saving',
  },
  cancellation: {
    icon: 'calendar-remove-outline',
    title: 'Cancel a subscription',
    summary: 'We give notice for you, and chase until they confirm.',
    feeBasis: 'of one month’s cost',
  },
  dispute: {
    icon: 'cash-refund',
    title: 'Get money back',
    summary: 'Wrong charge or faulty goods? We write the claim and chase it.',
    feeBasis: 'of what we get back',
  },
};

/** `dateLabel` names `incidentDate`. Only a reason that `isAboutGoods` allows a replacement. */
export const DISPUTE_REASONS = {
  missing_delivery: {
    label: 'Missing delivery',
    dateLabel: 'Date ordered',
    isAboutGoods: true,
  },
  damaged_item: {
    label: 'Damaged item',
    dateLabel: 'Date delivered',
    isAboutGoods: true,
  },
  faulty_item: {
    label: 'Faulty item',
    dateLabel: 'Date delivered',
    isAboutGoods: true,
  },
  not_as_described: {
    label: 'Not as described',
    dateLabel: 'Date delivered',
    isAboutGoods: true,
  },
  wrong_charge: {label: 'Wrong charge', dateLabel: 'Date charged'},
  duplicate_charge: {label: 'Charged twice', dateLabel: 'Date charged'},
  charged_after_cancellation: {
    label: 'Charged after cancelling',
    dateLabel: 'Date charged',
    isAboutContract: true,
  },
  mid_contract_rise: {
    label: 'Mid-contract price rise',
    dateLabel: 'Date they told you',
    isAboutContract: true,
  },
  energy_back_billing: {
    label: 'Energy catch-up bill',
    dateLabel: 'Date of the bill',
    isAboutContract: true,
    sector: 'energy',
  },
};

const TONES_BY_STATUS = {
  draft: 'neutral',
  awaiting_approval: 'warning',
  in_progress: 'primary',
  needs_decision: 'warning',
  succeeded: 'success',
  failed: 'neutral',
  cancelled: 'neutral',
};

export function getTaskTone(task) {
  return task.outcome?.isContested ? 'neutral' : TONES_BY_STATUS[task.status];
}

/** A draft may have no provider yet. */
export function getTaskTitle(task) {
  return task.provider?.name ?? TASK_TYPES[task.type].title;
}

/** "£42.00 a month" or "£96.00 a year" */
export function formatTaskCost({costPence, costPeriod}) {
  return `${formatPence(costPence)} a ${costPeriod === 'yearly' ? 'year' : 'month'}`;
}

/** The period of a `yearlySavingPence`, which stops at the end of a term shorter than a year. */
export function formatSavingPeriod({termMonths}) {
  return termMonths && termMonths < 12
    ? `over ${formatCount(termMonths, 'month')}`
    : 'a year';
}
