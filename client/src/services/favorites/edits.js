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
export function saveFavorite({ id = randomUUID(), label = '', note = '', result, createdAt }) {
  return recordEdit(id, { label, note: note ?? '', result, createdAt, deleted: false });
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
