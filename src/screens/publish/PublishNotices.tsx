import React from 'react';

import {LoadErrorNotice, Notice} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {pluralize} from '../../utils/text';
import {CONNECTION_STATES} from '../connect/connectionStates';
import {RejectedItemNotice} from '../scan/RejectedItemNotice';
import type {PublishPreviewState} from './usePublishPreview';

/** Why some or all of the cards cannot be published right now. */
export function PublishNotices({state}: {state: PublishPreviewState}) {
  const isOnline = useIsOnline();
  const {preview, queuedCount, rejectedCards, error, refetch} = state;
  const connection = preview?.accountBlocker ? preview.connection : undefined;
  return (
    <>
      {queuedCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={`Saving your changes to ${pluralize(queuedCount, 'card')}`}
          message="Publishing waits for them, so your latest edits go live."
        />
      )}
      {Boolean(error) && isOnline && (
        <LoadErrorNotice
          title="Couldn’t check these cards"
          error={error}
          onRetry={refetch}
        />
      )}
      {connection?.state === 'disconnected' && (
        <Notice
          icon="storefront-outline"
          title="Connect eBay to publish"
          message="You’ll come back here afterwards. Nothing goes live until you confirm."
        />
      )}
      {connection && connection.state !== 'disconnected' && (
        <Notice
          tone={CONNECTION_STATES[connection.state].tone}
          icon={CONNECTION_STATES[connection.state].icon}
          title={CONNECTION_STATES[connection.state].title}
          message={connection.message}
        />
      )}
      {rejectedCards.map(
        ({id, rejectedItem}) =>
          rejectedItem && <RejectedItemNotice key={id} item={rejectedItem} />,
      )}
    </>
  );
}
