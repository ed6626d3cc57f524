"""Accepts a seller's confirmation, and queues its cards for the worker."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.connections.context import SellerContext, get_seller_context
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.events import publish_event
from flipstack.listings.blockers import find_blockers, find_status_blocker
from flipstack.listings.card_updates import return_card_to_ready
from flipstack.listings.content import build_listing
from flipstack.listings.lifecycle import mark_publish_failed
from flipstack.listings.models import Listing
from flipstack.listings.preview import compute_terms_version
from flipstack.listings.progress import describe_progress, start_progress
from flipstack.listings.queries import load_cards, load_current_listings, load_pending_tasks
from flipstack.listings.schemas import BulkResult, PublishProgress, PublishRequest
from flipstack.listings.selling_limits import calculate_allowance, refresh_selling_limit
from flipstack.listings.states import FailureCode, ListingState, TaskAction
from flipstack.listings.task_queue import add_task, fail_task
from flipstack.rate_limits import RateLimit

PUBLISH_LIMIT = RateLimit("publish", 300, timedelta(hours=1))
STOPPED_MESSAGE = "You stopped publishing before this card went live."


def publish_cards(user: User, request: PublishRequest) -> PublishProgress:
    user_id = user.id
    PUBLISH_LIMIT.consume(str(user_id))
    db.session.commit()
    context = get_seller_context(user_id)
    # This call also discovers a revoked grant before any card is queued.
    refresh_selling_limit(user_id, context, max_age=timedelta(0))

    versions = {entry.card_id: entry.version for entry in request.cards}
    cards = load_cards(user_id, versions, for_update=True)
    listings = load_current_listings(cards)
    if not _is_repeated_request(versions, listings):
        _require_confirmed_state(cards, versions, request.terms_version, context)
        _require_no_blockers(user_id, cards, listings, context)
        _queue_cards(user_id, cards, context)
    db.session.commit()
    return describe_progress(user_id)


def _is_repeated_request(versions: Mapping[UUID, int], listings: Mapping[UUID, Listing]) -> bool:
    confirmed_versions = {card_id: listing.card_version for card_id, listing in listings.items()}
    return confirmed_versions == versions


def _require_confirmed_state(
    cards: Sequence[Card], versions: Mapping[UUID, int], terms_version: str, context: SellerContext
) -> None:
    if {card.id: card.version for card in cards} != versions:
        message = "Some of these cards just changed. Check them, then publish again."
        raise ApiError(409, "version_conflict", message)
    if terms_version != compute_terms_version(context):
        message = "Your eBay account or shipping just changed. Check it, then publish again."
        raise ApiError(409, "terms_changed", message)


def _require_no_blockers(
    user_id: UUID, cards: Sequence[Card], listings: Mapping[UUID, Listing], context: SellerContext
) -> None:
    allowance = calculate_allowance(user_id, context.account_id)
    messages = {
        str(card_id): blockers[0].message
        for card_id, blockers in find_blockers(cards, listings, context, allowance).items()
        if blockers
    }
    if messages:
        raise ApiError(409, "publish_blocked", next(iter(messages.values())), messages)


def _queue_cards(user_id: UUID, cards: Sequence[Card], context: SellerContext) -> None:
    card_ids = [card.id for card in cards]
    start_progress(user_id, card_ids)
    for card in cards:
        add_task(start_listing(card, context), TaskAction.PUBLISH)
    publish_event(user_id, "cards", card_ids)


def start_listing(card: Card, context: SellerContext) -> Listing:
    """Move a locked card to `publishing`, and return its new listing. The caller adds the task."""
    listing = build_listing(card, context)
    return_card_to_ready(card)
    card.change_status(CardStatus.PUBLISHING)
    card.sku = listing.sku
    card.version += 1
    return listing


def stop_publishing(user: User) -> PublishProgress:
    card_ids = db.session.scalars(
        select(Card.id).where(Card.user_id == user.id, Card.status == CardStatus.PUBLISHING)
    ).all()
    cards = load_cards(user.id, card_ids, for_update=True)
    unsent_listings = [
        listing
        for listing in load_current_listings(cards).values()
        if listing.state is ListingState.PUBLISHING and listing.sent_at is None
    ]
    # A worker that is uploading photos finds its task finished, and sends nothing.
    for task in load_pending_tasks(unsent_listings).values():
        mark_publish_failed(task.listing, STOPPED_MESSAGE)
        fail_task(task, FailureCode.STOPPED, STOPPED_MESSAGE)
    db.session.commit()
    return describe_progress(user.id)


def reopen_cards(user: User, card_ids: Sequence[UUID]) -> BulkResult:
    cards = load_cards(user.id, card_ids, for_update=True)
    listings = load_current_listings(cards)
    reopened = [card for card in cards if not find_status_blocker(card, listings.get(card.id))]
    for card in reopened:
        return_card_to_ready(card)
        card.version += 1
    publish_event(user.id, "cards", [card.id for card in reopened])
    db.session.commit()
    return BulkResult(accepted_count=len(reopened), skipped_count=len(card_ids) - len(reopened))
