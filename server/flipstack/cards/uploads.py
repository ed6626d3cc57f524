"""Stores an uploaded photo as one side of a card."""

from datetime import timedelta
from typing import IO
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.attributes import ImageSide
from flipstack.cards.idempotency import claim_idempotency_key
from flipstack.cards.image_processing import encode_photo
from flipstack.cards.image_storage import build_image_key, delete_photo, write_photo
from flipstack.cards.models import Card
from flipstack.cards.service import (
    get_card,
    queue_identification,
    record_card_change,
    require_editable,
)
from flipstack.database import db
from flipstack.rate_limits import RateLimit

UPLOAD_LIMIT = RateLimit("image_upload", 3000, timedelta(minutes=15))


def save_card_image(
    user: User, card_id: UUID, side: ImageSide, upload: IO[bytes], idempotency_key: str
) -> Card:
    get_card(user, card_id)
    UPLOAD_LIMIT.consume(str(user.id))
    # Decoding takes tens of milliseconds, so it runs with no transaction open.
    db.session.commit()
    photo = encode_photo(upload)

    if not claim_idempotency_key(user, idempotency_key):
        return get_card(user, card_id)
    card = get_card(user, card_id, for_update=True)
    image_key = build_image_key(user.id, card_id, photo)
    previous_key = card.front_image_key if side is ImageSide.FRONT else card.back_image_key
    if image_key == previous_key:
        # Only the idempotency key is new.
        db.session.commit()
        return card
    require_editable(card)
    if image_key not in (card.front_image_key, card.back_image_key):
        write_photo(image_key, photo)
    if side is ImageSide.FRONT:
        card.front_image_key = image_key
    else:
        card.back_image_key = image_key
    is_previous_photo_used = previous_key in (card.front_image_key, card.back_image_key)
    queue_identification(card)
    record_card_change(card)
    db.session.commit()
    if previous_key and not is_previous_photo_used:
        delete_photo(previous_key)
    return card
