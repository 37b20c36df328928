import { Platform, StyleSheet } from 'react-native';
import {
  colors,
  CONTENT_WIDTH,
  radii,
  softShadow,
  spacing,
  TOUCH_TARGET,
  typography,
} from '../theme';

export const destinationPanelStyles = StyleSheet.create({
  panel: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: colors.ground },
  lower: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  course: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  prompt: { ...typography.label, flex: 1 },
  figure: { ...typography.heading, fontVariant: ['tabular-nums'] },
  origin: typography.detail,
  presence: { ...typography.label, color: colors.success },
});

export const lookupProgressStyles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    // Clear of Navigate, which a stray tap on the map must not take away.
    marginBottom: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
  },
  spinner: { paddingHorizontal: spacing.md },
  message: { flex: 1 },
  text: typography.strong,
});

export const resultActionsStyles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  navigate: { flexGrow: 8, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
  others: { flexGrow: 1, flexDirection: 'row', marginRight: -spacing.md },
  action: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  label: { ...typography.chip, fontSize: 12, color: colors.primary },
});

export const resultSheetStyles = StyleSheet.create({
  container: {
    maxWidth: CONTENT_WIDTH,
    marginHorizontal: 'auto',
    // A browser scrolls a box that only hides its overflow, which would drag the sheet off its stop.
    ...Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } }),
  },
  background: {
    ...softShadow,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  group: { gap: spacing.sm },
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  actions: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  overContent: softShadow,
});

export const sheetHandleStyles = StyleSheet.create({
  handle: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 18,
    paddingBottom: 6,
  },
  heading: { ...typography.strong, flex: 1, fontSize: 15 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  hintLabel: { ...typography.label, color: colors.primary },
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    borderRadius: radii.card,
  },
  grabber: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});

export const tractRowStyles = StyleSheet.create({
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  failedNumber: { backgroundColor: colors.detail },
  digits: { ...typography.label, color: colors.onPrimary },
  land: typography.strong,
  detail: typography.detail,
  caution: { ...typography.detail, color: colors.notice },
  reason: typography.error,
});
