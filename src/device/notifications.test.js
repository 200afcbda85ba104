import notifee, {EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

import {buildStorePickNotifications} from '../notifications/storePickNotifications';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

it('schedules a payload and a trigger that pass Notifee’s validation', async () => {
  const [notification] = buildStorePickNotifications();

  await createNotifications().replaceSchedule([notification]);

  const [payload, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateNotification(payload).data).toEqual({path: 'store'});
  expect(validateTrigger(trigger).timestamp).toBe(notification.timestamp);
});

it('cancels only after a schedule in progress has been written', async () => {
  const notifications = createNotifications();

  notifications.replaceSchedule(buildStorePickNotifications());
  await notifications.cancelAll();

  expect(
    notifee.cancelAllNotifications.mock.invocationCallOrder.at(-1),
  ).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder.at(-1),
  );
});

it('delivers a press that precedes the subscription', async () => {
  const notifications = createNotifications();
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  const listener = jest.fn();

  await handleEvent({
    type: EventType.PRESS,
    detail: {notification: {data: {path: 'store'}}},
  });
  notifications.subscribe(listener);

  expect(listener.mock.calls).toEqual([['store']]);
});
