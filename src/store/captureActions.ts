import {v4 as createUuid} from 'uuid';

import {MAX_BATCH_CARD_COUNT} from '../api/types';
import type {TemporaryPhoto} from '../services/types';
import {selectBatchCardViews} from './cardSelectors';
import type {CardView} from './cardView';
import {discardUnpairedCard} from './outbox/cardActions';
import {queueFront, queuePhoto, reopenBack} from './outbox/photoActions';
import type {AppThunk} from './types';

export interface Shot {
  cardId: string;
  uri: string;
}

export function getBatchCards(batchId: string): AppThunk<CardView[]> {
  return (_dispatch, getState, {deviceServices}) =>
    selectBatchCardViews(getState(), batchId, deviceServices.photoFiles);
}

export function findUnpairedCard(cards: CardView[]): CardView | undefined {
  return cards.find(card => card.isAwaitingBack);
}

/**
 * Stores `photo` as the back of the unpaired card, or else as the front of a new
 * one. Resolves with null when the batch is full. Calls must not overlap.
 * `minScanIndex` accounts for cards of the batch that are not cached.
 */
export function addShot(
  batchId: string,
  photo: TemporaryPhoto,
  minScanIndex = 0,
): AppThunk<Promise<Shot | null>> {
  return async dispatch => {
    const cards = dispatch(getBatchCards(batchId));
    const unpairedCard = findUnpairedCard(cards);
    if (unpairedCard) {
      const uri = await dispatch(queuePhoto(unpairedCard.id, 'back', photo));
      return {cardId: unpairedCard.id, uri};
    }
    if (cards.length >= MAX_BATCH_CARD_COUNT) {
      return null;
    }
    const cardId = createUuid();
    const scanIndex = Math.max(
      minScanIndex,
      ...cards.map(card => card.scanIndex + 1),
    );
    const uri = await dispatch(queueFront(cardId, {batchId, scanIndex}, photo));
    return {cardId, uri};
  };
}

/** The card whose photo Undo removes. Cards from earlier sessions are exempt. */
export function findUndoTarget(
  cards: CardView[],
  sessionCardIds: string[],
): CardView | undefined {
  return (
    findUnpairedCard(cards) ??
    cards.filter(card => sessionCardIds.includes(card.id)).pop()
  );
}

export function undoShot(
  batchId: string,
  sessionCardIds: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const cards = dispatch(getBatchCards(batchId));
    const card = findUndoTarget(cards, sessionCardIds);
    if (card) {
      await dispatch(
        card.isAwaitingBack ? discardUnpairedCard(card.id) : reopenBack(card),
      );
    }
  };
}
