import { randomUUID } from 'expo-crypto';
import { useFavoritesStore } from '../../stores/favoritesStore';
import { showToast } from '../../stores/toastStore';
import { provisionalStamp } from './stamps';
import { syncFavorites } from './sync';

function recordEdit(id, content) {
  const previous = useFavoritesStore.getState()[id];
  const stamp = provisionalStamp(previous);
  const createdAt = content.createdAt ?? stamp.updatedAt;
  const stored = useFavoritesStore.save({
    [id]: { id, ...content, createdAt, ...stamp, syncState: 'pending' },
  });
  syncFavorites();
  return stored;
}

/** Adds a favourite, or changes the one with this id. Resolves to whether the phone stored it. */
export function saveFavorite({
  id = randomUUID(),
  label = '',
  note,
  list = null,
  result,
  createdAt,
}) {
  return recordEdit(id, { label, note: note ?? '', list, result, createdAt, deleted: false });
}

/** Saves the places that are not saved yet, in one write. `added` and `skipped` are counts. */
export async function saveMany(places, { list = null } = {}) {
  const placeOf = ({ state, mtrs, point }) => [state, mtrs, point?.lat, point?.lon].join();
  const live = Object.values(useFavoritesStore.getState()).filter(({ deleted }) => !deleted);
  const saved = new Set(live.map(({ result }) => placeOf(result)));
  const stamp = provisionalStamp();
  const fields = { ...stamp, createdAt: stamp.updatedAt, deleted: false, syncState: 'pending' };
  const added = {};
  for (const { result, label = '', note = '' } of places) {
    if (saved.has(placeOf(result))) continue;
    saved.add(placeOf(result));
    const id = randomUUID();
    added[id] = { id, label, note, list, result, ...fields };
  }
  await useFavoritesStore.save(added);
  syncFavorites();
  const favorites = Object.values(added);
  const undo = () => Promise.all(favorites.map(deleteFavorite));
  return { added: favorites.length, skipped: places.length - favorites.length, undo };
}

const deleteFavorite = ({ id, createdAt }) => recordEdit(id, { createdAt, deleted: true });

/** Does nothing if the favourite is already back, perhaps with another device's later edit. */
function restoreFavorite(favorite) {
  if (useFavoritesStore.getState()[favorite.id]?.deleted) saveFavorite(favorite);
}

export function deleteWithUndo(favorite) {
  deleteFavorite(favorite);
  showToast('Removed from Favourites', {
    actionLabel: 'Undo',
    onAction: () => restoreFavorite(favorite),
  });
}

/** Keeps the favorite and its label. */
export function deleteNoteWithUndo(favorite) {
  saveFavorite({ ...favorite, note: '' });
  showToast('Note deleted', {
    actionLabel: 'Undo',
    onAction() {
      const current = useFavoritesStore.getState()[favorite.id];
      if (current?.note === '') saveFavorite({ ...current, note: favorite.note });
    },
  });
}
