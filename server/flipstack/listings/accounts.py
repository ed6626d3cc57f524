"""Keeps each listing with the marketplace account that it was published on."""

from uuid import UUID

from flipstack.connections.credentials import get_seller_credentials, require_connection
from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.queries import find_connection
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.listings.models import Listing
from flipstack.marketplace import ReauthRequiredError, SellerCredentials

OTHER_ACCOUNT_MESSAGE = (
    "This listing belongs to a different eBay account. Reconnect that account to continue."
)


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
