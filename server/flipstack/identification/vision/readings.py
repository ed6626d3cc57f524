"""The steps that read a side, and the choice of which to run."""

from collections.abc import Callable
from functools import partial
from itertools import product

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.interfaces import Identification
from flipstack.identification.parsing.card_number import list_number_labels
from flipstack.identification.parsing.line_kinds import is_legal
from flipstack.identification.parsing.slab_label import has_slab_label
from flipstack.identification.text import TextLine, compact_text
from flipstack.identification.vision.geometry import get_subregion, rotate_quad
from flipstack.identification.vision.layout import get_elongation
from flipstack.identification.vision.side_reader import SideReader

Step = Callable[[SideReader], None]

# The long side, in pixels, at which text is detected.
BACK_SIZE = 1088
FRONT_SIZE = 960
SLAB_SIZE = 1216
CORNER_SIZE = 288
FAINT_CORNER_SIZE = 160
BOTTOM_SIZE = 1216
FOIL_STAMP_SIZE = 768
CORNER_SHARE = 0.26
# Below this, the surname has been read only once, and the biography can correct it.
CONFIRMED_NAME_CONFIDENCE = 0.85
CLEAR_SCORE = 0.95
MAX_CODE_LENGTH = 12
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
    front.read_inverted()
    front.turn_to_lines()
    if not has_slab_label(front.get_text()):
        _read_front_closely(front)


def read_back(back: SideReader) -> None:
    back.locate_card(back.survey_boxes)
    back.turn_upright()
    back.read_region_except_biography(back.get_text_region(), BACK_SIZE)


def choose_closer_readings(identification: Identification) -> tuple[list[Step], list[Step]]:
    """Return the further steps for the front and for the back."""
    if identification.grade:
        return [] if identification.confidence >= MIN_CONFIDENCE else [_read_label_closely], []
    back_steps: list[Step] = [partial(_verify_code, identification.card_number.value or "")]
    if (
        identification.identity_confidence < MIN_CONFIDENCE
        or identification.player.confidence < CONFIRMED_NAME_CONFIDENCE
    ):
        back_steps.append(SideReader.read_biography)
    if field_steps := _list_uncertain_field_steps(identification):
        back_steps += [SideReader.enhance_contrast, *field_steps]
    return [], back_steps


def _list_uncertain_field_steps(identification: Identification) -> list[Step]:
    steps: list[Step] = []
    if identification.card_number.confidence < MIN_CONFIDENCE:
        steps += [_reread_codes, _read_corners, _read_beside_number_labels]
    if identification.parallel.confidence < MIN_CONFIDENCE and not identification.print_run.value:
        steps.append(_read_foil_stamps)
    if min(identification.year.confidence, identification.set_name.confidence) < MIN_CONFIDENCE:
        steps.append(_reread_small_print)
    if identification.year.value is None or identification.set_name.value is None:
        steps.append(_read_bottom)
    return steps


def _read_front_closely(front: SideReader) -> None:
    """Find the small logos and serial numbers that the survey misses."""
    front.enhance_contrast()
    front.read_region(front.get_text_region(), FRONT_SIZE)


def _read_label_closely(front: SideReader) -> None:
    """Detect again at a higher resolution, which finds a short number such as "#4"."""
    front.read_region(front.photo_region, SLAB_SIZE)
    lines = [line for line in front.get_text().all_lines if line.y < 0]
    for line in sorted(lines, key=lambda line: line.score)[:MAX_REREAD_COUNT]:
        front.reread_line(line)


def _read_beside_number_labels(back: SideReader) -> None:
    for label in list_number_labels(back.get_text()):
        back.read_beside(label)


def _read_corners(back: SideReader) -> None:
    """Detect each corner alone, where a short number no longer competes with the artwork."""
    region = back.get_text_region()
    for left, top in product((0, 1 - CORNER_SHARE), repeat=2):
        corner = get_subregion(region, left, top, left + CORNER_SHARE, top + CORNER_SHARE)
        back.read_region(corner, CORNER_SIZE)
        back.read_faint_text(corner, FAINT_CORNER_SIZE)
        # The detector splits a short sideways number into its digits.
        back.read_region(rotate_quad(corner, 3), CORNER_SIZE)


def _verify_code(code: str, back: SideReader) -> None:
    for line in back.get_text().lines:
        if _is_code(line) and code and line.compact.endswith(compact_text(code)):
            back.reread_line(line)


def _read_foil_stamps(back: SideReader) -> None:
    back.read_region(back.get_text_region(), FOIL_STAMP_SIZE)


def _read_bottom(back: SideReader) -> None:
    back.read_region(get_subregion(back.get_text_region(), 0, 1 - CORNER_SHARE, 1, 1), BOTTOM_SIZE)


def _reread_codes(back: SideReader) -> None:
    codes = [line for line in back.get_text().lines if _is_code(line) and line.score < CLEAR_SCORE]
    for line in sorted(codes, key=lambda line: -line.height)[:MAX_REREAD_COUNT]:
        back.reread_line(line)


def _is_code(line: TextLine) -> bool:
    has_digit = any(map(str.isdigit, line.text))
    return has_digit and len(line.text) <= MAX_CODE_LENGTH and not line.is_table_cell


def _reread_small_print(back: SideReader) -> None:
    lines = [line for line in back.get_text().lines if is_legal(line) and line.score < CLEAR_SCORE]
    for line in lines[:2]:
        back.reread_line(line)
