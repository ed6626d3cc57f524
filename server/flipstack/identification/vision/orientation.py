"""Decides which way up a card's text is."""

from flipstack.identification.vision.geometry import Image, Quad, get_subregion, rotate_quad
from flipstack.identification.vision.layout import get_elongation, is_vertical
from flipstack.identification.vision.ocr_engine import OcrEngine

MIN_LINE_ELONGATION = 2.5
CLASSIFIER_SAMPLE_SIZE = 9
MIN_CLEAR_VOTE = 0.3
RECOGNIZER_SAMPLE_SIZE = 5
RECOGNIZER_SAMPLE_ELONGATION = 6
CLEAR_MAJORITY_RATIO = 4
MIN_PARAGRAPH_ELONGATION = 14


def find_quarter_turns(engine: OcrEngine, image: Image, text_boxes: list[Quad]) -> int:
    """Return how many clockwise quarter turns the majority of the text has been rotated by."""
    boxes = [box for box in text_boxes if get_elongation(box) >= MIN_LINE_ELONGATION]
    boxes.sort(key=get_elongation, reverse=True)
    lines_by_axis = [
        [box for box in boxes if not is_vertical(box)],
        [rotate_quad(box, 1) for box in boxes if is_vertical(box)],
    ]
    lengths = [sum(map(get_elongation, lines)) for lines in lines_by_axis]
    has_paragraph = any(get_elongation(box) >= MIN_PARAGRAPH_ELONGATION for box in boxes)
    if has_paragraph and max(lengths) >= CLEAR_MAJORITY_RATIO * min(lengths):
        axis = int(lengths[1] > lengths[0])
        return axis + 2 * _is_inverted(engine, image, lines_by_axis[axis])
    # At low resolution a table's columns are detected as lines, which are then illegible.
    half_turns = [2 * _is_inverted(engine, image, lines) for lines in lines_by_axis]
    letter_counts = [
        _measure_legibility(engine, image, [rotate_quad(box, turns) for box in lines])
        for lines, turns in zip(lines_by_axis, half_turns, strict=True)
    ]
    axis = int(letter_counts[1] > letter_counts[0])
    return axis + half_turns[axis]


def _is_inverted(engine: OcrEngine, image: Image, lines: list[Quad]) -> bool:
    inverted_lines = [rotate_quad(box, 2) for box in lines]
    votes = [
        engine.estimate_inversion(image, box) - engine.estimate_inversion(image, inverted_box)
        for box, inverted_box in zip(lines[:CLASSIFIER_SAMPLE_SIZE], inverted_lines, strict=False)
    ]
    if abs(sum(votes)) >= MIN_CLEAR_VOTE * len(votes):
        return sum(votes) > 0
    # The classifier is unsure of capitals and small print. Recognition is slower but decisive.
    inverted, upright = (
        _measure_legibility(engine, image, boxes) for boxes in (inverted_lines, lines)
    )
    return inverted > upright


def _measure_legibility(engine: OcrEngine, image: Image, lines: list[Quad]) -> float:
    """Estimate the count of legible letters in the longest lines, from the start of each."""
    letter_count = 0.0
    for box in lines[:RECOGNIZER_SAMPLE_SIZE]:
        share = min(1, RECOGNIZER_SAMPLE_ELONGATION / get_elongation(box))
        text, score = engine.recognize_line(image, get_subregion(box, 0, 0, share, 1))
        letter_count += sum(map(str.isalpha, text)) * score**2 / share
    return letter_count
