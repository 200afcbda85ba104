import {useMemo} from 'react';

import {flattenPages, useListOrdersPagesQuery} from '../../api';

/**
 * The paged query of orders with `status`, or of all orders. Until it has data, as when
 * offline, it shows the matching orders of the unfiltered list.
 */
export function useOrderPages(status) {
  const query = useListOrdersPagesQuery({status});
  const {data: unfilteredData, hasNextPage} = useListOrdersPagesQuery({});

  const fallbackData = useMemo(() => {
    const items = flattenPages(unfilteredData).filter(
      order => order.status === status,
    );
    const isComplete = unfilteredData !== undefined && !hasNextPage;
    return items.length > 0 || isComplete ? {pages: [{items}]} : undefined;
  }, [unfilteredData, hasNextPage, status]);

  return {...query, currentData: query.currentData ?? fallbackData};
}
