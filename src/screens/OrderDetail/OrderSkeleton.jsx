import {StyleSheet, View} from 'react-native';

import {RowSkeleton} from '../../components/skeleton/RowSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';

export function OrderSkeleton() {
  return (
    <View style={styles.content}>
      <RowSkeleton tileSize={48} />
      <RowSkeleton tileSize={30} tileRadius={radii.round} />
      <RowSkeleton tileSize={30} tileRadius={radii.round} />
      <Skeleton height={168} radius={radii.card} />
      <Skeleton width="35%" height={20} />
      <Skeleton height={80} radius={radii.card} />
      <Skeleton height={80} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter},
});
