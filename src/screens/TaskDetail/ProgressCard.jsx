import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {openTaskEditor} from '../../navigation/openTask';
import {formatLongDate} from '../../utils/dates';
import {getTaskTone} from '../../utils/tasks';
import {PanelInset, StatusPanel} from './StatusPanel';

const TITLES_BY_STATUS = {
  draft: 'Pick up where you left off',
  in_progress: 'What happens next',
  succeeded: 'You told us this didn’t happen',
  failed: 'Sorry, we couldn’t get this one',
  cancelled: 'We’ve stopped',
};

function describeDates({approvedAt, closedAt}) {
  if (closedAt) {
    return formatLongDate(closedAt);
  }
  return approvedAt && `Started ${formatLongDate(approvedAt)}`;
}

/** The status of a task that has neither a pending decision nor an uncontested outcome. */
export function ProgressCard({task}) {
  const navigation = useNavigation();
  const {status, progress} = task;
  return (
    <StatusPanel
      tone={getTaskTone(task)}
      label={progress.statusLabel}
      note={describeDates(task)}>
      <Headline variant="heading" title={TITLES_BY_STATUS[status]} />
      <Text variant="bodyLarge">{progress.nextStep}</Text>
      {status === 'in_progress' && (
        <PanelInset>
          <StepIndicator
            currentStep={progress.completedStepCount}
            stepCount={progress.stepCount}
          />
          <Text variant="caption" color="textMuted">
            Nothing for you to do. We’ll tell you when there’s news.
          </Text>
        </PanelInset>
      )}
      {task.outcome?.isFeeRefunded && (
        <Text variant="label">We’ve refunded our fee.</Text>
      )}
      {status === 'draft' && (
        <Button
          label="Finish this task"
          onPress={() => openTaskEditor(navigation, task)}
        />
      )}
    </StatusPanel>
  );
}
