import React from 'react';
import {AppProviders} from './AppProviders';
import {NavigationRoot} from './navigation/NavigationRoot';
import {RootNavigator} from './navigation/RootNavigator';
import type {StoreOptions} from './store/dependencies';

/** The entry point supplies `deviceServices` and `apiBaseUrl`. */
export function App(storeOptions: StoreOptions) {
  return (
    <AppProviders {...storeOptions}>
      <NavigationRoot>
        <RootNavigator />
      </NavigationRoot>
    </AppProviders>
  );
}
