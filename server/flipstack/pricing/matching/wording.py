"""Find the lexicon's phrases in a sequence of words."""

from dataclasses import dataclass

from flipstack.pricing.matching.lexicon import Phrase, get_phrase_trie

# Replaces text that was parsed into a field, so that no phrase spans the gap.
SEPARATOR = "|"

_NEGATIONS = frozenset({"no", "non", "not", "without", "never"})
_ARTICLES_AND_OR = frozenset({"a", "an", "the", "or"})


@dataclass(slots=True)
class Wording:
    """The significant phrases of a text, and the indexes of words in no vocabulary."""

    phrases: list[Phrase]
    unknown_indexes: list[int]


def build_ascii_filter(kept_characters: str) -> bytes:
    """Return a `bytes.translate` table that turns every other character into a space.

    Translating and splitting a title is three times as fast as finding its words with `re`.
    """
    return bytes(code if chr(code) in kept_characters else ord(" ") for code in range(256))


def scan_words(words: tuple[str, ...]) -> Wording:
    """Take the longest phrase at each index, dropping negated ones ("non auto", "no creases")."""
    trie = get_phrase_trie()
    phrases: list[Phrase] = []
    unknown_indexes: list[int] = []
    negated_index = -1
    phrase_end = 0
    padded_words = (*words, SEPARATOR)
    for index, word in enumerate(words):
        if index < phrase_end:
            continue
        phrase = None
        if word in trie:
            node = trie[word]
            phrase = node.phrase
            cursor = phrase_end = index + 1
            while padded_words[cursor] in node.children:
                node = node.children[padded_words[cursor]]
                cursor += 1
                if node.phrase is not None:
                    phrase, phrase_end = node.phrase, cursor
        elif word == SEPARATOR:
            continue

        if phrase is None:
            if word in _NEGATIONS:
                negated_index = index + 1
            elif word.endswith("fractor"):
                phrases.append(Phrase((word,), "parallel", frozenset([word])))
            else:
                unknown_indexes.append(index)
        elif index == negated_index:
            # The negation carries on in "not a reprint" and "no creases or stains".
            if word in _ARTICLES_AND_OR or padded_words[phrase_end] == "or":
                negated_index = phrase_end
        elif phrase.kind != "neutral":
            phrases.append(phrase)
    return Wording(phrases, unknown_indexes)
