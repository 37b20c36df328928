import { StyleSheet, View } from 'react-native';
import AppMark from '../components/common/AppMark';
import { colors } from '../theme';

/** Continues the splash screen while stored data is read. */
export default function LaunchScreen() {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.screen}>
      <AppMark />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});
