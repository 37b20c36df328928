import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const choiceItemStyles = StyleSheet.create({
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

export const modePickerStyles = StyleSheet.create({
  picker: {
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: colors.chip,
  },
  row: { flexDirection: 'row', gap: 2 },
  mode: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.primary },
  label: { ...typography.chip, textAlign: 'center' },
});
