import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import ActionButton from '../components/common/ActionButton';
import AppMark from '../components/common/AppMark';
import Banner from '../components/common/Banner';
import Card from '../components/common/Card';
import AccountFacts from '../components/settings/AccountFacts';
import EmailConfirmation from '../components/settings/EmailConfirmation';
import Menu from '../components/settings/Menu';
import MenuRow from '../components/settings/MenuRow';
import SignOutRow from '../components/settings/SignOutRow';
import Page from '../components/shell/Page';
import { useTask } from '../hooks/useTask';
import { AccessService } from '../services/accessService';
import { showToast } from '../stores/toastStore';
import { subscriptionRequiredScreenStyles as styles } from '../styles/account.styles';
import { colors } from '../theme';

async function refreshStatus() {
  if ((await AccessService.refresh()) === 'ended') showToast('Checked: no subscription is active');
}

export default function SubscriptionRequiredScreen() {
  const navigation = useNavigation();
  const refresh = useTask(refreshStatus);
  const website = useTask(AccessService.openWebsite, 'No browser could be opened.');
  const error = refresh.error ?? website.error;
  return (
    <Page>
      <View style={styles.hero}>
        <AppMark size={56} color={colors.primary} ground={colors.ground} />
        <Text role="heading" style={styles.title}>
          Subscription required
        </Text>
        <Text style={styles.explanation}>
          New searches are locked. Your saved places and notes are still here.
        </Text>
      </View>
      <Card>
        <AccountFacts />
      </Card>
      <EmailConfirmation onlyIfWaiting />
      {error && <Banner kind="error">{error}</Banner>}
      <ActionButton
        label="Subscribe on website"
        icon="open-outline"
        onPress={() => website.run()}
      />
      <ActionButton
        kind="outlined"
        label="Refresh status"
        icon="refresh"
        loading={refresh.running}
        onPress={() => refresh.run()}
      />
      <Menu>
        <MenuRow
          label="Favourites"
          icon="star-outline"
          onPress={() => navigation.navigate('Favorites')}
        />
        <MenuRow
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
        <SignOutRow />
      </Menu>
    </Page>
  );
}
