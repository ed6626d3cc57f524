"""What pricing reads from a card."""

import hashlib
from dataclasses import astuple
from uuid import UUID

from flipstack.cards.attributes import GradingCompany
from flipstack.cards.models import Card
from flipstack.hobby.text import normalize_text
from flipstack.pricing.matching import CardIdentity, CompGrade

# The columns that get_identity and get_pricing_grade read.
PRICING_COLUMNS = (
    Card.player,
    Card.year,
    Card.set_name,
    Card.card_number,
    Card.parallel,
    Card.sport,
    Card.print_run,
    Card.grading_company,
    Card.grade_value,
)
_COMP_GRADE_BY_PSA_GRADE = {9.0: CompGrade.G9, 10.0: CompGrade.G10}


def get_identity(card: Card) -> CardIdentity | None:
    """Return None until the card has a player and a set, without which any match is a guess."""
    if not normalize_text(card.player) or not normalize_text(card.set_name):
        return None
    is_base = normalize_text(card.parallel) in ("", "base")
    return CardIdentity(
        player=card.player,
        year=card.year,
        set_name=card.set_name,
        card_number=card.card_number or None,
        parallel=None if is_base else card.parallel,
        sport=card.sport,
        print_run=card.print_run,
    )


def get_identity_key(identity: CardIdentity) -> UUID:
    """Return a hash of `identity` that ignores case, accents and punctuation."""
    text = "|".join(normalize_text(str(value or "")) for value in astuple(identity))
    return UUID(bytes=hashlib.blake2b(text.encode(), digest_size=16).digest())


def get_pricing_grade(card: Card) -> CompGrade | None:
    """Return the grade whose sales price `card`, or None for a slab other than PSA 9 or 10."""
    if not card.is_graded:
        return CompGrade.RAW
    if card.grading_company is GradingCompany.PSA and card.grade_value is not None:
        return _COMP_GRADE_BY_PSA_GRADE.get(card.grade_value)
    return None
