import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {OFFLINE_MESSAGE} from '../../../api/errors';
import type {ListingDetail} from '../../../api/generated';
import type {Card} from '../../../api/types';
import {IconRow, RowGroup} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useTheme} from '../../../theme';
import {useListingActions} from '../useListingActions';

type ActionName = 'end' | 'forget' | 'delete';

type DestructiveActionsProps = {card: Card; listing: ListingDetail | undefined};

export function DestructiveActions({card, listing}: DestructiveActionsProps) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const {endListings, forgetListing, deleteCards} = useListingActions();
  const [runningAction, setRunningAction] = useState<ActionName>();

  async function deleteCard() {
    if ((await deleteCards([card])) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const getRowProps = (name: ActionName, action: () => Promise<unknown>) => ({
    tone: 'error' as const,
    subtitle: isOnline ? undefined : OFFLINE_MESSAGE,
    disabled: !isOnline || runningAction !== undefined,
    trailing:
      runningAction === name ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : undefined,
    async onPress() {
      setRunningAction(name);
      await action();
      setRunningAction(undefined);
    },
  });

  return (
    <RowGroup>
      {(listing?.canEnd ?? card.status === 'listed') && (
        <IconRow
          icon="stop-circle-outline"
          title="End listing"
          {...getRowProps('end', () => endListings([card]))}
        />
      )}
      {listing?.canForget && (
        <IconRow
          icon="store-off-outline"
          title="Mark as not live"
          {...getRowProps('forget', () => forgetListing(card.id))}
        />
      )}
      <IconRow
        icon="trash-can-outline"
        title="Delete card"
        {...getRowProps('delete', deleteCard)}
      />
    </RowGroup>
  );
}
