import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
  words: { gap: 1 },
  piece: { ...typography.strong, fontSize: 15 },
  coordinates: typography.detail,
  navigate: { justifyContent: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
});
