import {Link} from 'react-router';

import {formatCount} from '../../../src/utils/text';
import {getHostname} from '../../../src/utils/urls';
import {Badge} from '../../components/Badge';
import {formatDateTime} from '../../utils/dates';

const CHECKOUT_LABELS = {
  product_page: 'Product page',
  shopify: 'Shopify',
  ucp: 'UCP',
  woocommerce: 'WooCommerce',
};

function ImportResult({feedImport}) {
  const {
    failureReason,
    importedCount,
    newProductCount,
    delistedCount,
    rejectedCount,
    firstRejections,
  } = feedImport;
  if (failureReason) {
    return (
      <>
        <Badge tone="error" label="Failed" />
        <small>{failureReason}</small>
      </>
    );
  }
  return (
    <>
      <Badge
        tone="success"
        label={`${formatCount(importedCount, 'offer')} imported`}
      />
      <small>
        {formatCount(newProductCount, 'new product')} ·{' '}
        {formatCount(delistedCount, 'offer')} delisted
      </small>
      {rejectedCount > 0 && (
        <details>
          <summary>{formatCount(rejectedCount, 'row')} rejected</summary>
          {firstRejections.map((rejection, index) => (
            <small key={index}>{rejection}</small>
          ))}
        </details>
      )}
    </>
  );
}

export function RetailerRow({retailer}) {
  const {lastImport, provider} = retailer;
  return (
    <tr>
      <td>
        <strong>{retailer.name}</strong>
        <small>{getHostname(retailer.websiteUrl)}</small>
      </td>
      <td>{CHECKOUT_LABELS[retailer.checkoutRoute]}</td>
      <td>
        {lastImport ? formatDateTime(lastImport.createdAt) : 'Never'}
        <small>
          {retailer.hasScheduledFeed
            ? 'Refreshes by itself'
            : 'No scheduled feed'}
        </small>
      </td>
      <td>
        {lastImport ? (
          <ImportResult feedImport={lastImport} />
        ) : (
          <Badge label="Not imported" />
        )}
      </td>
      <td>
        <Link to={`/providers/${provider.id}`}>
          {provider.contactEmail ?? 'Add an address'}
        </Link>
      </td>
    </tr>
  );
}
