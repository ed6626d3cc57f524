/**
 * The title formula and the shipping rule, repeated from the server so that
 * they update offline. Both sides are tested against
 * server/tests/cards/draft_rule_cases.json.
 */
import type {Card, CardChanges} from '../api/types';
import {describeCondition} from './cardLabels';
import {formatMoney} from './money';

export const MAX_TITLE_LENGTH = 80;
export const MIN_PRICE_CENTS = 99;
export const MAX_PRICE_CENTS = 100_000_000;
export const ENVELOPE_CAP_CENTS = 2000;

export type TitleFields = Pick<
  Card,
  | 'year'
  | 'set'
  | 'player'
  | 'parallel'
  | 'cardNumber'
  | 'condition'
  | 'gradingCompany'
  | 'gradeValue'
>;

export type ShippingFields = Pick<
  Card,
  'priceCents' | 'format' | 'medianCents' | 'gradingCompany'
>;

/** Joins the title's parts, dropping the last one until the title fits. */
export function buildTitle(card: TitleFields): string {
  if (!card.player && !card.set) {
    return '';
  }
  const cardNumber = card.cardNumber.replace(/^#+/, '');
  const parts = [
    card.year,
    card.set,
    card.player,
    card.parallel.toLowerCase() !== 'base' && card.parallel,
    cardNumber && `#${cardNumber}`,
    describeCondition(card),
  ].filter(Boolean);
  while (parts.join(' ').length > MAX_TITLE_LENGTH) {
    parts.pop();
  }
  return parts.join(' ');
}

export function chooseShippingMethod(
  card: ShippingFields,
  envelopeThresholdCents: number,
): Card['shippingMethod'] {
  const expectedPriceCents = Math.max(
    card.priceCents ?? 0,
    card.format === 'auction' ? card.medianCents ?? 0 : 0,
  );
  return card.gradingCompany || expectedPriceCents >= envelopeThresholdCents
    ? 'ground'
    : 'envelope';
}

/** Returns why the card cannot ship by envelope, or null when it can. */
export function findEnvelopeRefusal(
  card: Pick<Card, 'priceCents' | 'gradingCompany'>,
): string | null {
  if (card.gradingCompany) {
    return 'Graded cards can’t ship by envelope.';
  }
  if ((card.priceCents ?? 0) >= ENVELOPE_CAP_CENTS) {
    const cap = formatMoney(ENVELOPE_CAP_CENTS);
    return `eBay’s envelope is only for cards under ${cap}.`;
  }
  return null;
}

/** The fields that decide which sold listings are comparable. */
const PRICED_IDENTITY_FIELDS = [
  'player',
  'set',
  'year',
  'parallel',
  'cardNumber',
  'sport',
  'printRun',
  'gradingCompany',
  'gradeValue',
] as const;

/** True when `changes` make the card's comps and suggested price obsolete. */
export function changesPricedIdentity(
  card: Card,
  changes: CardChanges,
): boolean {
  return PRICED_IDENTITY_FIELDS.some(
    name => changes[name] !== undefined && changes[name] !== card[name],
  );
}

/**
 * Marks the card as ready with the values that the seller saw. A new reading or
 * newer comps can change the server's copy while the approval is queued.
 */
export function buildApproval(card: Card): CardChanges {
  const reviewedFields = [
    ...PRICED_IDENTITY_FIELDS,
    'condition',
    'format',
    'priceCents',
  ] as const;
  return {
    ...Object.fromEntries(reviewedFields.map(name => [name, card[name]])),
    markReady: true,
  };
}
