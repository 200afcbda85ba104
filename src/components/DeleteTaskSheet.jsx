import {useDeleteTaskMutation} from '../api';
import {useIsOffline} from '../hooks/useIsOffline';
import {ConfirmSheet} from './ConfirmSheet';
import {useToast} from './Toast';

/** Deletes a task that has not been approved. */
export function DeleteTaskSheet({taskId, isOpen, onClose, onDeleted}) {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [deleteTask, {error, isLoading}] = useDeleteTaskMutation();

  async function confirmDeletion() {
    const result = await deleteTask({taskId});
    if (!result.error) {
      onClose();
      showToast({message: 'Task deleted'});
      onDeleted();
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete this task?"
      message="Nothing has been sent, and there’s no fee."
      confirmLabel="Delete task"
      cancelLabel="Keep it"
      isDestructive
      isLoading={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
