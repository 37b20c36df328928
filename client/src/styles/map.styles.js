import { StyleSheet } from 'react-native';
import { colors, CONTENT_WIDTH, radii, spacing, TOUCH_TARGET, typography } from '../theme';

export const mapScreenStyles = StyleSheet.create({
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
  words: { gap: 2 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  heading: typography.title,
  coordinates: { ...typography.body, color: colors.detail, fontVariant: ['tabular-nums'] },
});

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
  caption: { fontSize: 12, color: colors.notice },
  estimatedLabel: { color: colors.notice },
  stem: { flexGrow: 1, width: 2, minHeight: 16, backgroundColor: colors.primary },
  estimatedStem: { backgroundColor: colors.notice },
});

export const BADGE_SIZE = 26;
export const LARGE_BADGE_SIZE = 40;

export const mapBadgeStyles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  large: { minWidth: LARGE_BADGE_SIZE, minHeight: LARGE_BADGE_SIZE },
  text: { ...typography.chip, fontWeight: '700', color: colors.onPrimary },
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

// A ground of its own keeps a label readable over roads and satellite pictures.
const plate = {
  paddingHorizontal: 3,
  borderRadius: radii.chip,
  overflow: 'hidden',
  backgroundColor: colors.surface,
};

export const markStyles = StyleSheet.create({
  sectionNumber: {
    ...typography.strong,
    ...plate,
    color: colors.primary,
    backgroundColor: colors.mapGround,
  },
  townshipLabel: { ...plate, fontSize: 12, fontWeight: '600', color: colors.primary },
  countyName: { ...plate, fontSize: 12, fontWeight: '500', color: colors.detail },
  stateName: { ...typography.chip, ...plate, fontWeight: '700', color: colors.primary },
  beginning: {
    ...plate,
    fontSize: 11,
    fontWeight: '700',
    color: colors.text,
    borderWidth: 1.5,
    borderColor: colors.text,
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
  place: { backgroundColor: colors.primary },
  estimated: { borderColor: colors.notice, backgroundColor: colors.noticeGround },
  position: { backgroundColor: colors.position },
});
