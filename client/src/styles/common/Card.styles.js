import { StyleSheet } from 'react-native';
import { colors, radii, softShadow, spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: {
    ...softShadow,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
