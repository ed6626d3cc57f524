import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import {listingQueries, type PublishPreview} from '../../api/listingQueries';
import {useCards, type CardView} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';

export interface PublishPreviewState {
  /** The cards that still exist and have no rejected write. */
  cards: CardView[];
  /** Left out, because the server's copy is not what the seller saved. */
  rejectedCards: CardView[];
  /** The number of cards with writes in the outbox. The preview waits for them. */
  queuedCount: number;
  /** The latest preview, which stays in place while the next one loads. */
  preview: PublishPreview | undefined;
  /** True when `preview` describes the cards as they are now. */
  isCurrent: boolean;
  isEmpty: boolean;
  error: unknown;
  refetch(): void;
}

/** `isPaused` keeps the confirmed preview while its cards are being published. */
export function usePublishPreview(
  cardIds: string[],
  isPaused: boolean,
): PublishPreviewState {
  const isOnline = useIsOnline();
  const {cards: allCards, ...cardLoad} = useCards(cardIds);
  const cards = useMemo(
    () => allCards.filter(card => !card.rejectedItem),
    [allCards],
  );
  const versions = useMemo(
    () => cards.map(({id, version}) => ({cardId: id, version})),
    [cards],
  );
  const queuedCount = cards.filter(card => card.hasQueuedWrites).length;
  const hasLoadedCards = !cardLoad.isLoading && !cardLoad.error;
  const shouldLoad =
    hasLoadedCards &&
    cards.length > 0 &&
    queuedCount === 0 &&
    isOnline &&
    !isPaused;
  const query = listingQueries.useLoadPublishPreviewQuery(
    shouldLoad ? versions : skipToken,
  );
  const previewError = query.isFetching ? undefined : query.error;

  return {
    cards,
    rejectedCards: allCards.filter(card => card.rejectedItem),
    queuedCount,
    preview: cards.length > 0 ? query.data : undefined,
    isCurrent: query.currentData !== undefined && !previewError,
    isEmpty: hasLoadedCards && allCards.length === 0,
    error: cardLoad.error ?? previewError,
    refetch() {
      cardLoad.refetch();
      if (shouldLoad) {
        query.refetch();
      }
    },
  };
}
