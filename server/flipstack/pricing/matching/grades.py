"""Read a grading company and its grade from a folded title."""

# Otherwise the nested functions' annotations are evaluated again for every title.
from __future__ import annotations

import re
from string import ascii_lowercase
from typing import NamedTuple

from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import get_graders, get_listing_words
from flipstack.pricing.matching.wording import SEPARATOR, build_ascii_filter

_CODE_BY_SPELLING = {
    normalize_text(spelling): grader.code
    for grader in get_graders()
    for spelling in (grader.code, *grader.aliases)
    # "PSA/DNA" and "CGC Cards" are found by their code, and "DNA" must remain in the title.
    if not spelling.startswith(grader.code) or spelling == grader.code
}
_COMMON_WORD_CODES = {grader.code for grader in get_graders() if grader.is_common_word}

_LABEL = r"(?:graded?|gem|mint|mt|mnt|nm|nr|near|ex|vg|good|pr|fr|pristine|card|rookie|rc)"
_VALUE = r"(?:10|[1-9](?:\.[05])?)(?![\d%]|\.\d|(?:st|nd|rd|th|x)\b)"
_AFTER_GRADER = (
    rf"(?:(?:[-\s:+/(]*{_LABEL})*[-\s:.+(]*(?P<value>{_VALUE})"
    # "PSA 9/10" and "PSA 9 or 10" are guesses, unless the 10 is an autograph's grade.
    r"(?P<range>\s?(?:/|-|or)\s?(?:9|10)\b)?"
    rf"(?:[-\s]*{_LABEL}\b)*"
    # PSA's qualifiers: off-centre, marks, miscut, stain, print defect.
    r"(?P<qualifier>[\s(]*(?:oc|o/c|mk|mc|st(?!\.? louis)|pd)\b)?)?"
    rf"(?P<guess>[\s!)]*(?:\?|(?:{'|'.join(get_listing_words('guess_suffixes'))})\b))?"
)
# One pattern for each company: a literal prefix is searched many times faster than a choice.
_PATTERN_BY_FIRST_WORD = {
    name.split()[0]: re.compile(rf"(?P<grader>{name})(?<![a-z]{name})(?![a-z]){_AFTER_GRADER}")
    for name in _CODE_BY_SPELLING
}
_GRADER_WORDS = frozenset(_PATTERN_BY_FIRST_WORD)
_KEEP_LETTERS = build_ascii_filter(ascii_lowercase)
_GUESS_PREFIXES = tuple(f" {phrase}" for phrase in get_listing_words("guess_prefixes"))
# A grade without a known company: "GEM MINT 10", "NM-MT 8", "9.5".
_GRADE_WORDS = frozenset({"gem", "mint", "mt", "nm", "pristine", "grade"})
_ANONYMOUS_GRADE = re.compile(
    rf"\b(?:(?:{'|'.join(sorted(_GRADE_WORDS))})[-\s+]*(?:10|[6-9])|(?<![$.])[1-9]\.5)"
    r"(?![\d./]|\s?\?|[a-z])"
)


class Grade(NamedTuple):
    """`grader` is None for an unknown company, and `value` when the title gives no number."""

    grader: str | None
    value: float | None
    has_qualifier: bool = False


def extract_grades(text: str) -> tuple[list[Grade], str]:
    """Return the grades that `text` asserts, and `text` without them.

    A seller's guess, such as "PSA 10?" or "possible PSA 10", is removed and not returned.
    """
    grades: list[Grade] = []

    def collect_grade(match: re.Match[str]) -> str:
        grader = _CODE_BY_SPELLING[match["grader"]]
        preceding_text = f" {match.string[: match.start()]}".replace("(", " ").rstrip(" -")
        value = float(match["value"]) if match["value"] else None
        if value is None and grader in _COMMON_WORD_CODES:
            return match[0]
        if value is None and preceding_text.endswith((" 9", " 10")):
            value = float(preceding_text[-2:])
        is_guess = (
            match["guess"]
            or (match["range"] and grader == "PSA" and "auto" not in text)
            or preceding_text.endswith(_GUESS_PREFIXES)
        )
        if not is_guess:
            grades.append(Grade(grader, value, has_qualifier=bool(match["qualifier"])))
        return f" {SEPARATOR} "

    words = text.encode().translate(_KEEP_LETTERS).decode().split()
    remainder = text
    # In the title's order, or BGS could take the 10 of "PSA 10 BGS".
    for word in sorted(_GRADER_WORDS.intersection(words), key=words.index):
        remainder = _PATTERN_BY_FIRST_WORD[word].sub(collect_grade, remainder)
    may_have_grade = remainder == text and (".5" in text or not _GRADE_WORDS.isdisjoint(words))
    if may_have_grade and _ANONYMOUS_GRADE.search(text):
        grades.append(Grade(grader=None, value=None))
    return grades, remainder
