import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, radii, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  // Clear of the tab bar and of the Result sheet's actions.
  wrapper: { bottom: 84, alignItems: 'center' },
  toast: { width: '92%', maxWidth: CONTENT_WIDTH, borderRadius: radii.control },
  action: { minHeight: TOUCH_TARGET },
});
