"""Corrects and completes an identification from catalog entries.

Checklists have errors and gaps, so text that was read with confidence outranks them.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Any

from rapidfuzz import fuzz

from flipstack.cards.attributes import Sport
from flipstack.cards.states import MIN_CONFIDENCE
from flipstack.hobby.text import normalize_card_number, split_words
from flipstack.identification.interfaces import Identification, Reading, Value

CONFIRMED_CONFIDENCE = 0.98
COMPLETED_CONFIDENCE = 0.75
UNCERTAIN_CONFIDENCE = 0.5
MIN_NAME_SIMILARITY = 84
MAX_ALTERNATIVE_COUNT = 4
# Words that checklists and card backs add or omit freely.
IGNORED_PLAYER_WORDS = {"jr", "sr", "ii", "iii", "iv"}
IGNORED_SET_WORDS = {"panini", "collection", "series"}
_SERIES = re.compile(r"\bseries (\d|one|two)\b", re.IGNORECASE)


@dataclass(frozen=True)
class CatalogEntry:
    player: str
    year: int
    set_name: str
    card_number: str
    sport: Sport | None
    team: str
    is_rookie: bool
    is_base: bool
    print_run_by_parallel: dict[str, int | None]


def build_player_key(player: str) -> str:
    return "".join(word for word in split_words(player) if word not in IGNORED_PLAYER_WORDS)


def list_values(reading: Reading[Value]) -> list[Value]:
    return [value for value in (reading.value, *reading.alternatives) if value is not None]


def _is_same_player(first: str, second: str) -> bool:
    return fuzz.ratio(build_player_key(first), build_player_key(second)) >= MIN_NAME_SIMILARITY


def _is_same_set(first: str, second: str) -> bool:
    first_words, second_words = (
        set(split_words(_SERIES.sub("", name))) for name in (first, second)
    )
    return first_words ^ second_words <= IGNORED_SET_WORDS


def _is_same_number(first: str, second: str) -> bool:
    return normalize_card_number(first) == normalize_card_number(second)


COMPARISON_BY_FIELD: dict[str, Callable[[Any, Any], bool]] = {
    "player": _is_same_player,
    "year": int.__eq__,
    "set_name": _is_same_set,
    "card_number": _is_same_number,
}


def correct_identification(
    identification: Identification, entries: list[CatalogEntry]
) -> Identification:
    """Use the entries that agree with all four identity fields, or else with three of them."""
    sport = identification.sport.value
    entries = [entry for entry in entries if not sport or entry.sport in (None, sport)]
    entries.sort(key=lambda entry: (-_count_exact_fields(identification, entry), not entry.is_base))
    comparisons = [(entry, _list_differing_fields(identification, entry)) for entry in entries]
    if matches := [entry for entry, fields in comparisons if not fields]:
        return _confirm_entry(identification, matches)
    near_matches = [(entry, fields[0]) for entry, fields in comparisons if len(fields) == 1]
    for name in COMPARISON_BY_FIELD:
        candidates = [entry for entry, field in near_matches if field == name]
        identification = _suggest_field(identification, name, candidates)
    return identification


def _count_exact_fields(identification: Identification, entry: CatalogEntry) -> int:
    return sum(
        (value := getattr(identification, name).value) is not None
        and is_same(value, getattr(entry, name))
        for name, is_same in COMPARISON_BY_FIELD.items()
    )


def _list_differing_fields(identification: Identification, entry: CatalogEntry) -> list[str]:
    """Return the fields where the entry has neither the value nor a doubtful one's alternative."""
    differing_fields = []
    for name, is_same in COMPARISON_BY_FIELD.items():
        reading = getattr(identification, name)
        values = [reading.value] if reading.confidence >= MIN_CONFIDENCE else list_values(reading)
        if not any(is_same(value, getattr(entry, name)) for value in values):
            differing_fields.append(name)
    return differing_fields


def _confirm_entry(identification: Identification, matches: list[CatalogEntry]) -> Identification:
    """Adopt the best match. A field on which the matches disagree keeps its confidence."""
    best = matches[0]
    changes: dict[str, Any] = {}
    for name, is_same in COMPARISON_BY_FIELD.items():
        value = getattr(best, name)
        if all(is_same(value, getattr(entry, name)) for entry in matches):
            changes[name] = Reading(value, CONFIRMED_CONFIDENCE)
    if "set_name" in changes:
        changes["set_name"] = _confirm_set_name(identification.set_name, best.set_name)
    return _add_details(replace(identification, **changes), best)


def _confirm_set_name(reading: Reading[str], catalog_name: str) -> Reading[str]:
    """A set that the catalog lacks can share this checklist, so an uncertain set stays so."""
    name = _SERIES.sub("", catalog_name).strip()
    if reading.confidence >= MIN_CONFIDENCE:
        return Reading(name, CONFIRMED_CONFIDENCE)
    others = (value for value in list_values(reading) if not _is_same_set(value, name))
    return Reading(name, reading.confidence, tuple(others))


def _suggest_field(
    identification: Identification, name: str, candidates: list[CatalogEntry]
) -> Identification:
    """Fill an unread field from `candidates`, or offer their values beside an uncertain one."""
    reading: Reading[Any] = getattr(identification, name)
    values = list(dict.fromkeys(filter(None, (getattr(entry, name) for entry in candidates))))
    if not values or reading.confidence >= MIN_CONFIDENCE:
        return identification
    if reading.value is not None:
        alternatives = tuple(dict.fromkeys([*values, *reading.alternatives]))
        reading = replace(reading, alternatives=alternatives[:MAX_ALTERNATIVE_COUNT])
        changes: dict[str, Any] = {name: reading}
        return replace(identification, **changes)
    # A set that the catalog lacks can share a checklist with one that it has.
    is_unique = len(values) == 1 and name != "set_name" and identification.sport.value
    confidence = COMPLETED_CONFIDENCE if is_unique else UNCERTAIN_CONFIDENCE
    changes = {name: Reading(values[0], confidence, tuple(values[1:][:MAX_ALTERNATIVE_COUNT]))}
    completed = replace(identification, **changes)
    return _add_details(completed, candidates[0]) if is_unique else completed


def _add_details(identification: Identification, entry: CatalogEntry) -> Identification:
    return replace(
        identification,
        sport=_prefer_printed(identification.sport, entry.sport),
        team=_prefer_printed(identification.team, entry.team),
        is_rookie=_prefer_printed(identification.is_rookie, entry.is_rookie),
        parallel=_match_parallel(identification, entry),
    )


def _prefer_printed(reading: Reading[Value], catalog_value: Value | None) -> Reading[Value]:
    if not catalog_value or (reading.value and reading.confidence >= MIN_CONFIDENCE):
        return reading
    return Reading(catalog_value, COMPLETED_CONFIDENCE)


def _match_parallel(identification: Identification, entry: CatalogEntry) -> Reading[str]:
    """Choose among the checklist's parallels that have the card's print run."""
    reading, print_run = identification.parallel, identification.print_run.value
    names = [name for name, run in entry.print_run_by_parallel.items() if run == print_run]
    if not names or reading.confidence >= MIN_CONFIDENCE:
        return reading
    guess = reading.value or next(iter(reading.alternatives), "")
    names.sort(key=lambda name: -fuzz.token_sort_ratio(guess, name))
    if print_run is None:
        alternatives = [name for name in names if name != reading.value]
        return replace(reading, alternatives=tuple(alternatives[:MAX_ALTERNATIVE_COUNT]))
    # The guess can come from the border's colour, which must not contradict the checklist.
    is_consistent = set(split_words(guess)[:1]) <= set(split_words(names[0]))
    confidence = COMPLETED_CONFIDENCE if len(names) == 1 and is_consistent else UNCERTAIN_CONFIDENCE
    return Reading(names[0], confidence, tuple(names[1:][:MAX_ALTERNATIVE_COUNT]))
