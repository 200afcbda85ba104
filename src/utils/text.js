// On Hermes, `toLocaleString` constructs a platform formatter on every call.
const countFormat = new Intl.NumberFormat('en-GB');

/** "1 shop", "3 shops" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
