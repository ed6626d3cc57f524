import {getListTag, type Tag} from '../api/tags';
import type {Card} from '../api/types';

const STATUS_FIELDS = ['tab', 'statusChangedAt'] as const;
const CONTENT_FIELDS = [
  'title',
  'player',
  'set',
  'year',
  'parallel',
  'cardNumber',
  'team',
  'priceCents',
  'soldPriceCents',
] as const;

/**
 * The tags of the queries that `card` makes stale by replacing `cachedCard`. A
 * refetch reads every loaded page, so a list that cannot change is left out.
 * That includes the tab that the card has left, whose selector drops it.
 */
export function findStaleTags(
  cachedCard: Card | null | undefined,
  card: Card,
): Tag[] {
  const hasChanged = (field: keyof Card) => cachedCard?.[field] !== card[field];
  const tags: Tag[] = [{type: 'CardTotals'}];
  if (STATUS_FIELDS.some(hasChanged)) {
    tags.push(getListTag(card.tab, 'status'));
  }
  if (CONTENT_FIELDS.some(hasChanged)) {
    tags.push(getListTag(card.tab, 'content'));
  }
  if (card.compsStatus === 'pending' && hasChanged('compsStatus')) {
    tags.push({type: 'Comps', id: card.id});
  }
  return tags;
}
