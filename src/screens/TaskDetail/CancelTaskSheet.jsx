import {useCancelTaskMutation} from '../../api';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useCacheTask} from '../../hooks/useTask';

export function CancelTaskSheet({task, isOpen, onClose}) {
  const isOffline = useIsOffline();
  const cacheTask = useCacheTask();
  const [cancelTask, {error, isLoading}] = useCancelTaskMutation();
  const hasSentEmail = task.events.some(
    event => event.email?.status === 'sent',
  );
  const consequence = hasSentEmail
    ? `We’ll tell ${task.provider.name} that you’ve withdrawn the request.`
    : 'We’ll stop straight away.';

  async function confirmCancellation() {
    const {data: cancelledTask} = await cancelTask({taskId: task.id});
    if (cancelledTask) {
      onClose();
      cacheTask(cancelledTask);
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Cancel this task?"
      message={`${consequence} There’s no fee.`}
      confirmLabel="Cancel task"
      cancelLabel="Keep going"
      isDestructive
      isLoading={isLoading}
      isDisabled={isOffline}
      error={error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
