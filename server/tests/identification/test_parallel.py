import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.parsing.parallel import Appearance
from tests.identification.card_text import create_line, create_small_print, parse_lines

PRIZM = create_small_print("2023 PANINI - PRIZM FOOTBALL")
MVP = create_small_print("2022-23 UPPER DECK MVP HOCKEY")
TOPPS = create_small_print("© 2021 THE TOPPS COMPANY, INC.", "MLB")
TOPPS_CHROME = create_small_print("© 2021 TOPPS CHROME IS A TRADEMARK", "MLB")


def assert_confident_parallel(result, expected):
    assert result.parallel.value == expected
    assert result.parallel.confidence >= MIN_CONFIDENCE


def test_white_bordered_card_without_a_cue_is_base():
    assert_confident_parallel(parse_lines(back=TOPPS), None)


def test_marker_on_the_back_names_the_plain_parallel():
    assert_confident_parallel(parse_lines(back=[create_line("PRIZM"), *PRIZM]), "Silver")


def test_printed_name_is_used():
    assert_confident_parallel(parse_lines([create_line("PRESS PROOF")], TOPPS), "Press Proof")


def test_print_run_and_border_that_agree_name_the_parallel():
    result = parse_lines([create_line("07/50")], TOPPS_CHROME, Appearance("Gold"))

    assert_confident_parallel(result, "Gold Refractor")


def test_topps_numbered_to_its_year_is_gold():
    assert_confident_parallel(parse_lines([create_line("0412/2021")], TOPPS), "Gold")


def test_print_run_and_border_that_disagree_offer_both():
    parallel = parse_lines([create_line("07/50")], TOPPS_CHROME, Appearance("Blue")).parallel

    assert parallel.confidence < MIN_CONFIDENCE
    assert (parallel.value, parallel.alternatives[0]) == ("Blue Refractor", "Gold Refractor")


@pytest.mark.parametrize("appearance", [Appearance("Green"), Appearance(is_iridescent=True)])
def test_unexplained_colour_or_foil_needs_review_with_choices(appearance):
    result = parse_lines(back=PRIZM, appearance=appearance)

    assert result.confidence < MIN_CONFIDENCE
    assert result.parallel.alternatives


def test_coloured_border_before_parallels_existed_is_base():
    back = create_small_print("© 1985 TOPPS CHEWING GUM, INC.")

    assert_confident_parallel(parse_lines(back=back, appearance=Appearance("Red")), None)


def test_coloured_border_of_a_1990s_flagship_is_base():
    back = create_small_print("© 1999 TOPPS IS A REGISTERED TRADEMARK", "MLB")

    assert_confident_parallel(parse_lines(back=back, appearance=Appearance("Gold")), None)


def test_colour_that_the_back_shares_is_the_base_design():
    appearance = Appearance("Green", is_color_on_back=True)

    assert_confident_parallel(parse_lines(back=TOPPS, appearance=appearance), None)


def test_colour_that_the_back_shares_does_not_name_a_refractor():
    back = [create_line("REFRACTOR"), *TOPPS_CHROME]

    result = parse_lines(back=back, appearance=Appearance("Blue", is_color_on_back=True))

    assert_confident_parallel(result, "Refractor")


def test_coloured_chrome_card_is_suggested_as_that_refractor():
    parallel = parse_lines(back=TOPPS_CHROME, appearance=Appearance("Pink")).parallel

    assert (parallel.value, parallel.confidence < MIN_CONFIDENCE) == ("Pink Refractor", True)


def test_tint_of_a_borderless_card_needs_review():
    back = create_small_print("2022 PANINI - ABSOLUTE FOOTBALL")

    parallel = parse_lines(back=back, appearance=Appearance(tint="Green")).parallel

    assert (parallel.alternatives[0], parallel.confidence < MIN_CONFIDENCE) == ("Green", True)


def test_tint_inside_a_white_border_is_the_photo():
    result = parse_lines(back=TOPPS, appearance=Appearance("White", tint="Green"))

    assert_confident_parallel(result, None)


def test_set_with_foil_parallels_offers_them_for_review():
    parallel = parse_lines(back=MVP).parallel

    assert parallel.confidence < MIN_CONFIDENCE
    assert parallel.alternatives[0] == "Silver Script"


def test_poorly_read_foil_stamp_names_the_sets_parallel():
    back = create_small_print("©1994 The Upper Deck Company", "MLB")

    result = parse_lines([create_line("LECTRC DIAMO")], back)

    assert_confident_parallel(result, "Electric Diamond")


@pytest.mark.parametrize(("back_hue", "is_confident"), [("Gold", False), (None, True)])
def test_gold_back_of_a_recent_topps_card_needs_review(back_hue, is_confident):
    back = create_small_print("© 2024 THE TOPPS COMPANY, INC.", "MLB")

    parallel = parse_lines(back=back, appearance=Appearance("White", back_hue=back_hue)).parallel

    assert (parallel.confidence >= MIN_CONFIDENCE) == is_confident


def test_print_run_that_agrees_with_the_colour_gives_the_full_name():
    result = parse_lines([create_line("012/499")], TOPPS, Appearance("Green"))

    assert_confident_parallel(result, "Green Foil")


def test_surname_is_not_a_parallels_name():
    back = create_small_print("2021-22 PANINI - CHRONICLES BASKETBALL")

    assert parse_lines([create_line("GREEN")], back).parallel.value is None


def test_marker_on_the_front_names_a_refractor():
    assert_confident_parallel(parse_lines([create_line("REFRACTOR")], TOPPS_CHROME), "Refractor")


def test_foil_front_of_a_1990s_flagship_needs_review():
    back = create_small_print("© 1999 TOPPS IS A REGISTERED TRADEMARK", "MLB")

    result = parse_lines(back=back, appearance=Appearance(is_iridescent=True))

    assert result.parallel.confidence < MIN_CONFIDENCE


@pytest.mark.parametrize(("year", "is_confident"), [(2007, True), (2021, False)])
def test_black_on_both_sides_is_base_only_in_a_year_of_black_borders(year, is_confident):
    back = create_small_print(f"© {year} THE TOPPS COMPANY, INC.", "MLB")

    parallel = parse_lines(
        back=back, appearance=Appearance("Black", is_color_on_back=True)
    ).parallel

    assert (parallel.confidence >= MIN_CONFIDENCE) == is_confident
