"""Describes the border of a card's front, where parallels show their colour and foil."""

import cv2
import numpy as np

from flipstack.identification.parsing.parallel import Appearance
from flipstack.identification.vision.geometry import Image

# The ring that is sampled, as fractions of the card's short side from its edge.
RING_START = 0.012
RING_END = 0.05
MIN_COLOR_SATURATION = 80
MAX_BLACK_VALUE = 62
MIN_WHITE_VALUE = 150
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


def describe_appearance(card: Image) -> Appearance:
    """`card` is the straightened front."""
    hue, saturation, value = _get_ring_pixels(cv2.cvtColor(card, cv2.COLOR_BGR2HSV)).T
    limits, hue_names = zip(*HUE_LIMITS, strict=True)
    colors = np.select(
        [value < MAX_BLACK_VALUE, saturation >= MIN_COLOR_SATURATION, value >= MIN_WHITE_VALUE],
        ["Black", np.array(hue_names)[np.searchsorted(limits, hue)], "White"],
        "Silver",
    )
    names, counts = np.unique(colors, return_counts=True)
    shares = dict(zip(names.tolist(), (counts / len(colors)).tolist(), strict=True))
    dominant = max(shares, key=lambda name: shares[name])
    hue_count = sum(shares.get(name, 0) >= MIN_HUE_SHARE for name in set(hue_names))
    return Appearance(
        color=dominant if shares[dominant] >= MIN_DOMINANT_SHARE else None,
        is_iridescent=hue_count >= MIN_IRIDESCENT_HUE_COUNT,
    )


def _get_ring_pixels(card: Image) -> Image:
    start, end = (round(min(card.shape[:2]) * share) for share in (RING_START, RING_END))
    is_in_ring = np.zeros(card.shape[:2], bool)
    is_in_ring[start:-start, start:-start] = True
    is_in_ring[end:-end, end:-end] = False
    return card[is_in_ring]
