import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';

import {
  api,
  getErrorMessage,
  useGetAccountQuery,
  useUnwatchPriceMutation,
  useWatchPriceMutation,
} from '../api';
import {useToast} from '../components/Toast';

function describeNewWatch(product, hasVerifiedEmail) {
  if (!hasVerifiedEmail) {
    return 'We’re watching it. Confirm your email in Settings so you don’t miss a drop.';
  }
  return product.totalPence === null
    ? 'We’ll tell you when it’s back.'
    : 'We’ll tell you if the price drops.';
}

/** Each action updates the cached watches at once, and rolls back with a toast if it fails. */
export function usePriceWatchActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {data: account} = useGetAccountQuery();
  const [requestWatch] = useWatchPriceMutation();
  const [requestUnwatch] = useUnwatchPriceMutation();

  async function updateOptimistically(request, updateWatches, successToast) {
    const patch = dispatch(
      api.util.updateQueryData('listPriceWatches', undefined, updateWatches),
    );
    const {error} = await request;
    if (error) {
      patch.undo();
    }
    showToast(error ? {message: getErrorMessage(error)} : successToast);
  }

  function watchPrice(product) {
    updateOptimistically(
      requestWatch({productId: product.id}),
      watches => [{product, dropPence: 0, isBackInStock: false}, ...watches],
      {
        message: describeNewWatch(product, Boolean(account?.email)),
        actionLabel: 'See alerts',
        onAction: () => navigation.navigate('PriceWatches'),
      },
    );
  }

  function unwatchPrice(product) {
    updateOptimistically(
      requestUnwatch({productId: product.id}),
      watches => watches.filter(watch => watch.product.id !== product.id),
      {message: 'We’ve stopped watching this price.'},
    );
  }

  return {watchPrice, unwatchPrice};
}
