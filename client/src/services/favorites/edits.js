import {
  isBetterPosition,
  startFavorite,
  typeInFavorite,
  undelete,
  withoutOffer,
} from '@land-locator/plss';
import { storedFavorite, useFavoritesStore } from '../../stores/favoritesStore';
import { showToast } from '../../stores/toastStore';
import { titleOf } from '../../utils/favoriteList';
import { movedTo, withMoveNoted } from './betterPosition';
import { changedTexts, commit, deletionOf, newEditId } from './changes';
import { idOfPlace, removedFavorites } from './places';
import { asPending, stamped } from './stamps';

export { saveMany } from './saveMany';

const offerUndo = (message, onAction) => showToast(message, { actionLabel: 'Undo', onAction });

/** A place that is not saved, as a favorite: its `earlier` version, or else a new one. */
function madeLive(id, result, earlier) {
  const deleted = storedFavorite(id);
  return earlier
    ? stamped(deleted, (at) => undelete(deleted ?? earlier, earlier, at), { source: earlier })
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
      ? stamped(live, (at) => typeInFavorite(live, typed, { at, newId: newEditId, seen: inView }))
      : live;
  if (edited === current && settled.length === 0) return commit([]);
  return commit([asPending(settled.reduce(withoutOffer, edited), edited.editClocks)]);
}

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
    if (storedFavorite(id) === after && !before.deleted) commit([asPending(before)]);
    else saveFavorite({ id, result, note: seen.note }, { seen: after });
  });
}

/** Takes the position of a fresh result for the same place, if that is the better one. */
export function takePosition(id, result) {
  const favorite = storedFavorite(id);
  if (isBetterPosition(result, favorite.result)) commit([movedTo(favorite, result)]);
}

export const acknowledgeMove = (id) => commit([withMoveNoted(storedFavorite(id))]);
