import {RegionGate} from '../../components/RegionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TASK_TYPES} from '../../utils/tasks';
import {SavedTaskBoundary} from './SavedTaskBoundary';
import {TaskForm} from './TaskForm';

/** A bill never says what a dispute is about. */
function isPrefillComplete(type, {provider, accountNumber, costPence}) {
  return type !== 'dispute' && Boolean(provider && accountNumber && costPence);
}

/**
 * Edits the task `taskId`, or creates one of `type` from `prefill`. A complete `prefill` that
 * `isReviewed` goes straight on to the approval.
 */
export function TaskFormScreen({route}) {
  const {type, taskId, prefill = {}, isReviewed} = route.params;
  return (
    <Screen
      header={<ScreenHeader title={TASK_TYPES[type].title} />}
      offlineMessage="You’re offline. Reconnect to continue.">
      <RegionGate>
        {taskId ? (
          <SavedTaskBoundary taskId={taskId}>
            {task => (
              <TaskForm
                key={task.id}
                type={task.type}
                source={task}
                savedTaskId={taskId}
              />
            )}
          </SavedTaskBoundary>
        ) : (
          <TaskForm
            type={type}
            source={prefill}
            isReviewed={isReviewed && isPrefillComplete(type, prefill)}
          />
        )}
      </RegionGate>
    </Screen>
  );
}
