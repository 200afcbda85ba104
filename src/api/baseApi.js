import {createApi} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';

import {baseQuery} from './baseQuery';

const STALE_AFTER_SECONDS = 15;

export const baseApi = createApi({
  baseQuery,
  // Unused data stays in the cache for offline reading.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action, {reducerPath}) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  endpoints: () => ({}),
});
