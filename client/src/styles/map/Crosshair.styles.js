import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme';

export const styles = StyleSheet.create({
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
