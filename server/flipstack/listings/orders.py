"""What a purchase and its order do to a locked listing and its card. The caller commits."""

from sqlalchemy import select

from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.models import Listing
from flipstack.listings.queries import find_current_listing, find_tracking_card
from flipstack.listings.states import ListingState

CANCELLED_NOTICE = "The order was cancelled, so you can list this card again."


def record_paid_order(listing: Listing, order_id: str) -> None:
    """Idempotent."""
    listing.paid_order_ids = sorted({*listing.paid_order_ids, order_id})
    listing.check_due_at = None
    if listing.state is not ListingState.SOLD:
        mark_listing_sold(listing)


def record_cancelled_order(listing: Listing, order_id: str) -> None:
    """Idempotent. The listing stays sold while it has another paid order."""
    listing.paid_order_ids = sorted(set(listing.paid_order_ids) - {order_id})
    if listing.paid_order_ids:
        return
    if listing.state in {ListingState.ACTIVE, ListingState.WON, ListingState.SOLD}:
        release_listing(listing, CANCELLED_NOTICE)
    elif listing.state is ListingState.ENDED:
        listing.check_due_at = None


def mark_listing_sold(listing: Listing) -> None:
    listing.state = ListingState.SOLD
    listing.ended_at = listing.ended_at or get_utc_now()
    if card := listing.card:
        make_listing_current(listing, card)
        copy_listing_to_card(listing, card, CardStatus.SOLD)


def make_listing_current(listing: Listing, card: Card) -> None:
    """Link the card to a listing that has a buyer, which leaves any newer listing untracked."""
    newer_listing = find_current_listing(card) if card.sku != listing.sku else None
    if newer_listing and newer_listing.state is ListingState.ACTIVE:
        # The monitor ends an active listing that no card tracks.
        newer_listing.request_check()
    card.sku = listing.sku


def release_listing(listing: Listing, notice: str) -> None:
    """End a listing whose purchase will not be paid, so that its card can be relisted."""
    # The marketplace still counts the purchase, so a further check would report it sold.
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
        copy_listing_to_card(listing, card, CardStatus.ENDED, notice)
