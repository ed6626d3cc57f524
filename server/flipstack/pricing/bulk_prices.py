"""One rule that prices many cards."""

from dataclasses import dataclass
from enum import StrEnum

from flipstack.cards.drafts import suggest_price
from flipstack.listing_options import MAX_PRICE_CENTS, MIN_PRICE_CENTS, ListingFormat
from flipstack.money import calculate_percentage


class PriceBasis(StrEnum):
    MEDIAN = "median"
    CURRENT_PRICE = "current_price"


@dataclass(frozen=True, slots=True, kw_only=True)
class BulkPriceRule:
    basis: PriceBasis
    adjustment_percent: int = 0
    floor_cents: int = MIN_PRICE_CENTS


def apply_price_rule(
    rule: BulkPriceRule,
    *,
    median_cents: int | None,
    price_cents: int | None,
    listing_format: ListingFormat,
) -> int | None:
    """Return the card's new price, or None when the card lacks the rule's basis.

    An auction on the median basis starts at the usual share of the adjusted median.
    """
    basis_cents = median_cents if rule.basis is PriceBasis.MEDIAN else price_cents
    if basis_cents is None:
        return None
    adjusted_cents = calculate_percentage(basis_cents, 100 + rule.adjustment_percent)
    if rule.basis is PriceBasis.MEDIAN:
        adjusted_cents = suggest_price(adjusted_cents, listing_format) or adjusted_cents
    return min(max(adjusted_cents, rule.floor_cents, MIN_PRICE_CENTS), MAX_PRICE_CENTS)
