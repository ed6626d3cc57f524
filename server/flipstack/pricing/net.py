"""Estimates what a seller keeps from a sale."""

from dataclasses import dataclass, replace

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.config import FeeRates, get_settings
from flipstack.listing_options import ENVELOPE_CAP_CENTS, ListingFormat, ShippingMethod
from flipstack.money import calculate_percentage

MAX_ENVELOPE_PRICE_CENTS = ENVELOPE_CAP_CENTS - 1


@dataclass(frozen=True, slots=True, kw_only=True)
class SaleTerms:
    """`promote_rate` is a percentage, or None for a listing that is not promoted."""

    price_cents: int
    shipping_method: ShippingMethod
    format: ListingFormat = ListingFormat.FIXED
    promote_rate: float | None = None
    is_graded: bool = False
    # The charge of the seller's own shipping policy, which replaces the one in their settings.
    shipping_charge_cents: int | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class NetEstimate:
    price_cents: int
    shipping_charge_cents: int
    fee_cents: int
    promo_fee_cents: int
    postage_cents: int

    @property
    def net_cents(self) -> int:
        costs_cents = self.fee_cents + self.promo_fee_cents + self.postage_cents
        return self.price_cents + self.shipping_charge_cents - costs_cents


def estimate_net(terms: SaleTerms, user: User, rates: FeeRates) -> NetEstimate:
    if terms.shipping_method is ShippingMethod.ENVELOPE:
        charge_cents, postage_cents = user.envelope_charge_cents, rates.envelope_postage_cents
    else:
        charge_cents, postage_cents = user.ground_charge_cents, rates.ground_postage_cents
    if terms.shipping_charge_cents is not None:
        charge_cents = terms.shipping_charge_cents
    # eBay remits the sales tax, but charges its fees on the total that includes it.
    total_cents = terms.price_cents + charge_cents
    total_cents += calculate_percentage(total_cents, rates.estimated_sales_tax_percent)
    promote_rate = terms.promote_rate if terms.format is ListingFormat.FIXED else None
    return NetEstimate(
        price_cents=terms.price_cents,
        shipping_charge_cents=charge_cents,
        fee_cents=_calculate_fee(total_cents, rates),
        promo_fee_cents=calculate_percentage(total_cents, promote_rate or 0),
        postage_cents=postage_cents,
    )


def estimate_card_net(
    card: Card, user: User, shipping_charge_cents: int | None = None
) -> NetEstimate:
    """Estimate a sale of `card` at its price or starting bid, with the configured rates."""
    if card.price_cents is None:
        raise ValueError(f"card {card.id} has no price_cents")
    terms = SaleTerms(
        price_cents=card.price_cents,
        shipping_method=card.shipping_method,
        format=card.format,
        promote_rate=card.promote_rate if card.promote else None,
        is_graded=card.is_graded,
        shipping_charge_cents=shipping_charge_cents,
    )
    return estimate_net(terms, user, get_settings())


def find_envelope_alternative(terms: SaleTerms, user: User, rates: FeeRates) -> NetEstimate | None:
    """Return the estimate for $19.99 by envelope, if it keeps more than a higher price does."""
    is_eligible = terms.format is ListingFormat.FIXED and not terms.is_graded
    if not is_eligible or terms.price_cents <= MAX_ENVELOPE_PRICE_CENTS:
        return None
    envelope_terms = replace(
        terms, price_cents=MAX_ENVELOPE_PRICE_CENTS, shipping_method=ShippingMethod.ENVELOPE
    )
    alternative = estimate_net(envelope_terms, user, rates)
    keeps_more = alternative.net_cents > estimate_net(terms, user, rates).net_cents
    return alternative if keeps_more else None


def _calculate_fee(total_cents: int, rates: FeeRates) -> int:
    lower_tier_cents = min(total_cents, rates.final_value_tier_cents)
    is_small_order = total_cents <= rates.small_order_limit_cents
    return (
        calculate_percentage(lower_tier_cents, rates.final_value_percent)
        + calculate_percentage(total_cents - lower_tier_cents, rates.final_value_upper_percent)
        + (rates.small_order_fee_cents if is_small_order else rates.order_fee_cents)
    )
