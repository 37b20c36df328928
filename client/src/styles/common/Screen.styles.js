import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  scrolled: { flexGrow: 1, paddingBottom: spacing.lg },
  header: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { ...typography.title, flex: 1 },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
});
