"""Read a grading company and its grade from a folded title."""

import re
from dataclasses import dataclass
from string import ascii_lowercase

from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import get_graders, get_listing_words
from flipstack.pricing.matching.wording import GAP, build_ascii_filter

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
_BEFORE_VALUE = rf"(?:[-\s:+/(]*+{_LABEL})*?[-\s:.+(]*+"
# "St" abbreviates "Saint" before a full stop or one of these names.
_SAINT_SUFFIX = rf"\.\s?[a-z]|\s(?:{'|'.join(get_listing_words('saint_names'))})\b"
_AFTER_GRADER = (
    rf"(?:{_BEFORE_VALUE}(?P<value>{_VALUE})"
    # "PSA 9/10" and "PSA 9 or 10" are guesses, unless the 10 is an autograph's grade.
    r"(?P<range>(?:/|\s/\s|\s?(?:-|or)\s?)(?:9|10)\b)?"
    rf"(?:[-\s]*+{_LABEL}\b)*"
    # PSA's qualifiers: off-centre, marks, miscut, stain, print defect.
    rf"(?P<qualifier>[\s(]*+(?:oc|o/c|mk|mc|st(?!{_SAINT_SUFFIX})|pd)\b)?)?"
    rf"(?P<guess>[\s!)]*+(?:\?|(?:{'|'.join(get_listing_words('guess_suffixes'))})\b))?"
)
# One pattern for each company: a literal prefix is searched many times faster than a choice or
# an assertion. For that reason the check that no letter precedes `name` comes after it.
_PATTERN_BY_WORD = {
    name.split()[0]: re.compile(
        rf"(?P<name>{name})(?<![a-z]{name})(?![a-z])"
        # A common word names the company only before a grade.
        + (rf"(?={_BEFORE_VALUE}{_VALUE})" if code in _COMMON_WORD_CODES else "")
        + _AFTER_GRADER
    )
    for name, code in _CODE_BY_SPELLING.items()
}
_KEEP_LETTERS = build_ascii_filter(ascii_lowercase)
_GUESS_PREFIXES = tuple(f" {phrase}" for phrase in get_listing_words("guess_prefixes"))
_SIGNATURE_LABELS = (" auto", " autograph", " auto grade", " signature")
# "GEM MINT 10", "NM-MT 8", "9.5".
_ANONYMOUS_GRADE = re.compile(
    r"(?:(?:gem|mint|mt|nm|pristine|grade)[-\s+]*(?:10|[6-9])|(?<![\w$.])[1-9]\.5)"
    r"(?![\d./]|\s?\?|[a-z])"
)


@dataclass(slots=True)
class Grade:
    """`grader` is None for an unknown company, and `value` when the title gives no number."""

    grader: str | None
    value: float | None
    has_qualifier: bool = False


def extract_grades(text: str) -> tuple[list[Grade], bool, str]:
    """Return the grades that `text` asserts, whether it names a company, and `text` without them.

    A seller's guess, such as "PSA 10?" or "possible PSA 10", is removed and not returned.
    """
    grades: list[Grade] = []
    names_grader = False
    # In the title's order, or BGS could take the 10 of "PSA 10 BGS".
    for word in text.encode().translate(_KEEP_LETTERS).decode().split():
        if word in _PATTERN_BY_WORD and (match := _PATTERN_BY_WORD[word].search(text)):
            names_grader = True
            before = text[: match.start()]
            if grade := _read_grade(match, before):
                grades.append(grade)
            text = f"{before}{GAP}{text[match.end() :]}"
    return grades, names_grader, text


def has_anonymous_grade(text: str) -> bool:
    """Tell whether `text` has a grade without a known company."""
    return _ANONYMOUS_GRADE.search(text) is not None


def _read_grade(match: re.Match[str], before: str) -> Grade | None:
    """Return the grade in a company's `match`, or None if it is a guess."""
    name, value, value_range, qualifier, guess = match.groups()
    grader = _CODE_BY_SPELLING[name]
    before = " " + before.replace("(", " ").rstrip(" -")
    if guess or before.endswith(_GUESS_PREFIXES):
        return None
    if value_range and grader == "PSA" and "auto" not in match.string:
        return None
    value = value or _read_leading_value(before, after=match.string[match.end() :])
    return Grade(grader, float(value) if value else None, bool(qualifier))


def _read_leading_value(before: str, after: str) -> str | None:
    """Return the 10 of "Gem Mint 10 PSA". In "Auto 10 PSA Authentic" it grades the signature."""
    text, _, last_word = before.rpartition(" ")
    is_signature_grade = text.endswith(_SIGNATURE_LABELS) or after.lstrip().startswith("auth")
    return last_word if last_word in ("9", "10") and not is_signature_grade else None
