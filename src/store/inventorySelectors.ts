import type {InventoryFilter} from '../api/cardQueries';
import type {Card, InventorySummary} from '../api/types';
import type {PhotoFileService} from '../services/types';
import {selectCardView, selectQueuedCardViews} from './cardSelectors';
import type {RootState} from './types';

/**
 * Removes the paged cards that have left the tab, and prepends the cards that a
 * queued write brings into it. Only the server can evaluate a search.
 */
export function selectInventoryCardIds(
  state: RootState,
  pagedIds: string[],
  {tab, q}: InventoryFilter,
  photoFiles: PhotoFileService,
): string[] {
  // This runs on every action, so views are built only for cards with queued writes.
  const getTab = (id: string) =>
    id in state.outbox.itemsByResourceId
      ? selectCardView(state, id, photoFiles)?.tab
      : state.cards[id]?.tab;
  const remainingIds = new Set(pagedIds.filter(id => getTab(id) === tab));
  const queuedCards = q?.trim() ? [] : selectQueuedCardViews(state, photoFiles);
  // An edited card that the server already has in this tab stays on its own page.
  const isArriving = (card: Card) =>
    card.status === 'scanning' || state.cards[card.id]?.tab !== tab;
  const arrivingIds = queuedCards
    .filter(card => card.tab === tab && !remainingIds.has(card.id))
    .filter(isArriving)
    .map(card => card.id)
    .reverse();
  return [...arrivingIds, ...remainingIds];
}

export function selectSummaryWithOutbox(
  state: RootState,
  serverSummary: InventorySummary,
  photoFiles: PhotoFileService,
): InventorySummary {
  const summary = {...serverSummary};
  function countCard(card: Card | null | undefined, sign: 1 | -1) {
    if (card) {
      const {count, valueCents} = summary[card.tab];
      summary[card.tab] = {
        count: Math.max(0, count + sign),
        valueCents: Math.max(0, valueCents + sign * (card.priceCents ?? 0)),
      };
    }
  }
  for (const cardId of Object.keys(state.outbox.itemsByResourceId)) {
    countCard(selectCardView(state, cardId, photoFiles), 1);
    countCard(state.cards[cardId], -1);
  }
  return summary;
}
