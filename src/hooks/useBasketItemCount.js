export function useBasketItemCount() {
  return 0;
}
