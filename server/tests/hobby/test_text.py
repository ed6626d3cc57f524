import pytest

from flipstack.hobby.text import normalize_card_number, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Luka Dončić", "luka doncic"),
        ("Łukasz Ødegaard", "lukasz odegaard"),
        ("De’Aaron Fox", "deaaron fox"),
        ("T.J. Watt, Jr.", "tj watt jr"),
        ("TOPPS® Chrome™🔥RC", "topps chrome rc"),
    ],
)
def test_normalize_text_keeps_only_folded_words(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    ("card_number", "expected"), [("#BCP-071", "bcp71"), ("007", "7"), ("100", "100"), ("0", "0")]
)
def test_normalize_card_number_drops_punctuation_and_leading_zeros(card_number, expected):
    assert normalize_card_number(card_number) == expected
