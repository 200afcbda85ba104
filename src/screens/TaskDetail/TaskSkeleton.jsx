import {StyleSheet, View} from 'react-native';

import {RowSkeleton} from '../../components/skeleton/RowSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';

export function TaskSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton height={180} radius={radii.card} />
      <Skeleton width={80} height={22} />
      {Array.from({length: 3}, (_, index) => (
        <RowSkeleton key={index} tileSize={30} tileRadius={radii.round} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.sm},
});
