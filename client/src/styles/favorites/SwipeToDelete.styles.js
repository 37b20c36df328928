import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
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
