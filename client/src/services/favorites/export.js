import { useFavoritesStore } from '../../stores/favoritesStore';
import { EXPORT_FORMATS } from '../../utils/exportFormats';
import { listFavorites } from '../../utils/favoriteList';
import { shareFile } from '../sharedFiles';

export function exportFavorites(format) {
  const { render, ...type } = EXPORT_FORMATS[format];
  const text = render(listFavorites(useFavoritesStore.getState()));
  return shareFile({ name: `favourites.${format}`, text, ...type });
}
