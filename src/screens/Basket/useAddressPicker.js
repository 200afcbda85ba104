import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

const ALL_RETAILERS = {id: 'all', name: 'Everything'};

/** Returns a function that opens the address form. `onAdded` receives the address that it saves. */
function useAddAddress(addresses, onAdded) {
  const navigation = useNavigation();
  const previousIdsRef = useRef(null);
  const handleAdded = useEffectEvent(onAdded);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const address =
      previousIds?.length > 0 &&
      addresses.find(({id}) => !previousIds.includes(id));
    if (address) {
      previousIdsRef.current = null;
      handleAdded(address);
    }
  }, [addresses]);

  return () => {
    previousIdsRef.current = addresses.map(({id}) => id);
    navigation.navigate('EditAddress');
  };
}

/** The state of AddressPicker, which unmounts while the address form is open. */
export function useAddressPicker(deliveries, addresses, onSelect) {
  const [retailerId, selectRetailer] = useState(ALL_RETAILERS.id);
  const addAddress = useAddAddress(addresses, selectAddress);
  const selectedDeliveries = deliveries.filter(({retailer}) =>
    [ALL_RETAILERS.id, retailer.id].includes(retailerId),
  );

  function selectAddress(address) {
    selectedDeliveries.forEach(({retailer}) =>
      onSelect(retailer.id, address.id),
    );
  }

  return {
    retailers: [ALL_RETAILERS, ...deliveries.map(({retailer}) => retailer)],
    retailerId,
    selectRetailer,
    selectAllRetailers: () => selectRetailer(ALL_RETAILERS.id),
    isAddressSelected: ({id}) =>
      selectedDeliveries.every(({address}) => address.id === id),
    selectAddress,
    addAddress,
  };
}
