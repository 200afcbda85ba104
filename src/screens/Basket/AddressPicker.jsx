import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {OptionCard} from '../../components/OptionCard';
import {Text} from '../../components/Text';
import {formatAddress} from '../../utils/addresses';

/** Chooses the address of every checkout, or of one retailer's. */
export function AddressPicker({deliveries, addresses, picker, onDone}) {
  return (
    <>
      {deliveries.length > 1 && (
        <>
          <Text color="textMuted">
            Sending a gift? Each shop’s parcel can go to its own address.
          </Text>
          <ChipGroup role="radiogroup" aria-label="Parcel">
            {picker.retailers.map(({id, name}) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === picker.retailerId}
                onPress={() => picker.selectRetailer(id)}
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
          isSelected={picker.isAddressSelected(address)}
          onPress={() => picker.selectAddress(address)}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label="Add an address"
        onPress={picker.addAddress}
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
