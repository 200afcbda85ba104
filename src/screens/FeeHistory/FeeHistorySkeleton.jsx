import {StyleSheet, View} from 'react-native';

import {RowSkeleton} from '../../components/skeleton/RowSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';

const ROW_COUNT = 6;

export function FeeHistorySkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton height={88} radius={radii.card} />
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.gutter},
});
