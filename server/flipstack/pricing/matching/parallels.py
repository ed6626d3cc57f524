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
# Before this year, a colour describes the base card's design, and a metal a later replica.
_FIRST_COLOR_PARALLEL_YEAR = 1992
_METAL_WORDS = frozenset({"gold", "silver", "bronze", "platinum"})
# From this year, the ordinary version of a Topps or Bowman chromium insert is a refractor.
_FIRST_REFRACTOR_INSERT_YEAR = 2010
_PAPER_PARALLEL_WORDS = _COLOR_WORDS | {"foil", "parallel", "variation"}


def is_same_parallel(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if not card.parallel_words <= title.terms or _has_unknown_pattern(title, evidence, card):
        return False
    if not (
        card.parallel_keys or card.parallel_words or evidence.parallel_keys or evidence.line_words
    ):
        return _is_base(title, evidence, card)
    # "Prizm" in an Optic title and "Black" in "Topps Chrome Black Refractor" are parallel words.
    keys = evidence.parallel_keys | (evidence.line_words & (card.parallel_keys | {"prizm"}))
    if "variation" in card.parallel_keys and evidence.short_print_keys:
        keys |= {"variation"}
    if not card.parallel_keys and _describes_base_card(keys, evidence, card):
        keys = frozenset()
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


def has_chromium_parallel(evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether the card and the title have a parallel that a paper set is unlikely to have."""
    is_plain_color = evidence.parallel_keys <= _PAPER_PARALLEL_WORDS
    return bool(card.parallel_keys) and not is_plain_color


def _describes_base_card(keys: Set[str], evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether the parallel words in `keys` are true of every copy of this card."""
    year = card.year or 0
    if keys == {"foil"}:
        return year in _FOIL_BASE_YEARS
    if keys <= _COLOR_WORDS:
        return 0 < year < _FIRST_COLOR_PARALLEL_YEAR and keys.isdisjoint(_METAL_WORDS)
    if not card.card_set.is_insert or not keys <= {"refractor", "prizm"}:
        return False
    is_refractor_insert = (
        keys == {"refractor"}
        and "Topps" in card.card_set.allowed_brands
        and year >= _FIRST_REFRACTOR_INSERT_YEAR
        and not card.card_number.isdigit()
        and not card.kinds
    )
    # A short-printed insert has no plain refractor parallel either.
    return is_refractor_insert or bool(evidence.short_print_keys)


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
    # Football's unnumbered Lazer and Disco are orange, whether or not the seller says so.
    if (
        card.sport == "football"
        and "prizm" in card.card_set.words
        and specific & {"lazer", "disco"}
    ):
        specific -= {"orange"}
    return specific or _PLAIN_SHINE


def _has_unknown_pattern(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether an unknown word precedes the finish, as in "Tundra Refractor"."""
    words = title.words
    for index in evidence.unknown_indexes:
        word, next_word = words[index : index + 2]
        is_finish = next_word == "refractor" or (next_word == "prizm" and "prizm" in words[:index])
        if is_finish and len(word) > 3 and not card.player.is_name(word):
            return True
    return False


def _is_base(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if card.print_run or card.card_set.has_numbered_base or card.kinds:
        return _has_print_run(title, card)
    if title.print_run or "numbered" in evidence.kinds:
        return False
    # "SP" is common praise, but only a variation or an insert is called a super short print.
    return "ssp" not in evidence.short_print_keys or card.card_set.is_insert


def _has_print_run(title: ParsedTitle, card: CardProfile) -> bool:
    """Tell whether the print runs agree, or either is unknown."""
    return not (title.print_run and card.print_run) or title.print_run == card.print_run
