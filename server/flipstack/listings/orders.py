"""What an order does to a listing and its card. Each function joins the caller's transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.models import Listing
from flipstack.listings.queries import (
    find_card_of,
    find_current_listing,
    find_tracking_card,
    lock_listing,
)
from flipstack.listings.states import ListingState

CANCELLED_NOTICE = "The order was cancelled, so you can list this card again."


def find_listings_by_sku(
    user_id: UUID, account_id: str, skus: Collection[str]
) -> dict[str, Listing]:
    """Match order lines to listings in any state, including those of relisted or deleted cards."""
    listings = db.session.scalars(
        select(Listing).where(
            Listing.user_id == user_id, Listing.account_id == account_id, Listing.sku.in_(skus)
        )
    )
    return {listing.sku: listing for listing in listings}


def mark_listing_sold(listing: Listing) -> None:
    """Mark the listing and its card sold. Idempotent. A newer listing of the card is ended."""
    lock_listing(listing.id)
    if listing.state is ListingState.SOLD:
        return
    listing.state, listing.check_due_at = ListingState.SOLD, None
    listing.ended_at = listing.ended_at or get_utc_now()
    if card := find_card_of(listing):
        make_listing_current(listing, card)
        copy_listing_to_card(listing, card, CardStatus.SOLD)


def make_listing_current(listing: Listing, card: Card) -> None:
    """Link the card to a listing that has a buyer, which leaves any newer listing untracked."""
    newer_listing = find_current_listing(card) if card.sku != listing.sku else None
    if newer_listing and newer_listing.state is ListingState.ACTIVE:
        # The monitor ends an active listing that no card tracks.
        newer_listing.request_check()
    card.sku = listing.sku


def mark_order_cancelled(listing: Listing) -> None:
    """Return the card of a cancelled order to Ended, where it can be relisted. Idempotent."""
    lock_listing(listing.id)
    if listing.state is ListingState.ENDED:
        # The marketplace still counts the cancelled sale, so a further check would report it sold.
        listing.check_due_at = None
    if listing.state not in {ListingState.ACTIVE, ListingState.WON, ListingState.SOLD}:
        return
    listing.state, listing.check_due_at = ListingState.ENDED, None
    listing.ended_at = listing.ended_at or get_utc_now()
    card = find_tracking_card(listing)
    if card is None:
        return
    other_sale = db.session.scalar(
        select(Listing).where(Listing.card_id == card.id, Listing.state == ListingState.SOLD)
    )
    if other_sale:
        copy_listing_to_card(other_sale, card, CardStatus.SOLD)
    else:
        copy_listing_to_card(listing, card, CardStatus.ENDED, CANCELLED_NOTICE)
