"""The queue of marketplace writes: rows that workers claim under a lease."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm.attributes import set_committed_value

from flipstack.database import db, get_utc_now
from flipstack.events import publish_event
from flipstack.listings.content import REVISION_ADAPTER, Revision
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.queries import lock_listing
from flipstack.listings.states import FailureCode, TaskAction, TaskStatus
from flipstack.marketplace import ListingContent

# An attempt that outlasts its lease is harmless, because the next one has the same SKU.
LEASE_DURATION = timedelta(minutes=3)
# The delay after each failed attempt. The claim after the last one only records the failure.
RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 20, 60, 120))
RATE_LIMIT_DELAY_FACTOR = 6
MAX_CANDIDATE_SELLER_COUNT = 32


@dataclass(frozen=True, kw_only=True)
class Claim:
    """Everything that one attempt needs, so that it runs with no transaction open."""

    task_id: int
    attempt_count: int
    action: TaskAction
    user_id: UUID
    account_id: str
    listing_id: UUID
    marketplace_listing_id: str | None
    content: ListingContent
    revision: Revision | None
    promote_rate: float | None
    image_keys: tuple[str, ...]

    @property
    def is_exhausted(self) -> bool:
        return self.attempt_count > len(RETRY_DELAYS)


def add_task(
    listing: Listing,
    action: TaskAction,
    *,
    revision: Revision | None = None,
    is_shown_in_progress: bool = True,
) -> ListingTask:
    task = ListingTask(
        user_id=listing.user_id,
        listing=listing,
        action=action,
        revision_json=REVISION_ADAPTER.dump_python(revision, mode="json") if revision else None,
        is_shown_in_progress=is_shown_in_progress,
        due_at=get_utc_now(),
    )
    db.session.add(task)
    return task


def claim_next_task() -> Claim | None:
    """Claim a due task of the seller who was served least recently, and commit."""
    is_due = ListingTask.due_at <= get_utc_now()
    due_sellers = select(ListingTask.user_id).where(is_due).distinct().subquery()
    last_claimed_at = (
        select(func.max(ListingTask.claimed_at))
        .where(ListingTask.user_id == due_sellers.c.user_id)
        .scalar_subquery()
    )
    user_ids = db.session.scalars(
        select(due_sellers.c.user_id)
        .order_by(last_claimed_at.nulls_first())
        .limit(MAX_CANDIDATE_SELLER_COUNT)
    ).all()
    for user_id in user_ids:
        task = db.session.scalar(
            select(ListingTask)
            .where(ListingTask.user_id == user_id, is_due)
            .order_by(ListingTask.due_at, ListingTask.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if task is not None:
            return claim_task(task)
    db.session.commit()
    return None


def claim_task(task: ListingTask) -> Claim:
    """Lease a locked or new task, and commit."""
    db.session.flush()
    task.attempt_count += 1
    task.claimed_at = get_utc_now()
    renew_lease(task)
    listing = task.listing
    card = listing.card
    image_keys = (card.front_image_key, card.back_image_key) if card else ()
    revision_json = task.revision_json
    claim = Claim(
        task_id=task.id,
        attempt_count=task.attempt_count,
        action=task.action,
        user_id=task.user_id,
        account_id=listing.account_id,
        listing_id=listing.id,
        marketplace_listing_id=listing.marketplace_listing_id,
        content=listing.content,
        revision=REVISION_ADAPTER.validate_python(revision_json) if revision_json else None,
        promote_rate=listing.promote_rate,
        image_keys=tuple(key for key in image_keys if key),
    )
    db.session.commit()
    return claim


def renew_lease(task: ListingTask) -> None:
    task.is_leased = True
    task.due_at = get_utc_now() + LEASE_DURATION


def lock_claimed_task(claim: Claim) -> ListingTask | None:
    """Lock the task with its card and listing, or return None if `claim` is no longer valid."""
    listing = lock_listing(claim.listing_id)
    task = db.session.get(ListingTask, claim.task_id, with_for_update=True, populate_existing=True)
    if task and task.status is TaskStatus.PENDING and task.attempt_count == claim.attempt_count:
        set_committed_value(task, "listing", listing)
        return task
    if listing and listing.sent_at:
        # This attempt may have changed the listing after its successor finished.
        listing.request_check()
    return None


def postpone_task(task: ListingTask, message: str, *, is_rate_limited: bool) -> None:
    delay = RETRY_DELAYS[task.attempt_count - 1]
    task.due_at = get_utc_now() + delay * (RATE_LIMIT_DELAY_FACTOR if is_rate_limited else 1)
    task.is_leased = False
    task.message = message
    # The seller no longer waits for the response, so the progress must carry the result.
    task.is_shown_in_progress = task.action is not TaskAction.PROMOTE
    publish_event(task.user_id, "publishing")


def complete_task(task: ListingTask) -> None:
    _finish_task(task, TaskStatus.SUCCEEDED, None, None)


def fail_task(task: ListingTask, code: FailureCode, message: str) -> None:
    _finish_task(task, TaskStatus.FAILED, code, message)


def _finish_task(
    task: ListingTask, status: TaskStatus, code: FailureCode | None, message: str | None
) -> None:
    task.status, task.failure_code, task.message = status, code, message
    task.finished_at = get_utc_now()
    task.due_at, task.is_leased = None, False
    publish_event(task.user_id, "publishing")
