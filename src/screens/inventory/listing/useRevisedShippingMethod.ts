import type {Card} from '../../../api/types';
import {useCurrentUser} from '../../../hooks/useSession';
import {
  chooseShippingMethod,
  ENVELOPE_CAP_CENTS,
  findEnvelopeRefusal,
} from '../../../utils/draftRules';

/** The method that the server gives a live listing at `priceCents`. */
export function useRevisedShippingMethod(
  card: Card,
  priceCents: number | null,
): Card['shippingMethod'] {
  const thresholdCents =
    useCurrentUser()?.envelopeThresholdCents ?? ENVELOPE_CAP_CENTS;
  const repricedCard = {...card, priceCents};
  if (priceCents === null || priceCents === card.priceCents) {
    return card.shippingMethod;
  }
  if (findEnvelopeRefusal(repricedCard)) {
    return 'ground';
  }
  return card.isShippingCustom
    ? card.shippingMethod
    : chooseShippingMethod(repricedCard, thresholdCents);
}
