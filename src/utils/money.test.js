import {formatPence, parsePounds} from './money';

it('formats pence with a thousands separator', () => {
  expect(formatPence(123_456)).toBe('£1,234.56');
});

it.each([
  ['40', 4000],
  ['£1,200.5', 120_050],
  [' 19.99 ', 1999],
  ['.5', 50],
])('parses %p as %p pence', (text, expectedPence) => {
  expect(parsePounds(text)).toBe(expectedPence);
});

it.each(['', '£', 'ten', '1.234', '12,50', '-5'])(
  'refuses %p as an amount',
  text => {
    expect(parsePounds(text)).toBeNull();
  },
);
