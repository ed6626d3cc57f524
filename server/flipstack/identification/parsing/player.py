"""Chooses the player's name: large type that the other side or the biography repeats."""

import re
from dataclasses import dataclass

from rapidfuzz import fuzz

from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import is_legal, is_prose
from flipstack.identification.parsing.names import NameCandidate, format_name, list_name_candidates
from flipstack.identification.text import CardText, SideText, compact_text

# The weight of each piece of evidence that a candidate is the player's name.
GIVEN_NAME_WEIGHT = 2.0
OTHER_SIDE_WEIGHT = 2.0
REPEATED_WORD_WEIGHT = 0.7
BIOGRAPHY_WEIGHT = 1.2
SIZE_WEIGHT = 1.5
OCR_SCORE_WEIGHT = 6.0
BACK_WEIGHT = 0.3
SINGLE_WORD_PENALTY = 2.5
EXTRA_WORD_PENALTY = 1.2
LAYOUT_WORD_PENALTY = 3.0
VOCABULARY_WORD_PENALTY = 1.0
FRAGMENT_PENALTY = 2.5
MISREAD_PENALTY = 1.5

FULL_SIZE_HEIGHT = 0.055
MIN_OTHER_SIDE_SIMILARITY = 70
MIN_WEIGHT = 0.5
CLEAR_MARGIN = 1.0
RELIABLE_SCORE = 0.97
MIN_MISREAD_SIMILARITY = 78
MAX_ALTERNATIVE_COUNT = 3

_CAPITALISED_WORD = re.compile(r"\b([A-ZÀ-Ý](?:\w|-(?=[A-Z])|['’](?![sS]\b))+)")


@dataclass(frozen=True)
class _Evidence:
    candidate: NameCandidate
    weight: float
    confirmed_keys: set[str]
    """Those of the first and last names that the other side or the biography spells the same."""
    is_personal: bool
    """Whether it has a given name or the biography mentions it, unlike an insert's title."""


def parse_player(text: CardText) -> Reading[str]:
    biography_words = _list_biography_words(text.back)
    front, back = list_name_candidates(text.front), list_name_candidates(text.back)
    ranking = [_weigh_candidate(name, front, text.back, back, biography_words) for name in front]
    ranking += [
        _weigh_candidate(name, back, text.front, front, biography_words, BACK_WEIGHT)
        for name in back
    ]
    ranking = sorted(
        (evidence for evidence in ranking if evidence.weight >= MIN_WEIGHT),
        key=lambda evidence: -evidence.weight,
    )
    if not ranking:
        return Reading()
    best = ranking[0]
    full_names = [_drop_middle_names(item.candidate) for item in ranking if item.candidate.keys[1:]]
    value = _drop_middle_names(_add_suffix(best.candidate, front + back))
    alternatives = dict.fromkeys(name for name in full_names if name not in value)
    return Reading(
        value, _rate_confidence(best, ranking), tuple(alternatives)[:MAX_ALTERNATIVE_COUNT]
    )


def _list_biography_words(back: SideText) -> set[str]:
    """Return the capitalised words of the biography, compacted and without a possessive."""
    biography = " ".join(line.text for line in back.lines if is_prose(line))
    return {compact_text(match[1]) for match in _CAPITALISED_WORD.finditer(biography)}


def _weigh_candidate(
    candidate: NameCandidate,
    same_side_names: list[NameCandidate],
    other_side: SideText,
    other_side_names: list[NameCandidate],
    biography_words: set[str],
    weight: float = 0.0,
) -> _Evidence:
    keys = candidate.keys
    end_keys = {keys[0], keys[-1]}
    other_lines = [line for line in other_side.lines if not is_legal(line) and not is_prose(line)]
    other_words = {word for line in other_lines for word in line.words}
    other_words |= {key for name in other_side_names for key in name.keys}
    similarity = max((fuzz.ratio(candidate.key, name.key) for name in other_side_names), default=0)
    ordinary_keys = {key for key in end_keys if len(key) > 1} - lexicon.get_layout_words()
    mentioned_keys = ordinary_keys & biography_words

    weight += GIVEN_NAME_WEIGHT * (keys[0] in lexicon.get_given_names())
    weight += OTHER_SIDE_WEIGHT * max(0, similarity - MIN_OTHER_SIDE_SIMILARITY) / 30
    weight += REPEATED_WORD_WEIGHT * len(ordinary_keys & other_words)
    weight += BIOGRAPHY_WEIGHT * bool(mentioned_keys - lexicon.get_non_name_words())
    weight += SIZE_WEIGHT * min(1, candidate.height / FULL_SIZE_HEIGHT)
    weight -= OCR_SCORE_WEIGHT * (1 - candidate.score)
    weight -= _measure_wording_penalty(keys)
    if keys[-1] not in mentioned_keys:
        weight -= FRAGMENT_PENALTY * _is_fragment(candidate, same_side_names + other_side_names)
    if (keys[0] in biography_words) != (keys[-1] in biography_words):
        weight -= MISREAD_PENALTY * _has_other_spelling(end_keys - biography_words, biography_words)
    confirmed_keys = end_keys if similarity == 100 else mentioned_keys | (end_keys & other_words)
    is_personal = keys[0] in lexicon.get_given_names() or bool(mentioned_keys)
    return _Evidence(candidate, weight, confirmed_keys, is_personal)


def _measure_wording_penalty(keys: list[str]) -> float:
    names = [key for key in keys if key not in lexicon.get_phrases("surname_particles")]
    common_keys = [key for key in names if key not in lexicon.get_given_names()]
    return (
        SINGLE_WORD_PENALTY * (len(keys) == 1)
        + EXTRA_WORD_PENALTY * max(0, len(names) - 2)
        + EXTRA_WORD_PENALTY * sum(len(key) == 1 for key in names)
        + LAYOUT_WORD_PENALTY * sum(key in lexicon.get_layout_words() for key in common_keys[:-1])
        + VOCABULARY_WORD_PENALTY * sum(key in lexicon.get_non_name_words() for key in common_keys)
        + LAYOUT_WORD_PENALTY * all(key in lexicon.get_non_name_words() for key in keys)
    )


def _has_other_spelling(keys: set[str], biography_words: set[str]) -> bool:
    return any(lexicon.find_similar(key, biography_words, MIN_MISREAD_SIMILARITY) for key in keys)


def _is_fragment(candidate: NameCandidate, names: list[NameCandidate]) -> bool:
    """Return whether glare or cropping cut a word that another candidate has in full."""
    return any(
        candidate.key != name.key
        and candidate.key in name.key
        and len(candidate.keys) == len(name.keys)
        and name.score >= candidate.score - 0.02
        for name in names
    )


def _add_suffix(candidate: NameCandidate, names: list[NameCandidate]) -> NameCandidate:
    """Prefer the same name with its suffix, which often only one side prints."""
    same_names = [name for name in names if name.keys == candidate.keys]
    return max([candidate, *same_names], key=lambda name: len(name.words))


def _drop_middle_names(candidate: NameCandidate) -> str:
    """Format the name without the middle names that older card backs print."""
    keys = candidate.keys
    has_middle_name = len(keys) > 2 and (keys[1] in lexicon.get_given_names() or len(keys[1]) == 1)
    words = candidate.words
    return format_name((words[0], *words[len(keys) - 1 :]) if has_middle_name else words)


def _rate_confidence(best: _Evidence, ranking: list[_Evidence]) -> float:
    candidate = best.candidate
    other_candidates = [
        item
        for item in ranking
        if item.is_personal >= best.is_personal
        and not set(item.candidate.keys) & set(candidate.keys)
    ]
    has_clear_margin = (
        not other_candidates or best.weight - other_candidates[0].weight >= CLEAR_MARGIN
    )
    has_given_name = candidate.keys[0] in lexicon.get_given_names()
    if len(candidate.keys) == 1 or not has_clear_margin:
        return 0.4
    if len(best.confirmed_keys) == 2:
        return 0.97 if best.is_personal else 0.65
    is_reliable = candidate.score >= RELIABLE_SCORE
    if candidate.keys[-1] in best.confirmed_keys:
        return 0.85 if has_given_name else 0.65 if is_reliable else 0.45
    return 0.65 if is_reliable and (has_given_name or best.confirmed_keys) else 0.4
