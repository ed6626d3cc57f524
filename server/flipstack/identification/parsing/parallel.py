"""Names the parallel from printed words, the serial number and the border's appearance.

Calling a parallel a base card is the costly mistake, so any unexplained cue lowers the confidence.
"""

import re
from dataclasses import dataclass

from flipstack.hobby import vocabulary
from flipstack.hobby.text import split_words
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.lexicon import ParallelFamily
from flipstack.identification.parsing.line_kinds import list_display_lines
from flipstack.identification.text import CardText, compact_text

# Parallels packed with the base cards began in this year.
FIRST_PARALLEL_YEAR = 1992
MIN_UNHYPHENATED_PRINT_RUN = 100
MAX_ALTERNATIVE_COUNT = 4
UNCERTAIN_CONFIDENCE = 0.45

_SERIAL_NUMBER = re.compile(r"(?:^|\s)#?(\d{0,5})\s?(/|of)\s?(\d{1,5})$", re.IGNORECASE)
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
        elif match := _SERIAL_NUMBER.search(line.text.strip(" .")):
            serial, print_run = int(match[1] or 1), int(match[3])
            is_season = print_run == serial + 1 and serial > 1900
            # "3 of 20" numbers an insert's checklist.
            is_checklist = match[2] != "/" and print_run < MIN_UNHYPHENATED_PRINT_RUN
            is_padded = match[3].startswith("0") or (not match[1] and print_run < 10)
            if 0 < serial <= print_run and not (is_season or is_checklist or is_padded):
                readings.append(Reading(print_run, line.score))
    return max(readings, key=lambda reading: reading.confidence, default=Reading())


def parse_parallel(
    text: CardText, appearance: Appearance, set_name: str, year: int | None, print_run: int | None
) -> Reading[str]:
    family = lexicon.get_parallel_family(set_name)
    printed_name = _find_printed_name(text, set_name)
    is_marked = _has_marker(text, family.marker or "Refractor")
    finish = (
        printed_name or family.finish or ("Refractor" if is_marked and not family.marker else "")
    )
    color = None if appearance.color in ("White", "Silver") else appearance.color
    color_name = f"{color} {finish}".strip() if color else None
    plain_name = printed_name or family.plain or finish

    if print_run:
        usual_name = _get_usual_name(family, year, print_run)
        is_corroborated = bool(usual_name and color and color in usual_name)
        if is_corroborated or _is_numbered_to_year(family, usual_name):
            return _create_reading(0.8, usual_name, color_name, plain_name)
        names = (usual_name, color_name) if not printed_name else (color_name, printed_name)
        if color and usual_name and _names_color(usual_name):
            names = (color_name, usual_name)
        return _create_reading(UNCERTAIN_CONFIDENCE, *names, plain_name, *_list_usual_names(family))
    if printed_name and not printed_name.endswith("ractor"):
        return _create_reading(0.75, printed_name, color_name)
    if printed_name or is_marked:
        if color:
            return _create_reading(UNCERTAIN_CONFIDENCE, color_name, plain_name)
        return _create_reading(0.65 if appearance.color else 0.55, plain_name)
    if _looks_like_base(appearance, set_name, year):
        return Reading(None, 0.8)
    choices = [color_name, appearance.color == "Silver" and "Silver", plain_name, "Foil", "Holo"]
    return Reading(None, UNCERTAIN_CONFIDENCE, _list_choices(*(name or None for name in choices)))


def _looks_like_base(appearance: Appearance, set_name: str, year: int | None) -> bool:
    if year is not None and year < FIRST_PARALLEL_YEAR:
        return True
    if appearance.is_iridescent:
        return False
    chromium_words = {term.name.lower() for term in vocabulary.get_chromium_words()}
    if chromium_words.intersection(split_words(set_name)):
        return appearance.color == "White"
    return appearance.color in (None, "White", "Silver")


def _find_printed_name(text: CardText, set_name: str) -> str | None:
    """Return a parallel's name that is printed as a line of its own."""
    parallels = vocabulary.get_parallels()
    name_by_key = {
        compact_text(term.name): term.name
        for term in (*parallels.patterns, *parallels.named)
        if compact_text(term.name) not in compact_text(set_name)
    }
    name_by_key |= {compact_text(name): name for name in lexicon.get_phrases("printed_parallels")}
    # A pattern of one word, such as Flash or Lightning, is more often a slogan or a team.
    distinctive_keys = [
        key
        for key, name in name_by_key.items()
        if " " in name
        or key.endswith("fractor")
        or name in lexicon.get_phrases("printed_parallels")
    ]
    for line in list_display_lines(text.lines):
        key = line.compact.rstrip("0123456789")
        if not lexicon.find_similar(key, ["refractor"]) or key in distinctive_keys:
            if match := lexicon.find_similar(key, distinctive_keys):
                return name_by_key[match]
    return None


def _has_marker(text: CardText, marker: str) -> bool:
    keys = [line.compact for line in text.back.lines]
    return lexicon.find_similar(marker.lower(), keys) is not None


def _get_usual_name(family: ParallelFamily, year: int | None, print_run: int) -> str | None:
    for name, first_year in family.first_year_by_parallel.items():
        if year == first_year + print_run:
            return name
    return family.parallel_by_print_run.get(str(print_run))


def _is_numbered_to_year(family: ParallelFamily, name: str | None) -> bool:
    return name in family.first_year_by_parallel


def _names_color(name: str) -> bool:
    return any(name.startswith(term.name) for term in vocabulary.get_parallels().colors)


def _list_usual_names(family: ParallelFamily) -> list[str]:
    return [f"{color} {family.finish}".strip() for color in ("Gold", "Blue", "Red", "Green")]


def _list_choices(*names: str | None) -> tuple[str, ...]:
    return tuple(dict.fromkeys(filter(None, names)))[:MAX_ALTERNATIVE_COUNT]


def _create_reading(confidence: float, *names: str | None) -> Reading[str]:
    value, *alternatives = _list_choices(*names)
    return Reading(value, confidence, tuple(alternatives))
