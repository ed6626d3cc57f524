import {addListener} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';

import {api} from '../api/tags';
import type {Unsubscribe} from '../services/types';
import type {AppStore} from './createAppStore';
import type {StoreOptions} from './dependencies';
import {networkStatusChanged} from './networkSlice';
import {ignoreCacheFailure} from './offlineCache/cacheStorage';
import {deleteOrphanedPhotos} from './outbox/persistence';
import {eraseCachedData, restoreUserData} from './sessionActions';
import {sessionExpired} from './sessionSlice';
import {startSessionTasks} from './sessionTasks';

/** Loads the stored session, and that user's outbox and cached cards. */
export async function restoreStore(store: AppStore): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  const {userId} = store.getState().session;
  if (userId !== null) {
    await store.dispatch(restoreUserData(userId));
  }
  await store.dispatch(deleteOrphanedPhotos());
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

  const stopExpiryListener = store.dispatch(
    addListener({
      actionCreator: sessionExpired,
      effect: () => store.dispatch(eraseCachedData()).catch(ignoreCacheFailure),
    }),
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
    stopExpiryListener();
    stopSessionTasks?.();
    store.dispatch(api.util.resetApiState());
  };
}
