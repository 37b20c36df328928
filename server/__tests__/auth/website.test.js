import { PASSWORD, SECTION_LOOKUP } from '../support/apiClient.js';
import { authorize, obtainCode } from '../support/signUp.js';
import { serverForAllTests } from '../support/testServer.js';

const CLIENT_SECRET = 'client-secret-'.repeat(3);
const SUBSCRIPTION_SECRET = 'subscription-secret-'.repeat(2);
const client = { id: 'land-locator-website', redirectUri: 'https://shop.example.com/signed-in' };

describe('with a website', () => {
  const server = serverForAllTests({
    WEBSITE_URL: 'https://shop.example.com/plans',
    WEBSITE_CLIENT_SECRET: CLIENT_SECRET,
    WEBSITE_REDIRECT_URL: client.redirectUri,
    SUBSCRIPTION_SECRET,
  });
  const basic = (secret) => ({ Authorization: `Basic ${btoa(`${client.id}:${secret}`)}` });
  const subscribe = (body, token = SUBSCRIPTION_SECRET) =>
    server.call('PUT', '/subscriptions', { token, body });

  test("it signs in to the app's account, and only with its secret", async () => {
    const user = await server.newUser();
    const credentials = { email: user.email, password: PASSWORD };
    const exchange = await obtainCode(server.url, credentials, { client });
    expect((await server.oauth('token', exchange)).body.error).toBe('invalid_client');
    expect((await server.oauth('token', exchange, basic('x'))).body.error).toBe('invalid_client');

    const { body: tokens } = await server.oauth('token', exchange, basic(CLIENT_SECRET));
    const me = await server.call('GET', '/me', { token: tokens.access_token });
    expect(me.body.id).toBe((await user.get('/me')).body.id);

    const refresh = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };
    const unproven = await server.oauth('token', { ...refresh, client_id: client.id });
    expect(unproven.body.error).toBe('invalid_client');
    expect((await server.refresh(tokens.refresh_token)).body.error).toBe('invalid_grant');
    expect((await server.oauth('token', refresh, basic(CLIENT_SECRET))).status).toBe(200);
  });

  test("it cannot use the app's redirect address", async () => {
    const { page } = await authorize(server.url, {
      client: { ...client, redirectUri: `${server.url}/auth` },
    });
    expect(page.pathname).toBe('/account/problem');
  });

  test('/website leads to it', async () => {
    const reply = await fetch(`${server.url}/website`, { redirect: 'manual' });
    expect(reply.headers.get('location')).toBe('https://shop.example.com/plans');
  });

  test('a change of subscription holds from the next request', async () => {
    const user = await server.newUser();
    const { id, trialEndsAt } = (await user.get('/me')).body;
    const answers = { expired: 402, active: 200, none: 402, past_due: 200, trialing: 200 };
    for (const [status, expected] of Object.entries(answers)) {
      const currentPeriodEnd = '2030-05-01T09:00:00-05:00';
      await subscribe({
        id,
        status,
        currentPeriodEnd,
        trialEndsAt: 0,
      });
      expect((await user.get(SECTION_LOOKUP)).status).toBe(expected);
      expect((await user.get('/me')).body).toMatchObject({
        subscriptionStatus: status,
        currentPeriodEnd: '2030-05-01T14:00:00.000Z',
        trialEndsAt,
      });
    }
  });

  test('a subscription needs the secret, an account and valid fields', async () => {
    const user = await server.newUser();
    const valid = { email: user.email, status: 'active' };
    const errorOf = async (...request) => (await subscribe(...request)).body.error;
    expect((await errorOf(valid, user.accessToken)).code).toBe('unauthenticated');
    expect((await errorOf(valid, '')).code).toBe('unauthenticated');
    expect((await errorOf({ ...valid, email: 'no@example.com' })).code).toBe('account_not_found');
    expect((await errorOf({ id: 'nobody', status: 'active' })).code).toBe('account_not_found');
    expect((await errorOf({ status: 'active' })).field).toBe('id');
    expect((await errorOf({ ...valid, status: 'gold' })).field).toBe('status');
    const badDate = { ...valid, currentPeriodEnd: '2030-02-30' };
    expect((await errorOf(badDate)).field).toBe('currentPeriodEnd');
    expect((await user.get('/me')).body.subscriptionStatus).toBe('trialing');
  });
});

describe('without a website', () => {
  const server = serverForAllTests();

  test('its client and its endpoint do not exist, and /website is a plain page', async () => {
    expect((await authorize(server.url, { client })).page.pathname).toBe('/account/problem');
    expect((await server.call('PUT', '/subscriptions', { body: {} })).status).toBe(404);
    expect(await (await fetch(`${server.url}/website`)).text()).toContain('<h1>Subscriptions');
  });
});
