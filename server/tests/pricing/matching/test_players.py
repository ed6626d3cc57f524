"""Whether a title names the card's player."""

from dataclasses import replace

import pytest

from flipstack.pricing.matching import CompGrade, ExclusionReason
from tests.pricing.matching.support import GRIFFEY, MCDAVID, MORANT, get_verdict


@pytest.mark.parametrize(
    ("player", "spelling"),
    [
        ("Nikola Jokić", "NIKOLA JOKIC"),
        ("Martin Odegaard", "Martin Ødegaard"),
        ("Ja'Marr Chase", "JaMarr Chase"),
        ("C.J. Stroud", "CJ Stroud"),
        ("CJ Stroud", "C.J. Stroud"),
        ("C.J. Stroud", "C. J. Stroud"),
        ("C. J. Stroud", "CJ Stroud"),
        ("Jayson Tatum", "Jason Tatum"),
        ("Fernando Tatis Jr.", "Fernando Tatís"),
        ("Stephen Curry", "Steph Curry"),
        ("Shai Gilgeous-Alexander", "Shai Gilgeous Alexander"),
        ("Shai Gilgeous-Alexander", "SGA"),
        ("Shaquille O'Neal", "Shaq"),
        ("Amon-Ra St. Brown", "Amon Ra St Brown"),
        ("Derrick Rose", "Rose, Derrick"),
        ("Tiger Woods", "Tiger Woods"),
        ("Jalen Green", "Jalen Green"),
        ("Vida Blue", "Vida Blue"),
        ("Ryan Leaf", "Ryan Leaf"),
        ("Chase Young", "Chase Young"),
        ("Mike Read", "Mike Read"),
    ],
)
def test_matches_spellings_of_player_name(player, spelling):
    card = replace(MORANT, player=player)

    assert get_verdict(f"2019 Panini Prizm {spelling} RC", card) is CompGrade.RAW


@pytest.mark.parametrize(
    "title",
    [
        "1989 Upper Deck Randy Johnson #25",
        "1989 Upper Deck Craig Griffey",
        "1989 Upper Deck Ken Griffey Sr.",
    ],
)
def test_excludes_other_player(title):
    assert get_verdict(title, GRIFFEY) is ExclusionReason.OTHER_PLAYER


@pytest.mark.parametrize(
    ("player", "spelling"),
    [
        ("Wayne Gretzky", "Wayne Gretsky"),
        ("Shaquille O'Neal", "Shaquille O Neal"),
        ("Leo De Vries", "Leo DeVries"),
    ],
)
def test_matches_misspelt_surname_beside_first_name_and_number(player, spelling):
    card = replace(MORANT, player=player)

    assert get_verdict(f"2019 Prizm {spelling} #249", card) is CompGrade.RAW


@pytest.mark.parametrize("title", ["2015 Upper Deck Connor McDavd", "2015 Upper Deck McDavd #201"])
def test_excludes_misspelt_surname_without_first_name_and_number(title):
    assert get_verdict(title, MCDAVID) is ExclusionReason.OTHER_PLAYER


def test_short_given_names_one_letter_apart_are_two_players():
    card = replace(MORANT, player="Jalen McDaniels")

    assert get_verdict("2019 Prizm Jaden McDaniels", card) is ExclusionReason.OTHER_PLAYER


@pytest.mark.parametrize(
    ("player", "other_player"),
    [
        ("Ken Griffey Jr.", "Ken Griffey Sr"),
        ("LeBron James", "Bronny James"),
        ("Bronny James", "LeBron James"),
        ("Peyton Manning", "Eli Manning"),
    ],
)
def test_excludes_other_player_with_same_surname_and_number(player, other_player):
    card = replace(MORANT, player=player)

    assert get_verdict(f"2019 Prizm {other_player} #249", card) is ExclusionReason.OTHER_PLAYER


@pytest.mark.parametrize("name", ["Luca Doncic", "Dallas Doncic", "Wunderkind Doncic"])
def test_word_before_surname_need_not_be_first_name_beside_card_number(name):
    card = replace(MORANT, player="Luka Doncic")

    assert get_verdict(f"2019 Prizm {name} #249", card) is CompGrade.RAW
