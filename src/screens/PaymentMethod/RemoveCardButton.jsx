import {useState} from 'react';

import {useDeletePaymentMethodMutation} from '../../api';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';

export function RemoveCardButton({isDisabled}) {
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
      <Button
        variant="link"
        label="Remove card"
        isDisabled={isDisabled}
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
