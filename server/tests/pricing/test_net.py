from dataclasses import replace

from hypothesis import given
from hypothesis import strategies as st

from flipstack.accounts.models import User
from flipstack.config import FeeRates
from flipstack.listing_options import MAX_PRICE_CENTS, ListingFormat, ShippingMethod
from flipstack.pricing.net import (
    SaleTerms,
    estimate_card_net,
    estimate_net,
    find_envelope_alternative,
)
from tests.factories import create_card

SELLER = User(envelope_charge_cents=125, ground_charge_cents=499)
UNTAXED_RATES = FeeRates(estimated_sales_tax_percent=0)

sale_terms = st.builds(
    SaleTerms,
    price_cents=st.integers(99, 3000) | st.integers(99, MAX_PRICE_CENTS),
    shipping_method=st.sampled_from(ShippingMethod),
    format=st.sampled_from(ListingFormat),
    promote_rate=st.none() | st.sampled_from([2, 4.5, 15]),
    is_graded=st.booleans(),
)


def build_envelope_terms(price_cents, **options):
    return SaleTerms(price_cents=price_cents, shipping_method=ShippingMethod.ENVELOPE, **options)


def build_ground_terms(price_cents, **options):
    return SaleTerms(price_cents=price_cents, shipping_method=ShippingMethod.GROUND, **options)


def test_net_is_price_and_shipping_less_fees_promotion_and_postage():
    estimate = estimate_net(build_envelope_terms(1850, promote_rate=4), SELLER, UNTAXED_RATES)

    assert (estimate.fee_cents, estimate.promo_fee_cents, estimate.postage_cents) == (302, 79, 82)
    assert estimate.net_cents == 1512


def test_fee_is_charged_on_estimated_sales_tax():
    rates = FeeRates(estimated_sales_tax_percent=10, final_value_percent=10)

    assert estimate_net(build_ground_terms(9501), SELLER, rates).fee_cents == 1100 + 40


def test_order_fee_is_lower_up_to_ten_dollars():
    rates = FeeRates(estimated_sales_tax_percent=0, final_value_percent=0)

    assert estimate_net(build_envelope_terms(875), SELLER, rates).fee_cents == 30
    assert estimate_net(build_envelope_terms(876), SELLER, rates).fee_cents == 40


def test_amount_above_tier_pays_lower_percentage():
    estimate = estimate_net(build_ground_terms(850_000 - 499), SELLER, UNTAXED_RATES)

    assert estimate.fee_cents == 99_375 + 2350 + 40


def test_auction_has_no_promotion_fee():
    terms = build_envelope_terms(1000, format=ListingFormat.AUCTION, promote_rate=5)

    assert estimate_net(terms, SELLER, FeeRates()).promo_fee_cents == 0


def test_cheap_card_by_ground_loses_money():
    assert estimate_net(build_ground_terms(99), SELLER, FeeRates()).net_cents < 0


def test_envelope_is_suggested_just_above_its_cap():
    assert (
        find_envelope_alternative(build_ground_terms(2100), SELLER, FeeRates()).price_cents == 1999
    )


def test_envelope_is_not_suggested_far_above_its_cap():
    assert find_envelope_alternative(build_ground_terms(3000), SELLER, FeeRates()) is None


def test_envelope_is_not_suggested_for_graded_card():
    terms = build_ground_terms(2100, is_graded=True)

    assert find_envelope_alternative(terms, SELLER, FeeRates()) is None


@given(sale_terms)
def test_suggested_envelope_always_keeps_more(terms):
    alternative = find_envelope_alternative(terms, SELLER, FeeRates())

    net_cents = estimate_net(terms, SELLER, FeeRates()).net_cents
    assert alternative is None or alternative.net_cents > net_cents


@given(sale_terms)
def test_one_dollar_more_keeps_up_to_one_dollar_more(terms):
    higher_terms = replace(terms, price_cents=terms.price_cents + 100)

    higher, lower = (estimate_net(each, SELLER, FeeRates()) for each in (higher_terms, terms))

    assert 0 < higher.net_cents - lower.net_cents <= 100


def test_card_estimate_ignores_rate_of_unpromoted_card(user):
    card = create_card(user, price_cents=1200, promote=False, promote_rate=10)

    assert estimate_card_net(card, user).promo_fee_cents == 0


def test_route_uses_sellers_shipping_charge(client):
    client.patch("/me", json={"groundChargeCents": 600})

    response = client.get("/net-estimate?priceCents=4500&shippingMethod=ground")

    assert response.json["estimate"]["shippingChargeCents"] == 600
