"""Marketplace values and stored sales with valid defaults."""

from datetime import UTC, datetime
from uuid import uuid4

from flipstack import marketplace
from flipstack.database import db
from flipstack.sales.models import Order, Sale

MARCH_NOON = datetime(2026, 3, 10, 12, tzinfo=UTC)


def build_line(number=1, **attributes):
    defaults = {
        "line_item_id": f"line-{number}",
        "listing_id": f"listing-{number}",
        "sku": None,
        "title": "2023 Apex Chrome Mateo Vargas #27",
        "quantity": 1,
        "item_cents": 3000,
        "shipping_cents": 0,
        "refund_cents": 0,
        "is_auction": False,
        "is_promoted": False,
        "is_fulfilled": False,
        "ship_by": None,
    }
    return marketplace.OrderLine(**{**defaults, **attributes})


def build_order(*lines, **attributes):
    defaults = {
        "order_id": "12-00000-00001",
        "created_at": MARCH_NOON,
        "modified_at": MARCH_NOON,
        "payment_status": marketplace.PaymentStatus.PAID,
        "is_cancelled": False,
        "is_fulfilled": False,
        "shipping_cents": sum(line.shipping_cents for line in lines),
        "fee_cents": None,
        "shipping_service": None,
        "label_url": "https://marketplace.invalid/label",
        "lines": lines or (build_line(),),
    }
    return marketplace.Order(**{**defaults, **attributes})


def build_transaction(kind, amount_cents, **attributes):
    return marketplace.Transaction(
        key=uuid4().hex, kind=kind, occurred_at=MARCH_NOON, amount_cents=amount_cents, **attributes
    )


def create_sale(user, *, order_id=None, **attributes):
    """Commit a sale with the given amounts, in an order of its own."""
    line = build_line()
    defaults = {"title": line.title, "sold_at": MARCH_NOON, "item_cents": line.item_cents}
    sale = Sale(user_id=user.id, line_item_id=line.line_item_id, **{**defaults, **attributes})
    order = Order(
        user_id=user.id,
        account_id="account",
        marketplace_order_id=order_id or uuid4().hex,
        snapshot=build_order(line),
        sales=[sale],
    )
    db.session.add(order)
    db.session.commit()
    return sale
