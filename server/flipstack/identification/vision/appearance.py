"""Describes the colour and foil of a card's front, using its back as the reference.

A parallel recolours the front and keeps the base card's back. So a colour that both sides have
comes from the design, the holder or the light, and a colour of the front alone suggests a parallel.
"""

import cv2
import numpy as np

from flipstack.identification.parsing.parallel import Appearance
from flipstack.identification.vision.geometry import Image

# Each ring's start and end, as fractions of the card's short side from its edge.
BORDER_RING = (0.012, 0.05)
INNER_RINGS = ((0.06, 0.09), (0.09, 0.12))
TINT_RING = (0.012, 0.2)
MIN_COLOR_SATURATION = 66
MIN_TINT_SATURATION = 45
MAX_BLACK_VALUE = 62
# White paper is about as bright as anything on the card. Foil is that bright only in highlights.
BRIGHTEST_PERCENTILE = 97
MIN_PAPER_VALUE_RATIO = 0.9
MIN_PAPER_SHARE = 0.4
MIN_DOMINANT_SHARE = 0.5
MIN_BACK_SHARE = 0.35
MIN_TINT_SHARE = 0.28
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
HUE_NAMES = tuple(dict.fromkeys(name for _, name in HUE_LIMITS))

ColorShares = dict[str, float]


def describe_appearance(front_card: Image, back_card: Image) -> Appearance:
    """Both images are straightened cards."""
    front, back = (cv2.cvtColor(card, cv2.COLOR_BGR2HSV) for card in (front_card, back_card))
    ring, shares = _measure_border(front)
    color = _find_dominant_color(shares)
    back_share = _measure_color_shares(back, ring)[color] if color else 0
    hue_count = sum(shares[name] >= MIN_HUE_SHARE for name in HUE_NAMES)
    return Appearance(
        color,
        is_color_on_back=back_share >= MIN_BACK_SHARE,
        tint=_find_tint(front, back),
        back_hue=_find_hue(back),
        is_iridescent=hue_count >= MIN_IRIDESCENT_HUE_COUNT,
    )


def _measure_border(card: Image) -> tuple[tuple[float, float], ColorShares]:
    """Return the ring that holds the card's border, and that ring's colours."""
    shares = _measure_color_shares(card, BORDER_RING)
    # The outline may be a clear holder's on a dark surface, with a coloured card inside it.
    if _find_dominant_color(shares) == "Black":
        for ring in INNER_RINGS:
            inner_shares = _measure_color_shares(card, ring)
            if _find_dominant_color(inner_shares) in HUE_NAMES:
                return ring, inner_shares
    return BORDER_RING, shares


def _find_tint(front: Image, back: Image) -> str | None:
    front_shares, back_shares = (
        _measure_color_shares(card, TINT_RING, MIN_TINT_SATURATION) for card in (front, back)
    )
    hue = max(HUE_NAMES, key=lambda name: front_shares[name])
    is_front_only = front_shares[hue] >= max(MIN_TINT_SHARE, 2 * back_shares[hue])
    return hue if is_front_only else None


def _find_hue(card: Image) -> str | None:
    shares = _measure_color_shares(card, TINT_RING)
    return next((name for name in HUE_NAMES if shares[name] >= MIN_BACK_SHARE), None)


def _find_dominant_color(shares: ColorShares) -> str | None:
    color = max(shares, key=lambda name: shares[name])
    return color if shares[color] >= MIN_DOMINANT_SHARE else None


def _measure_color_shares(
    card: Image, ring: tuple[float, float], min_saturation: int = MIN_COLOR_SATURATION
) -> ColorShares:
    """`card` is in HSV."""
    hue, saturation, value = _get_ring_pixels(card, ring).T
    is_black = value < MAX_BLACK_VALUE
    is_colored = ~is_black & (saturation >= min_saturation)
    is_neutral = ~(is_black | is_colored)
    min_paper_value = MIN_PAPER_VALUE_RATIO * np.percentile(card[::4, ::4, 2], BRIGHTEST_PERCENTILE)
    is_paper = (is_neutral & (value >= min_paper_value)).sum() >= MIN_PAPER_SHARE * is_neutral.sum()
    shares = dict.fromkeys(("White", "Silver", *HUE_NAMES), 0.0)
    shares["Black"] = float(is_black.mean())
    shares["White" if is_paper else "Silver"] = float(is_neutral.mean())
    hue_indexes = np.searchsorted([limit for limit, _ in HUE_LIMITS], hue[is_colored])
    for (_, name), count in zip(HUE_LIMITS, np.bincount(hue_indexes), strict=False):
        shares[name] += int(count) / len(hue)
    return shares


def _get_ring_pixels(card: Image, ring: tuple[float, float]) -> Image:
    start, end = (round(min(card.shape[:2]) * share) for share in ring)
    is_in_ring = np.zeros(card.shape[:2], bool)
    is_in_ring[start:-start, start:-start] = True
    is_in_ring[end:-end, end:-end] = False
    return card[is_in_ring]
