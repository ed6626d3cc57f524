"""Batches, whose status and counts are derived from their cards."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from flipstack.accounts.models import User
from flipstack.cards.idempotency import claim_idempotency_key
from flipstack.cards.image_urls import build_thumbnail_url
from flipstack.cards.models import Batch, Card
from flipstack.cards.schemas import BatchListQuery, BatchPage, BatchResponse, BatchUpdate
from flipstack.cards.states import UNREVIEWED_STATUSES, CardStatus
from flipstack.database import db
from flipstack.errors import NotFoundError
from flipstack.pagination import Ordering, fetch_page

THUMBNAIL_COUNT = 3
NEWEST_FIRST = Ordering(Batch.created_at, Batch.id, is_descending=True)


def _get_batch(user: User, batch_id: UUID, *, for_update: bool = False) -> Batch:
    statement = select(Batch).where(Batch.id == batch_id, Batch.user_id == user.id)
    batch = db.session.scalar(
        statement.with_for_update(key_share=True) if for_update else statement
    )
    if batch is None:
        raise NotFoundError("batch")
    return batch


def lock_or_create_batch(user: User, batch_id: UUID) -> Batch:
    db.session.execute(insert(Batch).values(id=batch_id, user_id=user.id).on_conflict_do_nothing())
    return _get_batch(user, batch_id, for_update=True)


def save_batch(
    user: User, batch_id: UUID, update: BatchUpdate, idempotency_key: str
) -> BatchResponse:
    if not claim_idempotency_key(user, idempotency_key):
        return get_batch(user, batch_id)
    batch = lock_or_create_batch(user, batch_id)
    for name in update.model_fields_set:
        setattr(batch, name, getattr(update, name))
    db.session.commit()
    return _summarize_batches([batch])[0]


def get_batch(user: User, batch_id: UUID) -> BatchResponse:
    return _summarize_batches([_get_batch(user, batch_id)])[0]


def list_batches(user: User, query: BatchListQuery) -> BatchPage:
    statement = select(Batch).where(
        Batch.user_id == user.id, exists().where(Card.batch_id == Batch.id)
    )
    batches, next_cursor = fetch_page(statement, NEWEST_FIRST, query.cursor, query.limit)
    return BatchPage(batches=_summarize_batches(batches), next_cursor=next_cursor)


def _derive_status(
    batch: Batch, unreviewed_count: int
) -> Literal["capturing", "processing", "reviewed"]:
    if not batch.is_closed:
        return "capturing"
    return "processing" if unreviewed_count else "reviewed"


def _summarize_batches(batches: Sequence[Batch]) -> list[BatchResponse]:
    image_keys = func.array_agg(aggregate_order_by(Card.front_image_key, Card.scan_index))
    rows = db.session.execute(
        select(
            Batch,
            func.count(Card.id).label("card_count"),
            func.count().filter(Card.status.in_(UNREVIEWED_STATUSES)).label("unreviewed_count"),
            func.count().filter(Card.status == CardStatus.READY).label("ready_count"),
            func.coalesce(func.max(Card.scan_index) + 1, 0).label("next_scan_index"),
            func.coalesce(func.sum(Card.price_cents), 0).label("value_cents"),
            image_keys[1:THUMBNAIL_COUNT].label("image_keys"),
        )
        .outerjoin(Card)
        .where(Batch.id.in_([batch.id for batch in batches]))
        .group_by(Batch.id)
        .order_by(Batch.created_at.desc(), Batch.id.desc())
    )
    return [
        BatchResponse(
            id=row.Batch.id,
            user_id=row.Batch.user_id,
            created_at=row.Batch.created_at,
            status=_derive_status(row.Batch, row.unreviewed_count),
            storage_label=row.Batch.storage_label,
            card_count=row.card_count,
            unreviewed_count=row.unreviewed_count,
            ready_count=row.ready_count,
            next_scan_index=row.next_scan_index,
            value_cents=row.value_cents,
            thumbnail_urls=[url for key in row.image_keys if (url := build_thumbnail_url(key))],
        )
        for row in rows
    ]
