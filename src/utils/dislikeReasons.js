export const DISLIKE_REASON_LABELS = {
  style: 'Not my style',
  color: 'Wrong colour',
  material: 'Wrong material',
  price: 'Too expensive',
  brand: 'Not this brand',
  product_type: 'Don’t need one',
};
