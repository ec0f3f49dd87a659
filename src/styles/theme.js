import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';

import { colors } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: colors.accentLight,
    secondary: colors.accent,
    onSecondary: colors.onAccent,
    secondaryContainer: colors.accentTint,
    onSecondaryContainer: colors.accentLight,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.surfaceControl,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.textSecondary,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surfaceRaised,
      level3: colors.surfaceRaised,
      level4: colors.surfaceControl,
      level5: colors.surfaceControl,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};
