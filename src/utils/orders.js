import {formatWeekdayDate, getUkMoment} from './dates';

export const CLOSE_REASON_LABELS = {
  kept: 'You kept it',
  returned: 'You sent it back',
  cancelled: 'It was cancelled',
  refunded: 'You were refunded',
};

export function isArrivalCheckDue(order) {
  return (
    order.status === 'placed' &&
    getUkMoment().isSameOrAfter(getUkMoment(order.arrivalCheckDate))
  );
}

/** "Expected by Mon 4 Jan" */
export function formatExpectedDate({expectedDate}) {
  const isPast = getUkMoment().isAfter(getUkMoment(expectedDate), 'day');
  const prefix = isPast ? 'Was expected' : 'Expected';
  return `${prefix} by ${formatWeekdayDate(expectedDate)}`;
}
