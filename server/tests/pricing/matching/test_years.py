"""Whether a title names the card's year."""

import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import GRIFFEY, HERBERT, JORDAN, MORANT, TROUT, get_verdict


@pytest.mark.parametrize(
    "season", ["2019", "2019-20", "2019/20", "2019-2020", "2019 20", "19-20", "19/20"]
)
def test_reads_season_as_its_first_year(season):
    assert get_verdict(f"Ja Morant {season} Panini Prizm RC", MORANT) is CompGrade.RAW


@pytest.mark.parametrize("season", ["2021", "2018", "2018-19", "20-21", "2020/2021"])
def test_excludes_other_year(season):
    assert get_verdict(f"{season} Prizm Ja Morant #249", MORANT) is ExclusionReason.OTHER_YEAR


def test_accepts_seasons_second_year_beside_card_number():
    assert get_verdict("2020 Prizm Ja Morant #249", MORANT) is CompGrade.RAW


def test_seasons_second_year_alone_is_other_year():
    assert get_verdict("2020 Prizm Ja Morant", MORANT) is ExclusionReason.OTHER_YEAR


def test_reads_two_digit_year_before_brand():
    assert get_verdict("'89 Upper Deck Ken Griffey Jr Star Rookie", GRIFFEY) is CompGrade.RAW


def test_ignores_year_of_award():
    assert get_verdict("Mike Trout 2014 MVP 2011 Topps Update RC", TROUT) is CompGrade.RAW


def test_reads_two_digit_year_before_chromium_product():
    assert get_verdict("20 Optic Justin Herbert Rated Rookie", HERBERT) is CompGrade.RAW


def test_excludes_previous_years_card_that_mentions_cards_year():
    card = CardIdentity("Mike Trout", 2020, "Topps", "1")

    assert get_verdict("2019 Topps Mike Trout #1 2020 Angels", card) is ExclusionReason.OTHER_YEAR


def test_throwback_designs_year_may_precede_cards_year():
    card = CardIdentity("Mike Trout", 2024, "Topps", "89B-1")

    assert get_verdict("1989 Design 2024 Topps Mike Trout #89B-1", card) is CompGrade.RAW


def test_excludes_reissue_in_later_set():
    assert get_verdict("1986 Fleer Jordan #57 1996 Fleer", JORDAN) is ExclusionReason.OTHER_YEAR


def test_later_year_without_product_is_not_reissue():
    assert get_verdict("1986 Fleer Jordan #57 HOF 2009", JORDAN) is CompGrade.RAW


def test_seasons_second_year_before_product_is_not_reissue():
    assert get_verdict("2019 2020 Panini Prizm Ja Morant #249", MORANT) is CompGrade.RAW
