import {
  cleanupAsync,
  renderAsync,
  userEvent,
} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {createFakeDevice} from '../../dev/createFakeDevice';
import {api} from '../../src/api';
import {sessionStarted} from '../../src/store/sessionSlice';
import {createTestStore} from './createTestStore';
import {buildSession} from './fixtures/account';

const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

const openStores = [];

afterEach(async () => {
  await cleanupAsync();
  openStores
    .splice(0)
    .forEach(store => store.dispatch(api.util.resetApiState()));
});

/**
 * Renders `<Root device store persistor>` as an entry point would. Pass `session: null` to
 * start signed out or, with an earlier render's `storage`, to simulate a restart.
 */
export async function renderWithStore(
  Root,
  {session = buildSession(), device = createFakeDevice(), ...storeOptions} = {},
) {
  const {persistor, storage, store} = await createTestStore(storeOptions);
  openStores.push(store);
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
