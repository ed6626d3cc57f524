import {weakMapMemoize} from '@reduxjs/toolkit';

import {api} from '../api/tags';
import type {PhotoFileService} from '../services/types';
import type {CardsState} from './cardsSlice';
import {buildCardView, type CardView} from './cardView';
import {
  isAwaitingBack,
  type ItemsByResourceId,
  type OutboxItem,
} from './outbox/types';
import type {RootState} from './types';

const NO_ITEMS: OutboxItem[] = [];

const selectUserQuery = api.endpoints.getMe.select();

// Keyed by the inputs' references, so a view changes only when its card does.
const getCardView = weakMapMemoize(buildCardView);

export function selectCardView(
  state: RootState,
  cardId: string,
  photoFiles: PhotoFileService,
): CardView | undefined {
  return getCardView(
    state.cards[cardId],
    state.outbox.itemsByResourceId[cardId] ?? NO_ITEMS,
    photoFiles.getUri,
    selectUserQuery(state).data?.envelopeThresholdCents,
  );
}

export function selectCardViews(
  state: RootState,
  cardIds: string[],
  photoFiles: PhotoFileService,
): CardView[] {
  return cardIds.flatMap(id => selectCardView(state, id, photoFiles) ?? []);
}

/** The cards that have an outbox item. */
export function selectQueuedCardViews(
  state: RootState,
  photoFiles: PhotoFileService,
): CardView[] {
  const resourceIds = Object.keys(state.outbox.itemsByResourceId);
  return selectCardViews(state, resourceIds, photoFiles);
}

const findBatchCardIds = weakMapMemoize((cards: CardsState, batchId: string) =>
  Object.keys(cards).filter(cardId => cards[cardId]?.batchId === batchId),
);

/** The batch's cached and queued cards, in scan order. */
export function selectBatchCardViews(
  state: RootState,
  batchId: string,
  photoFiles: PhotoFileService,
): CardView[] {
  const localCards = selectQueuedCardViews(state, photoFiles).filter(
    card => card.isLocalOnly && card.batchId === batchId,
  );
  const cachedIds = findBatchCardIds(state.cards, batchId);
  return [...selectCardViews(state, cachedIds, photoFiles), ...localCards].sort(
    (first, second) => first.scanIndex - second.scanIndex,
  );
}

export interface UnsentWork {
  /** Cards with any unsent item, rejected ones included. */
  cardCount: number;
  /** Cards with an item that is sent without further action by the seller. */
  sendingCardCount: number;
  /** Includes batch labels, which `cardCount` leaves out. */
  hasUnsentWork: boolean;
  rejectedItems: OutboxItem[];
}

const summarizeUnsentWork = weakMapMemoize(
  (itemsByResourceId: ItemsByResourceId): UnsentWork => {
    const itemGroups = Object.values(itemsByResourceId);
    const cardGroups = itemGroups.filter(
      ([item]) => item.operation.type !== 'saveBatch',
    );
    return {
      cardCount: cardGroups.length,
      sendingCardCount: cardGroups.filter(items =>
        items.some(item => !item.rejection && !isAwaitingBack(item)),
      ).length,
      hasUnsentWork: itemGroups.length > 0,
      rejectedItems: itemGroups.flat().filter(item => item.rejection),
    };
  },
);

export function selectUnsentWork(state: RootState): UnsentWork {
  return summarizeUnsentWork(state.outbox.itemsByResourceId);
}
