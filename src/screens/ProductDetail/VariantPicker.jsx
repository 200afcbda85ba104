import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Headline} from '../../components/Headline';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

/** More chips than this would push the offers off the screen if they wrapped. */
const MAX_WRAPPED_COUNT = 6;

function formatLabel({label, product}, hasPriceRange) {
  if (product.totalPence === null) {
    return `${label} · Sold out`;
  }
  return hasPriceRange
    ? `${label} · ${formatPence(product.totalPence)}`
    : label;
}

export function VariantPicker({variants, selectedProductId, onSelect}) {
  const selectedVariant = variants.find(
    variant => variant.product.id === selectedProductId,
  );
  if (!selectedVariant) {
    return null;
  }
  const totals = variants.map(variant => variant.product.totalPence);
  const hasPriceRange = new Set(totals.filter(Boolean)).size > 1;
  const isScrollable = variants.length > MAX_WRAPPED_COUNT;

  return (
    <View style={styles.picker}>
      <Headline
        variant="subheading"
        title={`Option: ${selectedVariant.label}`}
        style={styles.inset}
      />
      <View style={!isScrollable && styles.inset}>
        <ChipGroup
          role="radiogroup"
          aria-label="Options"
          isScrollable={isScrollable}>
          {variants.map(variant => (
            <Chip
              key={variant.product.id}
              role="radio"
              label={formatLabel(variant, hasPriceRange)}
              isSelected={variant === selectedVariant}
              onPress={() => onSelect(variant.product)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.sm, paddingTop: spacing.lg},
  inset: {paddingHorizontal: spacing.gutter},
});
