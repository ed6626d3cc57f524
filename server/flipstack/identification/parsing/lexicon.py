"""The vocabulary that only identification uses, and lookups into the shared vocabulary."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cache

from rapidfuzz import fuzz, process

from flipstack.cards.attributes import Sport
from flipstack.hobby import vocabulary
from flipstack.hobby.text import split_words
from flipstack.identification.text import compact_text

MIN_FUZZY_LENGTH = 5
MIN_SIMILARITY = 83
MIN_CONTAINED_SIMILARITY = 87


@dataclass(frozen=True)
class SportWords:
    positions: list[str]
    position_codes: list[str]
    headings: list[str]


@dataclass(frozen=True)
class NumberPattern:
    pattern: str
    brand: str
    set: str
    is_ambiguous: bool = False


@dataclass(frozen=True)
class DefaultBrand:
    maker: str
    brand: str
    last_year: int


@dataclass(frozen=True)
class ParallelFamily:
    sets: str = ""
    marker: str = ""
    is_always_marked: bool = False
    plain: str = ""
    finish: str = ""
    parallel_by_print_run: dict[str, str] = field(default_factory=dict)
    first_year_by_parallel: dict[str, int] = field(default_factory=dict)
    base_color_by_year: dict[str, str] = field(default_factory=dict)


def get_phrases(key: str) -> list[str]:
    """Return one of the lists in card_text.toml."""
    return list(vocabulary.load_data_file("card_text")[key])


def get_replacements(key: str) -> dict[str, str]:
    """Return one of the tables in card_text.toml."""
    return dict(vocabulary.load_data_file("card_text")[key])


def get_number_patterns() -> list[NumberPattern]:
    entries = vocabulary.load_data_file("card_text")["number_patterns"]
    return [NumberPattern(**entry) for entry in entries]


def get_default_brands() -> list[DefaultBrand]:
    return [
        DefaultBrand(**entry) for entry in vocabulary.load_data_file("card_text")["default_brands"]
    ]


def get_parallel_family(set_name: str) -> ParallelFamily:
    families = (
        ParallelFamily(**entry) for entry in vocabulary.load_data_file("print_runs")["families"]
    )
    return next((item for item in families if re.search(item.sets, set_name)), ParallelFamily())


def list_foil_parallels(set_name: str, year: int | None, back_hue: str | None) -> list[str]:
    """Return the set's parallels that have no serial number, marker or coloured border."""
    return [
        name
        for entry in vocabulary.load_data_file("print_runs")["foil_parallels"]
        if re.search(entry["sets"], set_name)
        and (year is None or entry["first_year"] <= year <= entry.get("last_year", year))
        and entry.get("back_hue", back_hue) == back_hue
        for name in entry["names"]
    ]


@cache
def get_sport_words() -> dict[Sport, SportWords]:
    sports = vocabulary.load_data_file("card_text")["sports"]
    return {Sport(name): SportWords(**words) for name, words in sports.items()}


@cache
def get_positions() -> frozenset[str]:
    """Return every position's compact name and code."""
    return frozenset(
        compact_text(position)
        for words in get_sport_words().values()
        for position in (*words.positions, *words.position_codes)
    )


@cache
def get_league_names() -> frozenset[str]:
    return frozenset(name for names in vocabulary.get_sport_markers().values() for name in names)


@cache
def get_given_names() -> frozenset[str]:
    return frozenset(vocabulary.load_data_file("given_names")["names"].split())


@cache
def get_non_name_phrases() -> tuple[str, ...]:
    """Return the teams, places, products, inserts and positions that cards print in large type."""
    parallels = vocabulary.get_parallels()
    terms = [
        *(brand.term for brand in vocabulary.get_brands()),
        *(line.term for brand in vocabulary.get_brands() for line in brand.lines),
        *(team.nickname for team in vocabulary.get_teams()),
        *vocabulary.get_inserts(),
        *vocabulary.get_subsets(),
        *parallels.patterns,
    ]
    return (
        *(term.name for term in terms),
        *vocabulary.get_set_names(),
        *(name for team in vocabulary.get_teams() for name in (team.name, team.location) if name),
        *get_league_names(),
        *(position for words in get_sport_words().values() for position in words.positions),
    )


@cache
def get_layout_words() -> frozenset[str]:
    headings = (heading for words in get_sport_words().values() for heading in words.headings)
    return frozenset(
        [*vocabulary.load_data_file("card_text")["layout_words"].split(), *map(str.lower, headings)]
    )


@cache
def get_non_name_words() -> frozenset[str]:
    phrase_words = (word for phrase in get_non_name_phrases() for word in split_words(phrase))
    return get_layout_words() | frozenset(phrase_words)


def find_similar(
    key: str, known_keys: Iterable[str], min_similarity: int = MIN_SIMILARITY
) -> str | None:
    """Return the known compact text that `key` is a reading of. Short text must match exactly."""
    cutoff = min_similarity if len(key) >= MIN_FUZZY_LENGTH else 100
    match = process.extractOne(key, list(known_keys), scorer=fuzz.ratio, score_cutoff=cutoff)
    return match[0] if match else None


def contains_similar(compact: str, phrase: str) -> bool:
    """Return whether `compact` contains `phrase`, allowing one misread letter in eight."""
    key = compact_text(phrase)
    # Without padding, partial_ratio also matches a part of the key at either end of the text.
    padding = " " * len(key)
    return fuzz.partial_ratio(key, padding + compact + padding) >= MIN_CONTAINED_SIMILARITY


def format_title(text: str) -> str:
    """Capitalise upper-case print. Abbreviations, which have no vowel or name a league, stay."""

    def format_word(match: re.Match[str]) -> str:
        word = match[0]
        is_abbreviation = word in get_league_names() or not re.search("[AEIOUY]", word)
        return word if is_abbreviation else word.capitalize()

    return re.sub(r"[^\W\d_][\w']*", format_word, " ".join(text.upper().split()))
