"""Runs one attempt at a task. No transaction is open during a marketplace call."""

from collections.abc import Callable
from dataclasses import replace

from flipstack.cards.image_storage import get_image_path
from flipstack.cards.states import CardStatus
from flipstack.connections.credentials import get_marketplace
from flipstack.database import db, get_utc_now
from flipstack.listings.accounts import get_account_credentials
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.failures import record_failure
from flipstack.listings.lifecycle import apply_remote_state
from flipstack.listings.queries import find_tracking_card
from flipstack.listings.states import ListingState, TaskAction
from flipstack.listings.task_queue import (
    Claim,
    complete_task,
    lock_claimed_task,
    postpone_task,
    renew_lease,
)
from flipstack.marketplace import (
    ListingContent,
    ListingStatus,
    MarketplaceError,
    RateLimitedError,
    RefusalReason,
    RefusedError,
    SellerCredentials,
    UnavailableError,
)

DELAYED_MESSAGE = "eBay is slow to respond. Flipstack will keep trying."


def execute_task(claim: Claim) -> MarketplaceError | None:
    """Attempt the task and commit its result. Returns the error that failed or postponed it."""
    try:
        if claim.is_exhausted:
            raise UnavailableError
        seller = get_account_credentials(claim.user_id, claim.account_id)
        _HANDLERS[claim.action](claim, seller)
    except MarketplaceError as error:
        db.session.commit()
        if not isinstance(error, UnavailableError) or claim.is_exhausted:
            record_failure(claim, error)
        elif task := lock_claimed_task(claim):
            is_rate_limited = isinstance(error, RateLimitedError)
            postpone_task(task, DELAYED_MESSAGE, is_rate_limited=is_rate_limited)
        db.session.commit()
        return error
    db.session.commit()
    return None


def _publish_listing(claim: Claim, seller: SellerCredentials) -> None:
    content = claim.content
    if not content.image_urls:
        content = replace(content, image_urls=_upload_photos(claim, seller))
    if not _commit_sent_at(claim, content):
        return
    remote = get_marketplace().publish_listing(seller, content)
    if task := lock_claimed_task(claim):
        apply_remote_state(task.listing, remote)
        complete_task(task)


def _upload_photos(claim: Claim, seller: SellerCredentials) -> tuple[str, ...]:
    try:
        photos = [get_image_path(key).read_bytes() for key in claim.image_keys]
    except OSError as error:
        message = "A photo of this card couldn’t be read. Retake it, then try again."
        raise RefusedError(message, RefusalReason.IMAGE) from error
    return tuple(get_marketplace().upload_image(seller, photo) for photo in photos)


def _commit_sent_at(claim: Claim, content: ListingContent) -> bool:
    """Record that the listing may be live from now on. Returns False if `claim` is not valid."""
    task = lock_claimed_task(claim)
    if task is None:
        return False
    if find_tracking_card(task.listing) is None:
        raise RefusedError("This card sold through its earlier listing, so it wasn’t listed again.")
    task.listing.content = content
    task.listing.sent_at = task.listing.sent_at or get_utc_now()
    renew_lease(task)
    db.session.commit()
    return True


def _revise_listing(claim: Claim, seller: SellerCredentials) -> None:
    if claim.revision is None:
        raise ValueError(f"task {claim.task_id} has no revision")
    remote = get_marketplace().revise_listing(seller, claim.content, claim.revision.content)
    task = lock_claimed_task(claim)
    if task is None:
        return
    listing = task.listing
    if remote is None or remote.status is not ListingStatus.ACTIVE:
        apply_remote_state(listing, remote)
        raise RefusedError("This listing has sold or ended, so it can’t be changed.")
    listing.content = claim.revision.content
    listing.shipping_charge_cents = claim.revision.shipping_charge_cents
    card = find_tracking_card(listing)
    if card and listing.state is ListingState.ACTIVE:
        copy_listing_to_card(listing, card, CardStatus.LISTED, listing.promotion_error)
    complete_task(task)


def _end_listing(claim: Claim, seller: SellerCredentials) -> None:
    remote = get_marketplace().end_listing(seller, claim.content.sku)
    task = lock_claimed_task(claim)
    if task is None:
        return
    apply_remote_state(task.listing, remote, is_end_requested=True)
    if remote and remote.status is ListingStatus.SOLD:
        raise RefusedError("A buyer bought this card before its listing could be ended.")
    complete_task(task)


def _promote_listing(claim: Claim, seller: SellerCredentials) -> None:
    if claim.marketplace_listing_id is None or claim.promote_rate is None:
        raise ValueError(f"task {claim.task_id} has no marketplace_listing_id or promote_rate")
    get_marketplace().promote_listing(seller, claim.marketplace_listing_id, claim.promote_rate)
    if task := lock_claimed_task(claim):
        task.listing.is_promoted = True
        complete_task(task)


_HANDLERS: dict[TaskAction, Callable[[Claim, SellerCredentials], None]] = {
    TaskAction.PUBLISH: _publish_listing,
    TaskAction.REVISE: _revise_listing,
    TaskAction.END: _end_listing,
    TaskAction.PROMOTE: _promote_listing,
}
