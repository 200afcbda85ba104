import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Text} from '../../components/Text';
import {colors, spacing} from '../../theme';
import {formatAllowance, UNLIMITED_DATA_GB} from '../../utils/deals';

const MEASURES_BY_SECTOR = {
  broadband: {
    field: 'speedMbps',
    label: 'Minimum speed (Mbps)',
    values: [35, 67, 150, 500, 900],
  },
  mobile: {
    field: 'dataGb',
    label: 'Minimum data (GB)',
    values: [5, 20, 50, 100, UNLIMITED_DATA_GB],
  },
};

/** Chooses what a deal must match. Renders nothing in a sector that has no such measure. */
export function AllowanceChips({plan, comparison, onChange}) {
  const measure = MEASURES_BY_SECTOR[plan.sector];
  if (!measure) {
    return null;
  }

  const {field, label} = measure;
  const selectedValue = Number(plan[field] || comparison?.[field]);
  const values = [...new Set([...measure.values, selectedValue])]
    .filter(Boolean)
    .sort((a, b) => a - b);
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <ChipGroup role="radiogroup" aria-label={label}>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            label={value === UNLIMITED_DATA_GB ? 'Unlimited' : String(value)}
            aria-label={formatAllowance({[field]: value})}
            isSelected={value === selectedValue}
            onPress={() => onChange({[field]: value})}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
