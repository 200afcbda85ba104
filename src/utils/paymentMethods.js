/** "Visa ending 4242" */
export function formatPaymentMethod({brand, lastFour}) {
  return `${brand} ending ${lastFour}`;
}
