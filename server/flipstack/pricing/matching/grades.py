"""Read a grading company and its grade from a folded title."""

import re
from dataclasses import dataclass

from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import get_graders
from flipstack.pricing.matching.wording import SEPARATOR

_CODE_BY_SPELLING = {
    normalize_text(spelling): grader.code
    for grader in get_graders()
    for spelling in (grader.code, *grader.aliases)
    # In "PSA/DNA", "DNA" must remain in the title as the sign of an autograph.
    if "/" not in spelling
}
_COMMON_WORD_CODES = {grader.code for grader in get_graders() if grader.is_common_word}

_LABEL = r"(?:graded?|gem|mint|mt|mnt|nm|nr|near|ex|vg|good|pr|fr|pristine|card|rookie|rc)"
_VALUE = r"(?:10|[1-9](?:\.[05])?)(?![\d%]|\.\d|(?:st|nd|rd|th|x)\b)"
_GRADE = re.compile(
    rf"\b(?P<grader>{'|'.join(_CODE_BY_SPELLING)})(?![a-z])"
    rf"(?:(?:[-\s:+/(]*{_LABEL})*[-\s:.+(]*(?P<value>{_VALUE})"
    # "PSA 9/10" and "PSA 9 or 10" are guesses. "BGS 9.5/10" has an autograph grade.
    r"(?P<range>\s?(?:/|-|or)\s?(?:9|10)\b)?"
    rf"(?:[-\s]*{_LABEL}\b)*"
    # PSA's qualifiers: off-centre, marks, miscut, stain, print defect.
    r"(?P<qualifier>[\s(]*(?:oc|o/c|mk|mc|st(?!\.? louis)|pd)\b)?)?"
    r"(?P<guess>[\s!)]*(?:\?|(?:ready|candidate|potential|worthy|quality|possible|"
    r"grad(?:e?able|ing)|material|lock|maybe)\b))?"
)
_GUESS_PREFIX = re.compile(
    r"\b(?:possibl[ey]|potential(?:ly)?|could be|maybe|likely|looks?(?: like)?|easy|future|"
    r"for|not?|non|send to|probable|should be|like)[-\s]*(?:an? )?$"
)
# A grade without a known company: "GEM MINT 10", "NM-MT 8", "9.5".
_ANONYMOUS_GRADE = re.compile(
    r"\b(?:(?:gem|mint|mt|nm|pristine|grade)[-\s+]*(?:10|[6-9])|(?<![$.])[1-9]\.5)"
    r"(?![\d./]|\s?\?|[a-z])"
)


@dataclass(frozen=True, slots=True)
class Grade:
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
        value = float(match["value"]) if match["value"] else None
        if value is None and grader in _COMMON_WORD_CODES:
            return match[0]
        is_guess = (
            match["guess"]
            or (match["range"] and grader == "PSA")
            or _GUESS_PREFIX.search(text, max(match.start() - 16, 0), match.start())
        )
        if not is_guess:
            grades.append(Grade(grader, value, has_qualifier=bool(match["qualifier"])))
        return f" {SEPARATOR} "

    remainder, mention_count = _GRADE.subn(collect_grade, text)
    if not mention_count and _ANONYMOUS_GRADE.search(text):
        grades.append(Grade(grader=None, value=None))
    return grades, remainder
