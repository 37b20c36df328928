import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET, typography } from '../../theme';

export const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1, gap: 1, paddingVertical: spacing.sm },
  label: { ...typography.detail, fontSize: 13 },
  value: { ...typography.body, fontWeight: '500', fontVariant: ['tabular-nums'] },
});
