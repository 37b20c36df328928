import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { exportFavorites } from '../../services/favorites/export';
import { countOf } from '../../utils/importWording';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ChoiceDialog from '../shell/ChoiceDialog';

const FORMATS = [
  { format: 'csv', label: 'CSV', icon: 'grid-outline' },
  { format: 'kml', label: 'KML', icon: 'earth-outline' },
  { format: 'gpx', label: 'GPX', icon: 'navigate-outline' },
  { format: 'geojson', label: 'GeoJSON', icon: 'map-outline' },
];

/** Exports the favorites that are showing. `list` names the file. */
export default function ExportDialog({ favorites, list, onClose }) {
  const exporting = useTask(async (format) => {
    await exportFavorites(favorites, { format, list });
    onClose();
  }, 'The file could not be written or shared. Check that the phone has free space.');
  return (
    <ChoiceDialog
      title={`Export ${countOf(favorites.length, 'place')}`}
      message="CSV is for spreadsheets, KML for Google Earth and onX, GPX for Garmin, and GeoJSON for GIS."
      onCancel={onClose}
    >
      {exporting.error && <Banner kind="error">{exporting.error}</Banner>}
      {FORMATS.map(({ format, ...button }) => (
        <ActionButton
          key={format}
          kind={format === 'csv' ? 'filled' : 'outlined'}
          disabled={exporting.running}
          onPress={() => exporting.run(format)}
          {...button}
        />
      ))}
    </ChoiceDialog>
  );
}

ExportDialog.propTypes = {
  favorites: PropTypes.array.isRequired,
  list: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};
