import {StyleSheet, View} from 'react-native';

import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {SkeletonGroup} from '../../components/skeleton/SkeletonGroup';
import {spacing} from '../../theme';

export function ProductDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton isSquare radius={0} />
      <View style={styles.overview}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="70%" height={24} />
        <Skeleton width="40%" height={18} />
      </View>
      <CardListSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.sm, padding: spacing.gutter},
});
