"""The job that identifies `scanning` cards, round-robin between sellers."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from flipstack.cards.image_storage import get_image_path
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.identification.catalog.lookup import apply_catalog
from flipstack.identification.interfaces import Identification
from flipstack.identification.models import LastIdentificationClaim
from flipstack.identification.results import save_identification
from flipstack.identification.settings import IdentificationSettings
from flipstack.jobs import Job

logger = structlog.get_logger()

_settings = IdentificationSettings()

LEASE_DURATION = timedelta(seconds=_settings.timeout_seconds + 30)
# A card is claimed again only when its lease expires: the worker died or could not save.
MAX_ATTEMPT_COUNT = 3

TIMEOUT_PROBLEM = "Reading this card took too long. Try again, or enter its details."
FAILURE_PROBLEM = "Something went wrong while reading this card. Try again, or enter its details."


@dataclass(frozen=True)
class _Claim:
    card_id: UUID
    image_keys: tuple[str | None, str | None]
    attempt_count: int


def identify_next_card() -> bool:
    claim = _claim_next_card()
    if claim is None:
        return False
    identification = apply_catalog(_identify_claimed_card(claim))
    card = db.session.get(Card, claim.card_id, with_for_update=True, populate_existing=True)
    if card and card.status is CardStatus.SCANNING and _get_image_keys(card) == claim.image_keys:
        save_identification(card, identification)
    db.session.commit()
    return True


def _get_image_keys(card: Card) -> tuple[str | None, str | None]:
    return card.front_image_key, card.back_image_key


def _claim_next_card() -> _Claim | None:
    now = get_utc_now()
    card = db.session.scalar(
        select(Card)
        .outerjoin(LastIdentificationClaim, LastIdentificationClaim.user_id == Card.user_id)
        .where(Card.identify_due_at <= now, Card.status == CardStatus.SCANNING)
        .order_by(LastIdentificationClaim.claimed_at.nulls_first(), Card.identify_due_at)
        .limit(1)
        .with_for_update(of=Card, skip_locked=True)
    )
    if card is None:
        return None
    card.identify_due_at = now + LEASE_DURATION
    card.identify_attempt_count += 1
    claim = _Claim(card.id, _get_image_keys(card), card.identify_attempt_count)
    db.session.execute(
        insert(LastIdentificationClaim)
        .values(user_id=card.user_id, claimed_at=now)
        .on_conflict_do_update(index_elements=["user_id"], set_={"claimed_at": now})
    )
    db.session.commit()
    return claim


def _identify_claimed_card(claim: _Claim) -> Identification:
    """Run the identifier with no transaction open. Any failure becomes a result to review."""
    front_key, back_key = claim.image_keys
    if not front_key or not back_key or claim.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("identification_abandoned", card_id=str(claim.card_id))
        return Identification(problem=FAILURE_PROBLEM)
    try:
        return get_external_services().identifier.identify_card(
            get_image_path(front_key).read_bytes(), get_image_path(back_key).read_bytes()
        )
    except TimeoutError:
        logger.warning("identification_timed_out", card_id=str(claim.card_id))
        return Identification(problem=TIMEOUT_PROBLEM)
    except Exception:
        logger.exception("identification_failed", card_id=str(claim.card_id))
        return Identification(problem=FAILURE_PROBLEM)


JOBS = [Job(identify_next_card, interval_seconds=1, concurrency=_settings.process_count)]
