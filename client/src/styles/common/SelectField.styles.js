import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  fixed: { borderColor: colors.ground, backgroundColor: colors.ground },
  value: { ...typography.strong, flex: 1 },
  prompt: { color: colors.primary },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.primaryTint },
});
