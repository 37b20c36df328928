import { addressKey } from '../../src/middleware/rateLimits.js';
import { PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { serverForAllTests } from '../support/testServer.js';

const from = (addresses) => ({ 'X-Forwarded-For': addresses });

async function statusesOf(items, send) {
  const statuses = [];
  for (const item of items) statuses.push((await send(item)).status);
  return statuses;
}

describe('with no proxy', () => {
  const server = serverForAllTests({
    RATE_LIMIT_SIGN_UP: '2',
    RATE_LIMIT_SIGN_IN: '2',
    RATE_LIMIT_TOKENS: '2',
  });

  test.each([
    ['sign-up', (headers) => server.form('sign-up/email', {}, headers)],
    ['sign-in', (headers) => server.form('sign-in/email', {}, headers)],
    ['token', (headers) => server.oauth('token', { grant_type: 'refresh_token' }, headers)],
  ])('a forged X-Forwarded-For does not dodge the %s limit', async (_name, send) => {
    const statuses = await statusesOf([1, 2, 3], (host) => send(from(`192.0.2.${host}`)));
    expect(statuses).toEqual([400, 400, 429]);
  });
});

describe('behind one proxy', () => {
  const server = serverForAllTests({
    TRUST_PROXY: '1',
    RATE_LIMIT_SIGN_UP: '4',
    RATE_LIMIT_WRONG_PASSWORD: '1',
    RATE_LIMIT_LOOKUPS: '2',
  });
  const guess = (email, password, address) =>
    server.form('sign-in/email', { email, password }, from(address));

  test('callers are told apart by the address that the proxy adds, and by no other', async () => {
    const signUp = (addresses) => server.form('sign-up/email', {}, from(addresses));
    const forged = await statusesOf([1, 2, 3, 4, 5], (host) => signUp(`10.0.0.${host}, 192.0.2.1`));
    expect(forged).toEqual([400, 400, 400, 400, 429]);
    expect((await signUp('192.0.2.2')).status).toBe(400);
  });

  test('wrong passwords stop the guesser, but not the owner elsewhere', async () => {
    const { email } = await server.newUser();
    const tries = [email, email.toUpperCase()];
    expect(await statusesOf(tries, (typed) => guess(typed, 'wrong', '192.0.2.3'))).toEqual([
      401, 429,
    ]);
    expect(await statusesOf(tries, (typed) => guess(typed, PASSWORD, '192.0.2.4'))).toEqual([
      200, 200,
    ]);
    expect((await daysLater(0.011, () => guess(email, PASSWORD, '192.0.2.3'))).status).toBe(200);
  });

  test('guesses spread over many addresses are limited too', async () => {
    const replies = await Promise.all(
      Array.from({ length: 12 }, (_, host) => guess('one@example.com', 'x', `198.51.100.${host}`)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('lookups are counted by account, apart from favourites, and the limit lifts', async () => {
    const [busy, other] = [await server.newUser(), await server.newUser()];
    expect(await statusesOf([1, 2], () => busy.get(SECTION_LOOKUP))).toEqual([200, 200]);
    const { headers, body } = await busy.get(SECTION_LOOKUP);
    expect(body.error.message).toBe('Too many requests. Try again in a minute.');
    expect(Number(headers.get('retry-after'))).toBe(body.error.retryAfter);
    expect((await busy.get('/favorites')).status).toBe(200);
    expect((await other.get(SECTION_LOOKUP)).status).toBe(200);
    expect((await daysLater(0.001, () => busy.get(SECTION_LOOKUP))).status).toBe(200);
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:50123', '192.0.2.1'],
  ['2001:DB8:0:1:aaaa::5', '8193:3512:0:1'],
  ['[2001:db8::1:0:0:0:9]:443', '8193:3512:0:1'],
  ['::1', '0:0:0:0'],
])('%s counts as %s', (address, key) => {
  expect(addressKey(address)).toBe(key);
});
