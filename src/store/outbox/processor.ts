import {getErrorCode, getErrorMessage, isApiError} from '../../api/errors';
import {CARD_SIDES, type CardSide} from '../../api/types';
import type {AppStore} from '../createAppStore';
import {changeOutbox} from './persistence';
import {getRetryDelayMs, isRetryable} from './retryPolicy';
import {getSchedule} from './schedule';
import {sendItem, type SendContext} from './sendItem';
import {
  isUploadItem,
  type ItemsByResourceId,
  type OutboxItem,
  type Rejection,
} from './types';

export const MAX_CONCURRENT_ITEM_COUNT = 3;

interface Progress {
  failureCount: number;
  internalErrorCount: number;
  uploadedSides: Set<CardSide>;
}

export interface OutboxProcessor {
  /** Ends every backoff delay, so that failed items are sent again now. */
  retryNow(): void;
}

function createRejection(
  item: OutboxItem,
  error: unknown,
  {uploadedSides}: Progress,
): Rejection {
  const photos = isUploadItem(item) ? item.operation.photos : {};
  return {
    code: getErrorCode(error) ?? 'unknown',
    message: getErrorMessage(error),
    side: CARD_SIDES.find(side => photos[side] && !uploadedSides.has(side)),
  };
}

/** Sends the outbox until `context.signal` aborts. */
export function startOutboxProcessor(
  store: AppStore,
  context: SendContext,
): OutboxProcessor {
  const {signal} = context;
  const activeResourceIds = new Set<string>();
  const progressBySequenceNumber = new Map<number, Progress>();
  const backoffResolvers = new Set<() => void>();
  let dueTimer: ReturnType<typeof setTimeout> | undefined;

  function waitForBackoff(failureCount: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(endBackoff, getRetryDelayMs(failureCount));
      function endBackoff() {
        clearTimeout(timer);
        backoffResolvers.delete(endBackoff);
        resolve();
      }
      backoffResolvers.add(endBackoff);
    });
  }

  function retryNow() {
    backoffResolvers.forEach(endBackoff => endBackoff());
  }

  /** Resolves when the item is removed or rejected; rejects to request a retry. */
  async function settleItem(item: OutboxItem, progress: Progress) {
    const getItems = (itemsByResourceId: ItemsByResourceId) =>
      itemsByResourceId[item.resourceId] ?? [];
    let isCardDeleted: boolean;
    try {
      ({isCardDeleted} = await sendItem(context, item, progress.uploadedSides));
    } catch (error) {
      if (isApiError(error) && error.status === 500) {
        progress.internalErrorCount += 1;
      }
      const isTransient =
        isApiError(error) && isRetryable(error, progress.internalErrorCount);
      if (isTransient || signal.aborted) {
        throw error;
      }
      const rejection = createRejection(item, error, progress);
      // The card may have changed on the server, as with `card_locked`.
      context.refresher.invalidateTags(['Card']);
      return store.dispatch(
        changeOutbox(() => ({update: [{...item, rejection}]})),
      );
    }
    return store.dispatch(
      changeOutbox(itemsByResourceId => ({
        remove: isCardDeleted ? getItems(itemsByResourceId) : [item],
      })),
    );
  }

  async function processItem(item: OutboxItem) {
    const progress = progressBySequenceNumber.get(item.sequenceNumber) ?? {
      failureCount: 0,
      internalErrorCount: 0,
      uploadedSides: new Set(),
    };
    progressBySequenceNumber.set(item.sequenceNumber, progress);
    activeResourceIds.add(item.resourceId);
    try {
      await settleItem(item, progress);
      progressBySequenceNumber.delete(item.sequenceNumber);
    } catch {
      // The item keeps its slot during the delay, so an unreachable server
      // receives a few attempts and not one for every queued item.
      progress.failureCount += 1;
      if (!signal.aborted) {
        await waitForBackoff(progress.failureCount);
      }
    }
    activeResourceIds.delete(item.resourceId);
    startDueItems();
  }

  function startDueItems() {
    const {network, outbox} = store.getState();
    const freeSlotCount = MAX_CONCURRENT_ITEM_COUNT - activeResourceIds.size;
    if (signal.aborted || !network.isOnline || freeSlotCount === 0) {
      return;
    }
    const nowMs = Date.now();
    const schedule = getSchedule(outbox.itemsByResourceId, nowMs);
    clearTimeout(dueTimer);
    if (schedule.nextDueTimeMs !== null) {
      dueTimer = setTimeout(startDueItems, schedule.nextDueTimeMs - nowMs);
    }
    schedule.dueItems
      .filter(item => !activeResourceIds.has(item.resourceId))
      .slice(0, freeSlotCount)
      .forEach(processItem);
  }

  let previousState = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const hasNetworkChanged = state.network !== previousState.network;
    const hasOutboxChanged = state.outbox !== previousState.outbox;
    previousState = state;
    if (hasNetworkChanged) {
      retryNow();
    }
    if (hasNetworkChanged || hasOutboxChanged) {
      startDueItems();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(dueTimer);
    retryNow();
  });
  startDueItems();

  return {retryNow};
}
