import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import React, {useMemo, type ReactNode, type Ref} from 'react';
import {PaperProvider} from 'react-native-paper';
import {ConfirmProvider, SnackbarProvider} from '../components';
import {useDeviceServices} from '../services/DeviceServicesContext';
import {useTheme} from '../theme';
import {createNavigationTheme, createPaperTheme} from '../theme/libraryThemes';
import {createLinking} from './linking';
import type {RootStackParamList} from './types';

type NavigationRootProps = {
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  children: ReactNode;
};

/** The navigation container, with dialogs and the snackbar above every screen. */
export function NavigationRoot({
  children,
  ...containerProps
}: NavigationRootProps) {
  const theme = useTheme();
  const {links} = useDeviceServices();
  const linking = useMemo(() => createLinking(links), [links]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <NavigationContainer
      {...containerProps}
      linking={linking}
      theme={navigationTheme}>
      <PaperProvider theme={paperTheme}>
        <ConfirmProvider>
          <SnackbarProvider>{children}</SnackbarProvider>
        </ConfirmProvider>
      </PaperProvider>
    </NavigationContainer>
  );
}
