"""Writes an identification to its card, and explains why the card needs review."""

from typing import Any

from flipstack.accounts.models import User
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.field_types import clean_listing_text
from flipstack.cards.models import Card
from flipstack.cards.schemas import FieldReading, IdentificationDetails
from flipstack.cards.service import record_card_change, request_pricing
from flipstack.cards.states import MIN_CONFIDENCE, CardStatus
from flipstack.database import db
from flipstack.identification.interfaces import Grade, Identification, Reading

# Within every limit of `cards.field_types`, so that the seller can save what was read.
MAX_TEXT_LENGTH = 70


def save_identification(card: Card, identification: Identification) -> None:
    """Apply the result to a locked `scanning` card. The caller commits."""
    # Photos that could not be read at all leave any earlier details in place.
    if any(reading.value for reading in identification.identity):
        _write_identity(card, identification)
    card.confidence = round(identification.confidence, 2)
    is_confident = card.confidence >= MIN_CONFIDENCE
    card.identification_details = IdentificationDetails(
        fields=_describe_fields(identification),
        review_reason=None if is_confident else explain_review(identification),
        condition_reason=identification.condition.reason if identification.condition else None,
    ).model_dump(mode="json")
    card.change_status(CardStatus.IDENTIFIED if is_confident else CardStatus.NEEDS_REVIEW)
    request_pricing(card)
    refresh_draft(card, db.session.get_one(User, card.user_id))
    record_card_change(card)


def explain_review(identification: Identification) -> str:
    """Tell the seller which fields to check."""
    if identification.problem:
        return identification.problem
    readings: dict[str, Reading[Any]] = {
        "player": identification.player,
        "year": identification.year,
        "set": identification.set_name,
        "card number": identification.card_number,
    }
    uncertain = [name for name, reading in readings.items() if reading.confidence < MIN_CONFIDENCE]
    if identification.grade and identification.grade.confidence < MIN_CONFIDENCE:
        uncertain.append("grade")
    sentences = []
    if uncertain:
        names = " and ".join(filter(None, [", ".join(uncertain[:-1]), uncertain[-1]]))
        sentences.append(f"Check the {names}.")
    if identification.parallel.confidence < MIN_CONFIDENCE:
        print_run = identification.print_run.value
        cue = f"It's numbered to {print_run}, so it" if print_run else "This card"
        sentences.append(f"{cue} may be a parallel. Choose which one, as it changes the price.")
    return " ".join(sentences)


def _write_identity(card: Card, identification: Identification) -> None:
    card.player = _clean_text(identification.player.value)
    card.year = identification.year.value
    card.set_name = _clean_text(identification.set_name.value)
    card.card_number = _clean_text(identification.card_number.value)
    card.parallel = _clean_text(identification.parallel.value)
    card.sport = identification.sport.value
    card.team = _clean_text(identification.team.value)
    card.is_rookie = bool(identification.is_rookie.value)
    card.print_run = identification.print_run.value
    grade = identification.grade or Grade(None, None, "", 0.0)
    card.grading_company = grade.company
    card.grade_value = grade.value
    card.cert_number = grade.cert_number
    if identification.condition:
        card.condition = identification.condition.condition


def _clean_text(value: object) -> str:
    return clean_listing_text(str(value or ""))[:MAX_TEXT_LENGTH]


def _describe_fields(identification: Identification) -> dict[str, FieldReading]:
    """Describe the fields that decide the price, and each optional field that was read."""
    required: dict[str, Reading[Any]] = {
        "player": identification.player,
        "year": identification.year,
        "set": identification.set_name,
        "cardNumber": identification.card_number,
        "parallel": identification.parallel,
        "sport": identification.sport,
    }
    optional: dict[str, Reading[Any]] = {
        "team": identification.team,
        "isRookie": identification.is_rookie,
        "printRun": identification.print_run,
    }
    readings = required | {name: reading for name, reading in optional.items() if reading.value}
    if grade := identification.grade:
        readings["gradingCompany"] = Reading(grade.company, grade.confidence)
        readings["gradeValue"] = Reading(grade.value, grade.confidence)
    return {
        name: FieldReading(
            confidence=round(reading.confidence, 2),
            alternatives=[_clean_text(value) for value in reading.alternatives],
        )
        for name, reading in readings.items()
    }
