import { useDraftStore } from '../../stores/draftStore';
import {
  storeFavorites,
  useFavoritesStore,
  usePositionCheckStore,
  useSyncCursorStore,
} from '../../stores/favoritesStore';
import { stillIn } from './inSession';
import { asPending } from './stamps';
import { syncFavorites } from './sync';

const STORES = [useSyncCursorStore, useDraftStore, usePositionCheckStore, useFavoritesStore];

export async function loadFavorites(accountId) {
  await Promise.all(
    [useSyncCursorStore, useDraftStore, usePositionCheckStore].map((store) =>
      store.load(accountId),
    ),
  );
  const allReadable = await useFavoritesStore.load(accountId);
  // Reading the server's list from the start brings back what the phone could not read.
  if (!allReadable) await useSyncCursorStore.save({ cursor: null });
}

export const unloadFavorites = () => STORES.forEach((store) => store.unload());

const rowsMissingFrom = (store, rows) => rows.filter(([id]) => !store.getState()[id]);

/** Copies another account's favorites and drafts into this sign-in's. Resolves to whether all are stored. */
export async function adoptFavorites(accountId, session) {
  const [favorites, drafts] = await stillIn(
    session,
    Promise.all([useFavoritesStore.rowsOf(accountId), useDraftStore.rowsOf(accountId)]),
  );
  const stored = await Promise.all([
    storeFavorites(rowsMissingFrom(useFavoritesStore, favorites).map(([, row]) => asPending(row))),
    useDraftStore.save(Object.fromEntries(rowsMissingFrom(useDraftStore, drafts))),
  ]);
  syncFavorites();
  return stored.every(Boolean);
}
