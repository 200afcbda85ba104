import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import localStorageAdapter from 'redux-persist/es/storage';
import sessionStorageAdapter from 'redux-persist/es/storage/session';

import {configSlice} from '../../src/store/configSlice';
import {
  connectivitySlice,
  networkChanged,
} from '../../src/store/connectivitySlice';
import {sessionMiddleware} from '../../src/store/sessionMiddleware';
import {sessionSlice} from '../../src/store/sessionSlice';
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
  return {store, persistor: persistStore(store)};
}
