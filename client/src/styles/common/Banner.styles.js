import { StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },

  text: { ...typography.detail, flex: 1, fontWeight: '500' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { ...typography.strong, fontWeight: '700', textDecorationLine: 'underline' },
});
