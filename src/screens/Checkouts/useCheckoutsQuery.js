import {api, flattenPages, useListCheckoutsPagesQuery} from '../../api';

const POLLING_INTERVAL_MS = 2000;

/** Polls while a checkout is preparing, in case the WebSocket is disconnected. */
export function useCheckoutsQuery() {
  const {data} = api.endpoints.listCheckoutsPages.useInfiniteQueryState({});
  const isPreparing = flattenPages(data).some(
    ({status}) => status === 'preparing',
  );
  return useListCheckoutsPagesQuery(
    {},
    {pollingInterval: isPreparing ? POLLING_INTERVAL_MS : 0},
  );
}
