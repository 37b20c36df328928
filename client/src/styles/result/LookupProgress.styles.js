import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginBottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
  },
  spinner: { paddingHorizontal: spacing.md },
  message: { flex: 1 },
  text: typography.strong,
});
