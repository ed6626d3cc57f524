"""Grades, and listings that are not one undamaged copy of the card."""

import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import get_verdict

CARD = CardIdentity("Joe Burrow", 2020, "Panini Prizm", "307")
TITLE = "2020 Panini Prizm Joe Burrow #307 RC"


def classify_listing(title, card=CARD):
    return get_verdict(title, card)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("PSA 10", CompGrade.G10),
        ("PSA10", CompGrade.G10),
        ("PSA-10 Gem Mint", CompGrade.G10),
        ("PSA GEM MT 10", CompGrade.G10),
        ("PSA Graded 10 Pop 9", CompGrade.G10),
        ("Gem Mint 10 PSA", CompGrade.G10),
        ("PSA 💎 10", CompGrade.G10),
        ("PSA 🔟", CompGrade.G10),
        ("PSA 10 St. Cloud", CompGrade.G10),
        ("PSA 10 MVP?", CompGrade.G10),
        ("PSA 10 Gem Mint Rookie Card Future MVP?", CompGrade.G10),
        ("PSA 10 BGS SGC", CompGrade.G10),
        ("PSA 10 MBA Gold Diamond", CompGrade.G10),
        ("PSA 9 MINT", CompGrade.G9),
        ("psa 9.0", CompGrade.G9),
        ("PSA 9 St. Louis", CompGrade.G9),
        ("PSA 9 St Louis", CompGrade.G9),
        ("PSA 9 looks like a 10", CompGrade.G9),
        ("PSA 8", ExclusionReason.OTHER_GRADE),
        ("PSA 8.5", ExclusionReason.OTHER_GRADE),
        ("PSA 1", ExclusionReason.OTHER_GRADE),
        ("PSA 9 (OC)", ExclusionReason.OTHER_GRADE),
        ("PSA 9 (ST)", ExclusionReason.OTHER_GRADE),
        ("PSA 9 ST Bengals", ExclusionReason.OTHER_GRADE),
        ("PSA Authentic", ExclusionReason.OTHER_GRADE),
        ("BGS 9.5", ExclusionReason.OTHER_GRADER),
        ("Beckett 9", ExclusionReason.OTHER_GRADER),
        ("CGC Pristine 10", ExclusionReason.OTHER_GRADER),
        ("TAG 10", ExclusionReason.OTHER_GRADER),
        ("SGC 10 PSA 10?", ExclusionReason.OTHER_GRADER),
        ("SGC 10 = PSA 10", ExclusionReason.OTHER_GRADER),
        ("SGC 96", ExclusionReason.OTHER_GRADER),
        ("QRS 9", ExclusionReason.OTHER_GRADER),
        ("Graded", ExclusionReason.OTHER_GRADER),
        ("9.5", ExclusionReason.OTHER_GRADER),
        ("Gem Mint 10", ExclusionReason.OTHER_GRADER),
    ],
)
def test_reads_grade(text, expected):
    assert classify_listing(f"{TITLE} {text}") is expected


@pytest.mark.parametrize(
    "text",
    [
        "PSA 10?",
        "PSA 10 ??",
        "PSA 9/10",
        "PSA ready",
        "PSA 10 candidate",
        "PSA 10 contender",
        "Possible PSA 10",
        "(possible PSA 10)",
        "ready for PSA",
        "Raw PSA 10 quality",
        "not graded",
        "should be graded",
        "Gem Mint",
        "MNT",
    ],
)
def test_guess_at_grade_is_raw(text):
    assert classify_listing(f"{TITLE} {text}") is CompGrade.RAW


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        (f"{TITLE} Lot of 3", ExclusionReason.LOT),
        (f"(4) {TITLE}", ExclusionReason.LOT),
        (f"3x {TITLE}", ExclusionReason.LOT),
        (f"Joe Burrow (2) {TITLE}", ExclusionReason.LOT),
        (f"{TITLE} READ", ExclusionReason.UNCLEAR),
        (f"{TITLE} Raw PSA 10", ExclusionReason.UNCLEAR),
        (f"{TITLE} x 2", ExclusionReason.LOT),
        (f"{TITLE} x2", ExclusionReason.LOT),
        (f"{TITLE} 5 cards", ExclusionReason.LOT),
        (f"{TITLE} Qty 3", ExclusionReason.LOT),
        (f"{TITLE} + Tee Higgins", ExclusionReason.LOT),
        (f"{TITLE} & Tua #339", ExclusionReason.LOT),
        (f"{TITLE} / Chase Young #383", ExclusionReason.LOT),
        (f"{TITLE} You Pick", ExclusionReason.PICK_LIST),
        (f"{TITLE} Complete Your Set", ExclusionReason.PICK_LIST),
        (f"{TITLE} Reprint", ExclusionReason.REPRINT),
        (f"{TITLE} Facsimile Auto", ExclusionReason.REPRINT),
        (f"{TITLE} Mystery Pack", ExclusionReason.SEALED_PRODUCT),
        ("2020 Panini Prizm Blaster Box Joe Burrow RC Year", ExclusionReason.SEALED_PRODUCT),
        (f"{TITLE} Digital", ExclusionReason.DIGITAL),
        (f"{TITLE} creased", ExclusionReason.DAMAGED),
        (f"{TITLE} PSA 10 cracked slab", ExclusionReason.DAMAGED),
        (f"{TITLE} Signed", ExclusionReason.AUTOGRAPH_OR_RELIC),
        (f"{TITLE} PSA/DNA 10", ExclusionReason.AUTOGRAPH_OR_RELIC),
        (f"{TITLE} Jersey Patch", ExclusionReason.AUTOGRAPH_OR_RELIC),
    ],
)
def test_names_reason_for_exclusion(title, expected):
    assert classify_listing(title) is expected


@pytest.mark.parametrize(
    "text",
    [
        "2x Pro Bowl",
        "#1 Pick",
        "#NFL",
        "(3)",
        "+ Free Shipping",
        "Set Break",
        "Pack Fresh",
        "Non Auto",
        "not a reprint",
        "no creases or stains",
        "no major scratches",
        "NM + centered",
        "lots of upside",
        "3x World Champion",
        "pulled 4/17/21",
    ],
)
def test_sellers_remark_excludes_nothing(text):
    assert classify_listing(f"{TITLE} {text}") is CompGrade.RAW


def test_autographed_card_matches_autographed_title():
    card = CardIdentity("Joe Burrow", 2020, "Panini Prizm", "307", "Rookie Autographs")

    assert classify_listing(f"{TITLE} Auto", card) is CompGrade.RAW


def test_autographed_card_excludes_unsigned_title():
    card = CardIdentity("Joe Burrow", 2020, "Panini Prizm", "307", "Rookie Autographs")

    assert classify_listing(TITLE, card) is ExclusionReason.OTHER_CARD


def test_autograph_set_is_recognised_by_card_number():
    card = CardIdentity("Sam Ortega", 2023, "Bowman Chrome", "CPA-SO")

    assert classify_listing("2023 Bowman Chrome Sam Ortega 1st Auto #CPA-SO", card) is CompGrade.RAW


def test_certified_autograph_excludes_card_signed_in_person():
    card = CardIdentity("Sam Ortega", 2023, "Bowman Chrome Autographs", "CPA-SO")

    verdict = classify_listing("2023 Bowman Chrome Sam Ortega Auto Signed In Person", card)

    assert verdict is ExclusionReason.AUTOGRAPH_OR_RELIC


@pytest.mark.parametrize(
    ("description", "expected"), [("RPA", CompGrade.RAW), ("Patch", ExclusionReason.OTHER_CARD)]
)
def test_patch_autograph_needs_only_its_autograph_named(description, expected):
    card = CardIdentity("Sam Ortega", 2023, "Panini Origins Rookie Patch Autographs", "120")

    assert classify_listing(f"2023 Origins Sam Ortega #120 {description}", card) is expected


@pytest.mark.parametrize("separator", [" ", ", "])
def test_second_player_with_card_number_is_lot(separator):
    title = f"2020 Prizm Joe Burrow #307{separator}Justin Herbert #325 PSA 10"

    assert classify_listing(title) is ExclusionReason.LOT


@pytest.mark.parametrize("conjunction", ["&", "and", "w/", "with", "plus"])
@pytest.mark.parametrize("player", ["Justin Herbert", "Tee Higgins", "Tua Tagovailoa"])
def test_second_player_after_conjunction_is_lot(conjunction, player):
    assert classify_listing(f"{TITLE} {conjunction} {player} RC") is ExclusionReason.LOT


@pytest.mark.parametrize("text", ["Bengals QB #9", "w/ Top Loader", "Sharp & Centered"])
def test_second_number_or_conjunction_without_player_is_not_lot(text):
    assert classify_listing(f"{TITLE} {text}") is CompGrade.RAW


def test_directly_joined_names_share_one_card():
    card = CardIdentity("Nolan Ryan", 1968, "Topps", "177")

    assert classify_listing("1968 Topps #177 Nolan Ryan & Jerry Koosman", card) is CompGrade.RAW


@pytest.mark.parametrize("text", ["Auto 10 PSA Authentic", "Auto 10 PSA", "Auto Gem 10 PSA Auth"])
def test_signature_grade_is_not_card_grade(text):
    card = CardIdentity("Joe Burrow", 2020, "Panini Prizm", "307", "Rookie Autographs")

    assert classify_listing(f"{TITLE} {text}", card) is ExclusionReason.OTHER_GRADE


@pytest.mark.parametrize("text", ["READ creased", "creased READ"])
def test_reason_does_not_depend_on_word_order(text):
    assert classify_listing(f"{TITLE} {text}") is ExclusionReason.DAMAGED
