import {waitForRehydration} from '../../dev/waitForRehydration';
import {createAppStore} from '../../src/store/createAppStore';
import {FAKE_API_URL} from './fakeApi';

export const STORAGE_KEY = 'persist:tuppence';

/** `storedValue` is the text that an earlier run of the app has written. */
export function createFakeStorage(storedValue = null) {
  const values = new Map([[STORAGE_KEY, storedValue]]);
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
  };
}

/** Resolves once the store has read `storage`. */
export async function createTestStore({
  apiUrl = FAKE_API_URL,
  storage = createFakeStorage(),
} = {}) {
  const {store, persistor} = createAppStore({apiUrl, storage});
  await waitForRehydration(persistor);
  return {persistor, storage, store};
}
