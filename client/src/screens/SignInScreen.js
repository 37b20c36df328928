import { STATE_CODES } from '@land-locator/plss';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../components/common/ActionButton';
import AppMark from '../components/common/AppMark';
import Banner from '../components/common/Banner';
import Tappable from '../components/common/Tappable';
import { useTask } from '../hooks/useTask';
import { launch, signIn } from '../services/account';
import { openPrivacyPage } from '../services/support';
import { useSessionStore } from '../stores/sessionStore';
import { signInScreenStyles as styles } from '../styles/account.styles';

const NOTICES = {
  unfinished: 'Signing in did not finish. Try again.',
  expired: 'You were signed out. Sign in again; your saved places are safe.',
  keystore: 'This phone could not unlock your sign-in. Sign in again; your saved places are safe.',
  deleted:
    'You asked for your account to be deleted. Its data has been removed from this phone, and leaves our servers within 30 days of the request.',
  notErased:
    'You asked for your account to be deleted, but its data could not be removed from this phone. Uninstall the app to remove it.',
};

// The keystore's fault may have passed, and signing in needs a signal.
const ACTIONS = { keystore: { label: 'Try again', onPress: launch } };

export default function SignInScreen() {
  const notice = useSessionStore((state) => state.notice);
  const signingIn = useTask(signIn, NOTICES.unfinished);
  const privacy = useTask(openPrivacyPage, 'No browser could be opened.');
  const error = signingIn.error ?? privacy.error;
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.column}>
        <View style={styles.hero}>
          <AppMark size={104} />
          <Text role="heading" style={styles.name}>
            Land Description Locator
          </Text>
          <Text style={styles.pitch}>
            From section, township and range to a point on the map, and the road that gets you
            there.
          </Text>
        </View>
        {error ? (
          <Banner kind="error">{error}</Banner>
        ) : (
          notice && <Banner action={ACTIONS[notice]}>{NOTICES[notice]}</Banner>
        )}
        <ActionButton
          kind="pill"
          label="Create account"
          icon="person-add"
          disabled={signingIn.running}
          onPress={() => signingIn.run('create')}
        />
        <ActionButton
          kind="pill"
          label="Sign in"
          icon="log-in"
          disabled={signingIn.running}
          onPress={() => signingIn.run('login')}
        />
        <Text style={styles.smallPrint}>New accounts get a free 7-day trial.</Text>
        <Text style={styles.states}>{STATE_CODES.join(' · ')}</Text>
        <Tappable
          role="link"
          aria-label="Privacy"
          style={styles.link}
          onPress={() => privacy.run()}
        >
          <Text style={styles.linkLabel}>Privacy</Text>
        </Tappable>
      </ScrollView>
    </SafeAreaView>
  );
}
