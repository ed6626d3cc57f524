"""Decide whether a sold listing's title describes a given card.

    parse_title(title: str) -> ParsedTitle
    classify_title(title: ParsedTitle, card: CardIdentity) -> CompGrade | ExclusionReason
    get_title_tokens(title: str) -> list[str]
    get_required_tokens(card: CardIdentity) -> list[str]

Store `get_title_tokens` with each sale. Every title that `classify_title` accepts for a card
contains all of `get_required_tokens(card)`, so a containment index finds the candidates.
"""

from flipstack.pricing.matching.types import CardIdentity, CompGrade, ExclusionReason

__all__ = ["CardIdentity", "CompGrade", "ExclusionReason"]
