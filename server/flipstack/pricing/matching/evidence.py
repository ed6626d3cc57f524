"""Group a title's phrases by kind, omitting those that name the card's player or set."""

from collections.abc import Iterator
from dataclasses import dataclass

from flipstack.pricing.matching.lexicon import Kind
from flipstack.pricing.matching.players import PlayerProfile
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle
from flipstack.pricing.matching.types import ExclusionReason
from flipstack.pricing.matching.wording import SEPARATOR, scan_words


@dataclass(slots=True)
class Evidence:
    """What a title says beyond the card's player and set. Most fields stay empty."""

    # Indexes into the title's words that are in no vocabulary and not the card's own.
    unknown_indexes: tuple[int, ...] = ()
    # Brands that are named, or implied by a subset's name: "Young Guns" is Upper Deck's.
    brands: frozenset[str] = frozenset()
    has_base_subset: bool = False
    line_words: frozenset[str] = frozenset()
    parallel_keys: frozenset[str] = frozenset()
    short_print_keys: frozenset[str] = frozenset()
    # The sports and the competitions that the title names.
    sports: frozenset[str] = frozenset()
    kinds: tuple[Kind, ...] = ()
    reasons: tuple[ExclusionReason, ...] = ()


def collect_evidence(title: ParsedTitle, card: CardProfile) -> Evidence:
    phrases, unknown_indexes = title.phrases, title.unknown_indexes
    if card.player.is_vocabulary:
        phrases, unknown_indexes, _ = scan_words(_mask_player(title.words, card.player))
    evidence = Evidence()
    for index in unknown_indexes:
        if title.words[index] not in card.known_words:
            evidence.unknown_indexes += (index,)
    set_words = card.card_set.words
    for phrase in phrases:
        kind = phrase.kind
        if kind == "product":
            if phrase.brand:
                evidence.brands |= {phrase.brand}
            if not phrase.keys <= set_words:
                evidence.line_words |= phrase.keys - set_words
        elif kind == "subset" and phrase.brand in card.card_set.allowed_brands:
            evidence.brands |= {phrase.brand}
            evidence.has_base_subset = True
        elif kind == "sport":
            evidence.sports |= phrase.keys
        elif kind in ("autograph", "relic"):
            evidence.kinds += (kind,)
        elif set_words.issuperset(phrase.words) or (phrase.keys and phrase.keys <= set_words):
            continue
        elif kind == "parallel":
            evidence.parallel_keys |= phrase.keys
        elif kind == "short_print":
            evidence.short_print_keys |= phrase.keys
        elif phrase.reason:
            evidence.reasons += (phrase.reason,)
        elif kind != "nickname":
            evidence.kinds += (kind,)
    return evidence


def _mask_player(words: list[str], player: PlayerProfile) -> list[str]:
    """Mask each word of the name once, so that "Green Prizm Jalen Green" keeps its parallel."""
    masked = words.copy()
    for name in player.words.intersection(words):
        index = words.index(name)
        if words.count(name) > 1:
            index = next(_find_in_full_name(words, name, player), index)
        masked[index] = SEPARATOR
    return masked


def _find_in_full_name(words: list[str], name: str, player: PlayerProfile) -> Iterator[int]:
    """Yield each index at which `name` stands beside another of the player's names."""
    other_names = player.words - {name}
    for index, word in enumerate(words):
        if word == name and (words[index - 1] in other_names or words[index + 1] in other_names):
            yield index
