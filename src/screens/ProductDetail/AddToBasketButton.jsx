import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {
  api,
  getErrorCode,
  getErrorMessage,
  useAddBasketItemMutation,
} from '../../api';
import {Button} from '../../components/Button';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';
import {useDoubleTapCheck} from '../../hooks/useDoubleTapCheck';
import {useIsOffline} from '../../hooks/useIsOffline';
import {openTab} from '../../navigation/openTab';
import {formatPence} from '../../utils/money';

/** Shows the card's price, disabled, until `offer` has loaded. */
export function AddToBasketButton({product, offer, ...buttonProps}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const isDoubleTap = useDoubleTapCheck();
  const {haptics} = useDevice();
  const [addBasketItem, {isLoading}] = useAddBasketItemMutation();

  async function addOffer() {
    if (isDoubleTap()) {
      return;
    }
    const {error} = await addBasketItem({
      basketItemInput: {offerId: offer.id, quantity: 1},
    });
    if (getErrorCode(error) === 'offer_unavailable') {
      dispatch(api.util.invalidateTags(['Products']));
    }
    if (error) {
      showToast({message: getErrorMessage(error)});
      return;
    }
    haptics.playLightImpact();
    showToast({
      message: `Added from ${offer.retailer.name}`,
      actionLabel: 'View basket',
      onAction: () => openTab(navigation, 'Basket'),
    });
  }

  return (
    <Button
      label={`Add to basket · ${formatPence((offer ?? product).totalPence)}`}
      isLoading={isLoading}
      isDisabled={!offer || isOffline}
      onPress={addOffer}
      {...buttonProps}
    />
  );
}
