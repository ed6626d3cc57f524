"""Find the lexicon's phrases in a sequence of words."""

from flipstack.hobby.vocabulary import get_listing_words
from flipstack.pricing.matching.lexicon import Phrase, get_phrase_trie

# Replaces text that was parsed into a field, so that no phrase spans the gap.
SEPARATOR = "|"
GAP = f" {SEPARATOR} "

_NEGATIONS = frozenset({"no", "non", "not", "without", "never"})
_NEGATION_FILLERS = frozenset(get_listing_words("negation_fillers"))


def build_ascii_filter(kept_characters: str) -> bytes:
    """Return a `bytes.translate` table that turns every other character into a space.

    Translating and splitting a title is three times as fast as finding its words with `re`.
    """
    return bytes(code if chr(code) in kept_characters else ord(" ") for code in range(256))


def scan_words(words: list[str]) -> tuple[list[Phrase], list[int], list[int]]:
    """Return the significant phrases, the indexes of unknown words, and those of unknown numbers.

    `words` must end with `SEPARATOR`. The longest phrase at each index is taken, and negated
    ones ("non auto", "no creases") are dropped. A number is any word that holds a digit.
    """
    trie = get_phrase_trie()
    phrases: list[Phrase] = []
    unknown_indexes: list[int] = []
    number_indexes: list[int] = []
    negated_index = -1
    phrase_end = 0
    for index, word in enumerate(words):
        if index < phrase_end or word == SEPARATOR:
            continue
        phrase = None
        if word in trie:
            node = trie[word]
            phrase = node.phrase
            cursor = phrase_end = index + 1
            while words[cursor] in node.children:
                node = node.children[words[cursor]]
                cursor += 1
                if node.phrase is not None:
                    phrase, phrase_end = node.phrase, cursor

        if phrase is None:
            if word in _NEGATIONS:
                negated_index = index + 1
            elif "fractor" in word:
                phrases.append(Phrase((word,), "parallel", frozenset([word])))
            elif word.isalpha():
                unknown_indexes.append(index)
            else:
                number_indexes.append(index)
        elif index == negated_index:
            # The negation carries on in "not a reprint" and "no creases or stains".
            is_filler = phrase.kind == "neutral" and word in _NEGATION_FILLERS
            if is_filler or words[phrase_end] == "or":
                negated_index = phrase_end
        elif phrase.kind != "neutral":
            phrases.append(phrase)
    return phrases, unknown_indexes, number_indexes
