"""The progress and results that a seller sees, read from the task rows."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select

from flipstack.cards.image_urls import build_thumbnail_url
from flipstack.cards.models import Card
from flipstack.database import db, get_utc_now
from flipstack.events import publish_event
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.schemas import MAX_PROGRESS_ITEM_COUNT, ProgressItem, PublishProgress
from flipstack.listings.states import TaskStatus

RESULT_RETENTION = timedelta(days=7)

_IS_PENDING = ListingTask.status == TaskStatus.PENDING
_IS_FAILED = ListingTask.status == TaskStatus.FAILED


def describe_progress(user_id: UUID) -> PublishProgress:
    # Window functions give the counts and the items from one snapshot.
    rows = db.session.execute(
        select(
            Listing.card_id,
            ListingTask.action,
            ListingTask.status,
            ListingTask.is_leased.label("is_running"),
            ListingTask.failure_code,
            func.coalesce(ListingTask.message, Listing.promotion_error).label("message"),
            Listing.title,
            Listing.price_cents,
            Listing.url.label("listing_url"),
            Card.front_image_key,
            func.count().over().label("total_count"),
            func.count().filter(_IS_PENDING).over().label("pending_count"),
            func.count().filter(_IS_FAILED).over().label("failed_count"),
        )
        .join_from(ListingTask, Listing)
        .join(Card, Card.id == Listing.card_id)
        .where(_is_shown_to(user_id))
        .order_by(~_IS_FAILED, ListingTask.id)
        .limit(MAX_PROGRESS_ITEM_COUNT)
    ).all()
    total_count = rows[0].total_count if rows else 0
    pending_count = rows[0].pending_count if rows else 0
    failed_count = rows[0].failed_count if rows else 0
    return PublishProgress(
        total_count=total_count,
        pending_count=pending_count,
        succeeded_count=total_count - pending_count - failed_count,
        failed_count=failed_count,
        items=[
            ProgressItem(**row._asdict(), thumbnail_url=build_thumbnail_url(row.front_image_key))
            for row in rows
        ],
    )


def start_progress(user_id: UUID, card_ids: Collection[UUID]) -> None:
    """Remove the results that a request for `card_ids` replaces. Joins the caller's transaction.

    A retry, or a request while work is pending, keeps the results of the other cards.
    """
    is_for_cards = ListingTask.listing_id.in_(
        select(Listing.id).where(Listing.card_id.in_(card_ids))
    )
    is_continuation = db.session.scalar(
        select(exists().where(_is_shown_to(user_id), _IS_PENDING | (_IS_FAILED & is_for_cards)))
    )
    _delete_results(is_for_cards if is_continuation else _is_shown_to(user_id))
    publish_event(user_id, "publishing")


def dismiss_results(user_id: UUID) -> None:
    _delete_results(_is_shown_to(user_id))
    publish_event(user_id, "publishing")
    db.session.commit()


def delete_expired_results() -> bool:
    _delete_results(ListingTask.finished_at < get_utc_now() - RESULT_RETENTION)
    db.session.commit()
    return False


def _is_shown_to(user_id: UUID) -> ColumnElement[bool]:
    return (ListingTask.user_id == user_id) & ListingTask.is_shown_in_progress


def _delete_results(condition: ColumnElement[bool]) -> None:
    statement = delete(ListingTask).where(condition, ~_IS_PENDING)
    db.session.execute(statement.execution_options(synchronize_session=False))
