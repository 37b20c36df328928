import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  short: { minHeight: 68, maxHeight: 150 },
  tall: { minHeight: 124, maxHeight: 150 },
  tools: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.sm },
});
