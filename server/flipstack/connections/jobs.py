from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.models import AuthorizationRequest, MarketplaceConnection
from flipstack.connections.setup import SETUP_LEASE, run_setup
from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.jobs import Job
from flipstack.marketplace import MarketplaceError

logger = structlog.get_logger()


def run_due_setup() -> bool:
    """Complete one pending opt-in, changed setting or interrupted setup."""
    if get_external_services().marketplace is None:
        return False
    user_id = _claim_due_setup()
    if user_id is None:
        return False
    try:
        run_setup(user_id)
    except (MarketplaceError, ConnectionNotReadyError) as error:
        # An outage is retried when the lease expires; a disconnected account is no longer due.
        logger.info("marketplace_setup_deferred", user_id=str(user_id), error=type(error).__name__)
    return True


def delete_expired_authorization_requests() -> bool:
    db.session.execute(
        delete(AuthorizationRequest).where(AuthorizationRequest.expires_at <= get_utc_now())
    )
    db.session.commit()
    return False


def _claim_due_setup() -> UUID | None:
    now = get_utc_now()
    user_id = db.session.scalar(
        select(MarketplaceConnection.user_id)
        .where(
            MarketplaceConnection.setup_due_at <= now,
            MarketplaceConnection.encrypted_refresh_token.is_not(None),
        )
        .order_by(MarketplaceConnection.setup_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if user_id is not None:
        db.session.execute(
            update(MarketplaceConnection)
            .where(MarketplaceConnection.user_id == user_id)
            .values(setup_due_at=now + SETUP_LEASE)
        )
    db.session.commit()
    return user_id


JOBS = [
    Job(run_due_setup, interval_seconds=2),
    Job(delete_expired_authorization_requests, interval_seconds=3600),
]
