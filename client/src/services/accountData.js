import { useAccessStore } from '../stores/accessStore';
import { eraseAccountStorage } from '../stores/createPersistedStore';
import { loadSettings, useSettingsStore } from '../stores/settingsStore';
import { setCrashUser } from './crashReports';
import { loadFavorites, unloadFavorites } from './favorites/lifecycle';
import { removeAllPacks } from './packs/downloads';
import { removeSharedFiles } from './sharedFiles';

/** Resolves to whether this phone already held anything of the account. */
export async function loadAccountData(accountId) {
  const allReadable = await useAccessStore.load(accountId);
  const returning = !allReadable || Boolean(useAccessStore.getState().lastCheck);
  await loadSettings(accountId, { returning });
  await loadFavorites(accountId);
  setCrashUser(accountId);
  return returning;
}

export function unloadAccountData() {
  useAccessStore.unload();
  useSettingsStore.unload();
  unloadFavorites();
  setCrashUser(null);
}

/** Resolves to whether all of it has gone from the phone. */
export async function eraseAccountData(accountId) {
  const outcomes = await Promise.allSettled([
    eraseAccountStorage(accountId),
    removeSharedFiles(),
    removeAllPacks(),
  ]);
  return outcomes.every(({ status }) => status === 'fulfilled');
}
