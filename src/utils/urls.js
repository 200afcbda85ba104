// React Native's URL class reports the wrong hostname when the path or query has an "@".
const HTTP_URL_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:]+)/i;

/** Returns the hostname of an http or https URL, and null for any other. */
export function getHostname(url) {
  return HTTP_URL_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}

export function isHttpUrl(url) {
  return getHostname(url) !== null;
}

export function isHttpsUrl(url) {
  return /^https:/i.test(url);
}
