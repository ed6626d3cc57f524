"""Copies sale prices to cards, so that the inventory sorts and totals them without a join."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from flipstack.cards.models import Card
from flipstack.cards.service import record_card_change
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.sales.models import Sale
from flipstack.sales.statuses import SaleStatus


def update_sold_prices(card_ids: Collection[UUID]) -> None:
    """Give each sold card its latest uncancelled sale's item price. The caller locks the cards."""
    if not card_ids:
        return
    rows = db.session.execute(
        select(Card, Sale.item_cents)
        .join(Sale, Sale.card_id == Card.id)
        .where(
            Card.id.in_(card_ids),
            Card.status == CardStatus.SOLD,
            Sale.status != SaleStatus.CANCELLED,
        )
        .order_by(Sale.sold_at)
    )
    latest_prices = dict(rows.all())
    for card, item_cents in latest_prices.items():
        if card.sold_price_cents != item_cents:
            card.sold_price_cents = item_cents
            record_card_change(card)
