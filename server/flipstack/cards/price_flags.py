"""Flags a live price that is far from the card's current comps."""

from flipstack.listing_options import MAX_PRICE_CENTS, MIN_PRICE_CENTS

MIN_COMP_COUNT = 3
MIN_GAP_PERCENT = 25
MIN_GAP_CENTS = 200


def suggest_new_price(
    price_cents: int | None, median_cents: int | None, comp_count: int
) -> int | None:
    """Return the median when enough sales put it far above or below `price_cents`."""
    if price_cents is None or median_cents is None or comp_count < MIN_COMP_COUNT:
        return None
    gap_cents = abs(price_cents - median_cents)
    if gap_cents < MIN_GAP_CENTS or gap_cents * 100 <= median_cents * MIN_GAP_PERCENT:
        return None
    return min(max(median_cents, MIN_PRICE_CENTS), MAX_PRICE_CENTS)
