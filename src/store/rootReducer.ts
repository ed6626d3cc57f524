import {combineReducers} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';

import {api} from '../api/tags';
import type {KeyValueStorage} from '../services/types';
import {appearanceSlice} from './appearanceSlice';
import {cardsSlice} from './cardsSlice';
import {networkSlice} from './networkSlice';
import {outboxSlice} from './outbox/outboxSlice';
import {sessionSlice} from './sessionSlice';
import {SETTINGS_KEY_PREFIX, STORAGE_FORMAT_VERSION} from './storageKeys';

export function createRootReducer(storage: KeyValueStorage) {
  const persistConfig = {
    storage,
    keyPrefix: SETTINGS_KEY_PREFIX,
    version: STORAGE_FORMAT_VERSION,
    // With a timeout, a slow read makes redux-persist overwrite the stored state.
    timeout: 0,
  };
  return combineReducers({
    session: persistReducer(
      {...persistConfig, key: 'session', whitelist: ['token', 'userId']},
      sessionSlice.reducer,
    ),
    appearance: persistReducer(
      {...persistConfig, key: 'appearance'},
      appearanceSlice.reducer,
    ),
    network: networkSlice.reducer,
    cards: cardsSlice.reducer,
    outbox: outboxSlice.reducer,
    [api.reducerPath]: api.reducer,
  });
}
