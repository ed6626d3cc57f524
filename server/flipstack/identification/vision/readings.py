"""The steps that read a side, and the choice of which to run."""

from collections.abc import Callable

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.interfaces import Identification
from flipstack.identification.parsing.card_number import list_number_labels
from flipstack.identification.parsing.line_kinds import is_legal
from flipstack.identification.vision.geometry import get_subregion, measure_quad
from flipstack.identification.vision.layout import get_elongation
from flipstack.identification.vision.side_reader import RELIABLE_SCORE, SideReader

Step = Callable[[SideReader], None]

# The long side, in pixels, at which text is detected.
BACK_SIZE = 1088
FRONT_SIZE = 960
BAND_SIZE = 896
BAND_HEIGHT = 0.25
MIN_SWAPPED_TEXT_LENGTH = 150
MIN_SWAPPED_TEXT_RATIO = 3
MAX_REREAD_COUNT = 6


def are_sides_swapped(front: SideReader, back: SideReader) -> bool:
    front_length, back_length = (
        sum(map(get_elongation, side.survey_boxes)) for side in (front, back)
    )
    return front_length > max(MIN_SWAPPED_TEXT_LENGTH, MIN_SWAPPED_TEXT_RATIO * back_length)


def read_front(front: SideReader) -> None:
    """Read the whole photo, since a slab's label lies outside the card."""
    front.locate_card([])
    front.read_boxes(front.survey_boxes)


def read_back(back: SideReader) -> None:
    back.locate_card(back.survey_boxes)
    back.turn_upright()
    back.read_region(back.get_text_region(), BACK_SIZE)


def choose_closer_readings(identification: Identification) -> tuple[list[Step], list[Step]]:
    """Return the further steps for the front and for the back."""
    if identification.grade:
        return [] if identification.confidence >= MIN_CONFIDENCE else [_reread_label], []
    back_steps: list[Step] = []
    if identification.card_number.confidence < MIN_CONFIDENCE:
        back_steps += [_read_beside_number_labels, _read_top_and_bottom]
    if min(identification.year.confidence, identification.set_name.confidence) < MIN_CONFIDENCE:
        back_steps.append(_reread_small_print)
    return [_read_front_closely], back_steps


def _read_front_closely(front: SideReader) -> None:
    """Find the small logos and serial numbers that the survey misses."""
    front.read_region(front.get_text_region(), FRONT_SIZE)


def _reread_label(front: SideReader) -> None:
    lines = [line for line in front.get_text().all_lines if line.y < 0]
    for line in sorted(lines, key=lambda line: line.score)[:MAX_REREAD_COUNT]:
        front.reread_line(line)


def _read_beside_number_labels(back: SideReader) -> None:
    for label in list_number_labels(back.get_text()):
        back.read_beside(label)


def _read_top_and_bottom(back: SideReader) -> None:
    """Detect again at another scale: a number can be too large or too small for the first."""
    region = back.get_text_region()
    width, height = measure_quad(region)
    for top in (0, 1 - BAND_HEIGHT):
        back.read_region(
            get_subregion(region, 0, top, 1, top + BAND_HEIGHT),
            BAND_SIZE if width < height else 704,
        )


def _reread_small_print(back: SideReader) -> None:
    lines = [line for line in back.get_text().lines if is_legal(line) and line.score < 0.95]
    for line in lines[:2]:
        back.reread_line(line)
