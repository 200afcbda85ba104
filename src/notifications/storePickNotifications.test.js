import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import {buildStorePickNotifications} from './storePickNotifications';

function listInstants(now) {
  return buildStorePickNotifications(Date.parse(now)).map(({timestamp}) =>
    moment.utc(timestamp).format('YYYY-MM-DDTHH:mm[Z]'),
  );
}

afterEach(() => moment.tz.setDefault());

it.each([
  ['2027-01-06T12:00Z', '2027-01-08T06:00Z'],
  ['2027-01-08T05:59Z', '2027-01-08T06:00Z'],
  ['2027-01-08T06:00Z', '2027-01-15T06:00Z'],
  ['2027-03-28T00:30Z', '2027-04-02T05:00Z'],
])('at %s, schedules the first notification for %s', (now, expected) => {
  expect(listInstants(now)[0]).toBe(expected);
});

it.each([
  ['2027-03-24T12:00Z', ['2027-03-26T06:00Z', '2027-04-02T05:00Z']],
  ['2027-10-27T12:00Z', ['2027-10-29T05:00Z', '2027-11-05T06:00Z']],
])('keeps 06:00 UK time across the clock change after %s', (now, expected) => {
  expect(listInstants(now).slice(0, 2)).toEqual(expected);
});

it('ignores the default time zone', () => {
  moment.tz.setDefault('Pacific/Auckland');

  expect(listInstants('2027-01-07T22:00Z')[0]).toBe('2027-01-08T06:00Z');
});
