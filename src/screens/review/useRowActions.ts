import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useCardActions} from '../../hooks/useCardActions';
import type {CardView} from '../../hooks/useCards';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {isCardEditable} from '../../store/cardView';
import {buildApproval} from '../../utils/draftRules';
import {useQueueWrite} from '../card/useQueueWrite';

/** The callbacks keep their identity when `cards` changes, so rows stay memoised. */
export function useRowActions(cards: CardView[]) {
  const navigation = useNavigation();
  const {haptics} = useDeviceServices();
  const {editCard} = useCardActions();
  const queueWrite = useQueueWrite();
  const latestCards = useRef(cards);
  useEffect(() => {
    latestCards.current = cards;
  }, [cards]);

  const openCard = useCallback(
    (card: CardView) => {
      if (!isCardEditable(card)) {
        navigation.navigate('ListingDetail', {cardId: card.id});
        return;
      }
      const reviewCardIds = latestCards.current
        .filter(isCardEditable)
        .map(({id}) => id);
      navigation.navigate('CardDetail', {cardId: card.id, reviewCardIds});
    },
    [navigation],
  );

  const approveCard = useCallback(
    async (card: CardView) => {
      if (await queueWrite(() => editCard(card.id, buildApproval(card)))) {
        haptics.trigger('success');
        AccessibilityInfo.announceForAccessibility(`${card.player} is ready`);
      }
    },
    [editCard, haptics, queueWrite],
  );

  return {openCard, approveCard};
}
