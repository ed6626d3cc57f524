import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';

import {OFFLINE_MESSAGE, UNKNOWN_ERROR_MESSAGE, type ApiError} from './errors';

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

export function toApiError(error: FetchBaseQueryError): ApiError {
  if (error.status === 'FETCH_ERROR') {
    return {
      status: null,
      code: 'offline',
      message: OFFLINE_MESSAGE,
      fields: {},
    };
  }
  const status = typeof error.status === 'number' ? error.status : null;
  if (isErrorBody(error.data)) {
    const {code, message, fields} = error.data;
    return {status, code, message, fields: fields ?? {}};
  }
  return {status, code: 'unknown', message: UNKNOWN_ERROR_MESSAGE, fields: {}};
}
