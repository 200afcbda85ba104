import {useState} from 'react';

import {useDeleteAddressMutation} from '../../api';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';

export function RemoveAddressButton({addressId, onRemoved}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAddress, {error, isLoading}] = useDeleteAddressMutation();

  async function removeAddress() {
    const result = await deleteAddress({addressId});
    if (!result.error) {
      setIsConfirming(false);
      onRemoved();
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Remove address"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Remove this address?"
        message="Orders already going there aren’t affected."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        isDestructive
        isLoading={isLoading}
        error={error}
        onConfirm={removeAddress}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
