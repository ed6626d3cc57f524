"""Reads a grading company's label, whose left column gives the product, player and variety."""

import re
from dataclasses import dataclass

from flipstack.hobby import vocabulary
from flipstack.identification.interfaces import Grade, Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.names import format_name, split_name_runs
from flipstack.identification.parsing.set_names import find_set_name, resolve_set_name
from flipstack.identification.parsing.slab_grade import CERT_NUMBER, is_grade_word, parse_grade
from flipstack.identification.parsing.year import is_plausible_year
from flipstack.identification.text import CardText, SideText, TextLine, compact_text

# The label's extent around its product row, in that row's heights.
ROWS_ABOVE = 3.0
ROWS_BELOW = 5.5
MAX_INDENT = 1.2
RELIABLE_SCORE = 0.9

SUBGRADE_WORDS = {"centering", "corners", "edges", "surface"}

_PRODUCT_ROW = re.compile(r"((?:18|19|20)\d\d)(?:[-/]\d\d)?\s*([A-Za-z0][^#]*[A-Za-z][^#]*)(#.*)?")
_NUMBER = re.compile(r"#\s?([A-Za-z0-9-]{1,15})\s*(.*)")
# Beckett's abbreviations after a name, such as YG for Young Guns and RR for Rated Rookie.
_PLAYER_NOTES = re.compile(r"(\s+(RC|XRC|YG|RR|AU|JSY|SP|UER|DP|FOIL|AS|TC)\b)+$")


@dataclass(frozen=True)
class SlabLabel:
    player: Reading[str]
    year: Reading[int]
    set_name: Reading[str]
    card_number: Reading[str]
    parallel: Reading[str]
    is_rookie: bool
    grade: Grade


def has_slab_label(front: SideText) -> bool:
    return _find_label(front) is not None


def parse_slab_label(text: CardText) -> SlabLabel | None:
    label = _find_label(text.front)
    return _parse_rows(text, *label) if label else None


def _find_label(front: SideText) -> tuple[TextLine, re.Match[str], list[TextLine]] | None:
    """Return the label's product row, that row's match and all of the label's lines."""
    lines = _join_split_rows(front.all_lines)
    for line in lines:
        match = _PRODUCT_ROW.fullmatch(line.text)
        if match is None or not is_plausible_year(int(match[1])):
            continue
        label_lines = [other for other in lines if _is_on_label(line, other)]
        has_cert_number = any(CERT_NUMBER.search(other.text) for other in label_lines)
        has_grade_word = any(is_grade_word(other) for other in label_lines)
        has_number = any(_NUMBER.search(other.text) for other in label_lines)
        if has_cert_number + has_grade_word + has_number >= 2:
            return line, match, label_lines
    return None


def _join_split_rows(pieces: tuple[TextLine, ...]) -> list[TextLine]:
    """Rejoin a row that detection split at a space. The right column stays separate."""
    lines: list[TextLine] = []
    for piece in sorted(pieces, key=lambda piece: piece.x):
        is_words = piece.text[:1].isalpha() and not is_grade_word(piece)
        start = next((line for line in lines if is_words and line.is_continued_by(piece)), None)
        if start:
            lines.remove(start)
        lines.append(start.join(piece) if start else piece)
    return sorted(lines, key=lambda line: line.y)


def _is_on_label(product_row: TextLine, line: TextLine) -> bool:
    ahead, below = product_row.measure_offset(line)
    is_near = -ROWS_ABOVE < below / product_row.height < ROWS_BELOW
    return is_near and ahead > -product_row.length and product_row.is_parallel_to(line)


def _parse_rows(
    text: CardText, product_row: TextLine, product: re.Match[str], lines: list[TextLine]
) -> SlabLabel:
    rows = _list_left_rows(product_row, lines)
    number_line = next((line for line in lines if _NUMBER.search(line.text)), None)
    number = _NUMBER.search(number_line.text) if number_line else None
    # PSA puts the number at the right. The other companies put it before the player.
    is_number_first = bool(number_line in rows and number and number[2])
    player_row = number_line if is_number_first else next(iter(rows), None)
    player_text = number[2] if number and is_number_first else player_row.text if player_row else ""
    variety = " - ".join(
        _expand_abbreviations(row.text)
        for row in rows
        if row is not player_row and not row.compact.startswith("psadna")
    )
    set_name, is_known = resolve_set_name(_expand_abbreviations(product[2]))
    # PSA lists Bowman's Chrome prospects as a variety of the paper set.
    if variety.lower().startswith("chrome") and (
        chrome_name := find_set_name(f"{set_name} Chrome")
    ):
        set_name, variety = chrome_name, variety[len("chrome") :]
    name_runs = split_name_runs(_PLAYER_NOTES.sub("", player_text))
    return SlabLabel(
        player=_create_reading(format_name(name_runs[0]) if name_runs else None, player_row),
        year=Reading(int(product[1]), _rate_line(product_row)),
        set_name=Reading(set_name, _rate_line(product_row) if is_known else 0.55),
        card_number=_create_reading(number[1].upper() if number else None, number_line),
        parallel=_parse_variety(variety),
        is_rookie=any({"rookie", "rc", "yg"} & set(row.words) for row in rows),
        grade=parse_grade(text, [line for line in lines if line not in rows], is_number_first),
    )


def _list_left_rows(product_row: TextLine, lines: list[TextLine]) -> list[TextLine]:
    """Return the consecutive rows of words that are left-aligned below `product_row`."""
    rows: list[TextLine] = []
    previous_offset = 0.0
    for line in sorted(lines, key=lambda line: product_row.measure_offset(line)[1]):
        ahead, below = (offset / product_row.height for offset in product_row.measure_offset(line))
        indent = ahead + (product_row.length - line.length) / 2 / product_row.height
        is_words = re.search("[A-Za-z]{2}", line.text) and not SUBGRADE_WORDS & set(line.words)
        if abs(indent) < MAX_INDENT and 0.5 < below - previous_offset < 1.8 and is_words:
            rows.append(line)
            previous_offset = below
    return rows


def _rate_line(line: TextLine) -> float:
    return 0.97 if line.score >= RELIABLE_SCORE else 0.5


def _create_reading(value: str | None, line: TextLine | None) -> Reading[str]:
    return Reading(value, _rate_line(line)) if value and line else Reading()


def _expand_abbreviations(text: str) -> str:
    abbreviations = lexicon.get_replacements("label_abbreviations")
    words = re.sub(
        r"[A-Za-z]+(/[A-Za-z]\b)?", lambda word: abbreviations.get(word[0].lower(), word[0]), text
    )
    return " ".join(words.replace(".", " ").split())


def _parse_variety(variety: str) -> Reading[str]:
    """Separate a parallel's name from the insert, subset and rookie wording beside it."""
    terms = (*vocabulary.get_subsets(), *vocabulary.get_inserts())
    phrases = [name for term in terms for name in term.spellings]
    phrases += lexicon.get_phrases("label_notes")
    pattern = "|".join(map(re.escape, sorted(phrases, key=len, reverse=True)))
    remainder = re.sub(rf"\b({pattern})\b|#?\d*/\d+", " ", variety, flags=re.IGNORECASE)
    name = lexicon.format_title(re.sub(r"(?<!\bX)-", " ", remainder))
    if not compact_text(name):
        return Reading(None, 0.9)
    parallels = vocabulary.get_parallels()
    known_terms = (*parallels.colors, *parallels.finishes, *parallels.patterns)
    is_known = any(re.search(rf"\b{re.escape(term.name)}\b", name) for term in known_terms)
    return Reading(name, 0.95 if is_known else 0.5)
