import React from 'react';
import {getErrorCode, getErrorMessage} from '../api/errors';
import {ErrorState} from './EmptyState';
import {Notice} from './Notice';

type LoadErrorProps = {title: string; error: unknown; onRetry: () => void};

/** The ErrorState for a query that failed with nothing cached. */
export function LoadError({title, error, onRetry}: LoadErrorProps) {
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <ErrorState
      title={title}
      isOffline={isOffline}
      message={
        isOffline
          ? 'Check your connection and try again.'
          : getErrorMessage(error)
      }
      onRetry={onRetry}
    />
  );
}

/** The Notice for a query that failed while the rest of the screen still works. */
export function LoadErrorNotice({title, error, onRetry}: LoadErrorProps) {
  return (
    <Notice
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}
