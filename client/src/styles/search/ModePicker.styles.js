import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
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
