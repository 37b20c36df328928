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

export const actionButtonStyles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
  pill: { backgroundColor: colors.surface, borderRadius: radii.pill },
  disabled: { backgroundColor: colors.divider, borderColor: colors.divider },
  label: { ...typography.strong, fontWeight: '700', flexShrink: 1, textAlign: 'center' },
});

export const choiceRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { ...typography.strong, textAlign: 'center' },
  checkedLabel: { color: colors.onPrimary },
});

export const quietChoiceRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.chip },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.surface },
  label: { ...typography.label, color: colors.text, textAlign: 'center' },
  checkedLabel: { color: colors.primary },
});

export const pickerPanelStyles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', alignItems: 'center', padding: spacing.sm },
  stageAtTop: { justifyContent: 'flex-start' },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '94%',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dialog: { flexShrink: 1, gap: spacing.xs, padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  title: { ...typography.title, flex: 1 },
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});

export const roundButtonStyles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: {
    ...softShadow,
    backgroundColor: colors.surface,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
});

export const selectFieldStyles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  fixed: { borderColor: colors.ground, backgroundColor: colors.ground },
  value: { ...typography.strong, flex: 1 },
  prompt: { color: colors.primary },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.primaryTint },
});

export const textFieldStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.error,
    outlineColor: colors.error,
    backgroundColor: colors.errorGround,
  },
});
