import { hash, randomBytes } from 'node:crypto';

export const APP_CLIENT = { id: 'land-locator-app', redirectUri: 'com.landlocator.app:/auth' };

export const postOAuth = (baseUrl, endpoint, fields, headers) =>
  fetch(`${baseUrl}/api/auth/oauth2/${endpoint}`, {
    method: 'POST',
    headers,
    body: new URLSearchParams(fields),
  });

/** Posts as a hosted page does. */
export const postForm = (baseUrl, endpoint, fields, headers) =>
  fetch(`${baseUrl}/api/auth/${endpoint}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Origin: baseUrl, ...headers },
    body: JSON.stringify(fields),
  });

async function bodyOf(reply) {
  if (!reply.ok) throw new Error(`${reply.url} answered ${reply.status}: ${await reply.text()}`);
  return reply.json();
}

/** Starts the code flow. Returns the page that the browser is sent to, and the PKCE verifier. */
export async function authorize(baseUrl, { client = APP_CLIENT, ...parameters } = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: client.id,
    redirect_uri: client.redirectUri,
    scope: 'email offline_access',
    state: 'test-state',
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
    ...parameters,
  });
  // To fetch, as against a browser's navigation, the redirect comes as JSON.
  const { url } = await bodyOf(await fetch(`${baseUrl}/api/auth/oauth2/authorize?${query}`));
  return { page: new URL(url, baseUrl), verifier };
}

/** Goes through a hosted form. Returns the fields that exchange its code for tokens. */
export async function obtainCode(baseUrl, credentials, { create, client = APP_CLIENT } = {}) {
  const { page, verifier } = await authorize(baseUrl, {
    client,
    prompt: create ? 'create' : 'login',
  });
  const fields = { ...credentials, oauth_query: page.search.slice(1) };
  const endpoint = create ? 'sign-up/email' : 'sign-in/email';
  const { url } = await bodyOf(await postForm(baseUrl, endpoint, fields));
  return {
    grant_type: 'authorization_code',
    client_id: client.id,
    redirect_uri: client.redirectUri,
    code: new URL(url).searchParams.get('code'),
    code_verifier: verifier,
  };
}

export async function signIn(baseUrl, { email, password }, options) {
  const exchange = await obtainCode(baseUrl, { email, password }, options);
  const tokens = await bodyOf(await postOAuth(baseUrl, 'token', exchange));
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
}

export const signUp = (baseUrl, credentials) => signIn(baseUrl, credentials, { create: true });
