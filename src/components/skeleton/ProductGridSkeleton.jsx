import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {ProductGrid} from '../ProductGrid';
import {Skeleton} from './Skeleton';

export function ProductGridSkeleton({cardCount = 4}) {
  return (
    <ProductGrid>
      {Array.from({length: cardCount}, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton isSquare />
          <Skeleton width="80%" />
          <Skeleton width="40%" />
        </View>
      ))}
    </ProductGrid>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
