import {useMemo, useState} from 'react';
import type {CardView} from '../../hooks/useCards';
import {getAttentionRank} from './batchRules';

export type ReviewSort = 'scanOrder' | 'attention';

/**
 * Ranks are recorded when the seller sorts, so that an approved row changes in
 * place. Cards that were still being identified are ranked as they finish.
 */
export function useSortedCards(cards: CardView[]) {
  const [recordedRanks, setRecordedRanks] = useState<Map<string, number>>();
  const sortedCards = useMemo(() => {
    if (!recordedRanks) {
      return cards;
    }
    const getRank = (card: CardView) =>
      recordedRanks.get(card.id) ?? getAttentionRank(card);
    return [...cards].sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.scanIndex - second.scanIndex,
    );
  }, [cards, recordedRanks]);

  const sort: ReviewSort = recordedRanks ? 'attention' : 'scanOrder';
  const setSort = (nextSort: ReviewSort) => {
    const ranks = cards
      .filter(card => card.status !== 'scanning')
      .map(card => [card.id, getAttentionRank(card)] as const);
    setRecordedRanks(nextSort === 'attention' ? new Map(ranks) : undefined);
  };
  return {sortedCards, sort, setSort};
}
