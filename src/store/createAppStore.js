import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';

import {api} from '../api';
import {configSlice} from './configSlice';
import {connectivitySlice} from './connectivitySlice';
import {messageQueueSlice} from './messageQueueSlice';
import {notificationPermissionSlice} from './notificationPermissionSlice';
import {createPersistConfig, createPersistenceMiddleware} from './persistence';
import {sessionMiddleware} from './sessionMiddleware';
import {sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(
  api,
  configSlice,
  connectivitySlice,
  messageQueueSlice,
  notificationPermissionSlice,
  sessionSlice,
);

export function createAppStore({apiUrl, storage}) {
  const store = configureStore({
    reducer: persistReducer(createPersistConfig(storage), rootReducer),
    preloadedState: {config: {apiUrl}},
    middleware: getDefaultMiddleware =>
      // Both checks would walk the whole cache on every action.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        // It precedes sessionMiddleware, so that one write ends a session and clears its cache.
        createPersistenceMiddleware(() => persistor),
        sessionMiddleware,
      ),
  });
  const persistor = persistStore(store);
  return {store, persistor};
}
