from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from flipstack.pricing.statistics import PricePoint, calculate_median_cents, summarize_prices

TODAY = date(2027, 1, 10)

price_lists = st.lists(st.integers(1, 100_000_000), min_size=1, max_size=30)


def build_points(prices_cents, age_days=1):
    return [PricePoint(TODAY - timedelta(days=age_days), price) for price in prices_cents]


def test_median_of_even_count_rounds_half_a_cent_up():
    assert calculate_median_cents([1000, 1001]) == 1001


def test_window_includes_day_90_and_excludes_day_91():
    points = build_points([1000], age_days=90) + build_points([9000], age_days=91)

    assert summarize_prices(points, TODAY).high_cents == 1000


def test_only_older_sales_give_no_summary():
    assert summarize_prices(build_points([1000], age_days=91), TODAY) is None


def test_fewer_than_three_sales_are_thin():
    assert summarize_prices(build_points([1000, 1100]), TODAY).is_thin
    assert not summarize_prices(build_points([1000, 1100, 1200]), TODAY).is_thin


def test_scattered_prices_are_widely_spread():
    assert summarize_prices(build_points([500, 900, 2000, 3500]), TODAY).is_widely_spread


def test_one_outlier_is_not_a_wide_spread():
    summary = summarize_prices(build_points([1000, 1050, 1100, 1150, 9000]), TODAY)

    assert not summary.is_widely_spread


def test_trend_compares_last_30_days_with_earlier_sales():
    points = build_points([1100] * 3) + build_points([1000] * 3, age_days=60)

    assert summarize_prices(points, TODAY).trend_percent == 10


def test_trend_needs_three_sales_in_each_period():
    points = build_points([1100] * 2) + build_points([1000] * 9, age_days=60)

    assert summarize_prices(points, TODAY).trend_percent is None


@given(price_lists)
def test_statistics_are_ordered(prices_cents):
    summary = summarize_prices(build_points(prices_cents), TODAY)

    statistics = [
        summary.low_cents,
        summary.lower_quartile_cents,
        summary.median_cents,
        summary.upper_quartile_cents,
        summary.high_cents,
    ]
    assert statistics == sorted(statistics)


@given(price_lists)
def test_median_has_at_most_half_of_prices_on_each_side(prices_cents):
    median_cents = calculate_median_cents(prices_cents)

    assert sum(price < median_cents for price in prices_cents) <= len(prices_cents) / 2
    assert sum(price > median_cents for price in prices_cents) <= len(prices_cents) / 2


@given(price_lists, price_lists)
def test_older_sales_never_change_summary(prices_cents, older_prices_cents):
    points = build_points(prices_cents)
    older_points = build_points(older_prices_cents, age_days=91)

    assert summarize_prices(points + older_points, TODAY) == summarize_prices(points, TODAY)
