"""Decide whether a sold listing's title describes a given card.

Store `get_title_tokens` with each sale. Every title that `classify_title` accepts for a card
contains all of `get_required_tokens(card)`, so a containment index finds the candidates.
"""

from flipstack.pricing.matching.classify import classify_title
from flipstack.pricing.matching.profile import get_surname
from flipstack.pricing.matching.search_tokens import get_required_tokens, get_title_tokens
from flipstack.pricing.matching.title import ParsedTitle, parse_title
from flipstack.pricing.matching.types import CardIdentity, CompGrade, ExclusionReason

__all__ = [
    "CardIdentity",
    "CompGrade",
    "ExclusionReason",
    "ParsedTitle",
    "classify_title",
    "get_required_tokens",
    "get_surname",
    "get_title_tokens",
    "parse_title",
]
