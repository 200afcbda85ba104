import {SelectionRow} from '../../components/SelectionRow';
import {formatAddress} from '../../utils/addresses';

function describeAddress(address) {
  return address.isDefault
    ? formatAddress(address)
    : `${address.recipientName}, ${formatAddress(address)}`;
}

/** One row for a shared address, or else one for each retailer. */
export function DeliveryAddressRows({deliveries, onPress}) {
  const hasOneAddress =
    new Set(deliveries.map(({address}) => address.id)).size === 1;
  const shownDeliveries = hasOneAddress ? deliveries.slice(0, 1) : deliveries;
  return shownDeliveries.map(({retailer, address}) => (
    <SelectionRow
      key={retailer.id}
      icon={address.isDefault ? 'map-marker-outline' : 'gift-outline'}
      label={
        hasOneAddress
          ? describeAddress(address)
          : `${retailer.name} to ${describeAddress(address)}`
      }
      actionLabel="Change"
      onPress={onPress}
    />
  ));
}
