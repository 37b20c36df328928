import { useAccessStore } from '../stores/accessStore';
import { useClockStore } from '../stores/clockStore';
import { useSessionStore } from '../stores/sessionStore';
import { useStorageHealthStore } from '../stores/storageHealthStore';
import { dismissToast, showToast } from '../stores/toastStore';
import { checkAccessQuietly, fetchProfile, rememberProfile } from './accessService';
import { eraseAccountData, loadAccountData, unloadAccountData } from './accountData';
import { api } from './api';
import { interruptedGrant, visitHostedPage } from './auth/hostedPage';
import { exchangeGrant } from './auth/oauth';
import { revokeWhenOnline } from './auth/revocations';
import {
  currentSession,
  loadStoredSession,
  onSessionRefused,
  setCurrentSession,
  storeSession,
} from './auth/session';
import { reportError } from './crashReports';
import { settleFormerAccounts } from './formerAccounts';

const showSignIn = (notice = null) => useSessionStore.setState({ phase: 'signedOut', notice });
const showApp = () => useSessionStore.setState({ phase: 'signedIn', notice: null });

function unloadAccount() {
  setCurrentSession(null);
  unloadAccountData();
}

/** The account's stored data stays, pending changes included, unless it was deleted. */
async function closeSession(reason) {
  const { accountId } = currentSession();
  useSessionStore.setState({ phase: 'starting' });
  if (reason === 'expired') useAccessStore.save({ cutOff: true });
  unloadAccount();
  dismissToast();
  useStorageHealthStore.setState({ foundNewerData: false, foundDamagedData: false });
  // Before the token goes, so that an app killed here finishes the job at its next launch.
  const dataRemains = reason === 'deleted' && !(await eraseAccountData(accountId));
  await storeSession(null).catch(reportError);
  showSignIn(dataRemains ? 'notErased' : reason);
}

onSessionRefused(({ accountDeleted }) => closeSession(accountDeleted ? 'deleted' : 'expired'));

async function openNewSession(grant) {
  const session = { accountId: null, tokens: await exchangeGrant(grant) };
  setCurrentSession(session);
  try {
    const profile = await fetchProfile();
    session.accountId = profile.id;
    await loadAccountData(profile.id);
    await rememberProfile(profile);
  } catch (error) {
    unloadAccount();
    throw error;
  }
  await storeSession(session).catch((error) => {
    reportError(error);
    showToast('This phone could not keep your sign-in, so you will be asked for it next time');
  });
  showApp();
}

async function openStoredSession(session) {
  const knowsAccount = await loadAccountData(session.accountId);
  setCurrentSession(session);
  // iOS keeps the keychain when the app is removed, and whoever installs it next may be a stranger.
  const isReinstalled = !knowsAccount && !useClockStore.getState().lastServerTime;
  if (isReinstalled) signOut();
  else showApp();
}

/** Opens the stored sign-in without the network, so that the app starts offline. */
export async function launch() {
  useSessionStore.setState({ phase: 'starting' });
  let session, grant;
  try {
    grant = await interruptedGrant();
    session = await loadStoredSession();
  } catch (error) {
    reportError(error);
  }
  try {
    await useClockStore.load();
    if (grant) await openNewSession(grant).catch(() => showSignIn('unfinished'));
    else if (session?.accountId) await openStoredSession(session);
    else showSignIn(session === undefined ? 'keystore' : null);
  } catch (error) {
    reportError(error);
    unloadAccount();
    useSessionStore.setState({ phase: 'unreadable' });
    return;
  }
  settleFormerAccounts();
}

/** `prompt` is 'login' or 'create'. Does nothing if the user leaves the hosted page. */
export async function signIn(prompt) {
  const grant = await visitHostedPage(prompt);
  if (!grant) return;
  await openNewSession(grant);
  settleFormerAccounts();
}

export async function signOut() {
  const session = currentSession();
  if (!session) return;
  await closeSession();
  // A refresh under way replaces the token that has to be revoked.
  await session.renewal?.catch(() => {});
  await revokeWhenOnline(session.tokens.refreshToken);
}

/** Rejects, having cleared nothing, unless the server has marked the account. */
export async function requestDeletion() {
  try {
    await api.post('/me/deletion');
  } catch (error) {
    // If only the reply was lost, the next contact learns of the deletion.
    checkAccessQuietly();
    throw error;
  }
  await closeSession('deleted');
}
