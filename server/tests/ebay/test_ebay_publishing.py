from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import replace
from uuid import uuid4

import pytest

from dev.fake_ebay import EbayError, Fault
from flipstack.marketplace import (
    Auction,
    FixedPrice,
    ListingStatus,
    RefusalReason,
    RefusedError,
    UnavailableError,
)

PRODUCT_ERROR = EbayError(400, 25002, "A user error has occurred. The Set value is not valid.")


def get_active_listing_ids(fake_ebay):
    return [listing.listing_id for listing in fake_ebay.get_active_listings()]


def fail_first_publish(marketplace, fake_ebay, seller, content):
    fake_ebay.faults.inject("publish_offer", PRODUCT_ERROR)
    with pytest.raises(RefusedError) as error:
        marketplace.publish_listing(seller, content)
    return error.value


def test_published_listing_links_to_its_page(listing):
    assert listing.status is ListingStatus.ACTIVE
    assert listing.url == f"https://www.ebay.com/itm/{listing.listing_id}"


def test_repeated_publish_adopts_the_listing(marketplace, fake_ebay, seller, content, listing):
    assert marketplace.publish_listing(seller, content) == listing
    assert len(fake_ebay.get_calls("publish_offer")) == 1


def test_repeated_publish_does_not_relist_a_sold_card(
    marketplace, fake_ebay, seller, content, listing
):
    fake_ebay.orders.buy(listing.listing_id)

    adopted = marketplace.publish_listing(seller, content)

    assert (adopted.listing_id, adopted.status) == (listing.listing_id, ListingStatus.SOLD)
    assert get_active_listing_ids(fake_ebay) == []


@pytest.mark.parametrize("fault", Fault)
@pytest.mark.parametrize(
    "operation", ["create_or_replace_inventory_item", "create_offer", "publish_offer"]
)
def test_fault_at_any_step_ends_in_one_listing(
    marketplace, fake_ebay, seller, content, operation, fault
):
    fake_ebay.faults.inject(operation, fault)

    listing = marketplace.publish_listing(seller, content)

    assert get_active_listing_ids(fake_ebay) == [listing.listing_id]


def test_offer_is_read_instead_of_published_again_after_a_lost_response(
    marketplace, fake_ebay, seller, content
):
    fake_ebay.faults.inject("publish_offer", Fault.ERROR_AFTER_COMMIT)

    marketplace.publish_listing(seller, content)

    assert len(fake_ebay.get_calls("publish_offer")) == 1


def test_lasting_replication_delay_is_transient(marketplace, fake_ebay, seller, content):
    fake_ebay.faults.inject("create_offer", Fault.AVAILABILITY_NOT_FOUND, count=None)

    with pytest.raises(UnavailableError):
        marketplace.publish_listing(seller, content)


def test_listing_that_went_live_in_an_outage_is_adopted_later(
    marketplace, fake_ebay, seller, content
):
    fake_ebay.faults.inject("publish_offer", Fault.TIMEOUT_AFTER_COMMIT)
    fake_ebay.faults.inject("get_offers", Fault.ERROR_BEFORE_COMMIT, count=None, skip_count=1)
    with pytest.raises(UnavailableError):
        marketplace.publish_listing(seller, content)
    fake_ebay.faults.clear()

    listing = marketplace.publish_listing(seller, content)

    assert get_active_listing_ids(fake_ebay) == [listing.listing_id]


def test_concurrent_publishes_share_one_listing(marketplace, fake_ebay, seller, content):
    fake_ebay.faults.latency_seconds = 0.01

    with ThreadPoolExecutor(4) as executor:
        listings = list(executor.map(marketplace.publish_listing, [seller] * 4, [content] * 4))

    assert [listing.listing_id for listing in listings] == get_active_listing_ids(fake_ebay) * 4


def test_random_failures_never_duplicate_a_listing(marketplace, fake_ebay, seller, content):
    skus = [uuid4().hex for _ in range(25)]
    fake_ebay.faults.set_failure_rate(0.4, seed=1)

    for sku in skus:
        listing = None
        while listing is None:
            with suppress(UnavailableError):
                listing = marketplace.publish_listing(seller, replace(content, sku=sku))

    assert [listing.sku for listing in fake_ebay.state.listings.values()] == skus


def test_user_error_is_a_refusal_in_ebays_words(marketplace, fake_ebay, seller, content):
    error = fail_first_publish(marketplace, fake_ebay, seller, content)

    assert error.message == "eBay says: The Set value is not valid."


def test_retry_after_a_refusal_publishes_the_corrected_content(
    marketplace, fake_ebay, seller, content
):
    fail_first_publish(marketplace, fake_ebay, seller, content)

    marketplace.publish_listing(seller, replace(content, title="Fixed", pricing=FixedPrice(999)))

    [listing] = fake_ebay.get_active_listings()
    assert (listing.title, listing.price_cents) == ("Fixed", 999)


def test_retry_after_a_refusal_can_change_the_format(marketplace, fake_ebay, seller, content):
    fail_first_publish(marketplace, fake_ebay, seller, content)

    listing = marketplace.publish_listing(seller, replace(content, pricing=Auction(99, 7)))

    assert fake_ebay.get_listing(listing.listing_id).is_auction
    assert marketplace.find_listing(seller, content.sku) == listing


def test_selling_limit_is_refused_without_a_retry(marketplace, fake_ebay, seller, content):
    fake_ebay.get_seller().selling_limit_cents = 1000

    with pytest.raises(RefusedError) as error:
        marketplace.publish_listing(seller, content)

    assert error.value.reason is RefusalReason.SELLING_LIMIT
    assert len(fake_ebay.get_calls("publish_offer")) == 1


def test_selling_limit_is_recognised_inside_a_user_error(marketplace, fake_ebay, seller, content):
    message = "This listing would cause you to exceed the amount you can list."
    fake_ebay.faults.inject("publish_offer", EbayError(400, 25002, message))

    with pytest.raises(RefusedError) as error:
        marketplace.publish_listing(seller, content)

    assert error.value.reason is RefusalReason.SELLING_LIMIT
