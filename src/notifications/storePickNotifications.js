import {getUkMoment} from '../utils/dates';

const FRIDAY = 5;
const REFRESH_HOUR = 6;
const SCHEDULED_WEEK_COUNT = 8;

/**
 * Returns a notification for each coming Friday at 06:00 UK time. Each has its own timestamp,
 * because a weekly repeat would drift by an hour when the clocks change.
 */
export function buildStorePickNotifications(now = Date.now()) {
  const firstRefresh = getUkMoment(now)
    .isoWeekday(FRIDAY)
    .hour(REFRESH_HOUR)
    .startOf('hour');
  if (!firstRefresh.isAfter(now)) {
    firstRefresh.add(1, 'week');
  }
  return Array.from({length: SCHEDULED_WEEK_COUNT}, (_, weekIndex) => {
    const refresh = firstRefresh.clone().add(weekIndex, 'weeks');
    return {
      id: `store-picks-${refresh.format('YYYY-MM-DD')}`,
      title: 'Your Friday picks are in',
      body: 'A fresh set of finds, chosen for your taste and budget.',
      path: 'store',
      timestamp: refresh.valueOf(),
    };
  });
}
