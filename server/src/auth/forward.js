import { AsyncLocalStorage } from 'node:async_hooks';

// Cookies pass in neither direction. The browser is never left signed in, so every sign-in asks
// for the password and a shared phone keeps nothing of its last user.
const REQUEST_HEADERS = [
  'accept',
  'authorization',
  'content-type',
  'origin',
  'referer',
  'sec-fetch-dest',
  'sec-fetch-mode',
  'sec-fetch-site',
];
const REPLY_HEADERS = ['content-type', 'location', 'www-authenticate'];

const pickHeaders = (names, source) =>
  Object.fromEntries(names.map((name) => [name, source.get(name)]).filter(([, value]) => value));

let underWay = 0;

/**
 * better-auth keeps request state in AsyncLocalStorage. Before Node 24, that slows every promise
 * of the process for as long as it is on, and lookups by a seventh. Its next use turns it on again.
 */
function restAsyncStorage() {
  const { context = {} } = globalThis[Symbol.for('better-auth:global')] ?? {};
  for (const value of Object.values(context)) {
    if (value instanceof AsyncLocalStorage) value.disable();
  }
}

/** Hands an Express request to better-auth, with a query and body of the route's choosing. */
export async function forward(auth, req, { query = '', body }) {
  const url = `${auth.options.baseURL}${req.route.path}?${query}`;
  const method = body === undefined ? 'GET' : 'POST';
  const request = new Request(url, { method, headers: pickHeaders(REQUEST_HEADERS, req), body });
  underWay += 1;
  try {
    return await auth.handler(request);
  } finally {
    underWay -= 1;
    if (underWay === 0) restAsyncStorage();
  }
}

export async function relay(reply, res) {
  res.status(reply.status).set(pickHeaders(REPLY_HEADERS, reply.headers));
  res.end(await reply.text());
}
