import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { exportFavorites } from '../../services/favorites/export';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ChoiceDialog from '../shell/ChoiceDialog';

export default function ExportDialog({ onClose }) {
  const exporting = useTask(async (format) => {
    await exportFavorites(format);
    onClose();
  }, 'The file could not be written or shared. Check that the phone has free space.');
  const exportAs = (format) => ({
    disabled: exporting.running,
    onPress: () => exporting.run(format),
  });
  return (
    <ChoiceDialog
      title="Export favourites"
      message="All your saved places, with their notes. CSV opens in a spreadsheet; GeoJSON adds the outlines, for mapping programs."
      onCancel={onClose}
    >
      {exporting.error && <Banner kind="error">{exporting.error}</Banner>}
      <ActionButton label="CSV" icon="grid-outline" {...exportAs('csv')} />
      <ActionButton kind="outlined" label="GeoJSON" icon="map-outline" {...exportAs('geojson')} />
    </ChoiceDialog>
  );
}

ExportDialog.propTypes = { onClose: PropTypes.func.isRequired };
