import { View } from 'react-native';
import AppMark from '../components/common/AppMark';
import { styles } from '../styles/screens/LaunchScreen.styles';

/** Continues the splash screen while stored data is read. */
export default function LaunchScreen() {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.screen}>
      <AppMark />
    </View>
  );
}
