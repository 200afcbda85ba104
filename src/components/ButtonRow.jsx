import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {useHasLargeText} from '../hooks/useHasLargeText';
import {spacing} from '../theme';

/** Lays buttons side by side at equal widths or, with large text, one above the other. */
export function ButtonRow({children}) {
  if (useHasLargeText()) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {gap: spacing.sm},
  cell: {flex: 1},
});
