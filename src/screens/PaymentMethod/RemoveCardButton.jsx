import {useState} from 'react';

import {useDeletePaymentMethodMutation} from '../../api';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {useIsOffline} from '../../hooks/useIsOffline';

export function RemoveCardButton() {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletePaymentMethod, {error, isLoading, reset}] =
    useDeletePaymentMethodMutation();

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  async function removeCard() {
    const result = await deletePaymentMethod();
    if (!result.error) {
      closeSheet();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Remove card"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this card?"
        message="You’ll need to add one again before you approve anything."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={removeCard}
        onClose={closeSheet}
      />
    </>
  );
}
