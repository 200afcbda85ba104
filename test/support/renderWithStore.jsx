import {
  cleanupAsync,
  renderAsync,
  userEvent,
} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {createFakeDevice} from '../../dev/createFakeDevice';
import {waitForRehydration} from '../../dev/waitForRehydration';
import {api} from '../../src/api';
import {createAppStore} from '../../src/store/createAppStore';
import {sessionStarted} from '../../src/store/sessionSlice';
import {FAKE_API_URL} from './fakeApi';
import {buildSession} from './fixtures/account';

const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

const openStores = [];

afterEach(async () => {
  await cleanupAsync();
  openStores
    .splice(0)
    .forEach(store => store.dispatch(api.util.resetApiState()));
});

export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/**
 * Renders `<Root device store persistor>` as an entry point would. Pass `session: null` to
 * start signed out or, with an earlier render's `storage`, to simulate a restart.
 */
export async function renderWithStore(
  Root,
  {
    apiUrl = FAKE_API_URL,
    session = buildSession(),
    device = createFakeDevice(),
    storage = createFakeStorage(),
  } = {},
) {
  const {store, persistor} = createAppStore({apiUrl, storage});
  openStores.push(store);
  await waitForRehydration(persistor);
  if (session) {
    store.dispatch(sessionStarted(session));
  }

  await renderAsync(
    <SafeAreaInsetsContext value={INSETS}>
      <Root device={device} store={store} persistor={persistor} />
    </SafeAreaInsetsContext>,
  );
  return {device, persistor, storage, store, user: userEvent.setup()};
}
