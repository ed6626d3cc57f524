import {useNavigation} from '@react-navigation/native';
import React from 'react';

import {getErrorMessage} from '../../api/errors';
import type {BlockerCode} from '../../api/generated';
import {Button, Notice, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {pluralize} from '../../utils/text';
import type {usePublishCards} from './usePublishCards';
import type {PublishPreviewState} from './usePublishPreview';

const CONNECT_LABELS: Partial<Record<BlockerCode, string>> = {
  not_connected: 'Connect eBay to publish',
  reauth: 'Reconnect eBay to publish',
  connection_not_ready: 'Finish connecting eBay',
};

type PublishFooterProps = {
  state: PublishPreviewState;
  request: ReturnType<typeof usePublishCards>;
};

export function PublishFooter({state, request}: PublishFooterProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {cards, preview, isCurrent} = state;
  const accountBlocker = preview?.accountBlocker;
  const connectLabel = accountBlocker && CONNECT_LABELS[accountBlocker.code];
  const listingCount = preview?.publishableCount ?? cards.length;
  const blockedCount =
    (preview?.blockedCount ?? 0) + state.rejectedCards.length;
  const canPublish = isCurrent && !accountBlocker && listingCount > 0;

  function getCaption(): string | undefined {
    if (!isOnline) {
      return 'Go online to publish. Your cards are saved.';
    }
    return blockedCount > 0 && listingCount > 0
      ? `${pluralize(blockedCount, 'card')} will be left out.`
      : undefined;
  }
  const caption = getCaption();

  return (
    <>
      {request.error && (
        <Notice tone="error" message={getErrorMessage(request.error)} />
      )}
      {caption && (
        <Text variant="footnote" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
      {connectLabel ? (
        <Button
          label={connectLabel}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ConnectAccount')}
        />
      ) : (
        <Button
          label={
            listingCount > 0
              ? `Publish ${pluralize(listingCount, 'listing')}`
              : 'Publish'
          }
          disabled={!canPublish && !request.isPublishing}
          isLoading={request.isPublishing}
          onPress={() => preview && request.publishCards(preview)}
        />
      )}
    </>
  );
}
