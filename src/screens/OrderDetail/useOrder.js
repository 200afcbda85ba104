import {useSelector} from 'react-redux';

import {api, flattenPages, useGetOrderQuery} from '../../api';

/** Returns the most recently fetched copy of the order, from its own query or from a list. */
function selectLatestOrder(state, orderId) {
  const {getOrder, listOrdersPages} = api.endpoints;
  const detail = getOrder.select({orderId})(state);
  const lists = api.util
    .selectCachedArgsForQuery(state, listOrdersPages.name)
    .map(queryArg => listOrdersPages.select(queryArg)(state));
  const copies = [
    {order: detail.data, fetchedAt: detail.fulfilledTimeStamp},
    ...lists.map(list => ({
      order: flattenPages(list.data).find(order => order.id === orderId),
      fetchedAt: list.fulfilledTimeStamp,
    })),
  ];
  return copies
    .filter(copy => copy.order)
    .sort((a, b) => b.fetchedAt - a.fetchedAt)[0]?.order;
}

/** The order's query, seeded from any cached list so that it opens at once and offline. */
export function useOrder(orderId) {
  const query = useGetOrderQuery({orderId});
  const currentData = useSelector(state => selectLatestOrder(state, orderId));
  return {...query, currentData};
}
