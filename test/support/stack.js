// Calls the running stack, for acceptance tests, Chromium tests and screenshots.
import {randomInt, randomUUID} from 'node:crypto';

import {urls} from '../../dev/scripts/addresses';

/** Calls the API, as `session` if given, with `route` like 'GET /me'. Throws unless it succeeds. */
export async function callApi(route, {session, body, headers} = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(urls.api + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && {Authorization: `Bearer ${session.sessionToken}`}),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${route} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.status === 204 ? null : response.json();
}

/** Returns the session of a new account, set up by the named scenarios of server/dev/scenarios. */
export function createAccount(...scenarios) {
  return callApi('POST /dev/accounts', {body: {scenarios}});
}

/** Returns the messages in the development mailbox for `recipient`, oldest first. */
export async function listEmails(recipient) {
  const response = await fetch(`${urls.mailbox}/api/email`);
  const emails = await response.json();
  return emails
    .filter(email => email.to.some(({address}) => address === recipient))
    .sort((a, b) => a.time.localeCompare(b.time));
}

export function createUniqueEmail() {
  return `jo.${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a number in the range that Ofcom reserves for fiction. */
export function createUniquePhone() {
  return `07700 900${String(randomInt(1000)).padStart(3, '0')}`;
}
