import {formatRecentDate, getUkMoment} from '../../src/utils/dates';

/** "Today 07:12" or "4 Jan 16:30" */
export function formatDateTime(value) {
  return `${formatRecentDate(value)} ${getUkMoment(value).format('HH:mm')}`;
}

/** "Now", "12 min", "2 h" or "3 d" */
export function formatAge(value) {
  for (const [unit, symbol] of [
    ['days', 'd'],
    ['hours', 'h'],
    ['minutes', 'min'],
  ]) {
    const count = getUkMoment().diff(value, unit);
    if (count > 0) {
      return `${count} ${symbol}`;
    }
  }
  return 'Now';
}
