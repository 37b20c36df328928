import { useState } from 'react';
import { signOut } from '../../services/account';
import { unsyncedFavorites } from '../../stores/favoritesStore';
import ActionButton from '../common/ActionButton';
import ChoiceDialog from '../shell/ChoiceDialog';
import MenuRow from './MenuRow';

export default function SignOutRow() {
  const [asking, setAsking] = useState(false);
  const askIfUnsynced = () => (unsyncedFavorites().length > 0 ? setAsking(true) : signOut());
  return (
    <>
      <MenuRow label="Sign out" icon="log-out-outline" onPress={askIfUnsynced} />
      {asking && (
        <ChoiceDialog
          title="Some changes have not synced"
          message="They stay on this phone, and sync when you next sign in to this account here."
          onCancel={() => setAsking(false)}
        >
          <ActionButton label="Sign out anyway" icon="log-out-outline" onPress={signOut} />
        </ChoiceDialog>
      )}
    </>
  );
}
