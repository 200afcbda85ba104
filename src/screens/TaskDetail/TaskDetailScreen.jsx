import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useTask} from '../../hooks/useTask';
import {getTaskTitle} from '../../utils/tasks';
import {TaskApproval} from '../TaskApproval/TaskApproval';
import {TaskMenu} from './TaskMenu';
import {TaskOverview} from './TaskOverview';
import {TaskSkeleton} from './TaskSkeleton';
import {useUpdateFeedback} from './useUpdateFeedback';

function TaskContent({task, onRefresh}) {
  useUpdateFeedback(task);
  return task.status === 'awaiting_approval' ? (
    <TaskApproval task={task} />
  ) : (
    <TaskOverview task={task} onRefresh={onRefresh} />
  );
}

export function TaskDetailScreen({route}) {
  const taskQuery = useTask(route.params.taskId);
  const task = taskQuery.currentData;
  return (
    <Screen
      header={
        <ScreenHeader
          title={task && getTaskTitle(task)}
          action={task && <TaskMenu task={task} />}
        />
      }
      offlineMessage="You’re offline. Reconnect to approve or decide.">
      <QueryBoundary query={taskQuery} skeleton={<TaskSkeleton />}>
        {() => <TaskContent task={task} onRefresh={taskQuery.refetch} />}
      </QueryBoundary>
    </Screen>
  );
}
