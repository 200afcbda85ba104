import {StyleSheet, View} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {spacing} from '../theme';

/** `children` with `trailing` at their right or, with large text, below them. */
export function SplitRow({trailing, align = 'center', style, children}) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      style={[
        hasLargeText ? styles.column : [styles.row, {alignItems: align}],
        style,
      ]}>
      <View style={hasLargeText ? styles.fullWidth : styles.fill}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {alignItems: 'flex-start', gap: spacing.xs},
  fill: {flex: 1},
  fullWidth: {alignSelf: 'stretch'},
});
