import { EXPORT_FORMATS } from '../../utils/export/exportFormats';
import { shareFile } from '../sharedFiles';

// A list's name is the user's text, and must not become a path.
const fileNameOf = (list) =>
  list?.replace(/[^A-Za-z0-9À-ɏ]+/g, '-').replace(/^-|-$/g, '') || 'favourites';

export function exportFavorites(favorites, { format, list }) {
  const { render, ...type } = EXPORT_FORMATS[format];
  return shareFile({ name: `${fileNameOf(list)}.${format}`, text: render(favorites), ...type });
}
