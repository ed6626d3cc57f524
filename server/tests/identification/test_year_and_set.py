import pytest

from flipstack.cards.states import MIN_CONFIDENCE
from tests.identification.card_text import (
    create_line,
    create_small_print,
    create_statistics,
    parse_lines,
)

TOPPS_COPYRIGHT = "© 2021 THE TOPPS COMPANY, INC. ALL RIGHTS RESERVED."
VINTAGE_SMALL_PRINT = create_small_print("©T.C.G. PRTD. IN U.S.A.")


@pytest.mark.parametrize(
    ("product_line", "expected"),
    [
        ("2023-24 PANINI - PRIZM BASKETBALL", (2023, "Panini Prizm")),
        ("2022 PANINI – DONRUSS OPTIC FO0TBALL", (2022, "Donruss Optic")),
        ("2021-22 UPPER DECK SERIES 1 HOCKEY", (2021, "Upper Deck")),
        ("2019-20 SPAUTHENTIC HOCKEY", (2019, "SP Authentic")),
        ("2021-22 MVP HOCKEY", (2021, "Upper Deck MVP")),
        ("2021 PANINI - MOSAIC FOOTSALL", (2021, "Panini Mosaic")),
        ("2019-20 PANINI - HOOPS BASKETBALL © 2020 Panini America, Inc.", (2019, "Hoops")),
        ("© 2021 Panini America, Inc. 2020 PANINI - SELECT FOOTBALL", (2020, "Panini Select")),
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


def test_vintage_card_without_a_copyright_year_is_dated_by_its_statistics():
    year = parse_lines(back=[*create_statistics("1965", "1966"), *VINTAGE_SMALL_PRINT]).year

    assert (year.value, year.confidence >= MIN_CONFIDENCE) == (1967, True)


def test_misread_last_season_leaves_a_vintage_year_uncertain():
    back = [*create_statistics("1964", "1965", "19b6"), *VINTAGE_SMALL_PRINT]

    assert parse_lines(back=back).year.confidence < MIN_CONFIDENCE


def test_statistics_alone_leave_a_modern_year_uncertain():
    back = [*create_statistics("1965", "1966"), *create_small_print("THE TOPPS COMPANY, INC.")]

    assert parse_lines(back=back).year.confidence < MIN_CONFIDENCE


def test_letter_in_the_copyright_year_is_read_as_an_uncertain_digit():
    year = parse_lines(back=create_small_print("© 20Z3 THE TOPPS COMPANY, INC.", "MLB")).year

    assert (year.value, year.confidence < MIN_CONFIDENCE) == (2023, True)


def test_set_printed_after_its_last_season_is_dated_the_next_year():
    small_print = create_small_print("© 2003 Fleer/SkyBox International LP", "MLB")

    assert parse_lines(back=[*create_statistics("2002", "2003"), *small_print]).year.value == 2004


def test_uefa_chrome_set_is_named_and_dated_with_confidence():
    back = create_small_print(
        TOPPS_COPYRIGHT,
        "TOPPS AND TOPPS CHROME ARE REGISTERED TRADEMARKS",
        "UEFA CHAMPIONS LEAGUE AND EUROPA LEAGUE MARKS ARE THE COPYRIGHT OF UEFA",
    )

    result = parse_lines(back=back)

    assert (result.year.value, result.set_name.value) == (
        2020,
        "Topps Chrome UEFA Club Competitions",
    )
    assert min(result.year.confidence, result.set_name.confidence) >= MIN_CONFIDENCE


@pytest.mark.parametrize(("logo", "is_confident"), [("tepps", True), ("B", False)])
def test_flagship_set_of_the_1990s_needs_its_logo(logo, is_confident):
    back = create_small_print("© 1992 THE TOPPS COMPANY, INC.", "MLB")

    set_name = parse_lines([create_line(logo)], back).set_name

    assert (set_name.confidence >= MIN_CONFIDENCE) == is_confident


def test_small_print_that_names_no_other_product_confirms_the_flagship():
    back = create_small_print(
        "Upper Deck and the card/hologram combination are trademarks",
        "©2004 The Upper Deck Company",
    )

    set_name = parse_lines(back=back).set_name

    assert (set_name.value, set_name.confidence >= MIN_CONFIDENCE) == ("Upper Deck", True)


@pytest.mark.parametrize(
    ("year", "expected"), [(1991, "Upper Deck"), (1995, "Upper Deck Collector's Choice")]
)
def test_subset_name_means_its_own_product_only_in_later_years(year, expected):
    back = create_small_print(f"©{year} The Upper Deck Company", "MLB")

    assert parse_lines([create_line("COLLECTOR'S CHOICE")], back).set_name.value == expected


def test_future_year_is_not_read():
    assert parse_lines(back=create_small_print("© 2099 Topps Company, Inc.")).year.value is None


def test_digits_of_a_product_code_are_not_a_year():
    year = parse_lines(back=create_small_print(TOPPS_COPYRIGHT, "WWW.TOPPS.COM CMP0S1992 MLB")).year

    assert (year.value, year.confidence >= MIN_CONFIDENCE) == (2021, True)


@pytest.mark.parametrize(("back_logo", "is_confident"), [("CHROME", True), ("MLB", False)])
def test_insert_needs_its_product_named_on_the_back(back_logo, is_confident):
    back = [
        create_line("RA-MV", 0.08, 0.06),
        create_line(back_logo),
        *create_small_print(TOPPS_COPYRIGHT, "TOPPS CHROME IS A REGISTERED TRADEMARK"),
    ]

    assert (parse_lines(back=back).set_name.confidence >= MIN_CONFIDENCE) == is_confident


def test_reprint_is_dated_by_its_copyright():
    back = create_small_print("1987 TOPPS BASEBALL", TOPPS_COPYRIGHT)

    assert parse_lines(back=back).year.value == 2021
