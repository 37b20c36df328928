import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, softShadow, spacing } from '../../theme';

export const styles = StyleSheet.create({
  container: { maxWidth: CONTENT_WIDTH, marginHorizontal: 'auto' },
  background: {
    ...softShadow,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  details: { gap: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});
