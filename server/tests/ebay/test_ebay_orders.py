from datetime import UTC, datetime, timedelta

import pytest

from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import LineFee, PaymentStatus, TransactionKind
from tests.ebay.support import create_content

LONG_AGO = datetime(2001, 1, 1, tzinfo=UTC)


@pytest.fixture
def order(marketplace, fake_ebay, seller, listing):
    """A promoted $12.00 card with $1.50 of shipping, 8% tax and a $2.00 fee."""
    marketplace.promote_listing(seller, listing.listing_id, 10)
    return fake_ebay.orders.buy(listing.listing_id, tax_percent="8", fee_cents=200)


def buy_cards(marketplace, fake_ebay, seller, count):
    for _ in range(count):
        listing = marketplace.publish_listing(seller, create_content(marketplace, seller))
        fake_ebay.orders.buy(listing.listing_id)


def list_transactions(marketplace, seller, kind=None):
    until = datetime.now(UTC) + timedelta(days=1)
    transactions = marketplace.list_transactions(seller, LONG_AGO, until)
    return [transaction for transaction in transactions if kind in (None, transaction.kind)]


@pytest.mark.usefixtures("order")
def test_order_amounts_exclude_tax(marketplace, seller):
    [found] = marketplace.list_orders(seller, LONG_AGO)

    assert (found.lines[0].item_cents, found.shipping_cents, found.fee_cents) == (1200, 150, 200)


@pytest.mark.usefixtures("order")
def test_order_line_names_its_listing(marketplace, seller, content, listing):
    [line] = marketplace.list_orders(seller, LONG_AGO)[0].lines

    assert (line.sku, line.listing_id, line.is_promoted) == (content.sku, listing.listing_id, True)


def test_unshipped_order_says_how_and_when_to_ship(marketplace, seller, order):
    [found] = marketplace.list_orders(seller, LONG_AGO)

    assert (found.is_fulfilled, found.shipping_service) == (False, ShippingMethod.GROUND)
    assert found.lines[0].ship_by.date() == order.ship_by.date()


def test_refunded_order_has_its_status(marketplace, fake_ebay, seller, order):
    fake_ebay.orders.refund(order.order_id)

    [found] = marketplace.list_orders(seller, LONG_AGO)

    assert found.payment_status is PaymentStatus.FULLY_REFUNDED


def test_orders_modified_earlier_are_left_out(marketplace, seller, order):
    order.modified_at -= timedelta(days=2)

    assert marketplace.list_orders(seller, datetime.now(UTC) - timedelta(days=1)) == []


def test_orders_come_from_every_page(marketplace, fake_ebay, seller, monkeypatch):
    monkeypatch.setattr("flipstack.ebay.orders.PAGE_SIZE", 2)
    buy_cards(marketplace, fake_ebay, seller, 3)

    assert len(marketplace.list_orders(seller, LONG_AGO)) == 3


def test_transactions_come_from_every_page(marketplace, fake_ebay, seller, monkeypatch):
    monkeypatch.setattr("flipstack.ebay.finances.PAGE_SIZE", 2)
    buy_cards(marketplace, fake_ebay, seller, 3)

    assert len(list_transactions(marketplace, seller)) == 3


def test_response_without_a_body_means_no_transactions(marketplace, seller):
    assert list_transactions(marketplace, seller) == []


def test_sale_is_positive_and_net_of_its_fees(marketplace, seller, order):
    [sale] = list_transactions(marketplace, seller, TransactionKind.SALE)

    assert (sale.amount_cents, sale.fee_cents) == (1150, 200)
    assert sale.line_fees == (LineFee(order.lines[0].line_item_id, 200),)


def test_refund_is_negative_and_credits_fees(marketplace, fake_ebay, seller, order):
    fake_ebay.orders.refund(order.order_id)

    [refund] = list_transactions(marketplace, seller, TransactionKind.REFUND)

    assert (refund.amount_cents, refund.fee_cents) == (-1150, -200)


def test_ad_fee_is_linked_through_its_references(marketplace, fake_ebay, seller, listing, order):
    fake_ebay.orders.charge_ad_fees(order.order_id)

    [fee] = list_transactions(marketplace, seller, TransactionKind.PROMOTION_FEE)

    assert (fee.order_id, fee.listing_id) == (order.order_id, listing.listing_id)
    assert fee.amount_cents == -146


def test_label_and_its_refund_have_opposite_signs(marketplace, fake_ebay, seller, order):
    fake_ebay.orders.buy_label(order.order_id, 693)
    fake_ebay.orders.refund_label(order.order_id, 693)

    labels = list_transactions(marketplace, seller, TransactionKind.SHIPPING_LABEL)

    assert sorted(label.amount_cents for label in labels) == [-693, 693]
