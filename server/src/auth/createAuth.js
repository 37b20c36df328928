import { oauthProvider } from '@better-auth/oauth-provider';
import { betterAuth } from 'better-auth';
import { APIError } from 'better-auth/api';
import { PAGES } from '../pages/paths.js';
import { digest } from '../services/digest.js';
import { SIGN_IN_DAYS } from '../services/signIns.js';
import { GRANT_TYPES, redirectChecker, SCOPES } from './clients.js';
import { tokenHook } from './tokenHook.js';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
const TRIAL_MS = 7 * DAY_S * 1000;

const createProvider = (origins) =>
  oauthProvider({
    loginPage: PAGES.start,
    consentPage: PAGES.problem,
    scopes: SCOPES,
    grantTypes: GRANT_TYPES,
    // Opaque tokens, looked up on every request, can be revoked at once.
    disableJwtPlugin: true,
    storeTokens: { hash: digest },
    accessTokenExpiresIn: HOUR_S,
    refreshTokenExpiresIn: SIGN_IN_DAYS * DAY_S,
    signedQueryExpiresIn: HOUR_S,
    validateRedirectUri: redirectChecker(origins),
    // Only our own addresses pass the check above, and production refuses plain-HTTP ones.
    allowInsecureRedirectUri: () => true,
  });

const startTrial = (user) => ({
  data: { ...user, trialEndsAt: new Date(user.createdAt.getTime() + TRIAL_MS) },
});

export function createAuth({ services, origins, secret, log }) {
  const { database, accounts, passwords } = services;
  const provider = createProvider(origins);

  // This runs once the password is accepted, so a stranger learns nothing from it.
  async function refuseDeletedAccount(session, ctx) {
    if (ctx.path !== '/sign-in/email') return;
    const { deletionRequestedAt } = await accounts.byId(session.userId);
    if (deletionRequestedAt) throw new APIError('FORBIDDEN', { code: 'ACCOUNT_DELETED' });
  }

  return betterAuth({
    baseURL: origins[0],
    trustedOrigins: origins,
    secret,
    database: { db: database.db, type: database.type, transaction: true },
    plugins: [provider],
    hooks: { before: tokenHook(provider, services) },
    emailAndPassword: { enabled: true, password: passwords.forAuth },
    user: { additionalFields: { trialEndsAt: { type: 'date', input: false, required: false } } },
    // A session only has to outlast the exchange of its code.
    session: { expiresIn: HOUR_S },
    verification: { storeIdentifier: 'hashed' },
    databaseHooks: {
      user: { create: { before: startTrial } },
      session: { create: { before: refuseDeletedAccount } },
    },
    onAPIError: { throw: true, errorURL: PAGES.problem },
    logger: { level: 'error', log: (_level, message) => log.error(message) },
    telemetry: { enabled: false },
    // Ours is used instead: it follows TRUST_PROXY.
    rateLimit: { enabled: false },
    advanced: {
      // The library would turn this check off under NODE_ENV=test.
      disableOriginCheck: false,
      ipAddress: { disableIpTracking: true },
      // It would ask for the tables of endpoints that are closed. A test checks the rest.
      database: { validateSchema: false },
    },
  });
}
