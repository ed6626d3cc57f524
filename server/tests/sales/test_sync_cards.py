"""What a sale does to its card, the seller's comps and the orders to ship."""

from datetime import datetime

import pytest
from sqlalchemy import select

from dev.ebay import connect_seller
from dev.fake_ebay.api.orders import BUYER_CONTACT, BUYER_USERNAME
from flipstack.cards.states import CardStatus
from flipstack.database import Base, db
from tests.factories import create_batch, create_card
from tests.sales.support import get_only_sale, list_card, sync_and_get_sale, sync_sales


@pytest.fixture
def card(seller):
    return list_card(seller, batch=create_batch(seller, storage_label="Box 3"), scan_index=6)


@pytest.fixture
def order(client, fake_ebay, card):
    order = fake_ebay.orders.buy(card.listing_id)
    sync_sales(client)
    return order


def dump_database():
    return repr([db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables])


def get_comp_prices(client, user):
    comps = client.get(f"/comps?cardId={create_card(user).id}").json["comps"]
    return [comp["soldPriceCents"] for comp in comps]


def get_orders_to_ship(client):
    return client.get("/sales/to-ship").json["orders"]


def test_order_marks_its_card_sold(card, order):
    assert card.status is CardStatus.SOLD


def test_order_for_an_ended_card_marks_it_sold(client, fake_ebay, card):
    fake_ebay.orders.buy(card.listing_id)
    card.change_status(CardStatus.ENDED)
    db.session.commit()

    sync_sales(client)

    assert card.status is CardStatus.SOLD


def test_cancellation_returns_the_card_to_ended(client, fake_ebay, card, order):
    fake_ebay.orders.cancel(order.order_id)

    sync_sales(client)

    assert card.status is CardStatus.ENDED


def test_sale_outlives_its_card(client, card, order):
    expected_sale = get_only_sale(client) | {"cardId": None, "player": None, "thumbnailUrl": None}

    client.delete(f"/cards/{card.id}")

    assert sync_and_get_sale(client) == expected_sale


def test_order_of_other_items_is_not_stored(client, fake_ebay, card):
    fake_ebay.orders.buy(card.listing_id).lines[0].sku = "listed-elsewhere"

    sync_sales(client)

    assert client.get("/sales").json["sales"] == []


def test_no_buyer_data_is_stored(order):
    dump = dump_database()

    assert order.order_id in dump
    assert BUYER_USERNAME not in dump
    assert BUYER_CONTACT["fullName"] not in dump


def test_deleted_account_leaves_no_order(client, order):
    client.delete("/me")

    assert order.order_id not in dump_database()


def test_closed_ebay_account_is_unlinked_from_its_sales(client, fake_ebay, order):
    body, signature = fake_ebay.create_deletion_notification()

    client.post("/ebay/account-deletion", data=body, headers={"X-EBAY-SIGNATURE": signature})

    assert fake_ebay.get_seller().user_id not in dump_database()
    assert get_only_sale(client)["orderId"] == order.order_id


def test_sale_becomes_a_comp_at_its_item_price(client, seller, order):
    assert get_comp_prices(client, seller) == [3000]


def test_refunded_sale_stops_being_a_comp(client, seller, fake_ebay, order):
    fake_ebay.orders.refund(order.order_id)

    sync_sales(client)

    assert get_comp_prices(client, seller) == []


def test_order_to_ship_says_where_the_card_is(client, order):
    [order_to_ship] = get_orders_to_ship(client)

    [card_to_ship] = order_to_ship["cards"]
    assert (card_to_ship["storageLabel"], card_to_ship["scanIndex"]) == ("Box 3", 6)
    assert client.get(card_to_ship["thumbnailUrl"]).mimetype == "image/jpeg"


def test_order_to_ship_says_how_and_when(client, order):
    [order_to_ship] = get_orders_to_ship(client)

    assert order_to_ship["shippingMethod"] == "ground"
    assert datetime.fromisoformat(order_to_ship["shipBy"]).date() == (order.ship_by.date())
    assert order_to_ship["labelUrl"].endswith(order.order_id)


def test_bundle_is_one_order_to_ship(client, seller, fake_ebay, card):
    fake_ebay.orders.buy(card.listing_id, list_card(seller).listing_id)

    sync_sales(client)

    assert [len(order["cards"]) for order in get_orders_to_ship(client)] == [2]


@pytest.mark.parametrize("event_name", ["mark_shipped", "cancel", "refund"])
def test_order_to_ship_clears(client, fake_ebay, order, event_name):
    getattr(fake_ebay.orders, event_name)(order.order_id)

    sync_sales(client)

    assert get_orders_to_ship(client) == []


def test_previous_accounts_orders_are_not_to_ship(client, seller, fake_ebay, order):
    connect_seller(seller, fake_ebay, "another_seller")

    assert get_orders_to_ship(client) == []
