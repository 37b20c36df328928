import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';

export const CONTROLS_HEIGHT = TOUCH_TARGET + 2 * spacing.md;

export const styles = StyleSheet.create({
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
