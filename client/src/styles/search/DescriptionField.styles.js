import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  short: { minHeight: 88, maxHeight: 150 },
  tall: { minHeight: 128, maxHeight: 150 },
  tools: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  label: { ...typography.label, flex: 1 },
});
