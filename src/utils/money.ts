import {formatCount} from './text';

const MINUS_SIGN = '−';

// Each pattern captures the dollars and the cents. Grouping separators need
// three digits and decimals allow at most two, so no text matches both.
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/;

/** "$1,234.50", or "−$5.00" with a true minus sign. */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? MINUS_SIGN : ''}$${formatMoneyInput(Math.abs(cents))}`;
}

/** Like `formatMoney`, with a plus sign on positive amounts. */
export function formatSignedMoney(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** "$42", for chart axes and thumbnail captions. */
export function formatWholeDollars(cents: number): string {
  const dollars = Math.round(Math.abs(cents) / 100);
  const sign = cents < 0 && dollars > 0 ? MINUS_SIGN : '';
  return `${sign}$${formatCount(dollars)}`;
}

/** The text of a MoneyField for non-negative `cents`: "1,234.50", or "". */
export function formatMoneyInput(cents: number | null | undefined): string {
  if (cents === null || cents === undefined) {
    return '';
  }
  const wholeCents = Math.round(cents);
  const fraction = String(wholeCents % 100).padStart(2, '0');
  return `${formatCount(Math.floor(wholeCents / 100))}.${fraction}`;
}

/**
 * Parses "12", "12.5", "$1,200.00" or "12,50" into cents. Returns null when
 * `text` is empty, negative or not an amount.
 */
export function parseMoney(text: string): number | null {
  const amount = text.trim().replace(/^\$\s*/, '');
  const match =
    DECIMAL_POINT_PATTERN.exec(amount) ?? DECIMAL_COMMA_PATTERN.exec(amount);
  if (!match || !/\d/.test(amount)) {
    return null;
  }
  const [, dollars, fraction = ''] = match;
  const cents = Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}
