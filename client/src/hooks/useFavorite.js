import { useRef } from 'react';
import { deleteWithUndo, saveFavorite } from '../services/favorites/edits';
import { useFavoritesStore } from '../stores/favoritesStore';

// Two points in one section are two results.
const isSameResult = (first, second) =>
  first.mtrs === second.mtrs &&
  first.state === second.state &&
  first.point?.lat === second.point?.lat &&
  first.point?.lon === second.point?.lon;

function findFavorite(favorites, result, favoriteId) {
  const candidates = favoriteId ? [favorites[favoriteId]] : Object.values(favorites);
  return candidates.find((saved) => saved && !saved.deleted && isSameResult(saved.result, result));
}

/** The favourite that holds this result, if any, and the star's action. */
export function useFavorite(result, favoriteId) {
  const favorite = useFavoritesStore((favorites) => findFavorite(favorites, result, favoriteId));
  const lastRemoved = useRef(null);

  function toggle() {
    // Read afresh, so that a double tap cannot save the result twice.
    const saved = findFavorite(useFavoritesStore.getState(), result, favoriteId);
    if (saved) {
      lastRemoved.current = saved;
      deleteWithUndo(saved);
      return;
    }
    // Starring again after a slip of the thumb brings the note back too.
    const removed = lastRemoved.current;
    saveFavorite(
      removed && isSameResult(removed.result, result) ? removed : { id: favoriteId, result },
    );
  }

  return { favorite, toggle };
}
