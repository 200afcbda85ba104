import {useState} from 'react';

import {getErrorMessage, useDeleteBasketItemMutation} from '../../api';
import {Button} from '../../components/Button';
import {useToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/useIsOffline';

/** Removes the basket items `itemIds`, so that the rest of their checkout can be approved again. */
export function RemoveSoldOutButton({itemIds, onRemoved}) {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [deleteBasketItem] = useDeleteBasketItemMutation();
  const [isRemoving, setIsRemoving] = useState(false);

  async function removeItems() {
    setIsRemoving(true);
    const results = await Promise.all(
      itemIds.map(itemId => deleteBasketItem({itemId})),
    );
    setIsRemoving(false);
    const failedResult = results.find(result => result.error);
    if (failedResult) {
      showToast({message: getErrorMessage(failedResult.error)});
    } else {
      onRemoved();
    }
  }

  return (
    <Button
      variant="secondary"
      isCompact
      label={`Remove ${itemIds.length === 1 ? 'it' : 'them'} and buy the rest`}
      isLoading={isRemoving}
      isDisabled={isOffline}
      onPress={removeItems}
    />
  );
}
