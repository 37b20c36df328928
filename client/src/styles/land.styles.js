import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET, typography } from '../theme';

export const sectionDiagramStyles = StyleSheet.create({
  section: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.surface },
  forty: {
    position: 'absolute',
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  land: { position: 'absolute', backgroundColor: colors.landFill },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  quarter: {
    position: 'absolute',

    borderWidth: 0.5,
    borderColor: colors.primary,
  },
  quarterName: { ...typography.label, position: 'absolute', padding: 6, color: colors.primary },
  // Each name keeps to its outer corner, clear of most of the shading.
  NW: { top: 0, left: 0 },
  NE: { top: 0, right: 0 },
  SW: { bottom: 0, left: 0 },
  SE: { bottom: 0, right: 0 },
  spot: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    marginBottom: -6,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

export const townshipDiagramStyles = StyleSheet.create({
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
