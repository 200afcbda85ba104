import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {SectorTile} from '../../components/SectorTile';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {openTask} from '../../navigation/openTask';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {getSectorLabel} from '../../utils/sectors';
import {
  DISPUTE_REASONS,
  formatTaskCost,
  getTaskTitle,
  getTaskTone,
  TASK_TYPES,
} from '../../utils/tasks';
import {TaskCardFooter} from './TaskCardFooter';

function listSubtitleParts(task) {
  const {provider, outcome, claimedPence} = task;
  if (task.type === 'dispute') {
    return [
      DISPUTE_REASONS[task.disputeReason]?.label,
      claimedPence && formatPence(claimedPence),
    ];
  }
  const sectorLabel = provider && getSectorLabel(provider.sector);
  if (outcome?.kind === 'lower_price' && !outcome.isContested) {
    return [sectorLabel, `now ${formatPence(outcome.amountPence)}`];
  }
  return [sectorLabel, task.costPence && formatTaskCost(task)];
}

export const TaskCard = memo(function TaskCard({task}) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const subtitle = listSubtitleParts(task).filter(Boolean).join(' · ');
  return (
    <Card onPress={() => openTask(navigation, task)}>
      <View style={styles.heading}>
        {task.provider ? (
          <SectorTile sector={task.provider.sector} />
        ) : (
          <IconTile icon={TASK_TYPES[task.type].icon} tone="neutral" />
        )}
        <View style={hasLargeText ? styles.wideText : styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {getTaskTitle(task)}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <Badge label={task.progress.statusLabel} tone={getTaskTone(task)} />
      </View>
      <TaskCardFooter task={task} />
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  // Moves the badge to its own row.
  wideText: {flexGrow: 1, flexBasis: '70%'},
});
