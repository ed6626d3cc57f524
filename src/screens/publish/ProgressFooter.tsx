import {StackActions, useNavigation} from '@react-navigation/native';
import React from 'react';

import type {PublishProgress} from '../../api/generated';
import {api} from '../../api/tags';
import {ActionRow, Button} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {pluralize} from '../../utils/text';
import {getProgressAction, isRetryable} from './progressLabels';

type ProgressFooterProps = {
  progress: PublishProgress;
  needsReconnect: boolean;
};

export function ProgressFooter({
  progress,
  needsReconnect,
}: ProgressFooterProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [dismissResults] = api.useDismissPublishResultsMutation();
  const tab = getProgressAction(progress) === 'end' ? 'ended' : 'listed';
  const retryIds = progress.items.filter(isRetryable).map(item => item.cardId);

  const openInventory = () =>
    navigation.dispatch(
      StackActions.popTo('Home', {screen: 'Inventory', params: {tab}}),
    );

  if (progress.pendingCount > 0) {
    return (
      <Button
        variant="secondary"
        label="Continue in the background"
        onPress={openInventory}
      />
    );
  }
  if (progress.failedCount === 0) {
    return (
      <Button
        label="View in Inventory"
        onPress={() => {
          openInventory();
          dismissResults();
        }}
      />
    );
  }
  if (!needsReconnect && retryIds.length === 0) {
    return <Button label="Done" onPress={openInventory} />;
  }
  return (
    <ActionRow
      secondary={
        <Button variant="secondary" label="Done" onPress={openInventory} />
      }
      primary={
        needsReconnect ? (
          <Button
            label="Reconnect eBay"
            disabled={!isOnline}
            onPress={() => navigation.navigate('ConnectAccount')}
          />
        ) : (
          <Button
            label={`Retry ${pluralize(retryIds.length, 'card')}`}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('PublishConfirm', {cardIds: retryIds})
            }
          />
        )
      }
    />
  );
}
