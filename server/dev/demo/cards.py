"""Demo cards, made from the sample artwork that the browser preview also uses."""

import json
from functools import cache
from itertools import cycle, islice
from pathlib import Path
from uuid import uuid4

from pydantic import Field

from flipstack.accounts.models import User
from flipstack.api import ApiModel
from flipstack.cards.attributes import Sport
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.image_processing import EncodedPhoto, encode_photo
from flipstack.cards.image_storage import build_image_key, get_image_path, get_thumbnail_key
from flipstack.cards.models import Batch, Card
from flipstack.cards.schemas import FieldReading, IdentificationDetails
from flipstack.cards.service import request_pricing
from flipstack.cards.states import UNREVIEWED_STATUSES, CardStatus
from flipstack.database import db

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "sampleCards"
LARGE_BATCH_CARD_COUNT = 300


class SampleCard(ApiModel):
    id: str
    player: str
    year: int
    set_name: str = Field(alias="set")
    card_number: str
    parallel: str | None
    sport: Sport
    team: str
    is_rookie: bool
    print_run: int | None
    typical_price_cents: int


@cache
def load_sample_cards() -> list[SampleCard]:
    entries = json.loads((SAMPLE_DIRECTORY / "cards.json").read_bytes())
    return [SampleCard.model_validate(entry) for entry in entries]


@cache
def _encode_sample_photo(file_name: str) -> EncodedPhoto:
    with (SAMPLE_DIRECTORY / file_name).open("rb") as file:
        return encode_photo(file)


def _store_sample_photo(card: Card, file_name: str) -> str:
    photo = _encode_sample_photo(file_name)
    image_key = build_image_key(card.user_id, card.id, photo)
    path = get_image_path(image_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    # `write_photo` waits for the disk after each file, which sample data does not need.
    path.write_bytes(photo.full_size)
    get_image_path(get_thumbnail_key(image_key)).write_bytes(photo.thumbnail)
    return image_key


def add_batch(user: User, storage_label: str) -> Batch:
    batch = Batch(user_id=user.id, storage_label=storage_label, is_closed=True)
    db.session.add(batch)
    db.session.flush()
    return batch


def add_sample_card(
    user: User, batch: Batch, scan_index: int, sample: SampleCard, status: CardStatus
) -> Card:
    """Add an identified card that the pricing job then prices. A reviewed one has a saved price."""
    card = Card(
        id=uuid4(),
        user_id=user.id,
        batch_id=batch.id,
        scan_index=scan_index,
        status=status,
        parallel=sample.parallel or "",
        confidence=0.97 - scan_index % 5 / 100,
        **sample.model_dump(by_alias=False, exclude={"id", "parallel", "typical_price_cents"}),
    )
    card.front_image_key = _store_sample_photo(card, f"{sample.id}_front.jpg")
    card.back_image_key = _store_sample_photo(card, f"{sample.id}_back.jpg")
    if status not in UNREVIEWED_STATUSES:
        card.price_cents = sample.typical_price_cents
        card.is_price_custom = True
    db.session.add(card)
    db.session.flush()
    request_pricing(card)
    refresh_draft(card, user)
    return card


def _mark_parallel_uncertain(card: Card) -> None:
    card.confidence = 0.42
    card.identification_details = IdentificationDetails(
        fields={"parallel": FieldReading(confidence=0.42, alternatives=["Silver", "Refractor"])},
        review_reason="This looks like a parallel, but its name isn't printed. Pick the right one.",
        condition_reason="Well centered, with no corner wear visible in the photos.",
    ).model_dump()


def add_draft_cards(user: User) -> None:
    batch = add_batch(user, "Box 3")
    statuses = [
        CardStatus.READY,
        CardStatus.READY,
        CardStatus.IDENTIFIED,
        CardStatus.NEEDS_REVIEW,
        CardStatus.READY,
        CardStatus.IDENTIFIED,
        CardStatus.IDENTIFIED,
        CardStatus.READY,
    ]
    for scan_index, (sample, status) in enumerate(zip(load_sample_cards(), statuses, strict=False)):
        card = add_sample_card(user, batch, scan_index, sample, status)
        if status is CardStatus.NEEDS_REVIEW:
            _mark_parallel_uncertain(card)
    db.session.commit()


def add_large_batch(user: User) -> None:
    batch = add_batch(user, "Monster box")
    for scan_index, sample in enumerate(islice(cycle(load_sample_cards()), LARGE_BATCH_CARD_COUNT)):
        status = CardStatus.READY if scan_index % 3 else CardStatus.IDENTIFIED
        add_sample_card(user, batch, scan_index, sample, status)
    db.session.commit()
