import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET, typography } from '../theme';

export const sectionDiagramStyles = StyleSheet.create({
  quarter: { position: 'absolute', width: '50%', height: '50%' },
  quarterName: { ...typography.label, position: 'absolute', padding: 10, color: colors.primary },
  // Places a quarter in the section, and its name in its outer corner, clear of most shading.
  NW: { top: 0, left: 0 },
  NE: { top: 0, right: 0 },
  SW: { bottom: 0, left: 0 },
  SE: { bottom: 0, right: 0 },
});

export const townshipDiagramStyles = StyleSheet.create({
  // Eight cells reach a thumb's width only by running out to the screen's edges.
  diagram: { marginHorizontal: -spacing.md },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0.5,
    borderColor: colors.sectionLine,
  },
  beyond: { borderColor: colors.divider, backgroundColor: colors.ground },
  empty: { borderColor: colors.transparent, backgroundColor: colors.transparent },
  townshipLine: {
    position: 'absolute',
    top: '12.5%',
    right: '12.5%',
    bottom: '12.5%',
    left: '12.5%',
    borderWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  beyondNumber: { color: colors.detail },
  current: { backgroundColor: colors.primary },
  number: typography.body,
  currentNumber: { fontWeight: '700', color: colors.onPrimary },
});
