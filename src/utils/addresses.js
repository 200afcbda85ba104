/** "1 Example Street, Bristol BS1 4DJ" */
export function formatAddress({line1, line2, city, postcode}) {
  return [line1, line2, `${city} ${postcode}`].filter(Boolean).join(', ');
}
