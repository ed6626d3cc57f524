from hypothesis import example, given
from hypothesis import strategies as st

from flipstack.pricing.matching import (
    CardIdentity,
    CompGrade,
    ExclusionReason,
    classify_title,
    get_required_tokens,
    get_title_tokens,
    parse_title,
)

CARDS = [
    CardIdentity("Victor Wembanyama", 2023, "Panini Prizm", "136"),
    CardIdentity("Mike Trout", 2011, "Topps Update", "US175"),
]
WORDS = "Wemby Wembanyama Trout 2023 2011 Prism Prizm Topps Update #136 US175 RC".split()  # noqa: SIM905


def test_required_tokens_are_surname_and_product_line():
    card = CardIdentity("Luka Dončić Jr.", 2018, "Donruss Optic", "177", "Holo")

    assert get_required_tokens(card) == ["doncic", "optic"]


def test_card_without_player_requires_no_search():
    assert get_required_tokens(CardIdentity("", 2018, "Topps")) == []


@given(st.sampled_from(CARDS), st.lists(st.sampled_from(WORDS), max_size=6).map(" ".join))
@example(CARDS[0], "Wemby Prism #136")
@example(CARDS[1], "Topps Trout US175")
def test_index_finds_every_matching_title(card, title):
    is_indexed = set(get_required_tokens(card)) <= set(get_title_tokens(title))

    assert is_indexed or isinstance(classify_title(parse_title(title), card), ExclusionReason)


@given(st.text(), st.text(), st.text())
def test_any_text_gets_a_verdict(title, set_name, card_number):
    card = CardIdentity("Sam Ortega", 2020, set_name, card_number, parallel=set_name)

    verdict = classify_title(parse_title(f"Ortega {set_name} {title}"), card)

    assert isinstance(verdict, CompGrade | ExclusionReason)
