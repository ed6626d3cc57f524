"""Compare a title's card numbers with a card's."""

import re
from operator import add
from typing import Literal

from flipstack.hobby.text import normalize_card_number
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle

_LETTERED_NUMBER = re.compile(r"([a-z]{2,4})\d{1,3}")
# A seller's stock code, or a slab's certificate number.
_STOCK_NUMBER = re.compile(r"[a-z]?[1-9]\d{3,}|\d{5,}")
# A shorter number without "#" is as likely to be a grade, a jersey number or a copy's index.
_MIN_UNMARKED_LENGTH = 2
_MAX_NUMBER_LENGTH = 3


# "lettered" is the same number with letters in it, such as US250, which also identifies the set.
# "several" is the card's number beside another card's.
NumberMatch = Literal["absent", "different", "same", "lettered", "several"]


def compare_card_numbers(title: ParsedTitle, card: CardProfile) -> NumberMatch:
    expected = card.card_number
    if not expected:
        return "absent"
    if title.card_numbers == [card.printed_number] and not title.has_conjunction:
        return "same" if expected.isdigit() else "lettered"
    if expected.isdigit() and not title.card_numbers and not title.number_indexes:
        return "absent"
    marked = _normalize_marked_numbers(title, expected)
    unmarked = _find_unmarked_numbers(title, expected)
    is_lettered = not expected.isdigit()

    has_unmarked_match = expected in unmarked and _is_unmarked_number_reliable(expected, marked)
    if expected in marked or has_unmarked_match:
        if _has_second_number(title, expected, marked, unmarked):
            return "several"
        return "lettered" if is_lettered else "same"
    if marked:
        # Sellers shorten US250 to #250.
        is_shortened = is_lettered and card.number_digits == marked[0]
        return "same" if is_shortened else "different"
    if not unmarked:
        return "absent"
    if number := _find_number_before_name(title, card):
        return "same" if number.lstrip("0") == card.number_digits else "different"
    return "different" if any(map(_LETTERED_NUMBER.fullmatch, unmarked)) else "absent"


def has_first_name_and_number(title: ParsedTitle, card: CardProfile) -> bool:
    """Tell whether `title` has the player's first name and the card's number marked with "#"."""
    marked_numbers = map(normalize_card_number, title.card_numbers)
    return card.player.first_name in title.terms and card.card_number in marked_numbers


def count_marked_numbers(title: ParsedTitle, card: CardProfile) -> int:
    """Return the count of distinct numbers marked with "#", without hashtags and stock codes."""
    return len(set(_normalize_marked_numbers(title, card.card_number)))


def _find_number_before_name(title: ParsedTitle, card: CardProfile) -> str | None:
    """Return the number of a title in a checklist's order, such as "Prizm 11 Ja Morant"."""
    for index in title.number_indexes:
        word, next_word = title.words[index : index + 2]
        if word.isdigit() and len(word) <= _MAX_NUMBER_LENGTH and next_word in card.player.words:
            return word
    return None


def _normalize_marked_numbers(title: ParsedTitle, expected: str) -> list[str]:
    numbers = []
    for text in title.card_numbers:
        # In "#268-7" and "#268RC", what follows the number is the seller's own text.
        if expected in (text.replace("-", ""), text.partition("-")[0].removesuffix("rc")):
            numbers.append(expected)
        # Letters alone are a hashtag, as in "#NBA", or half of a number, as in "#CPA RA".
        elif not text.isalpha() and not _STOCK_NUMBER.fullmatch(text):
            numbers.append(normalize_card_number(text))
    return numbers


def _find_unmarked_numbers(title: ParsedTitle, expected: str) -> list[str]:
    """Return the unknown words that hold a digit, and `expected` if two words spell it."""
    words = title.words
    numbers = [words[index] for index in title.number_indexes]
    if not expected.isdigit() and (expected in words or expected in map(add, words, words[1:])):
        numbers.append(expected)
    return numbers


def _is_unmarked_number_reliable(expected: str, marked: list[str]) -> bool:
    """Tell whether `expected`, without "#", is longer than every marked number: "451 ... #2"."""
    return len(expected) >= _MIN_UNMARKED_LENGTH and all(len(n) < len(expected) for n in marked)


def _has_second_number(
    title: ParsedTitle, expected: str, marked: list[str], unmarked: list[str]
) -> bool:
    if title.has_conjunction and len(set(marked)) > 1:
        return True
    lettered = _LETTERED_NUMBER.fullmatch(expected)
    return lettered is not None and any(
        number != expected and number.rstrip("0123456789") == lettered[1]
        for number in marked + unmarked
    )
