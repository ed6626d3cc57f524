"""Tells small print, biography and vital statistics from a card's display text."""

import re
from functools import lru_cache

from flipstack.identification.parsing.lexicon import contains_similar, get_phrases
from flipstack.identification.text import TextLine

MIN_PROSE_WORD_COUNT = 4
MAX_DISPLAY_WORD_COUNT = 7

_LEGAL_MARK = re.compile(r"©|\b(INC|LLC|LTD|CORP|BRANDS|PRTD|WWW|T\.C\.G)\b", re.IGNORECASE)
_LOWER_CASE_WORD = re.compile(r"\b[a-z]{2,}\b")


@lru_cache(maxsize=1024)
def is_legal(line: TextLine) -> bool:
    if _LEGAL_MARK.search(line.text):
        return True
    return any(contains_similar(line.compact, part) for part in get_phrases("legal_fragments"))


def is_vitals(line: TextLine) -> bool:
    return ":" in line.text or (bool(line.words) and line.words[0] in get_phrases("vital_labels"))


def is_prose(line: TextLine) -> bool:
    word_count = sum(word.isalpha() for word in line.words)
    has_lower_case_words = len(_LOWER_CASE_WORD.findall(line.text)) >= 2
    is_sentence = word_count >= MIN_PROSE_WORD_COUNT and has_lower_case_words
    return (is_sentence or word_count > MAX_DISPLAY_WORD_COUNT) and not is_legal(line)


def list_display_lines(lines: list[TextLine]) -> list[TextLine]:
    """Return names, numbers, logos and headings."""
    prose_lines = list(filter(is_prose, lines))
    return [
        line
        for line in lines
        if not (line.is_table_cell or is_legal(line) or is_vitals(line) or line in prose_lines)
        and not (
            line.text != line.text.upper()
            and any(_continues_paragraph(prose, line) for prose in prose_lines)
        )
    ]


def join_legal_text(lines: list[TextLine]) -> str:
    """Return the small print as one compact string, since its phrases run across lines."""
    paragraph: list[TextLine] = []
    # A single word is part of a licensing logo beside the paragraph.
    for line in (line for line in lines if len(line.words) > 1):
        if is_legal(line) or (paragraph and _continues_paragraph(paragraph[-1], line)):
            paragraph.append(line)
    return "".join(line.compact for line in paragraph)


def _continues_paragraph(previous: TextLine, line: TextLine) -> bool:
    is_long = len(line.words) >= MIN_PROSE_WORD_COUNT
    return is_long and previous.is_followed_by(line) and line.height < 1.3 * previous.height
