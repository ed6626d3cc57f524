export const OFFLINE_MESSAGE = "You're offline";
export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** The error of every failed request. `message` is written for the seller. */
export interface ApiError {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's error code, or `offline`, `timeout` or `unknown`. */
  code: string;
  message: string;
  /** Validation messages by field name. */
  fields: Record<string, string>;
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'message' in error &&
    'fields' in error
  );
}

/** Returns a seller-readable message for any query, mutation or thrown error. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : UNKNOWN_ERROR_MESSAGE;
}

export function getErrorCode(error: unknown): string | undefined {
  return isApiError(error) ? error.code : undefined;
}

export function getFieldErrors(error: unknown): Record<string, string> {
  return isApiError(error) ? error.fields : {};
}
