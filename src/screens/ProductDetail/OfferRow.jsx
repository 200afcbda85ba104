import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {RetailerAvatar} from '../../components/RetailerAvatar';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../theme';
import {formatWeekdayDate} from '../../utils/dates';
import {formatPence} from '../../utils/money';

function formatPriceParts({pricePence, deliveryPence, feePence}) {
  const delivery = deliveryPence === 0 ? 'free' : formatPence(deliveryPence);
  return `${formatPence(pricePence)} + ${delivery} delivery + ${formatPence(feePence)} fee`;
}

/** @param {{offer: import('../../api/generated/types').OfferView}} props */
export function OfferRow({offer, isSelected, onPress}) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={!offer.inStock}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <RetailerAvatar name={offer.retailer.name} size={36} />
      <View style={styles.details}>
        <View style={styles.header}>
          <View style={styles.retailer}>
            <Text variant="label" style={styles.name}>
              {offer.retailer.name}
            </Text>
            {offer.isBestPrice && <Badge tone="success" label="Best price" />}
            {offer.isFastest && !offer.isBestPrice && (
              <Badge tone="blue" label="Fastest" />
            )}
          </View>
          {offer.inStock ? (
            <Text variant="subheading" weight="bold">
              {formatPence(offer.totalPence)}
            </Text>
          ) : (
            <Text color="textMuted">Sold out</Text>
          )}
        </View>
        {offer.inStock && (
          <>
            <Text variant="caption" color="textMuted">
              {formatPriceParts(offer)}
            </Text>
            <Text variant="caption" color="textMuted">
              Usually arrives by {formatWeekdayDate(offer.arrivalDate)}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  details: {flex: 1, gap: 1},
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  name: {flexShrink: 1},
  retailer: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
