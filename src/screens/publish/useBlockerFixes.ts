import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '../../api/errors';
import type {BlockerCode} from '../../api/generated';
import type {PreviewItem} from '../../api/listingQueries';
import type {Card, CardChanges} from '../../api/types';
import {useSnackbar, type Action} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {formatCount} from '../../utils/text';
import {useQueueWrite} from '../card/useQueueWrite';
import {SELLER_HUB_URL} from '../connect/sellerHub';
import {useReopenCards} from './useReopenCards';

/** The actions that resolve each blocker of `items`. */
export function useBlockerFixes(items: PreviewItem[]) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const showSnackbar = useSnackbar();
  const queueWrite = useQueueWrite();
  const reopenCards = useReopenCards();
  const {editCards} = useCardActions();
  const [sportlessCards, setSportlessCards] = useState<Card[]>([]);

  /** An ended card accepts edits only after it has been reopened. */
  async function runOnEditableCards(cards: Card[], action: () => void) {
    const endedIds = cards
      .filter(card => card.status === 'ended')
      .map(card => card.id);
    try {
      if (endedIds.length > 0) {
        await reopenCards(endedIds);
      }
      action();
    } catch (error) {
      showSnackbar({message: getErrorMessage(error)});
    }
  }

  function applyChanges(cards: Card[], changes: CardChanges) {
    return runOnEditableCards(cards, () =>
      queueWrite(() => editCards(cards.map(({id}) => ({cardId: id, changes})))),
    );
  }

  /** Offers `fix` for one card, and for all the cards that share its blocker. */
  function createRepeatableFixes(
    card: Card,
    code: BlockerCode,
    label: string,
    fix: (cards: Card[]) => void,
  ): Action[] {
    const blockedCards = items
      .filter(item => item.blockers.some(blocker => blocker.code === code))
      .map(item => item.card);
    const fixOne = {label, onPress: () => fix([card])};
    const fixAll = {
      label:
        blockedCards.length === 2
          ? 'Fix both'
          : `Fix all ${formatCount(blockedCards.length)}`,
      onPress: () => fix(blockedCards),
    };
    return blockedCards.length > 1 ? [fixOne, fixAll] : [fixOne];
  }

  function listFixes(card: Card, code: BlockerCode): Action[] {
    const cardId = card.id;
    switch (code) {
      case 'missing_sport':
        return createRepeatableFixes(
          card,
          code,
          'Choose sport',
          setSportlessCards,
        );
      case 'envelope_cap':
      case 'envelope_policy_refused':
        return createRepeatableFixes(card, code, 'Ship by ground', cards =>
          applyChanges(cards, {shippingMethod: 'ground'}),
        );
      case 'selling_limit':
        return [
          {label: 'Open Seller Hub', onPress: () => openUrl(SELLER_HUB_URL)},
        ];
      case 'missing_photo': {
        const side = card.frontImageKey ? 'back' : 'front';
        const openCamera = () =>
          navigation.navigate('Camera', {retake: {cardId, side}});
        return [{label: `Photograph the ${side}`, onPress: openCamera}];
      }
      case 'not_ready': {
        const openCard = () => navigation.navigate('CardDetail', {cardId});
        return [
          {
            label: 'Review card',
            onPress: () => runOnEditableCards([card], openCard),
          },
        ];
      }
      default:
        return [
          {
            label: 'View listing',
            onPress: () => navigation.navigate('ListingDetail', {cardId}),
          },
        ];
    }
  }

  return {
    listFixes,
    /** The cards that the sport sheet is open for. */
    sportlessCards,
    chooseSport: (sport: Card['sport']) =>
      applyChanges(sportlessCards, {sport}),
    dismissSportSheet: () => setSportlessCards([]),
  };
}
