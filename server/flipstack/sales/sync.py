"""Reads a seller's orders and transactions from the marketplace.

No database transaction is open during a marketplace call. Each read overlaps the previous one,
and storing is idempotent, so repeated and concurrent syncs are safe.
"""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from flipstack.accounts.models import User
from flipstack.connections.credentials import get_marketplace, get_seller_credentials
from flipstack.connections.queries import find_connection
from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.listings.models import Listing
from flipstack.marketplace import RefusedError, SellerCredentials, UnavailableError
from flipstack.rate_limits import RateLimit
from flipstack.sales.ingestion import store_orders, store_transactions
from flipstack.sales.models import Order, Sale, SyncCursor
from flipstack.sales.schemas import SyncResult

SYNC_INTERVAL = timedelta(minutes=15)
# A record can become searchable hours after its own timestamp.
OVERLAP = timedelta(days=1)
RECONCILIATION_INTERVAL = timedelta(days=1)
RECONCILIATION_OVERLAP = timedelta(days=30)
# An older sale's pending cost, usually postage that was never entered, waits for the daily read.
MAX_PENDING_POLL_AGE = timedelta(days=30)
# The marketplace's call quotas are shared by every seller.
REQUEST_LIMIT = RateLimit("sales_sync", 30, SYNC_INTERVAL)

logger = structlog.get_logger()


def sync_on_request(user: User) -> SyncResult:
    if get_external_services().marketplace is None or find_connection(user.id) is None:
        return SyncResult(new_sale_count=0, synced_at=None)
    REQUEST_LIMIT.consume(str(user.id))
    db.session.commit()
    return sync_sales(user.id)


def erase_account_id(account_id: str) -> None:
    """Unlink a closed marketplace account. The sales stay, as the user's own tax records."""
    user_ids = db.session.scalars(
        delete(SyncCursor).where(SyncCursor.account_id == account_id).returning(SyncCursor.user_id)
    ).all()
    db.session.execute(
        update(Order)
        .where(Order.user_id.in_(user_ids), Order.account_id == account_id)
        .values(account_id="")
    )


def postpone_next_sync(user_id: UUID, account_id: str) -> SyncCursor:
    """Make the account due one interval from now, creating its cursor if necessary."""
    due_at = get_utc_now() + SYNC_INTERVAL
    return db.session.scalars(
        insert(SyncCursor)
        .values(user_id=user_id, account_id=account_id, due_at=due_at)
        .on_conflict_do_update(index_elements=["user_id", "account_id"], set_={"due_at": due_at})
        .returning(SyncCursor),
        execution_options={"populate_existing": True},
    ).one()


def sync_sales(user_id: UUID) -> SyncResult:
    """Raise `MarketplaceError` if orders cannot be read. Unread costs only stay pending."""
    seller = get_seller_credentials(user_id)
    cursor = postpone_next_sync(user_id, seller.account_id)
    first_listing_time = _find_first_listing_time(user_id, seller.account_id)
    now = get_utc_now()
    is_reconciling = _is_reconciliation_due(cursor.reconciled_at, now)
    are_transactions_due = is_reconciling or _is_reconciliation_due(
        cursor.transactions_read_at, now
    )
    orders_read_at, transactions_read_at = cursor.orders_read_at, cursor.transactions_read_at
    db.session.commit()
    if first_listing_time is None:
        return SyncResult(new_sale_count=0, synced_at=None)

    overlap = RECONCILIATION_OVERLAP if is_reconciling else OVERLAP
    orders = get_marketplace().list_orders(seller, (orders_read_at or first_listing_time) - overlap)
    changes = store_orders(user_id, seller.account_id, orders)
    _advance_cursor(user_id, seller, SyncCursor.orders_read_at, now)
    if is_reconciling:
        _advance_cursor(user_id, seller, SyncCursor.reconciled_at, now)
    db.session.commit()

    if are_transactions_due or changes.has_changes or _has_recent_pending_cost(user_id, seller):
        _sync_transactions(user_id, seller, (transactions_read_at or first_listing_time) - overlap)
    return SyncResult(new_sale_count=changes.new_sale_count, synced_at=now)


def _find_first_listing_time(user_id: UUID, account_id: str) -> datetime | None:
    return db.session.scalar(
        select(func.min(Listing.created_at)).where(
            Listing.user_id == user_id, Listing.account_id == account_id
        )
    )


def _is_reconciliation_due(previous_time: datetime | None, now: datetime) -> bool:
    return previous_time is None or now - previous_time >= RECONCILIATION_INTERVAL


def _advance_cursor(
    user_id: UUID,
    seller: SellerCredentials,
    column: InstrumentedAttribute[datetime | None],
    time: datetime,
) -> None:
    db.session.execute(
        update(SyncCursor)
        .where(SyncCursor.user_id == user_id, SyncCursor.account_id == seller.account_id)
        .values({column: func.greatest(column, time)})
    )


def _has_recent_pending_cost(user_id: UUID, seller: SellerCredentials) -> bool:
    has_pending_cost = exists().where(
        Sale.user_id == user_id,
        Sale.is_pending,
        Sale.sold_at >= get_utc_now() - MAX_PENDING_POLL_AGE,
        Sale.order_id == Order.id,
        Order.account_id == seller.account_id,
    )
    return db.session.execute(select(has_pending_cost)).scalar_one()


def _sync_transactions(user_id: UUID, seller: SellerCredentials, since: datetime) -> None:
    # An order that was found late can have transactions from before the cursor.
    earliest_unread_time = db.session.scalar(
        select(func.min(Sale.sold_at))
        .join(Sale.order)
        .where(
            Sale.user_id == user_id,
            Sale.is_pending,
            Order.account_id == seller.account_id,
            Order.transactions_read_at.is_(None),
        )
    )
    db.session.commit()
    if earliest_unread_time is not None:
        since = min(since, earliest_unread_time - OVERLAP)
    until = get_utc_now()
    try:
        transactions = get_marketplace().list_transactions(seller, since, until)
    except (UnavailableError, RefusedError) as error:
        logger.warning("transactions_unread", user_id=str(user_id), error=error.message)
        return
    store_transactions(user_id, seller.account_id, transactions, since, until)
    _advance_cursor(user_id, seller, SyncCursor.transactions_read_at, until)
    db.session.commit()
