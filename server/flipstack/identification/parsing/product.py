"""Names the set from the product line, or else from the small print, logos and card number."""

import re
from dataclasses import dataclass
from functools import cache

from flipstack.cards.attributes import Sport
from flipstack.hobby import vocabulary
from flipstack.hobby.text import split_words
from flipstack.hobby.vocabulary import Brand, ProductLine
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import (
    is_legal,
    is_prose,
    join_legal_text,
    list_display_lines,
)
from flipstack.identification.parsing.set_names import get_set_name, resolve_set_name
from flipstack.identification.text import CardText, compact_text

# Before this year a manufacturer made few products, so its name alone implies its flagship set.
FIRST_MULTI_PRODUCT_YEAR = 1991
RELIABLE_SCORE = 0.9
MAX_ALTERNATIVE_COUNT = 4

_PRODUCT_LINE = re.compile(
    r"(?P<year>(?:19|20)\d\d)(?:\s?[-–/]\s?(?:\d\d)?\d\d)?\s*(?P<name>[A-Za-z0][^©]{2,60}?)"
    rf"\s*(?P<sport>{'|'.join(sport.replace('o', '[o0]') for sport in Sport)})?\W*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class PrintedProduct:
    """A line such as "2023-24 PANINI - SELECT BASKETBALL"."""

    year: int
    set_name: Reading[str]


@dataclass(frozen=True)
class _Evidence:
    legal_text: str
    logos: frozenset[str]
    front_logos: frozenset[str]


def find_printed_product(text: CardText) -> PrintedProduct | None:
    products = []
    for line in text.back.lines:
        match = _PRODUCT_LINE.fullmatch(line.text)
        if match is None or is_legal(line) or is_prose(line):
            continue
        set_name, is_known = resolve_set_name(match["name"])
        first_word = split_words(set_name)[0] if split_words(set_name) else ""
        names_publisher = first_word and first_word in join_legal_text(text.back.lines)
        is_heading = first_word in lexicon.get_layout_words()
        is_branded = is_known or first_word in _get_brand_words()
        if is_branded or (match["sport"] and names_publisher and not is_heading):
            is_reliable = line.score >= RELIABLE_SCORE and match["sport"]
            confidence = (
                (0.97 if is_reliable else 0.7) if is_known else 0.75 if is_reliable else 0.5
            )
            products.append(PrintedProduct(int(match["year"]), Reading(set_name, confidence)))
    return max(products, key=lambda product: product.set_name.confidence, default=None)


def infer_set_name(
    text: CardText, year: int | None, sport: Sport | None, card_number: str | None
) -> Reading[str]:
    """Name the set of a card that prints no product line."""
    evidence = _Evidence(
        join_legal_text(text.lines), _list_logos(text, "lines"), _list_logos(text, "front")
    )
    brands = _rank_brands(evidence, year)
    if not brands:
        return Reading()
    brand = brands[0]
    readings = sorted(
        filter(None, (_match_product_line(brand, line, evidence) for line in brand.lines)),
        key=lambda reading: (-len(split_words(reading.value or "")), -reading.confidence),
    )
    readings = [*_match_number_patterns(brand, card_number), *readings]
    readings.append(Reading(brand.term.name, _rate_flagship(brand, evidence, year)))
    readings += [Reading(other.term.name) for other in brands[1:]]
    if sport is Sport.SOCCER:
        readings.insert(0, _add_competition(readings[0], evidence))
    best, *others = dict.fromkeys(reading.value or "" for reading in readings)
    return Reading(best, readings[0].confidence, tuple(others[:MAX_ALTERNATIVE_COUNT]))


def _list_logos(text: CardText, sides: str) -> frozenset[str]:
    """Return each display line, and each pair of adjacent ones, without years."""
    groups = [text.front.lines] if sides == "front" else [text.front.lines, text.back.lines]
    logos = set()
    for lines in map(list_display_lines, groups):
        logos |= {line.compact for line in lines}
        logos |= {a.compact + b.compact for a in lines for b in lines if a.is_followed_by(b)}
    return frozenset(re.sub(r"^\d{2,}|(\d{2,}|tm)$", "", logo) for logo in logos)


def _has_logo(logos: frozenset[str], *names: str) -> bool:
    return any(lexicon.find_similar(compact_text(name), logos) for name in names)


def _is_in_legal_text(evidence: _Evidence, name: str) -> bool:
    return lexicon.contains_similar(evidence.legal_text, name)


def _rank_brands(evidence: _Evidence, year: int | None) -> list[Brand]:
    """Order the brands that the card names. One that its manufacturer owns outranks the owner."""
    makers = {
        maker.name
        for maker in vocabulary.get_manufacturers()
        if any(_is_in_legal_text(evidence, name) for name in maker.spellings)
    }
    weights = {}
    for brand in vocabulary.get_brands():
        name = brand.term.name
        set_names = [line.set_name for line in brand.lines]
        has_logo = _has_logo(evidence.logos, name, *set_names) or any(
            compact_text(alias) in evidence.logos for alias in brand.term.aliases if " " in alias
        )
        is_named = name in makers or _is_in_legal_text(evidence, name)
        other_makers = makers.intersection(brand.manufacturers) - {name}
        is_foreign = bool(makers) and not makers.intersection(brand.manufacturers)
        if (has_logo or is_named) and brand.first_year <= (year or brand.first_year) + 1:
            weights[brand] = has_logo + 1.5 * is_named + 2 * bool(other_makers) - 3 * is_foreign
    return sorted(weights, key=lambda brand: -weights[brand])


def _match_product_line(
    brand: Brand, line: ProductLine, evidence: _Evidence
) -> Reading[str] | None:
    name = line.term.name
    set_name = get_set_name(line)
    if compact_text(line.set_name) in evidence.legal_text:
        return Reading(set_name, 0.9)
    is_ambiguous = name in lexicon.get_phrases("ambiguous_lines")
    is_distinctive = not line.is_common_word and not is_ambiguous
    if _has_logo(evidence.logos - {compact_text(brand.term.name)}, line.set_name) and any(
        lexicon.contains_similar(logo, name) for logo in evidence.logos
    ):
        return Reading(set_name, 0.8 if is_distinctive else 0.55)
    if is_distinctive:
        is_trademarked = _is_in_legal_text(evidence, line.set_name) and len(name) > 5
        is_listed = compact_text(f"{brand.term.name} {name}") in evidence.legal_text
        if is_trademarked or is_listed or _has_logo(evidence.logos, *line.term.spellings):
            return Reading(set_name, 0.75)
        if " " in name and all(_has_logo(evidence.logos, word) for word in name.split()):
            return Reading(set_name, 0.55)
    elif not is_ambiguous and compact_text(name) in evidence.front_logos - _get_team_keys():
        return Reading(set_name, 0.5)
    return None


def _match_number_patterns(brand: Brand, card_number: str | None) -> list[Reading[str]]:
    return [
        Reading(entry.set, 0.75)
        for entry in lexicon.get_number_patterns()
        if entry.brand == brand.term.name and re.fullmatch(entry.pattern, card_number or "")
    ]


def _rate_flagship(brand: Brand, evidence: _Evidence, year: int | None) -> float:
    """Rate the inference that a card which names only its brand is from the flagship set."""
    name = brand.term.name
    if not _is_in_legal_text(evidence, name) and not _has_logo(evidence.logos, name):
        return 0.7 if (year or FIRST_MULTI_PRODUCT_YEAR) < FIRST_MULTI_PRODUCT_YEAR else 0.4
    if (year or FIRST_MULTI_PRODUCT_YEAR) < FIRST_MULTI_PRODUCT_YEAR:
        return 0.9
    statements = (f"{name} is a registered trademark", f"{name} are registered trademarks")
    if any(_is_in_legal_text(evidence, statement) for statement in statements):
        return 0.8
    return 0.65 if (year or 0) < 2000 else 0.45


def _add_competition(reading: Reading[str], evidence: _Evidence) -> Reading[str]:
    """A soccer product is issued once for each competition, which the small print licenses."""
    licensed = (
        name for name in lexicon.get_phrases("competitions") if _is_in_legal_text(evidence, name)
    )
    competition = "" if "Merlin" in (reading.value or "") else next(licensed, "")
    return Reading(f"{reading.value} {competition}".strip(), min(reading.confidence, 0.5))


@cache
def _get_brand_words() -> frozenset[str]:
    names = (brand.term.name for brand in vocabulary.get_brands())
    return frozenset(split_words(name)[0] for name in names) - lexicon.get_layout_words()


@cache
def _get_team_keys() -> frozenset[str]:
    return frozenset(compact_text(team.nickname.name) for team in vocabulary.get_teams())
