import React, {type ReactNode} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components';
import {useAppearance} from './hooks/useAppearance';
import type {StoreOptions} from './store/dependencies';
import {StoreProvider} from './store/StoreProvider';
import {ThemeProvider, useTheme} from './theme';

type AppProvidersProps = StoreOptions & {children: ReactNode};

/**
 * The outer error boundary catches a failure to read storage. The inner one
 * catches screen errors, and leaves the store and its outbox running.
 */
export function AppProviders({children, ...storeOptions}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider appearance="system">
          <ErrorBoundary>
            <StoreProvider {...storeOptions}>
              <PreferredThemeProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
              </PreferredThemeProvider>
            </StoreProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferredThemeProvider({children}: {children: ReactNode}) {
  const {appearance} = useAppearance();
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({root: {flex: 1}});
