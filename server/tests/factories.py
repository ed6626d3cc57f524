"""Factories that commit rows with valid defaults."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from flipstack.accounts.models import User
from flipstack.cards.attributes import Sport
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.image_processing import EncodedPhoto
from flipstack.cards.image_storage import build_image_key, write_photo
from flipstack.cards.models import Batch, Card
from flipstack.cards.states import CardStatus
from flipstack.database import db


def create_user(**attributes):
    user = User(**{"email": f"{uuid4().hex}@example.com", **attributes})
    db.session.add(user)
    db.session.commit()
    return user


def create_batch(user, **attributes):
    batch = Batch(user_id=user.id, **attributes)
    db.session.add(batch)
    db.session.commit()
    return batch


def create_card(user, *, batch=None, has_images=False, **attributes):
    """Create an identified card. A given title, price or shipping method counts as the seller's."""
    defaults = {
        "scan_index": 0,
        "status": CardStatus.IDENTIFIED,
        "player": "Mateo Vargas",
        "year": 2023,
        "set_name": "Apex Chrome",
        "card_number": "27",
        "sport": Sport.BASEBALL,
        "is_title_custom": "title" in attributes,
        "is_price_custom": "price_cents" in attributes,
        "is_shipping_custom": "shipping_method" in attributes,
    }
    batch = batch or create_batch(user)
    card = Card(user_id=user.id, batch_id=batch.id, **{**defaults, **attributes})
    db.session.add(card)
    db.session.flush()
    if has_images:
        card.front_image_key = _store_image(card, "navy")
        card.back_image_key = _store_image(card, "gray")
    refresh_draft(card, user)
    db.session.commit()
    return card


def create_ready_card(user, **attributes):
    defaults = {"status": CardStatus.READY, "price_cents": 1200, "has_images": True}
    return create_card(user, **{**defaults, **attributes})


def encode_image(color="navy", size=(500, 700), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def _store_image(card, color):
    photo = EncodedPhoto(encode_image(color), encode_image(color, size=(50, 70)))
    image_key = build_image_key(card.user_id, card.id, photo)
    write_photo(image_key, photo)
    return image_key
