import {useState} from 'react';

import {useGetAccountQuery, useListAddressesQuery} from '../../api';

/** Pairs each retailer that will have a checkout with its address, by default the main one. */
export function useDeliveries(basket) {
  const defaultAddress = useGetAccountQuery().data?.defaultAddress;
  const {data: addresses = []} = useListAddressesQuery();
  const [addressIdByRetailerId, setAddressIdByRetailerId] = useState({});

  const deliveries = basket.groups
    .filter(group => group.isAvailable)
    .map(({retailer}) => ({
      retailer,
      address:
        addresses.find(({id}) => id === addressIdByRetailerId[retailer.id]) ??
        defaultAddress,
    }));

  return {
    deliveries,
    addresses,
    selectAddress: (retailerId, addressId) =>
      setAddressIdByRetailerId(current => ({
        ...current,
        [retailerId]: addressId,
      })),
    resetAddresses: () => setAddressIdByRetailerId({}),
  };
}
