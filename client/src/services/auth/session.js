import { refreshTokens } from './oauth';
import { loadSecret, storeSecret } from './secrets';

// One object for each sign-in, `{accountId, tokens}`. Work that outlives it is dropped.
let current = null;
let handleRefusal = () => {};

export const currentSession = () => current;

export function setCurrentSession(session) {
  current = session;
}

export const loadStoredSession = () => loadSecret('session');

export const storeSession = (session) =>
  storeSecret('session', session && { accountId: session.accountId, tokens: session.tokens });

/** Names what to do when the server will no longer renew the current sign-in. */
export function onSessionRefused(handler) {
  handleRefusal = handler;
}

async function renew(session) {
  try {
    session.tokens = await refreshTokens(session);
  } catch (error) {
    if (error.code === 'unauthenticated' && session === current) await handleRefusal(error);
    throw error;
  }
  // If this write fails, the new tokens still work until the app closes.
  if (session === current) await storeSession(session).catch(() => {});
}

/** One refresh at a time, because each replaces the refresh token. */
export function renewTokens(session) {
  session.renewal ??= renew(session).finally(() => {
    session.renewal = null;
  });
  return session.renewal;
}
