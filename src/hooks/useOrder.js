import {useSelector} from 'react-redux';

import {useGetOrderQuery} from '../api';
import {selectLatestRecord} from '../api/selectLatestRecord';

/** The order's query, seeded from any cached list so that it opens at once and offline. */
export function useOrder(orderId) {
  const query = useGetOrderQuery({orderId});
  const currentData = useSelector(state =>
    selectLatestRecord(state, orderId, query, 'listOrdersPages'),
  );
  return {...query, currentData};
}
