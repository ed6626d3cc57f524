"""Promotes a listing that is already live."""

from uuid import UUID

from sqlalchemy import exists, select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.service import get_card
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.listing_options import ListingFormat
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.immediate import ListingBusyError, execute_immediately, lock_active_listing
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.states import TaskAction, TaskStatus


def promote_listing(user: User, card_id: UUID, promote_rate: float) -> Card:
    """Idempotent: a listing that is promoted at `promote_rate` is returned as it is."""
    card, listing = lock_active_listing(user, card_id)
    if listing.is_promoted and listing.promote_rate == promote_rate:
        db.session.commit()
        return card
    if refusal := find_promotion_refusal(listing):
        raise refusal
    listing.promote_rate, listing.promotion_error = promote_rate, None
    copy_listing_to_card(listing, card, CardStatus.LISTED)
    execute_immediately(listing, TaskAction.PROMOTE)
    return get_card(user, card_id)


def find_promotion_refusal(listing: Listing) -> ApiError | None:
    """Return why an active listing cannot be promoted now, or None if it can."""
    if listing.format is ListingFormat.AUCTION:
        return ApiError(409, "not_promotable", "eBay doesn’t promote auctions.")
    if listing.is_promoted:
        message = "This listing is already promoted. Change its rate in eBay’s Seller Hub."
        return ApiError(409, "not_promotable", message)
    has_pending_promotion = exists().where(
        ListingTask.listing_id == listing.id,
        ListingTask.action == TaskAction.PROMOTE,
        ListingTask.status == TaskStatus.PENDING,
    )
    return ListingBusyError() if db.session.scalar(select(has_pending_promotion)) else None
