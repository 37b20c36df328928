import { createFakeFavorites } from './fakeFavorites';
import { ok } from './fakeReplies';

const TRIAL_MS = 7 * 24 * 3600 * 1000;

/** Accounts and their tokens. As on the real server, a refresh can be repeated. */
export function createFakeAccounts(now) {
  const accounts = new Map();
  const accessTokens = new Map();
  const grants = new Map();
  let issued = 0;

  function accountOf(email) {
    if (!accounts.has(email)) {
      const profile = {
        id: `user-${accounts.size + 1}`,
        email,
        createdAt: new Date(now()).toISOString(),
        trialEndsAt: new Date(now() + TRIAL_MS).toISOString(),
        subscriptionStatus: 'trialing',
        currentPeriodEnd: null,
        deletionRequestedAt: null,
        emailConfirmed: true,
        subscriptionWaiting: false,
        supportEmail: 'support@example.com',
      };
      accounts.set(email, { profile, favorites: createFakeFavorites(now) });
    }
    return accounts.get(email);
  }

  function issueTokens(form) {
    // The hosted page's code is simply the email.
    const signIn = form.code ? { email: form.code } : grants.get(form.refresh_token);
    if (!signIn || signIn.ended) {
      const isDeleted = [...accounts.values()].some(
        ({ profile }) => profile.id === form.account_id && profile.deletionRequestedAt,
      );
      return {
        status: 400,
        data: { error: 'invalid_grant', ...(isDeleted && { account_deleted: true }) },
      };
    }
    issued += 1;
    accessTokens.set(`access-${issued}`, signIn);
    grants.set(`refresh-${issued}`, signIn);
    return ok({ access_token: `access-${issued}`, refresh_token: `refresh-${issued}` });
  }

  function revoke({ token }) {
    grants.get(token).ended = true;
    return ok({});
  }

  function bearerOf(authorization) {
    const signIn = accessTokens.get(authorization?.replace('Bearer ', ''));
    return signIn && !signIn.ended ? accountOf(signIn.email) : undefined;
  }

  const openSignIns = (email) =>
    [...new Set(grants.values())].filter((signIn) => signIn.email === email && !signIn.ended);

  return {
    accountOf,
    /** Frees the email, as a purge or a restore does. */
    forget(email) {
      accounts.set(Symbol(email), accountOf(email));
      accounts.delete(email);
    },
    issueTokens,
    revoke,
    bearerOf,
    openSignIns,
    expireAccessTokens: () => accessTokens.clear(),
    endSignIns: (email) => openSignIns(email).forEach((signIn) => (signIn.ended = true)),
  };
}
