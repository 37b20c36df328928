import { StyleSheet } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const crosshairStyles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // The white edges keep it visible on satellite pictures.
  ring: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.text,
    boxShadow: `0px 0px 0px 1px ${colors.surface}`,
  },
  hair: {
    position: 'absolute',
    backgroundColor: colors.text,
    boxShadow: `0px 0px 0px 1px ${colors.surface}`,
  },
  north: { width: 2, height: 20, transform: [{ translateY: -20 }] },
  south: { width: 2, height: 20, transform: [{ translateY: 20 }] },
  east: { width: 20, height: 2, transform: [{ translateX: 20 }] },
  west: { width: 20, height: 2, transform: [{ translateX: -20 }] },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});

export const CONTROLS_HEIGHT = TOUCH_TARGET + 2 * spacing.md;

export const mapControlsStyles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  tools: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
});

export const mapPinStyles = StyleSheet.create({
  pin: { minHeight: TOUCH_TARGET, alignItems: 'center' },
  bubble: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  estimatedBubble: { borderColor: colors.notice, backgroundColor: colors.noticeGround },
  label: { ...typography.chip, flexShrink: 1, fontWeight: '700', color: colors.onPrimary },
  caption: { fontSize: 12 },
  estimatedLabel: { color: colors.notice },
  stem: { flexGrow: 1, width: 2, minHeight: 16, backgroundColor: colors.primary },
  estimatedStem: { backgroundColor: colors.notice },
});

export const mapKitStyles = StyleSheet.create({
  // The zIndex keeps Leaflet's panes under whatever floats on the map.
  map: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 0,
    backgroundColor: colors.mapGround,
  },
  webMark: { position: 'absolute', width: 'max-content' },
  center: { transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  bottom: { transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
});

export const leafletStyle = { height: '100%', background: colors.mapGround, outlineOffset: -2 };

export const markStyles = StyleSheet.create({
  sectionNumber: {
    ...typography.strong,
    color: colors.primary,
    paddingHorizontal: 3,
    borderRadius: radii.chip,
    overflow: 'hidden',
    backgroundColor: colors.mapGround,
  },

  countyName: { fontSize: 12, fontWeight: '500', color: colors.detail },
  stateName: {
    ...typography.chip,
    fontWeight: '700',
    color: colors.primary,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  destination: { width: 14, height: 14, borderWidth: 2, backgroundColor: colors.primary },
  searched: { borderWidth: 5, borderColor: colors.text, backgroundColor: colors.surface },
  position: { backgroundColor: colors.position },
});
