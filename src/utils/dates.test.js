import {formatRecentDate, formatShortDate, parseTypedDate} from './dates';

beforeEach(() => jest.setSystemTime(new Date('2027-07-02T12:00:00Z')));

it('formats an instant as its UK date', () => {
  expect(formatShortDate('2027-06-10T23:30:00Z')).toBe('11 Jun');
});

it('adds the year to a date in another year', () => {
  expect(formatShortDate('2026-12-29')).toBe('29 Dec 2026');
});

it('names the previous UK day Yesterday', () => {
  expect(formatRecentDate('2027-06-30T23:30:00Z')).toBe('Yesterday');
});

it.each([
  ['04/01/2027', '2027-01-04'],
  ['4.1.27', '2027-01-04'],
  ['14-11-26', '2026-11-14'],
  [' 4th January, 2027 ', '2027-01-04'],
  ['04012027', '2027-01-04'],
  ['2027-01-04', '2027-01-04'],
  ['31/02/2027', null],
  ['11/14/2026', null],
  ['4/1', null],
  ['', null],
])('parses the typed date "%s" as %s', (text, expectedDate) => {
  expect(parseTypedDate(text)).toBe(expectedDate);
});
