"""Stores what the marketplace reported. Every function is idempotent, and the caller commits."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Text, any_, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import selectinload

from flipstack import marketplace
from flipstack.accounts.models import User
from flipstack.database import db
from flipstack.events import publish_event
from flipstack.listings.models import Listing
from flipstack.listings.orders import record_cancelled_order, record_paid_order
from flipstack.listings.queries import load_cards, load_listings_by_sku
from flipstack.pricing.interfaces import SaleFormat, SoldListing
from flipstack.pricing.own_sales import update_own_sales
from flipstack.pricing.repricing import find_candidate_cards
from flipstack.sales.ledger import lock_orders, recalculate_order
from flipstack.sales.models import Order, Sale
from flipstack.sales.sold_prices import update_sold_prices
from flipstack.sales.statuses import REVERSED_STATUSES, PendingCost

UNPAID_STATUSES = (marketplace.PaymentStatus.PENDING, marketplace.PaymentStatus.FAILED)


@dataclass(frozen=True)
class OrderChanges:
    new_sale_count: int
    has_changes: bool


def store_orders(
    user_id: UUID, account_id: str, snapshots: Sequence[marketplace.Order]
) -> OrderChanges:
    """Store the paid orders that hold a card listed with this app, with a sale for each card."""
    lock_orders(user_id)
    stored_orders = _load_orders(user_id, _has_order_id([entry.order_id for entry in snapshots]))
    orders_by_id = {order.marketplace_order_id: order for order in stored_orders}
    changed_snapshots = [
        snapshot
        for snapshot in sorted(snapshots, key=lambda snapshot: snapshot.created_at)
        if (_is_paid(snapshot) or snapshot.is_cancelled)
        and _is_newer(snapshot, orders_by_id.get(snapshot.order_id))
    ]
    listings_by_sku = _lock_ordered_listings(user_id, account_id, changed_snapshots)

    changed_orders, new_sale_count = [], 0
    for snapshot in changed_snapshots:
        listings_by_line = {
            line.line_item_id: listings_by_sku[line.sku]
            for line in snapshot.lines
            if line.sku is not None and line.sku in listings_by_sku
        }
        record_order = record_cancelled_order if snapshot.is_cancelled else record_paid_order
        for listing in listings_by_line.values():
            record_order(listing, snapshot.order_id)
        if not (listings_by_line and _is_paid(snapshot)):
            continue
        order = orders_by_id.get(snapshot.order_id)
        if order is None:
            order = _build_order(user_id, account_id, snapshot, listings_by_line)
            new_sale_count += len(order.sales)
        order.snapshot = snapshot
        recalculate_order(order)
        db.session.add(order)
        changed_orders.append(order)
    update_sold_prices({listing.card_id for listing in listings_by_sku.values() if listing.card_id})
    _propagate_changes(user_id, changed_orders)
    return OrderChanges(new_sale_count, bool(changed_orders))


def store_transactions(
    user_id: UUID,
    account_id: str,
    transactions: Sequence[marketplace.Transaction],
    since: datetime,
    until: datetime,
) -> None:
    """Add to their orders the `transactions`, which are all those from `since` to `until`."""
    lock_orders(user_id)
    transactions_by_order: defaultdict[str, list[marketplace.Transaction]] = defaultdict(list)
    for transaction in transactions:
        if transaction.order_id is not None:
            transactions_by_order[transaction.order_id].append(transaction)
    orders_awaiting_fees = select(Sale.order_id).where(
        Sale.user_id == user_id,
        Sale.is_pending,
        Sale.pending_costs.overlap([PendingCost.FEES.value, PendingCost.PROMOTION.value]),
    )
    is_affected = or_(_has_order_id(transactions_by_order), Order.id.in_(orders_awaiting_fees))

    changed_orders = []
    for order in _load_orders(user_id, is_affected & (Order.account_id == account_id)):
        known_transactions = order.transactions + transactions_by_order[order.marketplace_order_id]
        transactions_by_key = {transaction.key: transaction for transaction in known_transactions}
        order.transactions = [transactions_by_key[key] for key in sorted(transactions_by_key)]
        if order.transactions_read_at is not None or order.snapshot.created_at >= since:
            order.transactions_read_at = max(until, order.transactions_read_at or until)
        recalculate_order(order)
        if any(db.session.is_modified(sale) for sale in order.sales):
            changed_orders.append(order)
    _propagate_changes(user_id, changed_orders)


def _has_order_id(order_ids: Collection[str]) -> ColumnElement[bool]:
    return Order.marketplace_order_id == any_(literal(list(order_ids), ARRAY(Text)))


def _load_orders(user_id: UUID, condition: ColumnElement[bool]) -> Sequence[Order]:
    statement = select(Order).where(Order.user_id == user_id, condition)
    return db.session.scalars(statement.options(selectinload(Order.sales))).all()


def _lock_ordered_listings(
    user_id: UUID, account_id: str, snapshots: Sequence[marketplace.Order]
) -> dict[str, Listing]:
    """Lock the listings of the orders' lines, and return them by SKU.

    Their cards, and the cards that the sales reprice, are locked first and in one statement.
    Locking them one by one would deadlock with a bulk change.
    """
    skus = {line.sku for snapshot in snapshots for line in snapshot.lines if line.sku}
    listings = load_listings_by_sku(user_id, account_id, skus).values()
    if not listings:
        return {}
    repriced_cards = find_candidate_cards(user_id, {listing.title for listing in listings})
    card_ids = [listing.card_id for listing in listings if listing.card_id]
    load_cards(user_id, card_ids + [card.id for card in repriced_cards], for_update=True)
    return load_listings_by_sku(user_id, account_id, skus, for_update=True)


def _is_paid(snapshot: marketplace.Order) -> bool:
    return snapshot.payment_status not in UNPAID_STATUSES


def _is_newer(snapshot: marketplace.Order, order: Order | None) -> bool:
    if order is None:
        return True
    # A concurrent sync may already have stored a later version.
    stored_snapshot = order.snapshot
    return snapshot != stored_snapshot and snapshot.modified_at >= stored_snapshot.modified_at


def _build_order(
    user_id: UUID,
    account_id: str,
    snapshot: marketplace.Order,
    listings_by_line: Mapping[str, Listing],
) -> Order:
    sales = [
        Sale(
            user_id=user_id,
            line_item_id=line_item_id,
            card_id=listing.card_id,
            title=listing.title,
            sold_at=snapshot.created_at,
        )
        for line_item_id, listing in listings_by_line.items()
    ]
    return Order(
        user_id=user_id, account_id=account_id, marketplace_order_id=snapshot.order_id, sales=sales
    )


def _build_comp(sale: Sale, time_zone: ZoneInfo) -> SoldListing | None:
    if sale.status in REVERSED_STATUSES:
        return None
    line = next(
        line for line in sale.order.snapshot.lines if line.line_item_id == sale.line_item_id
    )
    return SoldListing(
        title=sale.title,
        price_cents=sale.item_cents,
        sold_on=sale.sold_at.astimezone(time_zone).date(),
        item_id=line.listing_id,
        sale_format=SaleFormat.AUCTION if line.is_auction else SaleFormat.FIXED_PRICE,
    )


def _propagate_changes(user_id: UUID, changed_orders: Sequence[Order]) -> None:
    """Update the seller's private comps, and tell their devices."""
    if not changed_orders:
        return
    db.session.flush()
    time_zone = ZoneInfo(db.session.get_one(User, user_id).time_zone)
    sales = [sale for order in changed_orders for sale in order.sales]
    update_own_sales(user_id, {sale.id: _build_comp(sale, time_zone) for sale in sales})
    publish_event(user_id, "sales", [sale.id for sale in sales])
