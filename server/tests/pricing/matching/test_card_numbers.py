"""Whether a title names the card's number, insert or subset."""

from dataclasses import replace

import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import DOWNTOWN, GRIFFEY, MCDAVID, MORANT, TROUT, get_verdict


@pytest.mark.parametrize(
    "number", ["#US175", "# US175", "#US-175", "US 175", "#US 175", "us175", "#175", "No. 175"]
)
def test_matches_spellings_of_card_number(number):
    assert get_verdict(f"Topps Update Mike Trout {number} Millville", TROUT) is CompGrade.RAW


@pytest.mark.parametrize(
    ("title", "card"),
    [
        ("2019 Prizm Ja Morant #24", MORANT),
        ("2019 Prizm 11 Ja Morant RC", MORANT),
        ("2019 Prizm Emergent Ja Morant", MORANT),
        ("2011 Topps Update Mike Trout US17", TROUT),
        ("2015-16 Upper Deck Young Guns Checklist Connor McDavid", MCDAVID),
        ("2021 Donruss Josh Allen Bills", DOWNTOWN),
    ],
)
def test_excludes_other_card_of_same_set(title, card):
    assert get_verdict(title, card) is ExclusionReason.OTHER_CARD


def test_matches_unmarked_number_before_name():
    assert get_verdict("Upper Deck 1 Ken Griffey Jr", GRIFFEY) is CompGrade.RAW


def test_title_that_names_subset_may_hold_unknown_words():
    assert (
        get_verdict("2015-16 Upper Deck Young Guns Connor McDavid McJesus", MCDAVID)
        is CompGrade.RAW
    )


@pytest.mark.parametrize("rank", ["#2 Overall Pick", "Pick #2", "#1 Prospect"])
def test_rank_is_not_card_number(rank):
    assert get_verdict(f"2019 Prizm Ja Morant RC {rank}", MORANT) is CompGrade.RAW


@pytest.mark.parametrize(
    "title", ["Ja Morant Panini Prizm Rookie", "2019 Panini Prizm Ja Morant Skywalkers"]
)
def test_title_without_number_needs_year_and_no_unknown_name(title):
    assert get_verdict(title, MORANT) is ExclusionReason.UNCLEAR


def test_card_without_number_ignores_number_in_title():
    card = replace(MORANT, card_number=None)

    assert get_verdict("2019 Prizm Ja Morant #249", card) is CompGrade.RAW


@pytest.mark.parametrize(
    ("description", "expected_verdict"),
    [("NBA Debut", CompGrade.RAW), ("#270", CompGrade.RAW), ("RC", ExclusionReason.OTHER_CARD)],
)
def test_subset_card_needs_its_subset_or_number(description, expected_verdict):
    card = CardIdentity("Sam Ortega", 2021, "Panini Mosaic NBA Debut", "270")

    assert get_verdict(f"2021 Panini Mosaic Sam Ortega {description}", card) is expected_verdict


@pytest.mark.parametrize("code", ["Cert #70112233", "#4471", "#K2290"])
def test_stock_code_is_not_card_number(code):
    assert get_verdict(f"2019 Prizm Ja Morant RC {code}", MORANT) is CompGrade.RAW


@pytest.mark.parametrize("words", ["Murray State", "Dribbling", "2020 Rookie of the Year"])
def test_title_without_number_may_describe_player_and_photo(words):
    assert get_verdict(f"2019 Prizm Ja Morant RC {words}", MORANT) is CompGrade.RAW
