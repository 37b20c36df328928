import { getOAuthProviderApi } from '@better-auth/oauth-provider';
import { APIError, createAuthMiddleware } from 'better-auth/api';
import { SCOPES } from './clients.js';

const refusal = (error, description, extra) =>
  new APIError('BAD_REQUEST', { error, error_description: description, ...extra });

function requiredField(ctx, name) {
  const value = ctx.body?.[name];
  if (typeof value !== 'string' || !value) throw refusal('invalid_request', `${name} is required`);
  return value;
}

/**
 * Answers refresh and revocation in the provider's place. Its own rotation spends a token as the
 * reply leaves, and takes a repeated refresh or revocation for theft, signing out every device of
 * the account. On a weak signal repeats are normal, so here a token lasts until its successor is
 * used.
 */
export function tokenHook(provider, { accounts, signIns }) {
  // An app that names its account learns whether to clear its copy of the data.
  async function signedOut({ body: { account_id: id } }) {
    const isDeleted = typeof id === 'string' && (await accounts.wasDeleted(id));
    return refusal(
      'invalid_grant',
      'This sign-in has ended',
      isDeleted && { account_deleted: true },
    );
  }

  async function identifyClient(ctx) {
    const api = getOAuthProviderApi(ctx, provider.options, 'refresh_token');
    const { client } = await api.authenticateClient({ requireCredentials: false });
    return { api, client };
  }

  async function refresh(ctx) {
    const token = requiredField(ctx, 'refresh_token');
    const { api, client } = await identifyClient(ctx);
    const presented = await signIns.findRefreshToken(token, client.clientId);
    if (!presented) throw await signedOut(ctx);

    await signIns.markUsed(presented);
    const tokens = await api.issueTokens({
      client,
      scopes: SCOPES,
      user: await ctx.context.internalAdapter.findUserById(presented.userId),
      authorizationCodeId: presented.authorizationCodeId,
    });
    // If the sign-in was ended while these were being made, nobody must learn them.
    if (!(await signIns.findRefreshToken(token, client.clientId))) throw await signedOut(ctx);
    return tokens;
  }

  async function revoke(ctx) {
    const token = requiredField(ctx, 'token');
    const { client } = await identifyClient(ctx);
    await signIns.end(token, client.clientId);
    return ctx.json({});
  }

  return createAuthMiddleware(async (ctx) => {
    if (ctx.path === '/oauth2/revoke') return revoke(ctx);
    const isRefresh = ctx.path === '/oauth2/token' && ctx.body?.grant_type === 'refresh_token';
    return isRefresh ? refresh(ctx) : undefined;
  });
}
