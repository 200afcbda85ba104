import {StyleSheet, View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatTimeAgo} from '../../utils/dates';
import {OfferRow} from './OfferRow';

function formatTitle(offers) {
  const inStockOffers = offers.filter(offer => offer.inStock);
  const retailerCount = new Set(inStockOffers.map(offer => offer.retailer.id))
    .size;
  return retailerCount > 1
    ? `Compare ${retailerCount} shops`
    : 'In stock at 1 shop';
}

export function OfferList({offers, selectedOffer, onSelect}) {
  if (!selectedOffer) {
    return (
      <View style={styles.list}>
        <Banner
          tone="warning"
          icon="package-variant-remove"
          title="Sold out everywhere"
          message="None of our shops has this right now. We can tell you when it’s back."
        />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Shops" style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {formatTitle(offers)}
        </Text>
        <Text variant="caption" color="textMuted">
          Checked {formatTimeAgo(selectedOffer.fetchedAt)}
        </Text>
      </View>
      {offers.map(offer => (
        <OfferRow
          key={offer.id}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, padding: spacing.gutter},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
