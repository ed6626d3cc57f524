"""Names the parallel from printed words, the serial number and the front's appearance.

Calling a parallel a base card is the costly mistake, so any unexplained cue lowers the confidence.
"""

from dataclasses import dataclass

from flipstack.hobby import vocabulary
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.lexicon import ParallelFamily
from flipstack.identification.parsing.printed_parallel import (
    DEFAULT_MARKER,
    find_printed_name,
    has_marker,
)
from flipstack.identification.text import CardText

# Parallels packed with the base cards began in the first year. Until the second, a flagship set's
# parallels differed by their foil rather than by the border's colour.
FIRST_PARALLEL_YEAR = 1992
FIRST_COLORED_BORDER_YEAR = 2001
MAX_ALTERNATIVE_COUNT = 4
HIGH_CONFIDENCE = 0.8
MODERATE_CONFIDENCE = 0.65
UNCERTAIN_CONFIDENCE = 0.45
NEUTRAL_COLORS = ("White", "Silver")
PLAIN_FOIL_NAMES = ("Silver", "Foil", "Holo")
COMMON_COLORS = ("Gold", "Blue", "Red", "Green")


@dataclass(frozen=True)
class Appearance:
    color: str | None = None
    """The front's border, or None when no colour dominates it."""
    is_color_on_back: bool = False
    tint: str | None = None
    """A hue that fills much of the front's outer area, and not the back's."""
    back_hue: str | None = None
    is_iridescent: bool = False

    @property
    def parallel_color(self) -> str | None:
        """The border's colour, if it could be a parallel's."""
        return None if self.is_color_on_back or self.color in NEUTRAL_COLORS else self.color


@dataclass(frozen=True)
class _NameFormat:
    """How a card's parallels are named: `plain` without a colour, else a colour and `finish`."""

    plain: str
    finish: str
    is_printed: bool

    def format_color(self, color: str | None) -> str | None:
        return f"{color} {self.finish}".strip() if color else None


def parse_parallel(
    text: CardText, appearance: Appearance, set_name: str, year: int | None, print_run: int | None
) -> Reading[str]:
    family = lexicon.get_parallel_family(set_name)
    foil_names = lexicon.list_foil_parallels(set_name, year, appearance.back_hue)
    printed_name = find_printed_name(text, set_name, foil_names)
    if printed_name and not printed_name.lower().endswith("fractor"):
        return Reading(printed_name, HIGH_CONFIDENCE)
    is_marked = bool(printed_name) or has_marker(text, family.marker or DEFAULT_MARKER)
    finish = (
        printed_name or family.finish or (DEFAULT_MARKER if is_marked and not family.marker else "")
    )
    name_format = _NameFormat(printed_name or family.plain or finish, finish, bool(printed_name))
    if print_run:
        expected_name = None if printed_name else _get_name_by_print_run(family, year, print_run)
        return _name_numbered_parallel(appearance, name_format, family, expected_name)
    if is_marked:
        return _name_marked_parallel(appearance, name_format)
    if not foil_names and _has_base_appearance(appearance, family, set_name, year):
        return Reading(None, HIGH_CONFIDENCE)
    color_name, tint_name = map(
        name_format.format_color, (appearance.parallel_color, appearance.tint)
    )
    choices = _list_choices(
        *foil_names, color_name, tint_name, name_format.plain, *PLAIN_FOIL_NAMES
    )
    if color_name and _is_parallel_color(appearance.parallel_color, family, year):
        return _create_reading(UNCERTAIN_CONFIDENCE, color_name, *choices)
    return Reading(None, UNCERTAIN_CONFIDENCE, choices)


def _name_numbered_parallel(
    appearance: Appearance,
    name_format: _NameFormat,
    family: ParallelFamily,
    expected_name: str | None,
) -> Reading[str]:
    """Be confident when the print run or the border gives a name and the other allows it."""
    # A numbered card is a parallel, so its border's hue counts even if the back shares it.
    has_hue = appearance.color not in (None, "Black", *NEUTRAL_COLORS)
    color_name = name_format.format_color(
        appearance.color if has_hue else appearance.parallel_color
    )
    tint_name = name_format.format_color(appearance.tint)
    if name_format.is_printed and color_name:
        return _create_reading(MODERATE_CONFIDENCE, color_name, name_format.plain)
    if expected_name:
        observed_name = color_name or tint_name
        if expected_name in family.first_year_by_parallel or (
            observed_name and observed_name in expected_name
        ):
            return _create_reading(HIGH_CONFIDENCE, expected_name, color_name)
        if not color_name and not _contains_color(expected_name):
            return _create_reading(MODERATE_CONFIDENCE, expected_name, name_format.plain)
    elif has_hue:
        # Black does not count, because a dark holder or background looks the same.
        return _create_reading(MODERATE_CONFIDENCE, color_name, name_format.plain)
    common_names = map(name_format.format_color, COMMON_COLORS)
    names = (color_name, tint_name, expected_name, name_format.plain, *common_names)
    return _create_reading(UNCERTAIN_CONFIDENCE, *names)


def _name_marked_parallel(appearance: Appearance, name_format: _NameFormat) -> Reading[str]:
    if color_name := name_format.format_color(appearance.parallel_color):
        # Prizm's unnumbered colours come in many patterns, but a refractor's colour is its name.
        confidence = MODERATE_CONFIDENCE if name_format.finish else UNCERTAIN_CONFIDENCE
        return _create_reading(confidence, color_name, name_format.plain)
    possible_color = "Black" if appearance.color == "Black" else appearance.tint
    confidence = (
        MODERATE_CONFIDENCE if appearance.color and not possible_color else UNCERTAIN_CONFIDENCE
    )
    return _create_reading(confidence, name_format.plain, name_format.format_color(possible_color))


def _has_base_appearance(
    appearance: Appearance, family: ParallelFamily, set_name: str, year: int | None
) -> bool:
    """Judge a card that has no serial number and no printed marker."""
    if year and year < FIRST_PARALLEL_YEAR:
        return True
    if appearance.is_iridescent:
        return False
    is_flagship = any(brand.term.name == set_name for brand in vocabulary.get_brands())
    if is_flagship and year and year < FIRST_COLORED_BORDER_YEAR:
        return True
    if appearance.parallel_color:
        return False
    if appearance.color == "White" or (appearance.color and family.is_always_marked):
        return True
    if family.is_always_marked or not family.sets:
        return not appearance.tint
    # These families' parallels have a coloured or foil border, so the base card's must be seen.
    if appearance.color in family.first_year_by_parallel:
        return appearance.color == family.base_color_by_year.get(str(year))
    return appearance.color not in (None, "Silver") and not family.marker


def _is_parallel_color(color: str | None, family: ParallelFamily, year: int | None) -> bool:
    """Return whether the family's base cards rarely have a border of `color`."""
    if (year or 0) < FIRST_COLORED_BORDER_YEAR:
        return False
    return color in family.first_year_by_parallel or bool(family.marker and color != "Black")


def _get_name_by_print_run(family: ParallelFamily, year: int | None, print_run: int) -> str | None:
    for name, first_year in family.first_year_by_parallel.items():
        if year == first_year + print_run:
            return name
    return family.parallel_by_print_run.get(str(print_run))


def _contains_color(name: str) -> bool:
    return any(term.name in name.split() for term in vocabulary.get_parallels().colors)


def _list_choices(*names: str | None) -> tuple[str, ...]:
    return tuple(dict.fromkeys(filter(None, names)))[:MAX_ALTERNATIVE_COUNT]


def _create_reading(confidence: float, *names: str | None) -> Reading[str]:
    value, *alternatives = _list_choices(*names)
    return Reading(value, confidence, tuple(alternatives))
