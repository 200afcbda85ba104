import {useSelector} from 'react-redux';

import {selectUserId} from '../../../src/store/sessionSlice';
import {formatShortDate} from '../../../src/utils/dates';
import {Badge} from '../../components/Badge';
import {ListLink} from '../../components/SplitPage';
import {formatAge, formatDateTime} from '../../utils/dates';
import {QUEUE_REASONS, STATUS_BADGES} from './labels';
import {describeTask} from './tasks';

const AGE_FIELD_BY_LIST = {
  queue: 'queuedAt',
  waiting: 'updatedAt',
  closed: 'closedAt',
};

function getBadge(list, task) {
  if (list === 'queue') {
    return QUEUE_REASONS[task.queueReason];
  }
  if (task.snoozeEndsAt) {
    return {
      label: `Snoozed · ${formatDateTime(task.snoozeEndsAt)}`,
      tone: 'blue',
    };
  }
  if (task.status === 'in_progress' && task.followUpDate) {
    return {
      label: `Reply due ${formatShortDate(task.followUpDate)}`,
      tone: 'neutral',
    };
  }
  return STATUS_BADGES[task.status];
}

export function TaskRow({list, task}) {
  const userId = useSelector(selectUserId);
  const {label, tone} = getBadge(list, task);
  const {assignee} = task;
  return (
    <ListLink
      to={`/${list}/${task.id}`}
      title={task.providerName}
      caption={formatAge(task[AGE_FIELD_BY_LIST[list]])}
      description={describeTask(task)}>
      <Badge label={label} tone={tone} />
      {assignee && (
        <small>{assignee.id === userId ? 'You' : assignee.name}</small>
      )}
    </ListLink>
  );
}
