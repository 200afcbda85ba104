import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

export function ProductGridCell({children}) {
  return <View style={styles.cell}>{children}</View>;
}

/** Lays a few cards out in two columns. A long list uses a FlatList instead. */
export function ProductGrid({children}) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <ProductGridCell>{child}</ProductGridCell>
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
