"""Describes a card's current listing."""

from datetime import timedelta
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.service import get_card
from flipstack.database import db, get_utc_now
from flipstack.errors import NotFoundError
from flipstack.listings.accounts import is_account_connected
from flipstack.listings.blockers import find_status_blocker
from flipstack.listings.promoting import find_promotion_refusal
from flipstack.listings.queries import find_current_listing, load_pending_tasks
from flipstack.listings.schemas import ListingDetail
from flipstack.listings.states import ENDABLE_STATES, ListingState

# A listing that the seller is looking at is checked again when its last check is this old.
VIEWED_LISTING_MAX_AGE = timedelta(minutes=5)


def describe_listing(user: User, card_id: UUID) -> ListingDetail:
    card = get_card(user, card_id, for_update=True)
    listing = find_current_listing(card)
    if listing is None:
        raise NotFoundError("listing")
    task = load_pending_tasks([listing]).get(listing.id)
    is_connected = is_account_connected(listing)
    is_active, is_endable = listing.state is ListingState.ACTIVE, listing.state in ENDABLE_STATES
    detail = ListingDetail(
        state=listing.state,
        title=listing.title,
        format=listing.format,
        price_cents=listing.price_cents,
        shipping_method=listing.shipping_method,
        shipping_charge_cents=listing.shipping_charge_cents,
        promote_rate=listing.promote_rate,
        is_promoted=listing.is_promoted,
        url=listing.url,
        listed_at=listing.listed_at,
        ends_at=listing.ends_at,
        ended_at=listing.ended_at,
        checked_at=listing.checked_at,
        pending_action=task.action if task else None,
        is_account_connected=is_connected,
        can_revise=is_active and is_connected and task is None,
        can_promote=is_active and is_connected and find_promotion_refusal(listing) is None,
        can_end=is_endable and is_connected,
        can_relist=find_status_blocker(card, listing) is None,
        can_forget=is_endable and not is_connected,
    )
    checked_at = listing.checked_at or listing.created_at
    if is_active and get_utc_now() - checked_at > VIEWED_LISTING_MAX_AGE:
        listing.request_check()
    db.session.commit()
    return detail
