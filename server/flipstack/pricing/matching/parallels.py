"""Decide whether a title names the card's parallel."""

from collections.abc import Set

from flipstack.hobby.vocabulary import get_parallels
from flipstack.pricing.matching.evidence import Evidence
from flipstack.pricing.matching.lexicon import collect_words
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle

# Stands for Silver, Holo, Refractor and Prizm, which all name a product's plain shiny parallel.
_PLAIN_SHINE = frozenset({"plain shine"})
_FINISH_WORDS = collect_words(get_parallels().finishes)
_COLOR_WORDS = collect_words(get_parallels().colors)
# A plain refractor's print run is at least this; a lower one belongs to an unnamed colour.
_MIN_PLAIN_PRINT_RUN = 250
# Many base cards of these years are foil, and sellers say so.
_FOIL_BASE_YEARS = range(1990, 2005)


def is_same_parallel(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if not card.parallel_words <= title.terms or _has_unknown_pattern(title, evidence):
        return False
    if not (
        card.parallel_keys or card.parallel_words or evidence.parallel_keys or evidence.line_words
    ):
        return _is_base(title, evidence, card)
    # "Prizm" in an Optic title and "Black" in "Topps Chrome Black Refractor" are parallel words.
    keys = evidence.parallel_keys | (evidence.line_words & (card.parallel_keys | {"prizm"}))
    if "variation" in card.parallel_keys and evidence.short_print_keys:
        keys.add("variation")
    if keys == {"foil"} and not card.parallel_keys and card.year in _FOIL_BASE_YEARS:
        keys.clear()
    # Every copy of a short-printed insert has the finish, so it has no plain refractor parallel.
    is_short_printed_insert = card.card_set.insert_words and evidence.short_print_keys
    if keys == {"refractor"} and not card.parallel_keys and is_short_printed_insert:
        keys.clear()
    expected = _reduce_keys(card.parallel_keys, card)
    actual = _reduce_keys(keys, card)
    if card.parallel_words:
        return actual - _PLAIN_SHINE == expected - _PLAIN_SHINE and _has_print_run(title, card)
    if actual != expected:
        return False
    if not expected:
        return _is_base(title, evidence, card)
    if expected == _PLAIN_SHINE and title.print_run and not card.print_run:
        return title.print_run >= _MIN_PLAIN_PRINT_RUN
    return _has_print_run(title, card)


def _reduce_keys(keys: Set[str], card: CardProfile) -> Set[str]:
    """Drop the keys that sellers add or omit freely: "Gold Prizm" and "Gold" are one parallel."""
    if not keys:
        return keys
    specific = keys - _FINISH_WORDS - card.card_set.words
    # On Topps Chrome, Prism is a pattern.
    if "Topps" not in card.card_set.allowed_brands:
        specific -= {"prizm"}
    if card.card_set.is_chromium or not specific <= _COLOR_WORDS:
        specific -= {"silver"}
    return specific or _PLAIN_SHINE


def _has_unknown_pattern(title: ParsedTitle, evidence: Evidence) -> bool:
    """Tell whether an unknown word precedes the finish, as in "Tundra Refractor"."""
    words = title.words
    for index in evidence.unknown_indexes:
        if words[index].isalpha() and len(words[index]) > 3 and index + 1 < len(words):
            following = words[index + 1]
            if following == "refractor" or (following == "prizm" and "prizm" in words[:index]):
                return True
    return False


def _is_base(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if card.print_run or card.card_set.has_numbered_base or card.kinds:
        return _has_print_run(title, card)
    if title.print_run or "numbered" in evidence.kinds:
        return False
    # "SP" is common praise, but only a variation or an insert is called a super short print.
    return "ssp" not in evidence.short_print_keys or bool(card.card_set.insert_words)


def _has_print_run(title: ParsedTitle, card: CardProfile) -> bool:
    """Tell whether the print runs agree, or either is unknown."""
    return not (title.print_run and card.print_run) or title.print_run == card.print_run
