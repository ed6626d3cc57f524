import {
  cardsDeleted,
  cardsReceived,
  type CardsState,
} from '../store/cardsSlice';
import {splitIntoChunks} from '../utils/arrays';
import type {BatchPage, CardLookup, ListCardsApiArg} from './generated';
import {api, getListTag} from './tags';
import {
  MAX_BATCH_CARD_COUNT,
  type Card,
  type CardList,
  type CardPage,
  type CardSort,
  type InventoryTab,
} from './types';

const INVENTORY_PAGE_SIZE = 100;

export interface InventoryFilter {
  tab: InventoryTab;
  q?: string;
  sort?: CardSort;
}

interface CardIdPage {
  cardIds: string[];
  nextCursor: string | null;
}

export function buildLookupRequests(
  cardIds: string[],
): {url: string; method: string; body: CardLookup}[] {
  return splitIntoChunks(cardIds, MAX_BATCH_CARD_COUNT).map(ids => ({
    url: '/cards/lookup',
    method: 'POST',
    body: {ids},
  }));
}

export function buildCardPageRequest(params: ListCardsApiArg) {
  return {url: '/cards', params};
}

export function findMissingIds(cardIds: string[], cards: Card[]): string[] {
  const foundIds = new Set(cards.map(card => card.id));
  return cardIds.filter(cardId => !foundIds.has(cardId));
}

function dependsOnContent({q, sort = 'newest'}: InventoryFilter): boolean {
  return Boolean(q) || (sort !== 'newest' && sort !== 'oldest');
}

function getCachedCards(state: unknown): CardsState {
  return (state as {cards: CardsState}).cards;
}

/**
 * These queries put their cards in the normalised cache and keep only ids, so
 * each card is stored once and its update leaves the lists unchanged.
 */
export const cardQueries = api.injectEndpoints({
  endpoints: build => ({
    loadCards: build.query<string[], string[]>({
      async queryFn(cardIds, {dispatch, getState}, _options, baseQuery) {
        const cachedCards = getCachedCards(getState());
        for (const request of buildLookupRequests(cardIds)) {
          const {data, error} = await baseQuery(request);
          if (error) {
            return {error};
          }
          const {cards} = data as CardList;
          dispatch(cardsReceived(cards));
          // An uncached card that the server lacks may still be in the outbox.
          const cachedIds = request.body.ids.filter(id => cachedCards[id]);
          dispatch(cardsDeleted(findMissingIds(cachedIds, cards)));
        }
        return {data: cardIds};
      },
      providesTags: ['Card'],
    }),

    loadBatchCards: build.query<string[], string>({
      async queryFn(batchId, {dispatch, getState}, _options, baseQuery) {
        // Read first: a card created during the request is not a deleted one.
        const cachedIds = Object.values(getCachedCards(getState())).flatMap(
          card => (card?.batchId === batchId ? [card.id] : []),
        );
        const {data, error} = await baseQuery(
          buildCardPageRequest({
            batchId,
            sort: 'scan_order',
            limit: MAX_BATCH_CARD_COUNT,
          }),
        );
        if (error) {
          return {error};
        }
        const {cards} = data as CardPage;
        dispatch(cardsReceived(cards));
        dispatch(cardsDeleted(findMissingIds(cachedIds, cards)));
        return {data: cards.map(card => card.id)};
      },
      providesTags: ['Card'],
    }),

    loadInventory: build.infiniteQuery<CardIdPage, InventoryFilter, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      async queryFn({queryArg, pageParam}, {dispatch}, _options, baseQuery) {
        const {data, error} = await baseQuery(
          buildCardPageRequest({
            ...queryArg,
            cursor: pageParam || undefined,
            limit: INVENTORY_PAGE_SIZE,
          }),
        );
        if (error) {
          return {error};
        }
        const {cards, nextCursor} = data as CardPage;
        dispatch(cardsReceived(cards));
        return {data: {cardIds: cards.map(card => card.id), nextCursor}};
      },
      providesTags: (_result, _error, filter) => [
        'Card',
        getListTag(filter.tab, 'status'),
        ...(dependsOnContent(filter)
          ? [getListTag(filter.tab, 'content')]
          : []),
      ],
    }),

    loadBatches: build.infiniteQuery<BatchPage, void, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({pageParam}) => ({
        url: '/batches',
        params: {cursor: pageParam || undefined},
      }),
      providesTags: ['CardTotals'],
    }),
  }),
});
