import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const mapPickScreenStyles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: CONTENT_WIDTH },
  reading: { flexDirection: 'row', gap: spacing.sm },
  words: { gap: 2 },
  heading: { ...typography.title, flex: 1 },
  coordinates: { ...typography.body, color: colors.detail, fontVariant: ['tabular-nums'] },
});

export const choiceItemStyles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: { flex: 1, gap: 2 },
});

export const modePickerStyles = StyleSheet.create({
  picker: {
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control + spacing.xs,
    backgroundColor: colors.chip,
  },
  row: { flexDirection: 'row', gap: 2 },
  mode: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.primary },
  label: { ...typography.chip, textAlign: 'center' },
});
