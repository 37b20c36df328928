import { STATE_CODES } from '@land-locator/plss';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ActionButton from '../components/common/ActionButton';
import AppMark from '../components/common/AppMark';
import Banner from '../components/common/Banner';
import { useTask } from '../hooks/useTask';
import { signIn } from '../services/account';
import { useSessionStore } from '../stores/sessionStore';
import { signInScreenStyles as styles } from '../styles/account.styles';

const FAILURE = 'Signing in did not finish. Try again.';

export default function SignInScreen() {
  const notice = useSessionStore((state) => state.notice);
  const signingIn = useTask(signIn, FAILURE);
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
        {signingIn.error ? (
          <Banner kind="error">{signingIn.error}</Banner>
        ) : (
          notice && <Banner>{notice}</Banner>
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
      </ScrollView>
    </SafeAreaView>
  );
}
