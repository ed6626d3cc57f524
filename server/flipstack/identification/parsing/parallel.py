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


def parse_parallel(
    text: CardText, appearance: Appearance, set_name: str, year: int | None, print_run: int | None
) -> Reading[str]:
    family = lexicon.get_parallel_family(set_name)
    foil_names = lexicon.list_foil_parallels(set_name, year, appearance.back_hue)
    printed_name = find_printed_name(text, set_name, foil_names)
    if printed_name and not printed_name.lower().endswith("fractor"):
        return Reading(printed_name, 0.75)
    is_marked = bool(printed_name) or has_marker(text, family.marker or DEFAULT_MARKER)
    finish = (
        printed_name or family.finish or (DEFAULT_MARKER if is_marked and not family.marker else "")
    )
    plain_name = printed_name or family.plain or finish
    # A numbered card is a parallel, so its border's hue counts even if the back shares it.
    has_hue = appearance.color not in (None, "Black", *NEUTRAL_COLORS)
    color = appearance.color if print_run and has_hue else appearance.parallel_color
    color_name, tint_name = (
        f"{name} {finish}".strip() if name else None for name in (color, appearance.tint)
    )
    if print_run:
        if printed_name and color_name:
            return _create_reading(0.65, color_name, printed_name)
        usual_name = None if printed_name else _get_usual_name(family, year, print_run)
        return _name_numbered_parallel(family, usual_name, color_name, tint_name, plain_name)
    if is_marked:
        if appearance.color == "Black" and not color:
            return _create_reading(UNCERTAIN_CONFIDENCE, plain_name, f"Black {finish}".strip())
        # Prizm's unnumbered colours come in many patterns, but a refractor's colour is its name.
        is_named = bool(finish) if color else bool(appearance.color) and not tint_name
        confidence = 0.6 if is_named else UNCERTAIN_CONFIDENCE
        return _create_reading(confidence, color_name, plain_name, tint_name)
    if not foil_names and (
        _predates_colored_borders(set_name, year) or _looks_like_base(appearance, family)
    ):
        return Reading(None, 0.8)
    choices = _list_choices(*foil_names, color_name, tint_name, plain_name, *PLAIN_FOIL_NAMES)
    if color_name and _is_parallel_color(color, family, year):
        return _create_reading(UNCERTAIN_CONFIDENCE, color_name, *choices)
    return Reading(None, UNCERTAIN_CONFIDENCE, choices)


def _name_numbered_parallel(
    family: ParallelFamily,
    usual_name: str | None,
    color_name: str | None,
    tint_name: str | None,
    plain_name: str,
) -> Reading[str]:
    """Be confident when the print run or the border gives a name and the other allows it."""
    seen_name = color_name or tint_name or ""
    if usual_name and (
        usual_name in family.first_year_by_parallel or (seen_name and seen_name in usual_name)
    ):
        return _create_reading(0.8, usual_name, color_name)
    if usual_name and not color_name and not _names_color(usual_name):
        return _create_reading(0.65, usual_name, plain_name)
    if color_name and not usual_name and not color_name.startswith("Black"):
        # Black is excluded because a dark holder or background looks the same.
        return _create_reading(0.6, color_name, plain_name)
    common_names = (f"{color} {family.finish}".strip() for color in COMMON_COLORS)
    names = (color_name, tint_name, usual_name, plain_name, *common_names)
    return _create_reading(UNCERTAIN_CONFIDENCE, *names)


def _predates_colored_borders(set_name: str, year: int | None) -> bool:
    is_flagship = any(brand.term.name == set_name for brand in vocabulary.get_brands())
    first_year = FIRST_COLORED_BORDER_YEAR if is_flagship else FIRST_PARALLEL_YEAR
    return year is not None and year < first_year


def _looks_like_base(appearance: Appearance, family: ParallelFamily) -> bool:
    """Judge a card that has no serial number and no printed marker."""
    if appearance.is_iridescent or appearance.parallel_color:
        return False
    if appearance.color == "White" or (appearance.color and family.is_always_marked):
        return True
    if family.is_always_marked or not family.sets:
        return not appearance.tint
    # These families' parallels have a coloured or foil border, so the base card's must be seen.
    return appearance.color not in (None, "Silver") and not family.marker


def _is_parallel_color(color: str | None, family: ParallelFamily, year: int | None) -> bool:
    """Return whether the family's base cards rarely have a border of `color`."""
    if (year or 0) < FIRST_COLORED_BORDER_YEAR:
        return False
    return color in family.first_year_by_parallel or bool(family.marker and color != "Black")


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
