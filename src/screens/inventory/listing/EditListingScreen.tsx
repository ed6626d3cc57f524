import React from 'react';

import {EmptyState, Screen} from '../../../components';
import {useCard} from '../../../hooks/useCards';
import type {RootScreenProps} from '../../../navigation/types';
import {CardUnavailableScreen} from '../../card/CardUnavailableScreen';
import {EDIT_LISTING_TITLE, ListingEditor} from './ListingEditor';

export function EditListingScreen({
  navigation,
  route,
}: RootScreenProps<'EditListing'>) {
  const {card, ...loadState} = useCard(route.params.cardId);
  if (!card) {
    return <CardUnavailableScreen {...loadState} title={EDIT_LISTING_TITLE} />;
  }
  if (card.status !== 'listed') {
    return (
      <Screen title={EDIT_LISTING_TITLE}>
        <EmptyState
          icon={card.status === 'sold' ? 'cash' : 'stop-circle-outline'}
          title={
            card.status === 'sold' ? 'This card has sold' : 'This isn’t live'
          }
          message="Only a live listing can be changed."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return <ListingEditor card={card} />;
}
