import {MAX_PRICE_CENTS, MIN_PRICE_CENTS} from '../../utils/draftRules';
import {formatMoney, parseMoney} from '../../utils/money';

export const PRICE_ERROR = `Enter a price from ${formatMoney(
  MIN_PRICE_CENTS,
)} to ${formatMoney(MAX_PRICE_CENTS)}.`;

export function isValidPrice(cents: number | null): cents is number {
  return cents !== null && cents >= MIN_PRICE_CENTS && cents <= MAX_PRICE_CENTS;
}

/** Returns null unless `text` is an amount that a card can be listed at. */
export function parsePrice(text: string): number | null {
  const cents = parseMoney(text);
  return isValidPrice(cents) ? cents : null;
}
