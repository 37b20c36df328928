import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, gap: 2 },
});
