import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** Lays a few cards out in two columns. A long list uses a FlatList instead. */
export function ProductGrid({children}) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.md / 2,
  },
  cell: {width: '50%', paddingHorizontal: spacing.md / 2},
});
