import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {Skeleton} from './Skeleton';

/** A tile beside two lines. */
export function RowSkeleton({tileSize = 40, tileRadius}) {
  return (
    <View style={styles.row}>
      <Skeleton width={tileSize} radius={tileRadius} isSquare />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
