"""Reads one side of a card: finds it, turns it upright, and recognises chosen regions."""

import math
from concurrent.futures import Executor
from dataclasses import replace
from itertools import repeat

import cv2
import numpy as np

from flipstack.hobby.text import split_words
from flipstack.identification.parsing.line_kinds import is_prose
from flipstack.identification.text import SideText, TextLine
from flipstack.identification.vision.geometry import (
    Image,
    Quad,
    create_rectangle,
    get_image_quad,
    get_subregion,
    measure_quad,
    rotate_quad,
    transform_points,
)
from flipstack.identification.vision.layout import (
    find_paragraph_starts,
    find_table_cells,
    get_elongation,
    is_vertical,
)
from flipstack.identification.vision.ocr_engine import OcrEngine
from flipstack.identification.vision.orientation import find_quarter_turns
from flipstack.identification.vision.outline import find_card_outline

SURVEY_SIZE = 704
MIN_WORD_ELONGATION = 2.2
RELIABLE_SCORE = 0.9
CONFLICT_SCORE_MARGIN = 0.03
MIN_SCORE = 0.5
CLEAR_MAJORITY_RATIO = 2
LONG_LINE_LENGTH = 0.45
REGION_MARGIN = 0.03
MAX_OUTLINE_ERROR = 0.22
FAINT_TEXT_THRESHOLD = 0.03
FAINT_TEXT_SCORE_FACTOR = 0.85
CONTRAST_LIMIT = 4.0
CONTRAST_GRID = (10, 10)


class SideReader:
    """Holds a photo, the card's outline in it, and every line read from it so far."""

    def __init__(self, engine: OcrEngine, executor: Executor, image: Image) -> None:
        self._engine = engine
        self._executor = executor
        self._box_by_line: dict[TextLine, Quad] = {}
        self._deferred_box_by_shape: dict[TextLine, Quad] = {}
        self._detection_image = image
        self.image = image
        self.photo_region = get_image_quad(image)
        self.outline = self.photo_region
        self.has_outline = False
        self.survey_boxes = engine.detect_lines(image, self.outline, SURVEY_SIZE)

    def locate_card(self, text_boxes: list[Quad]) -> None:
        outline = find_card_outline(self.image, text_boxes)
        if outline is not None:
            self.outline, self.has_outline = outline, True

    def turn_upright(self) -> None:
        quarter_turns = find_quarter_turns(self._engine, self.image, self.survey_boxes)
        self.outline = rotate_quad(self.outline, quarter_turns)

    def turn_to_lines(self) -> None:
        """Turn the card to the direction of the lines read so far, for a side with little text."""
        letter_counts = [0, 0, 0, 0]
        for line in self._box_by_line:
            if line.score >= RELIABLE_SCORE:
                letter_counts[round(line.angle / (math.pi / 2)) % 4] += len(line.compact)
        quarter_turns = letter_counts.index(max(letter_counts))
        if letter_counts[quarter_turns] > CLEAR_MAJORITY_RATIO * letter_counts[0]:
            self.outline = rotate_quad(self.outline, quarter_turns)
            self.photo_region = rotate_quad(self.photo_region, quarter_turns)
            # Short text such as "#96" is equally legible upside down, so it is all read again.
            self._box_by_line.clear()
            self.read_region(self.photo_region, SURVEY_SIZE)

    def get_text_region(self) -> Quad:
        """Return the outline, grown to include text just outside it that it may have cut off."""
        unit_square = create_rectangle(0, 0, 1, 1)
        boxes = [transform_points(box, self.outline, unit_square) for box in self.survey_boxes]
        nearby = [box for box in boxes if np.abs(box - 0.5).max() < 0.5 + MAX_OUTLINE_ERROR]
        points = np.concatenate([unit_square, *nearby])
        start, end = points.min(axis=0) - REGION_MARGIN, points.max(axis=0) + REGION_MARGIN
        return get_subregion(self.outline, *start, *end)

    def enhance_contrast(self) -> None:
        """Equalise the contrast locally for later detection, which shows foil and faint type."""
        lightness, *chroma = cv2.split(cv2.cvtColor(self.image, cv2.COLOR_BGR2YCrCb))
        lightness = cv2.createCLAHE(CONTRAST_LIMIT, CONTRAST_GRID).apply(lightness)
        self._detection_image = cv2.cvtColor(cv2.merge([lightness, *chroma]), cv2.COLOR_YCrCb2BGR)

    def read_region(self, region: Quad, long_side: int) -> None:
        """Detect and read the lines in `region`, except those already read reliably."""
        boxes = self._engine.detect_lines(self._detection_image, region, long_side)
        self.read_boxes([box for box in boxes if not self._is_known(self._describe_box(box))])

    def read_region_except_biography(self, region: Quad, long_side: int) -> None:
        """Defer all but the first line of a biography, which takes a third of the recognition."""
        boxes = self._engine.detect_lines(self.image, region, long_side)
        shapes = [self._describe_box(box) for box in boxes]
        start_indexes = find_paragraph_starts(shapes)
        self.read_boxes([box for index, box in enumerate(boxes) if start_indexes[index] == index])
        prose_lines = list(filter(is_prose, self._box_by_line))
        other_boxes = []
        for index, start_index in enumerate(start_indexes):
            if start_index == index:
                continue
            if any(map(shapes[start_index].has_same_box, prose_lines)):
                self._deferred_box_by_shape[shapes[index]] = boxes[index]
            else:
                other_boxes.append(boxes[index])
        self.read_boxes(other_boxes)

    def read_biography(self) -> None:
        self.read_boxes(list(self._deferred_box_by_shape.values()))
        self._deferred_box_by_shape.clear()

    def read_faint_text(self, region: Quad, long_side: int) -> None:
        """Read marks that barely resemble text, such as a lone "1". They are never reliable."""
        boxes = self._engine.detect_lines(self.image, region, long_side, FAINT_TEXT_THRESHOLD)
        new_boxes = [box for box in boxes if not self._is_known(self._describe_box(box))]
        self.read_boxes(new_boxes, FAINT_TEXT_SCORE_FACTOR)

    def read_boxes(self, boxes: list[Quad], score_factor: float = 1.0) -> None:
        """Recognise `boxes`, skipping the figures inside tables."""
        shapes = [self._describe_box(box) for box in boxes]
        is_cell, is_figure = find_table_cells(shapes)
        readings = self._executor.map(self._read_box, boxes, is_figure)
        for (line, box), is_table_cell in zip(readings, is_cell, strict=True):
            if line.score >= MIN_SCORE or is_table_cell:
                self._add_line(
                    replace(line, score=line.score * score_factor, is_table_cell=is_table_cell), box
                )

    def read_inverted(self) -> None:
        """Read the level survey boxes upside down, where they have no reliable reading."""
        reliable_lines = [line for line in self._box_by_line if line.score >= RELIABLE_SCORE]
        boxes = [
            rotate_quad(box, 2)
            for box in self.survey_boxes
            if get_elongation(box) >= MIN_WORD_ELONGATION
            and not is_vertical(box)
            and not any(map(self._describe_box(box).has_same_box, reliable_lines))
        ]
        for line, box in self._executor.map(self._read_box, boxes, repeat(False)):
            if line.score >= RELIABLE_SCORE:
                self._add_line(line, box)

    def reread_line(self, line: TextLine) -> None:
        """Read `line` with other framings. A different reading as good makes it unreliable."""
        box = self._box_by_line.pop(line)
        margin = line.height / line.length / 2
        variants = [
            (get_subregion(box, -margin, 0, 1 + margin, 1), 1.3),
            (get_subregion(box, 0, 0.1, 1, 0.9), 1.0),
        ]
        readings = [self._engine.recognize_line(self.image, *variant) for variant in variants]
        readings.append((line.text, line.score))
        text, score = max(readings, key=lambda reading: reading[1])
        min_conflict_score = max(RELIABLE_SCORE, score - CONFLICT_SCORE_MARGIN)
        if any(
            rating >= min_conflict_score and _is_different(text, other)
            for other, rating in readings
        ):
            score = RELIABLE_SCORE
        self._box_by_line[replace(line, text=text, score=score)] = box

    def read_beside(self, line: TextLine) -> None:
        """Read just after and just below `line`, where detection can miss a lone digit."""
        box, unit = self._box_by_line[line], line.height / line.length
        with_next = get_subregion(box, 0, -0.2, 1 + 1.5 * unit, 1.2)
        self.read_boxes([with_next, get_subregion(box, 0, 0.9, 1, 2.3)])

    def get_text(self) -> SideText:
        return SideText(tuple(self._box_by_line), *self._get_card_size())

    def _add_line(self, line: TextLine, box: Quad) -> None:
        """Of two readings of the same box, keep the more probable."""
        for other in [other for other in self._box_by_line if other.has_same_box(line)]:
            if other.score >= line.score:
                return
            del self._box_by_line[other]
        self._box_by_line[line] = box

    def _get_card_size(self) -> tuple[float, float]:
        width, height = measure_quad(self.outline)
        return width / max(width, height), height / max(width, height)

    def _describe_box(self, box: Quad, text: str = "", score: float = 0.0) -> TextLine:
        """Convert `box` from the image's coordinates to the card's."""
        card = create_rectangle(0, 0, *self._get_card_size())
        corners = transform_points(box, self.outline, card)
        x, y = corners.mean(axis=0).tolist()
        dx, dy = (corners[1] - corners[0]).tolist()
        return TextLine(text, score, x, y, *measure_quad(corners), math.atan2(dy, dx))

    def _is_known(self, shape: TextLine) -> bool:
        if any(deferred.contains(shape) for deferred in self._deferred_box_by_shape):
            return True
        size = max(shape.length, shape.height)
        return any(
            (line.is_table_cell or line.score >= RELIABLE_SCORE or size > LONG_LINE_LENGTH)
            and line.contains(shape)
            and size < max(line.length, line.height) + line.height / 2
            for line in self._box_by_line
        )

    def _read_box(self, box: Quad, is_figure: bool) -> tuple[TextLine, Quad]:
        """Read `box` in each direction that its shape allows, until a reading is reliable."""
        if is_figure:
            return self._describe_box(box), box
        is_word = get_elongation(box) >= MIN_WORD_ELONGATION
        directions = [1, 3] if is_vertical(box) else []
        if not directions or not is_word:
            directions.insert(0, 0)
        readings = []
        for turned_box in (rotate_quad(box, direction) for direction in directions):
            text, score = self._engine.recognize_line(self.image, turned_box)
            readings.append((self._describe_box(turned_box, text, score), turned_box))
            if score >= RELIABLE_SCORE and not is_word:
                break
        return max(readings, key=lambda reading: reading[0].score)


def _is_different(first: str, second: str) -> bool:
    """Ignore O for 0, and the end of a label that a wider framing adds, as in "o.283"."""
    shorter, longer = sorted(
        (split_words(text.replace("0", "O")) for text in (first, second)), key=len
    )
    return "".join(shorter) not in ("".join(longer), "".join(longer[1:]))
