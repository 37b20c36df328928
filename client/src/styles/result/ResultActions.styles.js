import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  navigate: { flexGrow: 8, minHeight: 56 },
  others: { flexGrow: 1, flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  label: { ...typography.chip, color: colors.primary },
});
