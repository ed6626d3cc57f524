"""Compare a parsed title with a card."""

from flipstack.hobby.vocabulary import get_sport_markers
from flipstack.pricing.matching.card_numbers import (
    NumberMatch,
    compare_card_numbers,
    has_first_name_and_number,
)
from flipstack.pricing.matching.evidence import Evidence, collect_evidence
from flipstack.pricing.matching.identity import CardIdentity
from flipstack.pricing.matching.lexicon import Kind
from flipstack.pricing.matching.other_players import has_other_given_name, has_second_players_card
from flipstack.pricing.matching.parallels import has_chromium_parallel, is_same_parallel
from flipstack.pricing.matching.profile import CardProfile
from flipstack.pricing.matching.title import ParsedTitle
from flipstack.pricing.matching.types import CompGrade, ExclusionReason

_NUMBER_MATCHES = ("same", "lettered")
# In order of precedence: a pick list often calls itself a lot.
_LISTING_REASONS = (
    ExclusionReason.PICK_LIST,
    ExclusionReason.DIGITAL,
    ExclusionReason.REPRINT,
    ExclusionReason.SEALED_PRODUCT,
    ExclusionReason.LOT,
)
_COPY_REASONS = (
    ExclusionReason.AUTOGRAPH_OR_RELIC,
    ExclusionReason.DAMAGED,
    ExclusionReason.UNCLEAR,
)
_GRADE_BY_PSA_VALUE: dict[float | None, CompGrade] = {9: CompGrade.G9, 10: CompGrade.G10}
_SPECIAL_KINDS: tuple[Kind, ...] = ("autograph", "relic")
# Sellers put "Panini" before any of its brands, whereas "Topps" alone names a set.
_MANUFACTURER_ONLY_BRANDS = frozenset({"Panini"})
_OMITTED_LINE_WORDS = frozenset({"chrome", "mosaic", "optic", "prizm", "select"})
_HIGH_GRADES = ("7", "8", "9", "10")
# Shorter unknown words are mostly sellers' stock codes and initials.
_MIN_NAME_LENGTH = 4
# A throwback set copies a design that is at least this many years old.
_MIN_THROWBACK_AGE = 10


def classify_title(title: ParsedTitle, card: CardIdentity) -> CompGrade | ExclusionReason:
    """Return the group of comparables that the sale belongs to, or why it belongs to none."""
    profile = card.profile
    evidence = collect_evidence(title, profile)
    number_match = compare_card_numbers(title, profile)
    return (
        _check_listing(title, evidence, profile, number_match)
        or _check_player(title, evidence, profile, number_match)
        or _check_year(title, profile, number_match)
        or _check_set(title, evidence, profile, number_match)
        or _check_card(title, evidence, profile, number_match)
        or _check_version(title, evidence, profile, number_match)
        or _check_detail(title, evidence, profile, number_match)
        or _classify_grade(title, evidence, profile)
    )


def _check_listing(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    """Exclude anything other than one real card."""
    if evidence.reasons and (reason := _find_reason(evidence, _LISTING_REASONS)):
        return reason
    if title.has_quantity or number_match == "several":
        return ExclusionReason.LOT
    if evidence.unknown_indexes and has_second_players_card(title, evidence, card):
        return ExclusionReason.LOT
    # A parallel or a grade shows that "Mega Box" only says where a single card came from.
    is_single_card = number_match != "absent" or title.grades or evidence.parallel_keys
    if "packaging" in evidence.kinds and not is_single_card:
        return ExclusionReason.SEALED_PRODUCT
    return None


def _find_reason(
    evidence: Evidence, reasons: tuple[ExclusionReason, ...]
) -> ExclusionReason | None:
    """Return the first of `reasons` that a phrase in the title gives."""
    return next((reason for reason in reasons if reason in evidence.reasons), None)


def _check_player(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    player = card.player
    if player.surname not in title.terms:
        is_misspelt = (
            number_match in _NUMBER_MATCHES
            and has_first_name_and_number(title, card)
            and player.has_misspelt_surname(title.words)
        )
        return None if is_misspelt else ExclusionReason.OTHER_PLAYER
    is_senior = "sr" in title.terms or "sr" in player.suffixes
    if is_senior and ("jr" in title.terms or "jr" in player.suffixes):
        return ExclusionReason.OTHER_PLAYER
    if has_other_given_name(title, evidence, card, has_card_number=number_match in _NUMBER_MATCHES):
        return ExclusionReason.OTHER_PLAYER
    return None


def _check_year(
    title: ParsedTitle, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    if card.year is None or not title.years:
        return None
    # A reissue names both sets: "1952 Topps #311 1996 Topps". A season's second year is no reissue.
    if title.latest_set_year and title.latest_set_year > card.year + 1:
        return ExclusionReason.OTHER_YEAR
    if title.years[0] == card.year:
        return None
    if number_match in _NUMBER_MATCHES:
        # A throwback design's year can come first: "1989 Design 2024 Topps".
        if max(title.years) == card.year and card.year - title.years[0] >= _MIN_THROWBACK_AGE:
            return None
        # Sellers also name a season by its second year.
        if card.has_seasons and title.years == [card.year + 1] and not title.has_season:
            return None
    return ExclusionReason.OTHER_YEAR


def _check_set(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    card_set = card.card_set
    if not evidence.brands <= card_set.allowed_brands:
        return ExclusionReason.OTHER_SET
    has_same_line = not evidence.line_words and card_set.line_words <= title.terms
    if not has_same_line and not _implies_line(title, evidence, card, number_match):
        return ExclusionReason.OTHER_SET
    has_brand = card_set.has_exclusive_line or card_set.brands <= evidence.brands
    if number_match in _NUMBER_MATCHES:
        # A manufacturer's name alone is its own set: O-Pee-Chee and Topps share their numbers.
        is_manufacturers_set = not has_brand and not evidence.brands <= _MANUFACTURER_ONLY_BRANDS
        is_other_set = is_manufacturers_set and number_match == "same"
    else:
        is_other_set = not has_brand or not _has_same_sport(evidence, card)
    return ExclusionReason.OTHER_SET if is_other_set else None


def _implies_line(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> bool:
    """Tell whether the rest of the title accounts for the line words that differ."""
    card_set = card.card_set
    implied_words = card_set.implied_words if number_match == "lettered" else frozenset()
    if evidence.line_words - card.parallel_keys - {"prizm"} - implied_words:
        return False
    missing_words = card_set.line_words - title.terms - implied_words
    # A player's "1st Bowman" is in one product only.
    is_first_bowman = "1st" in title.terms and "Bowman" in evidence.brands
    if not missing_words or (is_first_bowman and missing_words == {"draft"}):
        return True
    if missing_words != card_set.line_words or not has_first_name_and_number(title, card):
        return False
    # "Donruss #244 Purple Shock" can only be Optic.
    if missing_words <= _OMITTED_LINE_WORDS:
        return has_chromium_parallel(evidence, card)
    # "Panini Kaboom #21" needs no "Absolute". Chromium products reuse a paper set's inserts.
    names_insert = bool(card_set.insert_words) and card_set.insert_words <= title.terms
    return names_insert and not card_set.is_chromium


def _has_same_sport(evidence: Evidence, card: CardProfile) -> bool:
    competitions = evidence.sports.difference(get_sport_markers())
    if competitions and card.competitions and competitions.isdisjoint(card.competitions):
        return False
    # Soccer is also sold as football.
    sports = evidence.sports - {"football"} if card.sport == "soccer" else evidence.sports
    return not card.sport or not sports or card.sport in sports


def _check_card(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    """Exclude the player's other cards in the same product."""
    if number_match == "different":
        return ExclusionReason.OTHER_CARD
    if number_match == "lettered" or (number_match == "same" and card.has_high_number):
        return None
    is_other_card = not card.card_set.insert_words <= title.terms or "insert" in evidence.kinds
    if number_match == "absent":
        is_other_card |= "subset" in evidence.kinds or not card.card_set.subset_words <= title.terms
    return ExclusionReason.OTHER_CARD if is_other_card else None


def _check_version(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    """Exclude signed, memorabilia, parallel and damaged copies of the card."""
    if evidence.kinds or card.kinds:
        reason = _check_autograph_and_relic(evidence, card, number_match)
        if reason:
            return reason
    if not is_same_parallel(title, evidence, card):
        return ExclusionReason.OTHER_PARALLEL
    return _find_reason(evidence, _COPY_REASONS) if evidence.reasons else None


def _check_autograph_and_relic(
    evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    if card.kinds and number_match == "lettered":
        return None
    for kind in _SPECIAL_KINDS:
        is_implied = kind == "autograph" and card.has_autograph_number
        if kind in evidence.kinds and kind not in card.kinds and not is_implied:
            return ExclusionReason.AUTOGRAPH_OR_RELIC
    # Sellers of a patch autograph may name only the autograph.
    required_kind = "autograph" if "autograph" in card.kinds else "relic"
    if card.kinds and required_kind not in evidence.kinds:
        return ExclusionReason.OTHER_CARD
    return None


def _check_detail(
    title: ParsedTitle, evidence: Evidence, card: CardProfile, number_match: NumberMatch
) -> ExclusionReason | None:
    """Without the card's number, require its year and no word that could name another card."""
    if number_match in _NUMBER_MATCHES:
        return None
    if card.year and set(title.years) != {card.year}:
        return ExclusionReason.UNCLEAR
    if card.has_autograph_number and "autograph" not in evidence.kinds:
        return ExclusionReason.UNCLEAR
    # A title that names the insert, the subset or the base set has said which card it is.
    if card.card_set.insert_words or evidence.has_base_subset or "base" in title.terms:
        return None
    for index in evidence.unknown_indexes:
        word = title.words[index]
        if len(word) >= _MIN_NAME_LENGTH and not card.player.is_name(word):
            return ExclusionReason.UNCLEAR
    return None


def _classify_grade(
    title: ParsedTitle, evidence: Evidence, card: CardProfile
) -> CompGrade | ExclusionReason:
    is_called_raw = "ungraded" in evidence.kinds
    if not title.grades:
        is_graded = "graded" in evidence.kinds or _has_unknown_grader(title, evidence, card)
        return ExclusionReason.OTHER_GRADER if is_graded and not is_called_raw else CompGrade.RAW
    # Raw is also a wrestling brand.
    if is_called_raw and "wrestling" not in evidence.sports:
        return ExclusionReason.UNCLEAR
    # A company without a number is a search keyword when another has one: "PSA 10 BGS SGC".
    grades = [grade for grade in title.grades if grade.value] or title.grades
    for grade in grades:
        if grade.grader != "PSA":
            return ExclusionReason.OTHER_GRADER
    grade = grades[0]
    if grade.has_qualifier or grades.count(grade) < len(grades):
        return ExclusionReason.OTHER_GRADE
    return _GRADE_BY_PSA_VALUE.get(grade.value) or ExclusionReason.OTHER_GRADE


def _has_unknown_grader(title: ParsedTitle, evidence: Evidence, card: CardProfile) -> bool:
    """Tell whether an unknown acronym precedes a high grade, as in "XYZ 9"."""
    for index in evidence.unknown_indexes:
        word, next_word = title.words[index : index + 2]
        if next_word in _HIGH_GRADES and len(word) in (3, 4) and word not in card.card_number:
            return True
    return False
