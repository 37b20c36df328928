import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const swipeToDeleteStyles = StyleSheet.create({
  frame: { marginBottom: spacing.md, borderRadius: radii.card },
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  backdropLabel: { ...typography.strong, color: colors.onPrimary },
});

export const favoriteRowStyles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg },
  title: { ...typography.heading, marginRight: TOUCH_TARGET - spacing.md },
  description: { ...typography.detail, lineHeight: 20 },
  note: { ...typography.detail, color: colors.text, lineHeight: 20 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  synced: { marginLeft: 'auto' },
  error: typography.error,
  delete: { position: 'absolute', top: 0, right: spacing.xs },
});

export const offerStyles = StyleSheet.create({
  offer: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.noticeGround,
  },
  reason: { ...typography.detail, color: colors.notice },
  text: typography.body,
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
