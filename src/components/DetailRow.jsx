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
        style={hasLargeText ? styles.shrinkable : styles.label}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'body'}
        weight={valueWeight}
        align="right"
        style={styles.shrinkable}>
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
  // A long value wraps before the label does.
  label: {maxWidth: '60%', flexShrink: 0},
  shrinkable: {flexShrink: 1},
});
