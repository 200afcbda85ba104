import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {IconButton} from '../../components/IconButton';
import {ProductImage} from '../../components/ProductImage';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

function getStatusBadge({product, dropPence, isBackInStock}) {
  if (dropPence > 0) {
    return {
      tone: 'success',
      icon: 'trending-down',
      label: `Down ${formatPence(dropPence)}`,
    };
  }
  if (isBackInStock) {
    return {tone: 'success', label: 'Back in stock'};
  }
  return product.totalPence === null
    ? {tone: 'warning', label: 'Sold out'}
    : {tone: 'neutral', label: 'No drop yet'};
}

export function PriceWatchRow({watch, onRemove}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {product} = watch;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('ProductDetail', {productId: product.id, product})
        }
        style={styles.product}>
        <ProductImage url={product.imageUrl} size={72} />
        <View style={styles.details}>
          <Text variant="label" numberOfLines={2}>
            {product.title}
          </Text>
          <View style={styles.price}>
            {product.totalPence !== null && (
              <Text variant="subheading" weight="bold">
                {formatPence(product.totalPence)}
              </Text>
            )}
            <Badge {...getStatusBadge(watch)} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="bell-off-outline"
        label={`Stop watching ${product.title}`}
        color="textMuted"
        size={22}
        isDisabled={isOffline}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: {flex: 1, gap: spacing.xs},
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
