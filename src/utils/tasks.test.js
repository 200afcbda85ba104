import {formatSavingPeriod} from './tasks';

it.each([
  [null, 'a year'],
  [3, 'over 3 months'],
  [12, 'a year'],
  [18, 'a year'],
])(
  'formats the saving period of termMonths=%s as "%s"',
  (termMonths, expected) => {
    expect(formatSavingPeriod({termMonths})).toBe(expected);
  },
);
