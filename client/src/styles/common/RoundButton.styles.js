import { StyleSheet } from 'react-native';
import { colors, radii, softShadow, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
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
