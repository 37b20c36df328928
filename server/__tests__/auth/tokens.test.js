import { createAuth } from '../../src/auth/createAuth.js';
import { deleteExpired } from '../../src/services/cleanUp.js';
import { daysLater } from '../support/clock.js';
import { APP_CLIENT } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const statusWith = async (token) => (await server.call('GET', '/me', { token })).status;
const refreshed = async (token) => (await server.refresh(token)).body;

let user;
beforeEach(async () => {
  user = await server.newUser();
});

test('only a live access token is admitted', async () => {
  const refusal = await server.call('GET', '/me');
  expect(refusal.headers.get('www-authenticate')).toBe('Bearer');
  expect(await statusWith('made-up')).toBe(401);
  expect(await statusWith(user.refreshToken)).toBe(401);
  expect(await statusWith(user.accessToken)).toBe(200);
  expect(await daysLater(0.05, () => statusWith(user.accessToken))).toBe(401);
});

test('requests that arrive together are each answered for their own token', async () => {
  const other = await server.newUser();
  const callers = Array(10)
    .fill([user, { accessToken: 'made-up' }, other])
    .flat();
  const replies = await Promise.all(
    callers.map(({ accessToken }) => server.call('GET', '/me', { token: accessToken })),
  );
  expect(replies.map(({ body }) => body.email)).toEqual(callers.map(({ email }) => email));
});

test('tokens are not stored as they are', async () => {
  const { db } = server.services.database;
  const stored = JSON.stringify([
    await db.selectFrom('oauthAccessToken').selectAll().execute(),
    await db.selectFrom('oauthRefreshToken').selectAll().execute(),
  ]);
  expect(stored).toContain(APP_CLIENT.id);
  expect(stored).not.toContain(user.accessToken);
  expect(stored).not.toContain(user.refreshToken);
});

describe('refresh', () => {
  test('a lost reply can be asked for again weeks later, and the new tokens work', async () => {
    await server.refresh(user.refreshToken);
    await daysLater(20, async () => {
      await deleteExpired(server.services);
      const repeat = await refreshed(user.refreshToken);
      expect(await statusWith(repeat.access_token)).toBe(200);
      expect((await server.refresh(repeat.refresh_token)).status).toBe(200);
    });
  });

  test('a token is retired once its successor is used, which harms nothing else', async () => {
    const lost = await refreshed(user.refreshToken);
    const second = await refreshed(user.refreshToken);
    const third = await refreshed(second.refresh_token);
    expect((await refreshed(user.refreshToken)).error).toBe('invalid_grant');
    expect((await refreshed(lost.refresh_token)).error).toBe('invalid_grant');
    expect(await statusWith(lost.access_token)).toBe(401);
    expect((await server.refresh(third.refresh_token)).status).toBe(200);
  });

  test('a request that arrives after its own retry does not spoil the retry', async () => {
    const retry = await refreshed(user.refreshToken);
    await server.refresh(user.refreshToken);
    expect((await server.refresh(retry.refresh_token)).status).toBe(200);
  });

  test('refreshes at the same moment all succeed', async () => {
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => refreshed(user.refreshToken)),
    );
    for (const reply of replies) expect(await statusWith(reply.access_token)).toBe(200);
  });

  test('a sign-in lasts through a year away, but not for ever', async () => {
    expect((await daysLater(401, () => server.refresh(user.refreshToken))).status).toBe(400);
    expect((await daysLater(366, () => server.refresh(user.refreshToken))).status).toBe(200);
  });

  test('a request without its token or client says so', async () => {
    expect((await refreshed('')).error).toBe('invalid_request');
    const fields = { grant_type: 'refresh_token', refresh_token: user.refreshToken };
    const stranger = await server.oauth('token', { ...fields, client_id: 'other' });
    expect(stranger.body.error).toBe('invalid_client');
  });
});

describe('revocation', () => {
  test.each(['refreshToken', 'accessToken'])(
    'of the %s ends that device, with tokens that it never received, and no other',
    async (kind) => {
      const tablet = await server.signIn(user.email);
      const lost = await refreshed(user.refreshToken);
      expect((await server.revoke(user[kind])).status).toBe(200);
      expect((await server.revoke(user[kind])).status).toBe(200);

      expect(await statusWith(user.accessToken)).toBe(401);
      expect(await statusWith(lost.access_token)).toBe(401);
      expect((await refreshed(user.refreshToken)).error).toBe('invalid_grant');
      expect((await refreshed(lost.refresh_token)).error).toBe('invalid_grant');
      expect(await statusWith(tablet.accessToken)).toBe(200);
      expect((await server.refresh(tablet.refreshToken)).status).toBe(200);
    },
  );

  // A refresh ties its tokens to the sign-in through an argument that better-auth does not document.
  test.each(['refresh_token', 'access_token'])(
    'of a %s from a later refresh ends the whole sign-in, and no other',
    async (kind) => {
      const tablet = await refreshed((await server.signIn(user.email)).refreshToken);
      const second = await refreshed(user.refreshToken);
      const third = await refreshed(second.refresh_token);
      await server.revoke(third[kind]);

      for (const tokens of [second, third]) {
        expect(await statusWith(tokens.access_token)).toBe(401);
        expect((await refreshed(tokens.refresh_token)).error).toBe('invalid_grant');
      }
      expect(await statusWith(tablet.access_token)).toBe(200);
    },
  );

  test('that lands in the middle of a refresh leaves it with nothing', async () => {
    const { signIns } = server.services;
    const revokedMidway = {
      ...signIns,
      markUsed: () => signIns.end(user.refreshToken, APP_CLIENT.id),
    };
    const services = { ...server.services, signIns: revokedMidway };
    const auth = createAuth({ services, origins: [server.url], secret: 'x'.repeat(32) });
    const body = new URLSearchParams({
      grant_type: 'refresh_token',
      client_id: APP_CLIENT.id,
      refresh_token: user.refreshToken,
    });
    const request = new Request(`${server.url}/api/auth/oauth2/token`, { method: 'POST', body });
    expect(await (await auth.handler(request)).json()).toMatchObject({ error: 'invalid_grant' });
  });

  test('leaves nothing behind of refreshes that were under way', async () => {
    const refreshes = () => Array.from({ length: 4 }, () => refreshed(user.refreshToken));
    const replies = await Promise.all([
      ...refreshes(),
      server.revoke(user.refreshToken),
      ...refreshes(),
    ]);
    for (const reply of replies) expect(await statusWith(reply.access_token)).toBe(401);
  });
});
