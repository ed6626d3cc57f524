"""Names the set of a card without a product line, from its trademarks, logos and number."""

import re
from dataclasses import replace
from functools import cache

from flipstack.cards.attributes import Sport
from flipstack.hobby.text import split_words
from flipstack.hobby.vocabulary import Brand, ProductLine, get_teams
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.brand import (
    BrandEvidence,
    collect_brand_evidence,
    rank_brands,
)
from flipstack.identification.parsing.line_kinds import is_legal
from flipstack.identification.parsing.set_names import add_competition, get_set_name
from flipstack.identification.text import CardText, compact_text

# Before the first year a manufacturer's name implied its flagship set. After the second it had
# so many products that its name alone implies nothing.
FIRST_MULTI_PRODUCT_YEAR = 1991
LAST_FEW_PRODUCT_YEAR = 1999
# From this year, subsets such as Collector's Choice became products of their own.
FIRST_SPIN_OFF_YEAR = 1994
MIN_FUZZY_LINE_LENGTH = 6
TRADEMARK_CONFIDENCE = 0.9
UNCERTAIN_CONFIDENCE = 0.5
MAX_ALTERNATIVE_COUNT = 4

_COPYRIGHT_HOLDER = re.compile(
    r"(?:19|20)\d\d,? (?:the )?([a-z][a-z' -]{2,30}?),? "
    r"(?:trading|cards|sports|company|co\b|inc|llc|ltd)",
    re.IGNORECASE,
)


def infer_set_name(
    text: CardText, year: int | None, sport: Sport | None, card_number: str | None
) -> Reading[str]:
    evidence = collect_brand_evidence(text)
    brands = rank_brands(evidence, year)
    if not brands:
        return _find_copyright_holder(text)
    readings = _list_brand_sets(brands[0], evidence, year, card_number or "")
    readings += [Reading(brand.term.name) for brand in brands[1:]]
    if sport is Sport.SOCCER:
        readings.insert(0, _add_competition(readings[0], evidence))
    best, *others = dict.fromkeys(reading.value or "" for reading in readings)
    return Reading(best, readings[0].confidence, tuple(others[:MAX_ALTERNATIVE_COUNT]))


def _find_copyright_holder(text: CardText) -> Reading[str]:
    for line in filter(is_legal, text.back.lines):
        match = _COPYRIGHT_HOLDER.search(line.text)
        if match and split_words(match[1])[0] not in lexicon.get_non_name_words():
            return Reading(lexicon.format_title(match[1]), UNCERTAIN_CONFIDENCE)
    return Reading()


def _list_brand_sets(
    brand: Brand, evidence: BrandEvidence, year: int | None, card_number: str
) -> list[Reading[str]]:
    """Return the brand's sets that the card supports, the most specific first."""
    by_name = [
        Reading(get_set_name(line), confidence)
        for line in brand.lines
        if (confidence := _rate_product_line(line, evidence, year))
    ]
    by_name.sort(key=lambda reading: (-len(split_words(reading.value or "")), -reading.confidence))
    by_number = [
        Reading(entry.set, UNCERTAIN_CONFIDENCE if entry.is_ambiguous else 0.75)
        for entry in lexicon.get_number_patterns()
        if entry.brand == brand.term.name and re.fullmatch(entry.pattern, card_number)
    ]
    readings = [
        *by_number,
        *by_name,
        Reading(brand.term.name, _rate_flagship(brand, evidence, year)),
    ]
    # A lettered number marks an insert, which can carry another product's trademark.
    is_named_on_back = any(
        get_set_name(line) == readings[0].value
        and compact_text(line.term.name) in evidence.back_logos
        for line in brand.lines
    )
    if not (by_number or is_named_on_back) and re.search("[A-Za-z]", card_number):
        readings[0] = replace(readings[0], confidence=min(readings[0].confidence, 0.55))
    return readings


def _rate_product_line(line: ProductLine, evidence: BrandEvidence, year: int | None) -> float:
    name = line.term.name
    if any(compact_text(full_name) in evidence.legal_text for full_name in _list_full_names(line)):
        return TRADEMARK_CONFIDENCE
    if name in lexicon.get_phrases("ambiguous_lines"):
        is_possible = evidence.has_logo(name) and (year or 0) >= FIRST_SPIN_OFF_YEAR
        return UNCERTAIN_CONFIDENCE if is_possible else 0.0
    if line.is_common_word:
        if compact_text(line.set_name) in evidence.logos:
            return 0.7
        is_on_front = compact_text(name) in evidence.front_logos - _get_team_keys()
        return UNCERTAIN_CONFIDENCE if is_on_front else 0.0
    if evidence.has_logo(name) or compact_text(line.set_name) in evidence.logos:
        return 0.75
    if _is_misread_trademark(line, evidence):
        return 0.65
    has_every_word = all(map(evidence.has_logo, name.split()))
    return UNCERTAIN_CONFIDENCE if has_every_word else 0.0


def _list_full_names(line: ProductLine) -> list[str]:
    """Return the names that identify the product wherever they appear in the small print."""
    names = [line.set_name, get_set_name(line)]
    is_distinctive = not line.is_common_word and " " in line.term.name
    if is_distinctive and line.term.name not in lexicon.get_phrases("ambiguous_lines"):
        names.append(line.term.name)
    return [name for name in names if len(name) > 2]


def _is_misread_trademark(line: ProductLine, evidence: BrandEvidence) -> bool:
    is_long = len(compact_text(line.term.name)) >= MIN_FUZZY_LINE_LENGTH
    return is_long and evidence.mentions(line.set_name) and evidence.mentions(line.term.name)


def _rate_flagship(brand: Brand, evidence: BrandEvidence, year: int | None) -> float:
    """Rate the inference that a card which names only its brand is from the flagship set."""
    name = brand.term.name
    if year and year < FIRST_MULTI_PRODUCT_YEAR:
        return 0.9 if evidence.mentions(name) or evidence.has_logo(name) else 0.7
    statements = lexicon.get_phrases("flagship_statements")
    if any(evidence.mentions(text.format(brand=name, year=year)) for text in statements):
        return 0.8
    is_named = evidence.has_logo(name) or (
        evidence.mentions(name) and evidence.has_misread_logo(name)
    )
    return 0.65 if is_named and year and year <= LAST_FEW_PRODUCT_YEAR else UNCERTAIN_CONFIDENCE


def _add_competition(reading: Reading[str], evidence: BrandEvidence) -> Reading[str]:
    """A soccer product is issued for each competition, which the small print licenses."""
    competitions = lexicon.get_replacements("competition_by_phrase")
    competition = next(
        (name for phrase, name in competitions.items() if evidence.mentions(phrase)), ""
    )
    set_name = add_competition(reading.value or "", competition)
    # Topps also issues many small soccer sets that name no trademark but its own.
    is_named = competition and reading.confidence >= TRADEMARK_CONFIDENCE
    return Reading(set_name, 0.7 if is_named else min(reading.confidence, UNCERTAIN_CONFIDENCE))


@cache
def _get_team_keys() -> frozenset[str]:
    return frozenset(compact_text(team.nickname.name) for team in get_teams())
