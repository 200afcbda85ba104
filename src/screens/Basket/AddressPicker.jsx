import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';
import {formatAddress} from '../../utils/addresses';

const ALL_RETAILERS = {id: 'all', name: 'Everything'};

/** Chooses the address of every checkout, or of one retailer's. */
export function AddressPicker({deliveries, addresses, onSelect, onDone}) {
  const navigation = useNavigation();
  const [retailerId, setRetailerId] = useState(ALL_RETAILERS.id);
  const retailers = [
    ALL_RETAILERS,
    ...deliveries.map(({retailer}) => retailer),
  ];
  const selectedDeliveries = deliveries.filter(({retailer}) =>
    [ALL_RETAILERS.id, retailer.id].includes(retailerId),
  );
  return (
    <>
      {deliveries.length > 1 && (
        <>
          <Text color="textMuted">
            Sending a gift? Each shop’s parcel can go to its own address.
          </Text>
          <ChipGroup role="radiogroup" aria-label="Parcel">
            {retailers.map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === retailerId}
                onPress={() => setRetailerId(id)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {addresses.map(address => (
        <OptionCard
          key={address.id}
          icon={address.isDefault ? 'home-outline' : 'gift-outline'}
          title={address.recipientName}
          subtitle={formatAddress(address)}
          isSelected={selectedDeliveries.every(
            delivery => delivery.address.id === address.id,
          )}
          onPress={() =>
            selectedDeliveries.forEach(({retailer}) =>
              onSelect(retailer.id, address.id),
            )
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label="Add an address"
        onPress={() => navigation.navigate('EditAddress')}
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
