import { useAccessStore } from '../../stores/accessStore';
import { eraseAccountStorage, storedAccountIds } from '../../stores/createPersistedStore';
import { useDraftStore } from '../../stores/draftStore';
import { useFavoritesStore, usePositionCheckStore, useSyncCursorStore } from '../../stores/favoritesStore';

const STORES = [useSyncCursorStore, useDraftStore, usePositionCheckStore, useFavoritesStore];

export async function loadFavorites(accountId) {
  await Promise.all([useSyncCursorStore, useDraftStore, usePositionCheckStore].map((store) => store.load(accountId)));
  const allReadable = await useFavoritesStore.load(accountId);
  // Reading the server's list from the start brings back what the phone could not read.
  if (!allReadable) await useSyncCursorStore.save({ cursor: null });
}

export const unloadFavorites = () => STORES.forEach((store) => store.unload());

const copyMissingRows = async (store, accountId) =>
  store.save({ ...Object.fromEntries(await store.rowsOf(accountId)), ...store.getState() });

/**
 * A restore loses the accounts made since the backup, and signing up again gives a new id. This
 * takes over what the phone holds under the same email's older id.
 */
export async function adoptOrphans({ id, email }) {
  for (const accountId of await storedAccountIds()) {
    if (accountId === id) continue;
    const { lastCheck } = Object.fromEntries(await useAccessStore.rowsOf(accountId));
    if (lastCheck?.profile.email !== email) continue;
    const copied = [
      await useSyncCursorStore.save({ cursor: null }),
      await copyMissingRows(useFavoritesStore, accountId),
      await copyMissingRows(useDraftStore, accountId),
    ];
    if (copied.every(Boolean)) await eraseAccountStorage(accountId);
  }
}
