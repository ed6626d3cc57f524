import {useNavigation} from '@react-navigation/native';
import React, {memo} from 'react';

import type {ProgressItem} from '../../api/generated';
import {StatusChip, Text, type ButtonProps} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {ListingRow, RowActions} from './ListingRow';
import {describeResult, isRetryable} from './progressLabels';

export const ResultRow = memo(function ResultRowContent({
  item,
}: {
  item: ProgressItem;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const {cardId, title, status, listingUrl, message} = item;
  const result = describeResult(item);

  function listActions(): ButtonProps[] {
    if (isRetryable(item)) {
      return [
        {
          label: 'Edit',
          onPress: () => navigation.navigate('CardDetail', {cardId}),
        },
        {
          label: 'Retry',
          disabled: !isOnline,
          onPress: () =>
            navigation.navigate('PublishConfirm', {cardIds: [cardId]}),
        },
      ];
    }
    // A failed promotion is a message on a live listing, and is retried from there.
    if (status === 'failed' || (status === 'succeeded' && message)) {
      return [
        {
          label: 'View listing',
          onPress: () => navigation.navigate('ListingDetail', {cardId}),
        },
      ];
    }
    return status === 'succeeded' && listingUrl && item.action !== 'end'
      ? [{label: 'View on eBay', onPress: () => openUrl(listingUrl)}]
      : [];
  }

  return (
    <ListingRow
      thumbnailUrl={item.thumbnailUrl}
      title={title}
      priceCents={item.priceCents}>
      {message ? (
        <Text
          variant="caption"
          color={result.tone === 'error' ? 'error' : 'warning'}>
          {message}
        </Text>
      ) : null}
      <RowActions
        title={title}
        actions={listActions()}
        leading={<StatusChip {...result} />}
      />
    </ListingRow>
  );
});
