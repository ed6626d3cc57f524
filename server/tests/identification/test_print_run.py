import pytest

from tests.identification.card_text import create_line, create_small_print, parse_lines

PRIZM = create_small_print("2023 PANINI - PRIZM FOOTBALL")


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("07/99", 99),
        ("/199", 199),
        ("07 OF 99", 99),
        ("112 of 500", 500),
        ("No. 05/10", 10),
        ("1,234/5,000", 5000),
        ("ONE OF ONE", 1),
    ],
)
def test_serial_number_gives_the_print_run(printed, expected):
    assert parse_lines(back=[create_line(printed), *PRIZM]).print_run.value == expected


@pytest.mark.parametrize(("height", "expected"), [(0.05, 50), (0.02, None)])
def test_slash_read_as_a_digit_is_restored_only_in_a_large_stamp(height, expected):
    back = [create_line("07150", height=height), *PRIZM]

    assert parse_lines(back=back).print_run.value == expected


@pytest.mark.parametrize(
    "printed", ["2023/2024", "10/5/65", "3 of 20", "99/25", "23/24", "12 of 20", "50/50 CLUB"]
)
def test_dates_and_checklist_numbers_are_not_print_runs(printed):
    assert parse_lines(back=[create_line(printed), *PRIZM]).print_run.value is None
