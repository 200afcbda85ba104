import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ProductImage} from '../../components/ProductImage';
import {SplitRow} from '../../components/SplitRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {LineProblem} from './LineProblem';
import {QuantityStepper} from './QuantityStepper';
import {useBasketItem} from './useBasketItem';

export const LINE_IMAGE_SIZE = 82;

function describeItem(item, hasDeliveryCharge) {
  const {brand, variantLabel, quantity, pricePence, fullPricePence} = item;
  const charges = hasDeliveryCharge ? 'delivery and our fee' : 'our fee';
  const details = [
    variantLabel,
    quantity > 1 && `${formatPence(pricePence)} each`,
    fullPricePence && `${formatPence(fullPricePence)} with ${charges}`,
  ];
  return details.filter(Boolean).join(' · ') || brand;
}

function LineSummary({item, hasDeliveryCharge}) {
  return (
    <View accessible>
      <SplitRow
        align="flex-start"
        trailing={
          item.isAvailable && (
            <Text variant="label">{formatPence(item.lineTotalPence)}</Text>
          )
        }>
        <Text variant="label" numberOfLines={3}>
          {item.title}
        </Text>
      </SplitRow>
      <Text variant="caption" color="textMuted">
        {describeItem(item, hasDeliveryCharge)}
      </Text>
    </View>
  );
}

export function BasketLine({
  item,
  hasDeliveryCharge,
  maxQuantity,
  isDoubleTap,
}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {quantity, changeQuantity, removeItem} = useBasketItem(item);

  function handleRemove() {
    if (!isDoubleTap()) {
      removeItem();
    }
  }

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <Touchable
          aria-label={`View ${item.title}`}
          onPress={() =>
            navigation.navigate('ProductDetail', {productId: item.productId})
          }>
          <ProductImage
            url={item.imageUrl}
            size={LINE_IMAGE_SIZE}
            style={!item.isAvailable && styles.unavailable}
          />
        </Touchable>
        <View style={styles.details}>
          <LineSummary item={item} hasDeliveryCharge={hasDeliveryCharge} />
          <View style={styles.control}>
            {item.isAvailable ? (
              <QuantityStepper
                title={item.title}
                quantity={quantity}
                maxQuantity={maxQuantity}
                isDisabled={isOffline}
                onChange={changeQuantity}
                onRemove={handleRemove}
              />
            ) : (
              <Button
                variant="link"
                label="Remove"
                aria-label={`Remove ${item.title}`}
                isDisabled={isOffline}
                onPress={handleRemove}
              />
            )}
          </View>
        </View>
      </View>
      {(!item.isAvailable || item.hasFailedCheckout) && (
        <LineProblem item={item} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  row: {flexDirection: 'row', gap: spacing.md},
  details: {flex: 1, justifyContent: 'space-between', gap: spacing.xs},
  control: {alignItems: 'flex-start'},
  unavailable: {opacity: 0.5},
});
