import {AppState} from 'react-native';

import {sendRequest} from '../api/sendRequest';
import type {AppStore} from './createAppStore';
import type {Refresher} from './refresher';

export const SALES_SYNC_INTERVAL_MS = 15 * 60_000;
// Switching between apps must not use up the server's rate limit.
const MIN_SYNC_GAP_MS = 60_000;
const SYNC_TIMEOUT_MS = 120_000;

/**
 * Fetches orders when the app opens, and every 15 minutes in the foreground.
 * Returns a function that syncs now, unless that has just been done.
 */
export function startSalesSync(
  store: AppStore,
  refresher: Refresher,
  signal: AbortSignal,
): () => void {
  let lastSyncTimeMs = -Infinity;

  function syncSales() {
    const isTooSoon = Date.now() - lastSyncTimeMs < MIN_SYNC_GAP_MS;
    if (isTooSoon || AppState.currentState === 'background') {
      return;
    }
    lastSyncTimeMs = Date.now();
    const request = {
      url: '/sales/sync',
      method: 'POST',
      timeout: SYNC_TIMEOUT_MS,
    };
    store.dispatch(sendRequest(request, signal)).then(
      () => refresher.invalidateTags(['Sales']),
      // The Dashboard shows when the last sync succeeded.
      () => (lastSyncTimeMs = -Infinity),
    );
  }

  const timer = setInterval(syncSales, SALES_SYNC_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(timer));
  syncSales();
  return syncSales;
}
