import {act, screen, waitFor} from '@testing-library/react-native';

import {STORAGE_KEY} from '../test/support/createTestStore';
import {
  failToConnect,
  mockApi,
  neverRespond,
  respondWithError,
  respondWithProxyError,
} from '../test/support/fakeApi';
import {FakeWebSocket} from '../test/support/FakeWebSocket';
import {
  buildAccount,
  buildAddress,
  buildSession,
} from '../test/support/fixtures/account';
import {renderApp} from '../test/support/renderApp';
import {REQUEST_TIMEOUT_MS} from './api/baseQuery';
import {sessionStarted} from './store/sessionSlice';
import {signOut} from './store/signOut';

const ADDRESSES = [buildAddress({recipientName: 'Jo Patel'})];

async function openAddresses() {
  const api = mockApi({'GET /addresses': ADDRESSES});
  const app = await renderApp({path: 'addresses'});
  await screen.findByText('Jo Patel');
  return {api, ...app};
}

it('shows cached data after a restart without the server', async () => {
  const {persistor, storage} = await openAddresses();
  await act(() => persistor.flush());
  await screen.unmountAsync();
  global.fetch = failToConnect;

  await renderApp({path: 'addresses', session: null, storage});

  expect(await screen.findByText('Jo Patel')).toBeVisible();
});

it('shows the offline notice when the phone loses its connection', async () => {
  const {device} = await openAddresses();

  await act(async () => device.network.simulateConnection(false));

  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

it('shows the offline notice when the server is unreachable', async () => {
  await openAddresses();
  global.fetch = failToConnect;

  await act(async () => FakeWebSocket.instances.at(-1).onclose({code: 1006}));

  expect(await screen.findByText(/You’re offline/)).toBeVisible();
});

it('shows the offline notice when a proxy cannot reach the server', async () => {
  await openAddresses();
  global.fetch = respondWithProxyError;

  await act(async () => FakeWebSocket.instances.at(-1).onclose({code: 1006}));

  expect(await screen.findByText(/You’re offline/)).toBeVisible();
});

it('offers Retry after the 10 second timeout', async () => {
  mockApi({'GET /me': neverRespond});
  await renderApp();

  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS));

  expect(await screen.findByText(/taking longer than it should/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
});

it('returns to Welcome on a 401', async () => {
  mockApi({'GET /addresses': respondWithError(401, 'session_invalid')});

  await renderApp({path: 'addresses'});

  expect(await screen.findByText(/You’ve been signed out/)).toBeVisible();
});

it('removes cached data from storage on sign-out', async () => {
  const {persistor, storage, store} = await openAddresses();

  await act(async () => store.dispatch(signOut()));
  await act(() => persistor.flush());

  expect(await storage.getItem(STORAGE_KEY)).not.toMatch(
    /Jo Patel|session-token/,
  );
});

it('refetches the data that a live update names', async () => {
  const {api} = await openAddresses();
  api.routes['GET /addresses'] = [buildAddress({recipientName: 'Jo Jones'})];

  await act(async () =>
    FakeWebSocket.instances
      .at(-1)
      .simulateMessage({type: 'changed', tags: ['Addresses']}),
  );

  expect(await screen.findByText('Jo Jones')).toBeVisible();
});

it('refetches missed changes when the socket connects', async () => {
  const {api} = await openAddresses();
  api.routes['GET /addresses'] = [buildAddress({recipientName: 'Jo Jones'})];

  await act(async () =>
    FakeWebSocket.instances.at(-1).simulateMessage({type: 'ready'}),
  );

  expect(await screen.findByText('Jo Jones')).toBeVisible();
});

it('opens a link that arrived before sign-in', async () => {
  mockApi({'GET /addresses': ADDRESSES});
  const {store} = await renderApp({path: 'addresses', session: null});

  await act(async () => store.dispatch(sessionStarted(buildSession())));

  expect(await screen.findByText('Jo Patel')).toBeVisible();
});

it('closes the screens of an account that another session replaces', async () => {
  const {api, store} = await openAddresses();
  api.routes['GET /me'] = buildAccount({id: 'user-2'});

  await act(async () =>
    store.dispatch(sessionStarted({sessionToken: 'other', userId: 'user-2'})),
  );

  await waitFor(() =>
    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected(),
  );
  expect(screen.queryByText('Jo Patel')).toBeNull();
});
