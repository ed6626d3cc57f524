"""The price that a card sold for, as the inventory shows it."""

import pytest

from tests.sales.support import list_card, sync_sales


@pytest.fixture
def card(seller):
    return list_card(seller)


def sell_card(client, fake_ebay, card, price_cents):
    order = fake_ebay.orders.buy(card.listing_id)
    order.lines[0].item_cents = price_cents
    sync_sales(client)
    return order


def get_sold_price(client, card):
    return client.get(f"/cards/{card.id}").json["soldPriceCents"]


def test_card_has_the_price_that_the_buyer_paid(client, fake_ebay, card):
    sell_card(client, fake_ebay, card, price_cents=2500)

    assert get_sold_price(client, card) == 2500


def test_sale_keeps_the_asking_price(client, fake_ebay, card):
    sell_card(client, fake_ebay, card, price_cents=2500)

    assert card.price_cents == 3000


def test_cancellation_clears_the_sold_price(client, fake_ebay, card):
    order = sell_card(client, fake_ebay, card, price_cents=2500)
    fake_ebay.orders.cancel(order.order_id)

    sync_sales(client)

    assert get_sold_price(client, card) is None


def test_sold_tab_totals_sold_prices(client, seller, fake_ebay, card):
    sell_card(client, fake_ebay, card, price_cents=2500)
    sell_card(client, fake_ebay, list_card(seller), price_cents=2800)

    assert client.get("/cards/summary").json["sold"] == {"count": 2, "valueCents": 5300}


def test_sold_tab_sorts_by_sold_price(client, seller, fake_ebay):
    for price_cents in (2800, 2100, 2900, 2500):
        sell_card(client, fake_ebay, list_card(seller), price_cents)

    cards = client.get("/cards?tab=sold&sort=price_low").json["cards"]

    assert [card["soldPriceCents"] for card in cards] == [2100, 2500, 2800, 2900]
