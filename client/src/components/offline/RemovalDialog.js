import { STATE_CODES, STATES } from '@land-locator/plss';
import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { removePack } from '../../services/packs/downloads';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ChoiceDialog from '../shell/ChoiceDialog';

export default function RemovalDialog({ state, onClose }) {
  const removal = useTask(() => removePack(state).then(onClose));
  return (
    <ChoiceDialog
      title={`Remove ${STATES[state].name}?`}
      message="Searches there will need a signal again. Your favourites stay."
      onCancel={onClose}
    >
      {removal.error && <Banner kind="error">{removal.error}</Banner>}
      <ActionButton
        label="Remove"
        icon="trash-outline"
        loading={removal.running}
        onPress={() => removal.run()}
      />
    </ChoiceDialog>
  );
}

RemovalDialog.propTypes = {
  state: PropTypes.oneOf(STATE_CODES).isRequired,
  onClose: PropTypes.func.isRequired,
};
