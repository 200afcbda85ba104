import {useNavigation} from '@react-navigation/native';

import {AlternativeButton} from '../../components/AlternativeButton';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {openTab} from '../../navigation/openTab';
import {formatPence} from '../../utils/money';
import {describeFailure, listFailureCauses} from './failureWording';
import {LinePreview} from './LinePreview';
import {RemoveSoldOutButton} from './RemoveSoldOutButton';

export function FailedDetails({checkout}) {
  const navigation = useNavigation();
  const {lines, alternative, refundPence, hasItemsInBasket} = checkout;
  const causes = listFailureCauses(checkout);
  const hasOtherLines = causes.length > 0 && causes.length < lines.length;
  const canRemoveCauses =
    hasOtherLines &&
    checkout.failureReason === 'sold_out' &&
    causes.every(line => !line.stockCount) &&
    checkout.failedItemIds.length > 0;
  const openBasket = () => openTab(navigation, 'Basket');
  return (
    <>
      <LinePreview lines={causes.length > 0 ? causes : lines}>
        <Text>{describeFailure(checkout)}</Text>
        {refundPence > 0 && (
          <Text variant="label" color="success">
            We’ve refunded {formatPence(refundPence)} of your fee.
          </Text>
        )}
      </LinePreview>
      {hasOtherLines && hasItemsInBasket && (
        <Text color="textMuted">
          The rest is back in your basket, ready to check out again.
        </Text>
      )}
      {alternative && (
        <AlternativeButton alternative={alternative} onMoved={openBasket} />
      )}
      {canRemoveCauses && (
        <RemoveSoldOutButton
          itemIds={checkout.failedItemIds}
          onRemoved={openBasket}
        />
      )}
      {hasItemsInBasket && !alternative && !canRemoveCauses && (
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
