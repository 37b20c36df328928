// What the phone still holds of accounts that are not signed in.
import { useAccessStore } from '../stores/accessStore';
import { eraseAccountStorage, storedAccountIds } from '../stores/createPersistedStore';
import { useSessionStore } from '../stores/sessionStore';
import { eraseAccountData } from './accountData';
import { wasDeleted } from './auth/oauth';
import { currentSession } from './auth/session';
import { adoptFavorites } from './favorites/lifecycle';

/**
 * A restore loses the accounts made since the backup, and signing up again gives a new id. Anyone
 * can sign up with an email, so it must be confirmed, unless the old account was never signed out
 * of this phone, where it lay open anyway.
 */
async function isHeirOf(accountId, profile) {
  const { lastCheck, cutOff } = Object.fromEntries(await useAccessStore.rowsOf(accountId));
  return lastCheck?.profile.email === profile.email && (cutOff || profile.emailConfirmed);
}

async function settle(accountId, session) {
  if (await wasDeleted(accountId)) {
    // Downloaded states stay for whoever is signed in.
    await (currentSession() ? eraseAccountStorage(accountId) : eraseAccountData(accountId));
    return;
  }
  const profile = useAccessStore.getState().lastCheck?.profile;
  if (!profile || !(await isHeirOf(accountId, profile))) return;
  if (await adoptFavorites(accountId, session)) await eraseAccountStorage(accountId);
}

/** Erases those that were deleted, and takes over one that the server lost. Never rejects. */
export async function settleFormerAccounts() {
  if (useSessionStore.getState().phase === 'starting') return;
  const session = currentSession();
  try {
    for (const accountId of await storedAccountIds()) {
      if (accountId !== session?.accountId) await settle(accountId, session);
    }
  } catch {
    // Tried again at the next connection.
  }
}
