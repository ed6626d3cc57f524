import {addListener} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {persistStore} from 'redux-persist';

import {api, TAG_TYPES} from '../api/tags';
import type {Unsubscribe} from '../services/types';
import type {AppStore} from './createAppStore';
import type {StoreOptions} from './dependencies';
import {networkStatusChanged} from './networkSlice';
import {startCardCache} from './offlineCache/cardCache';
import {startQueryCache} from './offlineCache/queryCache';
import {deleteOrphanedPhotos} from './outbox/persistence';
import {startOutboxProcessor} from './outbox/processor';
import {createRefresher} from './refresher';
import {startSalesSync} from './salesSync';
import {restoreUserData} from './sessionActions';
import {reconnectRequired} from './sessionSlice';

/** Loads the stored session, and that user's outbox and cached cards. */
export async function restoreStore(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  const {userId} = store.getState().session;
  if (userId !== null) {
    await store.dispatch(restoreUserData(userId));
  }
  await store.dispatch(deleteOrphanedPhotos());
}

function startSessionTasks(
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

/** Runs the outbox, the caches and live updates whenever a user is signed in. */
export function startBackgroundTasks(
  store: AppStore,
  options: StoreOptions,
): Unsubscribe {
  const stopNetworkListener = options.deviceServices.network.subscribe(
    isOnline => {
      if (isOnline !== store.getState().network.isOnline) {
        store.dispatch(networkStatusChanged(isOnline));
        // What RTK Query's `setupListeners` dispatches for `refetchOnReconnect`.
        const {onOnline, onOffline} = api.internalActions;
        store.dispatch(isOnline ? onOnline() : onOffline());
      }
    },
  );

  let activeToken: string | null = null;
  let stopSessionTasks: Unsubscribe | undefined;
  function handleStateChange() {
    const {token, userId} = store.getState().session;
    if (token === activeToken) {
      return;
    }
    activeToken = token;
    stopSessionTasks?.();
    stopSessionTasks = undefined;
    store.dispatch(api.util.resetApiState());
    if (token !== null && userId !== null) {
      stopSessionTasks = startSessionTasks(store, options, {token, userId});
    }
  }
  const unsubscribe = store.subscribe(handleStateChange);
  handleStateChange();

  return () => {
    unsubscribe();
    stopNetworkListener();
    stopSessionTasks?.();
    store.dispatch(api.util.resetApiState());
  };
}
