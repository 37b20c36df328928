import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  title: { ...typography.title, textAlign: 'center', marginTop: spacing.sm },
  explanation: {
    ...typography.body,
    color: colors.detail,
    textAlign: 'center',
    lineHeight: 23,
    maxWidth: 300,
  },
});
