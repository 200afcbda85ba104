import {api} from './generated/endpoints';
import {flattenPages} from './pagedEndpoints';

/**
 * Returns the most recently fetched copy of the record with `recordId`, from `detailQuery` or
 * from any cached list of the paged endpoint `listEndpointName`.
 */
export function selectLatestRecord(
  state,
  recordId,
  detailQuery,
  listEndpointName,
) {
  const lists = api.util
    .selectCachedArgsForQuery(state, listEndpointName)
    .map(queryArg => api.endpoints[listEndpointName].select(queryArg)(state));
  const copies = [
    {
      record: detailQuery.currentData,
      fetchedAt: detailQuery.fulfilledTimeStamp,
    },
    ...lists.map(list => ({
      record: flattenPages(list.data).find(record => record.id === recordId),
      fetchedAt: list.fulfilledTimeStamp,
    })),
  ];
  return copies
    .filter(copy => copy.record)
    .sort((a, b) => b.fetchedAt - a.fetchedAt)[0]?.record;
}
