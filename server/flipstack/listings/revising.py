"""Changes the title or price of live listings."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.service import get_card
from flipstack.connections.context import get_seller_context
from flipstack.database import db
from flipstack.listings.content import build_revision
from flipstack.listings.immediate import ListingBusyError, execute_immediately, lock_active_listing
from flipstack.listings.progress import start_progress
from flipstack.listings.queries import (
    load_cards,
    load_current_listings,
    load_pending_tasks,
)
from flipstack.listings.schemas import BulkResult, ListingChange, ListingEdit
from flipstack.listings.states import ListingState, TaskAction
from flipstack.listings.task_queue import add_task
from flipstack.rate_limits import RateLimit

BULK_REVISION_LIMIT = RateLimit("bulk_revision", 30, timedelta(hours=1))


def revise_listing(user: User, card_id: UUID, edit: ListingEdit) -> Card:
    get_card(user, card_id)
    context = get_seller_context(user.id)
    card, listing = lock_active_listing(user, card_id)
    if load_pending_tasks([listing]):
        raise ListingBusyError
    revision = build_revision(listing, card, edit, context, user.envelope_threshold_cents)
    execute_immediately(listing, TaskAction.REVISE, revision)
    return get_card(user, card_id)


def revise_listings(user: User, changes: Sequence[ListingChange]) -> BulkResult:
    BULK_REVISION_LIMIT.consume(str(user.id))
    db.session.commit()
    context = get_seller_context(user.id)
    changes_by_card_id = {change.card_id: change for change in changes}
    cards = load_cards(user.id, changes_by_card_id, for_update=True)
    listings = load_current_listings(cards)
    pending_tasks = load_pending_tasks(listings.values())
    revisable_cards = [
        card
        for card in cards
        if (listing := listings.get(card.id))
        and listing.state is ListingState.ACTIVE
        and listing.account_id == context.account_id
        and listing.id not in pending_tasks
        and card.version == changes_by_card_id[card.id].version
    ]
    if revisable_cards:
        start_progress(user.id, [card.id for card in revisable_cards])
    for card in revisable_cards:
        listing, change = listings[card.id], changes_by_card_id[card.id]
        revision = build_revision(listing, card, change, context, user.envelope_threshold_cents)
        add_task(listing, TaskAction.REVISE, revision=revision)
    db.session.commit()
    accepted_count = len(revisable_cards)
    return BulkResult(accepted_count=accepted_count, skipped_count=len(changes) - accepted_count)
