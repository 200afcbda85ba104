import {getErrorMessage} from '../../api';
import {Banner} from '../../components/Banner';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useDataExport} from './useDataExport';

export function ExportSheet({isOpen, onClose}) {
  const isOffline = useIsOffline();
  const {exportData, isExporting, error} = useDataExport({onSuccess: onClose});
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Export my data">
      <Text variant="bodyLarge" color="textMuted">
        One ZIP file with your details, chats, orders, tasks, bank transactions,
        fees and uploads. Inside is a page you can read in any browser.
      </Text>
      {isOffline ? (
        <Banner
          tone="warning"
          icon="wifi-off"
          message="You’re offline. Reconnect to get your file."
        />
      ) : (
        <Banner
          icon="lock-outline"
          message="It’s personal, so keep it somewhere private."
        />
      )}
      <FieldError message={error && getErrorMessage(error)} />
      <Button
        label="Get my file"
        icon="tray-arrow-down"
        isLoading={isExporting}
        isDisabled={isOffline}
        onPress={exportData}
      />
    </BottomSheet>
  );
}
