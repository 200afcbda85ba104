import {StyleSheet, View} from 'react-native';

import {Skeleton} from '../../components/skeleton/Skeleton';
import {spacing} from '../../theme';
import {LINE_IMAGE_SIZE} from './BasketLine';

function GroupSkeleton() {
  return (
    <View style={styles.group}>
      <Skeleton width="45%" height={24} />
      <View style={styles.line}>
        <Skeleton width={LINE_IMAGE_SIZE} isSquare />
        <View style={styles.details}>
          <Skeleton width="80%" />
          <Skeleton width="40%" height={10} />
          <Skeleton width={112} height={36} />
        </View>
      </View>
    </View>
  );
}

export function BasketSkeleton() {
  return (
    <>
      <GroupSkeleton />
      <GroupSkeleton />
      <View style={styles.group}>
        <Skeleton />
        <Skeleton />
        <Skeleton height={22} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md, padding: spacing.gutter},
  line: {flexDirection: 'row', gap: spacing.md},
  details: {flex: 1, justifyContent: 'space-between'},
});
