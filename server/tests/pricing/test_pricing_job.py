from datetime import timedelta

import pytest
import time_machine

from flipstack.cards.attributes import CompsStatus, GradingCompany
from flipstack.cards.states import CardStatus
from flipstack.database import get_utc_now
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.pricing.jobs import price_next_card
from tests.factories import create_card
from tests.pricing.support import TITLE, StubCompsSource, build_listing, build_listings
from tests.support import run_until_idle


@pytest.fixture
def comps_source():
    source = StubCompsSource()
    source.listings = [
        *build_listings(1800, 2000, 2600),
        build_listing(4500, title=f"{TITLE} PSA 9"),
        build_listing(12_000, title=f"{TITLE} PSA 10"),
        build_listing(700, title=f"{TITLE} Silver"),
    ]
    return source


def create_priced_card(user, **attributes):
    card = create_card(user, pricing_due_at=get_utc_now(), **attributes)
    run_until_idle(price_next_card)
    return card


def run_job_after(**duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        run_until_idle(price_next_card)


def test_fixed_price_is_raw_median(user):
    card = create_priced_card(user)

    assert (card.price_cents, card.median_cents, card.comp_count) == (2000, 2000, 3)


def test_shipping_follows_suggested_price(user):
    assert create_priced_card(user).shipping_method is ShippingMethod.GROUND


def test_auction_starts_at_70_percent_of_median(user):
    assert create_priced_card(user, format=ListingFormat.AUCTION).price_cents == 1399


@pytest.mark.parametrize(
    ("company", "grade_value", "expected_price_cents"),
    [
        (GradingCompany.PSA, 9, 4500),
        (GradingCompany.PSA, 10, 12_000),
        (GradingCompany.PSA, 8, None),
        (GradingCompany.BGS, 10, None),
    ],
)
def test_graded_card_is_priced_only_from_its_own_grade(
    user, company, grade_value, expected_price_cents
):
    card = create_priced_card(user, grading_company=company, grade_value=grade_value)

    assert card.price_cents == expected_price_cents


def test_price_stays_empty_without_comps(user, comps_source):
    comps_source.listings = []

    card = create_priced_card(user)

    assert (card.price_cents, card.comps_status) == (None, CompsStatus.AVAILABLE)


def test_typed_price_never_changes(user):
    card = create_priced_card(user, price_cents=555)

    assert (card.price_cents, card.median_cents) == (555, 2000)


def test_new_median_keeps_publish_confirmation_of_ready_card_valid(user):
    assert create_priced_card(user, status=CardStatus.READY, price_cents=555).version == 1


def test_corrected_card_is_priced_again(client, user):
    card = create_priced_card(user)

    client.patch(f"/cards/{card.id}", json={"parallel": "Silver"})
    run_until_idle(price_next_card)

    assert card.price_cents == 700


def test_card_corrected_during_search_gets_new_identitys_price(client, user, comps_source):
    card = create_card(user, pricing_due_at=get_utc_now())
    card_url, search_sales = f"/cards/{card.id}", comps_source.search_sales

    def correct_and_search(identity):
        client.patch(card_url, json={"parallel": "Silver"})
        return search_sales(identity)

    comps_source.search_sales = correct_and_search
    run_until_idle(price_next_card)

    assert card.price_cents == 700


def test_price_typed_during_search_is_kept(client, user, comps_source):
    card = create_card(user, pricing_due_at=get_utc_now())
    card_url, search_sales = f"/cards/{card.id}", comps_source.search_sales

    def type_price_and_search(identity):
        client.patch(card_url, json={"priceCents": 555})
        return search_sales(identity)

    comps_source.search_sales = type_price_and_search
    run_until_idle(price_next_card)

    assert (card.price_cents, card.median_cents) == (555, 2000)


def test_outage_is_not_recorded_as_no_sales(user, comps_source):
    comps_source.is_available = False

    assert create_priced_card(user).comps_status is CompsStatus.UNAVAILABLE


def test_card_is_priced_after_outage_ends(user, comps_source):
    comps_source.is_available = False
    card = create_priced_card(user)

    comps_source.is_available = True
    run_job_after(seconds=61)

    assert (card.price_cents, card.comps_status) == (2000, CompsStatus.AVAILABLE)


def test_outage_keeps_price_from_expired_search(user, comps_source):
    card = create_priced_card(user)

    comps_source.is_available = False
    run_job_after(hours=25)

    assert (card.price_cents, card.comps_status) == (2000, CompsStatus.UNAVAILABLE)


def test_median_of_live_listing_is_refreshed_daily(user, comps_source):
    card = create_priced_card(user, status=CardStatus.LISTED, price_cents=2000)

    comps_source.listings = build_listings(1500)
    run_job_after(hours=25)

    assert (card.median_cents, card.price_cents) == (1500, 2000)


def test_sold_card_leaves_the_schedule(user, comps_source):
    card = create_priced_card(user, status=CardStatus.SOLD, price_cents=2000)

    assert (card.pricing_due_at, comps_source.search_count) == (None, 0)
