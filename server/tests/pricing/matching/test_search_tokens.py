from hypothesis import example, given
from hypothesis import strategies as st

from flipstack.pricing.matching import (
    CardIdentity,
    CompGrade,
    ExclusionReason,
    get_search_keywords,
    get_title_tokens,
    get_token_sets,
    get_year_tokens,
)
from tests.pricing.matching.support import get_verdict

CARDS = [
    CardIdentity("Victor Wembanyama", 2023, "Panini Prizm", "136", sport="basketball"),
    CardIdentity("Mike Trout", 2011, "Topps Update", "US175"),
    CardIdentity("Justin Herbert", 2020, "Donruss Optic", "153", "Purple Shock"),
    CardIdentity("Mike Trout", 2011, "Topps Chrome", "136", "Refractor"),
    CardIdentity("Mike Trout", 2011, "Bowman Draft Chrome", "BDC-9"),
    CardIdentity("Justin Herbert", 2020, "Panini Absolute Kaboom", "153"),
]
WORDS = [
    *["Victor", "Wemby", "Wembanyama", "Wembanyana", "Mike Trout", "Justin", "Herbert"],
    *["2023", "2011", "2020", "Prism", "Prizm", "Topps", "Update", "Donruss", "Optic"],
    *["#136", "#153", "US175", "RC", "Purple Shock", "Refractor"],
    *["Bowman Chrome", "1st", "Panini", "Kaboom"],
]


def test_keywords_are_surname_and_product_line():
    card = CardIdentity("Luka Dončić Jr.", 2018, "Donruss Optic", "177", "Holo")

    assert get_search_keywords(card) == ["doncic", "optic"]


def test_next_seasons_title_has_no_year_token_of_card():
    title_tokens = get_title_tokens("2024-25 Prizm Victor Wembanyama #136")

    assert set(get_year_tokens(CARDS[0])).isdisjoint(title_tokens)


def test_card_without_player_requires_no_search():
    assert get_token_sets(CardIdentity("", 2018, "Topps")) == []


@given(st.sampled_from(CARDS), st.lists(st.sampled_from(WORDS), max_size=6).map(" ".join))
@example(CARDS[0], "Wemby Prism #136")
@example(CARDS[1], "Topps Trout US175")
@example(CARDS[0], "2023 Prizm Victor Wembanyana #136")
@example(CARDS[0], "2024 Prizm Wembanyama #136")
@example(CARDS[2], "2020 Donruss Justin Herbert #153 Purple Shock")
@example(CARDS[3], "2011 Topps Trout Refractor")
@example(CARDS[4], "2011 Bowman Chrome 1st Mike Trout")
@example(CARDS[5], "2020 Panini Kaboom Justin Herbert #153")
def test_index_finds_every_matching_title(card, title):
    title_tokens = set(get_title_tokens(title))

    is_indexed = any(
        title_tokens.issuperset([*tokens, year_token])
        for tokens in get_token_sets(card)
        for year_token in get_year_tokens(card)
    )

    assert is_indexed or isinstance(get_verdict(title, card), ExclusionReason)


@given(st.text(), st.text(), st.text())
def test_any_text_gets_a_verdict(title, set_name, card_number):
    card = CardIdentity("Sam Ortega", 2020, set_name, card_number, parallel=set_name)

    verdict = get_verdict(f"Ortega {set_name} {title}", card)

    assert isinstance(verdict, CompGrade | ExclusionReason)
