import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Headline} from '../../components/Headline';
import {OptionCard} from '../../components/OptionCard';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

/** Past these limits, chips would push the offers off the screen or truncate their prices. */
const MAX_CHIP_COUNT = 6;
const MAX_CHIP_LABEL_LENGTH = 20;

function formatTotal({totalPence}) {
  return totalPence === null ? 'Sold out' : formatPence(totalPence);
}

function VariantChips({variants, selectedVariant, onSelect}) {
  const hasSameTotal = variants.every(
    ({product}) => product.totalPence === selectedVariant.product.totalPence,
  );
  return (
    <ChipGroup role="radiogroup" aria-label="Options">
      {variants.map(({label, product}) => (
        <Chip
          key={product.id}
          role="radio"
          label={hasSameTotal ? label : `${label} · ${formatTotal(product)}`}
          isSelected={product === selectedVariant.product}
          onPress={() => onSelect(product)}
        />
      ))}
    </ChipGroup>
  );
}

function VariantMenu({variants, selectedVariant, onSelect}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectProduct(product) {
    setIsOpen(false);
    onSelect(product);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={selectedVariant.label}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.menuButton}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Choose an option">
        <View role="radiogroup" aria-label="Options" style={styles.options}>
          {variants.map(({label, product}) => (
            <OptionCard
              key={product.id}
              title={label}
              subtitle={formatTotal(product)}
              isSelected={product === selectedVariant.product}
              onPress={() => selectProduct(product)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

export function VariantPicker({variants, selectedProductId, onSelect}) {
  const selectedVariant = variants.find(
    variant => variant.product.id === selectedProductId,
  );
  if (!selectedVariant) {
    return null;
  }
  const canUseChips =
    variants.length <= MAX_CHIP_COUNT &&
    variants.every(({label}) => label.length <= MAX_CHIP_LABEL_LENGTH);
  const Control = canUseChips ? VariantChips : VariantMenu;

  return (
    <View style={styles.picker}>
      <Headline
        variant="subheading"
        title={`Choose from ${variants.length} options`}
      />
      <Control
        variants={variants}
        selectedVariant={selectedVariant}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  menuButton: {justifyContent: 'space-between'},
  options: {gap: spacing.sm},
});
