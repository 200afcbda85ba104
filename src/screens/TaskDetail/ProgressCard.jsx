import {useNavigation} from '@react-navigation/native';

import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {openTaskEditor} from '../../navigation/openTask';
import {formatLongDate} from '../../utils/dates';
import {getTaskTone} from '../../utils/tasks';
import {ProgressSteps} from './ProgressSteps';
import {StatusPanel} from './StatusPanel';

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
  const {status, progress, orderId} = task;
  const canRestart =
    ['failed', 'cancelled'].includes(status) || task.outcome?.isFeeRefunded;

  function openNewForm() {
    if (orderId) {
      navigation.navigate('ReportProblem', {orderId});
    } else {
      navigation.navigate('TaskForm', {type: task.type, prefill: task});
    }
  }

  return (
    <StatusPanel
      tone={getTaskTone(task)}
      label={progress.statusLabel}
      note={describeDates(task)}>
      <Headline variant="heading" title={TITLES_BY_STATUS[status]} />
      <Text variant="bodyLarge">{progress.nextStep}</Text>
      {status === 'in_progress' && <ProgressSteps progress={progress} />}
      {status === 'draft' && (
        <Button
          label="Finish this task"
          onPress={() => openTaskEditor(navigation, task)}
        />
      )}
      {canRestart && (
        <Button variant="secondary" label="Start again" onPress={openNewForm} />
      )}
    </StatusPanel>
  );
}
