import {addListener} from '@reduxjs/toolkit';
import {AppState} from 'react-native';

import {api, TAG_TYPES} from '../api/tags';
import type {Unsubscribe} from '../services/types';
import type {AppStore} from './createAppStore';
import type {StoreOptions} from './dependencies';
import {startCardCache} from './offlineCache/cardCache';
import {startQueryCache} from './offlineCache/queryCache';
import {startOutboxProcessor} from './outbox/processor';
import {createRefresher} from './refresher';
import {startSalesSync} from './salesSync';
import {reconnectRequired} from './sessionSlice';

/** Starts one session's outbox, caches, sales sync and live updates. */
export function startSessionTasks(
  store: AppStore,
  {apiBaseUrl, deviceServices}: StoreOptions,
  {token, userId}: {token: string; userId: string},
): Unsubscribe {
  const {storage, photoFiles, liveUpdates} = deviceServices;
  const controller = new AbortController();
  const {signal} = controller;

  startCardCache(store, storage, userId, signal);
  startQueryCache(store, storage, userId, signal);
  // Keeps the profile loaded until the session's end resets the API state.
  store.dispatch(api.endpoints.getMe.initiate());
  const refresher = createRefresher(store, signal);
  const processor = startOutboxProcessor(store, {
    dispatch: store.dispatch,
    photoFiles,
    refresher,
    signal,
  });
  const syncSales = startSalesSync(store, refresher, signal);
  function resumeWork() {
    processor.retryNow();
    syncSales();
  }
  const stopLiveUpdates = liveUpdates.subscribe({
    url: apiBaseUrl,
    token,
    onChange: refresher.handleChangeEvent,
    onConnect() {
      // Events sent while disconnected are lost.
      refresher.invalidateTags(TAG_TYPES);
      resumeWork();
    },
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      resumeWork();
    }
  });
  const stopReauthListener = store.dispatch(
    addListener({
      actionCreator: reconnectRequired,
      effect: () => refresher.invalidateTags(['User']),
    }),
  );

  return () => {
    controller.abort();
    stopLiveUpdates();
    stopReauthListener();
    appStateSubscription.remove();
  };
}
