import type {FetchArgs} from '@reduxjs/toolkit/query';

import type {AppThunk} from '../store/types';
import {baseQuery} from './baseQuery';

/**
 * Sends a request outside RTK Query and rejects with an `ApiError`. RTK Query
 * postpones tag invalidation while any of its requests is pending, so a long
 * upload queue would otherwise stop every screen from refreshing.
 */
export function sendRequest<Response>(
  request: FetchArgs,
  signal: AbortSignal,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState, extra) => {
    // `signal` outlives many requests, and baseQuery never removes its listener.
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (signal.aborted) {
      abort();
    }
    signal.addEventListener('abort', abort);
    const result = await baseQuery(
      request,
      {
        signal: controller.signal,
        abort,
        dispatch,
        getState,
        extra,
        endpoint: request.url,
        type: 'mutation',
      },
      {},
    );
    signal.removeEventListener('abort', abort);
    if (result.error) {
      throw result.error;
    }
    return result.data as Response;
  };
}
