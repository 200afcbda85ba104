import {getErrorMessage, useSyncBankConnectionMutation} from '../../api';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useToast} from '../../components/Toast';
import {useBankAuthorization} from '../../hooks/useBankAuthorization';
import {useIsOffline} from '../../hooks/useIsOffline';

function SyncButton({connection, isDisabled}) {
  const showToast = useToast();
  const [syncConnection, {isLoading}] = useSyncBankConnectionMutation();
  const isSyncing = isLoading || connection.syncStatus === 'syncing';

  async function requestSync() {
    const {error} = await syncConnection({connectionId: connection.id});
    if (error) {
      showToast({message: getErrorMessage(error)});
    }
  }

  return (
    <Button
      variant="secondary"
      isCompact
      label={isSyncing ? 'Syncing' : 'Sync now'}
      isLoading={isSyncing}
      isDisabled={isDisabled}
      onPress={requestSync}
    />
  );
}

function ReconnectButton({connection, isDisabled}) {
  const {openConsentPage, isOpening} = useBankAuthorization();
  return (
    <Button
      isCompact
      label="Reconnect"
      isLoading={isOpening}
      isDisabled={isDisabled}
      onPress={() => openConsentPage(connection.institutionId)}
    />
  );
}

export function ConnectionActions({connection, onDisconnect}) {
  const isOffline = useIsOffline();
  const MainButton =
    connection.status === 'expired' ? ReconnectButton : SyncButton;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        isCompact
        label="Disconnect"
        isDisabled={isOffline}
        onPress={onDisconnect}
      />
      <MainButton connection={connection} isDisabled={isOffline} />
    </ButtonRow>
  );
}
