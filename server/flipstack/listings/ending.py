"""Ends live listings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.service import get_card
from flipstack.cards.states import CardStatus
from flipstack.connections.credentials import require_connection
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.listings.accounts import is_account_connected, require_account_connected
from flipstack.listings.immediate import ListingBusyError, execute_immediately
from flipstack.listings.lifecycle import mark_ended, mark_publish_failed
from flipstack.listings.models import Listing
from flipstack.listings.progress import start_progress
from flipstack.listings.publishing import stop_publishing
from flipstack.listings.queries import (
    find_current_listing,
    load_cards,
    load_current_listings,
    load_pending_tasks,
)
from flipstack.listings.schemas import BulkResult
from flipstack.listings.states import ENDABLE_STATES, OPEN_STATES, ListingState, TaskAction
from flipstack.listings.task_queue import add_task

FORGOTTEN_MESSAGE = "You marked this card as not live on eBay."


def end_listing(user: User, card_id: UUID) -> Card:
    """Idempotent: a card whose listing has already ended is returned as it is."""
    card = get_card(user, card_id, for_update=True)
    listing = find_current_listing(card)
    if listing and listing.state in ENDABLE_STATES:
        require_account_connected(listing)
        if not _select_available_listings([listing]):
            raise ListingBusyError
        execute_immediately(listing, TaskAction.END)
    elif card.status is not CardStatus.ENDED:
        raise ApiError(409, "not_listed", "This card isn’t live on eBay, so it can’t be ended.")
    db.session.commit()
    return get_card(user, card_id)


def end_listings(user: User, card_ids: Sequence[UUID]) -> BulkResult:
    require_connection(user.id)
    cards = load_cards(user.id, card_ids, for_update=True)
    listings = _select_available_listings(
        [item for item in load_current_listings(cards).values() if item.state in ENDABLE_STATES]
    )
    if listings:
        start_progress(user.id, [listing.card_id for listing in listings if listing.card_id])
    for listing in listings:
        add_task(listing, TaskAction.END)
    db.session.commit()
    return BulkResult(accepted_count=len(listings), skipped_count=len(card_ids) - len(listings))


def end_all_listings(user: User) -> BulkResult:
    """`skipped_count` is of listings with a call in progress, which a repeated request ends."""
    stop_publishing(user)
    card_ids = db.session.scalars(
        select(Card.id)
        .join(Listing, Listing.sku == Card.sku)
        .where(Listing.user_id == user.id, Listing.state.in_(OPEN_STATES))
    ).all()
    if not card_ids:
        return BulkResult(accepted_count=0, skipped_count=0)
    return end_listings(user, card_ids)


def _select_available_listings(listings: Sequence[Listing]) -> list[Listing]:
    """Return the listings with no call in progress, and drop their waiting tasks."""
    pending_tasks = load_pending_tasks(listings)
    for task in pending_tasks.values():
        if not task.is_leased:
            db.session.delete(task)
    db.session.flush()
    busy_listing_ids = {task.listing_id for task in pending_tasks.values() if task.is_leased}
    return [listing for listing in listings if listing.id not in busy_listing_ids]


def forget_listing(user: User, card_id: UUID) -> Card:
    """Release a card whose account cannot be asked. Reconnecting it checks the listing again."""
    card = get_card(user, card_id, for_update=True)
    listing = find_current_listing(card)
    if listing and listing.state in ENDABLE_STATES:
        if is_account_connected(listing):
            message = "This listing’s eBay account is connected, so end the listing instead."
            raise ApiError(409, "account_connected", message)
        if listing.state is ListingState.ACTIVE:
            mark_ended(listing, FORGOTTEN_MESSAGE)
        else:
            mark_publish_failed(listing, FORGOTTEN_MESSAGE)
    db.session.commit()
    return card
