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

/** Hands an Express request to better-auth, with a query and body of the route's choosing. */
export function forward(auth, req, { query = '', body }) {
  const url = `${auth.options.baseURL}${req.route.path}?${query}`;
  const method = body === undefined ? 'GET' : 'POST';
  return auth.handler(
    new Request(url, { method, headers: pickHeaders(REQUEST_HEADERS, req), body }),
  );
}

export async function relay(reply, res) {
  res.status(reply.status).set(pickHeaders(REPLY_HEADERS, reply.headers));
  res.end(await reply.text());
}
