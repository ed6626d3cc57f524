"""Decide whether a title names the card's parallel."""

from collections.abc import Set

from flipstack.hobby.vocabulary import get_listing_words, get_parallels
from flipstack.pricing.matching.evidence import Evidence
from flipstack.pricing.matching.lexicon import collect_words
from flipstack.pricing.matching.profile import REGIONAL_EDITIONS, CardProfile
from flipstack.pricing.matching.title import ParsedTitle

# Stands for Silver, Holo, Refractor and Prizm, which all name a product's uncoloured parallel.
_UNCOLORED_PARALLEL_KEYS = frozenset({"uncolored"})
_FINISH_WORDS = collect_words(get_parallels().finishes)
_COLOR_WORDS = collect_words(get_parallels().colors)
# A plain refractor's print run is at least this; a lower one belongs to an unnamed colour.
_MIN_UNCOLORED_PRINT_RUN = 250
# The same limit for a numbered base card, autograph or relic.
_MIN_BASE_PRINT_RUN = 10
_ONE_OF_ONE_KEYS = frozenset(get_listing_words("one_of_one_parallels"))
# Many base cards of these years are foil, and sellers say so.
_FOIL_BASE_YEARS = range(1990, 2005)
# Before this year, a colour usually describes the base card's design, and a metal a later replica.
_FIRST_COLOR_PARALLEL_YEAR = 1992
_VARIATION_FEATURES = frozenset(get_listing_words("variation_features"))
_METAL_WORDS = frozenset({"gold", "silver", "bronze", "platinum"})
# From this year, the ordinary version of a Topps or Bowman chromium insert is a refractor.
_FIRST_REFRACTOR_INSERT_YEAR = 2010
_PAPER_PARALLEL_WORDS = _COLOR_WORDS | {"foil", "parallel", "variation"}


def is_same_parallel(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if not card.parallel_words <= title.terms:
        return False
    if evidence.unknown_indexes and _has_unknown_pattern(title, evidence, card):
        return False
    if not (
        card.parallel_keys or card.parallel_words or evidence.parallel_keys or evidence.line_words
    ):
        return _is_base(title, evidence, card)
    # "Prizm" in an Optic title and "Black" in "Topps Chrome Black Refractor" are parallel words.
    keys = evidence.parallel_keys | (evidence.line_words & (card.parallel_keys | {"prizm"}))
    if "variation" in card.parallel_keys and evidence.short_print_keys:
        keys |= {"variation"}
    if not card.parallel_keys and _describes_base_card(keys, title, evidence, card):
        keys = frozenset()
    expected = _reduce_keys(card.parallel_keys, card)
    actual = _reduce_keys(keys, card)
    if card.parallel_words:
        has_same_keys = actual - _UNCOLORED_PARALLEL_KEYS == expected - _UNCOLORED_PARALLEL_KEYS
        return has_same_keys and _allows_print_run(title, card, minimum=1)
    if actual != expected:
        return False
    if not expected:
        return _is_base(title, evidence, card)
    if expected == _UNCOLORED_PARALLEL_KEYS and _has_other_regional_edition(title, card):
        return False
    return _allows_print_run(title, card, minimum=_get_min_print_run(expected, card))


def has_chromium_parallel(evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether the card and the title have a parallel that a paper set is unlikely to have."""
    is_plain_color = evidence.parallel_keys <= _PAPER_PARALLEL_WORDS
    return bool(card.parallel_keys) and not is_plain_color


def _describes_base_card(
    keys: Set[str], title: ParsedTitle, evidence: Evidence, card: CardProfile
) -> bool:
    """Tell whether the parallel words in `keys` are true of every copy of this card."""
    year = card.year or 0
    if keys == {"foil"}:
        return year in _FOIL_BASE_YEARS
    if keys <= _COLOR_WORDS:
        return (
            0 < year < _FIRST_COLOR_PARALLEL_YEAR
            and keys.isdisjoint(_METAL_WORDS)
            and _VARIATION_FEATURES.isdisjoint(title.terms)
        )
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
    return specific or _UNCOLORED_PARALLEL_KEYS


def _has_unknown_pattern(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether an unknown word precedes the finish, as in "Tundra Refractor"."""
    words = title.words
    for index in evidence.unknown_indexes:
        word, next_word = words[index : index + 2]
        is_finish = next_word == "refractor" or (next_word == "prizm" and "prizm" in words[:index])
        if is_finish and len(word) > 3 and not card.player.is_name(word):
            return True
    return False


def _has_other_regional_edition(title: ParsedTitle, card: CardProfile) -> bool:
    """Tell whether `title` names one of Panini's regional editions that `card` does not."""
    if REGIONAL_EDITIONS.isdisjoint(title.terms) or "Panini" not in card.card_set.allowed_brands:
        return False
    return not card.known_words.issuperset(REGIONAL_EDITIONS & title.terms)


def _is_base(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    if _has_other_regional_edition(title, card):
        return False
    card_set = card.card_set
    if card.print_run or card_set.has_numbered_base:
        return _allows_print_run(title, card, minimum=_MIN_BASE_PRINT_RUN)
    if card.kinds:
        # A chromium product numbers only the parallels of its main autograph set.
        if card.kinds == {"autograph"} and card_set.is_chromium and not card_set.is_insert:
            return not title.print_run
        return _allows_print_run(title, card, minimum=_MIN_BASE_PRINT_RUN)
    if title.print_run or "numbered" in evidence.kinds:
        return False
    # "SP" is common praise, but only a variation or an insert is called a super short print.
    return "ssp" not in evidence.short_print_keys or card.card_set.is_insert


def _get_min_print_run(parallel_keys: Set[str], card: CardProfile) -> int:
    """Return the lowest print run that the parallel with `parallel_keys` is likely to have."""
    is_unnumbered = card.is_unnumbered_parallel and not card.kinds
    if parallel_keys == _UNCOLORED_PARALLEL_KEYS or is_unnumbered:
        return _MIN_UNCOLORED_PRINT_RUN
    return 2 if _ONE_OF_ONE_KEYS.isdisjoint(parallel_keys) else 1


def _allows_print_run(title: ParsedTitle, card: CardProfile, *, minimum: int) -> bool:
    """Compare the title's print run with the card's, or with `minimum` if that is unknown."""
    if not title.print_run:
        return True
    return title.print_run == card.print_run if card.print_run else title.print_run >= minimum
