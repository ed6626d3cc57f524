"""Reads a card's print run from its serial number."""

import re

from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.parsing.year import FIRST_YEAR
from flipstack.identification.text import CardText, TextLine

# OCR can lose the serial before the slash, but "/5" alone is too often a stray mark.
MIN_RUN_WITHOUT_SERIAL = 10
# Beside other text, a serial up to this could be the month of a date.
MAX_MONTH = 12
MIN_STAMP_HEIGHT = 0.04

_SERIAL_NUMBER = re.compile(
    r"(?<![\d/.])(\d{0,5}) ?/ ?([1-9]\d{0,4})(?![\d/]| ?club)", re.IGNORECASE
)
# "3 of 20" numbers a checklist, so "of" needs a leading zero or a run of three digits.
_WORDED_SERIAL_NUMBER = re.compile(r"(?=0|.*\d{3}$)(\d{2,5}) ?of ?([1-9]\d{1,4})", re.IGNORECASE)
# The slash of a foil stamp such as "07/50" is often read as a 1 or a 7.
_MISREAD_SERIAL_NUMBER = re.compile(r"(\d\d)[17]([1-9]\d)")
_THOUSANDS_SEPARATOR = re.compile(r"(?<=\d),(?=\d{3})")
_ONE_OF_ONE = {"1of1", "oneofone"}


def parse_print_run(text: CardText, year: int | None) -> Reading[int]:
    """Read the second half of a serial number such as "07/99"."""
    readings = [
        Reading(print_run, line.score)
        for line in list_display_lines(text.lines)
        if (print_run := _parse_line(line, year))
    ]
    return max(readings, key=lambda reading: reading.confidence, default=Reading())


def _parse_line(line: TextLine, year: int | None) -> int | None:
    if line.compact in _ONE_OF_ONE:
        return 1
    wording = _THOUSANDS_SEPARATOR.sub("", line.text)
    is_stamp_sized = line.is_level and line.height >= MIN_STAMP_HEIGHT
    match = (
        _SERIAL_NUMBER.search(wording)
        or _WORDED_SERIAL_NUMBER.fullmatch(wording)
        or (_MISREAD_SERIAL_NUMBER.fullmatch(wording) if is_stamp_sized else None)
    )
    if match is None:
        return None
    is_whole_line = len(match[0]) >= len(wording) - 2
    print_run = int(match[2])
    if not match[1]:
        return print_run if is_whole_line and print_run >= MIN_RUN_WITHOUT_SERIAL else None
    serial = int(match[1])
    is_year = serial >= FIRST_YEAR or (year is not None and serial == year % 100)
    is_season = is_year and print_run == serial + 1
    is_date = serial <= MAX_MONTH and not is_whole_line and not wording.lower().startswith("no")
    return print_run if 0 < serial <= print_run and not (is_season or is_date) else None
