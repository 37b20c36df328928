import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const offlineScreenStyles = StyleSheet.create({
  explanation: { ...typography.body, color: colors.detail, lineHeight: 22 },
  list: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
});

export const packRowStyles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1, gap: 2, paddingRight: spacing.xs },
  name: typography.strong,
  status: typography.detail,
  ready: { color: colors.success },
  error: typography.error,
  track: { height: 4, marginTop: 2, borderRadius: radii.pill, backgroundColor: colors.divider },
  done: { height: 4, borderRadius: radii.pill, backgroundColor: colors.primary },
});

export const downloadOfferStyles = StyleSheet.create({
  offer: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { ...typography.label, color: colors.primary, flex: 1 },
});
