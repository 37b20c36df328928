import { ApiError, toApiError } from '../apiError';
import { createHttpClient } from '../http';
import { redirectUri } from '../serverAddress';

export const CLIENT_ID = 'land-locator-app';
export const OAUTH_PATH = '/api/auth/oauth2';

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
    if (!refused) throw await toApiError(error);
    const accountDeleted = data.account_deleted === true;
    throw Object.assign(new ApiError('unauthenticated', { status }), { accountDeleted });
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

export const exchangeGrant = ({ code, codeVerifier }) =>
  requestTokens({
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });

/** The account's id lets a refusal say whether the account was deleted. */
export const refreshTokens = ({ accountId, tokens }) =>
  requestTokens({
    grant_type: 'refresh_token',
    refresh_token: tokens.refreshToken,
    account_id: accountId ?? '',
  });

/** Asks with a refresh that cannot succeed. Rejects unless the sign-in service has answered. */
export const wasDeleted = (accountId) =>
  refreshTokens({ accountId, tokens: { refreshToken: 'none' } }).then(
    () => false,
    (error) => {
      if (error.code !== 'unauthenticated') throw error;
      return error.accountDeleted;
    },
  );

export const revokeToken = (refreshToken) =>
  post('revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
