export const orderErrorMessages = {
  invalid_delivered_date: 'Choose a day between placing the order and today.',
  order_status_changed: 'This order has just changed. Please check it again.',
};
