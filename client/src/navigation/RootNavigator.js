import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ProblemPage from '../components/shell/ProblemPage';
import { useBackgroundChecks } from '../hooks/useBackgroundChecks';
import DeedScreen from '../screens/DeedScreen';
import FavoritesMapScreen from '../screens/FavoritesMapScreen';
import FavoritesScreen from '../screens/FavoritesScreen';
import ImportScreen from '../screens/ImportScreen';
import LaunchScreen from '../screens/LaunchScreen';
import MapPickScreen from '../screens/MapPickScreen';
import NoteEditorScreen from '../screens/NoteEditorScreen';
import OfflineScreen from '../screens/OfflineScreen';
import ResultScreen from '../screens/ResultScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import SubscriptionRequiredScreen from '../screens/SubscriptionRequiredScreen';
import { launch } from '../services/account';
import { useAccessStatus } from '../stores/accessStore';
import { useSessionStore } from '../stores/sessionStore';
import { useTapShield } from '../stores/tapShieldStore';
import { navigationTheme } from '../theme';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const PUSHED = { pushed: true };

function Shielded({ children }) {
  useTapShield();
  return children;
}

const shieldScreen = ({ children }) => <Shielded>{children}</Shielded>;

export default function RootNavigator() {
  const phase = useSessionStore((state) => state.phase);
  const lapsed = useAccessStatus() === 'ended';
  useBackgroundChecks(phase === 'signedIn');

  if (phase === 'starting') return <LaunchScreen />;
  if (phase === 'signedOut') return <SignInScreen />;
  if (phase === 'unreadable') {
    return (
      <ProblemPage
        message="This phone's storage could not be read. Nothing has been changed."
        actionLabel="Try again"
        onAction={launch}
      />
    );
  }

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={shieldScreen}>
        {/* One route for both, so that an open note keeps its way back when access ends. */}
        <Stack.Screen name="Home">
          {() => (lapsed ? <SubscriptionRequiredScreen /> : <TabNavigator />)}
        </Stack.Screen>
        {lapsed ? (
          <>
            <Stack.Screen name="Favorites" component={FavoritesScreen} initialParams={PUSHED} />
            <Stack.Screen name="Settings" component={SettingsScreen} initialParams={PUSHED} />
          </>
        ) : (
          <>
            <Stack.Screen name="MapPick" component={MapPickScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </>
        )}
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Deed" component={DeedScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="FavoritesMap" component={FavoritesMapScreen} />
        <Stack.Screen name="Offline" component={OfflineScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
