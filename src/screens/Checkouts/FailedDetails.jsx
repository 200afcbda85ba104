import {useNavigation} from '@react-navigation/native';

import {AlternativeButton} from '../../components/AlternativeButton';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {openTab} from '../../navigation/openTab';
import {formatPence} from '../../utils/money';
import {LinePreview} from './LinePreview';

function describeFailure({failureReason, lines}) {
  return {
    sold_out: `${lines.length === 1 ? 'This' : 'One of these'} has just sold out here.`,
    price_increased: 'The price has gone up here.',
    broken_link: 'The shop’s link didn’t work.',
    address_undeliverable: 'This shop can’t deliver to that address.',
    retailer_error: 'This shop’s checkout isn’t working just now.',
  }[failureReason];
}

export function FailedDetails({checkout}) {
  const navigation = useNavigation();
  const {alternative, refundPence} = checkout;
  const openBasket = () => openTab(navigation, 'Basket');
  return (
    <>
      <LinePreview lines={checkout.lines}>
        <Text>{describeFailure(checkout)}</Text>
        {refundPence > 0 && (
          <Text variant="label" color="success">
            We’ve refunded {formatPence(refundPence)} of your fee.
          </Text>
        )}
      </LinePreview>
      {alternative && (
        <AlternativeButton alternative={alternative} onMoved={openBasket} />
      )}
      {!alternative && checkout.hasItemsInBasket && (
        <Button
          variant="secondary"
          isCompact
          label="View in your basket"
          onPress={openBasket}
        />
      )}
    </>
  );
}
