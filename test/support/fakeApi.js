import {buildAccount} from './fixtures/account';

export const FAKE_API_URL = 'https://api.tuppence.example';

const DEFAULT_ROUTES = {
  'GET /capabilities': {phoneSignIn: true, feePayments: true},
  'GET /health': {status: 'ok'},
  'GET /me': buildAccount(),
};

/** Returns a route handler that answers with an API error. */
export function respondWithError(status, code, extraFields) {
  return () => Response.json({code, detail: code, ...extraFields}, {status});
}

/** A route handler for an unreachable server. */
export function failToConnect() {
  throw new TypeError('Network request failed');
}

/** A route handler for a proxy whose server is unreachable. */
export async function respondWithProxyError() {
  return new Response('<h1>Bad Gateway</h1>', {status: 502});
}

/** A route handler that stays pending until its request is aborted. */
export function neverRespond({signal}) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new DOMException('Aborted', 'AbortError')),
    );
  });
}

async function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/form-data')) {
    return Object.fromEntries(await request.formData());
  }
  return contentType === 'application/json' ? request.json() : undefined;
}

async function describeRequest(request) {
  const {pathname, searchParams} = new URL(request.url);
  return {
    route: `${request.method} ${pathname}`,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(request.headers),
    body: await readBody(request),
    signal: request.signal,
  };
}

/**
 * Replaces `fetch`. A key of `routes` is like 'GET /me'; its value is a JSON body, or a
 * function from the request to a body or a Response. Any other route answers 404.
 * The returned `routes` can be changed during the test.
 */
export function mockApi(routes = {}) {
  const allRoutes = {...DEFAULT_ROUTES, ...routes};
  const requests = [];

  global.fetch = async (input, options) => {
    const request = await describeRequest(
      input instanceof Request ? input : new Request(input, options),
    );
    requests.push(request);
    const handler =
      request.route in allRoutes
        ? allRoutes[request.route]
        : respondWithError(404, 'not_found');
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof Response ? result : Response.json(result ?? null);
  };

  return {
    routes: allRoutes,
    listRequests: route => requests.filter(request => request.route === route),
  };
}
