"""Erases what the server holds about an eBay user who closed their account."""

from flipstack.connections.credentials import get_marketplace
from flipstack.connections.service import remove_account_connections
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.listings.closed_accounts import unlink_account_listings
from flipstack.marketplace import InvalidSignatureError
from flipstack.sales.sync import erase_account_id


def handle_deletion_notification(body: bytes, signature: str) -> None:
    """Idempotent, so a redelivered notification needs no record of the first."""
    try:
        deletion = get_marketplace().verify_account_deletion(body, signature)
    except InvalidSignatureError as error:
        raise ApiError(412, "invalid_signature", str(error)) from error
    if deletion is None:
        return
    remove_account_connections(deletion.account_id)
    unlink_account_listings(deletion.account_id)
    erase_account_id(deletion.account_id)
    db.session.commit()
