"""Quadrilaterals. Corners are ordered top-left, top-right, bottom-right, bottom-left."""

import math
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Image = NDArray[Any]
"""Pixels in OpenCV's layout: height x width x BGR."""

Quad = NDArray[np.float32]
"""Four corners, as a 4 x 2 array of pixel coordinates."""


def create_rectangle(left: float, top: float, right: float, bottom: float) -> Quad:
    return np.array([[left, top], [right, top], [right, bottom], [left, bottom]], np.float32)


def get_image_quad(image: Image) -> Quad:
    return create_rectangle(0, 0, image.shape[1], image.shape[0])


def measure_quad(quad: Quad) -> tuple[float, float]:
    """Return the mean width and the mean height."""
    corners = quad.tolist()
    top, right, bottom, left = map(math.dist, corners, corners[1:] + corners[:1])
    return (top + bottom) / 2, (left + right) / 2


def rotate_quad(quad: Quad, quarter_turns: int) -> Quad:
    """Reorder the corners so that content rotated clockwise by `quarter_turns` is upright."""
    return np.roll(quad, -quarter_turns, axis=0)


def transform_points(points: Quad, source: Quad, destination: Quad) -> Quad:
    """Map `points` through the homography that takes `source` to `destination`."""
    homography = cv2.getPerspectiveTransform(source, destination)
    return np.asarray(cv2.perspectiveTransform(points[np.newaxis], homography)[0], np.float32)


def get_subregion(quad: Quad, left: float, top: float, right: float, bottom: float) -> Quad:
    """Return a region of `quad`, given as fractions of it. Fractions may lie outside 0 to 1."""
    unit_square = create_rectangle(0, 0, 1, 1)
    return transform_points(create_rectangle(left, top, right, bottom), unit_square, quad)


def warp_quad(image: Image, quad: Quad, width: int, height: int) -> Image:
    """Resample the contents of `quad` into an upright `width` x `height` image."""
    # warpPerspective has no area filter, so a reduction is warped at full size and then resized.
    scale = max(1.0, measure_quad(quad)[1] / height)
    size = (round(width * scale), round(height * scale))
    homography = cv2.getPerspectiveTransform(quad, create_rectangle(0, 0, *size))
    interpolation = cv2.INTER_LINEAR if scale > 1 else cv2.INTER_CUBIC
    warped = cv2.warpPerspective(
        image, homography, size, flags=interpolation, borderMode=cv2.BORDER_REPLICATE
    )
    return cv2.resize(warped, (width, height), interpolation=cv2.INTER_AREA)
