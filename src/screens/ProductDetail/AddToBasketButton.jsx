import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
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
import {useIsOffline} from '../../hooks/useIsOffline';
import {openTab} from '../../navigation/openTab';
import {formatPence} from '../../utils/money';

/** The button reads "Added" for this long, so that a double tap adds one item. */
const CONFIRMATION_MS = 1000;

/** Shows the card's price, disabled, until `offer` has loaded. */
export function AddToBasketButton({product, offer, ...buttonProps}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const {haptics} = useDevice();
  const [addBasketItem, {isLoading, isSuccess, reset}] =
    useAddBasketItemMutation();
  const price = formatPence((offer ?? product).totalPence);

  useEffect(() => {
    if (!isSuccess) {
      return undefined;
    }
    const timer = setTimeout(reset, CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  async function addOffer() {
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
      label={isSuccess ? 'Added' : `Add to basket · ${price}`}
      icon={isSuccess ? 'check' : undefined}
      isLoading={isLoading}
      isDisabled={!offer || isOffline}
      onPress={isSuccess ? undefined : addOffer}
      {...buttonProps}
    />
  );
}
