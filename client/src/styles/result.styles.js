import { StyleSheet } from 'react-native';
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

export const lookupProgressStyles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginBottom: spacing.md,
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  navigate: { flexGrow: 8, minHeight: 56 },
  others: { flexGrow: 1, flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  label: { ...typography.chip, color: colors.primary },
});

export const resultSheetStyles = StyleSheet.create({
  container: { maxWidth: CONTENT_WIDTH, marginHorizontal: 'auto' },
  background: {
    ...softShadow,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  details: { gap: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
});

export const searchedPointPanelStyles = StyleSheet.create({
  panel: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
  words: { gap: 1 },
  piece: { ...typography.strong, fontSize: 15 },
  coordinates: typography.detail,
  navigate: { justifyContent: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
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
  countyAndState: { ...typography.strong, flex: 1, fontSize: 15 },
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
