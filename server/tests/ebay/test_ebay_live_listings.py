from dataclasses import replace

import pytest

from dev.fake_ebay import EbayError, Fault
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    Auction,
    FixedPrice,
    ListingStatus,
    RefusalReason,
    RefusedError,
)
from tests.ebay.support import create_content


@pytest.fixture
def auction_content(content):
    return replace(content, pricing=Auction(99, 7))


@pytest.fixture
def auction(marketplace, seller, auction_content):
    return marketplace.publish_listing(seller, auction_content)


def test_unknown_sku_has_no_listing(marketplace, seller):
    assert marketplace.find_listing(seller, "unknown") is None


@pytest.mark.parametrize(
    ("ebay_status", "expected_status"),
    [("ENDED", ListingStatus.ENDED), ("EBAY_ENDED", ListingStatus.REMOVED)],
)
def test_ending_on_ebay_is_reported(
    marketplace, fake_ebay, seller, content, listing, ebay_status, expected_status
):
    fake_ebay.end_listing(listing.listing_id, ebay_status)

    assert marketplace.find_listing(seller, content.sku).status is expected_status


def test_won_auction_is_sold_before_checkout(marketplace, fake_ebay, seller, content, auction):
    fake_ebay.place_bid(auction.listing_id, 500)
    fake_ebay.end_auction(auction.listing_id)

    found = marketplace.find_listing(seller, content.sku)

    assert found.status is ListingStatus.SOLD


def test_revision_changes_the_title_and_price(marketplace, fake_ebay, seller, content, listing):
    marketplace.revise_listing(
        seller, content, replace(content, title="New", pricing=FixedPrice(999))
    )

    revised = fake_ebay.get_listing(listing.listing_id)
    assert (revised.title, revised.price_cents) == ("New", 999)


def test_refused_title_leaves_the_price_unchanged(marketplace, fake_ebay, seller, content, listing):
    refusal = EbayError(400, 25019, "The title contains improper words.")
    fake_ebay.faults.inject("create_or_replace_inventory_item", refusal)

    with pytest.raises(RefusedError, match="improper words"):
        marketplace.revise_listing(
            seller, content, replace(content, title="New", pricing=FixedPrice(999))
        )

    assert fake_ebay.get_listing(listing.listing_id).price_cents == 1200


def test_revision_cannot_take_an_envelope_listing_to_the_cap(marketplace, seller):
    content = create_content(marketplace, seller, ShippingMethod.ENVELOPE)
    marketplace.publish_listing(seller, content)

    with pytest.raises(RefusedError) as error:
        marketplace.revise_listing(seller, content, replace(content, pricing=FixedPrice(2000)))

    assert error.value.reason is RefusalReason.ENVELOPE_INELIGIBLE


def test_price_revision_does_not_write_the_item(marketplace, fake_ebay, seller, content, listing):
    marketplace.revise_listing(seller, content, replace(content, pricing=FixedPrice(999)))

    assert len(fake_ebay.get_calls("create_or_replace_inventory_item")) == 1


def test_sold_listing_is_not_revised(marketplace, fake_ebay, seller, content, listing):
    fake_ebay.orders.buy(listing.listing_id)

    result = marketplace.revise_listing(seller, content, replace(content, title="New"))

    assert result.status is ListingStatus.SOLD
    assert fake_ebay.get_listing(listing.listing_id).title == content.title


def test_auction_with_a_bid_cannot_be_revised(
    marketplace, fake_ebay, seller, auction_content, auction
):
    fake_ebay.place_bid(auction.listing_id, 500)

    with pytest.raises(RefusedError) as error:
        marketplace.revise_listing(
            seller, auction_content, replace(auction_content, pricing=Auction(199, 7))
        )

    assert error.value.reason is RefusalReason.REVISION_BLOCKED


def test_ending_withdraws_the_listing(marketplace, fake_ebay, seller, content, listing):
    ended = marketplace.end_listing(seller, content.sku)

    assert ended == replace(listing, status=ListingStatus.ENDED)
    assert fake_ebay.get_active_listings() == []


@pytest.mark.usefixtures("listing")
def test_ending_succeeds_when_the_response_is_lost(marketplace, fake_ebay, seller, content):
    fake_ebay.faults.inject("withdraw_offer", Fault.TIMEOUT_AFTER_COMMIT)

    assert marketplace.end_listing(seller, content.sku).status is ListingStatus.ENDED


def test_ending_reports_a_sale_that_came_first(marketplace, fake_ebay, seller, content, listing):
    fake_ebay.faults.inject("get_offers", lambda: fake_ebay.orders.buy(listing.listing_id))

    assert marketplace.end_listing(seller, content.sku).status is ListingStatus.SOLD


@pytest.mark.usefixtures("listing")
def test_refused_ending_is_reported(marketplace, fake_ebay, seller, content):
    fake_ebay.faults.inject("withdraw_offer", EbayError(400, 25002, "It cannot be ended now."))

    with pytest.raises(RefusedError, match="cannot be ended"):
        marketplace.end_listing(seller, content.sku)


def test_promotion_sets_the_rate(marketplace, fake_ebay, seller, listing):
    marketplace.promote_listing(seller, listing.listing_id, 4)

    assert fake_ebay.get_ad_rate(listing.listing_id) == "4.0"


@pytest.mark.parametrize("operation", ["create_campaign", "create_ad_by_listing_id"])
def test_promotion_survives_a_lost_response(marketplace, fake_ebay, seller, listing, operation):
    fake_ebay.faults.inject(operation, Fault.TIMEOUT_AFTER_COMMIT)

    marketplace.promote_listing(seller, listing.listing_id, 4.5)

    assert fake_ebay.get_ad_rate(listing.listing_id) == "4.5"
    assert len(fake_ebay.get_seller().campaigns) == 1


def test_ended_campaign_is_replaced(marketplace, fake_ebay, seller, listing):
    marketplace.promote_listing(seller, listing.listing_id, 4)
    [campaign] = fake_ebay.get_seller().campaigns.values()
    campaign.status = "ENDED"
    second = marketplace.publish_listing(seller, create_content(marketplace, seller))

    marketplace.promote_listing(seller, second.listing_id, 5)

    assert fake_ebay.get_ad_rate(second.listing_id) == "5.0"


def test_ineligible_seller_is_told_why_promotion_failed(marketplace, fake_ebay, seller, listing):
    fake_ebay.get_seller().is_eligible_for_ads = False

    with pytest.raises(RefusedError, match="good standing"):
        marketplace.promote_listing(seller, listing.listing_id, 4)
