import {ActionBar} from '../../components/ActionBar';
import {AddToBasketButton} from './AddToBasketButton';
import {PriceWatchButton} from './PriceWatchButtons';

export function ProductActions({product, offer}) {
  return (
    <ActionBar>
      {product.totalPence === null ? (
        <PriceWatchButton product={product} />
      ) : (
        <AddToBasketButton product={product} offer={offer} />
      )}
    </ActionBar>
  );
}
