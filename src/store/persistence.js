import {createTransform, REHYDRATE} from 'redux-persist';

import {baseApi} from '../api/baseApi';
import {messageQueueSlice} from './messageQueueSlice';
import {notificationPermissionSlice} from './notificationPermissionSlice';
import {selectPersistedCache} from './persistedCache';
import {sessionSlice, sessionStarted} from './sessionSlice';

/** A change to a persisted shape needs a new version and a redux-persist migration. */
const PERSISTED_STATE_VERSION = 1;
/** Each write serializes the whole cache, which changes twice for every request. */
export const CACHE_WRITE_INTERVAL_MS = 5000;
/** The slices that cannot be fetched again. */
const LOCAL_SLICE_NAMES = [
  messageQueueSlice.name,
  notificationPermissionSlice.name,
  sessionSlice.name,
];

export function createPersistConfig(storage) {
  return {
    key: 'tuppence',
    version: PERSISTED_STATE_VERSION,
    storage,
    throttle: CACHE_WRITE_INTERVAL_MS,
    // After a timeout, redux-persist would discard the stored state.
    timeout: 0,
    whitelist: [...LOCAL_SLICE_NAMES, baseApi.reducerPath],
    transforms: [
      createTransform(selectPersistedCache, null, {
        whitelist: [baseApi.reducerPath],
      }),
    ],
  };
}

/**
 * Writes a change to a local slice at once. After a failed read it writes nothing until the next
 * sign-in, so that the empty initial state does not replace one that a restart may read.
 */
export function createPersistenceMiddleware(getPersistor) {
  return store => next => action => {
    if (action.type === REHYDRATE && action.err) {
      getPersistor().pause();
    } else if (sessionStarted.match(action)) {
      getPersistor().persist();
    }
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    if (LOCAL_SLICE_NAMES.some(name => state[name] !== previousState[name])) {
      getPersistor().flush();
    }
    return result;
  };
}
