"""Reads a card's print run from its serial number."""

import re

from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.parsing.year import FIRST_YEAR
from flipstack.identification.text import CardText, TextLine

MIN_RUN_WITHOUT_SERIAL = 10
MIN_STAMP_HEIGHT = 0.04

# OCR can lose the serial before the slash. "3 of 20" numbers a checklist, so "of" needs 3 digits.
_SERIAL_NUMBER = re.compile(r"(?<![\d/.])(\d{0,5}) ?/ ?([1-9]\d{0,4})(?![\d/])")
_WORDED_SERIAL_NUMBER = re.compile(r"(\d{2,5}) ?of ?([1-9]\d{2,4})", re.IGNORECASE)
# The slash of a foil stamp such as "07/50" is often read as a 1 or a 7.
_MISREAD_SERIAL_NUMBER = re.compile(r"(\d\d)[17]([1-9]\d)")
_ONE_OF_ONE = {"1of1", "oneofone"}


def parse_print_run(text: CardText) -> Reading[int]:
    """Read the second half of a serial number such as "07/99"."""
    readings = []
    for line in list_display_lines(text.lines):
        if line.compact in _ONE_OF_ONE:
            readings.append(Reading(1, line.score))
        elif match := _match_serial_number(line):
            serial, print_run = int(match[1] or MIN_RUN_WITHOUT_SERIAL), int(match[2])
            is_season = serial >= FIRST_YEAR and print_run == serial + 1
            is_whole_line = len(match[0]) >= len(line.text) - 2
            if 0 < serial <= print_run and not is_season and (is_whole_line or serial > 12):
                readings.append(Reading(print_run, line.score))
    return max(readings, key=lambda reading: reading.confidence, default=Reading())


def _match_serial_number(line: TextLine) -> re.Match[str] | None:
    is_stamp_sized = line.is_level and line.height >= MIN_STAMP_HEIGHT
    return (
        _SERIAL_NUMBER.search(line.text)
        or _WORDED_SERIAL_NUMBER.fullmatch(line.text)
        or (_MISREAD_SERIAL_NUMBER.fullmatch(line.text) if is_stamp_sized else None)
    )
