export const feeErrorMessages = {
  fee_gateway_unavailable:
    'We can’t reach our payment provider right now. Please try again.',
  fee_payments_disabled: 'You don’t need to add a card at the moment.',
  fee_pending:
    'There’s still a fee to collect. Change your card, or remove it once that’s paid.',
  payment_method_required: 'Add a card for our fee first.',
};
