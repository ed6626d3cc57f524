"""Reads the grade, the grading company and the certificate number from a slab's label."""

import re

from flipstack.cards.attributes import GradingCompany
from flipstack.hobby import vocabulary
from flipstack.identification.interfaces import Grade
from flipstack.identification.parsing import lexicon
from flipstack.identification.text import CardText, TextLine

GRADE_BY_WORD = {
    "pristine": 10, "gemmt": 10, "gemmint": 10, "gem": 10, "gm": 10, "mint": 9, "mt": 9, "nmmt": 8,
    "nmmint": 8, "nm": 7, "nearmint": 7, "exmt": 6, "exnm": 6, "ex": 5, "excellent": 5, "vgex": 4,
    "vg": 3, "good": 2, "fr": 1.5, "fair": 1.5, "pr": 1, "poor": 1, "authentic": None,
}  # fmt: skip

CERT_NUMBER = re.compile(r"\d{7,12}(?:-\d{3})?")
_GRADE_VALUE = re.compile(r"(?:^|[A-Za-z+]\s*)(10|[1-9](?:\.5)?)$")
_CERT_NUMBER_BY_COMPANY = {
    GradingCompany.BGS: re.compile(r"00\d{8}"),
    GradingCompany.SGC: re.compile(r"\d{7}(-\d{3})?"),
}


def is_grade_word(line: TextLine) -> bool:
    return _get_grade_word(line) in GRADE_BY_WORD


def _get_grade_word(line: TextLine) -> str:
    return line.compact.rstrip("0123456789")


def parse_grade(text: CardText, lines: list[TextLine], is_number_first: bool) -> Grade:
    cert_numbers = (match[0] for line in lines if (match := CERT_NUMBER.search(line.text)))
    word_grades = [
        GRADE_BY_WORD[word] for word in map(_get_grade_word, lines) if word in GRADE_BY_WORD
    ]
    numbers = [
        float(match[1])
        for line in sorted(lines, key=lambda line: -line.height)
        if (match := _GRADE_VALUE.search(line.text))
        and _get_grade_word(line) in ("", *GRADE_BY_WORD)
    ]
    word_grade = next(iter(word_grades), None)
    agreeing = [number for number in numbers if word_grade and abs(number - word_grade) <= 0.5]
    value = next(iter(agreeing or numbers), word_grade)
    cert_number = next(cert_numbers, "")
    company = _find_company(text, is_number_first, cert_number)
    if company and agreeing:
        confidence = 0.97
    else:
        # At PSA, unlike the others, each word stands for one grade.
        confidence = 0.7 if company is GradingCompany.PSA and word_grade and not numbers else 0.5
    return Grade(company, value, cert_number, confidence)


def _find_company(text: CardText, is_number_first: bool, cert_number: str) -> GradingCompany | None:
    """Return None for a company that listings cannot name."""
    lines = (*text.front.all_lines, *text.back.all_lines)
    for grader in vocabulary.get_graders():
        is_named = any(
            (not grader.is_common_word and grader.code.lower() in line.words and not line.words[3:])
            or any(
                lexicon.contains_similar(line.compact, name)
                for name in (grader.name, *grader.aliases)
            )
            for line in lines
        )
        if is_named:
            return GradingCompany(grader.code) if grader.code in list(GradingCompany) else None
    # PSA's logo is a hologram that OCR often misreads, but its layout is its own.
    if not is_number_first:
        return GradingCompany.PSA
    patterns = _CERT_NUMBER_BY_COMPANY.items()
    return next((company for company, pattern in patterns if pattern.fullmatch(cert_number)), None)
