"""Extracts possible player names from display lines, and formats them."""

import re
from dataclasses import dataclass
from functools import cache
from itertools import permutations

from flipstack.hobby.text import split_words
from flipstack.hobby.vocabulary import get_brands, get_name_suffixes
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.text import SideText, TextLine, compact_text

MAX_NAME_WORD_COUNT = 5
MIN_SURNAME_LENGTH = 3
MAX_HEIGHT_RATIO = 2.8

_SEPARATOR = re.compile(r"[•·/|~*+®™©()\[\]]|\s[-–]|[-–]\s|\s{3,}")
_NICKNAME = re.compile(r'"[^"]*"')
_NAME_WORD = re.compile(r"[^\W\d_](?:[^\W\d_]|['’.-])*")
_DIGIT_BESIDE_LETTERS = re.compile(r"(?<=[A-Z]{2})[015]|[015](?=[A-Z]{3})")
_PERIOD_BEFORE_WORD = re.compile(r"(?<=[A-Za-z]{2})\.(?=[A-Z][A-Za-z]{2})")
_INITIALS = re.compile(r"[A-Z]\.[A-Z]\.?|[A-Z]J|[^AEIOUY]{2}")
_LETTER_BY_DIGIT = {"0": "O", "1": "I", "5": "S"}


@dataclass(frozen=True)
class NameCandidate:
    words: tuple[str, ...]
    lines: tuple[TextLine, ...]

    @property
    def keys(self) -> list[str]:
        """The compact words, without a suffix such as Jr."""
        return [key for key in map(compact_text, self.words) if key not in _get_suffixes()]

    @property
    def key(self) -> str:
        return "".join(self.keys)

    @property
    def score(self) -> float:
        return min(line.score for line in self.lines)

    @property
    def height(self) -> float:
        return sum(line.height for line in self.lines) / len(self.lines)


def list_name_candidates(side: SideText) -> list[NameCandidate]:
    """Return each run of name-like words, and each pair of runs that are printed together."""
    runs = [
        NameCandidate(words, (line,))
        for line in list_display_lines(side.lines)
        for words in split_name_runs(line.text)
    ]
    pairs = [
        NameCandidate(first.words + second.words, first.lines + second.lines)
        for first, second in permutations(runs, 2)
        if len(first.words) == 1
        and second.key not in lexicon.get_positions()
        and first.lines[0].is_followed_by(second.lines[0])
        and 1 / MAX_HEIGHT_RATIO < first.height / second.height < MAX_HEIGHT_RATIO
    ]
    candidates = [_split_joined_name(candidate) for candidate in runs] + pairs
    return [
        candidate
        for candidate in candidates
        if len(candidate.key) >= MIN_SURNAME_LENGTH
        and len(candidate.words) <= MAX_NAME_WORD_COUNT
        and not _is_known_phrase(candidate)
    ]


def split_name_runs(text: str) -> list[tuple[str, ...]]:
    """Split a line at separators, and drop the numbers, positions and brands beside a name."""
    text = _DIGIT_BESIDE_LETTERS.sub(lambda match: _LETTER_BY_DIGIT[match[0]], text)
    text = _PERIOD_BEFORE_WORD.sub(". ", text)
    runs = []
    for part in _SEPARATOR.split(_NICKNAME.sub(" ", text)):
        words = [_strip_position(word).strip(",") for word in part.split()]
        words = _trim_labels([word for word in words if _NAME_WORD.fullmatch(word)])
        if words:
            runs.append(tuple(words))
    return runs


def _strip_position(word: str) -> str:
    name, _, ending = word.rpartition("-")
    return name if name and compact_text(ending) in lexicon.get_positions() else word


def _trim_labels(words: list[str]) -> list[str]:
    """Drop a position or team after a full name, and a brand before it."""
    for count in (3, 2, 1):
        ending = compact_text("".join(words[-count:]))
        is_position = len(words) > count and ending in lexicon.get_positions()
        if is_position or (len(words) >= count + 2 and ending in _get_phrase_keys()):
            return _trim_labels(words[:-count])
    brand_keys = {compact_text(brand.term.name) for brand in get_brands()}
    return words[1:] if len(words) > 2 and compact_text(words[0]) in brand_keys else words


def _split_joined_name(candidate: NameCandidate) -> NameCandidate:
    """Split "MATEOVARGAS": some designs separate the two names only by weight or colour."""
    word = candidate.words[0]
    if len(candidate.keys) == 1 and len(word) >= 2 * MIN_SURNAME_LENGTH + 2:
        for length in range(len(word) - MIN_SURNAME_LENGTH - 1, MIN_SURNAME_LENGTH - 1, -1):
            if compact_text(word[:length]) in lexicon.get_given_names():
                words = (word[:length], word[length:].lstrip("-"), *candidate.words[1:])
                return NameCandidate(words, candidate.lines)
    return candidate


def _is_known_phrase(candidate: NameCandidate) -> bool:
    if candidate.key in lexicon.get_positions() | _get_phrase_keys():
        return True
    has_given_name = candidate.keys[0] in lexicon.get_given_names()
    return not has_given_name and bool(lexicon.find_similar(candidate.key, _get_phrase_keys()))


@cache
def _get_phrase_keys() -> frozenset[str]:
    return frozenset(map(compact_text, lexicon.get_non_name_phrases()))


@cache
def _get_suffixes() -> frozenset[str]:
    return frozenset(compact_text(term.name) for term in get_name_suffixes())


def format_name(words: tuple[str, ...]) -> str:
    """Capitalise a name as listings write it: "Ken McRae Jr.", "C.J. O'Neal III"."""
    return " ".join(map(_format_name_word, words))


def _format_name_word(word: str) -> str:
    key = "".join(split_words(word))
    if key in ("jr", "sr"):
        return f"{key.capitalize()}."
    is_initials = key != "st" and bool(_INITIALS.fullmatch(word.upper()))
    if key in _get_suffixes() or is_initials:
        return word.upper()
    word = word if key == "st" else word.rstrip(".-")
    if re.fullmatch(r"([A-Z][a-z]+){2}", word):
        return word
    return re.sub(r"\bMc(\w)", lambda match: f"Mc{match[1].upper()}", word.title())
