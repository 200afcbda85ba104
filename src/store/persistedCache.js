import {defaultSerializeQueryArgs} from '@reduxjs/toolkit/query/react';

import {OFFLINE_QUERIES} from '../api/offlineQueries';

const MAX_QUERY_COUNT = 100;
/** A refetch requests every cached page in turn, so each stored page also slows start-up. */
const MAX_PAGE_COUNT = 3;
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

function truncatePages({pages, pageParams}) {
  return {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** RTK Query would not restore the data of a query whose refetch is pending or has failed. */
function buildPersistedQuery({data, ...query}) {
  return {
    ...query,
    status: 'fulfilled',
    error: undefined,
    data: data?.pageParams ? truncatePages(data) : data,
  };
}

/** Returns the part of RTK Query's state that is written to storage. */
export function selectPersistedCache({queries, provided}) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query.data !== undefined)
    .sort(compareEntries)
    .slice(0, MAX_QUERY_COUNT)
    .map(([key, query]) => [key, buildPersistedQuery(query)]);
  return {queries: Object.fromEntries(entries), mutations: {}, provided};
}
