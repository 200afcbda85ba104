export const productErrorMessages = {
  price_watch_limit: 'You can watch up to 100 prices. Remove one to add this.',
};
