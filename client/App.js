import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DoubleTapShield from './src/components/common/DoubleTapShield';
import Toast from './src/components/common/Toast';
import CrashBoundary from './src/components/shell/CrashBoundary';
import RootNavigator from './src/navigation/RootNavigator';
import { launch } from './src/services/account';
import { paperTheme } from './src/theme';

export default function App() {
  useFonts(Ionicons.font);
  useEffect(() => {
    launch();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <Toast />
        </PaperProvider>
        <DoubleTapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
