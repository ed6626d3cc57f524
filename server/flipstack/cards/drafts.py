"""The rules that derive a card's title, price and shipping method.

The app repeats the title formula and the shipping rule so that they update offline. Both sides
are tested against tests/cards/draft_rule_cases.json.
"""

from flipstack.accounts.models import User
from flipstack.cards.attributes import Condition
from flipstack.cards.models import Card
from flipstack.cards.search import build_search_text
from flipstack.listing_options import (
    ENVELOPE_CAP_CENTS,
    MIN_PRICE_CENTS,
    ListingFormat,
    ShippingMethod,
)

MAX_TITLE_LENGTH = 80
AUCTION_START_PERCENT = 70

CONDITION_WORDS = {
    Condition.MINT: "Mint",
    Condition.NEAR_MINT: "Near Mint",
    Condition.EXCELLENT: "Excellent",
    Condition.VERY_GOOD: "Very Good",
    Condition.POOR: "Poor",
}


def get_condition_word(card: Card) -> str:
    if card.grading_company is not None and card.grade_value is not None:
        return f"{card.grading_company} {card.grade_value:g}"
    return CONDITION_WORDS[card.condition]


def build_title(card: Card) -> str:
    """Join year, set, player, parallel, number and condition, dropping the last until it fits."""
    if not card.player and not card.set_name:
        return ""
    card_number = card.card_number.lstrip("#")
    candidate_parts = [
        str(card.year or ""),
        card.set_name,
        card.player,
        "" if card.parallel.lower() == "base" else card.parallel,
        f"#{card_number}" if card_number else "",
        get_condition_word(card),
    ]
    parts = [part for part in candidate_parts if part]
    while len(" ".join(parts)) > MAX_TITLE_LENGTH:
        parts.pop()
    return " ".join(parts)


def suggest_price(median_cents: int | None, listing_format: ListingFormat) -> int | None:
    """Return the median, or for an auction 70% of it at the nearest .99 ending."""
    if median_cents is None:
        return None
    if listing_format is ListingFormat.FIXED:
        return max(MIN_PRICE_CENTS, median_cents)
    # A .99 ending is one cent below a whole dollar. The sum is in hundredths of a cent.
    whole_dollars = (median_cents * AUCTION_START_PERCENT + 100 + 5_000) // 10_000
    return max(MIN_PRICE_CENTS, whole_dollars * 100 - 1)


def find_envelope_refusal(card: Card) -> str | None:
    """Return why the card cannot ship by envelope, or None when it can."""
    if card.is_graded:
        return "Graded cards can't ship by envelope. Choose ground."
    if (card.price_cents or 0) >= ENVELOPE_CAP_CENTS:
        return "eBay's envelope is only for cards under $20.00. Choose ground."
    return None


def choose_shipping_method(card: Card, envelope_threshold_cents: int) -> ShippingMethod:
    expected_price_cents = card.price_cents or 0
    if card.format is ListingFormat.AUCTION:
        expected_price_cents = max(expected_price_cents, card.median_cents or 0)
    if card.is_graded or expected_price_cents >= envelope_threshold_cents:
        return ShippingMethod.GROUND
    return ShippingMethod.ENVELOPE


def refresh_draft(card: Card, user: User) -> None:
    """Derive the fields that the seller has not set, and drop options that no longer apply."""
    if not card.is_title_custom:
        card.title = build_title(card)
    if not card.is_price_custom:
        card.price_cents = suggest_price(card.median_cents, card.format)
    if card.shipping_method is ShippingMethod.ENVELOPE and find_envelope_refusal(card):
        card.is_shipping_custom = False
    if not card.is_shipping_custom:
        card.shipping_method = choose_shipping_method(card, user.envelope_threshold_cents)
    if card.format is ListingFormat.AUCTION:
        card.promote = False
        card.best_offer = False
    if not card.best_offer or (card.auto_decline_cents or 0) >= (card.price_cents or 0):
        card.auto_decline_cents = None
    card.search_text = build_search_text(card)
