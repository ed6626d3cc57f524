import numpy as np

from flipstack.identification.vision.appearance import describe_appearance

# Colours are in OpenCV's order: blue, green, red.
WHITE = (245, 245, 245)
GRAY = (160, 160, 160)
BLACK = (20, 20, 20)
RED = (30, 30, 200)
GREEN = (40, 160, 40)


def draw_card(border, interior=WHITE):
    card = np.full((700, 500, 3), border, np.uint8)
    card[28:-28, 28:-28] = interior
    return card


def test_colour_of_the_front_alone_could_be_a_parallels():
    assert describe_appearance(draw_card(RED), draw_card(WHITE)).parallel_color == "Red"


def test_colour_of_both_sides_is_not_a_parallels():
    assert describe_appearance(draw_card(RED), draw_card(RED)).parallel_color is None


def test_white_border_in_dim_light_is_white():
    dim_card = draw_card(WHITE) // 2

    assert describe_appearance(dim_card, dim_card).color == "White"


def test_border_darker_than_the_cards_white_is_silver():
    assert describe_appearance(draw_card(GRAY), draw_card(WHITE)).color == "Silver"


def test_colour_inside_a_dark_holder_is_the_border():
    assert describe_appearance(draw_card(BLACK, GREEN), draw_card(BLACK)).color == "Green"


def test_hue_that_the_back_lacks_is_a_tint():
    assert describe_appearance(draw_card(GRAY, GREEN), draw_card(WHITE)).tint == "Green"


def test_hue_that_the_back_shares_is_no_tint():
    assert describe_appearance(draw_card(GRAY, GREEN), draw_card(WHITE, GREEN)).tint is None
