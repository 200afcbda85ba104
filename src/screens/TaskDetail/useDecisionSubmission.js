import {getErrorCode, getErrorMessage, useDecideTaskMutation} from '../../api';
import {useDevice} from '../../device/DeviceContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCacheTask} from '../../hooks/useTask';

const CONFLICT_CODES = ['decision_expired', 'decision_superseded'];

/**
 * Responds to the task's pending decision. `errorMessage` belongs to that decision;
 * `conflictMessage` outlives it, since a conflict means that it has been replaced.
 */
export function useDecisionSubmission(task) {
  const {haptics} = useDevice();
  const cacheTask = useCacheTask();
  const [decideTask, {error, isLoading, originalArgs}] =
    useDecideTaskMutation();
  const eventId = task.decision?.eventId;
  const isConflict = CONFLICT_CODES.includes(getErrorCode(error));
  const hasFailed = error && !isConflict && originalArgs.eventId === eventId;
  const conflictMessage = isConflict ? getErrorMessage(error) : null;

  useAnnouncement(conflictMessage);

  async function submitDecision(decisionInput) {
    const {data: updatedTask} = await decideTask({
      taskId: task.id,
      eventId,
      decisionInput,
    });
    if (updatedTask) {
      haptics.playLightImpact();
      cacheTask(updatedTask);
    }
  }

  return {
    submitDecision,
    pendingInput: isLoading ? originalArgs.decisionInput : null,
    errorMessage: hasFailed ? getErrorMessage(error) : null,
    conflictMessage,
  };
}
