import pytest

from flipstack.cards.attributes import GradingCompany
from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.identification.interfaces import Grade
from tests.identification.card_text import create_label, create_line, parse_lines

PSA_RIGHT_COLUMN = ["#US27", "GEM MT", "10", "81234567"]


def test_label_gives_the_identity():
    label = create_label(["2021 TOPPS CHROME UPDT.", "MATEO VARGAS"], PSA_RIGHT_COLUMN)

    values = [reading.value for reading in parse_lines(label).identity]

    assert values == ["Mateo Vargas", 2021, "Topps Chrome Update", "US27"]


def test_label_gives_the_grade():
    label = create_label(["2021 TOPPS", "MATEO VARGAS"], PSA_RIGHT_COLUMN)

    assert parse_lines(label).grade == Grade(GradingCompany.PSA, 10, "81234567", 0.97)


def test_variety_row_is_the_parallel_without_its_subset():
    label = create_label(["2021 OPTIC", "COLE BRANDT", "RATED ROOKIE-HOLO"], PSA_RIGHT_COLUMN)

    assert parse_lines(label).parallel.value == "Holo"


def test_label_with_the_number_before_the_player():
    label = create_label(
        ["2021 TOPPS CHROME", "REFRACTORS", "#27 MATEO VARGAS"], ["9.5", "GEM MINT", "0012345678"]
    )

    result = parse_lines([*label, create_line("BECKETT", y=-0.6)])

    assert (result.player.value, result.parallel.value) == ("Mateo Vargas", "Refractor")
    assert (result.grade.company, result.grade.value) == (GradingCompany.BGS, 9.5)


def test_unsupported_grader_needs_review():
    label = create_label(["2021 TOPPS", "MATEO VARGAS"], PSA_RIGHT_COLUMN)

    result = parse_lines([*label, create_line("HGA", y=-0.6)])

    assert (result.grade.company, result.confidence < MIN_CONFIDENCE) == (None, True)


def test_year_on_an_ungraded_card_is_not_a_label():
    assert parse_lines([create_line("1993 DRAFT PICK"), create_line("#1", y=0.54)]).grade is None


@pytest.mark.parametrize(
    ("cert_number", "expected"),
    [("0012345678", GradingCompany.BGS), ("1234567", GradingCompany.SGC), ("1412345678", None)],
)
def test_certificate_number_names_the_company_when_its_logo_is_unread(cert_number, expected):
    label = create_label(["2021 TOPPS", "#27 MATEO VARGAS"], ["9", "MINT", cert_number])

    assert parse_lines(label).grade.company == expected


def test_abbreviations_after_the_name_are_not_part_of_it():
    label = create_label(["2020-21 UPPER DECK", "#201 ELIAS NYSTROM YG RC"], ["9", "MINT"])

    assert parse_lines(label).player.value == "Elias Nystrom"


def test_chrome_variety_belongs_to_the_set():
    label = create_label(["2021 BOWMAN", "MATEO VARGAS", "CHROME-REFRACTOR"], PSA_RIGHT_COLUMN)

    result = parse_lines(label)

    assert (result.set_name.value, result.parallel.value) == ("Bowman Chrome", "Refractor")


def test_abbreviation_with_a_slash_is_expanded():
    label = create_label(["2023-24 SELECT P/L", "NADIA KESSLER"], PSA_RIGHT_COLUMN)

    assert parse_lines(label).set_name.value == "Panini Select Premier League"


def test_label_without_a_variety_needs_review_when_the_card_is_marked():
    label = create_label(["2021 TOPPS CHROME", "MATEO VARGAS"], PSA_RIGHT_COLUMN)

    parallel = parse_lines(label, [create_line("REFRACTOR")]).parallel

    assert (parallel.confidence < MIN_CONFIDENCE, parallel.alternatives) == (True, ("Refractor",))
