import {Banner} from '../../components/Banner';
import {getTaskTone, TASK_TYPES} from '../../utils/tasks';

const TITLES_BY_STATUS = {
  draft: 'You started a task',
  awaiting_approval: 'Ready for your approval',
  in_progress: 'We’re on it',
  needs_decision: 'We need your decision',
  succeeded: 'Sorted',
};

export function AlertTaskBanner({task, onPress}) {
  return (
    <Banner
      tone={getTaskTone(task)}
      icon={TASK_TYPES[task.type].icon}
      title={TITLES_BY_STATUS[task.status]}
      actionLabel="View task"
      onPress={onPress}
    />
  );
}
