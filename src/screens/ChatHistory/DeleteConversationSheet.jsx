import {useDeleteConversationMutation} from '../../api';
import {ConfirmSheet} from '../../components/ConfirmSheet';

/** Open while `conversation` is set. */
export function DeleteConversationSheet({conversation, onClose}) {
  const [deleteConversation, {isLoading, error, reset}] =
    useDeleteConversationMutation();

  function handleClose() {
    reset();
    onClose();
  }

  async function handleConfirm() {
    const result = await deleteConversation({conversationId: conversation.id});
    if (!result.error) {
      handleClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={conversation !== null}
      title="Delete this chat?"
      message="Its messages go for good. Anything you told us about your taste stays in your profile."
      confirmLabel="Delete chat"
      cancelLabel="Keep it"
      isLoading={isLoading}
      isDisabled={conversation === null}
      error={error}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
