"""The hobby's vocabularies compiled into one phrase table."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import Literal

from flipstack.hobby import vocabulary
from flipstack.hobby.text import normalize_text, split_words
from flipstack.hobby.vocabulary import Term
from flipstack.pricing.matching.types import ExclusionReason

# Literals, not an Enum: on Python 3.11, Enum attribute look-ups took a fifth of the matching time.
Kind = Literal[
    "neutral",
    "nickname",
    "sport",
    "product",
    "subset",
    "insert",
    "parallel",
    "short_print",
    "autograph",
    "relic",
    "graded",
    "ungraded",
    "numbered",
    "packaging",
    "exclusion",
]


@dataclass(frozen=True, slots=True)
class Phrase:
    """One spelling of a term. `keys` are equal for all spellings of that term.

    A product's keys are its line's words, so that "Chrome Update" equals "Update Chrome".
    """

    words: tuple[str, ...]
    kind: Kind
    keys: frozenset[str] = frozenset()
    brand: str | None = None
    reason: ExclusionReason | None = None


@dataclass(slots=True)
class TrieNode:
    """`phrase` is the phrase that ends at this word, if one does."""

    phrase: Phrase | None = None
    children: dict[str, "TrieNode"] = field(default_factory=dict)


_LISTING_WORD_KINDS: tuple[Kind, ...] = (
    "autograph",
    "relic",
    "graded",
    "ungraded",
    "numbered",
    "packaging",
)
_LISTING_WORD_REASONS = (
    ExclusionReason.LOT,
    ExclusionReason.PICK_LIST,
    ExclusionReason.REPRINT,
    ExclusionReason.SEALED_PRODUCT,
    ExclusionReason.DIGITAL,
    ExclusionReason.AUTOGRAPH_OR_RELIC,
    ExclusionReason.DAMAGED,
    ExclusionReason.UNCLEAR,
)


def split_phrase(text: str) -> tuple[str, ...]:
    """Split `text` as titles are split: "and" is dropped, like "&"."""
    return tuple(word for word in split_words(text) if word != "and")


def collect_words(terms: Iterable[Term]) -> frozenset[str]:
    return frozenset(
        word for term in terms for spelling in term.spellings for word in split_phrase(spelling)
    )


@cache
def get_phrase_trie() -> dict[str, TrieNode]:
    """Return the trie's first level: a node for each word that starts a phrase."""
    root = TrieNode()
    for phrase in _get_phrases():
        node = root
        for word in phrase.words:
            node = node.children.setdefault(word, TrieNode())
        node.phrase = phrase
    return root.children


@cache
def get_significant_words() -> frozenset[str]:
    """Return the words of every phrase that can change a verdict."""
    phrases = [phrase for phrase in _get_phrases() if phrase.kind not in ("neutral", "nickname")]
    return frozenset(word for phrase in phrases for word in phrase.words)


@cache
def _get_phrases() -> tuple[Phrase, ...]:
    """Return every phrase. Of two with the same words, the later one takes precedence."""
    return (
        *_build_insert_phrases(),
        *_build_neutral_phrases(),
        *_build_parallel_phrases(),
        *_build_team_phrases(),
        *_build_product_phrases(),
        *_build_listing_phrases(),
    )


def _build_phrases(
    terms: Iterable[Term], kind: Kind, *, has_single_key: bool = False
) -> Iterator[Phrase]:
    for term in terms:
        keys = frozenset([normalize_text(term.name)] if has_single_key else split_phrase(term.name))
        for spelling in term.spellings:
            yield Phrase(split_phrase(spelling), kind, keys)


def _build_insert_phrases() -> Iterator[Phrase]:
    yield from _build_phrases(vocabulary.get_inserts(), "insert")
    owners = {name: brand.term.name for brand in vocabulary.get_brands() for name in brand.subsets}
    for term in vocabulary.get_subsets():
        for phrase in _build_phrases([term], "subset"):
            yield Phrase(phrase.words, "subset", phrase.keys, owners.get(term.name))


def _build_neutral_phrases() -> Iterator[Phrase]:
    texts = [*vocabulary.get_listing_words("neutral"), *vocabulary.get_listing_words("places")]
    texts += [suffix.name for suffix in vocabulary.get_name_suffixes()]
    texts += [
        f"{color.name} {garment}"
        for color in vocabulary.get_parallels().colors
        for garment in vocabulary.get_listing_words("garments")
    ]
    yield from (Phrase(words, "neutral") for words in map(split_phrase, texts) if words)
    for player in vocabulary.get_player_nicknames():
        for alias in player.aliases:
            yield Phrase(split_phrase(alias), "nickname", frozenset(split_phrase(player.name)))


def _build_parallel_phrases() -> Iterator[Phrase]:
    parallels = vocabulary.get_parallels()
    yield from _build_phrases(parallels.colors + parallels.finishes, "parallel")
    yield from _build_phrases(
        parallels.patterns + parallels.variations, "parallel", has_single_key=True
    )
    yield from _build_phrases(parallels.short_prints, "short_print")


def _build_team_phrases() -> Iterator[Phrase]:
    for team in vocabulary.get_teams():
        names = [f"{team.location} {nickname}" for nickname in team.nickname.spellings]
        for name in filter(None, [*names, *team.nickname.spellings, team.location]):
            yield Phrase(split_phrase(name), "neutral")
    for sport, markers in vocabulary.get_sport_markers().items():
        for marker in markers:
            yield Phrase(split_phrase(marker), "sport", frozenset([sport]))
    for competition in vocabulary.get_soccer_competitions():
        keys = frozenset(["soccer", normalize_text(competition.name)])
        for spelling in competition.spellings:
            yield Phrase(split_phrase(spelling), "sport", keys)


def _build_product_phrases() -> Iterator[Phrase]:
    optional_words = collect_words(vocabulary.get_optional_set_words())
    promotional_names = {term.name for term in vocabulary.get_promotional_lines()}
    for brand in vocabulary.get_brands():
        brand_spellings = [split_phrase(spelling) for spelling in brand.term.spellings]
        for brand_words in brand_spellings:
            yield Phrase(brand_words, "product", brand=brand.term.name)
        for line in brand.lines:
            keys = frozenset(split_phrase(line.term.name)) - optional_words
            for words in map(split_phrase, line.term.spellings):
                for brand_words in brand_spellings:
                    yield Phrase(brand_words + words, "product", keys, brand.term.name)
                if not line.is_common_word and line.term.name not in promotional_names:
                    yield Phrase(words, "product", keys)


def _build_listing_phrases() -> Iterator[Phrase]:
    for kind in _LISTING_WORD_KINDS:
        for text in vocabulary.get_listing_words(kind):
            yield Phrase(split_phrase(text), kind)
    for reason in _LISTING_WORD_REASONS:
        for text in vocabulary.get_listing_words(reason.value):
            yield Phrase(split_phrase(text), "exclusion", reason=reason)
