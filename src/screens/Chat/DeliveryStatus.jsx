import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {SkeletonGroup} from '../../components/skeleton/SkeletonGroup';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import {AnswerSkeleton} from './ChatSkeleton';

function StatusRow({icon, color, label, children}) {
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text color={color}>{label}</Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** Stands in for the answer to a message that is queued, being answered or failed. */
export function DeliveryStatus({turn, isLatest, onRetry, onDiscard}) {
  const isOffline = useIsOffline();
  const discardButton = !turn.isStored && (
    <Button variant="link" label="Remove" onPress={onDiscard} />
  );

  if (turn.state === 'failed') {
    return (
      <StatusRow
        icon="alert-circle-outline"
        color="error"
        label={turn.isStored ? 'That took too long' : 'That didn’t go through'}>
        <Button variant="link" label="Retry" onPress={onRetry} />
        {discardButton}
      </StatusRow>
    );
  }
  if (isOffline) {
    return (
      <StatusRow icon="clock-outline" color="textMuted" label="Not sent">
        {discardButton}
      </StatusRow>
    );
  }
  return (
    isLatest && (
      <SkeletonGroup style={styles.skeleton}>
        <AnswerSkeleton cardCount={2} />
      </SkeletonGroup>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  actions: {flexDirection: 'row', gap: spacing.md, marginLeft: spacing.sm},
  skeleton: {paddingHorizontal: spacing.gutter},
});
