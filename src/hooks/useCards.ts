import {shallowEqual} from 'react-redux';

import {cardQueries} from '../api/cardQueries';
import {useDeviceServices} from '../services/DeviceServicesContext';
import {
  selectBatchCardViews,
  selectCardView,
  selectCardViews,
} from '../store/cardSelectors';
import type {CardView} from '../store/cardView';
import {useAppSelector} from '../store/hooks';

export type {CardView};

export interface LoadState {
  /** True during the first request, while there is nothing to show. */
  isLoading: boolean;
  /** Set only while there is nothing to show; read it with `getErrorMessage`. */
  error: unknown;
  /** Resolves when the request ends, whatever its outcome. */
  refetch(): Promise<unknown>;
}

interface QueryState {
  isFetching: boolean;
  error?: unknown;
  refetch(): Promise<unknown>;
}

export function getLoadState(query: QueryState, hasData: boolean): LoadState {
  return {
    isLoading: !hasData && query.isFetching,
    error: hasData || query.isFetching ? undefined : query.error,
    refetch: query.refetch,
  };
}

/** For list rows: sends no request, and renders only when this card changes. */
export function useCachedCard(cardId: string): CardView | undefined {
  const {photoFiles} = useDeviceServices();
  return useAppSelector(state => selectCardView(state, cardId, photoFiles));
}

/** The cards of `cardIds` that exist, in that order, refreshed from the server. */
export function useCards(cardIds: string[]): LoadState & {cards: CardView[]} {
  const {photoFiles} = useDeviceServices();
  const cards = useAppSelector(
    state => selectCardViews(state, cardIds, photoFiles),
    shallowEqual,
  );
  const query = cardQueries.useLoadCardsQuery(cardIds);
  const hasData =
    cards.length === cardIds.length || query.currentData !== undefined;
  return {...getLoadState(query, hasData), cards};
}

/** A card that is undefined with neither `isLoading` nor `error` is deleted. */
export function useCard(
  cardId: string,
): LoadState & {card: CardView | undefined} {
  const {cards, ...loadState} = useCards([cardId]);
  return {...loadState, card: cards[0]};
}

/** Every card of a batch in scan order. An unchanged card keeps its reference. */
export function useBatchCards(
  batchId: string,
): LoadState & {cards: CardView[]} {
  const {photoFiles} = useDeviceServices();
  const cards = useAppSelector(
    state => selectBatchCardViews(state, batchId, photoFiles),
    shallowEqual,
  );
  const query = cardQueries.useLoadBatchCardsQuery(batchId);
  const hasData = cards.length > 0 || query.currentData?.length === 0;
  return {...getLoadState(query, hasData), cards};
}
