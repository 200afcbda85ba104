import {mdiTagOutline} from '@mdi/js';

import {flattenPages, useListDealsPagesQuery} from '../../api';
import {EmptyState} from '../../components/EmptyState';
import {LoadMoreButton} from '../../components/LoadMoreButton';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Table} from '../../components/Table';
import {DealRow} from './DealRow';

const HEADINGS = [
  'Deal',
  'Sector',
  'Monthly price',
  'Average over term',
  'On sale until',
  'Actions',
];

export function DealTable({search, sector, ...rowProps}) {
  const query = useListDealsPagesQuery({search, sector: sector || undefined});
  const isFiltered = Boolean(search || sector);

  function renderDeals(deals) {
    if (deals.length === 0) {
      return (
        <EmptyState
          icon={mdiTagOutline}
          title={isFiltered ? 'No deals match' : 'No deals yet'}
          message={
            isFiltered
              ? 'Try another name or sector.'
              : 'Add a deal or import a file, so that bills have something to be compared with.'
          }
        />
      );
    }
    return (
      <Table label="Deals" headings={HEADINGS}>
        {deals.map(deal => (
          <DealRow key={deal.id} deal={deal} {...rowProps} />
        ))}
      </Table>
    );
  }

  return (
    <>
      <QueryBoundary query={query}>
        {data => renderDeals(flattenPages(data))}
      </QueryBoundary>
      <LoadMoreButton query={query} />
    </>
  );
}
