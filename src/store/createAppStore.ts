import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {api} from '../api/tags';
import {createSerialQueue} from '../utils/serialQueue';
import type {StoreDependencies, StoreOptions} from './dependencies';
import {createRootReducer} from './rootReducer';

export function createAppStore(options: StoreOptions) {
  const dependencies: StoreDependencies = {
    ...options,
    outboxLock: createSerialQueue(),
  };
  return configureStore({
    reducer: createRootReducer(options.deviceServices.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks traverse every cached card on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
