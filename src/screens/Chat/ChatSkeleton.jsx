import {StyleSheet, View} from 'react-native';

import {ProductGridSkeleton} from '../../components/skeleton/ProductGridSkeleton';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';

export function AnswerSkeleton({cardCount}) {
  return (
    <View style={styles.answer}>
      <Skeleton width="92%" />
      <Skeleton width="60%" />
      <ProductGridSkeleton cardCount={cardCount} />
    </View>
  );
}

export function ChatSkeleton() {
  return (
    <View style={styles.chat}>
      <Skeleton
        width="64%"
        height={44}
        radius={radii.sheet}
        style={styles.bubble}
      />
      <AnswerSkeleton cardCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  chat: {gap: spacing.lg, padding: spacing.gutter},
  bubble: {alignSelf: 'flex-end'},
  answer: {gap: spacing.md},
});
