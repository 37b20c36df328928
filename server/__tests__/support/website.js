import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { postForm, postOAuth } from './signUp.js';

const CLIENT_ID = 'land-locator-website';

/**
 * A shop for the block, written from docs/api.md. A visitor to /buy signs in through the backend,
 * and is then reported as subscribed, by `id` or by `email`. Its settings are added to `env`.
 */
export function websiteForAllTests(env, backendUrl) {
  const visits = new Map();
  const secret = () => randomBytes(32).toString('base64url');
  const bearer = (token) => ({ Authorization: `Bearer ${token}` });
  let listener;

  const report = async (subscription) =>
    (
      await fetch(`${backendUrl()}/subscriptions`, {
        method: 'PUT',
        headers: { ...bearer(env.SUBSCRIPTION_SECRET), 'Content-Type': 'application/json' },
        body: JSON.stringify(subscription),
      })
    ).json();

  const app = express();
  app.get('/buy', (req, res) => {
    const [state, verifier] = [secret(), secret()];
    visits.set(state, { verifier, key: req.query.by });
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: CLIENT_ID,
      redirect_uri: env.WEBSITE_REDIRECT_URL,
      scope: 'email offline_access',
      state,
      code_challenge: hash('sha256', verifier, 'base64url'),
      code_challenge_method: 'S256',
    });
    res.redirect(`${backendUrl()}/api/auth/oauth2/authorize?${query}`);
  });
  app.get('/signed-in', async ({ query: { code, state } }, res) => {
    const { verifier, key } = visits.get(state);
    const exchange = await postOAuth(
      backendUrl(),
      'token',
      {
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        redirect_uri: env.WEBSITE_REDIRECT_URL,
      },
      { Authorization: `Basic ${btoa(`${CLIENT_ID}:${env.WEBSITE_CLIENT_SECRET}`)}` },
    );
    const headers = bearer((await exchange.json()).access_token);
    const me = await (await fetch(`${backendUrl()}/me`, { headers })).json();
    res.json(await report({ [key]: me[key], status: 'active' }));
  });

  beforeAll(async () => {
    listener = app.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    env.WEBSITE_URL = `http://127.0.0.1:${listener.address().port}`;
    env.WEBSITE_REDIRECT_URL = `${env.WEBSITE_URL}/signed-in`;
    env.WEBSITE_CLIENT_SECRET = secret();
    env.SUBSCRIPTION_SECRET = secret();
  });
  afterAll(() => void listener.close().closeAllConnections());

  return {
    report,

    /** Goes through the shop as a browser would. Resolves to the account that it was told of. */
    async buy(credentials, { by }) {
      const start = await (await fetch(`${env.WEBSITE_URL}/buy?by=${by}`)).json();
      const query = new URL(start.url, backendUrl()).search.slice(1);
      const form = await postForm(backendUrl(), 'sign-in/email', {
        ...credentials,
        oauth_query: query,
      });
      return (await fetch((await form.json()).url)).json();
    },
  };
}
