import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  words: { flex: 1, gap: 6 },
  stress: { fontWeight: '800' },
  missing: typography.strong,
  hint: typography.detail,
});
