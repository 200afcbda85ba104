import {api, flattenPages, useListTasksPagesQuery} from '../../api';

/** Until the order's own query has data, as when offline, it reads the list of all disputes. */
export function useOrderDisputes(orderId) {
  const {currentData} = useListTasksPagesQuery({orderId});
  const {data: allDisputes} =
    api.endpoints.listTasksPages.useInfiniteQueryState({type: 'dispute'});
  return currentData
    ? flattenPages(currentData)
    : flattenPages(allDisputes).filter(task => task.orderId === orderId);
}
