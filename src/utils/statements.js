import {getUkMoment} from './dates';

const DATE_FORMAT = 'D MMM YYYY';

/** "1 Sep to 31 Dec 2026" */
export function formatStatementPeriod({startDate, endDate}) {
  const [start, end] = [getUkMoment(startDate), getUkMoment(endDate)];
  if (startDate === endDate) {
    return end.format(DATE_FORMAT);
  }
  const startFormat = start.isSame(end, 'year') ? 'D MMM' : DATE_FORMAT;
  return `${start.format(startFormat)} to ${end.format(DATE_FORMAT)}`;
}
