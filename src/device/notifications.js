import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import escapeHtml from 'validator/lib/escape';

import {colors} from '../theme';
import {createSerialQueue} from '../utils/createSerialQueue';

const IS_ANDROID = Platform.OS === 'android';
const UPDATES_CHANNEL = {
  id: 'updates',
  name: 'Tasks, prices and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
// Silent, since it fires at 06:00.
const SCHEDULED_CHANNEL = {
  id: 'store-picks',
  name: 'Friday picks',
  importance: AndroidImportance.LOW,
};

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Android renders a notification's text as HTML. */
function escapeText(text) {
  return IS_ANDROID ? escapeHtml(text) : text;
}

function buildPayload({id, title, body, path}, channel) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {path},
    android: {
      channelId: channel.id,
      color: colors.primary,
      pressAction: {id: 'default'},
      smallIcon: 'ic_notification',
    },
    ios: channel.sound ? {sound: channel.sound} : {},
  };
}

async function displayNotification(notification) {
  await notifee.createChannel(UPDATES_CHANNEL);
  await notifee.displayNotification(
    buildPayload(notification, UPDATES_CHANNEL),
  );
}

async function replaceSchedule(notifications) {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(SCHEDULED_CHANNEL);
  for (const notification of notifications) {
    await notifee.createTriggerNotification(
      buildPayload(notification, SCHEDULED_CHANNEL),
      {type: TriggerType.TIMESTAMP, timestamp: notification.timestamp},
    );
  }
}

/** Returns `subscribe(listener)`. A press that launches the app waits for the listener. */
function listenForPresses() {
  let listener = null;
  let pendingPath = null;

  function handlePress({notification}) {
    if (listener) {
      listener(notification.data.path);
    } else {
      pendingPath = notification.data.path;
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handlePress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribe(newListener) {
    listener = newListener;
    if (pendingPath) {
      listener(pendingPath);
      pendingPath = null;
    }
    // iOS reports the press that launched the app as an event instead.
    if (IS_ANDROID) {
      notifee
        .getInitialNotification()
        .then(press => press && handlePress(press));
    }
    return () => {
      listener = null;
    };
  };
}

/** A notification is `{id, title, body, path}`; a scheduled one adds `timestamp`. */
export function createNotifications() {
  // An operation in progress must not outlast a later cancellation.
  const enqueueOperation = createSerialQueue();

  return {
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    displayNotification: notification =>
      enqueueOperation(() => displayNotification(notification)),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    // Notifee's own function does nothing on iOS.
    openSettings: () =>
      IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings(),
    replaceSchedule: notifications =>
      enqueueOperation(() => replaceSchedule(notifications)),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    subscribe: listenForPresses(),
  };
}
