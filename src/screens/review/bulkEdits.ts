import type {Card, CardChanges} from '../../api/types';
import type {CardEditRequest} from '../../store/outbox/cardActions';
import {parseNumber} from '../card/cardForm';
import {findYearError} from '../card/cardValidation';

export const BULK_FIELD_LABELS = {
  year: 'Year',
  set: 'Set',
  sport: 'Sport',
  parallel: 'Parallel',
  condition: 'Condition',
};

export type BulkField = keyof typeof BULK_FIELD_LABELS;

export type BulkValues = {
  year: string;
  set: string;
  parallel: string;
  sport: Card['sport'];
  condition: Card['condition'] | null;
};

export function findBulkError(
  field: BulkField,
  values: BulkValues,
): string | undefined {
  switch (field) {
    case 'year':
      return findYearError(values.year);
    case 'set':
      return values.set.trim() ? undefined : 'Enter the set.';
    default:
      return values[field] === null ? `Choose a ${field}.` : undefined;
  }
}

/** The change to `field`. `values` must have passed `findBulkError`. */
export function readBulkChanges(
  field: BulkField,
  values: BulkValues,
): CardChanges {
  switch (field) {
    case 'year':
      return {year: parseNumber(values.year)};
    case 'set':
    case 'parallel':
      return {[field]: values[field].trim()};
    default:
      return {[field]: values[field]};
  }
}

/** Leaves out graded cards for a condition, which their grade replaces. */
export function listAffectedCards(field: BulkField, cards: Card[]): Card[] {
  return cards.filter(card => field !== 'condition' || !card.gradingCompany);
}

/** The edits that restore each card's current value of `field`. */
export function buildUndoEdits(
  field: BulkField,
  cards: Card[],
): CardEditRequest[] {
  return cards.map(card => ({
    cardId: card.id,
    changes: {[field]: card[field]},
  }));
}
