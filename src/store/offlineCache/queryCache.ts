import {addListener, type UnknownAction} from '@reduxjs/toolkit';

import {api} from '../../api/tags';
import type {KeyValueStorage} from '../../services/types';
import {createSerialQueue} from '../../utils/serialQueue';
import type {AppStore} from '../createAppStore';
import {readJson} from '../jsonStorage';
import {getCacheKeyPrefix} from '../storageKeys';
import {ignoreCacheFailure, writeCacheValue} from './cacheStorage';

export const MAX_RESULTS_PER_ENDPOINT = 20;
const QUERY_ACTION_PREFIX = `${api.reducerPath}/executeQuery/`;

// The card cache already holds everything that `loadCards` reads, and a stored
// preview must not be offered for confirmation.
const UNCACHED_ENDPOINTS = [
  'loadCards',
  'loadPublishPreview',
  'loadMarkdownPreview',
];

interface QueryRequest {
  endpointName: string;
  queryCacheKey: string;
  originalArgs?: {q?: string};
}

interface QueryAction extends UnknownAction {
  meta: {arg: QueryRequest};
  payload: unknown;
}

function isQueryAction(action: UnknownAction): action is QueryAction {
  return action.type.startsWith(QUERY_ACTION_PREFIX);
}

/** Searches would evict the results that screens open with. */
function isCacheable({endpointName, originalArgs}: QueryRequest): boolean {
  return !UNCACHED_ENDPOINTS.includes(endpointName) && !originalArgs?.q;
}

/**
 * Stores each query's latest result, and shows it while the query runs with no
 * data in memory. If that request fails, the hook has both `data` and `error`.
 */
export function startQueryCache(
  store: AppStore,
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): void {
  const keyPrefix = getCacheKeyPrefix(userId);
  const writeQueue = createSerialQueue();
  const getResultKey = (request: QueryRequest) =>
    `${keyPrefix}results/${request.queryCacheKey}`;
  const hasData = (request: QueryRequest) =>
    store.getState().api.queries[request.queryCacheKey]?.data !== undefined;

  async function restoreResult(request: QueryRequest) {
    const value = await readJson(storage, getResultKey(request));
    if (value !== undefined && !hasData(request) && !signal.aborted) {
      // A patch, unlike an upsert, leaves the running request in place.
      store.dispatch(
        api.util.patchQueryData(
          request.endpointName as never,
          request.originalArgs as never,
          [{op: 'replace', path: [], value}],
        ),
      );
    }
  }

  async function storeResult(request: QueryRequest, result: unknown) {
    const indexKey = `${keyPrefix}index/${request.endpointName}`;
    const resultKey = getResultKey(request);
    const olderKeys = (await readJson<string[]>(storage, indexKey)) ?? [];
    if (signal.aborted) {
      return;
    }
    const keys = [resultKey, ...olderKeys.filter(key => key !== resultKey)];
    const evictedKeys = keys.splice(MAX_RESULTS_PER_ENDPOINT);
    await Promise.all([
      writeCacheValue(storage, indexKey, keys),
      writeCacheValue(storage, resultKey, result),
      ...evictedKeys.map(key => storage.removeItem(key)),
    ]);
  }

  function handleQueryAction({type, meta, payload}: QueryAction) {
    const request = meta.arg;
    if (!isCacheable(request)) {
      return;
    }
    if (type.endsWith('/pending') && !hasData(request)) {
      restoreResult(request).catch(ignoreCacheFailure);
    }
    // A text result is a download, such as the CSV export.
    if (type.endsWith('/fulfilled') && typeof payload === 'object') {
      writeQueue(() => storeResult(request, payload)).catch(ignoreCacheFailure);
    }
  }

  const unsubscribe = store.dispatch(
    addListener({matcher: isQueryAction, effect: handleQueryAction}),
  );
  signal.addEventListener('abort', () => unsubscribe());
}
