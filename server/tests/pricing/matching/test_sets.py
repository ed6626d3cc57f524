"""Whether a title names the card's set."""

from dataclasses import replace

import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import (
    DOWNTOWN,
    GRIFFEY,
    HERBERT,
    JORDAN,
    MCDAVID,
    MORANT,
    TROUT,
    WITT,
    get_verdict,
)


def test_matches_title_without_product_line_when_number_and_parallel_agree():
    card = replace(HERBERT, parallel="Purple Shock")

    assert get_verdict("2020 Donruss Justin Herbert #153 Purple Shock", card) is CompGrade.RAW


def test_plain_color_does_not_imply_product_line():
    card = replace(HERBERT, parallel="Red")

    assert get_verdict("2020 Donruss Justin Herbert #153 Red", card) is ExclusionReason.OTHER_SET


def test_refractor_implies_chrome():
    card = replace(WITT, parallel="Refractor")

    assert get_verdict("2020 Bowman Bobby Witt Jr 1st Refractor", card) is CompGrade.RAW


def test_excludes_manufacturers_own_set_with_same_number():
    card = CardIdentity("Wayne Gretzky", 1979, "O-Pee-Chee", "18")

    assert get_verdict("1979 Topps Wayne Gretzky #18", card) is ExclusionReason.OTHER_SET


@pytest.mark.parametrize(
    ("competition", "expected_verdict"),
    [("Champions League", CompGrade.RAW), ("Bundesliga", ExclusionReason.OTHER_SET)],
)
def test_title_without_number_needs_cards_competition(competition, expected_verdict):
    card = CardIdentity("Erling Haaland", 2019, "Topps Chrome UEFA", "74", sport="soccer")

    assert get_verdict(f"2019 Topps Chrome {competition} Erling Haaland", card) is expected_verdict


@pytest.mark.parametrize(
    ("title", "card"),
    [
        ("2019 Prism Ja Morant #249", MORANT),
        ("2019 Panini Prizm Ja Morant #249 Flawless condition", MORANT),
        ("2011 Topps Mike Trout #US175", TROUT),
        ("2011 Topps Update Series Mike Trout", TROUT),
        ("2015-16 UD Series One Connor McDavid YG", MCDAVID),
        ("2015-16 Young Guns Connor McDavid", MCDAVID),
        ("2020 Panini Optic Justin Herbert Rated Rookie", HERBERT),
        ("2020 Bowman Bobby Witt Jr 1st BCP25", WITT),
        ("2020 Bowman Chrome Bobby Witt Jr 1st Prospect", WITT),
        ("2021 Donruss Josh Allen Downtown! SSP Case Hit", DOWNTOWN),
        ("2011 Topps Update Mike Trout US175", replace(TROUT, set_name="Topps")),
        ("2020 Donruss Optic Justin Herbert #153", replace(HERBERT, set_name="Optic")),
        ("2020 Bowman Sapphire Bobby Witt", replace(WITT, set_name="Bowman Chrome Sapphire")),
        ("1986 Fleer Ultra Michael Jordan", replace(JORDAN, set_name="Ultra")),
        ("1986 Ultra Michael Jordan #57", replace(JORDAN, set_name="Fleer Ultra")),
        ("1993 Upper Deck SP Foil Ken Griffey #1", replace(GRIFFEY, year=1993, set_name="SP")),
    ],
)
def test_matches_spellings_of_set(title, card):
    assert get_verdict(title, card) is CompGrade.RAW


@pytest.mark.parametrize(
    ("title", "card"),
    [
        ("2019 Panini Prizm Draft Picks Ja Morant", MORANT),
        ("2019 Panini Mosaic Ja Morant Prizm RC", MORANT),
        ("2011 Topps Chrome Update Mike Trout #US175", TROUT),
        ("2011 Bowman Mike Trout #175", TROUT),
        ("1989 Donruss Ken Griffey Jr #1", GRIFFEY),
        ("2015-16 Upper Deck MVP Connor McDavid", MCDAVID),
        ("2015-16 O-Pee-Chee Connor McDavid #201", MCDAVID),
        ("2020 Donruss Justin Herbert Rated Rookie #153", HERBERT),
        ("2020 Contenders Optic Justin Herbert #153", HERBERT),
        ("1986 Fleer Sticker Michael Jordan", JORDAN),
        ("1986 Fleer Baseball Michael Jordan", JORDAN),
        ("2020 Bowman Chrome Sapphire Bobby Witt Jr #BCP-25", WITT),
    ],
)
def test_excludes_other_set(title, card):
    assert get_verdict(title, card) is ExclusionReason.OTHER_SET


def test_matches_brand_in_no_vocabulary():
    card = CardIdentity("Dario Venn", 2024, "Apex Chrome", "12")

    assert get_verdict("2024 Apex Chrome Dario Venn #12 RC", card) is CompGrade.RAW


@pytest.mark.parametrize("set_name", ["Topps Chrome", "Summitry Chrome", "Apex"])
def test_excludes_other_set_for_brand_in_no_vocabulary(set_name):
    card = CardIdentity("Dario Venn", 2024, "Apex Chrome", "AC-12")

    assert get_verdict(f"2024 {set_name} Dario Venn #AC-12", card) is ExclusionReason.OTHER_SET


@pytest.mark.parametrize(
    ("description", "expected_verdict"), [("1st", CompGrade.RAW), ("", ExclusionReason.OTHER_SET)]
)
def test_only_first_bowman_may_omit_draft(description, expected_verdict):
    card = CardIdentity("Sam Ortega", 2021, "Bowman Draft Chrome", "BDC-40")

    assert get_verdict(f"2021 Bowman Chrome Sam Ortega {description}", card) is expected_verdict


def test_first_does_not_imply_draft_for_other_brand():
    card = CardIdentity("Sam Ortega", 2021, "Panini Prizm Draft Picks", "40")

    assert get_verdict("2021 Prizm Sam Ortega 1st Round", card) is ExclusionReason.OTHER_SET


def test_title_with_insert_and_number_may_omit_product_line():
    card = CardIdentity("Sam Ortega", 2022, "Panini Absolute Kaboom", "14")

    assert get_verdict("2022 Panini Kaboom Sam Ortega #14", card) is CompGrade.RAW


def test_insert_does_not_imply_chromium_product_line():
    card = CardIdentity("Sam Ortega", 2022, "Donruss Optic Downtown", "14")

    assert get_verdict("2022 Donruss Downtown Sam Ortega #14", card) is ExclusionReason.OTHER_SET


def test_product_line_is_read_with_the_brand_before_it():
    card = CardIdentity("Sam Ortega", 2004, "Topps Chrome", "190")

    assert get_verdict("2004 Topps Chrome Draft Picks Sam Ortega #190", card) is CompGrade.RAW
