import {useDeleteBankConnectionMutation} from '../../api';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useToast} from '../../components/Toast';

export function DisconnectSheet({isOpen, connection, onClose}) {
  const showToast = useToast();
  const [deleteConnection, {error, isLoading, reset}] =
    useDeleteBankConnectionMutation();

  function handleClose() {
    onClose();
    reset();
  }

  async function disconnectBank() {
    const result = await deleteConnection({connectionId: connection.id});
    if (!result.error) {
      handleClose();
      showToast({message: `${connection.institution} is disconnected.`});
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Disconnect ${connection.institution}?`}
      message="We’ll stop reading new payments and tell your bank to end our access. The payments and alerts you already have stay in Tuppence."
      confirmLabel="Disconnect bank"
      cancelLabel="Stay connected"
      isDestructive
      isLoading={isLoading}
      error={error}
      onConfirm={disconnectBank}
      onClose={handleClose}
    />
  );
}
