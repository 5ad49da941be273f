import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.raised,
    onPrimaryContainer: colors.text,
    secondary: colors.secondary,
    secondaryContainer: colors.raised,
    onSecondaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.sheet,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.strongBorder,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.sheet,
      level2: colors.sheet,
      level3: colors.sheet,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};
