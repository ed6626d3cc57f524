"""Converts a printed product name to the name that collectors use."""

import re
from functools import cache

from rapidfuzz import fuzz, process

from flipstack.hobby.vocabulary import ProductLine, get_brands
from flipstack.identification.parsing import lexicon
from flipstack.identification.text import compact_text

MIN_SIMILARITY = 89

_IGNORED_WORDING = re.compile(
    r"\b(series|ser\.?)\s*(\d|one|two|i+)\b|\bextended series\b|\s[-–]|[-–]\s", re.IGNORECASE
)
_ZERO_AS_LETTER = re.compile(r"\b0(?=-?[A-Za-z])")


def get_set_name(line: ProductLine) -> str:
    return lexicon.get_replacements("collector_names").get(line.set_name, line.set_name)


def find_set_name(name: str) -> str | None:
    """Return the known set that `name` spells exactly: "Stadium Club" is "Topps Stadium Club"."""
    return _get_set_name_by_key().get(compact_text(name))


def resolve_set_name(printed_name: str) -> tuple[str, bool]:
    """Return the set's name, and whether the vocabulary knows all of it."""
    # A label or product line can drop the brand from a common word, as in "ULTRA".
    lines = [
        line
        for brand in get_brands()
        for line in brand.lines
        if line.is_common_word and compact_text(line.term.name) == compact_text(printed_name)
    ]
    if len(lines) == 1 and not find_set_name(printed_name):
        return get_set_name(lines[0]), True
    return _resolve_spelling(printed_name)


def _resolve_spelling(printed_name: str) -> tuple[str, bool]:
    words = _IGNORED_WORDING.sub(" ", _ZERO_AS_LETTER.sub("O", printed_name)).split()
    if set_name := _find_similar_set_name(" ".join(words)):
        return set_name, True
    for count in range(len(words) - 1, 0, -1):
        if set_name := find_set_name(" ".join(words[:count])):
            qualifier = lexicon.format_title(" ".join(words[count:]))
            if qualifier in lexicon.get_replacements("competition_by_phrase").values():
                return add_competition(set_name, qualifier), True
            is_league = qualifier in lexicon.get_league_names()
            return f"{set_name} {qualifier}", is_league
    return lexicon.format_title(" ".join(words)), False


def add_competition(set_name: str, competition: str) -> str:
    if any(name in set_name for name in lexicon.get_phrases("single_competition_lines")):
        return set_name
    return f"{set_name} {competition}".strip()


def _find_similar_set_name(name: str) -> str | None:
    set_name_by_key = _get_set_name_by_key()
    key = compact_text(name)
    match = process.extractOne(
        key, list(set_name_by_key), scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY
    )
    # A longer text has a further word, such as a league, that belongs in the name.
    return set_name_by_key[match[0]] if match and len(key) <= len(match[0]) + 1 else None


@cache
def _get_set_name_by_key() -> dict[str, str]:
    """Index each set by its name with and without its manufacturer and brand."""
    branded: dict[str, str] = {}
    unbranded: dict[str, str] = {}
    for brand in get_brands():
        for maker in ("", *brand.manufacturers[:1]):
            for prefix in (maker + spelling for spelling in brand.term.spellings):
                branded.setdefault(compact_text(prefix), brand.term.name)
                for line in brand.lines:
                    for spelling in line.term.spellings:
                        branded.setdefault(compact_text(prefix + spelling), get_set_name(line))
            for line in brand.lines:
                unbranded.setdefault(compact_text(maker + get_set_name(line)), get_set_name(line))
                if not line.is_common_word:
                    unbranded.setdefault(compact_text(maker + line.term.name), get_set_name(line))
    return unbranded | branded
