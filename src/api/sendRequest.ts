import type {FetchArgs} from '@reduxjs/toolkit/query';

import type {AppThunk} from '../store/types';
import {baseQuery, type RequestOptions} from './baseQuery';

/**
 * Sends a request outside RTK Query and rejects with an `ApiError`. RTK Query
 * postpones tag invalidation while any of its requests is pending, so a long
 * upload queue would otherwise stop every screen from refreshing.
 * `__tests__/store/apiContract.test.ts` checks the paths against the OpenAPI file.
 */
export function sendRequest<Response>(
  request: FetchArgs,
  signal: AbortSignal,
  options: RequestOptions = {},
): AppThunk<Promise<Response>> {
  return async (dispatch, getState, extra) => {
    const {data, error} = await baseQuery(
      request,
      {
        signal,
        abort: () => undefined,
        dispatch,
        getState,
        extra,
        endpoint: request.url,
        type: 'mutation',
      },
      options,
    );
    if (error) {
      throw error;
    }
    return data as Response;
  };
}

/** RTK Query aborts its own requests when the session ends; this one continues. */
export function sendSessionEndRequest(
  request: FetchArgs,
): AppThunk<Promise<void>> {
  return sendRequest(request, new AbortController().signal, {
    isSessionEnding: true,
  });
}
