from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flipstack.pricing.grading import GradingVerdict, compare_grades
from flipstack.pricing.statistics import PricePoint, summarize_prices
from tests.factories import create_card
from tests.pricing.support import TITLE, build_listings, store_feed_sales

TODAY = date(2027, 1, 10)


def build_summary(median_cents, sale_count=3):
    if median_cents is None:
        return None
    return summarize_prices([PricePoint(TODAY, median_cents)] * sale_count, TODAY)


def compare_medians(raw_cents, g9_cents, g10_cents):
    return compare_grades(
        raw=build_summary(raw_cents),
        g9=build_summary(g9_cents),
        g10=build_summary(g10_cents),
        grading_fee_cents=2500,
        shipping_cents=500,
    )


@pytest.fixture
def card(user):
    store_feed_sales(
        *build_listings(1900, 2000, 2100),
        *build_listings(4400, 4500, 4600, title=f"{TITLE} PSA 9"),
        *build_listings(11_000, 12_000, 13_000, title=f"{TITLE} PSA 10"),
    )
    return create_card(user)


def get_comparison(client, card, **costs):
    return client.get("/grade-comparison", query_string={"cardId": card.id, **costs}).json


def test_gain_is_grade_median_less_raw_median_fee_and_shipping(client, card):
    comparison = get_comparison(client, card, gradingFeeCents=2500, gradingShippingCents=500)

    assert (comparison["g9"]["gainCents"], comparison["g10"]["gainCents"]) == (-500, 7000)


def test_omitted_costs_are_the_remembered_ones(client, card):
    client.patch("/me", json={"gradingFeeCents": 1900, "gradingShippingCents": 0})

    assert get_comparison(client, card)["g9"]["gainCents"] == 600


def test_zero_cost_is_not_replaced_by_remembered_cost(client, card):
    comparison = get_comparison(client, card, gradingFeeCents=0, gradingShippingCents=0)

    assert comparison["g9"]["gainCents"] == 2500


def test_grade_with_two_sales_has_no_median_or_gain():
    comparison = compare_grades(
        raw=build_summary(2000),
        g9=build_summary(4500, sale_count=2),
        g10=None,
        grading_fee_cents=0,
        shipping_cents=0,
    )

    assert (comparison.g9.median_cents, comparison.g9.gain_cents) == (None, None)


@pytest.mark.parametrize(
    ("medians_cents", "expected_verdict"),
    [
        ((2000, 5001, 12_000), GradingVerdict.PAYS_AT_9),
        ((2000, 5000, 12_000), GradingVerdict.PAYS_ONLY_AT_10),
        ((2000, None, 12_000), GradingVerdict.PAYS_AT_10),
        ((2000, 4500, None), GradingVerdict.DOES_NOT_PAY_AT_9),
        ((2000, 3000, 5000), GradingVerdict.DOES_NOT_PAY),
        ((2000, None, None), GradingVerdict.NOT_ENOUGH_SALES),
        ((None, 4500, 12_000), GradingVerdict.NOT_ENOUGH_SALES),
    ],
)
def test_verdict_follows_gains(medians_cents, expected_verdict):
    assert compare_medians(*medians_cents).verdict is expected_verdict


@given(st.integers(1, 4999), st.integers(5001, 10_000_000))
def test_break_even_is_smallest_share_of_tens_without_loss(g9_cents, g10_cents):
    comparison = compare_medians(2000, g9_cents, g10_cents)

    def calculate_gain(percent):
        return percent * comparison.g10.gain_cents + (100 - percent) * comparison.g9.gain_cents

    percent = comparison.break_even_percent
    assert calculate_gain(percent - 1) < 0 <= calculate_gain(percent)
