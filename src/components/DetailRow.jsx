import {StyleSheet, View} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {spacing} from '../theme';
import {Text} from './Text';

/** A label and its value on one line. `isTotal` emphasises both. */
export function DetailRow({label, value, valueWeight, isTotal = false}) {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.row, hasLargeText && styles.wrapped]}>
      <Text
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.cell}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        weight={valueWeight}
        align="right"
        style={styles.cell}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  wrapped: {flexWrap: 'wrap', rowGap: 0},
  cell: {flexShrink: 1},
});
