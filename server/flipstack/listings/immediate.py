"""Runs a task in the seller's request, for a change to one listing."""

from datetime import timedelta
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.service import get_card
from flipstack.errors import ApiError
from flipstack.listings.accounts import require_account_connected
from flipstack.listings.content import Revision
from flipstack.listings.execution import DELAYED_MESSAGE, execute_task
from flipstack.listings.models import Listing
from flipstack.listings.queries import find_current_listing
from flipstack.listings.states import ListingState, TaskAction
from flipstack.listings.task_queue import add_task, claim_task
from flipstack.marketplace import UnavailableError
from flipstack.rate_limits import RateLimit

CHANGE_LIMIT = RateLimit("listing_change", 600, timedelta(hours=1))


class ListingBusyError(ApiError):
    def __init__(self) -> None:
        message = "Flipstack is still updating this listing on eBay. Try again in a moment."
        super().__init__(409, "listing_busy", message)


def lock_active_listing(user: User, card_id: UUID) -> tuple[Card, Listing]:
    """Lock the card, and return it with its listing if that is live on the connected account."""
    card = get_card(user, card_id, for_update=True)
    listing = find_current_listing(card)
    if listing is None or listing.state is not ListingState.ACTIVE:
        raise ApiError(409, "not_listed", "This card isn’t live on eBay, so it can’t be changed.")
    require_account_connected(listing)
    return card, listing


def execute_immediately(
    listing: Listing, action: TaskAction, revision: Revision | None = None
) -> None:
    """Commit a task for a locked listing and attempt it, so that the worker can finish it."""
    CHANGE_LIMIT.consume(str(listing.user_id))
    task = add_task(listing, action, revision=revision, is_shown_in_progress=False)
    error = execute_task(claim_task(task))
    if isinstance(error, UnavailableError):
        raise ApiError(503, "change_pending", DELAYED_MESSAGE) from error
    if error:
        raise error
