import {buildLookupRequests, findMissingIds} from '../api/cardQueries';
import {sendRequest} from '../api/sendRequest';
import {api, TAGS_BY_TOPIC, type Tag, type TagType} from '../api/tags';
import type {Card, CardList} from '../api/types';
import type {ChangeEvent} from '../services/types';
import {cardsDeleted, cardsReceived} from './cardsSlice';
import type {AppStore} from './createAppStore';
import {findStaleTags} from './staleTags';

const COALESCING_WINDOW_MS = 250;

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
  const tagsByKey = new Map<string, Tag>();
  const cardIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function scheduleFlush() {
    const hasWork = tagsByKey.size + cardIds.size > 0;
    if (hasWork && timer === undefined && !signal.aborted) {
      timer = setTimeout(flushChanges, COALESCING_WINDOW_MS);
    }
  }

  function queueTags(tags: Tag[]) {
    tags.forEach(tag => tagsByKey.set(`${tag.type}/${tag.id}`, tag));
    scheduleFlush();
  }

  function invalidateTags(tagTypes: readonly TagType[]) {
    queueTags(tagTypes.map(type => ({type})));
  }

  function applyChangedCards(cards: Card[]) {
    const cachedCards = store.getState().cards;
    store.dispatch(cardsReceived(cards));
    queueTags(cards.flatMap(card => findStaleTags(cachedCards[card.id], card)));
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
    const changedIds = [...cardIds];
    cardIds.clear();
    await fetchChangedCards(changedIds).catch(() =>
      invalidateTags(['Card', 'CardTotals']),
    );
    const tags = [...tagsByKey.values()];
    tagsByKey.clear();
    store.dispatch(api.util.invalidateTags(tags));
    timer = undefined;
    scheduleFlush();
  }

  function handleChangeEvent({topic, ids}: ChangeEvent) {
    if (topic === 'cards' && ids.length > 0) {
      ids.forEach(id => cardIds.add(id));
    } else if (topic === 'comps' && ids.length > 0) {
      queueTags(ids.map(id => ({type: 'Comps', id})));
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
