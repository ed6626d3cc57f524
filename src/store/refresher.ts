import {buildLookupRequests, findMissingIds} from '../api/cardQueries';
import {sendRequest} from '../api/sendRequest';
import {api, TAGS_BY_TOPIC, type TagType} from '../api/tags';
import type {Card, CardList} from '../api/types';
import type {ChangeEvent} from '../services/types';
import {cardsDeleted, cardsReceived} from './cardsSlice';
import type {AppStore} from './createAppStore';

const COALESCING_WINDOW_MS = 250;
const LIST_FIELDS = ['tab', 'title', 'priceCents'] as const;

export interface Refresher {
  handleChangeEvent(event: ChangeEvent): void;
  invalidateTags(tagTypes: readonly TagType[]): void;
  /** Caches cards that have changed, and refreshes what depends on them. */
  applyChangedCards(cards: Card[]): void;
  applyDeletedCards(cardIds: string[]): void;
}

/** Turns a burst of changes into one card lookup and one tag invalidation. */
export function createRefresher(
  store: AppStore,
  signal: AbortSignal,
): Refresher {
  const tagTypes = new Set<TagType>();
  const cardIds = new Set<string>();
  const compsCardIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function takeAll<Value>(values: Set<Value>): Value[] {
    const takenValues = [...values];
    values.clear();
    return takenValues;
  }

  function scheduleFlush() {
    const hasWork = tagTypes.size + cardIds.size + compsCardIds.size > 0;
    if (hasWork && timer === undefined && !signal.aborted) {
      timer = setTimeout(flushChanges, COALESCING_WINDOW_MS);
    }
  }

  function invalidateTags(addedTagTypes: readonly TagType[]) {
    addedTagTypes.forEach(tagType => tagTypes.add(tagType));
    scheduleFlush();
  }

  function applyChangedCards(cards: Card[]) {
    const cachedCards = store.getState().cards;
    const isListAffected = cards.some(card =>
      LIST_FIELDS.some(field => cachedCards[card.id]?.[field] !== card[field]),
    );
    store.dispatch(cardsReceived(cards));
    invalidateTags(
      isListAffected ? ['CardTotals', 'CardList'] : ['CardTotals'],
    );
  }

  function applyDeletedCards(deletedIds: string[]) {
    store.dispatch(cardsDeleted(deletedIds));
    invalidateTags(['CardTotals']);
  }

  async function fetchChangedCards(changedIds: string[]) {
    for (const request of buildLookupRequests(changedIds)) {
      const {cards} = await store.dispatch(
        sendRequest<CardList>(request, signal),
      );
      applyChangedCards(cards);
      applyDeletedCards(findMissingIds(request.body.ids, cards));
    }
  }

  async function flushChanges() {
    await fetchChangedCards(takeAll(cardIds)).catch(() =>
      invalidateTags(['Card', 'CardTotals']),
    );
    store.dispatch(
      api.util.invalidateTags([
        ...takeAll(tagTypes),
        ...takeAll(compsCardIds).map(id => ({type: 'Comps' as const, id})),
      ]),
    );
    timer = undefined;
    scheduleFlush();
  }

  function handleChangeEvent({topic, ids}: ChangeEvent) {
    if (topic === 'cards' && ids.length > 0) {
      ids.forEach(id => cardIds.add(id));
    } else if (topic === 'comps' && ids.length > 0) {
      ids.forEach(id => compsCardIds.add(id));
    } else {
      invalidateTags(TAGS_BY_TOPIC[topic] ?? []);
    }
    scheduleFlush();
  }

  return {
    handleChangeEvent,
    invalidateTags,
    applyChangedCards,
    applyDeletedCards,
  };
}
