"""Reads one side of a card: finds it, turns it upright, and recognises chosen regions."""

import math
from concurrent.futures import Executor
from dataclasses import replace

import numpy as np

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
from flipstack.identification.vision.layout import find_table_cells, get_elongation, is_vertical
from flipstack.identification.vision.ocr_engine import OcrEngine
from flipstack.identification.vision.orientation import find_quarter_turns
from flipstack.identification.vision.outline import find_card_outline

SURVEY_SIZE = 704
MIN_WORD_ELONGATION = 2.2
RELIABLE_SCORE = 0.9
MIN_SCORE = 0.5
REGION_MARGIN = 0.03
MAX_OUTLINE_ERROR = 0.22


class SideReader:
    """Holds a photo, the card's outline in it, and every line read from it so far."""

    def __init__(self, engine: OcrEngine, executor: Executor, image: Image) -> None:
        self._engine = engine
        self._executor = executor
        self._box_by_line: dict[TextLine, Quad] = {}
        self.image = image
        self.outline = get_image_quad(image)
        self.has_outline = False
        self.survey_boxes = engine.detect_lines(image, self.outline, SURVEY_SIZE)

    def locate_card(self, text_boxes: list[Quad]) -> None:
        outline = find_card_outline(self.image, text_boxes)
        if outline is not None:
            self.outline, self.has_outline = outline, True

    def turn_upright(self) -> None:
        quarter_turns = find_quarter_turns(self._engine, self.image, self.survey_boxes)
        self.outline = rotate_quad(self.outline, quarter_turns)

    def get_text_region(self) -> Quad:
        """Return the outline, grown to include text just outside it that it may have cut off."""
        unit_square = create_rectangle(0, 0, 1, 1)
        boxes = [transform_points(box, self.outline, unit_square) for box in self.survey_boxes]
        nearby = [box for box in boxes if np.abs(box - 0.5).max() < 0.5 + MAX_OUTLINE_ERROR]
        points = np.concatenate([unit_square, *nearby])
        start, end = points.min(axis=0) - REGION_MARGIN, points.max(axis=0) + REGION_MARGIN
        return get_subregion(self.outline, *start, *end)

    def read_region(self, region: Quad, long_side: int) -> None:
        """Detect and read the lines in `region`, except those already read reliably."""
        boxes = self._engine.detect_lines(self.image, region, long_side)
        self.read_boxes([box for box in boxes if not self._is_known(self._describe_box(box))])

    def read_boxes(self, boxes: list[Quad]) -> None:
        """Recognise `boxes`, skipping the figures inside tables."""
        shapes = [self._describe_box(box) for box in boxes]
        is_cell, is_figure = find_table_cells(shapes)
        readings = self._executor.map(self._read_box, boxes, is_figure)
        for (line, box), is_table_cell in zip(readings, is_cell, strict=True):
            if line.score >= MIN_SCORE or is_table_cell:
                self._box_by_line[replace(line, is_table_cell=is_table_cell)] = box

    def reread_line(self, line: TextLine) -> None:
        """Read `line` again with other framings, and keep the most probable reading."""
        box = self._box_by_line.pop(line)
        margin = line.height / line.length
        variants = [
            (get_subregion(box, -margin, 0, 1 + margin, 1), 1.4),
            (get_subregion(box, 0, 0.12, 1, 0.88), 1.0),
        ]
        readings = [self._engine.recognize_line(self.image, *variant) for variant in variants]
        text, score = max([(line.text, line.score), *readings], key=lambda reading: reading[1])
        self._box_by_line[replace(line, text=text, score=score)] = box

    def read_beside(self, line: TextLine) -> None:
        """Read just after and just below `line`, where detection can miss a lone digit."""
        box, unit = self._box_by_line[line], line.height / line.length
        after = get_subregion(box, 0.95, -0.3, 1 + 1.6 * unit, 1.3)
        self.read_boxes([after, get_subregion(box, 0, 0.9, 1, 2.3)])

    def get_text(self) -> SideText:
        return SideText(tuple(self._box_by_line), *self._get_card_size())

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
        size = max(shape.length, shape.height)
        return any(
            (line.is_table_cell or line.score >= RELIABLE_SCORE)
            and line.contains(shape)
            and size < max(line.length, line.height) + line.height / 2
            for line in self._box_by_line
        )

    def _read_box(self, box: Quad, is_figure: bool) -> tuple[TextLine, Quad]:
        """Read `box` in each direction that its shape allows, until a reading is reliable."""
        if is_figure:
            return self._describe_box(box), box
        is_word = get_elongation(box) >= MIN_WORD_ELONGATION
        if is_vertical(box):
            directions = [1, 3] if is_word else [0, 1, 3]
        else:
            directions = [0]
        readings = []
        for turned_box in (rotate_quad(box, direction) for direction in directions):
            text, score = self._engine.recognize_line(self.image, turned_box)
            readings.append((self._describe_box(turned_box, text, score), turned_box))
            if score >= RELIABLE_SCORE and not is_word:
                break
        return max(readings, key=lambda reading: reading[0].score)
