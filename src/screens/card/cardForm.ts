/** Converts between a card and the values of the Card Detail form. */
import type {Card, CardChanges} from '../../api/types';
import {
  buildTitle,
  changesPricedIdentity,
  chooseShippingMethod,
  findEnvelopeRefusal,
} from '../../utils/draftRules';
import {formatMoneyInput, parseMoney} from '../../utils/money';

export type CardFormValues = Pick<
  Card,
  | 'player'
  | 'set'
  | 'parallel'
  | 'cardNumber'
  | 'sport'
  | 'team'
  | 'isRookie'
  | 'gradingCompany'
  | 'certNumber'
  | 'condition'
  | 'format'
  | 'auctionDays'
  | 'promote'
  | 'bestOffer'
> & {
  year: string;
  printRun: string;
  isGraded: boolean;
  gradeValue: string;
  promoteRate: string;
  autoDecline: string;
  /** null while the title formula applies. */
  title: string | null;
  /** null while the suggested price applies. */
  price: string | null;
  /** null while the shipping rule applies. */
  shippingMethod: Card['shippingMethod'] | null;
};

/** Parses "4" or "9,5"; returns null for anything else. */
export function parseNumber(text: string): number | null {
  const digits = text.trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(digits) ? Number(digits) : null;
}

export const MIN_PROMOTE_RATE = 2;
export const MAX_PROMOTE_RATE = 15;
export const PROMOTE_RATE_ERROR = `Enter a rate from ${MIN_PROMOTE_RATE}% to ${MAX_PROMOTE_RATE}%.`;

/** Returns null for a rate that eBay would refuse. */
export function parsePromoteRate(text: string): number | null {
  const rate = parseNumber(text) ?? 0;
  return rate >= MIN_PROMOTE_RATE && rate <= MAX_PROMOTE_RATE ? rate : null;
}

function cleanText(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function toFormValues(card: Card): CardFormValues {
  return {
    player: card.player,
    set: card.set,
    year: String(card.year ?? ''),
    parallel: card.parallel,
    cardNumber: card.cardNumber,
    sport: card.sport,
    team: card.team,
    isRookie: card.isRookie,
    printRun: String(card.printRun ?? ''),
    isGraded: card.gradingCompany !== null || card.gradeValue !== null,
    gradingCompany: card.gradingCompany,
    gradeValue: String(card.gradeValue ?? ''),
    certNumber: card.certNumber,
    condition: card.condition,
    title: card.isTitleCustom ? card.title : null,
    format: card.format,
    price: card.isPriceCustom ? formatMoneyInput(card.priceCents) : null,
    auctionDays: card.auctionDays,
    shippingMethod: card.isShippingCustom ? card.shippingMethod : null,
    promote: card.promote,
    promoteRate: String(card.promoteRate),
    bestOffer: card.bestOffer,
    autoDecline: formatMoneyInput(card.autoDeclineCents),
  };
}

/** The fields that say which card this is, in the API's types. */
export function readDetails(values: CardFormValues) {
  const parallel = cleanText(values.parallel);
  return {
    player: cleanText(values.player),
    set: cleanText(values.set),
    year: parseNumber(values.year),
    parallel: parallel.toLowerCase() === 'base' ? '' : parallel,
    cardNumber: cleanText(values.cardNumber.replace(/^[#\s]+/, '')),
    sport: values.sport,
    team: cleanText(values.team),
    isRookie: values.isRookie,
    printRun: parseNumber(values.printRun),
    gradingCompany: values.isGraded ? values.gradingCompany : null,
    gradeValue: values.isGraded ? parseNumber(values.gradeValue) : null,
    certNumber: values.isGraded ? cleanText(values.certNumber) : '',
    condition: values.condition,
  };
}

export type DetailName = keyof ReturnType<typeof readDetails>;

/** The listing that the form describes, with every derived value filled in. */
export function buildDraft(
  values: CardFormValues,
  card: Card,
  envelopeThresholdCents: number,
) {
  const details = readDetails(values);
  const isAuction = values.format === 'auction';
  // The card's comps describe its saved identity, not a corrected one.
  const hasCurrentComps = !changesPricedIdentity(card, details);
  const savedSuggestionCents = isAuction
    ? card.suggestedAuctionPriceCents
    : card.suggestedFixedPriceCents;
  const suggestedPriceCents = hasCurrentComps ? savedSuggestionCents : null;
  const priceCents =
    values.price === null ? suggestedPriceCents : parseMoney(values.price);
  const shippingFields = {
    priceCents,
    format: values.format,
    medianCents: hasCurrentComps ? card.medianCents : null,
    gradingCompany: details.gradingCompany,
  };
  const envelopeRefusal = findEnvelopeRefusal(shippingFields);
  const ruleShippingMethod = chooseShippingMethod(
    shippingFields,
    envelopeThresholdCents,
  );
  const isOverrideRefused =
    values.shippingMethod === 'envelope' && envelopeRefusal !== null;
  const shippingOverride = isOverrideRefused ? null : values.shippingMethod;
  const bestOffer = values.bestOffer && !isAuction;
  return {
    ...details,
    title: values.title ?? buildTitle(details),
    format: values.format,
    priceCents,
    suggestedPriceCents,
    shippingMethod: shippingOverride ?? ruleShippingMethod,
    shippingOverride,
    ruleShippingMethod,
    envelopeRefusal,
    isOverrideRefused,
    promote: values.promote && !isAuction,
    promoteRate: parsePromoteRate(values.promoteRate) ?? card.promoteRate,
    bestOffer,
    autoDeclineCents: bestOffer ? parseMoney(values.autoDecline) : null,
  };
}

export type Draft = ReturnType<typeof buildDraft>;

/** Sends every field, so the saved card is exactly the one that was reviewed. */
export function toReviewedChanges(
  values: CardFormValues,
  draft: Draft,
): CardChanges {
  return {
    ...readDetails(values),
    title: values.title === null ? null : cleanText(values.title),
    format: draft.format,
    priceCents: draft.priceCents,
    auctionDays: values.auctionDays,
    shippingMethod: draft.shippingOverride,
    promote: draft.promote,
    promoteRate: draft.promoteRate,
    bestOffer: draft.bestOffer,
    autoDeclineCents: draft.autoDeclineCents,
    markReady: true,
  };
}
