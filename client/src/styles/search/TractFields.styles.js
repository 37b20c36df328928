import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: 10 },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
  reading: { ...typography.heading, color: colors.primary, textAlign: 'center' },
  hint: typography.detail,
});
