"""Whether a title names the card's player, year, set and number."""

from dataclasses import replace

import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import get_verdict

MORANT = CardIdentity("Ja Morant", 2019, "Panini Prizm", "249", sport="basketball")
TROUT = CardIdentity("Mike Trout", 2011, "Topps Update", "US175", sport="baseball")
GRIFFEY = CardIdentity("Ken Griffey Jr.", 1989, "Upper Deck", "1", sport="baseball")
MCDAVID = CardIdentity("Connor McDavid", 2015, "Upper Deck", "201", sport="hockey")
HERBERT = CardIdentity("Justin Herbert", 2020, "Donruss Optic", "153", sport="football")
JORDAN = CardIdentity("Michael Jordan", 1986, "Fleer", "57", sport="basketball")
WITT = CardIdentity("Bobby Witt Jr.", 2020, "Bowman Chrome Prospects", "BCP-25")
DOWNTOWN = CardIdentity("Josh Allen", 2021, "Panini Donruss Downtown", "DT-7")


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
    "season", ["2019", "2019-20", "2019/20", "2019-2020", "2019 20", "19-20", "19/20"]
)
def test_reads_season_as_its_first_year(season):
    assert get_verdict(f"Ja Morant {season} Panini Prizm RC", MORANT) is CompGrade.RAW


@pytest.mark.parametrize("season", ["2021", "2018", "2018-19", "20-21", "2020/2021"])
def test_excludes_other_year(season):
    assert get_verdict(f"{season} Prizm Ja Morant #249", MORANT) is ExclusionReason.OTHER_YEAR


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


def test_accepts_seasons_second_year_beside_card_number():
    assert get_verdict("2020 Prizm Ja Morant #249", MORANT) is CompGrade.RAW


def test_seasons_second_year_alone_is_other_year():
    assert get_verdict("2020 Prizm Ja Morant", MORANT) is ExclusionReason.OTHER_YEAR


def test_reads_two_digit_year_before_brand():
    assert get_verdict("'89 Upper Deck Ken Griffey Jr Star Rookie", GRIFFEY) is CompGrade.RAW


def test_ignores_year_of_award():
    assert get_verdict("Mike Trout 2014 MVP 2011 Topps Update RC", TROUT) is CompGrade.RAW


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


def test_reads_two_digit_year_before_chromium_product():
    assert get_verdict("20 Optic Justin Herbert Rated Rookie", HERBERT) is CompGrade.RAW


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
