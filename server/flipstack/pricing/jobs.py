"""Prices each card when it is due: after identification, a correction, an import, and daily."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from flipstack.accounts.models import User
from flipstack.cards.attributes import CompsStatus
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.errors import NotFoundError
from flipstack.jobs import Job
from flipstack.pricing.repricing import price_card
from flipstack.pricing.source_cache import SourceStatus, delete_expired_searches

LEASE_DURATION = timedelta(minutes=5)
REFRESH_INTERVAL = timedelta(days=1)


def price_next_card() -> bool:
    """Price one due card, and return False if there is none."""
    card = _lock_due_card()
    if card is None:
        return False
    card_id, is_sold = card.id, card.status is CardStatus.SOLD
    user = db.session.get_one(User, card.user_id)
    lease_expires_at = get_utc_now() + LEASE_DURATION
    _reschedule_card(card_id, card.pricing_due_at, None if is_sold else lease_expires_at)
    db.session.commit()
    if is_sold:
        return True

    try:
        source_result = price_card(user, card_id).source_result
    except NotFoundError:
        return True
    delay = REFRESH_INTERVAL
    if source_result.status is SourceStatus.UNAVAILABLE:
        delay = timedelta(seconds=source_result.retry_after_seconds)
    _reschedule_card(card_id, lease_expires_at, get_utc_now() + delay)
    db.session.commit()
    return True


def _lock_due_card() -> Card | None:
    due_card = (
        select(Card)
        .where(Card.pricing_due_at <= get_utc_now())
        .order_by(Card.pricing_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    # A seller is waiting for a first price, so it precedes any backlog of refreshes.
    unpriced_card = db.session.scalar(due_card.where(Card.comps_status == CompsStatus.PENDING))
    return unpriced_card or db.session.scalar(due_card)


def _reschedule_card(
    card_id: UUID, expected_due_at: datetime | None, next_due_at: datetime | None
) -> None:
    """Set `pricing_due_at`, unless another request for pricing has changed it."""
    db.session.execute(
        update(Card)
        .where(Card.id == card_id, Card.pricing_due_at == expected_due_at)
        .values(pricing_due_at=next_due_at, updated_at=Card.updated_at)
    )


JOBS = [
    Job(price_next_card, interval_seconds=0.5, concurrency=2),
    Job(delete_expired_searches, interval_seconds=60 * 60),
]
