from datetime import UTC, datetime, timedelta

import pytest

from dev.fake_ebay import OtherItem
from dev.fake_ebay.wire import format_time
from tests.fake_ebay.seller_client import (
    AUCTION_FIELDS,
    MARKETING_URL,
    ORDERS_URL,
    TRANSACTIONS_URL,
    get_error_id,
)


def get_transaction(seller, transaction_type):
    transactions = seller.get(TRANSACTIONS_URL).json()["transactions"]
    return next(entry for entry in transactions if entry["transactionType"] == transaction_type)


def promote_listing(seller, listing_id):
    campaign = {
        "campaignName": "Test",
        "marketplaceId": "EBAY_US",
        "startDate": format_time(datetime.now(UTC) + timedelta(minutes=1)),
        "fundingStrategy": {"fundingModel": "COST_PER_SALE", "bidPercentage": "2.0"},
    }
    campaign_url = seller.post(f"{MARKETING_URL}/ad_campaign", json=campaign).headers["Location"]
    return seller.post(f"{campaign_url}/ad", json={"listingId": listing_id, "bidPercentage": "2.0"})


def test_finances_without_transactions_gives_204(seller):
    assert seller.get(TRANSACTIONS_URL).status_code == 204


def test_sale_amount_is_net_of_fees_and_tax(fake_ebay, seller):
    fake_ebay.orders.buy(seller.create_listing(), tax_percent="10", shipping_cents=0)

    sale = get_transaction(seller, "SALE")

    # 13.25% of $33.00 is $4.37, and the per-order fee is $0.40.
    assert (sale["amount"]["value"], sale["totalFeeAmount"]["value"]) == ("25.23", "4.77")


def test_full_refund_keeps_the_per_order_fee(fake_ebay, seller):
    order = fake_ebay.orders.buy(seller.create_listing())

    fake_ebay.orders.refund(order.order_id)

    transactions = fake_ebay.state.get_order_transactions(order)
    assert sum(entry.signed_cents for entry in transactions) == -40
    assert seller.get(ORDERS_URL).json()["orders"][0]["orderPaymentStatus"] == "FULLY_REFUNDED"


def test_ad_fee_names_its_order_only_in_references(fake_ebay, seller):
    listing_id = seller.create_listing()
    promote_listing(seller, listing_id)
    order = fake_ebay.orders.buy(listing_id)

    fake_ebay.orders.charge_ad_fees(order.order_id)

    charge = get_transaction(seller, "NON_SALE_CHARGE")
    assert "orderId" not in charge
    assert {"referenceType": "ORDER_ID", "referenceId": order.order_id} in charge["references"]


def test_auction_cannot_be_promoted(seller):
    response = promote_listing(seller, seller.create_listing(**AUCTION_FIELDS))

    assert get_error_id(response) == 35058


def test_bundle_is_one_order_with_a_line_for_each_item(fake_ebay, seller):
    listing_ids = [seller.create_listing("first"), seller.create_listing("second")]

    fake_ebay.orders.buy(*listing_ids, other_items=[OtherItem("Binder", 900)])

    [order] = seller.get(ORDERS_URL).json()["orders"]
    assert [line.get("sku") for line in order["lineItems"]] == ["first", "second", None]


def test_orders_are_paged(fake_ebay, seller):
    for sku in ("first", "second"):
        fake_ebay.orders.buy(seller.create_listing(sku))

    last_page = seller.get(seller.get(ORDERS_URL, params={"limit": 1}).json()["next"]).json()

    assert len(last_page["orders"]) == 1
    assert "next" not in last_page


def test_listing_cannot_be_bought_twice(fake_ebay, seller):
    listing_id = seller.create_listing()
    fake_ebay.orders.buy(listing_id)

    with pytest.raises(ValueError, match="cannot be bought"):
        fake_ebay.orders.buy(listing_id)


@pytest.mark.parametrize("path", ["/", "/itm/{listing_id}"])
def test_storefront_escapes_titles(fake_ebay, seller, path):
    listing_id = seller.create_listing(product={"title": "<b>Griffey</b>"})

    page = fake_ebay.app.test_client().get(path.format(listing_id=listing_id)).text

    assert "&lt;b&gt;Griffey" in page
    assert "<b>" not in page


def test_storefront_checkout_shows_the_order(fake_ebay, seller):
    form = {"listing_id": seller.create_listing()}

    page = fake_ebay.app.test_client().post("/checkout", data=form, follow_redirects=True).text

    assert f"Order {next(iter(fake_ebay.state.orders))}" in page


def test_storefront_label_purchase_fulfils_the_order(fake_ebay, seller):
    order = fake_ebay.orders.buy(seller.create_listing())

    fake_ebay.app.test_client().post(f"/orders/{order.order_id}", data={"action": "buy_label"})

    assert seller.get(ORDERS_URL).json()["orders"][0]["orderFulfillmentStatus"] == "FULFILLED"
