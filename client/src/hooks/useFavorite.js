import { useEffect, useMemo } from 'react';
import { deleteWithUndo, saveFavorite, takePosition } from '../services/favorites/edits';
import { idOfPlace, keyOf } from '../services/favorites/places';
import { checkPosition } from '../services/favorites/positions';
import { syncFavorites } from '../services/favorites/sync';
import { storedFavorite, useFavoritesStore } from '../stores/favoritesStore';

/** The id under which a result is or would be saved, and the live favorite that has it, if any. */
export function useSavedPlace(result, favoriteId) {
  const key = keyOf(result);
  // Decided once, so that a favorite which is open stays so when it moves or is unstarred.
  const openedId = useMemo(() => {
    const opened = storedFavorite(favoriteId)?.result;
    return opened && keyOf(opened) === key ? favoriteId : undefined;
  }, [favoriteId, key]);
  const id = useFavoritesStore((favorites) => openedId ?? idOfPlace(favorites, result));
  const stored = useFavoritesStore((favorites) => favorites[id]);
  return { id, openedId, favorite: stored?.deleted ? undefined : stored };
}

/** The favorite that holds this result, if any, and the star's action. Its position is kept up. */
export function useFavorite(result, favoriteId) {
  const { id, openedId, favorite } = useSavedPlace(result, favoriteId);
  const savedId = favorite?.id;

  useEffect(() => {
    if (savedId && !openedId) takePosition(savedId, result);
  }, [savedId, openedId, result]);

  useEffect(() => {
    if (openedId) checkPosition(storedFavorite(openedId), syncFavorites);
  }, [openedId]);

  function toggle() {
    // Read afresh, since a second tap can come before the first is drawn.
    if (storedFavorite(id)?.deleted === false) deleteWithUndo({ id });
    else saveFavorite({ id, result });
  }

  return { favorite, toggle };
}
