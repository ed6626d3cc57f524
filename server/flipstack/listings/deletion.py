"""Deletes a card, never leaving a live listing behind."""

from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.service import find_card, remove_card
from flipstack.cards.states import EDITABLE_STATUSES, CardStatus
from flipstack.errors import ApiError
from flipstack.listings.ending import end_listing
from flipstack.listings.immediate import ListingBusyError
from flipstack.listings.queries import find_current_listing
from flipstack.listings.states import OPEN_STATES


def delete_card(user: User, card_id: UUID, *, is_draft_only: bool) -> None:
    card = find_card(user, card_id, for_update=True)
    if card is None:
        return
    may_be_live = _has_open_listing(card)
    if is_draft_only and (may_be_live or card.status not in EDITABLE_STATUSES):
        raise ApiError(409, "card_locked", "This card was sent to eBay, so it wasn’t deleted.")
    if card.status is CardStatus.PUBLISHING:
        message = "This card is being published. You can delete it when that finishes."
        raise ApiError(409, "card_locked", message)
    if may_be_live:
        end_listing(user, card_id)
        # Ending released the lock, so another device may have deleted or relisted the card.
        card = find_card(user, card_id, for_update=True)
        if card is None:
            return
        if _has_open_listing(card):
            raise ListingBusyError
    remove_card(card)


def _has_open_listing(card: Card) -> bool:
    listing = find_current_listing(card)
    return listing is not None and listing.state in OPEN_STATES
