import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakeDevice} from '../../dev/createFakeDevice';
import {mockApi} from '../../test/support/fakeApi';
import {FakeWebSocket} from '../../test/support/FakeWebSocket';
import {
  buildNotification,
  buildNotificationPage,
  buildPreferences,
} from '../../test/support/fixtures/notifications';
import {buildTask} from '../../test/support/fixtures/tasks';
import {buildStore} from '../../test/support/fixtures/taste';
import {renderApp} from '../../test/support/renderApp';
import {api} from '../api';
import {sessionExpired} from '../store/sessionSlice';
import {signOut} from '../store/signOut';

const TASK_EVENT_TITLE = 'We asked for a lower price';

async function startApp({isGranted = true, items = []} = {}) {
  const server = mockApi({
    'GET /notifications': buildNotificationPage(items),
    'GET /notification-preferences': buildPreferences(),
    'GET /store': buildStore(),
    'GET /tasks/task-1': buildTask(),
    'POST /notifications/read': null,
    'POST /taste-test/complete': null,
    'PUT /price-watches/product-1': null,
    'POST /contract-reminders': null,
    'POST /tasks/task-1/approve': null,
  });
  const device = createFakeDevice();
  device.notifications.isGranted = isGranted;
  const app = await renderApp({device});
  await screen.findByRole('button', {name: 'Settings'});
  return {...app, server, notifications: device.notifications};
}

function announceChange(tag) {
  return act(async () =>
    FakeWebSocket.instances
      .at(-1)
      .simulateMessage({type: 'changed', tags: [tag]}),
  );
}

function completeMutation(store, endpointName) {
  const request = api.endpoints[endpointName].initiate({
    productId: 'product-1',
    taskId: 'task-1',
  });
  return act(async () => {
    await store.dispatch(request).unwrap();
  });
}

function waitForSchedule(notifications) {
  return waitFor(() => expect(notifications.scheduled).toHaveLength(8));
}

it('displays a notification that arrives over the socket', async () => {
  const {server, notifications} = await startApp();
  const notification = buildNotification();
  server.routes['GET /notifications'] = buildNotificationPage([notification]);
  server.routes['POST /notifications/claim'] = [notification];

  await announceChange('Notifications');

  await waitFor(() => expect(notifications.displayed).toEqual([notification]));
});

it('opens the screen of a pressed notification', async () => {
  const {notifications} = await startApp();

  await act(async () => notifications.simulatePress(buildNotification()));

  expect(await screen.findByText(TASK_EVENT_TITLE)).toBeVisible();
});

it('opens the screen of the notification that launched the app', async () => {
  mockApi({'GET /tasks/task-1': buildTask()});
  const device = createFakeDevice();
  device.notifications.simulateLaunch('tasks/task-1');

  await renderApp({device});

  expect(await screen.findByText(TASK_EVENT_TITLE)).toBeVisible();
});

it('opens a listed notification and marks it as read', async () => {
  const {server, user} = await startApp({
    items: [buildNotification({isClaimable: false})],
  });

  await user.press(
    await screen.findByRole('button', {name: 'Notifications, 1 new'}),
  );
  await user.press(await screen.findByText('Brightline made an offer'));

  expect(await screen.findByText(TASK_EVENT_TITLE)).toBeVisible();
  expect(server.listRequests('POST /notifications/read')).toMatchObject([
    {body: {newestId: 'notification-1'}},
  ]);
});

it('marks nothing as read when a notification arrives in the open list', async () => {
  const first = buildNotification({isClaimable: false});
  const {server, user} = await startApp({items: [first]});
  await user.press(
    await screen.findByRole('button', {name: 'Notifications, 1 new'}),
  );
  server.routes['GET /notifications'] = buildNotificationPage([
    {...first, id: 'notification-2', title: 'Brightline replied'},
    first,
  ]);

  await announceChange('Notifications');

  expect(await screen.findByText('Brightline replied')).toBeVisible();
  expect(server.listRequests('POST /notifications/read')).toEqual([]);
});

it.each([
  'approveTask',
  'completeTasteTest',
  'createContractReminder',
  'watchPrice',
])('requests permission after %s, and not at launch', async endpointName => {
  const {notifications, store} = await startApp({isGranted: false});
  expect(notifications.requestCount).toBe(0);

  await completeMutation(store, endpointName);

  await waitFor(() => expect(notifications.requestCount).toBe(1));
});

it('does not repeat a denied permission request', async () => {
  const {notifications, store} = await startApp({isGranted: false});
  notifications.grantsRequest = false;
  await completeMutation(store, 'watchPrice');
  await waitFor(() => expect(notifications.requestCount).toBe(1));

  await completeMutation(store, 'approveTask');

  expect(notifications.requestCount).toBe(1);
});

it('cancels Friday picks when the preference is disabled', async () => {
  const {server, notifications} = await startApp();
  await waitForSchedule(notifications);
  server.routes['GET /notification-preferences'] = buildPreferences({
    store_picks: false,
  });

  await announceChange('NotificationPreferences');

  await waitFor(() => expect(notifications.scheduled).toEqual([]));
});

it.each([
  ['sign-out', signOut],
  ['session expiry', sessionExpired],
])('cancels every notification on %s', async (_name, endSession) => {
  const {notifications, store} = await startApp();
  await waitForSchedule(notifications);
  await notifications.displayNotification(buildNotification());

  await act(async () => store.dispatch(endSession()));

  expect(notifications).toMatchObject({displayed: [], scheduled: []});
});

it('discards a claim that is answered after sign-out', async () => {
  const {server, notifications, store} = await startApp();
  const items = [buildNotification()];
  let resolveClaim;
  server.routes['GET /notifications'] = buildNotificationPage(items);
  server.routes['POST /notifications/claim'] = () =>
    new Promise(resolve => {
      resolveClaim = resolve;
    });
  await announceChange('Notifications');
  await waitFor(() => expect(resolveClaim).toBeDefined());
  const claims = store.dispatch(api.util.getRunningMutationsThunk());

  await act(async () => store.dispatch(signOut()));
  resolveClaim(items);
  await act(() => Promise.all(claims));

  expect(claims).toHaveLength(1);
  expect(notifications.displayed).toEqual([]);
});

it('keeps the schedule when the app closes', async () => {
  const {notifications} = await startApp();
  await waitForSchedule(notifications);

  await screen.unmountAsync();

  expect(notifications.scheduled).toHaveLength(8);
});
