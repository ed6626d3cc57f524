from hypothesis import given
from hypothesis import strategies as st

from flipstack.listing_options import MAX_PRICE_CENTS, ListingFormat
from flipstack.pricing.bulk_prices import BulkPriceRule, PriceBasis, apply_price_rule
from tests.factories import create_card, create_user

amounts = st.integers(1, MAX_PRICE_CENTS)
rules = st.builds(
    BulkPriceRule,
    basis=st.sampled_from(PriceBasis),
    adjustment_percent=st.integers(-90, 200),
    floor_cents=st.integers(99, 10_000),
)


def apply_rule(rule, median_cents=2000, price_cents=1500, listing_format=ListingFormat.FIXED):
    return apply_price_rule(
        rule, median_cents=median_cents, price_cents=price_cents, listing_format=listing_format
    )


def test_median_is_adjusted_by_percentage():
    assert apply_rule(BulkPriceRule(basis=PriceBasis.MEDIAN, adjustment_percent=-15)) == 1700


def test_current_price_is_adjusted_by_percentage():
    assert apply_rule(BulkPriceRule(basis=PriceBasis.CURRENT_PRICE, adjustment_percent=10)) == 1650


def test_card_without_median_gets_no_price():
    assert apply_rule(BulkPriceRule(basis=PriceBasis.MEDIAN), median_cents=None) is None


@given(rules, amounts, amounts, st.sampled_from(ListingFormat))
def test_price_is_between_floor_and_maximum(rule, median_cents, price_cents, listing_format):
    new_price_cents = apply_rule(rule, median_cents, price_cents, listing_format)

    assert rule.floor_cents <= new_price_cents <= MAX_PRICE_CENTS


@given(st.integers(142, MAX_PRICE_CENTS))
def test_auction_starts_at_nearest_99_ending_to_70_percent(median_cents):
    rule = BulkPriceRule(basis=PriceBasis.MEDIAN)

    start_cents = apply_rule(rule, median_cents, listing_format=ListingFormat.AUCTION)

    assert start_cents % 100 == 99
    assert abs(start_cents * 10 - median_cents * 7) <= 500


def request_median_prices(client, *cards):
    records = [{"id": card.id, "format": "fixed", "priceCents": None} for card in cards]
    return client.post("/bulk-prices", json={"basis": "median", "cards": records}).json["prices"]


def test_route_prices_only_cards_with_median(client, user):
    card, card_without_comps = create_card(user, median_cents=1850), create_card(user)

    prices = request_median_prices(client, card, card_without_comps)

    assert prices == [{"cardId": str(card.id), "priceCents": 1850}]


def test_route_does_not_read_another_sellers_median(client):
    assert request_median_prices(client, create_card(create_user(), median_cents=1850)) == []
