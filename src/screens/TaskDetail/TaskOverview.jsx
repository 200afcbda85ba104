import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Banner} from '../../components/Banner';
import {ContractReminder} from '../../components/ContractReminder';
import {FeeProblemBanner} from '../../components/FeeProblemBanner';
import {TaskFacts} from '../../components/TaskFacts';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {DecisionCard} from './DecisionCard';
import {OutcomeCard} from './OutcomeCard';
import {ProgressCard} from './ProgressCard';
import {TaskTimeline} from './TaskTimeline';
import {useDecisionSubmission} from './useDecisionSubmission';

function StatusCard({task, submission}) {
  if (task.decision) {
    return (
      <DecisionCard
        key={task.decision.eventId}
        task={task}
        submission={submission}
      />
    );
  }
  if (task.outcome && !task.outcome.isContested) {
    return <OutcomeCard task={task} />;
  }
  return <ProgressCard task={task} />;
}

export function TaskOverview({task, onRefresh}) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const submission = useDecisionSubmission(task);
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {submission.conflictMessage && (
        <Banner
          tone="accent"
          icon="update"
          title="Your answer wasn’t sent"
          message={submission.conflictMessage}
        />
      )}
      <StatusCard task={task} submission={submission} />
      {task.feePence > 0 && <FeeProblemBanner />}
      <ContractReminder
        provider={task.provider}
        contractEndDate={task.renewalDate}
      />
      {task.events.length > 0 && <TaskTimeline task={task} />}
      <TaskFacts task={task} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm},
});
