import { useMemo } from 'react';
import { useFavoritesStore } from '../stores/favoritesStore';
import { listFavorites } from '../utils/favoriteList';

export function useFavoriteList() {
  const favorites = useFavoritesStore();
  return useMemo(() => listFavorites(favorites), [favorites]);
}
