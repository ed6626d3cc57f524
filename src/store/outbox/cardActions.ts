import type {BatchChanges, CardChanges} from '../../api/types';
import type {AppThunk} from '../types';
import {changeOutbox} from './persistence';
import {
  isAwaitingBack,
  isCaptureItem,
  isPendingDelete,
  type OutboxEntry,
  type OutboxItem,
} from './types';

/** Longer than the snackbar that offers Undo. */
export const UNDO_WINDOW_MS = 7_000;

export interface CardEditRequest {
  cardId: string;
  changes: CardChanges;
}

export function queueCardEdits(
  edits: CardEditRequest[],
): AppThunk<Promise<void>> {
  return changeOutbox(itemsByResourceId => ({
    add: edits.map(({cardId, changes}) => ({
      resourceId: cardId,
      operation: {type: 'editCard', changes},
    })),
    // A new value for every field of a rejected edit is the seller's answer to it.
    remove: edits.flatMap(({cardId, changes}) =>
      (itemsByResourceId[cardId] ?? []).filter(
        ({operation, rejection}) =>
          rejection &&
          operation.type === 'editCard' &&
          Object.keys(operation.changes).every(field => field in changes),
      ),
    ),
  }));
}

export function queueBatchChanges(
  batchId: string,
  changes: BatchChanges,
): AppThunk<Promise<void>> {
  return changeOutbox(() => ({
    add: [{resourceId: batchId, operation: {type: 'saveBatch', changes}}],
  }));
}

function createDeleteEntry(cardId: string, undoWindowMs: number): OutboxEntry {
  return {
    resourceId: cardId,
    operation: {type: 'deleteCard', undoDeadlineMs: Date.now() + undoWindowMs},
  };
}

export function queueCardDeletes(
  cardIds: string[],
  undoWindowMs: number,
): AppThunk<Promise<void>> {
  return changeOutbox(() => ({
    add: cardIds.map(cardId => createDeleteEntry(cardId, undoWindowMs)),
  }));
}

/** Deletes a card that is waiting for its back, with no undo. */
export function discardUnpairedCard(cardId: string): AppThunk<Promise<void>> {
  return changeOutbox(itemsByResourceId => {
    const items = itemsByResourceId[cardId] ?? [];
    const wasNeverSent = items.filter(isAwaitingBack).some(isCaptureItem);
    return wasNeverSent
      ? {remove: items}
      : {add: [createDeleteEntry(cardId, 0)]};
  });
}

/** Resolves with false when the undo window has already closed. */
export function undoCardDeletes(cardIds: string[]): AppThunk<Promise<boolean>> {
  return async dispatch => {
    let undoneItems: OutboxItem[] = [];
    await dispatch(
      changeOutbox(itemsByResourceId => {
        undoneItems = cardIds
          .flatMap(cardId => itemsByResourceId[cardId] ?? [])
          .filter(isPendingDelete)
          .filter(({operation}) => Date.now() < operation.undoDeadlineMs);
        return {remove: undoneItems};
      }),
    );
    return undoneItems.length > 0;
  };
}

export function retryRejectedItem(item: OutboxItem): AppThunk<Promise<void>> {
  return changeOutbox(itemsByResourceId => ({
    update: (itemsByResourceId[item.resourceId] ?? [])
      .filter(({sequenceNumber}) => sequenceNumber === item.sequenceNumber)
      .map(storedItem => ({...storedItem, rejection: null})),
  }));
}

export function discardRejectedItem(item: OutboxItem): AppThunk<Promise<void>> {
  // A rejected capture may have created a card that has no photos.
  const isCardUnusable =
    isCaptureItem(item) && item.rejection?.code !== 'card_locked';
  return changeOutbox(() => ({
    add: isCardUnusable ? [createDeleteEntry(item.resourceId, 0)] : [],
    remove: [item],
  }));
}
