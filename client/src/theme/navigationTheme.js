import { DefaultTheme } from '@react-navigation/native';
import { colors } from './colors';

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.ground,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.primary,
  },
};
