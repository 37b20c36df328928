import { useFavoritesStore } from '../stores/favoritesStore';
import { listFavorites, listNamesOf } from '../utils/favoriteList';
import { memoized } from '../utils/memoized';

const listOf = memoized(listFavorites);
const namesOf = memoized(listNamesOf);

export const useFavoriteList = () => listOf(useFavoritesStore());

export const useListNames = () => namesOf(useFavoriteList());
