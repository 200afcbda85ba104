import {getErrorMessage, useMoveBasketItemsMutation} from '../api';
import {useToast} from '../components/Toast';
import {useDevice} from '../device/DeviceContext';

/** Moves basket items to other offers. `applyMoves` resolves to whether it succeeded. */
export function useBasketMoves() {
  const {haptics} = useDevice();
  const showToast = useToast();
  const [moveBasketItems, {isLoading}] = useMoveBasketItemsMutation();

  async function applyMoves(moveViews) {
    const moves = moveViews.map(({fromOfferId, toOfferId, quantity}) => ({
      fromOfferId,
      toOfferId,
      quantity,
    }));
    const {error} = await moveBasketItems({basketMovesInput: {moves}});
    if (error) {
      showToast({message: getErrorMessage(error)});
    } else {
      haptics.playLightImpact();
    }
    return !error;
  }

  return {applyMoves, isMoving: isLoading};
}
