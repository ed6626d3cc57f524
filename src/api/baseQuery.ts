import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
} from '@reduxjs/toolkit/query';

import type {StoreDependencies} from '../store/dependencies';
import {
  reconnectRequired,
  sessionExpired,
  type SessionState,
} from '../store/sessionSlice';
import type {ApiError} from './errors';
import {toApiError} from './toApiError';

// Android's HTTP client has no default timeout. The server takes about 40 s to
// report that eBay has stalled.
export const REQUEST_TIMEOUT_MS = 60_000;

const TIMEOUT_ERROR: ApiError = {
  status: null,
  code: 'timeout',
  message: 'That took too long. Check your connection and try again.',
  fields: {},
};

const SESSION_CHANGED_ERROR: ApiError = {
  status: null,
  code: 'session_changed',
  message: 'Sign in again to continue.',
  fields: {},
};

export interface RequestOptions {
  /** The request ends the session, so its response is accepted after the end. */
  isSessionEnding?: boolean;
}

/**
 * Replaces the `timeout` option of `fetchBaseQuery`. That option recognises a
 * timeout by the abort reason, which React Native's AbortController discards.
 */
async function fetchWithTimeout(
  {timeout = REQUEST_TIMEOUT_MS, ...request}: FetchArgs,
  queryApi: BaseQueryApi,
  token: string | null,
): Promise<{data?: unknown; error?: ApiError}> {
  const {apiBaseUrl, fetchFn} = queryApi.extra as StoreDependencies;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeout);
  queryApi.signal.addEventListener('abort', abortRequest);
  if (queryApi.signal.aborted) {
    abortRequest();
  }

  try {
    const {data, error} = await fetchBaseQuery({
      baseUrl: apiBaseUrl,
      fetchFn,
      // Parses JSON bodies and returns others, such as the CSV export, as text.
      responseHandler: 'content-type',
      prepareHeaders(headers) {
        if (token) {
          headers.set('Authorization', `Bearer ${token}`);
        }
      },
    })(request, {...queryApi, signal: controller.signal}, {});
    const hasTimedOut = controller.signal.aborted && !queryApi.signal.aborted;
    return {
      data,
      error: error && (hasTimedOut ? TIMEOUT_ERROR : toApiError(error)),
    };
  } finally {
    clearTimeout(timer);
    queryApi.signal.removeEventListener('abort', abortRequest);
  }
}

export const baseQuery: BaseQueryFn<
  FetchArgs,
  unknown,
  ApiError,
  RequestOptions
> = async (request, queryApi, {isSessionEnding} = {}) => {
  const getToken = () =>
    (queryApi.getState() as {session: SessionState}).session.token;
  const token = getToken();
  const {data, error} = await fetchWithTimeout(request, queryApi, token);

  // A response to an earlier session must not reach the current user's state.
  const hasSessionChanged = token !== null && token !== getToken();
  if (hasSessionChanged && (error || !isSessionEnding)) {
    return {error: SESSION_CHANGED_ERROR};
  }
  if (error?.status === 401 && token !== null) {
    queryApi.dispatch(
      error.code === 'reauth' ? reconnectRequired() : sessionExpired(),
    );
  }
  return error ? {error} : {data};
};
