import { useState } from 'react';
import { signOut } from '../../services/account';
import { isOffline } from '../../services/network';
import { unsyncedFavorites } from '../../stores/favoritesStore';
import ActionButton from '../common/ActionButton';
import ChoiceDialog from '../shell/ChoiceDialog';
import MenuRow from './MenuRow';

const UNSYNCED = {
  title: 'Some changes have not synced',
  message: 'They stay on this phone, and sync when you next sign in to this account here.',
};

const OFFLINE = {
  title: "You're offline",
  message: 'You will need a signal to sign in again, even to open your saved places.',
};

export default function SignOutRow() {
  const [warning, setWarning] = useState(null);

  async function signOutOrWarn() {
    if (unsyncedFavorites().length > 0) setWarning(UNSYNCED);
    else if (await isOffline()) setWarning(OFFLINE);
    else await signOut();
  }

  return (
    <>
      <MenuRow label="Sign out" icon="log-out-outline" onPress={signOutOrWarn} />
      {warning && (
        <ChoiceDialog {...warning} onCancel={() => setWarning(null)}>
          <ActionButton label="Sign out anyway" icon="log-out-outline" onPress={signOut} />
        </ChoiceDialog>
      )}
    </>
  );
}
