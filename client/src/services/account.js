import { useAccessStore } from '../stores/accessStore';
import { useClockStore } from '../stores/clockStore';
import { eraseAccountStorage } from '../stores/createPersistedStore';
import { useFavoritesStore, useSyncCursorStore } from '../stores/favoritesStore';
import { useSessionStore } from '../stores/sessionStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useStorageHealthStore } from '../stores/storageHealthStore';
import { dismissToast } from '../stores/toastStore';
import { AccessService, fetchProfile, rememberProfile } from './accessService';
import { api } from './api';
import { authorize } from './auth/oauth';
import { queueRevocation, sendRevocations } from './auth/revocations';
import {
  currentSession,
  loadStoredSession,
  onSessionRefused,
  setCurrentSession,
  storeSession,
} from './auth/session';
import { reportError, setCrashUser } from './crashReports';
import { removeSharedFiles } from './sharedFiles';

const ACCOUNT_STORES = [useAccessStore, useSyncCursorStore, useFavoritesStore];

const NOTICES = {
  expired: 'You were signed out. Sign in again; your saved places are safe.',
  deleted: 'Your data has been removed from this phone, and will be deleted within 30 days.',
  notErased:
    'Your data will be deleted within 30 days, but could not be removed from this phone. Uninstall the app to remove it.',
};

async function loadAccount(accountId) {
  await useAccessStore.load(accountId);
  await useSyncCursorStore.load(accountId);
  const allReadable = await useFavoritesStore.load(accountId);
  // Reading the server's list from the start brings back what the phone could not read.
  if (!allReadable) await useSyncCursorStore.save({ cursor: null });
  setCrashUser(accountId);
}

function unloadAccount() {
  setCurrentSession(null);
  ACCOUNT_STORES.forEach((store) => store.unload());
  setCrashUser(null);
}

/** The account's stored data stays, pending changes included, unless `erase` is set. */
async function closeSession({ notice = null, erase = false } = {}) {
  const { accountId } = currentSession();
  useSessionStore.setState({ phase: 'starting' });
  unloadAccount();
  dismissToast();
  useStorageHealthStore.setState({ foundNewerData: false, foundDamagedData: false });
  let shownNotice = notice;
  if (erase) {
    // Before the token goes, so that an app killed here finishes the job at its next launch.
    await Promise.all([eraseAccountStorage(accountId), removeSharedFiles()]).catch(() => {
      shownNotice = NOTICES.notErased;
    });
  }
  await storeSession(null).catch(reportError);
  useSessionStore.setState({ phase: 'signedOut', notice: shownNotice });
}

const closeDeletedAccount = () => closeSession({ notice: NOTICES.deleted, erase: true });

// A deletion revokes every token, so a refusal is how the app learns that a lost request arrived.
onSessionRefused(() =>
  useAccessStore.getState().deletionAsked
    ? closeDeletedAccount()
    : closeSession({ notice: NOTICES.expired }),
);

/** Opens the stored sign-in without the network, so that the app starts offline. */
export async function launch() {
  useSessionStore.setState({ phase: 'starting' });
  try {
    await Promise.all([useSettingsStore.load(), useClockStore.load()]);
    const session = await loadStoredSession();
    if (session?.accountId) {
      await loadAccount(session.accountId);
      setCurrentSession(session);
    }
    useSessionStore.setState({ phase: session?.accountId ? 'signedIn' : 'signedOut' });
  } catch (error) {
    reportError(error);
    unloadAccount();
    useSessionStore.setState({ phase: 'unreadable' });
  }
}

/** `prompt` is 'login' or 'create'. Does nothing if the user leaves the hosted page. */
export async function signIn(prompt) {
  const tokens = await authorize(prompt);
  if (!tokens) return;
  const session = { accountId: null, tokens };
  setCurrentSession(session);
  try {
    const profile = await fetchProfile();
    session.accountId = profile.id;
    await loadAccount(profile.id);
    await rememberProfile(profile);
    await storeSession(session);
  } catch (error) {
    unloadAccount();
    throw error;
  }
  useSessionStore.setState({ phase: 'signedIn', notice: null });
}

export async function signOut() {
  const session = currentSession();
  if (!session) return;
  await closeSession();
  // A refresh under way replaces the token that has to be revoked.
  await session.renewal?.catch(() => {});
  await queueRevocation(session.tokens.refreshToken).catch(reportError);
  await sendRevocations();
}

/** Rejects, having cleared nothing, unless the server has marked the account. */
export async function requestDeletion() {
  // Proves that the sign-in works, so that a refusal from here on can only mean the deletion.
  await AccessService.refresh();
  await useAccessStore.save({ deletionAsked: true });
  await api.post('/me/deletion');
  await closeDeletedAccount();
}
