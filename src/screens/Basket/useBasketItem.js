import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  api,
  getErrorMessage,
  useAddBasketItemMutation,
  useDeleteBasketItemMutation,
  useUpdateBasketItemMutation,
} from '../../api';
import {useToast} from '../../components/Toast';

/** A `quantity` of 0 removes the line. Amounts change only when the basket is refetched. */
function patchCachedQuantity(itemId, quantity) {
  return api.util.updateQueryData('getBasket', undefined, basket => {
    for (const group of basket.groups) {
      group.items = group.items
        .map(item => (item.id === itemId ? {...item, quantity} : item))
        .filter(item => item.quantity > 0);
    }
    basket.groups = basket.groups.filter(group => group.items.length > 0);
  });
}

/** Changes to one line. Each shows at once, and rolls back with a message if it fails. */
export function useBasketItem(item) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [addBasketItem] = useAddBasketItemMutation();
  const [updateBasketItem] = useUpdateBasketItemMutation();
  const [deleteBasketItem] = useDeleteBasketItemMutation();
  const [pendingQuantity, setPendingQuantity] = useState(null);
  const lastSaveRef = useRef(Promise.resolve());
  const quantity = pendingQuantity ?? item.quantity;

  function showError(error) {
    showToast({message: getErrorMessage(error)});
  }

  function saveQuantity(newQuantity) {
    return updateBasketItem({
      itemId: item.id,
      quantityInput: {quantity: newQuantity},
    })
      .unwrap()
      .then(
        () => dispatch(patchCachedQuantity(item.id, newQuantity)),
        showError,
      );
  }

  async function changeQuantity(newQuantity) {
    setPendingQuantity(newQuantity);
    // Saves run in sequence, so that the last tap wins.
    const save = lastSaveRef.current.then(() => saveQuantity(newQuantity));
    lastSaveRef.current = save;
    await save;
    if (lastSaveRef.current === save) {
      setPendingQuantity(null);
    }
  }

  function restoreItem() {
    addBasketItem({basketItemInput: {offerId: item.offerId, quantity}})
      .unwrap()
      .catch(showError);
  }

  async function removeItem() {
    const patch = dispatch(patchCachedQuantity(item.id, 0));
    await lastSaveRef.current;
    const {error} = await deleteBasketItem({itemId: item.id});
    if (error) {
      patch.undo();
      showError(error);
    } else if (item.isAvailable) {
      showToast({
        message: 'Removed from your basket.',
        actionLabel: 'Undo',
        onAction: restoreItem,
      });
    }
  }

  return {quantity, changeQuantity, removeItem};
}
