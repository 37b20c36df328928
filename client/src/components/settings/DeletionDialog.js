import PropTypes from 'prop-types';
import { useTask } from '../../hooks/useTask';
import { AccessService } from '../../services/accessService';
import { requestDeletion } from '../../services/account';
import { useProfile } from '../../stores/accessStore';
import { isPaying } from '../../utils/accessWording';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import ChoiceDialog from '../shell/ChoiceDialog';

export default function DeletionDialog({ onCancel }) {
  const deletion = useTask(requestDeletion);
  const website = useTask(AccessService.openWebsite);
  const profile = useProfile();
  return (
    <ChoiceDialog
      title="Delete your data?"
      message="You will be signed out, and your favourites and notes removed from your phones. Your account and all its data will be deleted within 30 days. This cannot be undone."
      busy={deletion.running}
      onCancel={onCancel}
    >
      {profile && isPaying(profile) && (
        <Banner action={{ label: 'Open website', onPress: () => website.run() }}>
          Deleting does not stop your payments. Cancel your subscription on the website first.
        </Banner>
      )}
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
