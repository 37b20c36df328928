import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  township: {
    width: '100%',
    maxWidth: 340,
    gap: 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.sectionLine,
  },
  row: { flexDirection: 'row', gap: 1 },
  cell: {
    flex: 1,
    aspectRatio: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  current: { backgroundColor: colors.primary },
  number: typography.body,
  currentNumber: { fontWeight: '700', color: colors.onPrimary },
});
