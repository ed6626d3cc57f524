import type {Batch, BatchChanges} from '../api/types';
import type {CardView} from './cardView';
import type {OutboxItem} from './outbox/types';

const THUMBNAIL_COUNT = 3;

function createLocalBatch(batchId: string, createdAt: string): Batch {
  return {
    id: batchId,
    userId: '',
    createdAt,
    status: 'capturing',
    storageLabel: '',
    cardCount: 0,
    unreviewedCount: 0,
    readyCount: 0,
    nextScanIndex: 0,
    valueCents: 0,
    thumbnailUrls: [],
  };
}

function getQueuedChanges(items: OutboxItem[]): BatchChanges {
  return items.reduce(
    (changes, {operation, rejection}) =>
      operation.type === 'saveBatch' && !rejection
        ? {...changes, ...operation.changes}
        : changes,
    {},
  );
}

function getStatus(batch: Batch, isClosed: boolean): Batch['status'] {
  if (!isClosed) {
    return 'capturing';
  }
  return batch.unreviewedCount > 0 ? 'processing' : 'reviewed';
}

/**
 * Applies the batch's own queued `items`, and counts `localCards`, which the
 * server does not have yet. Returns undefined when there is neither a server
 * batch nor a local card.
 */
export function buildBatchView(
  serverBatch: Batch | undefined,
  items: OutboxItem[],
  localCards: CardView[],
): Batch | undefined {
  const [firstCard] = localCards;
  const baseBatch =
    serverBatch ??
    (firstCard && createLocalBatch(firstCard.batchId, firstCard.updatedAt));
  if (!baseBatch) {
    return undefined;
  }
  const {
    storageLabel = baseBatch.storageLabel,
    isClosed = baseBatch.status !== 'capturing',
  } = getQueuedChanges(items);
  const batch = {
    ...baseBatch,
    storageLabel,
    cardCount: baseBatch.cardCount + localCards.length,
    unreviewedCount: baseBatch.unreviewedCount + localCards.length,
    thumbnailUrls: [
      ...baseBatch.thumbnailUrls,
      ...localCards.flatMap(card => card.frontThumbnailUrl ?? []),
    ].slice(0, THUMBNAIL_COUNT),
  };
  return {...batch, status: getStatus(batch, isClosed)};
}
