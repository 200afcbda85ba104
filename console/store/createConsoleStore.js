import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {getStoredState, persistReducer, persistStore} from 'redux-persist';
import localStorageAdapter from 'redux-persist/es/storage';
import sessionStorageAdapter from 'redux-persist/es/storage/session';

import {configSlice} from '../../src/store/configSlice';
import {
  connectivitySlice,
  networkChanged,
} from '../../src/store/connectivitySlice';
import {sessionMiddleware} from '../../src/store/sessionMiddleware';
import {
  selectSessionToken,
  sessionExpired,
  sessionSlice,
  sessionStarted,
  signedOut,
} from '../../src/store/sessionSlice';
import {api} from '../api';
import {draftsSlice} from './draftsSlice';

function persistSlice({name, reducer}, storage) {
  return {[name]: persistReducer({key: name, storage}, reducer)};
}

// The API cache holds customers' data, so it stays in memory.
const rootReducer = combineSlices(
  api,
  configSlice,
  connectivitySlice,
  persistSlice(sessionSlice, localStorageAdapter),
  persistSlice(draftsSlice, sessionStorageAdapter),
);

/** Follows a session change in another tab, such as the one in which a sign-in link opened. */
async function syncSession({dispatch, getState}) {
  const config = {key: sessionSlice.name, storage: localStorageAdapter};
  const {
    token = null,
    userId,
    hasExpired,
  } = (await getStoredState(config)) ?? {};
  if (token === selectSessionToken(getState())) {
    return;
  }
  if (token) {
    dispatch(sessionStarted({sessionToken: token, userId}));
  } else {
    dispatch(hasExpired ? sessionExpired() : signedOut());
  }
}

export function createConsoleStore(apiUrl) {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {config: {apiUrl}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sessionMiddleware),
  });
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () =>
      store.dispatch(networkChanged(navigator.onLine)),
    );
  }
  window.addEventListener('storage', () => syncSession(store));
  return {store, persistor: persistStore(store)};
}
