import pytest

from flipstack.pricing.matching import CardIdentity, CompGrade, ExclusionReason
from tests.pricing.matching.support import get_verdict


def classify_description(set_name, parallel, description, print_run=None, player="Sam Ortega"):
    card = CardIdentity(player, 2022, set_name, "88", parallel, print_run=print_run)
    return get_verdict(f"2022 {set_name} #88 {player} {description}", card)


@pytest.mark.parametrize(
    "description",
    [
        "Base RC",
        "Red Sox",
        "Toronto Blue Jays",
        "Green Bay Packers",
        "Golden State Warriors",
        "Tampa Bay Lightning",
        "Phoenix Suns",
        "New Jersey Devils",
        "White Jersey",
        "Gold Glove Silver Slugger",
        "50/50 Club",
        "not silver",
        "Power Forward",
        "Grade 9/10?",
        "SP",
    ],
)
def test_base_card_matches_words_that_name_no_parallel(description):
    assert classify_description("Panini Prizm", None, description) is CompGrade.RAW


@pytest.mark.parametrize(
    "description",
    [
        "Silver",
        "Holo",
        "RWB",
        "Red Ice Red Sox",
        "Cracked Ice",
        "Photo Variation",
        "SSP",
        "/99",
        "12/99",
        "#'d /199",
        "1/1",
        "1 of 1",
        "SN25",
        "SN 99",
        "07/99. Spurs",
        "/99.",
        "50/50 Club /99",
        "Image SP",
        "SP Photo",
        "China",
        "Tundra Prizm",
        "Cactusfractor",
    ],
)
def test_base_card_excludes_parallel(description):
    assert classify_description("Panini Prizm", None, description) is ExclusionReason.OTHER_PARALLEL


@pytest.mark.parametrize(
    ("set_name", "parallel", "description"),
    [
        ("Panini Prizm", "Base", "RC"),
        ("Panini Prizm", "Silver", "Silver Prizm"),
        ("Panini Prizm", "Silver Prizm", "Silver Holo Refractor"),
        ("Panini Prizm", "Prizm", "Silver"),
        ("Panini Prizm", "Red White & Blue", "RWB Prizm"),
        ("Panini Prizm", "Red White and Blue Prizm", "Red, White & Blue"),
        ("Panini Prizm", "Red Ice", "Red Cracked Ice"),
        ("Panini Prizm", "Ruby Wave", "Red Ruby Wave"),
        ("Panini Prizm", "Tundra", "Tundra Prizm"),
        ("Panini Mosaic", "Green", "Green Mosaic Prizm"),
        ("Donruss Optic", "Holo", "Silver Prizm"),
        ("Donruss Optic", "Hyper Pink", "Pink Hyper Prizm"),
        ("Topps Chrome", "Refractor", "Silver Refractor"),
        ("Topps Chrome", "X-Fractor", "Xfractor Refractor"),
        ("Topps Chrome", "Prism Refractor", "Prizm Refractor"),
        ("Topps Chrome", "Gold Refractor", "Gold 12/50"),
        ("Topps Chrome Sapphire", None, "RC"),
        ("Topps Chrome Sapphire", "Orange", "Orange Sapphire /25"),
        ("Topps Chrome", "Negative Refractor", "Black & White Negative"),
        ("Topps Chrome", "Refractor", "Sliding Refractor"),
        ("Topps Chrome Black", None, "RC"),
        ("Bowman Chrome", "Refractor", "Refractor /499"),
        ("Bowman Chrome", "Mojo Refractor", "Mega Box Mojo"),
        ("Topps", "Gold", "Gold 1987/2022"),
        ("Topps", "Gold", "Gold /2022"),
        ("Topps", "Black", "Topps Black /71"),
        ("Topps", "Rainbow Foil", "Rainbow Foil Parallel"),
        ("Topps", "SP", "Image Variation"),
        ("Upper Deck", "Young Guns", "YG"),
        ("Upper Deck", "Outburst Silver", "Young Guns Outburst"),
        ("Panini National Treasures", None, "/99"),
    ],
)
def test_matches_spellings_of_parallel(set_name, parallel, description):
    assert classify_description(set_name, parallel, description) is CompGrade.RAW


@pytest.mark.parametrize(
    ("set_name", "parallel", "description"),
    [
        ("Panini Prizm", "Silver", "RC"),
        ("Panini Prizm", "Silver", "Silver Wave"),
        ("Panini Prizm", "Green", "Green Pulsar"),
        ("Panini Prizm", "Green Pulsar", "Green Prizm"),
        ("Panini Prizm", "Blue", "Light Blue"),
        ("Panini Prizm", "Tundra", "Silver"),
        ("Donruss Optic", None, "Prizm"),
        ("Topps Chrome", "Refractor", "Pink Refractor"),
        ("Topps Chrome", "Refractor", "Prism Refractor"),
        ("Topps Chrome", "Refractor", "Tundra Refractor"),
        ("Topps Chrome", "Refractor", "Refractor /50"),
        ("Topps Chrome Sapphire", None, "Orange"),
        ("Topps", "Gold", "Gold Foil"),
        ("Hoops", None, "Green Back"),
    ],
)
def test_excludes_other_parallel(set_name, parallel, description):
    assert classify_description(set_name, parallel, description) is ExclusionReason.OTHER_PARALLEL


def test_excludes_other_print_run():
    verdict = classify_description("Panini Prizm", "Blue", "Blue /25", print_run=199)

    assert verdict is ExclusionReason.OTHER_PARALLEL


def test_numbered_base_card_matches_its_print_run():
    assert classify_description("Panini Spectra", None, "07/75", print_run=75) is CompGrade.RAW


@pytest.mark.parametrize(
    ("player", "description"), [("Jalen Green", "Green Prizm"), ("Derrick Rose", "Gold")]
)
def test_player_named_after_color_does_not_hide_parallel(player, description):
    verdict = classify_description("Panini Prizm", None, description, player=player)

    assert verdict is ExclusionReason.OTHER_PARALLEL


def test_player_named_after_color_is_not_that_parallel():
    verdict = classify_description("Panini Prizm", "Green", "RC", player="Jalen Green")

    assert verdict is ExclusionReason.OTHER_PARALLEL


def test_short_printed_insert_matches_a_title_that_calls_it_a_refractor():
    assert classify_description("Topps Chrome Helix", None, "Refractor SSP") is CompGrade.RAW


def test_refractor_of_an_ordinary_insert_is_another_parallel():
    assert (
        classify_description("Topps Chrome Helix", None, "Refractor")
        is ExclusionReason.OTHER_PARALLEL
    )


@pytest.mark.parametrize(
    ("year", "expected_verdict"), [(2024, CompGrade.RAW), (1997, ExclusionReason.OTHER_PARALLEL)]
)
def test_only_modern_chrome_insert_is_itself_a_refractor(year, expected_verdict):
    card = CardIdentity("Sam Ortega", year, "Topps Chrome Skywalkers", "SW-3")
    title = f"{year} Topps Chrome Sam Ortega Skywalkers Refractor #SW-3"

    assert get_verdict(title, card) is expected_verdict


@pytest.mark.parametrize(
    ("year", "expected_verdict"), [(1971, CompGrade.RAW), (2021, ExclusionReason.OTHER_PARALLEL)]
)
def test_border_color_is_a_parallel_only_on_modern_card(year, expected_verdict):
    card = CardIdentity("Sam Ortega", year, "Topps", "88")
    title = f"{year} Topps Sam Ortega #88 Black Border"

    assert get_verdict(title, card) is expected_verdict


def test_prizm_football_lazer_is_orange():
    card = CardIdentity("Sam Ortega", 2022, "Panini Prizm", "88", "Lazer", sport="football")
    title = "2022 Prizm Sam Ortega #88 Orange Lazer"

    assert get_verdict(title, card) is CompGrade.RAW


def test_second_psa_number_on_autograph_is_the_signatures_grade():
    assert classify_description("Topps Chrome Autographs", None, "Auto PSA 9/10") is CompGrade.G9


def test_print_run_after_grade_is_not_a_guess_at_two_grades():
    assert classify_description("Panini Prizm", "Gold", "Gold PSA 9 /10") is CompGrade.G9


@pytest.mark.parametrize(
    ("description", "expected_verdict"),
    [("Black & White", CompGrade.RAW), ("Gold", ExclusionReason.OTHER_PARALLEL)],
)
def test_vintage_card_may_have_any_color_but_a_metal(description, expected_verdict):
    card = CardIdentity("Sam Ortega", 1985, "Topps", "88")

    assert get_verdict(f"1985 Topps Sam Ortega #88 {description}", card) is expected_verdict


@pytest.mark.parametrize(
    ("set_name", "description"),
    [("Bowman Chrome Sapphire", "Blue Refractor"), ("Donruss Clearly", "Acetate")],
)
def test_finish_of_whole_product_is_not_a_parallel(set_name, description):
    assert classify_description(set_name, None, description) is CompGrade.RAW


def test_parallel_named_like_its_products_finish_is_still_required():
    verdict = classify_description("Bowman Chrome Sapphire", "Blue", "RC")

    assert verdict is ExclusionReason.OTHER_PARALLEL


def test_insert_named_after_older_design_may_be_called_a_refractor():
    card = CardIdentity("Sam Ortega", 2022, "Topps Chrome 1987 Topps", "87BC-9")

    assert get_verdict("2022 Topps Chrome Sam Ortega #87BC-9 Refractor", card) is CompGrade.RAW


def test_card_printed_to_order_may_state_its_print_run():
    assert classify_description("Topps Now", None, "/3120") is CompGrade.RAW


def test_insert_named_like_numbered_product_is_not_numbered():
    verdict = classify_description("Panini Prizm Instant Impact", None, "/25")

    assert verdict is ExclusionReason.OTHER_PARALLEL


@pytest.mark.parametrize(
    ("set_name", "parallel", "description"),
    [
        ("Bowman Chrome", "Auto", "Auto 1/1"),
        ("Bowman Chrome", "Auto", "Auto 3/5"),
        ("Bowman Chrome Prospect Autographs", None, "Auto 23/50"),
        ("Panini Contenders", "Auto", "Auto /5"),
        ("Panini National Treasures", None, "1/1"),
        ("Panini Prizm", "Green", "Green /5"),
        ("Panini Prizm", "Green Prizm", "Green 1/1"),
        ("Topps Chrome", "Gold Refractor", "Gold Refractor 1/1"),
        ("Topps Chrome", "Refractor", "Refractor 50/50"),
    ],
)
def test_excludes_unlikely_print_run_when_cards_is_unknown(set_name, parallel, description):
    assert classify_description(set_name, parallel, description) is ExclusionReason.OTHER_PARALLEL


@pytest.mark.parametrize(
    ("set_name", "parallel", "description"),
    [
        ("Topps Chrome", "Gold Refractor", "Gold Refractor /50"),
        ("Topps Chrome", "Gold Refractor", "Gold Refractor 50/50"),
        ("Topps Chrome", "Red Refractor", "Red Refractor 3/5"),
        ("Topps Chrome", "Superfractor", "Superfractor 1/1"),
        ("Panini Select", "Green", "Green /5"),
        ("Panini Contenders", "Auto", "Auto /99"),
        ("Topps", "Gold", "Gold /1,999"),
    ],
)
def test_matches_likely_print_run_when_cards_is_unknown(set_name, parallel, description):
    assert classify_description(set_name, parallel, description) is CompGrade.RAW


def test_cards_print_run_overrides_list_of_unnumbered_parallels():
    assert classify_description("Panini Prizm", "Green", "Green /5", print_run=5) is CompGrade.RAW


@pytest.mark.parametrize("description", ["Refractor 50/50 Club", "50/50 Refractor"])
def test_baseball_feat_is_not_serial_number(description):
    assert classify_description("Topps Chrome", "Refractor", description) is CompGrade.RAW


def test_scarcity_claim_does_not_change_parallel():
    assert classify_description("Topps Chrome", "Refractor", "Refractor SSP") is CompGrade.RAW


@pytest.mark.parametrize("description", ["Last Name in White", "Green Portrait", "Gray Back"])
def test_vintage_base_card_excludes_color_variation(description):
    card = CardIdentity("Sam Ortega", 1969, "Topps", "88")
    title = f"1969 Topps Sam Ortega #88 {description}"

    assert get_verdict(title, card) is ExclusionReason.OTHER_PARALLEL


@pytest.mark.parametrize(
    ("color", "expected_verdict"),
    [("Green", CompGrade.RAW), ("Red", ExclusionReason.OTHER_PARALLEL)],
)
def test_vintage_variation_matches_only_its_color(color, expected_verdict):
    card = CardIdentity("Ty Cobb", 1909, "T206", parallel="Green Portrait")

    assert get_verdict(f"1909 T206 Ty Cobb {color} Portrait", card) is expected_verdict


@pytest.mark.parametrize(
    ("description", "expected_verdict"),
    [("China", CompGrade.RAW), ("RC", ExclusionReason.OTHER_PARALLEL)],
)
def test_regional_edition_matches_only_title_that_names_it(description, expected_verdict):
    assert classify_description("Panini Prizm", "China", description) is expected_verdict


def test_country_is_not_regional_edition_outside_panini():
    assert classify_description("Topps Chrome", None, "China") is CompGrade.RAW
