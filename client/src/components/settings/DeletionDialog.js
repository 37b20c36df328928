import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { requestDeletion } from '../../services/account';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ChoiceDialog from '../shell/ChoiceDialog';

export default function DeletionDialog({ onCancel }) {
  const deletion = useTask(requestDeletion);
  return (
    <ChoiceDialog
      title="Delete your data?"
      message="You will be signed out, and your favourites and notes removed from this phone. Your account and all its data will be deleted within 30 days. This cannot be undone."
      onCancel={onCancel}
    >
      {deletion.error && (
        <Banner kind="error">
          {`The request was not confirmed, so nothing was removed from this phone. ${deletion.error}`}
        </Banner>
      )}
      <ActionButton
        label="Delete my data"
        icon="trash-outline"
        loading={deletion.running}
        onPress={() => deletion.run()}
      />
    </ChoiceDialog>
  );
}

DeletionDialog.propTypes = { onCancel: PropTypes.func.isRequired };
