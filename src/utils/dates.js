import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

const UK_TIME_ZONE = 'Europe/London';
const TYPED_DATE_FORMATS = [
  'D M YYYY',
  'D M YY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'Do MMM YYYY',
  'Do MMMM YYYY',
  'DDMMYYYY',
  'YYYY M D',
];

/** Returns `value` (an ISO date or instant; by default, now) in UK time, wherever the phone is. */
export function getUkMoment(value = Date.now()) {
  return moment.tz(value, UK_TIME_ZONE);
}

function formatWithYearIfNeeded(value, format) {
  const date = getUkMoment(value);
  return date.format(
    date.isSame(getUkMoment(), 'year') ? format : `${format} YYYY`,
  );
}

/** "4 Jan" */
export function formatShortDate(value) {
  return formatWithYearIfNeeded(value, 'D MMM');
}

/** "4 January" */
export function formatLongDate(value) {
  return formatWithYearIfNeeded(value, 'D MMMM');
}

/** "Mon 4 Jan" */
export function formatWeekdayDate(value) {
  return formatWithYearIfNeeded(value, 'ddd D MMM');
}

/** "Today", "Yesterday" or "4 Jan" */
export function formatRecentDate(value) {
  const dayCount = getUkMoment()
    .startOf('day')
    .diff(getUkMoment(value).startOf('day'), 'days');
  return {0: 'Today', 1: 'Yesterday'}[dayCount] ?? formatShortDate(value);
}

/** "2 hours ago". A phone whose clock is slow still never reads "in 2 minutes". */
export function formatTimeAgo(value) {
  return moment.min(getUkMoment(value), getUkMoment()).fromNow();
}

/** "2027-01-04", the UK date of `value` or of now. Such strings compare in date order. */
export function formatIsoDate(value) {
  return getUkMoment(value).format('YYYY-MM-DD');
}

/** Formats "2027-01-04" as "04/01/2027", the text of a date field. */
export function formatDateForInput(value) {
  return value ? getUkMoment(value).format('DD/MM/YYYY') : '';
}

/** Returns the ISO date of day-first text such as "4/1/27" or "4 Jan 2027", or null. */
export function parseTypedDate(text) {
  // In strict mode, the D and M tokens refuse a leading zero.
  const normalizedText = text
    .replace(/[\s/.,-]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .trim();
  const date = moment(normalizedText, TYPED_DATE_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}
