"""Creating, locking and deleting a user's cards."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from flipstack.accounts.models import User
from flipstack.cards.attributes import CompsStatus
from flipstack.cards.batches import lock_or_create_batch
from flipstack.cards.idempotency import claim_idempotency_key
from flipstack.cards.image_storage import delete_card_images
from flipstack.cards.models import Card, DeletedCard
from flipstack.cards.schemas import MAX_BATCH_CARD_COUNT, CardCreation
from flipstack.cards.states import EDITABLE_STATUSES, UNREVIEWED_STATUSES, CardStatus
from flipstack.database import db, get_utc_now
from flipstack.errors import ApiError, NotFoundError
from flipstack.events import publish_event


def find_card(user: User, card_id: UUID, *, for_update: bool = False) -> Card | None:
    statement = select(Card).where(Card.id == card_id, Card.user_id == user.id)
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    return db.session.scalar(statement)


def get_card(user: User, card_id: UUID, *, for_update: bool = False) -> Card:
    card = find_card(user, card_id, for_update=for_update)
    if card is None:
        raise NotFoundError("card")
    return card


def require_editable(card: Card) -> None:
    if card.status not in EDITABLE_STATUSES:
        message = "This card was published in the meantime, so this change wasn't applied."
        raise ApiError(409, "card_locked", message)


def record_card_change(card: Card) -> None:
    """Invalidate earlier publish confirmations of the card, and notify its owner's phones."""
    card.version += 1
    publish_event(card.user_id, "cards", [card.id])


def request_pricing(card: Card) -> None:
    """Discard the comps of the card's previous identity, and queue it for the pricing job."""
    card.comps_status = CompsStatus.PENDING
    card.median_cents = None
    card.comp_count = 0
    card.pricing_due_at = get_utc_now()


def queue_identification(card: Card) -> None:
    if card.status is CardStatus.SCANNING and card.front_image_key and card.back_image_key:
        card.identify_due_at = get_utc_now()
        card.identify_attempt_count = 0


def create_card(user: User, card_id: UUID, creation: CardCreation) -> Card:
    """Create the card and, if necessary, its batch. A replay returns the existing card."""
    batch = lock_or_create_batch(user, creation.batch_id)
    if existing_card := find_card(user, card_id):
        return existing_card
    if db.session.get(DeletedCard, (user.id, card_id)):
        raise ApiError(410, "card_deleted", "This card was deleted.")
    card_count = db.session.scalar(select(func.count()).where(Card.batch_id == batch.id)) or 0
    if card_count >= MAX_BATCH_CARD_COUNT:
        message = f"A batch holds up to {MAX_BATCH_CARD_COUNT} cards. Start a new one."
        raise ApiError(409, "batch_full", message)
    db.session.execute(
        insert(Card)
        .values(
            id=card_id,
            user_id=user.id,
            batch_id=batch.id,
            scan_index=creation.scan_index,
            format=user.default_format,
            promote_rate=user.default_promote_rate,
        )
        .on_conflict_do_nothing()
    )
    card = get_card(user, card_id)
    publish_event(user.id, "cards", [card_id])
    db.session.commit()
    return card


def identify_card(user: User, card_id: UUID, idempotency_key: str) -> Card:
    if not claim_idempotency_key(user, idempotency_key):
        return get_card(user, card_id)
    card = get_card(user, card_id, for_update=True)
    if card.status not in UNREVIEWED_STATUSES:
        raise ApiError(409, "card_locked", "You've already reviewed this card.")
    if not (card.front_image_key and card.back_image_key):
        raise ApiError(409, "images_missing", "This card needs photos of its front and back.")
    if card.status is not CardStatus.SCANNING:
        card.change_status(CardStatus.SCANNING)
        card.is_identity_custom = False
        queue_identification(card)
        record_card_change(card)
    db.session.commit()
    return card


def remove_card(card: Card) -> None:
    """Delete a locked card and its photos, and commit. The caller ends any listing first."""
    user_id, card_id = card.user_id, card.id
    db.session.delete(card)
    db.session.add(DeletedCard(user_id=user_id, card_id=card_id))
    publish_event(user_id, "cards", [card_id])
    db.session.commit()
    delete_card_images(user_id, card_id)
