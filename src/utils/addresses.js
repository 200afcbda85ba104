/** "1 Example Street, Bristol BS1 4DJ", with a non-breaking space in the postcode. */
export function formatAddress({line1, line2, city, postcode}) {
  const lastLine = `${city} ${postcode.replace(' ', '\u00a0')}`;
  return [line1, line2, lastLine].filter(Boolean).join(', ');
}
