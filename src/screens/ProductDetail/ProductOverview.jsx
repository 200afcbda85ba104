import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/text';

const LABELS_BY_CONDITION = {refurbished: 'Refurbished', used: 'Pre-owned'};

function RatingLink({product}) {
  const navigation = useNavigation();
  const score = product.reviewScore.toFixed(1);
  const reviewCount = formatCount(product.reviewCount, 'review');
  return (
    <Touchable
      aria-label={`Rated ${score}, ${reviewCount}`}
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('Reviews', {productId: product.id})}
      style={styles.row}>
      <Badge tone="solid" icon="star" label={score} />
      <Text color="textMuted">{reviewCount}</Text>
    </Touchable>
  );
}

export function ProductOverview({product, reason}) {
  const conditionLabel = LABELS_BY_CONDITION[product.condition];
  return (
    <View style={styles.overview}>
      {Boolean(product.brand) && (
        <Text variant="overline" color="accent">
          {product.brand}
        </Text>
      )}
      <Text role="heading" variant="titleSmall" style={styles.title}>
        {product.title}
      </Text>
      <View style={styles.row}>
        {product.reviewCount > 0 && <RatingLink product={product} />}
        {conditionLabel && <Badge tone="warning" label={conditionLabel} />}
      </View>
      {Boolean(reason) && (
        <Banner icon="check-circle" message={reason} style={styles.reason} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {paddingHorizontal: spacing.gutter, paddingTop: spacing.lg},
  title: {marginBottom: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reason: {marginTop: spacing.md},
});
