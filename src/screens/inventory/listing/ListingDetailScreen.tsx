import {useIsFocused} from '@react-navigation/native';
import React, {useEffect} from 'react';

import {api} from '../../../api/tags';
import {Screen} from '../../../components';
import {useCard, type CardView} from '../../../hooks/useCards';
import type {RootScreenProps} from '../../../navigation/types';
import {isCardEditable} from '../../../store/cardView';
import {CardUnavailableScreen} from '../../card/CardUnavailableScreen';
import {CompsPanel} from '../../pricing/CompsPanel';
import {CardSales} from './CardSales';
import {DestructiveActions} from './DestructiveActions';
import {ListingFooter} from './ListingFooter';
import {ListingNotices} from './ListingNotices';
import {ListingSummary} from './ListingSummary';
import {ListingTerms} from './ListingTerms';
import {PromoteAction} from './PromoteAction';
import {RepriceNotice} from './RepriceNotice';
import {StorageLocation} from './StorageLocation';

const TITLE = 'Listing';

export function ListingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListingDetail'>) {
  const {cardId} = route.params;
  const {card, ...loadState} = useCard(cardId);

  // A failed card stays here, because its listing may be unconfirmed.
  const isDraft =
    card !== undefined && isCardEditable(card) && card.status !== 'failed';
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isDraft && isFocused) {
      navigation.replace('CardDetail', {cardId});
    }
  }, [cardId, isDraft, isFocused, navigation]);

  if (!card || isDraft) {
    return (
      <CardUnavailableScreen
        {...loadState}
        title={TITLE}
        isLoading={loadState.isLoading || isDraft}
      />
    );
  }
  return <PublishedCard card={card} />;
}

function PublishedCard({card}: {card: CardView}) {
  const query = api.useGetListingQuery(
    {cardId: card.id},
    {refetchOnMountOrArgChange: true},
  );
  const listing = query.currentData;
  return (
    <Screen
      title={TITLE}
      footer={
        card.status !== 'sold' && (
          <ListingFooter card={card} listing={listing} />
        )
      }>
      <ListingSummary card={card} />
      <ListingNotices
        card={card}
        listing={listing}
        error={listing || query.isFetching ? undefined : query.error}
        onRetry={query.refetch}
      />
      <RepriceNotice card={card} canRevise={listing?.canRevise ?? false} />
      {card.status === 'sold' && <CardSales cardId={card.id} />}
      <ListingTerms card={card} listing={listing} />
      {listing && <PromoteAction card={card} listing={listing} />}
      <CompsPanel cardId={card.id} />
      <StorageLocation card={card} />
      {card.status !== 'publishing' && (
        <DestructiveActions card={card} listing={listing} />
      )}
    </Screen>
  );
}
