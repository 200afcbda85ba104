import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {createFakeDevice} from '../dev/createFakeDevice';
import {STORAGE_KEY} from '../test/support/createTestStore';
import {failToConnect, mockApi} from '../test/support/fakeApi';
import {FakeWebSocket} from '../test/support/FakeWebSocket';
import {buildOrder} from '../test/support/fixtures/orders';
import {
  buildBasket,
  buildCheckoutPage,
} from '../test/support/fixtures/shopping';
import {
  buildSavings,
  buildTask,
  buildUnapprovedTask,
} from '../test/support/fixtures/tasks';
import {renderApp} from '../test/support/renderApp';
import {api} from './api';
import {signedOut} from './store/sessionSlice';

const TASKS = [
  buildTask(),
  buildUnapprovedTask({id: 'task-2', type: 'cancellation'}),
  buildTask({
    id: 'task-3',
    type: 'dispute',
    orderId: 'order-1',
    claimedPence: 3000,
    disputeReason: 'wrong_charge',
  }),
];

async function waitForQueries(store) {
  await act(() =>
    Promise.all(store.dispatch(api.util.getRunningQueriesThunk())),
  );
}

/** Opens Home, and no other tab. */
async function startOnline() {
  const server = mockApi({
    'GET /basket': buildBasket(),
    'GET /checkouts': buildCheckoutPage(),
    'GET /orders': {items: [buildOrder()], nextCursor: null},
    'GET /savings': buildSavings(),
    'GET /tasks': ({query}) => ({
      items: TASKS.filter(task => task.type === query.type),
      nextCursor: null,
    }),
  });
  const app = await renderApp();
  await waitFor(() =>
    expect(server.listRequests('GET /orders')).toHaveLength(1),
  );
  await waitForQueries(app.store);
  return {server, ...app};
}

async function restartOffline({persistor, storage}, path) {
  await act(() => persistor.flush());
  await screen.unmountAsync();
  global.fetch = failToConnect;
  const device = createFakeDevice({initialUrl: `tuppence://app/${path}`});
  device.network.simulateConnection(false);
  await renderApp({device, session: null, storage});
}

function receiveMessage(message) {
  return act(async () =>
    FakeWebSocket.instances.at(-1).simulateMessage(message),
  );
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it.each([
  ['basket', 'Kiln vase'],
  ['checkouts', 'Harbour Home'],
  ['orders', 'Harbour Home'],
  ['orders/order-1', 'Kiln stoneware vase'],
  ['orders/order-1', 'Your claim · In progress'],
  ['savings', 'Brightline'],
  ['savings?tab=subscriptions', 'Brightline'],
  ['savings?tab=disputes', 'Brightline'],
  ['savings/breakdown', 'Brightline'],
  ['tasks/task-1', 'We asked for a lower price'],
  ['tasks/task-2/email', 'Dear Brightline'],
])(
  'opens the unvisited screen %s with "%s" after an offline cold start',
  async (path, expectedText) => {
    await restartOffline(await startOnline(), path);

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByText(/You’re offline/)).toBeVisible();
  },
);

it('disables approval after an offline cold start', async () => {
  await restartOffline(await startOnline(), 'tasks/task-2');

  expect(await screen.findByRole('button', {name: /Approve/})).toBeDisabled();
});

it.each([
  ['a live update', {type: 'changed', tags: ['Orders']}],
  ['a reconnection', {type: 'ready'}],
])(
  'refreshes the offline copy of an unvisited tab after %s',
  async (_name, message) => {
    const app = await startOnline();
    const order = buildOrder({retailer: {id: 'retailer-2', name: 'Oak & Ash'}});
    app.server.routes['GET /orders'] = {items: [order], nextCursor: null};

    await receiveMessage(message);
    await waitForQueries(app.store);
    await restartOffline(app, 'orders');

    expect(await screen.findByText('Oak & Ash')).toBeVisible();
  },
);

it('keeps offline data when newer queries exceed the persistence limit', async () => {
  const app = await startOnline();
  const entries = Array.from({length: 150}, (_, index) => ({
    endpointName: 'getProduct',
    arg: {productId: `product-${index}`},
    value: {},
  }));

  await act(async () =>
    app.store.dispatch(api.util.upsertQueryEntries(entries)),
  );
  await restartOffline(app, 'orders');

  expect(await screen.findByText('Harbour Home')).toBeVisible();
});

it('closes the socket in the background and reconnects in the foreground', async () => {
  await startOnline();

  await changeAppState('background');
  await changeAppState('active');

  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([
    true,
    false,
  ]);
});

it('writes the cache when the app enters the background', async () => {
  const {storage} = await startOnline();

  await changeAppState('background');

  expect(await storage.getItem(STORAGE_KEY)).toContain('Kiln stoneware vase');
});

it('deletes photographed and picked files on sign-out', async () => {
  const {device, store} = await startOnline();

  await act(async () => store.dispatch(signedOut()));

  expect(device.localFiles.deletionCount).toBe(1);
});
