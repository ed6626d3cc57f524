from uuid import UUID

import structlog
from sqlalchemy import select

from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.models import MarketplaceConnection
from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.jobs import Job
from flipstack.marketplace import MarketplaceError
from flipstack.sales.models import SyncCursor
from flipstack.sales.sync import postpone_next_sync, sync_sales

logger = structlog.get_logger()


def sync_due_account() -> bool:
    """Sync the connected account whose sync is the most overdue."""
    if get_external_services().marketplace is None:
        return False
    user_id = _claim_due_account()
    if user_id is None:
        return False
    try:
        sync_sales(user_id)
    except (MarketplaceError, ConnectionNotReadyError) as error:
        logger.info("sales_sync_deferred", user_id=str(user_id), error=type(error).__name__)
    return True


def _claim_due_account() -> UUID | None:
    is_accounts_cursor = (SyncCursor.user_id == MarketplaceConnection.user_id) & (
        SyncCursor.account_id == MarketplaceConnection.account_id
    )
    account = db.session.execute(
        select(MarketplaceConnection.user_id, MarketplaceConnection.account_id)
        .outerjoin(SyncCursor, is_accounts_cursor)
        .where(
            MarketplaceConnection.encrypted_refresh_token.is_not(None),
            SyncCursor.due_at.is_(None) | (SyncCursor.due_at <= get_utc_now()),
        )
        .order_by(SyncCursor.due_at.nulls_first())
        .limit(1)
        .with_for_update(of=MarketplaceConnection, skip_locked=True, key_share=True)
    ).one_or_none()
    if account is None:
        return None
    user_id, account_id = account
    postpone_next_sync(user_id, account_id)
    db.session.commit()
    return user_id


JOBS = [Job(sync_due_account, interval_seconds=30, concurrency=2)]
