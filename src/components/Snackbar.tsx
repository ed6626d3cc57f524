import React, {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {radii} from '../theme';
import type {Action} from './EmptyState';
import {Text} from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 6000;

type SnackbarOptions = {
  message: string;
  /** Usually Undo. */
  action?: Action;
};

type ShowSnackbar = (options: SnackbarOptions) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({children}: {children: ReactNode}) {
  const [current, setCurrent] = useState<SnackbarOptions & {key: number}>();

  const showSnackbar = useCallback<ShowSnackbar>(options => {
    setCurrent(previous => ({...options, key: (previous?.key ?? 0) + 1}));
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  const dismissSnackbar = (key: number) => {
    setCurrent(latest => (latest?.key === key ? undefined : latest));
  };

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {current && (
        <Snackbar
          key={current.key}
          visible
          duration={current.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => dismissSnackbar(current.key)}
          action={current.action}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}>
          <Text color="onInverseSurface">{current.message}</Text>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}

const styles = StyleSheet.create({
  // The offset clears the tab bar and a screen's action bar.
  wrapper: {bottom: 76},
  snackbar: {marginHorizontal: 16, borderRadius: radii.md},
});
