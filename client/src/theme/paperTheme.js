import { MD3LightTheme } from 'react-native-paper';
import { colors } from './colors';

const accent = (name, capitalised) => ({
  [name]: colors.primary,
  [`on${capitalised}`]: colors.onPrimary,
  [`${name}Container`]: colors.primaryTint,
  [`on${capitalised}Container`]: colors.primary,
});

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 3,
  colors: {
    ...MD3LightTheme.colors,
    ...accent('primary', 'Primary'),
    ...accent('secondary', 'Secondary'),
    ...accent('tertiary', 'Tertiary'),
    background: colors.ground,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.chip,
    onSurfaceVariant: colors.detail,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.error,
    errorContainer: colors.errorGround,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.primaryTint,
    backdrop: colors.backdrop,
    // Paper tints raised surfaces purple unless every level is given.
    elevation: {
      level0: colors.transparent,
      ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.surface])),
    },
  },
};
