import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  pin: { minHeight: TOUCH_TARGET, alignItems: 'center' },
  bubble: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  estimatedBubble: { borderColor: colors.notice, backgroundColor: colors.noticeGround },
  label: { ...typography.chip, flexShrink: 1, fontWeight: '700', color: colors.onPrimary },
  caption: { fontSize: 12 },
  estimatedLabel: { color: colors.notice },
  stem: { flexGrow: 1, width: 2, minHeight: 16, backgroundColor: colors.primary },
  estimatedStem: { backgroundColor: colors.notice },
});
