import {
  idOfKey,
  isBetterPosition,
  LIMITS,
  markDeleted,
  startFavorite,
  TEXT_FIELDS,
  typeInFavorite,
  undelete,
  withoutOffer,
} from '@land-locator/plss';
import { randomUUID } from 'expo-crypto';
import { storedFavorite, storeFavorites, useFavoritesStore } from '../../stores/favoritesStore';
import { showToast } from '../../stores/toastStore';
import { titleOf } from '../../utils/favoriteList';
import { movedTo, withMoveNoted } from './betterPosition';
import { favoritesByPlace, freeId, idOfPlace, keyOf, removedFavorites } from './places';
import { asPending, stamped } from './stamps';
import { syncFavorites } from './sync';

const newId = () => randomUUID().slice(-12);

const offerUndo = (message, onAction) => showToast(message, { actionLabel: 'Undo', onAction });

/** Resolves to whether the phone has stored them. */
function commit(favorites) {
  const stored = storeFavorites(favorites);
  if (favorites.length > 0) syncFavorites();
  return stored;
}

const changedTexts = (texts, ...versions) =>
  Object.fromEntries(
    TEXT_FIELDS.filter((field) => texts[field] !== undefined)
      .map((field) => [field, texts[field] ?? ''])
      .filter(([field, text]) => versions.every((version) => text !== (version?.[field] ?? ''))),
  );

/** A place that is not saved, as a favorite: its `earlier` version, or else a new one. */
function madeLive(id, result, earlier) {
  const deleted = storedFavorite(id);
  return earlier
    ? stamped(deleted, (at) => undelete(deleted ?? earlier, earlier, at), earlier)
    : stamped(deleted, (at) => startFavorite({ id, result, at }, deleted));
}

/**
 * Adds a favorite or changes it. `seen` is the version that was in view, or null if none was; a
 * field that is as it was there is left alone. `settled` are offers that the user has dealt with.
 */
export function saveFavorite({ id: givenId, result, ...texts }, { seen, settled = [] } = {}) {
  const id = givenId ?? idOfPlace(useFavoritesStore.getState(), result);
  const current = storedFavorite(id);
  const isLive = current?.deleted === false;
  const live = isLive ? current : madeLive(id, result, seen ?? removedFavorites.get(id));
  const inView = seen === undefined ? live : seen;
  const typed = changedTexts(texts, inView, live);
  const edited =
    Object.keys(typed).length > 0
      ? stamped(live, (at) => typeInFavorite(live, typed, { at, newId, seen: inView }))
      : live;
  if (edited === current && settled.length === 0) return commit([]);
  return commit([asPending(settled.reduce(withoutOffer, edited), edited)]);
}

const deletionOf = (favorite) => stamped(favorite, (at) => markDeleted(favorite, at));

/** Does nothing to a favorite that is already deleted, as at the second of two taps. */
export function deleteWithUndo({ id }) {
  const favorite = storedFavorite(id);
  if (favorite.deleted) return;
  removedFavorites.delete(id);
  removedFavorites.set(id, favorite);
  commit([deletionOf(favorite)]);
  offerUndo(`Removed “${titleOf(favorite)}”`, () => commit([madeLive(id, null, favorite)]));
}

/** Gives up the text that a deleted favorite offers back. */
export function discardDeleted(id) {
  const favorite = storedFavorite(id);
  if (favorite.deleted) commit([deletionOf(favorite)]);
}

/** Keeps the favorite and its label. */
export function deleteNoteWithUndo(seen) {
  const { id, result } = seen;
  const before = storedFavorite(id);
  saveFavorite({ id, result, note: '' }, { seen });
  const after = storedFavorite(id);
  offerUndo('Note deleted', () => {
    // Until the deletion is sent it can be unmade, and then beats no other device's edit.
    if (storedFavorite(id) === after && !before.deleted) commit([asPending(before, before)]);
    else saveFavorite({ id, result, note: seen.note }, { seen: after });
  });
}

/** Takes the position of a fresh result for the same place, if that is the better one. */
export function takePosition(id, result) {
  const favorite = storedFavorite(id);
  if (isBetterPosition(result, favorite.result)) commit([movedTo(favorite, result)]);
}

export const acknowledgeMove = (id) => commit([withMoveNoted(storedFavorite(id))]);

const cutTo = (length, text) => {
  const given = text ?? '';
  return given.length > length ? [...given].slice(0, length).join('') : given;
};

/**
 * Saves `{result, label, note, list, createdAt}` entries in one write. One is skipped if its place
 * is saved with its label or, having none, with its note: two wells on one forty are two favorites.
 * Resolves to the counts `added` and `skipped`, whether the phone has `stored` them, and `undo()`.
 */
export async function saveMany(entries, { list } = {}) {
  const favorites = useFavoritesStore.getState();
  const places = favoritesByPlace(favorites);
  const added = new Map();
  for (const { result, createdAt, ...entry } of entries) {
    const texts = {
      label: cutTo(LIMITS.labelLength, entry.label),
      note: cutTo(LIMITS.noteLength, entry.note),
      list: cutTo(LIMITS.labelLength, entry.list || list),
    };
    const { label, note } = texts;
    const key = [keyOf(result), label, note].filter(Boolean).join('|');
    const isSame = (saved) =>
      saved.id === idOfKey(key) || (label ? saved.label === label : !note || saved.note === note);
    if (places.get(keyOf(result))?.some(isSame)) continue;
    const id = freeId(favorites, key);
    const create = (at) => {
      const bare = startFavorite({ id, result, at, createdAt }, favorites[id]);
      return typeInFavorite(bare, changedTexts(texts, bare), { at, newId, seen: null });
    };
    if (!added.has(id)) added.set(id, stamped(favorites[id], create));
  }
  const stored = await commit([...added.values()]);
  const undo = () =>
    commit(
      [...added.keys()]
        .map(storedFavorite)
        .filter((favorite) => favorite && !favorite.deleted)
        .map(deletionOf),
    );
  return { added: added.size, skipped: entries.length - added.size, stored, undo };
}
