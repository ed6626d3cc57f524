"""Finds the card in a photo: the best-supported quadrilateral with a card's proportions."""

from dataclasses import dataclass
from itertools import combinations

import cv2
import numpy as np

from flipstack.identification.vision.geometry import Image, Quad, get_image_quad, measure_quad

WORKING_SIZE = 448
MIN_SEGMENT_LENGTH = 20
MIN_LINE_SEPARATION = 3
LINES_PER_AXIS = 22
FULL_EDGE_DIFFERENCE = 14
FULL_STEP_DIFFERENCE = 50
THIN_LINE_WEIGHT = 0.6
MAX_EDGE_TILT = 0.75
# A card can run off the photo, so the image's border counts as a weak edge.
IMAGE_BORDER_SUPPORT = 0.45
# A scan is often cropped to the card, and then has no edges to find.
WHOLE_IMAGE_SUPPORT = 0.5
CARD_ASPECT_RATIO = 2.5 / 3.5
ASPECT_RATIO_DEVIATION = 0.05
PERSPECTIVE_DEVIATION = 0.2
MIN_AREA_SHARE = 0.06
AREA_EXPONENT = 0.1
MIN_OUTLINE_SCORE = 0.1
SHORTLIST_SIZE = 800
SCAN_ASPECT_RATIO_TOLERANCE = 0.015
MIN_FRAME_AREA_SHARE = 0.7
MAX_FRAME_AREA_SHARE = 0.89


@dataclass(frozen=True)
class _Lines:
    """Lines `v = offset + slope * u` along one image axis `u`."""

    offsets: Image
    slopes: Image
    cumulative_support: Image
    """For each line, the running sum along `u` of its edge evidence, which is 0 to 1 a pixel."""

    def measure_support(self, indexes: Image, start: Image, end: Image) -> Image:
        last = self.cumulative_support.shape[1] - 1
        start, end = (np.clip(value, 0, last).astype(int) for value in (start, end))
        total = self.cumulative_support[indexes, end] - self.cumulative_support[indexes, start]
        return np.asarray(total / np.maximum(end - start, 1))


def find_card_outline(image: Image, text_boxes: list[Quad]) -> Quad | None:
    """Return the card's corners, preferring an outline that encloses `text_boxes`."""
    scale = WORKING_SIZE / max(image.shape[:2])
    small = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    rows, columns = _find_lines(small), _find_lines(cv2.transpose(small))
    quads, support = _enumerate_quads(rows, columns)
    quads = np.concatenate([quads, [get_image_quad(small)]])
    support = np.append(support, WHOLE_IMAGE_SUPPORT)
    scores = support * _score_shapes(quads, small.shape[0] * small.shape[1])
    best = np.argsort(-scores)[:SHORTLIST_SIZE]
    quads, scores = quads[best] / scale, scores[best]
    scores = scores * _measure_enclosed_text(quads, text_boxes) ** 2
    if scores.max() < MIN_OUTLINE_SCORE:
        return None
    whole_image = get_image_quad(image)
    outline = np.clip(quads[scores.argmax()], 0, whole_image[2]).astype(np.float32)
    return whole_image if _is_printed_frame(outline, whole_image) else outline


def _is_printed_frame(outline: Quad, whole_image: Quad) -> bool:
    """Return whether the image is cropped to the card, so that `outline` is part of its design."""
    short_side, long_side = sorted(measure_quad(whole_image))
    has_card_shape = abs(short_side / long_side - CARD_ASPECT_RATIO) < SCAN_ASPECT_RATIO_TOLERANCE
    area_share = cv2.contourArea(outline) / (short_side * long_side)
    return has_card_shape and MIN_FRAME_AREA_SHARE < area_share < MAX_FRAME_AREA_SHARE


def _find_lines(image: Image) -> _Lines:
    """Return the best-supported lines within 45 degrees of horizontal, from top to bottom."""
    height, width = image.shape[:2]
    positions = np.arange(width)
    evidence = _measure_edge_evidence(image)
    selected = [
        (np.full(width, float(border)), np.full(width, IMAGE_BORDER_SUPPORT))
        for border in (0, height)
    ]
    candidates = []
    for x1, y1, x2, y2 in _detect_segments(image):
        if abs(x2 - x1) >= max(abs(y2 - y1), MIN_SEGMENT_LENGTH):
            path = y1 + (positions - x1) * (y2 - y1) / (x2 - x1)
            is_inside = (path >= 0) & (path < height - 1)
            sampled = evidence[np.clip(path.round().astype(int), 0, height - 1), positions]
            candidates.append((path, sampled * is_inside))
    # Sellers centre the card, so evidence near the middle ranks a line.
    weights = np.hanning(width)
    for path, support in sorted(candidates, key=lambda candidate: -candidate[1] @ weights):
        if min(np.abs(path - other).mean() for other, _ in selected) >= MIN_LINE_SEPARATION:
            selected.append((path, support))
        if len(selected) == LINES_PER_AXIS:
            break
    selected.sort(key=lambda line: line[0].mean())
    paths = np.array([path for path, _ in selected])
    supports = np.array([support for _, support in selected])
    return _Lines(paths[:, 0], paths[:, 1] - paths[:, 0], supports.cumsum(axis=1))


def _detect_segments(image: Image) -> Image:
    segments = cv2.createLineSegmentDetector().detect(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY))[0]
    return np.empty((0, 4)) if segments is None else segments.reshape(-1, 4)


def _measure_edge_evidence(image: Image) -> Image:
    """Return, for each pixel, how clearly a roughly horizontal edge passes through it."""
    # Smoothing along the edge keeps straight edges and suppresses texture.
    smooth = cv2.blur(image, (3, 1))
    across, along = _measure_difference(smooth, 1, 0), _measure_difference(smooth, 0, 1)
    sharpness = np.minimum(across / FULL_EDGE_DIFFERENCE, 1) * (along < across * MAX_EDGE_TILT)
    # A card's edge separates two colours. A holder's edge is a thin line with one colour around it.
    contrast = _measure_difference(cv2.blur(image, (9, 3)), 3, 0) / FULL_STEP_DIFFERENCE
    weight = THIN_LINE_WEIGHT + (1 - THIN_LINE_WEIGHT) * np.minimum(contrast, 1)
    return cv2.dilate((sharpness * weight).astype(np.float32), np.ones((3, 1), np.uint8))


def _measure_difference(image: Image, row_offset: int, column_offset: int) -> Image:
    """Return the largest channel difference between the pixels at plus and minus an offset."""
    before = np.roll(image, (row_offset, column_offset), axis=(0, 1))
    after = np.roll(image, (-row_offset, -column_offset), axis=(0, 1))
    return np.asarray(np.maximum.reduce(cv2.split(cv2.absdiff(before, after))), np.float32)


def _enumerate_quads(rows: _Lines, columns: _Lines) -> tuple[Image, Image]:
    """Return every quad of two rows and two columns, and the edge support of each."""
    row_pairs = np.array(list(combinations(range(len(rows.offsets)), 2)))
    column_pairs = np.array(list(combinations(range(len(columns.offsets)), 2)))
    top, bottom = np.repeat(row_pairs, len(column_pairs), axis=0).T
    left, right = np.tile(column_pairs, (len(row_pairs), 1)).T
    offsets, slopes = rows.offsets[:, np.newaxis], rows.slopes[:, np.newaxis]
    determinants = np.maximum(1 - slopes * columns.slopes, 1e-3)
    x = (columns.offsets + columns.slopes * offsets) / determinants
    y = offsets + slopes * x
    points = np.stack([x, y], axis=2)
    supports = np.array(
        [
            rows.measure_support(top, x[top, left], x[top, right]),
            rows.measure_support(bottom, x[bottom, left], x[bottom, right]),
            columns.measure_support(left, y[top, left], y[bottom, left]),
            columns.measure_support(right, y[top, right], y[bottom, right]),
        ]
    )
    support = np.sqrt(np.clip(supports, 0, 1).prod(axis=0))
    is_supported = support >= MIN_OUTLINE_SCORE
    corner_rows = np.stack([top, top, bottom, bottom], axis=1)[is_supported]
    corner_columns = np.stack([left, right, right, left], axis=1)[is_supported]
    return points[corner_rows, corner_columns], support[is_supported]


def _score_shapes(quads: Image, image_area: int) -> Image:
    edges = np.roll(quads, -1, axis=1) - quads
    top, right, bottom, left = np.maximum(np.linalg.norm(edges, axis=2), 1).T
    width, height = (top + bottom) / 2, (left + right) / 2
    aspect_error = np.minimum(width, height) / np.maximum(width, height) - CARD_ASPECT_RATIO
    across, down = edges[:, 0] - edges[:, 2], edges[:, 1] - edges[:, 3]
    skew = np.abs((across * down).sum(axis=1)) / (4 * width * height)
    distortion = np.abs(np.log(top / bottom)) + np.abs(np.log(left / right)) + 2 * skew
    area_share = width * height / image_area
    penalty = (aspect_error / ASPECT_RATIO_DEVIATION) ** 2 + (
        distortion / PERSPECTIVE_DEVIATION
    ) ** 2
    is_plausible = (area_share >= MIN_AREA_SHARE) & (area_share <= 1.05)
    return np.asarray(np.exp(-penalty / 2) * area_share**AREA_EXPONENT * is_plausible)


def _measure_enclosed_text(quads: Image, text_boxes: list[Quad]) -> Image:
    """Return the share of the text inside each quad. A line's weight is its character count."""
    if not text_boxes:
        return np.ones(len(quads))
    sizes = np.array([measure_quad(box) for box in text_boxes])
    weights = sizes.max(axis=1) / sizes.min(axis=1)
    centers = np.array(text_boxes).mean(axis=1)
    edges = (np.roll(quads, -1, axis=1) - quads)[:, :, np.newaxis]
    offsets = centers - quads[:, :, np.newaxis]
    is_inside = (edges[..., 0] * offsets[..., 1] > edges[..., 1] * offsets[..., 0]).all(axis=1)
    return np.asarray((is_inside * weights).sum(axis=1) / weights.sum())
