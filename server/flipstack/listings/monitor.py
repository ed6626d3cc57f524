"""Detects sales, expiry and endings, and resolves publishes whose outcome is unknown."""

from datetime import timedelta

import structlog
from sqlalchemy import select

from flipstack.connections.credentials import get_marketplace
from flipstack.connections.models import MarketplaceConnection
from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.listings.accounts import get_account_credentials
from flipstack.listings.card_updates import set_card_notice
from flipstack.listings.check_schedule import calculate_next_check
from flipstack.listings.lifecycle import apply_remote_state
from flipstack.listings.models import Listing
from flipstack.listings.queries import find_tracking_card, lock_listing
from flipstack.listings.states import ListingState
from flipstack.marketplace import MarketplaceError, RateLimitedError, RefusedError

CHECK_LEASE = timedelta(minutes=5)

logger = structlog.get_logger()


def check_next_listing() -> bool:
    """Check one due listing. Returns False if there is none, or if the quota is exhausted."""
    if get_external_services().marketplace is None:
        return False
    listing = _lock_due_listing()
    if listing is None:
        return False
    listing_id, user_id, account_id = listing.id, listing.user_id, listing.account_id
    sku = listing.sku
    is_untracked = listing.state is ListingState.ACTIVE and find_tracking_card(listing) is None
    lease_expires_at = listing.check_due_at = get_utc_now() + CHECK_LEASE
    db.session.commit()

    marketplace, remote, error = get_marketplace(), None, None
    read_or_end_listing = marketplace.end_listing if is_untracked else marketplace.find_listing
    try:
        remote = read_or_end_listing(get_account_credentials(user_id, account_id), sku)
    except MarketplaceError as caught_error:
        error = caught_error
        logger.warning("listing_check_failed", sku=sku, error=type(error).__name__)

    listing = lock_listing(listing_id)
    # Every change of state sets `check_due_at`, so another value means that `remote` is stale.
    if listing and listing.check_due_at == lease_expires_at:
        if error is None:
            apply_remote_state(listing, remote)
        elif is_untracked:
            _report_untracked_listing(listing, error)
        elif listing.state is ListingState.ACTIVE:
            # A routine check waits for its next turn; any other is repeated when the lease expires.
            listing.check_due_at = calculate_next_check(listing)
    db.session.commit()
    return not isinstance(error, RateLimitedError)


def _report_untracked_listing(listing: Listing, error: MarketplaceError) -> None:
    card = listing.card
    if card and isinstance(error, RefusedError):
        notice = f"This card has a second listing on eBay, item {listing.marketplace_listing_id}."
        set_card_notice(card, f"{notice} End that one on eBay. {error.message}")


def _lock_due_listing() -> Listing | None:
    """A listing of a disconnected account stays due, so reconnecting checks it at once."""
    due_listing = (
        select(Listing)
        .join(
            MarketplaceConnection,
            (MarketplaceConnection.user_id == Listing.user_id)
            & (MarketplaceConnection.account_id == Listing.account_id),
        )
        .where(
            Listing.check_due_at <= get_utc_now(),
            MarketplaceConnection.encrypted_refresh_token.is_not(None),
        )
        .order_by(Listing.check_due_at)
        .limit(1)
        .with_for_update(of=Listing, skip_locked=True)
    )
    # A seller is waiting for an unconfirmed card, so it precedes any backlog of routine checks.
    unconfirmed = db.session.scalar(due_listing.where(Listing.state == ListingState.UNCONFIRMED))
    return unconfirmed or db.session.scalar(due_listing)
