"""Applies a seller's edit to a draft card."""

from typing import Any
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.drafts import find_envelope_refusal, refresh_draft
from flipstack.cards.idempotency import claim_idempotency_key
from flipstack.cards.models import Card
from flipstack.cards.schemas import CardEdit
from flipstack.cards.service import (
    get_card,
    queue_identification,
    record_card_change,
    request_pricing,
    require_editable,
)
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.errors import InvalidFieldsError
from flipstack.listing_options import ShippingMethod

# The fields that decide which sold listings are comparable.
IDENTITY_FIELDS = frozenset(
    {
        "player",
        "set_name",
        "year",
        "parallel",
        "card_number",
        "sport",
        "print_run",
        "grading_company",
        "grade_value",
    }
)
CUSTOM_FLAG_BY_FIELD = {
    "title": "is_title_custom",
    "price_cents": "is_price_custom",
    "shipping_method": "is_shipping_custom",
}


def edit_card(user: User, card_id: UUID, edit: CardEdit, idempotency_key: str) -> Card:
    if not claim_idempotency_key(user, idempotency_key):
        return get_card(user, card_id)
    card = get_card(user, card_id, for_update=True)
    require_editable(card)
    changes = {
        name: getattr(edit, name)
        for name in edit.model_fields_set - {"front_image_key", "mark_ready"}
    }
    if edit.front_image_key and edit.front_image_key == card.back_image_key:
        card.front_image_key, card.back_image_key = card.back_image_key, card.front_image_key
        queue_identification(card)
    _apply_changes(card, changes)
    refresh_draft(card, user)

    errors = _find_option_errors(card, edit)
    if edit.mark_ready or card.status is CardStatus.READY:
        errors |= find_readiness_errors(card)
    if errors:
        raise InvalidFieldsError(errors)

    if edit.mark_ready and card.status is not CardStatus.READY:
        card.change_status(CardStatus.READY)
        card.error_message = None
    elif changes and card.status is CardStatus.SCANNING:
        # Identification writes only to a scanning card, so it cannot overwrite this edit.
        card.change_status(CardStatus.NEEDS_REVIEW)
    if card.status is CardStatus.READY:
        card.is_price_custom = True
    record_card_change(card)
    db.session.commit()
    return card


def _apply_changes(card: Card, changes: dict[str, Any]) -> None:
    if any(getattr(card, name) != changes[name] for name in IDENTITY_FIELDS & changes.keys()):
        card.is_identity_custom = True
        request_pricing(card)
    for name, value in changes.items():
        if name in CUSTOM_FLAG_BY_FIELD:
            setattr(card, CUSTOM_FLAG_BY_FIELD[name], value is not None)
            if value is None:
                continue
        setattr(card, name, value)


def _find_option_errors(card: Card, edit: CardEdit) -> dict[str, str]:
    """Report each option that the edit asked for and that refresh_draft had to drop."""
    errors = {}
    envelope_refusal = find_envelope_refusal(card)
    if edit.shipping_method is ShippingMethod.ENVELOPE and envelope_refusal:
        errors["shippingMethod"] = envelope_refusal
    if card.best_offer and edit.auto_decline_cents and card.auto_decline_cents is None:
        errors["autoDeclineCents"] = "The lowest offer must be below your price."
    return errors


def find_readiness_errors(card: Card) -> dict[str, str]:
    errors = {}
    if not card.player:
        errors["player"] = "Enter the player's name."
    if not card.set_name:
        errors["set"] = "Enter the set."
    if not card.title:
        errors["title"] = "Enter a title."
    if card.price_cents is None:
        errors["priceCents"] = "Enter a price of at least $0.99."
    if card.grading_company is not None and card.grade_value is None:
        errors["gradeValue"] = "Choose the grade on the label."
    if card.grading_company is None and card.grade_value is not None:
        errors["gradingCompany"] = "Choose who graded this card."
    return errors
