import { createPersistedStore, noOlderVersion } from './createPersistedStore';

const isTime = (text) => !Number.isNaN(Date.parse(text));

const isStorableResult = (result) =>
  typeof result?.description === 'string' &&
  Number.isFinite(result.centerLat) &&
  Number.isFinite(result.centerLon);

export const isFavorite = (favorite) =>
  typeof favorite?.id === 'string' &&
  isTime(favorite.updatedAt) &&
  (favorite.deleted || (typeof favorite.label === 'string' && isStorableResult(favorite.result)));

/** Favourites by id, deleted ones included. Those not 'synced' are the sync queue. */
export const useFavoritesStore = createPersistedStore({
  name: 'favorites',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: isFavorite,
});

/** How far the server's list of changes has been read. */
export const useSyncCursorStore = createPersistedStore({
  name: 'sync',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: (cursor) => cursor === null || typeof cursor === 'string',
  defaults: { cursor: null },
});

export const unsyncedFavorites = (favorites = useFavoritesStore.getState()) =>
  Object.values(favorites).filter(({ syncState }) => syncState !== 'synced');
