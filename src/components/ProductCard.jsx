import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {colors, radii, spacing} from '../theme';
import {formatPence} from '../utils/money';
import {formatCount} from '../utils/text';
import {Icon} from './Icon';
import {ProductImage} from './ProductImage';
import {Ribbon} from './Ribbon';
import {Text} from './Text';
import {Touchable} from './Touchable';

function RatingPill({score}) {
  return (
    <View
      role="img"
      aria-label={`Rated ${score.toFixed(1)} out of 5`}
      style={styles.rating}>
      <Text variant="caption" weight="semiBold" maxFontSizeMultiplier={1.3}>
        {score.toFixed(1)}
      </Text>
      <Icon name="star" size={13} color="primary" />
    </View>
  );
}

function PriceRow({product, children}) {
  return (
    <View style={styles.priceRow}>
      <Text variant="subheading" weight="bold">
        {product.totalPence === null
          ? 'Sold out'
          : formatPence(product.totalPence)}
      </Text>
      {children}
    </View>
  );
}

/**
 * Opens Product detail, which `product` seeds. `accessory` replaces the shop count.
 *
 * @param {{product: import('../api/generated/types').ProductCard}} props
 */
export const ProductCard = memo(function ProductCardContent({
  product,
  reason,
  ribbon,
  accessory,
  isDimmed = false,
  style,
}) {
  const navigation = useNavigation();
  const lineCount = useHasLargeText() ? 4 : 2;
  const caption = reason || product.brand;

  function openProduct() {
    navigation.navigate('ProductDetail', {
      productId: product.id,
      product,
      reason,
    });
  }

  return (
    <View style={[styles.card, style]}>
      <Touchable onPress={openProduct} style={styles.button}>
        <View style={styles.details}>
          <Text variant="label" numberOfLines={lineCount}>
            {product.title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
              {caption}
            </Text>
          )}
          {!accessory && (
            <PriceRow product={product}>
              {product.offerCount > 0 && (
                <Text variant="caption" color="textMuted">
                  {formatCount(product.offerCount, 'shop')}
                </Text>
              )}
            </PriceRow>
          )}
        </View>
        <ProductImage
          url={product.imageUrl}
          style={[styles.image, isDimmed && styles.dimmed]}>
          {ribbon && !isDimmed && <Ribbon label={ribbon} />}
          {product.reviewCount > 0 && !isDimmed && (
            <RatingPill score={product.reviewScore} />
          )}
        </ProductImage>
      </Touchable>
      {accessory && <PriceRow product={product}>{accessory}</PriceRow>}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  // The title precedes the picture's labels in reading order.
  button: {flexGrow: 1, flexDirection: 'column-reverse'},
  details: {flexGrow: 1},
  image: {marginBottom: spacing.sm},
  dimmed: {opacity: 0.35},
  rating: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  priceRow: {
    marginTop: 'auto',
    paddingTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
