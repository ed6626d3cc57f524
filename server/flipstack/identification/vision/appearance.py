"""Describes the border of a card's front, where parallels show their colour and foil."""

import cv2
import numpy as np

from flipstack.identification.parsing.parallel import Appearance
from flipstack.identification.vision.geometry import Image

# Each ring's start and end, as fractions of the card's short side from its edge.
BORDER_RING = (0.012, 0.05)
INNER_RINGS = ((0.06, 0.09), (0.09, 0.12))
HOLDER_COLORS = ("Black", "Silver")
MIN_COLOR_SATURATION = 66
MAX_BLACK_VALUE = 62
MIN_WHITE_VALUE = 150
# Foil has highlights and shadows, which white paper does not.
MAX_WHITE_VALUE_SPREAD = 32
MIN_DOMINANT_SHARE = 0.5
MIN_HUE_SHARE = 0.07
MIN_IRIDESCENT_HUE_COUNT = 4

# Each colour's upper limit on OpenCV's hue scale of 0 to 180.
HUE_LIMITS = (
    (7, "Red"),
    (17, "Orange"),
    (33, "Gold"),
    (82, "Green"),
    (94, "Aqua"),
    (122, "Blue"),
    (148, "Purple"),
    (169, "Pink"),
    (180, "Red"),
)
HUE_NAMES = frozenset(name for _, name in HUE_LIMITS)


def describe_appearance(card: Image) -> Appearance:
    """`card` is the straightened front."""
    hsv = cv2.cvtColor(card, cv2.COLOR_BGR2HSV)
    border = _describe_ring(_get_ring_pixels(hsv, *BORDER_RING))
    if border.color not in HOLDER_COLORS:
        return border
    # The outline may be a clear holder's, with a coloured card just inside it.
    inner_rings = (_describe_ring(_get_ring_pixels(hsv, *ring)) for ring in INNER_RINGS)
    return next((ring for ring in inner_rings if ring.color in HUE_NAMES), border)


def _describe_ring(pixels: Image) -> Appearance:
    hue, saturation, value = pixels.T
    limits, hue_names = zip(*HUE_LIMITS, strict=True)
    colors = np.select(
        [value < MAX_BLACK_VALUE, saturation >= MIN_COLOR_SATURATION, value >= MIN_WHITE_VALUE],
        ["Black", np.array(hue_names)[np.searchsorted(limits, hue)], "White"],
        "Silver",
    )
    names, counts = np.unique(colors, return_counts=True)
    shares = dict(zip(names.tolist(), (counts / len(colors)).tolist(), strict=True))
    dominant = max(shares, key=lambda name: shares[name])
    color = dominant if shares[dominant] >= MIN_DOMINANT_SHARE else None
    if color == "White":
        darkest, lightest = np.percentile(value[colors == "White"], [10, 90])
        is_paper = lightest - darkest <= MAX_WHITE_VALUE_SPREAD
        color = "White" if is_paper else "Silver"
    hue_count = sum(shares.get(name, 0) >= MIN_HUE_SHARE for name in HUE_NAMES)
    return Appearance(color, is_iridescent=hue_count >= MIN_IRIDESCENT_HUE_COUNT)


def _get_ring_pixels(card: Image, *depths: float) -> Image:
    start, end = (round(min(card.shape[:2]) * share) for share in depths)
    is_in_ring = np.zeros(card.shape[:2], bool)
    is_in_ring[start:-start, start:-start] = True
    is_in_ring[end:-end, end:-end] = False
    return card[is_in_ring]
