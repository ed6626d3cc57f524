import type {ApiError} from '../../api/errors';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_INTERNAL_ERROR_COUNT = 6;
// These say nothing about the request itself. 401 waits for the next sign-in.
const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];

/** `internalErrorCount` counts the item's HTTP 500 responses, `error` included. */
export function isRetryable(
  error: ApiError,
  internalErrorCount: number,
): boolean {
  if (error.status === null || TRANSIENT_STATUSES.includes(error.status)) {
    return true;
  }
  // A request that always crashes the server must not hold a slot for ever.
  return error.status >= 500 && internalErrorCount < MAX_INTERNAL_ERROR_COUNT;
}

/** Exponential backoff, with jitter of up to half the delay. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
