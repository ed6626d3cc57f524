import React, {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from './tokens';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext(lightTheme);

type ThemeProviderProps = {appearance: Appearance; children: ReactNode};

export function ThemeProvider({appearance, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet for each theme and returns a hook that selects it. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
