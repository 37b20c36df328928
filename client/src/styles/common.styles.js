import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const bannerStyles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },

  text: { ...typography.detail, flex: 1, fontWeight: '500' },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actionLabel: { ...typography.strong, fontWeight: '700', textDecorationLine: 'underline' },
});

export const emptyStateStyles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  badge: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { ...typography.body, color: colors.detail, textAlign: 'center', maxWidth: 300 },
});

export const factChipStyles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
  label: { ...typography.chip, flexShrink: 1 },
});

export const screenStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  scrolled: { flexGrow: 1, paddingBottom: spacing.lg },
  header: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headerWithBack: { gap: spacing.xs },
  back: { marginLeft: -spacing.md },
  title: { ...typography.title, flex: 1 },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
});

export const choiceDialogStyles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.card,
  },
  // Paper's dialog has already put a margin above.
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  title: typography.title,
  message: { ...typography.body, lineHeight: 23, marginBottom: spacing.md },
});
