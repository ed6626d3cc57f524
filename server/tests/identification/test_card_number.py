import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from tests.identification.card_text import create_line, create_statistics, parse_lines


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("214", "214"),
        ("No. 27", "27"),
        ("#US175", "US175"),
        ("No. RS-MV", "RS-MV"),
        ("BCP-71", "BCP-71"),
        ("44T", "44T"),
        ("7 of 20", "7"),
        ("RA-MV0", "RA-MVO"),
    ],
)
def test_number_in_a_corner_is_read(printed, expected):
    number = parse_lines(back=[create_line(printed, 0.08, 0.06)]).card_number

    assert (number.value, number.confidence >= MIN_CONFIDENCE) == (expected, True)


@pytest.mark.parametrize("printed", ["3B", "2023", "07/99", "ALL-STAR", "WT 210", "OF 22"])
def test_other_text_in_a_corner_is_not_a_number(printed):
    assert parse_lines(back=[create_line(printed, 0.08, 0.06)]).card_number.value is None


def test_statistics_are_not_numbers():
    assert parse_lines(back=create_statistics("2021", "2022")).card_number.value is None


def test_corner_number_outranks_a_large_jersey_number():
    back = [create_line("23", height=0.2), create_line("114", 0.65, 0.95, height=0.025)]

    assert parse_lines([create_line("23", height=0.2)], back).card_number.value == "114"


def test_separate_label_marks_the_number_below_it():
    back = [create_line("No.", y=0.3), create_line("54", y=0.335), create_line("12", 0.1, 0.9)]

    assert parse_lines(back=back).card_number.value == "54"


def test_two_corner_numbers_are_uncertain():
    back = [create_line("31", 0.08, 0.06), create_line("18", 0.63, 0.06)]

    assert parse_lines(back=back).card_number.confidence < MIN_CONFIDENCE


def test_single_digit_centred_at_the_top_is_confident():
    number = parse_lines(back=[create_line("7", 0.355, 0.06)]).card_number

    assert (number.value, number.confidence >= MIN_CONFIDENCE) == ("7", True)


def test_tiny_production_code_leaves_the_number_confident():
    back = [create_line("31", 0.08, 0.06), create_line("408", 0.66, 0.04, height=0.01)]

    number = parse_lines(back=back).card_number

    assert (number.value, number.confidence >= MIN_CONFIDENCE) == ("31", True)
