import numpy as np

from flipstack.cards.attributes import Condition
from flipstack.identification.vision.condition import estimate_condition


def draw_card(left_border=25, right_border=25, border_shade=245):
    card = np.full((700, 500, 3), border_shade, np.uint8)
    card[25:-25, left_border:-right_border] = (150, 90, 20)
    return card


def test_flawless_card_is_only_near_mint():
    estimate = estimate_condition(draw_card(), 2023)

    assert estimate.condition is Condition.NEAR_MINT
    assert estimate.reason.startswith("Centered about 50/50.")


def test_off_centre_card_is_excellent():
    estimate = estimate_condition(draw_card(left_border=44, right_border=11), 2023)

    assert estimate.condition is Condition.EXCELLENT
    assert "80/20" in estimate.reason


def test_rounded_corners_are_very_good():
    card = draw_card()
    for turns in range(4):
        np.rot90(card, turns)[:14, :14][np.add.outer(range(14), range(14)) < 14] = 30

    assert estimate_condition(card, 2023).condition is Condition.VERY_GOOD


def test_chipped_dark_edge_is_excellent():
    card = draw_card(border_shade=15)
    card[:5, 100:400:12] = 240

    assert estimate_condition(card, 2023).condition is Condition.EXCELLENT


def test_vintage_card_is_at_most_excellent():
    assert estimate_condition(draw_card(), 1968).condition is Condition.EXCELLENT


def test_unmeasurable_card_says_so():
    assert "couldn't be measured" in estimate_condition(None, 2023).reason
