import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatShortDate, getUkMoment} from '../../utils/dates';
import {formatTasteName} from '../../utils/tasteStyles';
import {formatCount} from '../../utils/text';

function formatRefreshDay(nextRefreshAt) {
  return getUkMoment(nextRefreshAt).calendar(getUkMoment(), {
    sameDay: '[today]',
    nextDay: '[tomorrow]',
    nextWeek: '[on] dddd',
    lastDay: '[every] dddd',
    lastWeek: '[every] dddd',
    sameElse: '[every] dddd',
  });
}

/** `category` is the selected one of `categories`, or null for all. */
export function StoreSummary({
  store,
  pickCount,
  categories,
  category,
  onSelectCategory,
}) {
  return (
    <View style={styles.summary}>
      <Text color="textMuted" style={styles.line}>
        {formatTasteName(store.styles)} · new picks{' '}
        {formatRefreshDay(store.nextRefreshAt)}
      </Text>
      {categories.length > 1 && (
        <ChipGroup isScrollable role="radiogroup" aria-label="Category">
          {[null, ...categories].map(name => (
            <Chip
              key={name}
              role="radio"
              label={name ?? 'All'}
              isSelected={name === category}
              onPress={() => onSelectCategory(name)}
            />
          ))}
        </ChipGroup>
      )}
      <Text variant="caption" color="textMuted" style={styles.line}>
        {formatCount(pickCount, 'pick')}, week of{' '}
        {formatShortDate(store.weekStart)} · prices include delivery and our fee
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm},
  line: {paddingHorizontal: spacing.gutter},
});
