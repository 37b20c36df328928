import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: 10 },
  pair: { flexDirection: 'row', gap: spacing.sm },
  state: { flex: 1 },
  meridian: { width: '48%' },
  quarters: { flexDirection: 'row', gap: spacing.xl },
  reading: { ...typography.heading, color: colors.primary, textAlign: 'center' },
  hint: typography.detail,
});
