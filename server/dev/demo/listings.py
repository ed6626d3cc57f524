"""The demo account's listings, published to the fake eBay by the product's own code."""

from contextlib import suppress
from datetime import timedelta
from typing import Any

from dev.demo.cards import add_batch, add_sample_card, load_sample_cards
from dev.ebay import get_fake_ebay
from flipstack.accounts.models import User
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.models import Card
from flipstack.cards.service import get_card
from flipstack.cards.states import CardStatus
from flipstack.connections.context import get_seller_context
from flipstack.connections.credentials import require_connection
from flipstack.database import db
from flipstack.listing_options import ListingFormat
from flipstack.listings.ending import end_listing
from flipstack.listings.immediate import execute_immediately
from flipstack.listings.publishing import start_listing
from flipstack.listings.queries import load_current_listings
from flipstack.listings.states import TaskAction
from flipstack.marketplace import RefusedError

# A sample's player, the listing's age in days, and the card's fields that differ from the sample.
LIVE_LISTINGS: list[tuple[str, int, dict[str, Any]]] = [
    ("Ruben Castellan", 40, {}),
    ("Cole Brandt", 34, {}),
    # Far above its comps, so it is flagged for repricing.
    ("Marcus Dellacroix", 18, {"price_cents": 1899}),
    ("Nadia Kessler", 6, {"promote": True}),
    ("Jalen Okafor", 2, {"format": ListingFormat.AUCTION, "price_cents": 2899}),
    ("Tomas Ferreira", 1, {"best_offer": True, "auto_decline_cents": 11000}),
]
ENDED_PLAYER, ENDED_AGE_DAYS = "Isaiah Penrose", 21
FAILED_PLAYER = "Andre Whitlock"


def add_demo_listings(user: User) -> None:
    batch = add_batch(user, "Box 2")
    samples = {sample.player: sample for sample in load_sample_cards()}
    players = [player for player, _, _ in LIVE_LISTINGS] + [ENDED_PLAYER, FAILED_PLAYER]
    *live_cards, ended_card, failed_card = (
        add_sample_card(user, batch, scan_index, samples[player], CardStatus.READY)
        for scan_index, player in enumerate(players)
    )
    for card, (_, _, attributes) in zip(live_cards, LIVE_LISTINGS, strict=True):
        for name, value in attributes.items():
            setattr(card, name, value)
        refresh_draft(card, user)
    db.session.commit()

    for card, (_, age_days, _) in zip(live_cards, LIVE_LISTINGS, strict=True):
        _publish_card(user, card)
        _backdate_listing(user, card, timedelta(days=age_days))
    _publish_card(user, ended_card)
    _backdate_listing(user, ended_card, timedelta(days=ENDED_AGE_DAYS))
    end_listing(user, ended_card.id)
    _publish_over_selling_limit(user, failed_card)


def _publish_card(user: User, card: Card) -> None:
    context = get_seller_context(user.id)
    listing = start_listing(get_card(user, card.id, for_update=True), context)
    execute_immediately(listing, TaskAction.PUBLISH)


def _backdate_listing(user: User, card: Card, age: timedelta) -> None:
    card = get_card(user, card.id, for_update=True)
    listing = load_current_listings([card])[card.id]
    listed_at = listing.created_at - age
    with get_fake_ebay().store.edit() as state:
        remote = state.listings[str(card.listing_id)]
        remote.started_at = listed_at
        remote.ends_at = remote.ends_at - age if remote.ends_at else None
        listing.ends_at = card.listing_ends_at = remote.ends_at
    listing.created_at = listing.sent_at = listing.listed_at = listed_at
    card.listed_at = card.status_changed_at = listed_at
    db.session.commit()


def _publish_over_selling_limit(user: User, card: Card) -> None:
    """Have eBay refuse the card once. The limit is restored, so that Retry succeeds."""
    seller = get_fake_ebay().get_seller(require_connection(user.id).username)
    limit_quantity, seller.selling_limit_quantity = seller.selling_limit_quantity, 0
    with suppress(RefusedError):
        _publish_card(user, card)
    seller.selling_limit_quantity = limit_quantity
