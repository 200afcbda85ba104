import {mdiStorefrontOutline} from '@mdi/js';

import {useListRetailersQuery} from '../../api';
import {EmptyState} from '../../components/EmptyState';
import {Page} from '../../components/Page';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Table} from '../../components/Table';
import {RetailerRow} from './RetailerRow';

const HEADINGS = [
  'Retailer',
  'Checkout',
  'Last feed import',
  'Result',
  'Disputes go to',
];

export function RetailersPage() {
  const query = useListRetailersQuery();
  return (
    <Page
      title="Retailers"
      description="The shops in the catalogue, and how fresh their products are.">
      <QueryBoundary query={query}>
        {retailers =>
          retailers.length === 0 ? (
            <EmptyState
              icon={mdiStorefrontOutline}
              title="No retailers yet"
              message="They appear here once they’ve been added on the server."
            />
          ) : (
            <Table label="Retailers" headings={HEADINGS}>
              {retailers.map(retailer => (
                <RetailerRow key={retailer.id} retailer={retailer} />
              ))}
            </Table>
          )
        }
      </QueryBoundary>
    </Page>
  );
}
