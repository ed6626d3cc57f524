import type {Card} from '../api/types';
import {joinParts} from './text';

export const CONDITION_LABELS: Record<Card['condition'], string> = {
  mint: 'Mint',
  near_mint: 'Near Mint',
  excellent: 'Excellent',
  very_good: 'Very Good',
  poor: 'Poor',
};

export const SPORT_LABELS: Record<NonNullable<Card['sport']>, string> = {
  baseball: 'Baseball',
  basketball: 'Basketball',
  football: 'Football',
  hockey: 'Hockey',
  soccer: 'Soccer',
  racing: 'Racing',
  wrestling: 'Wrestling',
  mma: 'MMA',
  boxing: 'Boxing',
  golf: 'Golf',
  tennis: 'Tennis',
};

export const FORMAT_LABELS: Record<Card['format'], string> = {
  fixed: 'Fixed price',
  auction: 'Auction',
};

export const SHIPPING_LABELS: Record<Card['shippingMethod'], string> = {
  envelope: 'Envelope',
  ground: 'Ground',
};

/** Turns a label table into the options of a picker or a segmented control. */
export function toOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}

/** The player, or "Card 3" by scan order while the player is unknown. */
export function getCardName(card: Pick<Card, 'player' | 'scanIndex'>): string {
  return card.player || `Card ${card.scanIndex + 1}`;
}

/** "2023 Apex Chrome Silver · #27". */
export function describeCard(
  card: Pick<Card, 'year' | 'set' | 'parallel' | 'cardNumber'>,
): string {
  return joinParts([
    joinParts([card.year, card.set, card.parallel], ' '),
    card.cardNumber && `#${card.cardNumber}`,
  ]);
}

/** The grade of a graded card ("PSA 9"), otherwise its condition. */
export function describeCondition(
  card: Pick<Card, 'condition' | 'gradingCompany' | 'gradeValue'>,
): string {
  return card.gradingCompany && card.gradeValue
    ? `${card.gradingCompany} ${card.gradeValue}`
    : CONDITION_LABELS[card.condition];
}
