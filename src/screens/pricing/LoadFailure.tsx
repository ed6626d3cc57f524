import {useNavigation} from '@react-navigation/native';
import React from 'react';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {EmptyState, ErrorState} from '../../components';

type LoadFailureProps = {error: unknown; onRetry: () => void};

/** The full-screen state of a card's sales that could not be loaded. */
export function LoadFailure({error, onRetry}: LoadFailureProps) {
  const navigation = useNavigation();
  const code = getErrorCode(error);
  if (code === 'not_found') {
    return (
      <EmptyState
        icon="cards-outline"
        tone="neutral"
        title="This card isn’t here"
        message="It was deleted, or it hasn’t finished uploading."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    );
  }
  const isOffline = code === 'offline';
  return (
    <ErrorState
      title="Couldn’t load sold prices"
      isOffline={isOffline}
      message={
        isOffline
          ? 'Sold prices load when you reconnect.'
          : getErrorMessage(error)
      }
      onRetry={onRetry}
    />
  );
}
