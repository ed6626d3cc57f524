import type {MarkdownPreview} from '../../api/generated';
import type {Card} from '../../api/types';

/** The changes of a bulk repricing, and their effect on the asking value. */
export type RepricePlan = Pick<
  MarkdownPreview,
  'changes' | 'skippedCount' | 'currentValueCents' | 'newValueCents'
> &
  Partial<Pick<MarkdownPreview, 'shippingChangeCount'>>;

/** Skips auctions, and cards whose new price is null or their current one. */
export function buildRepricePlan(
  cards: Card[],
  getNewPriceCents: (card: Card) => number | null,
): RepricePlan {
  const plan: RepricePlan = {
    changes: [],
    skippedCount: 0,
    currentValueCents: 0,
    newValueCents: 0,
  };
  for (const card of cards) {
    const priceCents = card.format === 'fixed' ? getNewPriceCents(card) : null;
    if (priceCents === null || priceCents === card.priceCents) {
      plan.skippedCount += 1;
    } else {
      plan.changes.push({cardId: card.id, version: card.version, priceCents});
      plan.currentValueCents += card.priceCents ?? 0;
      plan.newValueCents += priceCents;
    }
  }
  return plan;
}
