import {
  createFakeStorage,
  createTestStore,
  STORAGE_KEY,
} from '../../test/support/createTestStore';
import {buildAddress, buildSession} from '../../test/support/fixtures/account';
import {api} from '../api';
import {messageQueued, selectUnsentMessages} from './messageQueueSlice';
import {CACHE_WRITE_INTERVAL_MS} from './persistence';
import {selectSessionToken, sessionStarted, signedOut} from './sessionSlice';

async function createSignedInStore() {
  const testStore = await createTestStore();
  testStore.store.dispatch(sessionStarted(buildSession()));
  return testStore;
}

/** Returns the state that a restart would begin with. */
async function readState(storage) {
  const {store} = await createTestStore({storage});
  return store.getState();
}

function cacheQuery(store, endpointName, arg, value) {
  store.dispatch(api.util.upsertQueryEntries([{endpointName, arg, value}]));
}

function queueMessage(store, id) {
  store.dispatch(messageQueued({conversationId: 'chat-1', input: {id}}));
}

it('writes a queued message at once', async () => {
  const {storage, store} = await createSignedInStore();

  queueMessage(store, 'message-1');

  expect(selectUnsentMessages(await readState(storage))).toHaveLength(1);
});

it('writes 50 cache changes in one interval once', async () => {
  const {storage, store} = await createSignedInStore();
  jest.spyOn(storage, 'setItem');

  for (let index = 0; index < 50; index += 1) {
    cacheQuery(store, 'getProduct', {productId: index}, {});
    jest.advanceTimersByTime(CACHE_WRITE_INTERVAL_MS / 50);
  }

  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

it('removes the session and its cache in one write', async () => {
  const {persistor, storage, store} = await createSignedInStore();
  cacheQuery(store, 'listAddresses', undefined, [buildAddress()]);
  await persistor.flush();
  jest.spyOn(storage, 'setItem');

  store.dispatch(signedOut());

  expect(storage.setItem.mock.calls).toEqual([
    [STORAGE_KEY, expect.not.stringMatching(/Sam Taylor|session-token/)],
  ]);
});

it('keeps the first three pages of a list, with the cursor of the fourth', async () => {
  const {persistor, storage, store} = await createSignedInStore();
  const cursors = ['a', 'b', 'c', 'd', 'e'];
  cacheQuery(
    store,
    'listOrdersPages',
    {},
    {
      pages: cursors.map(nextCursor => ({items: [], nextCursor})),
      pageParams: [null, ...cursors.slice(0, -1)],
    },
  );
  await persistor.flush();

  const state = await readState(storage);

  expect(api.endpoints.listOrdersPages.select({})(state).data).toMatchObject({
    pages: [{nextCursor: 'a'}, {nextCursor: 'b'}, {nextCursor: 'c'}],
    pageParams: [null, 'a', 'b'],
  });
});

it('starts signed out when the stored text is corrupt', async () => {
  const storage = createFakeStorage('{"session":"{\\"tok');

  expect(selectSessionToken(await readState(storage))).toBeNull();
});

it('replaces corrupt text at the next sign-in', async () => {
  const storage = createFakeStorage('{"session":"{\\"tok');
  const {store} = await createTestStore({storage});

  store.dispatch(sessionStarted(buildSession()));

  expect(selectSessionToken(await readState(storage))).toBe('session-token');
});

it('keeps the stored state when a read fails', async () => {
  const {storage} = await createSignedInStore();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  const {persistor} = await createTestStore({storage});
  await persistor.flush();

  expect(selectSessionToken(await readState(storage))).toBe('session-token');
});

it('includes a change whose write failed in the next write', async () => {
  const {storage, store} = await createSignedInStore();
  // redux-persist logs the failure in development.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  queueMessage(store, 'message-1');

  cacheQuery(store, 'listAddresses', undefined, []);
  jest.advanceTimersByTime(CACHE_WRITE_INTERVAL_MS);

  expect(selectUnsentMessages(await readState(storage))).toHaveLength(1);
});
