import {formatRecentDate, formatShortDate} from './dates';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-07-02T12:00:00Z')}));

it('formats an instant as its UK date', () => {
  expect(formatShortDate('2027-06-10T23:30:00Z')).toBe('11 Jun');
});

it('adds the year to a date in another year', () => {
  expect(formatShortDate('2026-12-29')).toBe('29 Dec 2026');
});

it('names the previous UK day Yesterday', () => {
  expect(formatRecentDate('2027-06-30T23:30:00Z')).toBe('Yesterday');
});
