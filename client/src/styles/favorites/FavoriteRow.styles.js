import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
  title: { ...typography.heading, marginRight: TOUCH_TARGET - spacing.md },
  description: { ...typography.detail, lineHeight: 20 },
  note: { ...typography.detail, color: colors.text, lineHeight: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  error: typography.error,
  delete: { position: 'absolute', top: 0, right: spacing.xs },
});
