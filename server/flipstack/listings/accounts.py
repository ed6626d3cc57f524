"""Keeps each listing with the marketplace account that it was published on."""

from uuid import UUID

from sqlalchemy import delete, select

from flipstack.cards.service import record_card_change
from flipstack.connections.credentials import get_seller_credentials, require_connection
from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.queries import find_connection
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.listings.card_updates import clear_listing_links
from flipstack.listings.lifecycle import mark_ended, mark_publish_failed
from flipstack.listings.models import Listing, SellingLimitReading
from flipstack.listings.queries import find_tracking_card, lock_listing
from flipstack.listings.states import ListingState
from flipstack.marketplace import ReauthRequiredError, SellerCredentials

OTHER_ACCOUNT_MESSAGE = (
    "This listing belongs to a different eBay account. Reconnect that account to continue."
)
ACCOUNT_CLOSED_MESSAGE = "The eBay account for this listing was closed."


def get_account_credentials(user_id: UUID, account_id: str) -> SellerCredentials:
    """Raise `ReauthRequiredError` unless `account_id` is connected. Commits the session."""
    try:
        credentials = get_seller_credentials(user_id)
    except ConnectionNotReadyError as error:
        raise ReauthRequiredError from error
    finally:
        db.session.commit()
    if credentials.account_id != account_id:
        raise ReauthRequiredError(OTHER_ACCOUNT_MESSAGE)
    return credentials


def require_account_connected(listing: Listing) -> None:
    if require_connection(listing.user_id).account_id != listing.account_id:
        raise ApiError(409, "other_account", OTHER_ACCOUNT_MESSAGE)


def is_account_connected(listing: Listing) -> bool:
    connection = find_connection(listing.user_id)
    if connection is None or connection.encrypted_refresh_token is None:
        return False
    return connection.account_id == listing.account_id


def erase_account_listings(account_id: str) -> None:
    """Delete the listings of a closed marketplace account. Joins the caller's transaction."""
    listing_ids = db.session.scalars(
        select(Listing.id).where(Listing.account_id == account_id).order_by(Listing.card_id)
    ).all()
    for listing in filter(None, map(lock_listing, listing_ids)):
        if listing.state in {ListingState.ACTIVE, ListingState.WON}:
            mark_ended(listing, ACCOUNT_CLOSED_MESSAGE)
        elif listing.state in {ListingState.PUBLISHING, ListingState.UNCONFIRMED}:
            mark_publish_failed(listing, ACCOUNT_CLOSED_MESSAGE)
        if card := find_tracking_card(listing):
            clear_listing_links(card)
            record_card_change(card)
        db.session.delete(listing)
    db.session.execute(
        delete(SellingLimitReading).where(SellingLimitReading.account_id == account_id)
    )
