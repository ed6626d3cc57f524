"""Runs a task in the seller's request, for a change to one listing."""

from datetime import timedelta

from flipstack.errors import ApiError
from flipstack.listings.content import Revision
from flipstack.listings.execution import DELAYED_MESSAGE, execute_task
from flipstack.listings.models import Listing
from flipstack.listings.states import TaskAction
from flipstack.listings.task_queue import add_task, claim_task
from flipstack.marketplace import UnavailableError
from flipstack.rate_limits import RateLimit

CHANGE_LIMIT = RateLimit("listing_change", 600, timedelta(hours=1))


class ListingBusyError(ApiError):
    def __init__(self) -> None:
        message = "Flipstack is still updating this listing on eBay. Try again in a moment."
        super().__init__(409, "listing_busy", message)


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
