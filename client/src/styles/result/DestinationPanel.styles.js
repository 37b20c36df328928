import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';

export const styles = StyleSheet.create({
  panel: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: colors.ground },
  course: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginRight: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  figure: { ...typography.heading, fontVariant: ['tabular-nums'] },
  origin: typography.detail,
  presence: { ...typography.strong, color: colors.success },
});
