"""The hobby's vocabularies compiled into one phrase table."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from flipstack.hobby import vocabulary
from flipstack.hobby.text import normalize_text, split_words
from flipstack.hobby.vocabulary import Term
from flipstack.pricing.matching.types import ExclusionReason


class Kind(Enum):
    NEUTRAL = auto()
    NICKNAME = auto()
    SPORT = auto()
    PRODUCT = auto()
    SUBSET = auto()
    INSERT = auto()
    PARALLEL = auto()
    SHORT_PRINT = auto()
    AUTOGRAPH = auto()
    RELIC = auto()
    GRADED = auto()
    UNGRADED = auto()
    NUMBERED = auto()
    PACKAGING = auto()
    EXCLUSION = auto()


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


_LISTING_WORD_KINDS = (
    Kind.AUTOGRAPH,
    Kind.RELIC,
    Kind.GRADED,
    Kind.UNGRADED,
    Kind.NUMBERED,
    Kind.PACKAGING,
)
_LISTING_WORD_REASONS = (
    ExclusionReason.LOT,
    ExclusionReason.PICK_LIST,
    ExclusionReason.REPRINT,
    ExclusionReason.SEALED_PRODUCT,
    ExclusionReason.DIGITAL,
    ExclusionReason.DAMAGED,
)


def split_phrase(text: str) -> tuple[str, ...]:
    """Split `text` as titles are split: "and" is dropped, like "&"."""
    return tuple(word for word in split_words(text) if word != "and")


def collect_words(terms: Iterable[Term]) -> frozenset[str]:
    return frozenset(
        word for term in terms for spelling in term.spellings for word in split_phrase(spelling)
    )


@cache
def get_phrases_by_first_word() -> dict[str, list[Phrase]]:
    """Return the phrases that start with each word, longest first."""
    # Of two phrases with the same words, the later one wins.
    phrases = {
        phrase.words: phrase
        for group in (
            _build_insert_phrases(),
            _build_neutral_phrases(),
            _build_parallel_phrases(),
            _build_team_phrases(),
            _build_product_phrases(),
            _build_listing_phrases(),
        )
        for phrase in group
    }
    table: dict[str, list[Phrase]] = {}
    for words in sorted(phrases, key=len, reverse=True):
        table.setdefault(words[0], []).append(phrases[words])
    return table


@cache
def get_significant_words() -> frozenset[str]:
    """Return the words of every phrase that can change a verdict."""
    return frozenset(
        word
        for phrases in get_phrases_by_first_word().values()
        for phrase in phrases
        if phrase.kind not in (Kind.NEUTRAL, Kind.NICKNAME)
        for word in phrase.words
    ) | collect_words(vocabulary.get_parallels().colors)


def _build_phrases(
    terms: Iterable[Term], kind: Kind, *, has_single_key: bool = False
) -> Iterator[Phrase]:
    for term in terms:
        keys = frozenset([normalize_text(term.name)] if has_single_key else split_phrase(term.name))
        for spelling in term.spellings:
            yield Phrase(split_phrase(spelling), kind, keys)


def _build_insert_phrases() -> Iterator[Phrase]:
    yield from _build_phrases(vocabulary.get_inserts(), Kind.INSERT)
    owners = {name: brand.term.name for brand in vocabulary.get_brands() for name in brand.subsets}
    for term in vocabulary.get_subsets():
        for phrase in _build_phrases([term], Kind.SUBSET):
            yield Phrase(phrase.words, Kind.SUBSET, phrase.keys, owners.get(term.name))


def _build_neutral_phrases() -> Iterator[Phrase]:
    texts = [*vocabulary.get_listing_words("neutral")]
    texts += [suffix.name for suffix in vocabulary.get_name_suffixes()]
    texts += [
        f"{color.name} {garment}"
        for color in vocabulary.get_parallels().colors
        for garment in vocabulary.get_listing_words("garments")
    ]
    yield from (Phrase(words, Kind.NEUTRAL) for words in map(split_phrase, texts) if words)
    for player in vocabulary.get_player_nicknames():
        for alias in player.aliases:
            yield Phrase(split_phrase(alias), Kind.NICKNAME, frozenset(split_phrase(player.name)))


def _build_parallel_phrases() -> Iterator[Phrase]:
    parallels = vocabulary.get_parallels()
    yield from _build_phrases(parallels.colors + parallels.finishes, Kind.PARALLEL)
    yield from _build_phrases(
        parallels.patterns + parallels.variations, Kind.PARALLEL, has_single_key=True
    )
    yield from _build_phrases(parallels.short_prints, Kind.SHORT_PRINT)


def _build_team_phrases() -> Iterator[Phrase]:
    for team in vocabulary.get_teams():
        names = [f"{team.location} {nickname}" for nickname in team.nickname.spellings]
        for name in filter(None, [*names, *team.nickname.spellings, team.location]):
            yield Phrase(split_phrase(name), Kind.NEUTRAL)
    for sport, markers in vocabulary.get_sport_markers().items():
        for marker in markers:
            yield Phrase(split_phrase(marker), Kind.SPORT, frozenset([sport]))


def _build_product_phrases() -> Iterator[Phrase]:
    optional_words = collect_words(vocabulary.get_optional_set_words())
    promotional_names = {term.name for term in vocabulary.get_promotional_lines()}
    for brand in vocabulary.get_brands():
        brand_spellings = [split_phrase(spelling) for spelling in brand.term.spellings]
        for brand_words in brand_spellings:
            yield Phrase(brand_words, Kind.PRODUCT, brand=brand.term.name)
        for line in brand.lines:
            keys = frozenset(split_phrase(line.term.name)) - optional_words
            for words in map(split_phrase, line.term.spellings):
                if line.is_common_word or line.term.name in promotional_names:
                    for brand_words in brand_spellings:
                        yield Phrase(brand_words + words, Kind.PRODUCT, keys, brand.term.name)
                else:
                    yield Phrase(words, Kind.PRODUCT, keys)


def _build_listing_phrases() -> Iterator[Phrase]:
    for kind in _LISTING_WORD_KINDS:
        for text in vocabulary.get_listing_words(kind.name.lower()):
            yield Phrase(split_phrase(text), kind)
    for reason in _LISTING_WORD_REASONS:
        for text in vocabulary.get_listing_words(reason.value):
            yield Phrase(split_phrase(text), Kind.EXCLUSION, reason=reason)
