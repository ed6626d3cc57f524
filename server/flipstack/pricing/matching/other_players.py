"""Find the names of players other than the card's in a title."""

from collections.abc import Iterator

from flipstack.pricing.matching.card_numbers import count_marked_numbers
from flipstack.pricing.matching.evidence import Evidence
from flipstack.pricing.matching.players import get_known_given_names
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle

_CONJUNCTIONS = frozenset({"w", "with", "plus"})


def has_other_given_name(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, *, has_card_number: bool
) -> bool:
    """Tell whether the card's surname follows another player's given name.

    Without the card's number, any unknown word before the surname counts as a given name.
    """
    player = card.player
    if not player.given_names.isdisjoint(title.terms):
        return False
    for index, word in enumerate(title.words[:-1]):
        if title.words[index + 1] != player.surname:
            continue
        is_known_name = word in get_known_given_names()
        if has_card_number:
            if is_known_name and not player.resembles_first_name(word):
                return True
        elif (is_known_name or index in evidence.unknown_indexes) and not player.is_name(word):
            return True
    return False


def has_second_players_card(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether another player's name comes with a second card number or a conjunction."""
    for index in _find_name_indexes(title, evidence, card):
        if count_marked_numbers(title, card) > 1 or _is_added_name(title, index, card):
            return True
    return False


def _find_name_indexes(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> Iterator[int]:
    """Yield the first index of each name: a known given name, or two adjacent unknown words."""
    given_names = get_known_given_names()
    for index in evidence.unknown_indexes:
        if index > 0 and title.words[index - 1] in given_names:
            name_index = index - 1
        elif title.words[index] in given_names or index + 1 in evidence.unknown_indexes:
            name_index = index
        else:
            continue
        word = title.words[name_index]
        if word not in card.known_words and not card.player.is_name(word):
            yield name_index


def _is_added_name(title: ParsedTitle, index: int, card: CardProfile) -> bool:
    """Tell whether a conjunction precedes the name at `index`, as in "#136 & Scoot Henderson".

    Directly joined names, as in "Nolan Ryan & Jerry Koosman", usually share one card.
    """
    preceding_words = title.words[:index]
    if preceding_words and preceding_words[-1] in _CONJUNCTIONS:
        preceding_words.pop()
    elif f"& {title.words[index]}" not in title.text:
        return False
    player = card.player
    if player.surname not in preceding_words:
        return False
    return preceding_words[-1] not in player.words | player.suffixes
