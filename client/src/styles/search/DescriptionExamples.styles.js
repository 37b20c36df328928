import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  examples: { gap: spacing.sm },
  heading: typography.label,
  text: { ...typography.strong, fontSize: 15 },
  form: typography.detail,
});
