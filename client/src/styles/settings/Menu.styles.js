import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  menu: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  divider: { marginLeft: 50 },
});
