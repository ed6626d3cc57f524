"""Tokens for finding a card's candidate sales through a containment index."""

from flipstack.pricing.matching.profile import build_card_profile
from flipstack.pricing.matching.title import parse_title
from flipstack.pricing.matching.types import CardIdentity
from flipstack.pricing.matching.wording import SEPARATOR


def get_title_tokens(title: str) -> list[str]:
    """Return the distinct tokens to store with a sale, including expanded abbreviations."""
    return sorted(parse_title(title).terms - {SEPARATOR})


def get_required_tokens(card: CardIdentity) -> list[str]:
    """Return tokens that every matching title has: the surname and the product line's words.

    The list is empty when `card.player` has no name in it; no title matches such a card.
    """
    profile = build_card_profile(card)
    if not profile.player.surname:
        return []
    card_set = profile.card_set
    return sorted({profile.player.surname} | (card_set.line_words - card_set.implied_words))
