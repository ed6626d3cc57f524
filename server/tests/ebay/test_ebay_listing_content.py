from dataclasses import replace

import pytest

from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    Auction,
    FixedPrice,
    Grading,
    RefusalReason,
    RefusedError,
)
from tests.ebay.support import CARD, create_content


@pytest.fixture
def publish_card(marketplace, fake_ebay, seller):
    """Publish content with the given changes, and return the fake's listing."""

    def publish_content(**changes):
        content = create_content(marketplace, seller, **changes)
        return fake_ebay.get_listing(marketplace.publish_listing(seller, content).listing_id)

    return publish_content


def test_listing_has_the_title_price_and_category(publish_card):
    listing = publish_card(title="1999 Apex Luis Peña #4", pricing=FixedPrice(1205))

    assert (listing.title, listing.price_cents) == ("1999 Apex Luis Peña #4", 1205)
    assert listing.offer["categoryId"] == "261328"


def test_charges_override_the_policy(publish_card, fake_ebay):
    terms = fake_ebay.get_shipping_terms(publish_card().listing_id)

    assert (terms.cost_cents, terms.additional_cost_cents) == (150, 25)


@pytest.mark.parametrize(
    ("condition", "expected_id"),
    [
        ("mint", "400010"),
        ("near_mint", "400010"),
        ("excellent", "400011"),
        ("very_good", "400012"),
        ("poor", "400013"),
    ],
)
def test_ungraded_condition_is_a_numeric_descriptor(publish_card, condition, expected_id):
    item = publish_card(card=replace(CARD, condition=condition)).item

    assert item["condition"] == "USED_VERY_GOOD"
    assert item["conditionDescriptors"] == [{"name": "40001", "values": [expected_id]}]


def test_graded_card_has_grader_grade_and_certificate_descriptors(publish_card):
    item = publish_card(card=replace(CARD, grading=Grading("bgs", 9.5, "0012345"))).item

    assert item["condition"] == "LIKE_NEW"
    assert item["conditionDescriptors"] == [
        {"name": "27501", "values": ["275013"]},
        {"name": "27502", "values": ["275021"]},
        {"name": "27503", "additionalInfo": "0012345"},
    ]


@pytest.mark.parametrize(("grade", "expected_id"), [(10, "275020"), (5, "2750210"), (1, "2750218")])
def test_grade_ids_count_half_points_down_from_ten(publish_card, grade, expected_id):
    item = publish_card(card=replace(CARD, grading=Grading("PSA", grade))).item

    assert item["conditionDescriptors"][1]["values"] == [expected_id]


@pytest.mark.parametrize("changes", [{"condition": None}, {"grading": Grading("PSA", 9.3)}])
def test_card_without_a_listable_condition_is_refused(publish_card, changes):
    with pytest.raises(RefusedError):
        publish_card(card=replace(CARD, **changes))


def test_item_specifics_describe_the_card(publish_card):
    card = replace(CARD, sport="hockey", parallel="Gold", is_rookie=True, print_run=50)

    aspects = publish_card(card=card).item["product"]["aspects"]

    assert aspects == {
        "Sport": ["Ice Hockey"],
        "Player/Athlete": ["Mateo Vargas"],
        "Season": ["2023"],
        "Set": ["2023 Apex Chrome"],
        "Parallel/Variety": ["Gold"],
        "Card Number": ["27"],
        "Print Run": ["50"],
        "Type": ["Sports Trading Card"],
        "Features": ["Rookie", "Serial Numbered"],
    }


def test_long_item_specific_is_truncated(publish_card):
    aspects = publish_card(card=replace(CARD, parallel="x" * 80)).item["product"]["aspects"]

    assert aspects["Parallel/Variety"] == ["x" * 50]


def test_description_escapes_the_sellers_text(publish_card):
    listing = publish_card(card=replace(CARD, player="<script>A & B</script>"))

    assert "&lt;script&gt;A &amp; B&lt;/script&gt;" in listing.offer["listingDescription"]


def test_title_loses_angle_brackets_and_emoji(publish_card):
    assert publish_card(title="Vargas \N{FIRE} <RC>\t#27").title == "Vargas RC #27"


def test_best_offer_declines_only_offers_below_the_floor(publish_card):
    listing = publish_card(pricing=FixedPrice(1200, accepts_offers=True, auto_decline_cents=900))

    assert listing.offer["listingPolicies"]["bestOfferTerms"] == {
        "bestOfferEnabled": True,
        "autoDeclinePrice": {"value": "8.99", "currency": "USD"},
    }


def test_auction_is_accepted_with_the_apps_payment_policy(publish_card):
    listing = publish_card(pricing=Auction(99, duration_days=5))

    assert (listing.is_auction, listing.price_cents) == (True, 99)
    assert listing.offer["listingDuration"] == "DAYS_5"


def test_envelope_is_accepted_below_the_price_cap(publish_card):
    assert publish_card(service=ShippingMethod.ENVELOPE, pricing=FixedPrice(1999)).is_active


@pytest.mark.parametrize(
    "changes",
    [
        {"pricing": FixedPrice(2000)},
        {"pricing": Auction(2000, 7)},
        {"card": replace(CARD, grading=Grading("PSA", 8))},
    ],
    ids=["fixed price at cap", "starting bid at cap", "graded"],
)
def test_ineligible_envelope_listing_is_refused(publish_card, fake_ebay, changes):
    with pytest.raises(RefusedError) as error:
        publish_card(service=ShippingMethod.ENVELOPE, **changes)

    assert error.value.reason is RefusalReason.ENVELOPE_INELIGIBLE
    assert fake_ebay.get_active_listings() == []
