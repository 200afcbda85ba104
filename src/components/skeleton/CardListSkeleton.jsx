import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {Card} from '../Card';
import {RowSkeleton} from './RowSkeleton';
import {Skeleton} from './Skeleton';

/** Cards that each have a tile, two lines and, with `bodyHeight`, a block below them. */
export function CardListSkeleton({cardCount = 3, bodyHeight = 0}) {
  return (
    <View style={styles.list}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <RowSkeleton />
          {bodyHeight > 0 && <Skeleton height={bodyHeight} />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.gutter},
});
