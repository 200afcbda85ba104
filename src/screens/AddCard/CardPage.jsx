import {useEffect, useEffectEvent} from 'react';

import {getErrorMessage, useConfirmCardSetupMutation} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Banner} from '../../components/Banner';
import {InAppBrowser} from '../../components/InAppBrowser';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';
import {useIsForeground} from '../../hooks/useIsForeground';

/**
 * The gateway's card page. The page tells the app nothing: the server asks the gateway after
 * each page load, and after a return from the phone's browser.
 */
export function CardPage({setup, onClose}) {
  const {haptics} = useDevice();
  const showToast = useToast();
  const isForeground = useIsForeground();
  const [confirmCardSetup, {data, error}] = useConfirmCardSetupMutation();
  const isCompleted = data?.isCompleted;

  function confirmSetup() {
    confirmCardSetup({setupId: setup.id});
  }

  const handleForeground = useEffectEvent(confirmSetup);
  const handleCompletion = useEffectEvent(() => {
    haptics.playLightImpact();
    showToast({message: 'Card saved'});
    onClose();
  });

  useEffect(() => {
    if (isForeground) {
      handleForeground();
    }
  }, [isForeground]);

  useEffect(() => {
    if (isCompleted) {
      handleCompletion();
    }
  }, [isCompleted]);

  const footer = (
    <ActionBar>
      {error ? (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          actionLabel="Retry"
          onPress={confirmSetup}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          Tuppence never sees your full card number.
        </Text>
      )}
    </ActionBar>
  );
  return (
    <InAppBrowser
      url={setup.url}
      footer={footer}
      onLoadEnd={confirmSetup}
      onClose={onClose}
    />
  );
}
