"""Applies what the marketplace reports to a locked listing and its card."""

from datetime import timedelta

from sqlalchemy import select

from flipstack.cards.service import record_card_change
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.listing_options import ListingFormat
from flipstack.listings.card_updates import copy_listing_to_card, set_card_notice
from flipstack.listings.check_schedule import RECHECK_DELAY, calculate_next_check
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.orders import make_listing_current, mark_listing_sold, release_listing
from flipstack.listings.queries import find_tracking_card
from flipstack.listings.states import FailureCode, ListingState, TaskAction, TaskStatus
from flipstack.listings.task_queue import add_task, complete_task, fail_task
from flipstack.marketplace import Auction, ListingStatus, RemoteListing

# eBay lets a seller cancel an unpaid order for 30 days.
PAYMENT_WINDOW = timedelta(days=30)

NOT_LIVE_MESSAGE = "eBay confirmed that this card didn’t go live. You can publish it again."
UNCONFIRMED_MESSAGE = "Flipstack couldn’t confirm whether this card went live, and will check."
LATE_NOTICE = "This went live after all, with the details you confirmed when you published it."
ON_HOLD_NOTICE = "eBay is hiding this listing until you fix a problem. Check your eBay messages."
WON_NOTICE = "Your auction was won. It moves to Sold when the buyer pays."
UNPAID_NOTICE = "The buyer didn’t pay within 30 days, so you can list this card again."
UNSOLD_NOTICE = "The auction ended without a winner."
REMOVED_NOTICE = "eBay removed this listing. Check your eBay messages before you relist it."
ENDED_ELSEWHERE_NOTICE = "This listing was ended on eBay."


def apply_remote_state(
    listing: Listing, remote: RemoteListing | None, *, is_end_requested: bool = False
) -> None:
    """`remote` is the marketplace's answer for the listing's SKU; None means that it has none."""
    listing.checked_at = get_utc_now()
    if remote:
        _record_identity(listing, remote)
    if listing.state is ListingState.SOLD:
        if card := find_tracking_card(listing):
            copy_listing_to_card(listing, card, CardStatus.SOLD)
        if not listing.paid_order_ids:
            _enforce_payment_window(listing)
    elif listing.listed_at is None:
        _confirm_not_live(listing)
    elif remote and remote.status is ListingStatus.ACTIVE:
        _mark_active(listing, remote.is_on_hold)
    elif listing.state is ListingState.WON:
        _enforce_payment_window(listing)
    elif remote and remote.status is ListingStatus.SOLD:
        _mark_bought(listing)
    elif listing.state is ListingState.ENDED:
        listing.check_due_at = None
    else:
        mark_ended(listing, None if is_end_requested else _explain_ending(listing, remote))


def mark_publish_failed(listing: Listing, message: str) -> None:
    """Record that the listing is known not to be live."""
    listing.state = ListingState.FAILED
    listing.check_due_at = get_utc_now() + RECHECK_DELAY if listing.sent_at else None
    _fail_card(listing, message)


def mark_unconfirmed(listing: Listing, message: str) -> None:
    """Record that the listing may be live. Its card cannot be published or deleted until known."""
    listing.state, listing.check_due_at = ListingState.UNCONFIRMED, get_utc_now()
    _fail_card(listing, message)


def mark_ended(listing: Listing, notice: str | None) -> None:
    _close_listing(listing, ListingState.ENDED, notice)
    listing.check_due_at = get_utc_now() + RECHECK_DELAY


def _record_identity(listing: Listing, remote: RemoteListing) -> None:
    listing.offer_id, listing.url = remote.offer_id, remote.url
    listing.marketplace_listing_id = remote.listing_id
    if listing.listed_at is not None:
        return
    listing.listed_at = listing.sent_at or get_utc_now()
    pricing = listing.content.pricing
    if isinstance(pricing, Auction):
        listing.ends_at = listing.listed_at + timedelta(days=pricing.duration_days)
    has_failed = listing.state is not ListingState.PUBLISHING
    if has_failed and (task := _find_failed_publish_task(listing)):
        complete_task(task)


def _confirm_not_live(listing: Listing) -> None:
    if listing.state is not ListingState.UNCONFIRMED:
        listing.check_due_at = None
        return
    mark_publish_failed(listing, NOT_LIVE_MESSAGE)
    if task := _find_failed_publish_task(listing):
        fail_task(task, FailureCode.UNAVAILABLE, NOT_LIVE_MESSAGE)


def _mark_active(listing: Listing, is_on_hold: bool) -> None:
    previous_state = listing.state
    listing.state, listing.ended_at = ListingState.ACTIVE, None
    card = find_tracking_card(listing)
    if card is None:
        # The card was deleted, sold or published again, so the monitor must end this listing.
        listing.check_due_at = get_utc_now()
        return
    listing.check_due_at = calculate_next_check(listing)
    if previous_state is not ListingState.ACTIVE:
        is_late = previous_state in {ListingState.UNCONFIRMED, ListingState.FAILED}
        copy_listing_to_card(listing, card, CardStatus.LISTED, LATE_NOTICE if is_late else None)
        if listing.promote_rate is not None and not listing.is_promoted:
            add_task(listing, TaskAction.PROMOTE, is_shown_in_progress=False)
    if is_on_hold:
        set_card_notice(card, ON_HOLD_NOTICE)
    elif card.listing_notice == ON_HOLD_NOTICE:
        set_card_notice(card, listing.promotion_error)


def _mark_bought(listing: Listing) -> None:
    """In either format, the buyer can leave without paying, and then no order appears."""
    if listing.format is ListingFormat.FIXED:
        mark_listing_sold(listing)
    else:
        card = listing.card
        if card and card.status is not CardStatus.SOLD:
            make_listing_current(listing, card)
        _close_listing(listing, ListingState.WON, WON_NOTICE)
    listing.check_due_at = get_utc_now() + PAYMENT_WINDOW


def _enforce_payment_window(listing: Listing) -> None:
    now = get_utc_now()
    listing.check_due_at = (listing.ended_at or now) + PAYMENT_WINDOW
    if listing.check_due_at <= now:
        release_listing(listing, UNPAID_NOTICE)


def _explain_ending(listing: Listing, remote: RemoteListing | None) -> str:
    if remote and remote.status is ListingStatus.REMOVED:
        return REMOVED_NOTICE
    has_expired = listing.ends_at is not None and listing.ends_at <= get_utc_now()
    return UNSOLD_NOTICE if has_expired else ENDED_ELSEWHERE_NOTICE


def _close_listing(listing: Listing, state: ListingState, notice: str | None) -> None:
    listing.state = state
    listing.ended_at = listing.ended_at or get_utc_now()
    if card := find_tracking_card(listing):
        if card.status not in {CardStatus.LISTED, CardStatus.ENDED}:
            # The listing went live and closed before this server saw it.
            card.change_status(CardStatus.LISTED)
        copy_listing_to_card(listing, card, CardStatus.ENDED, notice)


def _fail_card(listing: Listing, message: str) -> None:
    card = find_tracking_card(listing)
    if card is None:
        return
    if card.status is CardStatus.PUBLISHING:
        card.change_status(CardStatus.FAILED)
    if card.status is CardStatus.FAILED:
        card.error_message = message
    record_card_change(card)


def _find_failed_publish_task(listing: Listing) -> ListingTask | None:
    return db.session.scalar(
        select(ListingTask)
        .where(
            ListingTask.listing_id == listing.id,
            ListingTask.action == TaskAction.PUBLISH,
            ListingTask.status == TaskStatus.FAILED,
        )
        .with_for_update()
    )
