"""Reads and locks of listings.

Every writer locks cards first, in the order of their ids, then listings, then tasks.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm.attributes import set_committed_value

from flipstack.cards.models import Card
from flipstack.database import db
from flipstack.listings.models import Listing, ListingTask
from flipstack.listings.states import TaskAction, TaskStatus

IS_PENDING_WRITE = (ListingTask.status == TaskStatus.PENDING) & (
    ListingTask.action != TaskAction.PROMOTE
)


def load_cards(
    user_id: UUID, card_ids: Collection[UUID], *, for_update: bool = False
) -> list[Card]:
    """Return the user's cards in the order of `card_ids`, without duplicates or missing ids."""
    statement = select(Card).where(Card.user_id == user_id, Card.id.in_(card_ids))
    if for_update:
        statement = statement.order_by(Card.id).with_for_update()
    found = db.session.scalars(statement.execution_options(populate_existing=True))
    cards_by_id = {card.id: card for card in found}
    return [cards_by_id[card_id] for card_id in dict.fromkeys(card_ids) if card_id in cards_by_id]


def load_current_listings(cards: Sequence[Card]) -> dict[UUID, Listing]:
    """Map each card's id to its current listing. A card that was never published has none."""
    statement = select(Listing).where(Listing.sku.in_([card.sku for card in cards]))
    listings = db.session.scalars(statement.execution_options(populate_existing=True))
    return {listing.card_id: listing for listing in listings if listing.card_id}


def load_listings_by_sku(
    user_id: UUID, account_id: str, skus: Collection[str], *, for_update: bool = False
) -> dict[str, Listing]:
    """Return listings in any state, including those of relisted or deleted cards."""
    statement = select(Listing).where(
        Listing.user_id == user_id, Listing.account_id == account_id, Listing.sku.in_(skus)
    )
    if for_update:
        statement = statement.order_by(Listing.card_id, Listing.id).with_for_update()
    listings = db.session.scalars(statement.execution_options(populate_existing=True))
    return {listing.sku: listing for listing in listings}


def find_current_listing(card: Card) -> Listing | None:
    return load_current_listings([card]).get(card.id)


def load_pending_tasks(listings: Collection[Listing]) -> dict[UUID, ListingTask]:
    """Lock each listing's pending publish, revise or end task, and map the listing's id to it."""
    statement = (
        select(ListingTask)
        .where(ListingTask.listing_id.in_([listing.id for listing in listings]), IS_PENDING_WRITE)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return {task.listing_id: task for task in db.session.scalars(statement)}


def lock_listing(listing_id: UUID) -> Listing | None:
    """Lock the listing's card and the listing. Returns None after the account's deletion."""
    card = db.session.scalar(
        select(Card)
        .join(Listing, Listing.card_id == Card.id)
        .where(Listing.id == listing_id)
        .with_for_update(of=Card)
        .execution_options(populate_existing=True)
    )
    listing = db.session.get(Listing, listing_id, with_for_update=True, populate_existing=True)
    if listing:
        # The session references rows weakly, and would otherwise read the card again.
        set_committed_value(listing, "card", card)
    return listing


def find_tracking_card(listing: Listing) -> Card | None:
    """Return the card whose current listing this is, unless it was deleted or published again."""
    card = listing.card
    return card if card and card.sku == listing.sku else None
