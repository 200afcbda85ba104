import {useGetBasketQuery} from '../api';

export function useBasketItemCount() {
  return useGetBasketQuery().data?.itemCount ?? 0;
}
