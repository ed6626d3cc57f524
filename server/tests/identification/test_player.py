import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from tests.identification.card_text import create_line, parse_lines


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("MATEO VARGAS", "Mateo Vargas"),
        ("MATEO VARGAS JR.", "Mateo Vargas Jr."),
        ("MATEO VARGAS • SS", "Mateo Vargas"),
        ("MATEO VARGAS-1B", "Mateo Vargas"),
        ("MATEO VARGAS SHORTSTOP", "Mateo Vargas"),
        ("MATEOVARGAS", "Mateo Vargas"),
        ("MATE0 VARGAS", "Mateo Vargas"),
        ("MATEO LUIS VARGAS", "Mateo Vargas"),
        ("TOMÁS DE LA RUA", "Tomás De La Rua"),
        ("C.J. MCPENROSE", "C.J. McPenrose"),
        ("BRANDON O'KESSLER", "Brandon O'Kessler"),
        ("DALLAS WHITLOCK", "Dallas Whitlock"),
    ],
)
def test_name_is_cleaned_and_capitalised(printed, expected):
    result = parse_lines([create_line(printed)], [create_line(printed)])

    assert result.player.value == expected


def test_name_on_two_lines_is_joined():
    back = [create_line("COLE", y=0.1), create_line("BRANDT", y=0.14, height=0.045)]

    assert parse_lines(back=back).player.value == "Cole Brandt"


def test_name_outranks_a_larger_team_and_insert_title():
    lines = [
        create_line("SEATTLE MARINERS", y=0.1, height=0.07),
        create_line("MOON SHOTS", y=0.4, height=0.09),
        create_line("DEREK SATO", y=0.8),
    ]

    assert parse_lines(lines, lines).player.value == "Derek Sato"


def test_biography_decides_between_two_spellings():
    front = [create_line("OWEN TREMBLAKEE", height=0.05)]
    back = [
        create_line("OWEN TREMBLAKE", y=0.1),
        create_line("Tremblake has not missed a game in four seasons."),
    ]

    assert parse_lines(front, back).player.value == "Owen Tremblake"


def test_name_cut_by_glare_is_taken_from_the_other_side():
    result = parse_lines([create_line("ISAIAH PENROSE")], [create_line("SAIAH PENROSE")])

    assert result.player.value == "Isaiah Penrose"


def test_two_equal_names_are_uncertain_and_both_offered():
    lines = [create_line("COLE BRANDT", y=0.2), create_line("DEREK SATO", y=0.7)]

    player = parse_lines(lines, lines).player

    assert player.confidence < MIN_CONFIDENCE
    assert {player.value, *player.alternatives} == {"Cole Brandt", "Derek Sato"}


def test_position_below_a_surname_is_not_joined_to_it():
    back = [create_line("JAMES", y=0.1), create_line("Guard-Forward", y=0.135)]

    assert parse_lines(back=back).player.value != "James Guard"


def test_name_inside_the_biography_is_not_a_candidate():
    back = [
        create_line("in the footsteps of the great centers", y=0.5),
        create_line("(2017-18), Derek Sato (2016-17)", y=0.53),
    ]

    assert parse_lines(back=back).player.value is None


def test_space_lost_after_an_abbreviation_is_restored():
    assert parse_lines([create_line("OWEN ST.CLAIR")]).player.value == "Owen St. Clair"


def test_cut_name_that_happens_to_be_a_given_name_loses_to_the_whole_one():
    result = parse_lines([create_line("OMAR VARGAS")], [create_line("NOMAR VARGAS")])

    assert result.player.value == "Nomar Vargas"
