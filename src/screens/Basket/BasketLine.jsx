import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ProductImage} from '../../components/ProductImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {LineProblem} from './LineProblem';
import {QuantityStepper} from './QuantityStepper';
import {useBasketItem} from './useBasketItem';

export const LINE_IMAGE_SIZE = 84;

function describeItem({variantLabel, quantity, pricePence}) {
  const unitPrice = quantity > 1 && `${formatPence(pricePence)} each`;
  return [variantLabel, unitPrice].filter(Boolean).join(' · ');
}

export function BasketLine({item, maxQuantity}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {quantity, changeQuantity, removeItem} = useBasketItem(item);
  const description = describeItem(item) || item.brand;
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
          <View style={styles.row}>
            <View style={styles.text}>
              <Text variant="label" numberOfLines={2}>
                {item.title}
              </Text>
              {Boolean(description) && (
                <Text variant="caption" color="textMuted">
                  {description}
                </Text>
              )}
            </View>
            {item.isAvailable && (
              <Text variant="label">{formatPence(item.lineTotalPence)}</Text>
            )}
          </View>
          <View style={styles.control}>
            {item.isAvailable ? (
              <QuantityStepper
                title={item.title}
                quantity={quantity}
                maxQuantity={maxQuantity}
                isDisabled={isOffline}
                onChange={changeQuantity}
                onRemove={removeItem}
              />
            ) : (
              <Button
                variant="link"
                label="Remove"
                aria-label={`Remove ${item.title}`}
                isDisabled={isOffline}
                onPress={removeItem}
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
  text: {flex: 1, gap: 2},
  control: {alignItems: 'flex-start'},
  unavailable: {opacity: 0.5},
});
