import { createPersistedStore, noOlderVersion } from './createPersistedStore';

const isTime = (text) => !Number.isNaN(Date.parse(text));

const isStorableResult = (result) =>
  typeof result?.description === 'string' &&
  Number.isFinite(result.centerLat) &&
  Number.isFinite(result.centerLon);

const isHistory = ({ edits = [], replaced = [], cleared = [] }) =>
  [edits, replaced, cleared].every(Array.isArray) && edits.every((edit) => isTime(edit?.at));

export const isFavorite = (favorite) =>
  typeof favorite?.id === 'string' &&
  isTime(favorite.updatedAt) &&
  isHistory(favorite.history ?? {}) &&
  (favorite.deleted || (typeof favorite.label === 'string' && isStorableResult(favorite.result)));

// Version 1 had no history, and so only one provisional stamp.
function fromVersion1({ editClock, ...favorite }) {
  if (!editClock) return favorite;
  const clock = { ...editClock, serverTime: Date.parse(favorite.updatedAt) };
  return { ...favorite, editClocks: { [favorite.updatedAt]: clock } };
}

/** Favourites by id, deleted ones included. Those not 'synced' are the sync queue. */
export const useFavoritesStore = createPersistedStore({
  name: 'favorites',
  scope: 'account',
  version: 2,
  migrate: fromVersion1,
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

/** By state, the `version` of the survey that positions were checked against, and `through` which id. */
export const usePositionCheckStore = createPersistedStore({
  name: 'positions',
  scope: 'account',
  version: 1,
  migrate: noOlderVersion,
  isValid: ({ version, through }) => typeof version === 'string' && typeof through === 'string',
});

export const storedFavorite = (id) => useFavoritesStore.getState()[id];

/** One write. Resolves to whether the phone has stored them. */
export const storeFavorites = (favorites) =>
  useFavoritesStore.save(Object.fromEntries(favorites.map((favorite) => [favorite.id, favorite])));

export const liveFavorites = (favorites = useFavoritesStore.getState()) =>
  Object.values(favorites).filter(({ deleted }) => !deleted);

export const unsyncedFavorites = (favorites = useFavoritesStore.getState()) =>
  Object.values(favorites).filter(({ syncState }) => syncState !== 'synced');
