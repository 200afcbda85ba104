import {describeCountdown} from './rightsWording';

// The clocks go forward on 28 March 2027, within this period.
it.each([
  ['2027-03-20T12:00:00Z', '14 days left'],
  ['2027-04-02T22:59:00Z', '1 day left'],
  ['2027-04-02T23:00:00Z', 'Last day'],
  ['2027-04-03T23:00:00Z', 'Ended'],
])('counts UK days: at %s the label is "%s"', (now, expected) => {
  jest.useFakeTimers({now: new Date(now)});
  const right = {kind: 'cancellation', deadlineDate: '2027-04-03'};

  expect(describeCountdown(right, '2027-03-20').label).toBe(expected);
});
