import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.parsing.parallel import Appearance
from tests.identification.card_text import create_line, create_small_print, parse_lines

PRIZM = create_small_print("2023 PANINI - PRIZM FOOTBALL")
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


@pytest.mark.parametrize("printed", ["2023/2024", "10/5/65", "3 of 20", "99/25"])
def test_dates_and_checklist_numbers_are_not_print_runs(printed):
    assert parse_lines(back=[create_line(printed), *PRIZM]).print_run.value is None
