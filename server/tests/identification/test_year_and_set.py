import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from tests.identification.card_text import (
    create_line,
    create_small_print,
    create_statistics,
    parse_lines,
)

TOPPS_COPYRIGHT = "© 2021 THE TOPPS COMPANY, INC. ALL RIGHTS RESERVED."


@pytest.mark.parametrize(
    ("product_line", "expected"),
    [
        ("2023-24 PANINI - PRIZM BASKETBALL", (2023, "Panini Prizm")),
        ("2022 PANINI – DONRUSS OPTIC FO0TBALL", (2022, "Donruss Optic")),
        ("2021-22 UPPER DECK SERIES 1 HOCKEY", (2021, "Upper Deck")),
        ("2019-20 SPAUTHENTIC HOCKEY", (2019, "SP Authentic")),
        ("2023 APEX GRIDIRON FOOTBALL", (2023, "Apex Gridiron")),
    ],
)
def test_product_line_gives_the_year_and_set(product_line, expected):
    result = parse_lines(back=create_small_print(product_line, "© 2024 Apex Trading Cards, Inc."))

    assert (result.year.value, result.set_name.value) == expected


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("TOPPS IS A REGISTERED TRADEMARK", "Topps"),
        ("TOPPS AND TOPPS CHROME ARE REGISTERED TRADEMARKS", "Topps Chrome"),
        ("TOPPS AND STADIUM CLUB ARE REGISTERED TRADEMARKS", "Topps Stadium Club"),
        ("TOPPS AND BOWMAN ARE REGISTERED TRADEMARKS", "Bowman"),
        ("TOPPS, BOWMAN AND BOWMAN CHROME ARE REGISTERED TRADEMARKS", "Bowman Chrome"),
        ("TOPPS AND BOWMAN'S BEST ARE REGISTERED TRADEMARKS", "Bowman's Best"),
    ],
)
def test_trademark_statement_names_the_set(statement, expected):
    back = create_small_print(TOPPS_COPYRIGHT, statement)

    assert parse_lines(back=back).set_name.value == expected


def test_front_logo_names_the_set():
    result = parse_lines([create_line("HERITACE")], create_small_print(TOPPS_COPYRIGHT))

    assert result.set_name.value == "Topps Heritage"


def test_number_prefix_names_an_update_set():
    back = [create_line("US175", 0.08, 0.06), *create_small_print(TOPPS_COPYRIGHT)]

    assert parse_lines(back=back).set_name.value == "Topps Update"


def test_modern_manufacturer_alone_is_an_uncertain_set():
    set_name = parse_lines(back=create_small_print("© 2019 Panini America, Inc.")).set_name

    assert (set_name.value, set_name.confidence < MIN_CONFIDENCE) == ("Panini", True)


def test_unknown_brand_is_taken_from_the_copyright_line():
    back = create_small_print("© 2019 Nimbus Trading Cards, Inc.")

    assert parse_lines(back=back).set_name.value == "Nimbus"


def test_split_season_is_dated_by_its_statistics_not_its_copyright():
    back = [*create_statistics("2018-19", "2019-20"), *create_small_print(TOPPS_COPYRIGHT, "NHL")]

    assert parse_lines(back=back).year.value == 2020


def test_donruss_is_dated_the_year_after_leafs_copyright():
    back = [*create_statistics("1988", "1989"), *create_small_print("© 1989 LEAF, INC.", "MLB")]

    result = parse_lines(back=back)

    assert (result.year.value, result.set_name.value) == (1990, "Donruss")


def test_vintage_card_without_a_copyright_year_has_an_uncertain_year():
    back = [*create_statistics("1965", "1966"), *create_small_print("©T.C.G. PRTD. IN U.S.A.")]

    year = parse_lines(back=back).year

    assert (year.value, year.confidence < MIN_CONFIDENCE) == (1967, True)


def test_future_year_is_not_read():
    assert parse_lines(back=create_small_print("© 2099 Topps Company, Inc.")).year.value is None
