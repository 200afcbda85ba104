/** Returns a version 4 UUID. It is an identifier and no secret; Hermes has no `crypto`. */
export function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
