import type {Card} from '../../api/types';
import type {KeyValueStorage} from '../../services/types';
import type {CardsState} from '../cardsSlice';
import type {AppStore} from '../createAppStore';
import {readJsonByPrefix} from '../jsonStorage';
import {getCacheKeyPrefix} from '../storageKeys';
import {ignoreCacheFailure, writeCacheValue} from './cacheStorage';

const SHARD_COUNT = 32;
const MAX_CARDS_PER_SHARD = 50;
const CARD_WRITE_DELAY_MS = 1_000;

function getShardKeyPrefix(userId: string): string {
  return `${getCacheKeyPrefix(userId)}cards/`;
}

/** The last byte of a UUID is random, so the shards fill evenly. */
function getShardIndex(cardId: string): number {
  return parseInt(cardId.slice(-2), 16) % SHARD_COUNT;
}

function getChangedShards(cards: CardsState, storedCards: CardsState) {
  const cardIds = Object.keys(cards);
  const shards = new Map<number, Card[]>(
    cardIds
      .filter(cardId => cards[cardId] !== storedCards[cardId])
      .map(cardId => [getShardIndex(cardId), []]),
  );
  for (const cardId of cardIds) {
    const card = cards[cardId];
    if (card) {
      shards.get(getShardIndex(cardId))?.push(card);
    }
  }
  return shards;
}

function keepRecentlyUpdated(cards: Card[]): Card[] {
  return cards
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .slice(0, MAX_CARDS_PER_SHARD);
}

export async function readCachedCards(
  storage: KeyValueStorage,
  userId: string,
): Promise<Card[]> {
  const shards = await readJsonByPrefix<Card[]>(
    storage,
    getShardKeyPrefix(userId),
  ).catch(ignoreCacheFailure);
  return shards?.flat() ?? [];
}

/** Stores the most recently updated cards until `signal` aborts. */
export function startCardCache(
  store: AppStore,
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): void {
  let storedCards = store.getState().cards;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeChangedShards() {
    const {cards} = store.getState();
    getChangedShards(cards, storedCards).forEach((shardCards, shardIndex) =>
      writeCacheValue(
        storage,
        getShardKeyPrefix(userId) + shardIndex,
        keepRecentlyUpdated(shardCards),
      ).catch(ignoreCacheFailure),
    );
    storedCards = cards;
    timer = undefined;
  }

  const unsubscribe = store.subscribe(() => {
    const hasChanged = store.getState().cards !== storedCards;
    if (hasChanged && timer === undefined && !signal.aborted) {
      timer = setTimeout(writeChangedShards, CARD_WRITE_DELAY_MS);
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
}
