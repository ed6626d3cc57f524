"""Records that a task has failed for good. A publish is first reconciled with the marketplace."""

from sqlalchemy import select

from flipstack.connections.credentials import get_marketplace
from flipstack.database import db
from flipstack.listings.accounts import get_account_credentials
from flipstack.listings.card_updates import set_card_notice
from flipstack.listings.lifecycle import (
    UNCONFIRMED_MESSAGE,
    apply_remote_state,
    mark_publish_failed,
    mark_unconfirmed,
)
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.queries import find_tracking_card
from flipstack.listings.states import FailureCode, ListingState, TaskAction
from flipstack.listings.task_queue import Claim, complete_task, fail_task, lock_claimed_task
from flipstack.marketplace import MarketplaceError, ReauthRequiredError, RefusalReason, RefusedError

CODES_BY_REASON = {
    RefusalReason.SELLING_LIMIT: FailureCode.SELLING_LIMIT,
    RefusalReason.ACCOUNT_INCOMPLETE: FailureCode.ACCOUNT,
    RefusalReason.OPT_IN_PENDING: FailureCode.ACCOUNT,
    RefusalReason.POLICY: FailureCode.ACCOUNT,
    RefusalReason.IMAGE: FailureCode.PHOTO,
}
NOTICE_PREFIXES = {
    TaskAction.REVISE: "Your change wasn’t confirmed.",
    TaskAction.END: "This listing is still live.",
    TaskAction.PROMOTE: "Listed, but not promoted.",
}


def record_failure(claim: Claim, error: MarketplaceError) -> None:
    """Call with no transaction open. The caller commits."""
    if claim.action is TaskAction.PUBLISH:
        _record_publish_failure(claim, error)
    elif task := lock_claimed_task(claim):
        _record_change_failure(task, error)


def _record_publish_failure(claim: Claim, error: MarketplaceError) -> None:
    was_sent = db.session.scalar(select(Listing.sent_at).where(Listing.id == claim.listing_id))
    remote = lookup_error = None
    if was_sent:
        try:
            seller = get_account_credentials(claim.user_id, claim.account_id)
            remote = get_marketplace().find_listing(seller, claim.content.sku)
        except MarketplaceError as caught_error:
            lookup_error = caught_error

    task = lock_claimed_task(claim)
    if task is None:
        return
    if remote or task.listing.state is not ListingState.PUBLISHING:
        # The marketplace, or an order that arrived meanwhile, shows that it went live.
        apply_remote_state(task.listing, remote)
        complete_task(task)
    elif lookup_error:
        needs_reauth = isinstance(lookup_error, ReauthRequiredError)
        message = f"{error.message} {UNCONFIRMED_MESSAGE}"
        mark_unconfirmed(task.listing, message)
        fail_task(task, FailureCode.REAUTH if needs_reauth else FailureCode.UNCONFIRMED, message)
    else:
        mark_publish_failed(task.listing, error.message)
        fail_task(task, _classify_error(error), error.message)


def _record_change_failure(task: ListingTask, error: MarketplaceError) -> None:
    listing = task.listing
    fail_task(task, _classify_error(error), error.message)
    if listing.state is not ListingState.ACTIVE:
        return
    notice = f"{NOTICE_PREFIXES[task.action]} {error.message}"
    if task.action is TaskAction.PROMOTE:
        listing.promotion_error = notice
    else:
        # The listing may have sold, or an attempt with an unknown outcome may have ended it.
        listing.request_check()
    card = find_tracking_card(listing)
    # The failure of an immediate change is in the request's response instead.
    if card and (task.is_shown_in_progress or task.action is TaskAction.PROMOTE):
        set_card_notice(card, notice)


def _classify_error(error: MarketplaceError) -> FailureCode:
    if isinstance(error, ReauthRequiredError):
        return FailureCode.REAUTH
    if isinstance(error, RefusedError):
        return CODES_BY_REASON.get(error.reason, FailureCode.REFUSED)
    return FailureCode.UNAVAILABLE
