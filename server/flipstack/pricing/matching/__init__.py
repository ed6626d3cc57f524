"""Decide whether a sold listing's title describes a given card.

Store `get_title_tokens` with each sale. Every title that `classify_title` accepts for a card
contains one of `get_token_sets(card)` whole, so a containment index finds the candidates.
"""

from flipstack.pricing.matching.classify import classify_title
from flipstack.pricing.matching.identity import CardIdentity
from flipstack.pricing.matching.search_tokens import (
    get_name_tokens,
    get_search_keywords,
    get_title_tokens,
    get_token_sets,
    get_year_tokens,
)
from flipstack.pricing.matching.title import parse_title
from flipstack.pricing.matching.types import CompGrade, ExclusionReason

__all__ = [
    "CardIdentity",
    "CompGrade",
    "ExclusionReason",
    "classify_title",
    "get_name_tokens",
    "get_search_keywords",
    "get_title_tokens",
    "get_token_sets",
    "get_year_tokens",
    "parse_title",
]
