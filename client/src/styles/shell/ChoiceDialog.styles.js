import { StyleSheet } from 'react-native';
import { radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.card,
  },
  // Paper's dialog has already put a margin above.
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  title: typography.title,
  message: { ...typography.body, lineHeight: 23, marginBottom: spacing.md },
});
