from datetime import UTC, datetime, timedelta

import httpx
import pytest
import time_machine

from dev.fake_ebay import FakeEbay, Fault
from tests.fake_ebay.seller_client import (
    ACCOUNT_URL,
    AUCTION_FIELDS,
    INVENTORY_URL,
    SellerClient,
    build_amount,
    get_error_id,
)


def test_published_offer_reports_its_active_listing(seller):
    listing_id = seller.create_listing()

    assert seller.get_offer()["listing"] == {
        "listingId": listing_id,
        "listingStatus": "ACTIVE",
        "soldQuantity": 0,
    }


def test_second_offer_for_a_sku_names_the_first(seller):
    seller.put_item()
    offer_id = seller.post_offer().json()["offerId"]

    error = seller.post_offer().json()["errors"][0]

    assert error["parameters"] == [{"name": "offerId", "value": offer_id}]


@pytest.mark.parametrize(
    ("item_fields", "offer_fields", "expected_error_id"),
    [
        ({"product": {"aspects": {}}}, {}, 25002),
        ({"product": {"imageUrls": ["https://elsewhere.invalid/1.jpg"]}}, {}, 25015),
        ({"conditionDescriptors": []}, {}, 25021),
        ({"condition": "LIKE_NEW"}, {}, 25021),
        ({}, {"merchantLocationKey": "unknown"}, 25012),
        ({}, {"listingPolicies": {}}, 25007),
        ({}, {"pricingSummary": {"price": build_amount("0.98")}}, 25016),
        ({"availability": {}}, AUCTION_FIELDS, 25760),
    ],
)
def test_incomplete_offer_is_refused_at_publishing(
    seller, item_fields, offer_fields, expected_error_id
):
    seller.put_item(**item_fields)

    response = seller.publish_offer(seller.post_offer(**offer_fields))

    assert get_error_id(response) == expected_error_id


def test_auction_offer_refuses_available_quantity(seller):
    seller.put_item()

    assert get_error_id(seller.post_offer(**AUCTION_FIELDS, availableQuantity=1)) == 25762


def test_item_write_requires_accept_language(seller):
    del seller.headers["Accept-Language"]

    assert get_error_id(seller.put_item()) == 25709


def test_selling_limit_refuses_the_listing_beyond_it(fake_ebay, seller):
    fake_ebay.get_seller().selling_limit_quantity = 1
    seller.create_listing("first")
    seller.put_item("second")

    assert get_error_id(seller.publish_offer(seller.post_offer("second"))) == 25026


def test_withdrawn_offer_is_unpublished(seller):
    seller.create_listing()

    seller.post(f"{INVENTORY_URL}/offer/{seller.get_offer()['offerId']}/withdraw")

    assert seller.get_offer()["status"] == "UNPUBLISHED"


def test_item_write_revises_the_live_listing(fake_ebay, seller):
    listing_id = seller.create_listing()

    seller.put_item(product={"title": "New title"})

    assert fake_ebay.get_listing(listing_id).title == "New title"


def test_auction_with_a_bid_cannot_be_revised(fake_ebay, seller):
    fake_ebay.place_bid(seller.create_listing(**AUCTION_FIELDS), 1200)

    assert get_error_id(seller.put_item(product={"title": "New title"})) == 25038


def test_auction_ends_won_when_its_time_is_up(fake_ebay, seller):
    listing_id = seller.create_listing(**AUCTION_FIELDS)
    fake_ebay.place_bid(listing_id, 1200)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        listing = fake_ebay.get_listing(listing_id)

    assert (listing.status, listing.sold_quantity) == ("ENDED", 1)


@pytest.mark.parametrize(
    ("fault", "expected_listing_count"),
    [(Fault.ERROR_BEFORE_COMMIT, 0), (Fault.ERROR_AFTER_COMMIT, 1)],
)
def test_injected_error_commits_as_named(fake_ebay, seller, fault, expected_listing_count):
    seller.put_item()
    fake_ebay.faults.inject("publish_offer", fault)

    response = seller.publish_offer(seller.post_offer())

    assert response.status_code == 500
    assert len(fake_ebay.get_active_listings()) == expected_listing_count


def test_injected_timeout_raises_in_the_client(fake_ebay, seller):
    fake_ebay.faults.inject("publish_offer", Fault.TIMEOUT_AFTER_COMMIT)

    with pytest.raises(httpx.ReadTimeout):
        seller.create_listing()


def test_injection_applies_only_to_the_chosen_calls(fake_ebay, new_seller):
    fake_ebay.faults.inject("get_privileges", Fault.RATE_LIMIT, count=2, skip_count=1)

    statuses = [new_seller.get(f"{ACCOUNT_URL}/privilege").status_code for _ in range(4)]

    assert statuses == [200, 429, 429, 200]


def test_failure_rate_repeats_for_one_seed(fake_ebay):
    def draw_effects():
        fake_ebay.faults.set_failure_rate(0.2, seed=7)
        return [fake_ebay.faults.take_effect("publish_offer") for _ in range(100)]

    first_effects = draw_effects()

    assert first_effects == draw_effects()
    assert 70 <= first_effects.count(None) <= 90


def test_listings_and_images_survive_a_restart(tmp_path):
    first_ebay = FakeEbay(state_directory=tmp_path)
    client = SellerClient(first_ebay, first_ebay.create_transport())
    client.set_up_account()
    first_ebay.orders.buy(client.create_listing())
    image_id = client.upload_image().rpartition("/")[2]
    first_ebay.store.save()

    second_ebay = FakeEbay(state_directory=tmp_path)

    assert second_ebay.state == first_ebay.state
    assert second_ebay.store.read_image(image_id) is not None
