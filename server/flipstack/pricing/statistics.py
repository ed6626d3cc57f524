"""Summary statistics of one grade's sales."""

import statistics
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from flipstack.money import round_to_cents

WINDOW_DAYS = 90
TREND_DAYS = 30
MIN_RELIABLE_SALE_COUNT = 3
# Prices are widely spread when the interquartile range exceeds this share of the median.
WIDE_SPREAD_RATIO = 0.5


class PricePoint(NamedTuple):
    sold_on: date
    price_cents: int


@dataclass(frozen=True, slots=True, kw_only=True)
class PriceSummary:
    sale_count: int
    median_cents: int
    low_cents: int
    high_cents: int
    lower_quartile_cents: int
    upper_quartile_cents: int
    is_thin: bool
    is_widely_spread: bool
    trend_percent: int | None


def get_window_start(today: date) -> date:
    """Return the earliest sale date that is counted on `today`."""
    return today - timedelta(days=WINDOW_DAYS)


def calculate_median_cents(prices_cents: Sequence[int]) -> int:
    """Return the median of the non-empty `prices_cents`, rounding half a cent up."""
    return round_to_cents(statistics.median(Decimal(price) for price in prices_cents))


def summarize_prices(points: Sequence[PricePoint], today: date) -> PriceSummary | None:
    """Summarize the `points` inside the 90-day window, or return None if it has none."""
    counted = [point for point in points if point.sold_on >= get_window_start(today)]
    if not counted:
        return None
    prices_cents = [point.price_cents for point in counted]
    median_cents = calculate_median_cents(prices_cents)
    lower_cents, upper_cents = _calculate_quartiles(prices_cents)
    is_widely_spread = upper_cents - lower_cents > median_cents * WIDE_SPREAD_RATIO
    return PriceSummary(
        sale_count=len(counted),
        median_cents=median_cents,
        low_cents=min(prices_cents),
        high_cents=max(prices_cents),
        lower_quartile_cents=lower_cents,
        upper_quartile_cents=upper_cents,
        is_thin=len(counted) < MIN_RELIABLE_SALE_COUNT,
        is_widely_spread=is_widely_spread,
        # With scattered prices, a difference between two small medians is noise.
        trend_percent=None if is_widely_spread else _calculate_trend_percent(counted, today),
    )


def _calculate_quartiles(prices_cents: Sequence[int]) -> tuple[int, int]:
    if len(prices_cents) == 1:
        return prices_cents[0], prices_cents[0]
    lower, _, upper = statistics.quantiles(map(Decimal, prices_cents), method="inclusive")
    return round_to_cents(lower), round_to_cents(upper)


def _calculate_trend_percent(points: Sequence[PricePoint], today: date) -> int | None:
    """Compare the median of the last 30 days with the median of the rest of the window."""
    boundary = today - timedelta(days=TREND_DAYS)
    recent_cents = [point.price_cents for point in points if point.sold_on >= boundary]
    earlier_cents = [point.price_cents for point in points if point.sold_on < boundary]
    if min(len(recent_cents), len(earlier_cents)) < MIN_RELIABLE_SALE_COUNT:
        return None
    ratio = calculate_median_cents(recent_cents) / calculate_median_cents(earlier_cents)
    return round((ratio - 1) * 100)
