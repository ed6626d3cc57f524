"""Reads one side of a card: finds it, turns it upright, and recognises chosen regions."""

import math
from concurrent.futures import Executor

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
from flipstack.identification.vision.ocr_engine import OcrEngine
from flipstack.identification.vision.outline import find_card_outline

ORIENTATION_SAMPLE_SIZE = 9
MIN_LINE_ASPECT_RATIO = 2.5
MIN_VERTICAL_ASPECT_RATIO = 1.5
RELIABLE_SCORE = 0.9
MIN_SCORE = 0.5
REGION_MARGIN = 0.03
MAX_OUTLINE_ERROR = 0.2


class SideReader:
    def __init__(self, engine: OcrEngine, executor: Executor, image: Image) -> None:
        self._engine = engine
        self._executor = executor
        self.image = image
        self.outline = get_image_quad(image)
        self.has_outline = False
        self._lines: list[TextLine] = []
        self._boxes: dict[TextLine, Quad] = {}

    def detect_lines(self, region: Quad, long_side: int) -> list[Quad]:
        return self._engine.detect_lines(self.image, region, long_side)

    def locate_card(self, text_boxes: list[Quad]) -> None:
        outline = find_card_outline(self.image, text_boxes)
        if outline is not None:
            self.outline, self.has_outline = outline, True

    def turn_upright(self, text_boxes: list[Quad]) -> None:
        """Rotate the outline so that most of the card's text reads left to right."""
        lines = [box for box in text_boxes if get_elongation(box) >= MIN_LINE_ASPECT_RATIO]
        rows = [box for box in lines if not _is_vertical(box)]
        columns = [rotate_quad(box, 1) for box in lines if _is_vertical(box)]
        is_sideways = sum(map(get_elongation, columns)) > sum(map(get_elongation, rows))
        longest = sorted(columns if is_sideways else rows, key=get_elongation, reverse=True)
        inversions = [
            self._engine.estimate_inversion(self.image, box)
            - self._engine.estimate_inversion(self.image, rotate_quad(box, 2))
            for box in longest[:ORIENTATION_SAMPLE_SIZE]
        ]
        self.outline = rotate_quad(self.outline, is_sideways + 2 * (sum(inversions) > 0))

    def get_text_region(self, text_boxes: list[Quad]) -> Quad:
        """Return the outline, grown to include text just outside it that it may have cut off."""
        unit_square = create_rectangle(0, 0, 1, 1)
        boxes = [transform_points(box, self.outline, unit_square) for box in text_boxes]
        nearby = [box for box in boxes if np.abs(box - 0.5).max() < 0.5 + MAX_OUTLINE_ERROR]
        points = np.concatenate([unit_square, *nearby])
        start, end = points.min(axis=0) - REGION_MARGIN, points.max(axis=0) + REGION_MARGIN
        return get_subregion(self.outline, *start, *end)

    def read_boxes(self, boxes: list[Quad]) -> None:
        """Recognise `boxes`, and add their text to what has been read."""
        for line, box in self._executor.map(self._read_box, boxes):
            if line.score >= MIN_SCORE:
                self._lines.append(line)
                self._boxes[line] = box

    def get_text(self) -> SideText:
        return SideText(tuple(self._lines), *self._get_card_size())

    def describe_box(self, box: Quad, text: str = "", score: float = 0.0) -> TextLine:
        """Convert `box` from image coordinates to the card's."""
        on_card = transform_points(
            box, self.outline, create_rectangle(0, 0, *self._get_card_size())
        )
        x, y = on_card.mean(axis=0)
        dx, dy = on_card[1] - on_card[0]
        return TextLine(text, score, float(x), float(y), *measure_quad(on_card), math.atan2(dy, dx))

    def _get_card_size(self) -> tuple[float, float]:
        width, height = measure_quad(self.outline)
        return width / max(width, height), height / max(width, height)

    def _read_box(self, box: Quad) -> tuple[TextLine, Quad]:
        """Read `box` in each direction that its shape allows, until one reading is reliable."""
        if not _is_vertical(box):
            turns = [0]
        elif get_elongation(box) < MIN_LINE_ASPECT_RATIO:
            turns = [0, 1, 3]
        else:
            turns = [1, 3]
        readings = []
        for turned in (rotate_quad(box, turn) for turn in turns):
            text, score = self._engine.recognize_line(self.image, turned)
            readings.append((self.describe_box(turned, text, score), turned))
        return max(readings, key=lambda reading: reading[0].score)


def get_elongation(box: Quad) -> float:
    """Return the long side over the short side, which is proportional to the character count."""
    width, height = measure_quad(box)
    return max(width, height) / min(width, height)


def _is_vertical(box: Quad) -> bool:
    width, height = measure_quad(box)
    return height > width * MIN_VERTICAL_ASPECT_RATIO
