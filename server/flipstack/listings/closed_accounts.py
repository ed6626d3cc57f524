"""What the closure of a marketplace account does to its listings."""

from sqlalchemy import delete, select

from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.models import Listing, SellingLimitReading
from flipstack.listings.queries import find_tracking_card, lock_listing
from flipstack.listings.states import ListingState

CLOSED_ACCOUNT_NOTICE = "This listing ended because its eBay account was closed."


def unlink_account_listings(account_id: str) -> None:
    """End the account's listings and erase its id from them. Joins the caller's transaction."""
    listing_ids = db.session.scalars(
        select(Listing.id).where(Listing.account_id == account_id).order_by(Listing.card_id)
    ).all()
    for listing_id in listing_ids:
        if listing := lock_listing(listing_id):
            _unlink_listing(listing)
    db.session.execute(
        delete(SellingLimitReading).where(SellingLimitReading.account_id == account_id)
    )


def _unlink_listing(listing: Listing) -> None:
    listing.account_id, listing.check_due_at = "", None
    if listing.state is ListingState.UNCONFIRMED:
        listing.state = ListingState.FAILED
    elif listing.state in {ListingState.ACTIVE, ListingState.WON}:
        listing.state, listing.ended_at = ListingState.ENDED, get_utc_now()
        if card := find_tracking_card(listing):
            copy_listing_to_card(listing, card, CardStatus.ENDED, CLOSED_ACCOUNT_NOTICE)
