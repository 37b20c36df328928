import fs from 'node:fs';
import { getMigrations } from 'better-auth/db/migration';
import { createAuth } from '../../src/auth/createAuth.js';
import { newEmail, PASSWORD } from '../support/apiClient.js';
import { daysLater } from '../support/clock.js';
import { APP_CLIENT, authorize, obtainCode, postForm, signIn } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

const server = serverForAllTests();
const newCredentials = () => ({ email: newEmail(), password: PASSWORD });
const newCode = () => obtainCode(server.url, newCredentials(), { create: true });

describe('accounts', () => {
  test('an email matches in any case and with stray spaces', async () => {
    const created = await server.newUser('Mixed.Case@Example.com');
    const again = await server.signIn('  MIXED.case@example.COM ');
    expect((await again.get('/me')).body).toEqual((await created.get('/me')).body);
    const repeat = await server.form('sign-up/email', {
      email: 'mixed.CASE@example.com',
      password: 'another password',
    });
    expect(repeat.body.error).toMatchObject({ code: 'email_taken', field: 'email' });
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const { email } = await server.newUser();
    const wrong = await server.form('sign-in/email', { email, password: 'not the password' });
    const unknown = await server.form('sign-in/email', newCredentials());
    expect(wrong.body.error.code).toBe('wrong_credentials');
    expect(unknown.body).toEqual(wrong.body);
  });

  test.each([
    [{ email: 'nobody' }, 'email'],
    [{ email: `${'a'.repeat(250)}@example.com` }, 'email'],
    [{ email: 'a\0b@example.com' }, 'email'],
    [{ password: 'short' }, 'password'],
    [{ password: 'x'.repeat(129) }, 'password'],
    [{ password: 12345678 }, 'password'],
  ])('sign-up with %j names the field', async (fields, field) => {
    const { body } = await server.form('sign-up/email', { ...newCredentials(), ...fields });
    expect(body.error).toMatchObject({ code: 'invalid_query', field });
  });

  test('a sign-up cannot choose its own trial or subscription', async () => {
    const credentials = newCredentials();
    const extras = { trialEndsAt: '2999-01-01T00:00:00Z', subscriptionStatus: 'active' };
    await server.form('sign-up/email', { ...credentials, ...extras });
    const account = await server.services.accounts.byEmail(credentials.email);
    expect(account.subscriptionStatus).toBe('trialing');
    expect(account.trialEndsAt).not.toMatch(/^2999/);
  });

  test('a double-tapped sign-up makes one account that can sign in', async () => {
    const credentials = newCredentials();
    const replies = await Promise.all([1, 2].map(() => server.form('sign-up/email', credentials)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    expect((await (await server.signIn(credentials.email)).get('/me')).status).toBe(200);
  });
});

describe('the code flow', () => {
  test('a code needs its verifier and works once', async () => {
    const exchange = await newCode();
    const guessed = await server.oauth('token', { ...exchange, code_verifier: 'x'.repeat(43) });
    expect(guessed.body.error).toBe('invalid_grant');
    expect((await server.oauth('token', exchange)).status).toBe(200);
    expect((await server.oauth('token', exchange)).body.error).toBe('invalid_grant');
  });

  test('PKCE must be S256', async () => {
    const { page } = await authorize(server.url, { code_challenge_method: 'plain' });
    expect(page.searchParams.get('error')).toBe('invalid_request');
  });

  test.each(['127.0.0.1', 'localhost'])('the web app signs in at %s', async (host) => {
    const origin = `http://${host}:${server.port}`;
    const client = { ...APP_CLIENT, redirectUri: `${origin}/auth` };
    const tokens = await signIn(origin, newCredentials(), { create: true, client });
    expect((await server.device(tokens).get('/me')).status).toBe(200);
  });

  test('only exact redirect addresses are accepted', async () => {
    for (const redirectUri of [
      'https://example.com/auth',
      'com.landlocator.app:/auth/more',
      'http://127.0.0.1:1/auth',
      `${server.url}/auth?next=1`,
      `${server.url}/`,
    ]) {
      const { page } = await authorize(server.url, { client: { ...APP_CLIENT, redirectUri } });
      expect(page.origin + page.pathname).toBe(`${server.url}/account/problem`);
    }
  });

  test('a changed or stale sign-in page is refused with a reason', async () => {
    const { page } = await authorize(server.url);
    const submit = (query) =>
      server.form('sign-up/email', { ...newCredentials(), oauth_query: query.slice(1) });
    const changed = await submit(page.search.replace('test-state', 'other'));
    const stale = await daysLater(1, () => submit(page.search));
    expect([changed.body.error.code, stale.body.error.code]).toEqual([
      'link_expired',
      'link_expired',
    ]);
  });

  test('the browser is not left signed in', async () => {
    const reply = await postForm(server.url, 'sign-up/email', newCredentials());
    expect(reply.headers.get('set-cookie')).toBeNull();
    expect(await reply.json()).toEqual({ url: null });
  });

  test('a form posted from another site is refused', async () => {
    const reply = await server.form('sign-up/email', newCredentials(), {
      Origin: 'https://example.com',
    });
    expect(reply.body.error.code).toBe('wrong_origin');
  });
});

describe('better-auth', () => {
  const buildAuth = () =>
    createAuth({ services: server.services, origins: [server.url], secret: 'x'.repeat(32) });

  test('only the endpoints that we use can be reached', async () => {
    const reachable = new Set();
    for (const { path } of Object.values(buildAuth().api).filter((endpoint) => endpoint.path)) {
      for (const method of ['GET', 'POST']) {
        const reply = await fetch(`${server.url}/api/auth${path}`, { method });
        if ((await reply.json()).error?.code !== 'not_found') reachable.add(path);
      }
    }
    expect([...reachable].sort()).toEqual([
      '/oauth2/authorize',
      '/oauth2/revoke',
      '/oauth2/token',
      '/request-password-reset',
      '/reset-password',
      '/sign-in/email',
      '/sign-up/email',
    ]);
  });

  test('is pinned, since a tarball install ignores the lockfile', () => {
    const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
    for (const name of ['better-auth', '@better-auth/oauth-provider']) {
      expect(dependencies[name]).toMatch(/^\d+\.\d+\.\d+$/);
    }
  });

  test('our migrations have every column that it expects of the tables in use', async () => {
    const { toBeAdded, toBeCreated } = await getMigrations(buildAuth().options);
    expect(toBeAdded).toEqual([]);
    expect(toBeCreated.map(({ table }) => table).sort()).toEqual([
      'oauthClientAssertion',
      'oauthClientResource',
      'oauthConsent',
      'oauthResource',
    ]);
  });
});
