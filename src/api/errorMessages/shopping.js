export const shoppingErrorMessages = {
  basket_changed:
    'Your basket has changed since then. Please take another look.',
  basket_empty: 'There’s nothing in your basket to check out.',
  basket_line_limit: 'Your basket is full. It holds up to 100 different items.',
  checkout_status_conflict: 'This checkout has already been updated.',
  idempotency_key_reused: 'You’ve already approved these checkouts.',
  offer_unavailable: 'That’s no longer available from this shop.',
  price_changed: 'Your total has changed. Please check it and approve again.',
  quantity_limit: 'You can add up to 10 of each item.',
  retailer_line_limit: 'You can add up to 20 different items from one shop.',
};
