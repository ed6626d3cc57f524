"""A player's names, and the spellings that stand for them."""

import re
from dataclasses import dataclass
from functools import cache
from operator import add

from rapidfuzz.distance import OSA

from flipstack.hobby import vocabulary
from flipstack.pricing.matching.lexicon import (
    collect_words,
    get_phrase_trie,
    get_significant_words,
    split_phrase,
)

_PLAYER_SEPARATOR = re.compile(r"/|&| and ")
_SUFFIXES = collect_words(vocabulary.get_name_suffixes())
# Shorter names that differ by one letter are often two players: Jalen and Jaden McDaniels.
_MIN_MISSPELT_LENGTH = 6


@dataclass(frozen=True, slots=True)
class PlayerProfile:
    """A name that the player lacks is empty. `words` covers all players on the card."""

    first_name: str
    surname: str
    # The given names with their usual variants, such as Mike for Michael.
    given_names: frozenset[str]
    suffixes: frozenset[str]
    words: frozenset[str]
    # True for names such as Jaylen Brown, whose words also name parallels or products.
    is_vocabulary: bool

    def is_name(self, word: str) -> bool:
        """Tell whether `word` is one of the player's names, an initial or a misspelt name."""
        return len(word) == 1 or any(_is_similar_name(word, name) for name in self.words)

    def resembles_first_name(self, word: str) -> bool:
        """Tell whether `word` is one edit from the first name, or either starts with the other."""
        name = self.first_name
        return OSA.distance(word, name) <= 1 or word.startswith(name) or name.startswith(word)

    def has_misspelt_surname(self, words: list[str]) -> bool:
        """Allow for a wrong letter, and for a space more or fewer: "O Neal", "DeVries"."""
        return any(
            _is_similar_name(word, self.surname) or word.endswith(self.surname)
            for word in (*words, *map(add, words, words[1:]))
        )


def _is_similar_name(word: str, name: str) -> bool:
    """Tell whether `word` is `name`, allowing a long name one changed or transposed letter."""
    max_distance = 1 if max(len(word), len(name)) >= _MIN_MISSPELT_LENGTH else 0
    return OSA.distance(word, name) <= max_distance


@cache
def get_known_given_names() -> frozenset[str]:
    """Return common given names, without those that have another meaning: Ace, Dallas, Will."""
    names = {
        *vocabulary.load_data_file("given_names")["names"].split(),
        *collect_words(vocabulary.get_given_names()),
        *(split_phrase(player.name)[0] for player in vocabulary.get_player_nicknames()),
    }
    other_words = {
        word
        for word, node in get_phrase_trie().items()
        if node.phrase and node.phrase.kind != "nickname"
    }
    return frozenset(names - other_words)


def split_names(player: str) -> list[str]:
    """Return the first player's names as title words, without a suffix such as Jr."""
    return [word for word in _split_first_player(player) if word not in _SUFFIXES]


def _split_first_player(player: str) -> tuple[str, ...]:
    return split_phrase(_PLAYER_SEPARATOR.split(player)[0])


def build_player_profile(player: str) -> PlayerProfile:
    *names, surname = split_names(player) or [""]
    # "C. J." is also written "CJ".
    given_names = {*names, "".join(names)}
    for group in vocabulary.get_given_names():
        spellings = collect_words([group])
        if spellings.intersection(names):
            given_names |= spellings
    words = frozenset(split_phrase(player)) - _SUFFIXES
    return PlayerProfile(
        first_name=names[0] if names else "",
        surname=surname,
        given_names=frozenset(given_names),
        suffixes=_SUFFIXES.intersection(_split_first_player(player)),
        words=words,
        is_vocabulary=not words.isdisjoint(get_significant_words()),
    )
