"""Names the parallel from printed words, the serial number and the border's appearance.

Calling a parallel a base card is the costly mistake, so any unexplained cue lowers the confidence.
"""

import re
from dataclasses import dataclass
from functools import cache
from string import digits

from flipstack.hobby import vocabulary
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.lexicon import ParallelFamily
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.parsing.year import FIRST_YEAR
from flipstack.identification.text import CardText, compact_text

# Parallels packed with the base cards began in this year.
FIRST_PARALLEL_YEAR = 1992
# In these years many parallels differed from the base card only by a foil stamp.
FOIL_STAMP_YEARS = range(1994, 2010)
FIRST_NUMBERED_FLAGSHIP_YEAR = 2001
MIN_RUN_WITHOUT_SERIAL = 10
MIN_NAME_SIMILARITY = 88
MAX_ALTERNATIVE_COUNT = 4
UNCERTAIN_CONFIDENCE = 0.45
DEFAULT_MARKER = "Refractor"
NEUTRAL_COLORS = ("White", "Silver")
PLAIN_FOIL_NAMES = ("Silver", "Foil", "Holo")
COMMON_COLORS = ("Gold", "Blue", "Red", "Green")

# OCR can lose the serial before the slash. "3 of 20" numbers a checklist, so "of" needs 3 digits.
_SERIAL_NUMBER = re.compile(r"(?<![\d/.])(\d{0,5}) ?/ ?([1-9]\d{0,4})(?![\d/])")
_WORDED_SERIAL_NUMBER = re.compile(r"(\d{2,5}) ?of ?([1-9]\d{2,4})", re.IGNORECASE)
_ONE_OF_ONE = {"1of1", "oneofone"}


@dataclass(frozen=True)
class Appearance:
    """The front's border. `color` is None when no colour dominates it."""

    color: str | None = None
    is_iridescent: bool = False


def parse_print_run(text: CardText) -> Reading[int]:
    """Read the second half of a serial number such as "07/99"."""
    readings = []
    for line in list_display_lines(text.lines):
        if line.compact in _ONE_OF_ONE:
            readings.append(Reading(1, line.score))
        elif match := _SERIAL_NUMBER.search(line.text) or _WORDED_SERIAL_NUMBER.fullmatch(
            line.text
        ):
            serial, print_run = int(match[1] or MIN_RUN_WITHOUT_SERIAL), int(match[2])
            is_season = serial >= FIRST_YEAR and print_run == serial + 1
            is_whole_line = len(match[0]) >= len(line.text) - 2
            if 0 < serial <= print_run and not is_season and (is_whole_line or serial > 12):
                readings.append(Reading(print_run, line.score))
    return max(readings, key=lambda reading: reading.confidence, default=Reading())


def parse_parallel(
    text: CardText, appearance: Appearance, set_name: str, year: int | None, print_run: int | None
) -> Reading[str]:
    family = lexicon.get_parallel_family(set_name)
    printed_name = _find_printed_name(text, set_name)
    if printed_name and not printed_name.lower().endswith("fractor"):
        return Reading(printed_name, 0.75)
    is_marked = bool(printed_name) or _has_marker(text, family.marker or DEFAULT_MARKER)
    finish = (
        printed_name or family.finish or (DEFAULT_MARKER if is_marked and not family.marker else "")
    )
    plain_name = printed_name or family.plain or finish
    color = None if appearance.color in NEUTRAL_COLORS else appearance.color
    color_name = f"{color} {finish}".strip() if color else None
    if print_run:
        if printed_name and color_name:
            return _create_reading(0.65, color_name, printed_name)
        usual_name = None if printed_name else _get_usual_name(family, year, print_run)
        return _name_numbered_parallel(family, usual_name, color_name, plain_name)
    if is_marked:
        # Prizm's unnumbered colours come in many patterns, but a refractor's colour is its name.
        is_named = appearance.color in NEUTRAL_COLORS or bool(color and finish)
        return _create_reading(0.6 if is_named else UNCERTAIN_CONFIDENCE, color_name, plain_name)
    if _looks_like_base(appearance, family, year):
        return Reading(None, 0.8)
    if color in family.first_year_by_parallel and (year or 0) >= FIRST_NUMBERED_FLAGSHIP_YEAR:
        return _create_reading(UNCERTAIN_CONFIDENCE, color)
    choices = _list_choices(color_name, plain_name, *PLAIN_FOIL_NAMES)
    return Reading(None, UNCERTAIN_CONFIDENCE, choices)


def _name_numbered_parallel(
    family: ParallelFamily, usual_name: str | None, color_name: str | None, plain_name: str
) -> Reading[str]:
    """Be confident when the print run or the border gives a name and the other allows it."""
    if usual_name in family.first_year_by_parallel or (usual_name and usual_name == color_name):
        return _create_reading(0.8, usual_name, color_name)
    if usual_name and not color_name and not _names_color(usual_name):
        return _create_reading(0.65, usual_name, plain_name)
    if color_name and not usual_name and not color_name.startswith("Black"):
        # Black is excluded because a dark holder or background looks the same.
        return _create_reading(0.6, color_name, plain_name)
    common_names = (f"{color} {family.finish}".strip() for color in COMMON_COLORS)
    return _create_reading(UNCERTAIN_CONFIDENCE, color_name, usual_name, plain_name, *common_names)


def _looks_like_base(appearance: Appearance, family: ParallelFamily, year: int | None) -> bool:
    """Judge a card that has no serial number and no printed marker."""
    if year is not None and year < FIRST_PARALLEL_YEAR:
        return True
    if appearance.is_iridescent or appearance.color not in (None, *NEUTRAL_COLORS):
        return False
    if family.is_always_marked or appearance.color == "White":
        return True
    if appearance.color is None:
        # Without a plain border, a coloured parallel cannot be told from the design.
        return not family.sets and year not in FOIL_STAMP_YEARS
    # Silver is shaded paper, foil, or a holder that hides the real border.
    return not family.marker and (year or 0) < FIRST_NUMBERED_FLAGSHIP_YEAR


def _find_printed_name(text: CardText, set_name: str) -> str | None:
    """Return a parallel's name that is printed as a line of its own."""
    name_by_key = _get_printed_name_by_key()
    for line in list_display_lines(text.lines):
        key = lexicon.find_similar(line.compact.rstrip(digits), name_by_key, MIN_NAME_SIMILARITY)
        if key and key not in compact_text(f"{set_name} {DEFAULT_MARKER}"):
            return name_by_key[key]
    return None


@cache
def _get_printed_name_by_key() -> dict[str, str]:
    parallels = vocabulary.get_parallels()
    # A pattern of one word, such as Flash or Lightning, is more often a slogan or a team.
    names = [
        term.name
        for term in (*parallels.patterns, *parallels.named)
        if " " in term.name or term.name.lower().endswith("fractor")
    ]
    # The marker is listed so that it is not taken for a misread "Firefractor".
    names += [DEFAULT_MARKER, *lexicon.get_phrases("printed_parallels")]
    return {compact_text(name): name for name in names}


def _has_marker(text: CardText, marker: str) -> bool:
    keys = [line.compact for line in text.back.lines]
    return lexicon.find_similar(marker.lower(), keys) is not None


def _get_usual_name(family: ParallelFamily, year: int | None, print_run: int) -> str | None:
    for name, first_year in family.first_year_by_parallel.items():
        if year == first_year + print_run:
            return name
    return family.parallel_by_print_run.get(str(print_run))


def _names_color(name: str) -> bool:
    return any(name.startswith(term.name) for term in vocabulary.get_parallels().colors)


def _list_choices(*names: str | None) -> tuple[str, ...]:
    return tuple(dict.fromkeys(filter(None, names)))[:MAX_ALTERNATIVE_COUNT]


def _create_reading(confidence: float, *names: str | None) -> Reading[str]:
    value, *alternatives = _list_choices(*names)
    return Reading(value, confidence, tuple(alternatives))
