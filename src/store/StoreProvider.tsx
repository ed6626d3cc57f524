import React, {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';

import {DeviceServicesProvider} from '../services/DeviceServicesContext';
import type {Unsubscribe} from '../services/types';
import {createAppStore, type AppStore} from './createAppStore';
import type {StoreOptions} from './dependencies';
import {restoreStore, startBackgroundTasks} from './startStore';

type StoreProviderProps = StoreOptions & {children: ReactNode};

/**
 * Provides the device services and the store. Renders nothing until the stored
 * session is loaded, and throws to the nearest error boundary if that fails.
 */
export function StoreProvider({
  apiBaseUrl,
  deviceServices,
  fetchFn,
  children,
}: StoreProviderProps) {
  const [store, setStore] = useState<AppStore>();
  const [restoreError, setRestoreError] = useState<unknown>();

  useEffect(() => {
    const options = {apiBaseUrl, deviceServices, fetchFn};
    const newStore = createAppStore(options);
    let isMounted = true;
    let stopBackgroundTasks: Unsubscribe | undefined;
    restoreStore(newStore).then(() => {
      if (isMounted) {
        stopBackgroundTasks = startBackgroundTasks(newStore, options);
        setStore(newStore);
      }
    }, setRestoreError);
    return () => {
      isMounted = false;
      stopBackgroundTasks?.();
    };
  }, [apiBaseUrl, deviceServices, fetchFn]);

  if (restoreError) {
    throw restoreError;
  }
  if (!store) {
    return null;
  }
  return (
    <DeviceServicesProvider deviceServices={deviceServices}>
      <Provider store={store}>{children}</Provider>
    </DeviceServicesProvider>
  );
}
