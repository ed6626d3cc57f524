import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import type {StoreDependencies} from '../store/dependencies';
import {
  reconnectRequired,
  sessionExpired,
  type SessionState,
} from '../store/sessionSlice';
import {OFFLINE_MESSAGE, UNKNOWN_ERROR_MESSAGE, type ApiError} from './errors';

// Android's HTTP client has no default timeout.
const REQUEST_TIMEOUT_MS = 30_000;

interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string> | null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

function toApiError(error: FetchBaseQueryError): ApiError {
  const unknownError = {
    code: 'unknown',
    message: UNKNOWN_ERROR_MESSAGE,
    fields: {},
  };
  switch (error.status) {
    case 'FETCH_ERROR':
      return {
        status: null,
        code: 'offline',
        message: OFFLINE_MESSAGE,
        fields: {},
      };
    case 'TIMEOUT_ERROR':
      return {
        status: null,
        code: 'timeout',
        message: 'That took too long. Check your connection and try again.',
        fields: {},
      };
    case 'PARSING_ERROR':
    case 'CUSTOM_ERROR':
      return {...unknownError, status: null};
    default:
      return isErrorBody(error.data)
        ? {
            status: error.status,
            code: error.data.code,
            message: error.data.message,
            fields: error.data.fields ?? {},
          }
        : {...unknownError, status: error.status};
  }
}

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  ApiError
> = async (request, queryApi, options) => {
  const {apiBaseUrl, fetchFn} = queryApi.extra as StoreDependencies;
  const getToken = () =>
    (queryApi.getState() as {session: SessionState}).session.token;
  const token = getToken();

  const result = await fetchBaseQuery({
    baseUrl: apiBaseUrl,
    fetchFn,
    timeout: REQUEST_TIMEOUT_MS,
    // Parses JSON bodies and returns others, such as the CSV export, as text.
    responseHandler: 'content-type',
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  })(request, queryApi, options);

  // A response to an earlier session must not reach the current user's state.
  if (token !== null && token !== getToken()) {
    return {
      error: {
        status: null,
        code: 'session_changed',
        message: 'Sign in again to continue.',
        fields: {},
      },
    };
  }
  if (!result.error) {
    return {data: result.data};
  }
  const error = toApiError(result.error);
  if (error.status === 401 && token !== null) {
    queryApi.dispatch(
      error.code === 'reauth' ? reconnectRequired() : sessionExpired(),
    );
  }
  return {error};
};
