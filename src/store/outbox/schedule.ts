import {
  isAwaitingBack,
  isPendingDelete,
  type ItemsByResourceId,
  type OutboxItem,
} from './types';

/** Returns the item of one resource that is sent next, ignoring time. */
function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  // A delete makes the card's other writes pointless, so it goes first.
  return items.find(isPendingDelete) ?? items.find(item => !item.rejection);
}

function getDueTimeMs({operation}: OutboxItem): number {
  return operation.type === 'deleteCard' ? operation.undoDeadlineMs : 0;
}

export interface Schedule {
  /** At most one item for each resource, oldest first. */
  dueItems: OutboxItem[];
  /** When the next item becomes due, or null if none is waiting on time. */
  nextDueTimeMs: number | null;
}

export function getSchedule(
  itemsByResourceId: ItemsByResourceId,
  nowMs: number,
): Schedule {
  const nextItems = Object.values(itemsByResourceId)
    .flatMap(items => findNextItem(items) ?? [])
    .filter(item => !isAwaitingBack(item))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const futureTimesMs = nextItems
    .map(getDueTimeMs)
    .filter(dueTimeMs => dueTimeMs > nowMs);
  return {
    dueItems: nextItems.filter(item => getDueTimeMs(item) <= nowMs),
    nextDueTimeMs: futureTimesMs.length > 0 ? Math.min(...futureTimesMs) : null,
  };
}
