import type {PolicyOption, PolicySlot} from '../../api/generated';
import type {IconName} from '../../components';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {formatHandlingTime} from './settingOptions';

export const POLICY_SLOTS: {slot: PolicySlot; label: string; icon: IconName}[] =
  [
    {slot: 'envelope', label: 'Envelope shipping', icon: 'email-outline'},
    {slot: 'ground', label: 'Ground shipping', icon: 'truck-outline'},
    {slot: 'payment', label: 'Payment', icon: 'credit-card-outline'},
    {slot: 'return', label: 'Returns', icon: 'arrow-u-left-top'},
  ];

/** "Buyer pays $4.99 · Ships in 1 business day"; empty for other policy kinds. */
export function describeShippingTerms({
  shippingChargeCents,
  handlingDays,
}: Pick<PolicyOption, 'shippingChargeCents' | 'handlingDays'>): string {
  return joinParts([
    shippingChargeCents === 0 && 'Free shipping',
    shippingChargeCents && `Buyer pays ${formatMoney(shippingChargeCents)}`,
    handlingDays === 0 && 'Ships the same day',
    handlingDays && `Ships in ${formatHandlingTime(handlingDays)}`,
  ]);
}
