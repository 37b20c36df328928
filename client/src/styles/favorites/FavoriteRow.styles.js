import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../../theme';

const clearOfDelete = { marginRight: TOUCH_TARGET - spacing.md };

export const styles = StyleSheet.create({
  frame: { marginBottom: spacing.md, borderRadius: radii.card },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: { gap: spacing.xs, padding: spacing.lg },
  title: { ...typography.heading, ...clearOfDelete },
  description: { ...typography.detail, ...clearOfDelete, lineHeight: 20 },
  note: { ...typography.detail, color: colors.text, lineHeight: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  error: typography.error,
  delete: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.card + 2,
    backgroundColor: colors.error,
  },
  backdropLabel: { ...typography.strong, color: colors.onPrimary },
});
