import {useListPriceWatchesQuery} from '../../api';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePriceWatchActions} from '../../hooks/usePriceWatchActions';

function usePriceWatchToggle(product) {
  const {data: watches = []} = useListPriceWatchesQuery();
  const {watchPrice, unwatchPrice} = usePriceWatchActions();
  const isWatched = watches.some(watch => watch.product.id === product.id);
  return {
    isWatched,
    icon: isWatched ? 'bell-ring' : 'bell-outline',
    isDisabled: useIsOffline(),
    onPress: () => (isWatched ? unwatchPrice(product) : watchPrice(product)),
  };
}

export function PriceWatchIconButton({product}) {
  const {isWatched, ...buttonProps} = usePriceWatchToggle(product);
  return (
    <IconButton
      role="switch"
      aria-checked={isWatched}
      label="Price alert"
      color={isWatched ? 'primary' : 'text'}
      fill="background"
      {...buttonProps}
    />
  );
}

export function PriceWatchButton({product}) {
  const {isWatched, ...buttonProps} = usePriceWatchToggle(product);
  const isSoldOut = product.totalPence === null;
  const label = isSoldOut
    ? 'Tell me when it’s back'
    : 'Tell me if the price drops';
  return (
    <Button
      variant={isSoldOut && !isWatched ? 'primary' : 'secondary'}
      label={isWatched ? 'Stop watching' : label}
      isCompact={!isSoldOut}
      {...buttonProps}
    />
  );
}
