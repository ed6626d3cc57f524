import type {UserUpdate} from '../../api/generated';
import {ENVELOPE_CAP_CENTS} from '../../utils/draftRules';
import {formatMoney, parseMoney} from '../../utils/money';
import {parsePromoteRate, PROMOTE_RATE_ERROR} from '../card/cardForm';
import {parsePostalCode, POSTAL_CODE_ERROR} from '../connect/postalCode';

const MAX_CHARGE_CENTS = 10_000;

/** The change to send, or the message for the field. */
export type ParsedSetting = {update: UserUpdate} | {error: string};

export type ChargeField =
  | 'envelopeChargeCents'
  | 'groundChargeCents'
  | 'additionalCardChargeCents';

export function parseThreshold(text: string): ParsedSetting {
  const cents = parseMoney(text);
  if (cents === null) {
    return {error: 'Enter an amount, like 20.00.'};
  }
  const cap = formatMoney(ENVELOPE_CAP_CENTS);
  return cents > ENVELOPE_CAP_CENTS
    ? {error: `eBay’s envelope only carries cards under ${cap}.`}
    : {update: {envelopeThresholdCents: cents}};
}

export function parseCharge(field: ChargeField, text: string): ParsedSetting {
  const cents = parseMoney(text);
  if (cents === null) {
    return {error: 'Enter an amount, or 0 for free.'};
  }
  return cents > MAX_CHARGE_CENTS
    ? {error: `Enter ${formatMoney(MAX_CHARGE_CENTS)} or less.`}
    : {update: {[field]: cents}};
}

export function parsePromoteRateSetting(text: string): ParsedSetting {
  const rate = parsePromoteRate(text);
  return rate === null
    ? {error: PROMOTE_RATE_ERROR}
    : {update: {defaultPromoteRate: rate}};
}

export function parsePostalCodeSetting(text: string): ParsedSetting {
  const postalCode = parsePostalCode(text);
  return postalCode ? {update: {postalCode}} : {error: POSTAL_CODE_ERROR};
}
