import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
  pill: { backgroundColor: colors.surface, borderRadius: radii.pill },
  disabled: { backgroundColor: colors.divider, borderColor: colors.divider },
  label: { ...typography.strong, fontWeight: '700', flexShrink: 1, textAlign: 'center' },
});
