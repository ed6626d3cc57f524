"""A title's phrases, read in the light of one card."""

from dataclasses import dataclass, field

from flipstack.pricing.matching.lexicon import Kind
from flipstack.pricing.matching.players import PlayerProfile
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle
from flipstack.pricing.matching.types import ExclusionReason
from flipstack.pricing.matching.wording import SEPARATOR, scan_words


@dataclass(slots=True)
class Evidence:
    """What a title says beyond the card's player and set."""

    # Indexes into the title's words that are in no vocabulary and not the card's own.
    unknown_indexes: list[int]
    brands: set[str] = field(default_factory=set)
    # Brands implied by a subset's name: "Young Guns" is Upper Deck's.
    subset_brands: set[str] = field(default_factory=set)
    line_words: set[str] = field(default_factory=set)
    parallel_keys: set[str] = field(default_factory=set)
    short_print_keys: set[str] = field(default_factory=set)
    # The sports and the competitions that the title names.
    sports: set[str] = field(default_factory=set)
    kinds: list[Kind] = field(default_factory=list)
    reasons: list[ExclusionReason] = field(default_factory=list)


def collect_evidence(title: ParsedTitle, card: CardProfile) -> Evidence:
    wording = title.wording
    if card.player.is_vocabulary:
        wording = scan_words(_mask_player(title.words, card.player))
    evidence = Evidence(
        [index for index in wording.unknown_indexes if title.words[index] not in card.known_words]
    )
    set_words = card.card_set.words
    for phrase in wording.phrases:
        kind = phrase.kind
        if kind == "product":
            if phrase.brand:
                evidence.brands.add(phrase.brand)
            evidence.line_words |= phrase.keys - set_words
        elif kind == "subset" and phrase.brand in card.card_set.allowed_brands:
            evidence.subset_brands.add(phrase.brand)
        elif kind == "sport":
            evidence.sports |= phrase.keys
        elif kind in ("autograph", "relic"):
            evidence.kinds.append(kind)
        elif set_words.issuperset(phrase.words) or (phrase.keys and phrase.keys <= set_words):
            continue
        elif kind == "parallel":
            evidence.parallel_keys |= phrase.keys
        elif kind == "short_print":
            evidence.short_print_keys |= phrase.keys
        elif phrase.reason:
            evidence.reasons.append(phrase.reason)
        else:
            evidence.kinds.append(kind)
    return evidence


def _mask_player(words: tuple[str, ...], player: PlayerProfile) -> tuple[str, ...]:
    """Mask each word of the name once, so that "Green Prizm Jalen Green" keeps its parallel."""
    masked = list(words)
    for name in player.words:
        indexes = [index for index, word in enumerate(words) if word == name]
        if not indexes:
            continue
        in_full_name = [
            index
            for index in indexes
            if any(
                neighbor != name and neighbor in player.words
                for neighbor in words[max(index - 1, 0) : index + 2]
            )
        ]
        masked[(in_full_name or indexes)[0]] = SEPARATOR
    return tuple(masked)
