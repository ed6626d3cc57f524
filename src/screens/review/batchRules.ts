import type {Card} from '../../api/types';
import {isCardEditable, type CardView} from '../../store/cardView';

/** True once identification has finished and before the seller has saved. */
export function isAwaitingReview(card: Card): boolean {
  return card.status === 'identified' || card.status === 'needs_review';
}

export function needsSaving(card: Card): boolean {
  return isAwaitingReview(card) || card.status === 'failed';
}

/** Excludes a card being identified, because an edit would stop that. */
export function isBulkEditable(card: Card): boolean {
  return isCardEditable(card) && card.status !== 'scanning';
}

/** True when the row shows a complete listing that was read with confidence. */
export function canApprove(card: CardView): boolean {
  return (
    card.status === 'identified' &&
    card.rejectedItem === null &&
    Boolean(card.player && card.set && card.title && card.priceCents) &&
    (card.gradingCompany === null) === (card.gradeValue === null)
  );
}

export function needsPrice(card: Card): boolean {
  return (
    isBulkEditable(card) &&
    card.priceCents === null &&
    card.compsStatus !== 'pending'
  );
}

/** The first card after `cardId` that needs saving, wrapping around to the start. */
export function findNextCardId(
  cards: Card[],
  cardId: string,
): string | undefined {
  const nextIndex = cards.findIndex(card => card.id === cardId) + 1;
  return [...cards.slice(nextIndex), ...cards.slice(0, nextIndex)].find(
    card => card.id !== cardId && needsSaving(card),
  )?.id;
}

/** A lower rank needs the seller sooner. */
export function getAttentionRank(card: CardView): number {
  const conditions = [
    card.rejectedItem !== null || card.status === 'failed',
    card.status === 'needs_review' || card.isAwaitingBack,
    card.status === 'identified' && !canApprove(card),
    card.status === 'identified',
    card.status === 'scanning',
    card.status === 'ready',
    true,
  ];
  return conditions.indexOf(true);
}

export function summarizeBatch(cards: Card[]) {
  const countStatuses = (...statuses: Card['status'][]) =>
    cards.filter(card => statuses.includes(card.status)).length;
  return {
    cardCount: cards.length,
    valueCents: cards.reduce((sum, card) => sum + (card.priceCents ?? 0), 0),
    scanningCount: countStatuses('scanning'),
    identifiedCount: countStatuses('identified'),
    needsReviewCount: countStatuses('needs_review', 'failed'),
    readyCount: countStatuses('ready'),
    publishedCount: countStatuses('publishing', 'listed', 'sold', 'ended'),
  };
}

export type BatchTotals = ReturnType<typeof summarizeBatch>;
