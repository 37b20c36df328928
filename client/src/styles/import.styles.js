import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../theme';

export const importStyles = StyleSheet.create({
  heading: typography.heading,
  body: { ...typography.body, lineHeight: 22 },
  strong: typography.strong,
  detail: { ...typography.detail, lineHeight: 20 },
  error: { ...typography.error, lineHeight: 20 },
  notice: { ...typography.detail, color: colors.notice, lineHeight: 20 },
  stack: { gap: spacing.sm },
  lines: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  rowText: { minHeight: 72 },
  stale: { opacity: 0.5 },
  track: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});
