"""Converts a printed product name to the name that collectors use."""

import re
from functools import cache

from rapidfuzz import fuzz, process

from flipstack.hobby.vocabulary import ProductLine, get_brands
from flipstack.identification.parsing import lexicon
from flipstack.identification.text import compact_text

MIN_SIMILARITY = 89

_SERIES = re.compile(r"\b(series|ser\.?)\s*(\d|one|two|i+)\b", re.IGNORECASE)


def get_set_name(line: ProductLine) -> str:
    name = line.term.name
    return name if name in lexicon.get_phrases("standalone_lines") else line.set_name


def resolve_set_name(printed_name: str) -> tuple[str, bool]:
    """Return the set's name, and whether the vocabulary knows all of it."""
    words = re.sub(r"\s[-–]|[-–]\s", " ", _SERIES.sub("", printed_name)).split()
    for count in range(len(words), 0, -1):
        if set_name := _find_set_name(" ".join(words[:count]), is_exact=count < len(words)):
            rest = lexicon.format_title(" ".join(words[count:]))
            return f"{set_name} {rest}".strip(), not rest
    return lexicon.format_title(" ".join(words)), False


def _find_set_name(text: str, is_exact: bool) -> str | None:
    set_name_by_key = _get_set_name_by_key()
    key = compact_text(text).replace("0pee", "opee")
    cutoff = 100 if is_exact else MIN_SIMILARITY
    match = process.extractOne(key, list(set_name_by_key), scorer=fuzz.ratio, score_cutoff=cutoff)
    # A longer text has a further word, such as a league, that belongs in the name.
    return set_name_by_key[match[0]] if match and len(key) <= len(match[0]) + 1 else None


@cache
def _get_set_name_by_key() -> dict[str, str]:
    """Index each set by its name with and without its manufacturer and brand."""
    branded: dict[str, str] = {}
    unbranded: dict[str, str] = {}
    for brand in get_brands():
        for prefix in brand.term.spellings:
            for maker in ("", *brand.manufacturers[:1]):
                branded.setdefault(compact_text(maker + prefix), brand.term.name)
                for line in brand.lines:
                    for spelling in line.term.spellings:
                        key = compact_text(maker + prefix + spelling)
                        branded.setdefault(key, get_set_name(line))
        for line in brand.lines:
            if not line.is_common_word or get_set_name(line) != line.set_name:
                for maker in ("", *brand.manufacturers[:1]):
                    unbranded.setdefault(compact_text(maker + line.term.name), get_set_name(line))
    return unbranded | branded
