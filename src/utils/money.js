const POUNDS_PATTERN = /^£?\s*(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

const poundsFormat = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
});

/** Formats 123456 as "£1,234.56". */
export function formatPence(amountPence) {
  return poundsFormat.format(amountPence / 100);
}

/** Like formatPence, but omits ".00". For budgets and labels, never for prices. */
export function formatPenceShort(amountPence) {
  return formatPence(amountPence).replace(/\.00$/, '');
}

/** Formats 1250 as "12.50", the text of a money field. */
export function formatPenceForInput(amountPence) {
  return typeof amountPence === 'number' ? (amountPence / 100).toFixed(2) : '';
}

/** Returns the pence in typed pounds such as "£1,200.5", or null. */
export function parsePounds(text) {
  const [, pounds = '', pence = ''] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  if (!pounds && !pence) {
    return null;
  }
  return (
    Number(pounds.replaceAll(',', '')) * 100 + Number(pence.padEnd(2, '0'))
  );
}
