"""Find the lexicon's phrases in a sequence of words."""

from dataclasses import dataclass

from flipstack.pricing.matching.lexicon import Kind, Phrase, get_phrases_by_first_word

# Replaces text that was parsed into a field, so that no phrase spans the gap.
SEPARATOR = "|"

_NEGATIONS = frozenset({"no", "non", "not", "without", "never"})
_NEGATION_CONTINUATIONS = frozenset({"or", "a", "an", "the"})


@dataclass(frozen=True, slots=True)
class Wording:
    """The significant phrases of a text, and the indexes of words in no vocabulary."""

    phrases: list[Phrase]
    unknown_indexes: list[int]


def scan_words(words: tuple[str, ...]) -> Wording:
    """Take the longest phrase at each index, dropping negated ones ("non auto", "no creases")."""
    phrases_by_first_word = get_phrases_by_first_word()
    phrases: list[Phrase] = []
    unknown_indexes: list[int] = []
    negated_index = -1
    next_index = 0
    for index, word in enumerate(words):
        if index < next_index or word == SEPARATOR:
            continue
        for phrase in phrases_by_first_word.get(word, ()):
            next_index = index + len(phrase.words)
            if words[index:next_index] == phrase.words:
                if index == negated_index:
                    if word in _NEGATION_CONTINUATIONS or words[next_index:][:1] == ("or",):
                        negated_index = next_index
                elif phrase.kind is not Kind.NEUTRAL:
                    phrases.append(phrase)
                break
        else:
            next_index = index + 1
            if word in _NEGATIONS:
                negated_index = next_index
            elif word.endswith("fractor"):
                phrases.append(Phrase((word,), Kind.PARALLEL, frozenset([word])))
            else:
                unknown_indexes.append(index)
    return Wording(phrases, unknown_indexes)
