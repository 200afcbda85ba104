import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query/react';
import {createTransform} from 'redux-persist';

import {baseApi} from '../api/baseApi';
import {OFFLINE_QUERIES} from '../api/offlineQueries';
import {messageQueueSlice} from './messageQueueSlice';
import {notificationPermissionSlice} from './notificationPermissionSlice';
import {sessionSlice} from './sessionSlice';

/** A change to a persisted shape needs a new version and a redux-persist migration. */
const PERSISTED_STATE_VERSION = 1;
const MAX_PERSISTED_QUERY_COUNT = 100;
const OFFLINE_CACHE_KEYS = new Set(
  OFFLINE_QUERIES.map(defaultSerializeQueryArgs),
);

/** Offline queries come first, so that no amount of browsing evicts them; then the newest. */
function compareEntries([keyA, queryA], [keyB, queryB]) {
  return (
    Number(OFFLINE_CACHE_KEYS.has(keyB)) -
      Number(OFFLINE_CACHE_KEYS.has(keyA)) ||
    queryB.fulfilledTimeStamp - queryA.fulfilledTimeStamp
  );
}

/**
 * Keeps queries that have data. One whose refetch is pending or has
 * failed is stored as fulfilled, since RTK Query would not restore its data.
 */
function selectPersistedCache({queries, provided}) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query.data !== undefined)
    .sort(compareEntries)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(([key, query]) => [
      key,
      {...query, status: 'fulfilled', error: undefined},
    ]);
  return {queries: Object.fromEntries(entries), mutations: {}, provided};
}

export function createPersistConfig(storage) {
  return {
    key: 'tuppence',
    version: PERSISTED_STATE_VERSION,
    storage,
    // After a timeout, redux-persist would overwrite the stored state with an empty one.
    timeout: 0,
    whitelist: [
      sessionSlice.name,
      messageQueueSlice.name,
      notificationPermissionSlice.name,
      baseApi.reducerPath,
    ],
    transforms: [
      createTransform(selectPersistedCache, null, {
        whitelist: [baseApi.reducerPath],
      }),
    ],
  };
}
