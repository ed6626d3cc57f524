import {useIsFocused} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {useCard} from '../../hooks/useCards';
import type {RootScreenProps} from '../../navigation/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {selectCardViews} from '../../store/cardSelectors';
import {isCardEditable} from '../../store/cardView';
import {useAppSelector} from '../../store/hooks';
import {findNextCardId} from '../review/batchRules';
import {CardEditor} from './CardEditor';
import {CardUnavailableScreen} from './CardUnavailableScreen';

export function CardDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CardDetail'>) {
  const {cardId, reviewCardIds = []} = route.params;
  const {photoFiles} = useDeviceServices();
  const {card, ...loadState} = useCard(cardId);
  const nextCardId = useAppSelector(state =>
    findNextCardId(selectCardViews(state, reviewCardIds, photoFiles), cardId),
  );

  // The card can be published from another screen or another phone.
  const isPublished = card !== undefined && !isCardEditable(card);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPublished && isFocused) {
      navigation.replace('ListingDetail', {cardId});
    }
  }, [cardId, isFocused, isPublished, navigation]);

  const reviewIndex = reviewCardIds.indexOf(cardId);
  const title =
    reviewIndex >= 0
      ? `Card ${reviewIndex + 1} of ${reviewCardIds.length}`
      : 'Card';

  if (!card || isPublished) {
    return (
      <CardUnavailableScreen
        {...loadState}
        title={title}
        isLoading={loadState.isLoading || isPublished}
      />
    );
  }
  return (
    <CardEditor
      key={cardId}
      card={card}
      title={title}
      onNext={
        nextCardId
          ? () => navigation.setParams({cardId: nextCardId})
          : undefined
      }
    />
  );
}
