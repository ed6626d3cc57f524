import {MAX_TITLE_LENGTH} from '../../utils/draftRules';
import {isValidPrice, PRICE_ERROR} from '../pricing/priceInput';
import {
  parseNumber,
  parsePromoteRate,
  PROMOTE_RATE_ERROR,
  type CardFormValues,
  type Draft,
} from './cardForm';

const MIN_YEAR = 1900;
const MAX_PRINT_RUN = 100_000;

export const MAX_TEXT_LENGTHS = {
  player: 80,
  set: 70,
  parallel: 80,
  team: 80,
  cardNumber: 20,
  certNumber: 30,
  year: 4,
  printRun: 6,
  gradeValue: 4,
};

export type CardFormErrors = Partial<Record<keyof CardFormValues, string>>;

function isInRange(text: string, min: number, max: number, step?: number) {
  const value = parseNumber(text);
  return (
    value !== null &&
    value >= min &&
    value <= max &&
    (step === undefined || value % step === 0)
  );
}

export function findYearError(text: string): string | undefined {
  const currentYear = new Date().getFullYear();
  return isInRange(text, MIN_YEAR, currentYear, 1)
    ? undefined
    : `Enter a year from ${MIN_YEAR} to ${currentYear}.`;
}

function findPromoteRateError(text: string): string | undefined {
  return parsePromoteRate(text) !== null ? undefined : PROMOTE_RATE_ERROR;
}

function findPriceError(cents: number | null): string | undefined {
  return isValidPrice(cents) ? undefined : PRICE_ERROR;
}

export function findTitleError(title: string): string | undefined {
  const titleLength = title.trim().length;
  if (titleLength === 0) {
    return 'Enter a title.';
  }
  return titleLength > MAX_TITLE_LENGTH
    ? `Shorten the title to ${MAX_TITLE_LENGTH} characters.`
    : undefined;
}

function findAutoDeclineError({autoDeclineCents, priceCents}: Draft) {
  const isBelowPrice = (autoDeclineCents ?? 0) < (priceCents ?? Infinity);
  return isBelowPrice
    ? findPriceError(autoDeclineCents)
    : 'The lowest offer must be below your price.';
}

function omitEmpty(
  messages: Partial<Record<keyof CardFormValues, string | false | undefined>>,
): CardFormErrors {
  return Object.fromEntries(
    Object.entries(messages).filter(([, message]) => message),
  );
}

export function findDetailErrors(values: CardFormValues): CardFormErrors {
  const {player, set, year, printRun, isGraded, gradingCompany} = values;
  return omitEmpty({
    player: !player.trim() && 'Enter the player’s name.',
    set: !set.trim() && 'Enter the set.',
    year: year.trim() && findYearError(year),
    printRun:
      printRun.trim() &&
      !isInRange(printRun, 1, MAX_PRINT_RUN, 1) &&
      'Enter the number after the slash, like 99.',
    gradingCompany: isGraded && !gradingCompany && 'Choose who graded it.',
    gradeValue:
      isGraded &&
      !isInRange(values.gradeValue, 1, 10, 0.5) &&
      'Enter a grade from 1 to 10, like 9 or 9.5.',
  });
}

/** Everything that keeps the card from being saved as ready. */
export function findFormErrors(
  values: CardFormValues,
  draft: Draft,
): CardFormErrors {
  return omitEmpty({
    ...findDetailErrors(values),
    title: findTitleError(draft.title),
    price: findPriceError(draft.priceCents),
    promoteRate: draft.promote && findPromoteRateError(values.promoteRate),
    autoDecline:
      draft.bestOffer &&
      values.autoDecline.trim() &&
      findAutoDeclineError(draft),
  });
}
