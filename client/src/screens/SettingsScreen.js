import { useState } from 'react';
import Banner from '../components/common/Banner';
import Card from '../components/common/Card';
import OfflineRow from '../components/offline/OfflineRow';
import AccountFacts from '../components/settings/AccountFacts';
import DeletionDialog from '../components/settings/DeletionDialog';
import EmailConfirmation from '../components/settings/EmailConfirmation';
import Menu from '../components/settings/Menu';
import MenuRow from '../components/settings/MenuRow';
import Preferences from '../components/settings/Preferences';
import SignOutRow from '../components/settings/SignOutRow';
import Page from '../components/shell/Page';
import StorageBanner from '../components/shell/StorageBanner';
import { usePageFrame } from '../hooks/usePageFrame';
import { useTask } from '../hooks/useTask';
import { AccessService } from '../services/accessService';
import { contactSupport, openPrivacyPage } from '../services/support';
import { useProfile } from '../stores/accessStore';

export default function SettingsScreen() {
  const profile = useProfile();
  const [deleting, setDeleting] = useState(false);
  const handOff = useTask((open) => open(profile), 'No app on this phone could open that.');
  return (
    <Page title="Settings" {...usePageFrame()}>
      <StorageBanner />
      <Card>
        <AccountFacts />
      </Card>
      <EmailConfirmation />
      <Preferences />
      {handOff.error && <Banner kind="error">{handOff.error}</Banner>}
      <Menu>
        <OfflineRow />
        <MenuRow
          external
          label="Manage subscription"
          icon="globe-outline"
          onPress={() => handOff.run(AccessService.openWebsite)}
        />
        <MenuRow
          external
          label="Contact support"
          icon="mail-outline"
          onPress={() => handOff.run(contactSupport)}
        />
        <MenuRow
          external
          label="Privacy"
          icon="shield-checkmark-outline"
          onPress={() => handOff.run(openPrivacyPage)}
        />
        <MenuRow
          label="Request data deletion"
          icon="trash-outline"
          onPress={() => setDeleting(true)}
        />
        <SignOutRow />
      </Menu>
      {deleting && <DeletionDialog onCancel={() => setDeleting(false)} />}
    </Page>
  );
}
