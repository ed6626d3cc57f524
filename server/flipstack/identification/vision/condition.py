"""A conservative condition estimate from centering, corners, edges and age. Never mint."""

import cv2
import numpy as np

from flipstack.cards.attributes import Condition
from flipstack.identification.interfaces import ConditionEstimate
from flipstack.identification.vision.geometry import Image

# Lengths are pixels of a card straightened to 500 x 700, where 8 pixels are 1 mm.
EDGE_INSET = 3
BORDER_SAMPLE_DEPTH = 8
MAX_BORDER_WIDTH = 70
CORNER_SIZE = 9
COLOR_DISTANCE = 28
MIN_PLAIN_BORDER_SHARE = 0.75
MAX_BORDER_WIDTH_SPREAD = 4
MIN_WORN_CORNER_SHARE = 0.4
MIN_WORN_EDGE_SHARE = 0.06
WHITENING_LIGHTNESS = 35

# The widest border's share of a pair that each condition allows, after PSA's published standards.
MAX_CENTERING_BY_CONDITION = {Condition.NEAR_MINT: 70, Condition.EXCELLENT: 85}
VINTAGE_YEAR = 1980

BEST_TO_WORST = [Condition.NEAR_MINT, Condition.EXCELLENT, Condition.VERY_GOOD]


def estimate_condition(card: Image | None, year: int | None) -> ConditionEstimate:
    """`card` is the straightened front, or None when its outline was not found."""
    findings = _inspect_border(card) if card is not None else []
    if not findings:
        reason = "Centering and wear couldn't be measured in this photo, so check them yourself."
        findings = [ConditionEstimate(Condition.NEAR_MINT, reason)]
    if year is not None and year < VINTAGE_YEAR:
        reason = "Cards this old usually have wear that a photo doesn't show."
        findings.append(ConditionEstimate(Condition.EXCELLENT, reason))
    worst = max((finding.condition for finding in findings), key=BEST_TO_WORST.index)
    return ConditionEstimate(worst, " ".join(finding.reason for finding in findings))


def _inspect_border(card: Image) -> list[ConditionEstimate]:
    """Return nothing unless the card has a plain border, against which wear is visible."""
    lab = cv2.cvtColor(card.astype(np.float32) / 255, cv2.COLOR_BGR2Lab)
    # Each rotation puts one edge at the top and one corner at the top left.
    rotations = [np.rot90(lab, turns) for turns in range(4)]
    sample = np.concatenate([rotation[BORDER_SAMPLE_DEPTH] for rotation in rotations])
    border_color = np.median(sample, axis=0)
    if (
        np.mean(np.linalg.norm(sample - border_color, axis=1) < COLOR_DISTANCE)
        < MIN_PLAIN_BORDER_SHARE
    ):
        return []
    is_foreign = np.linalg.norm(lab - border_color, axis=2) > COLOR_DISTANCE
    is_whitened = lab[..., 0] > border_color[0] + WHITENING_LIGHTNESS
    findings = [_rate_centering(is_foreign), _rate_wear(is_foreign, is_whitened)]
    return [finding for finding in findings if finding]


def _rate_centering(is_foreign: Image) -> ConditionEstimate | None:
    top, right, bottom, left = (_measure_border(np.rot90(is_foreign, turns)) for turns in range(4))
    # Many designs have a deliberately deeper bottom border, so top to bottom is not comparable.
    first, second = (left, right) if is_foreign.shape[0] > is_foreign.shape[1] else (top, bottom)
    if not first or not second:
        return None
    share = 5 * round(20 * max(first, second) / (first + second))
    allowed = (name for name, limit in MAX_CENTERING_BY_CONDITION.items() if share <= limit)
    return ConditionEstimate(
        next(allowed, Condition.VERY_GOOD), f"Centered about {share}/{100 - share}."
    )


def _measure_border(is_foreign: Image) -> float | None:
    """Return the top border's width, or None when its inner edge is not straight."""
    margin = is_foreign.shape[1] // 5
    columns = is_foreign[BORDER_SAMPLE_DEPTH:MAX_BORDER_WIDTH, margin:-margin]
    lower, median, upper = np.percentile(columns.argmax(axis=0), [25, 50, 75])
    is_straight = median > 0 and upper - lower <= MAX_BORDER_WIDTH_SPREAD
    return float(median) + BORDER_SAMPLE_DEPTH if is_straight else None


def _rate_wear(is_foreign: Image, is_whitened: Image) -> ConditionEstimate:
    corner = np.s_[1:CORNER_SIZE, 1:CORNER_SIZE]
    worn_corner_count = worn_edge_count = 0
    for turns in range(4):
        foreign, whitened = np.rot90(is_foreign, turns), np.rot90(is_whitened, turns)
        # An imprecise outline changes the colour along a whole edge, which is not wear.
        edges = (foreign[EDGE_INSET, :MAX_BORDER_WIDTH], foreign[:MAX_BORDER_WIDTH, EDGE_INSET])
        is_aligned = all(edge.mean() < 0.5 for edge in edges)
        worn_corner_count += is_aligned and foreign[corner].mean() > MIN_WORN_CORNER_SHARE
        chips = np.count_nonzero(np.diff(whitened[EDGE_INSET]))
        worn_edge_count += chips / whitened.shape[1] > MIN_WORN_EDGE_SHARE / 2
    if worn_corner_count >= 3:
        return ConditionEstimate(Condition.VERY_GOOD, "The corners look rounded.")
    if worn_corner_count:
        return ConditionEstimate(Condition.EXCELLENT, "At least one corner looks worn.")
    if worn_edge_count:
        return ConditionEstimate(Condition.EXCELLENT, "At least one edge looks chipped.")
    return ConditionEstimate(Condition.NEAR_MINT, "No wear was seen on the corners or edges.")
