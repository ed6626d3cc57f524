import type {BulkPrice} from '../../api/generated';
import type {Card, CardChanges} from '../../api/types';
import type {CardEditRequest} from '../../store/outbox/cardActions';

/** An undefined option leaves each card as it is. */
export type BulkOptions = {
  prices: BulkPrice[];
  format?: Card['format'];
  promote?: boolean;
  promoteRate: number;
};

export function buildBulkEdits(
  cards: Card[],
  {prices, format, promote, promoteRate}: BulkOptions,
): CardEditRequest[] {
  const priceByCardId = new Map(
    prices.map(({cardId, priceCents}) => [cardId, priceCents]),
  );
  return cards.flatMap(card => {
    const changes: CardChanges = {};
    if (priceByCardId.has(card.id)) {
      changes.priceCents = priceByCardId.get(card.id);
    }
    if (format !== undefined) {
      changes.format = format;
    }
    if (promote !== undefined && (format ?? card.format) === 'fixed') {
      Object.assign(changes, promote ? {promote, promoteRate} : {promote});
    }
    return Object.keys(changes).length > 0 ? [{cardId: card.id, changes}] : [];
  });
}

/** The edit that restores every field a bulk edit can change or switch off. */
export function buildUndoEdit(card: Card): CardEditRequest {
  const {format, promote, promoteRate, bestOffer, autoDeclineCents} = card;
  return {
    cardId: card.id,
    changes: {
      priceCents: card.isPriceCustom ? card.priceCents : null,
      shippingMethod: card.isShippingCustom ? card.shippingMethod : null,
      format,
      promote,
      promoteRate,
      bestOffer,
      autoDeclineCents,
    },
  };
}
