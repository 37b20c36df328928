import { StyleSheet } from 'react-native';
import { typography } from '../../theme';

export const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: typography.label,
  error: typography.error,
});
