"""Calculates a percentage markdown of live listings."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.connections.credentials import require_connection
from flipstack.connections.states import PolicySlot
from flipstack.database import db, get_utc_now
from flipstack.errors import InvalidFieldsError
from flipstack.listing_options import MIN_PRICE_CENTS, ListingFormat
from flipstack.listings.content import choose_revised_shipping_method
from flipstack.listings.models import Listing
from flipstack.listings.schemas import (
    MAX_BULK_COUNT,
    MarkdownChange,
    MarkdownPreview,
    MarkdownRule,
)
from flipstack.money import calculate_percentage


def mark_down_price(price_cents: int, percent: int) -> int:
    return max(MIN_PRICE_CENTS, calculate_percentage(price_cents, 100 - percent))


def preview_markdown(user: User, rule: MarkdownRule) -> MarkdownPreview:
    connection = require_connection(user.id)
    policies = connection.get_policies()
    cards = _load_matching_cards(user, connection.account_id, rule)
    changes = []
    current_value_cents = shipping_change_count = 0
    for card in cards:
        current_cents = card.price_cents or 0
        new_cents = mark_down_price(current_cents, rule.percent)
        if card.format is ListingFormat.AUCTION or new_cents >= current_cents:
            continue
        changes.append(MarkdownChange(card_id=card.id, version=card.version, price_cents=new_cents))
        current_value_cents += current_cents
        method = choose_revised_shipping_method(card, new_cents, user.envelope_threshold_cents)
        if method is not card.shipping_method and PolicySlot(method) in policies:
            shipping_change_count += 1
    return MarkdownPreview(
        count=len(changes),
        skipped_count=len(cards) - len(changes),
        current_value_cents=current_value_cents,
        new_value_cents=sum(change.price_cents for change in changes),
        shipping_change_count=shipping_change_count,
        changes=changes,
    )


def _load_matching_cards(user: User, account_id: str, rule: MarkdownRule) -> Sequence[Card]:
    statement = (
        select(Card)
        .join(Listing, Listing.sku == Card.sku)
        .where(
            Card.user_id == user.id,
            Card.status == CardStatus.LISTED,
            Listing.account_id == account_id,
            Listing.listed_at <= get_utc_now() - timedelta(days=rule.older_than_days),
        )
        .order_by(Listing.listed_at)
        .limit(MAX_BULK_COUNT + 1)
    )
    if rule.card_ids is not None:
        statement = statement.where(Card.id.in_(rule.card_ids))
    cards = db.session.scalars(statement).all()
    if len(cards) > MAX_BULK_COUNT:
        message = f"That’s more than {MAX_BULK_COUNT:,} listings. Choose older ones only."
        raise InvalidFieldsError({"olderThanDays": message})
    return cards
