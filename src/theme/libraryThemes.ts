import type {Theme as NavigationTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from './tokens';

const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '500'},
  bold: {fontFamily: 'System', fontWeight: '700'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
};

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.success,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.successContainer,
      onTertiaryContainer: colors.success,
      error: colors.error,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
