import { randomUUID } from 'node:crypto';
import { checkAgainstOpenApi } from './openApi.js';
import { APP_CLIENT, postForm, postOAuth, signIn, signUp } from './signUp.js';

export const PASSWORD = 'correct horse';
export const SECTION_LOOKUP = '/lookup/mtrs?q=6+12S+5W+14';

export const newEmail = () => `${randomUUID()}@example.com`;

export const favoriteBody = (fields) => ({
  label: 'North field',
  note: 'Gate on the east side',
  result: { description: 'Section 14, T12S, R5W', centerLat: 39.01, centerLon: -97.85 },
  updatedAt: '2020-01-01T00:00:00.000Z',
  ...fields,
});

async function checked(method, request) {
  const response = await request;
  const reply = { status: response.status, headers: response.headers, body: await response.json() };
  checkAgainstOpenApi(method, response.url, reply);
  return reply;
}

/** Calls a running server. Every reply is checked against docs/openapi.yaml on the way. */
export function apiClient(url) {
  /** A string body is sent as it is. */
  const call = (method, path, { token, body, headers } = {}) =>
    checked(
      method,
      fetch(url + path, {
        method,
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
    );
  const oauth = (endpoint, fields, headers) =>
    checked('POST', postOAuth(url, endpoint, fields, headers));

  function device({ email, accessToken: token, refreshToken }) {
    const get = (path) => call('GET', path, { token });
    return {
      email,
      accessToken: token,
      refreshToken,
      get,
      post: (path) => call('POST', path, { token }),
      save: (id, fields) => call('PUT', `/favorites/${id}`, { token, body: favoriteBody(fields) }),
      remove: (id, at) => call('DELETE', `/favorites/${id}?updatedAt=${at}`, { token }),
      async pull(since = '') {
        const favorites = [];
        for (let cursor = since; ;) {
          const { body } = await get(`/favorites?since=${cursor}`);
          favorites.push(...body.favorites);
          cursor = body.cursor;
          if (!body.hasMore) return { favorites, cursor };
        }
      },
    };
  }

  return {
    url,
    call,
    oauth,
    device,
    form: (endpoint, fields, headers) => checked('POST', postForm(url, endpoint, fields, headers)),
    refresh: (token) =>
      oauth('token', {
        grant_type: 'refresh_token',
        client_id: APP_CLIENT.id,
        refresh_token: token,
      }),
    revoke: (token) => oauth('revoke', { client_id: APP_CLIENT.id, token }),
    newUser: async (email = newEmail()) =>
      device({ email, ...(await signUp(url, { email, password: PASSWORD })) }),
    signIn: async (email, password = PASSWORD) =>
      device({ email, ...(await signIn(url, { email, password })) }),
  };
}
