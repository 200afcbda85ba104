import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {Card} from '../Card';
import {Skeleton} from './Skeleton';

/** Cards that each have a tile, two lines and, with `bodyHeight`, a block below them. */
export function CardListSkeleton({cardCount = 3, bodyHeight = 0}) {
  return (
    <View style={styles.list}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <Skeleton width={40} isSquare />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
          {bodyHeight > 0 && <Skeleton height={bodyHeight} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.gutter},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
