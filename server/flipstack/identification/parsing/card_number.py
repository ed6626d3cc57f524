"""Finds the card number: a labelled or isolated code near an edge of the back."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass

from flipstack.hobby.text import normalize_card_number
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.text import CardText, SideText, TextLine, compact_text

LABEL_WEIGHT = 4.0
CORNER_WEIGHT = 2.5
EDGE_WEIGHT = 1.5
TOP_WEIGHT = 0.5
CENTER_WEIGHT = 0.5
SIZE_WEIGHT = 1.0
CODE_WEIGHT = 0.8
OCR_SCORE_WEIGHT = 5.0
EMBEDDED_PENALTY = 0.8
STATISTIC_PENALTY = 1.2
JERSEY_PENALTY = 1.0
ROTATION_PENALTY = 0.7
SIZE_PENALTY = 1.5

CORNER_RANGE = 0.45
EDGE_RANGE = 0.25
CENTER_RANGE = 0.03
FULL_SIZE_HEIGHT = 0.045
# Smaller text is a production code, and larger text is a jersey or artwork.
MIN_HEIGHT = 0.015
MAX_HEIGHT = 0.11
MIN_WEIGHT = 0.0
CONFIDENT_WEIGHT = 2.2
CONFIDENT_SOLE_WEIGHT = 1.2
CLEAR_MARGIN = 1.0
SINGLE_CHARACTER_MARGIN = 2.0
RELIABLE_SCORE = 0.93
MAX_ALTERNATIVE_COUNT = 3

_NUMBER = r"(?:\d{1,3}|1[0-4]\d\d)[A-Za-z]?"
_PREFIXED_NUMBER = r"[A-Z][A-Za-z]{0,4}[ .·-]{0,3}\d{1,3}"
_HYPHENATED_CODE = r"(?=.*[A-Z])[A-Z0-9]{1,6}-[A-Z0-9]{1,5}"
_CODE = rf"(?P<code>{_HYPHENATED_CODE}|{_PREFIXED_NUMBER}|{_NUMBER})"
_LABEL = r"(?i:(?:card\s*)?(?:n[o0°]\b\.?|n[o0]\.|no(?=\d)|number|#)|card)"
_TOTAL = r"(?:\s*(?i:(?:in a (?:series|set) )?of|de)\s*\d{1,3})?"

_LABEL_ONLY = re.compile(_LABEL)
_LABELLED = re.compile(rf"{_LABEL}\s*{_CODE}{_TOTAL}")
_ALONE = re.compile(rf"{_CODE}{_TOTAL}")
_BEFORE_WORDS = re.compile(rf"(?P<code>{_NUMBER})\s+(?P<words>\D{{6,}})")
_AFTER_WORDS = re.compile(rf"(?P<words>\D{{6,}})[\s#-](?P<code>{_NUMBER})")
_STATISTIC = re.compile(r"[\d\s.,+-]+")
# Prefixes of measurements and headings, such as "Wt 210", "Top 10" and "of 22".
_NON_CODE_PREFIXES = {"ht", "wt", "age", "top", "round", "pick", "week", "game", "of"}


@dataclass(frozen=True)
class _Candidate:
    code: str
    line: TextLine
    weight: float
    is_labelled: bool


def parse_card_number(text: CardText, player: str | None) -> Reading[str]:
    candidates = _list_candidates(text, compact_text(player or ""))
    ranking = sorted(
        (candidate for candidate in candidates if candidate.weight >= MIN_WEIGHT),
        key=lambda candidate: -candidate.weight,
    )
    if not ranking:
        return Reading()
    best = ranking[0]
    key = normalize_card_number(best.code)
    other_candidates = [item for item in ranking if normalize_card_number(item.code) != key]
    margin = SINGLE_CHARACTER_MARGIN if len(key) == 1 else CLEAR_MARGIN
    has_clear_margin = not other_candidates or best.weight - other_candidates[0].weight >= margin
    min_weight = CONFIDENT_WEIGHT if other_candidates or len(key) == 1 else CONFIDENT_SOLE_WEIGHT
    if best.weight < min_weight or not has_clear_margin or best.line.score < RELIABLE_SCORE:
        confidence = 0.45
    else:
        confidence = 0.97 if best.is_labelled else 0.8
    alternatives = tuple(dict.fromkeys(other.code for other in other_candidates))
    return Reading(best.code, confidence, alternatives[:MAX_ALTERNATIVE_COUNT])


def list_number_labels(side: SideText) -> list[TextLine]:
    """Return the lines that are only a label such as "No."."""
    return [line for line in side.lines if _LABEL_ONLY.fullmatch(line.text)]


def _list_candidates(text: CardText, player_key: str) -> Iterator[_Candidate]:
    labels = list_number_labels(text.back)
    jersey_numbers = {line.compact for line in text.front.lines}
    for line in list_display_lines(text.back.lines):
        wording = line.text.strip(" .,'\"()[]*•·-")
        if match := _LABELLED.fullmatch(wording) or _ALONE.fullmatch(wording):
            has_label = match.re is _LABELLED or any(label.is_followed_by(line) for label in labels)
            x, weight = line.x, LABEL_WEIGHT * has_label
        elif match := _BEFORE_WORDS.fullmatch(wording) or _AFTER_WORDS.fullmatch(wording):
            has_label = False
            x = line.x + line.length / 2 * (-1 if match.re is _BEFORE_WORDS else 1)
            is_beside_name = player_key and player_key in compact_text(match["words"])
            weight = -EMBEDDED_PENALTY * (1 if is_beside_name else 2)
        else:
            continue
        code = _clean_code(match["code"])
        if _is_plausible(code):
            weight += _weigh_code(code) + _weigh_layout(text.back, line, x)
            weight -= JERSEY_PENALTY * (code in jersey_numbers)
            yield _Candidate(code, line, weight, has_label)


def _clean_code(code: str) -> str:
    hyphenated = re.sub(r"\s*[.·-][ .·-]*", "-", code)
    # A player's initials, as in "RA-BWO", have no digit.
    return re.sub(r"(-[A-Z]+)0$", r"\1O", hyphenated)


def _is_plausible(code: str) -> bool:
    key = normalize_card_number(code)
    prefix = re.sub(r"\d+$", "", key)
    is_word = key in lexicon.get_non_name_words() and not key.isdigit()
    is_phrase = "-" in code and all(
        part in lexicon.get_layout_words() | lexicon.get_positions()
        for part in code.lower().split("-")
    )
    is_position = key in lexicon.get_positions()
    return (
        key != "0"
        and prefix not in _NON_CODE_PREFIXES
        and not (is_word or is_phrase or is_position)
    )


def _weigh_code(code: str) -> float:
    """Stray marks are read as one character far more often than as a longer code."""
    return CODE_WEIGHT * (min(len(code), 3) - 2) / 2


def _weigh_layout(side: SideText, line: TextLine, x: float) -> float:
    dx, dy = max(0, min(x, side.width - x)), max(0, min(line.y, side.height - line.y))
    return (
        CORNER_WEIGHT * max(0, 1 - math.hypot(dx, dy) / CORNER_RANGE)
        + EDGE_WEIGHT * max(0, 1 - min(dx, dy) / EDGE_RANGE)
        + TOP_WEIGHT * (line.y < side.height / 4)
        + CENTER_WEIGHT * (abs(x - side.width / 2) < CENTER_RANGE and dy < EDGE_RANGE / 2)
        + SIZE_WEIGHT * min(1, line.height / FULL_SIZE_HEIGHT)
        - SIZE_PENALTY * (not MIN_HEIGHT < line.height < MAX_HEIGHT)
        - OCR_SCORE_WEIGHT * (1 - line.score)
        - STATISTIC_PENALTY * min(3, _count_adjacent_statistics(side, line))
        - ROTATION_PENALTY * (not line.is_level)
    )


def _count_adjacent_statistics(side: SideText, line: TextLine) -> int:
    """Count the numbers of the same size in this line's row, or just above or below it."""
    count = 0
    for other in side.lines:
        ahead, below = (abs(offset) / line.height for offset in line.measure_offset(other))
        is_aligned = (below < 0.5 and ahead < 8) or (ahead < 1 and below < 2)
        is_number = other.is_table_cell or _STATISTIC.fullmatch(other.text)
        has_same_size = 0.7 < other.height / line.height < 1.4
        count += bool(is_aligned and is_number and has_same_size and not line.contains(other))
    return count
