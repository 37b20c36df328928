import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { ApiError, toApiError } from '../apiError';
import { createHttpClient } from '../http';
import { redirectUri, serverUrl } from '../serverAddress';

const CLIENT_ID = 'land-locator-app';
const OAUTH_PATH = '/api/auth/oauth2';

// On the web, the sign-in popup comes back to this app, and this hands its code to the opener.
maybeCompleteAuthSession();

// expo-auth-session's own token calls have no timeout, and hide the status of a refusal.
export const oauthHttp = createHttpClient();

async function post(endpoint, fields) {
  const form = new URLSearchParams({ client_id: CLIENT_ID, ...fields }).toString();
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  try {
    return (await oauthHttp.post(`${OAUTH_PATH}/${endpoint}`, form, { headers })).data;
  } catch (error) {
    const { status, data } = error.response ?? {};
    // Only the sign-in service's own refusal counts: a proxy or a Wi-Fi portal can send a 400 too.
    const refused = [400, 401].includes(status) && /^invalid_/.test(data?.error);
    throw refused ? new ApiError('unauthenticated', { status }) : toApiError(error);
  }
}

async function requestTokens(fields) {
  const reply = await post('token', fields);
  if (!reply?.access_token) throw new ApiError('server_error');
  return {
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token ?? fields.refresh_token,
  };
}

/** Opens the hosted page ('login' or 'create'). Resolves to tokens, or null if the user left. */
export async function authorize(prompt) {
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri,
    scopes: ['email', 'offline_access'],
    extraParams: { prompt },
  });
  const outcome = await request.promptAsync(
    { authorizationEndpoint: `${serverUrl}${OAUTH_PATH}/authorize` },
    { preferEphemeralSession: true },
  );
  if (outcome.type === 'error') throw outcome.error;
  if (outcome.type !== 'success') return null;
  return requestTokens({
    grant_type: 'authorization_code',
    code: outcome.params.code,
    code_verifier: request.codeVerifier,
    redirect_uri: redirectUri,
  });
}

export const refreshTokens = (refreshToken) =>
  requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });

export const revokeToken = (refreshToken) =>
  post('revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
