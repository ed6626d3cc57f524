import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from flipstack.cards.attributes import Condition
from flipstack.cards.drafts import build_title, choose_shipping_method, suggest_price
from flipstack.cards.models import Card
from flipstack.listing_options import ListingFormat

CASES = json.loads(Path(__file__).with_name("draft_rule_cases.json").read_bytes())
medians = st.integers(min_value=1, max_value=10_000_000)


@pytest.mark.parametrize("case", CASES["titles"], ids=lambda case: case["name"])
def test_title_formula(case):
    fields = case["card"]
    card = Card(
        year=fields["year"],
        set_name=fields["set"],
        player=fields["player"],
        parallel=fields["parallel"],
        card_number=fields["cardNumber"],
        condition=Condition(fields["condition"]),
        grading_company=fields["gradingCompany"],
        grade_value=fields["gradeValue"],
    )

    assert build_title(card) == case["expected"]


@pytest.mark.parametrize("case", CASES["shipping"], ids=lambda case: case["name"])
def test_shipping_rule(case):
    fields = case["card"]
    card = Card(
        price_cents=fields["priceCents"],
        format=ListingFormat(fields["format"]),
        median_cents=fields["medianCents"],
        grading_company=fields["gradingCompany"],
    )

    assert choose_shipping_method(card, case["thresholdCents"]) == case["expected"]


def test_no_median_suggests_no_price():
    assert suggest_price(None, ListingFormat.FIXED) is None


@given(medians)
def test_fixed_price_is_the_median_but_at_least_99_cents(median_cents):
    assert suggest_price(median_cents, ListingFormat.FIXED) == max(99, median_cents)


def test_auction_for_a_20_dollar_median_starts_at_13_99():
    assert suggest_price(2000, ListingFormat.AUCTION) == 1399


@given(medians)
def test_auction_starts_at_the_99_ending_nearest_to_70_percent(median_cents):
    price_cents = suggest_price(median_cents, ListingFormat.AUCTION)

    assert price_cents % 100 == 99
    assert abs(price_cents * 10 - max(990, median_cents * 7)) <= 500
