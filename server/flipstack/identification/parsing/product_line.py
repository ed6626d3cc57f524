"""Reads a line such as "2023-24 PANINI - SELECT BASKETBALL", which gives the year and the set."""

import re
from dataclasses import dataclass
from functools import cache

from flipstack.cards.attributes import Sport
from flipstack.hobby.text import split_words
from flipstack.hobby.vocabulary import get_brands
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing import lexicon
from flipstack.identification.parsing.line_kinds import is_legal, is_prose, join_legal_text
from flipstack.identification.parsing.set_names import resolve_set_name
from flipstack.identification.parsing.year import is_plausible_year, parse_copyright_year
from flipstack.identification.text import CardText, TextLine

RELIABLE_SCORE = 0.9
MIN_SPORT_SIMILARITY = 75
# Large enough that a misread last digit of the copyright year does not discard the product line.
MAX_COPYRIGHT_DELAY_YEARS = 9

_SPORTS = "|".join(sport.replace("o", "[o0]") for sport in Sport)
_YEAR_AND_NAME = (
    r"(?P<year>(?:19|20)\d\d)(?:\s?[-–/]\s?(?:\d\d)?\d\d)?\s*(?P<name>[A-Z0][^©,]{2,60}?)"
)
_PRODUCT_LINE = re.compile(rf"{_YEAR_AND_NAME}\s*(?P<sport>{_SPORTS})?\W*", re.IGNORECASE)
# On a row that it shares with the copyright notice, only the sport marks the product's end.
_PRODUCT_IN_SMALL_PRINT = re.compile(
    rf"(?<!©)(?<!© ){_YEAR_AND_NAME}\s*(?P<sport>{_SPORTS})", re.IGNORECASE
)


@dataclass(frozen=True)
class PrintedProduct:
    year: Reading[int]
    set_name: Reading[str]


def find_printed_product(text: CardText) -> PrintedProduct | None:
    legal_text = join_legal_text(text.back.lines)
    # A reprint or a throwback design names a product much older than its copyright.
    min_year = (parse_copyright_year(text).value or 0) - MAX_COPYRIGHT_DELAY_YEARS
    products = [
        product
        for line in text.back.lines
        if (product := _parse_line(line, legal_text)) and (product.year.value or 0) >= min_year
    ]
    return max(products, key=lambda product: product.set_name.confidence, default=None)


def _parse_line(line: TextLine, legal_text: str) -> PrintedProduct | None:
    text = _repair_sport(line.text)
    match = (_PRODUCT_IN_SMALL_PRINT.search if is_legal(line) else _PRODUCT_LINE.fullmatch)(text)
    if not match or not is_plausible_year(int(match["year"])) or is_prose(line):
        return None
    set_name, is_known = resolve_set_name(match["name"])
    if is_legal(line) and not is_known:
        return None
    first_word = next(iter(split_words(set_name)), "")
    # A brand that the vocabulary lacks is recognised by its copyright line.
    is_publisher = first_word in legal_text and first_word not in lexicon.get_layout_words()
    is_branded = any(word in _get_brand_words() for word in split_words(match["name"])[:1])
    if not first_word or not (is_branded or (match["sport"] and (is_known or is_publisher))):
        return None
    is_reliable = line.score >= RELIABLE_SCORE
    if is_known:
        confidence = 0.97 if is_reliable and match["sport"] else 0.7
    else:
        confidence = 0.75 if is_reliable and match["sport"] else 0.5
    year = Reading(int(match["year"]), 0.97 if is_reliable else 0.65)
    return PrintedProduct(year, Reading(set_name, confidence))


def _repair_sport(text: str) -> str:
    """Correct a misread last word, such as "FOOTSALL"."""
    start, _, last_word = text.rpartition(" ")
    sport = lexicon.find_similar(last_word.lower(), list(Sport), MIN_SPORT_SIMILARITY)
    return f"{start} {sport.upper()}" if sport else text


@cache
def _get_brand_words() -> frozenset[str]:
    first_words = (split_words(brand.term.name)[0] for brand in get_brands())
    return frozenset(first_words) - lexicon.get_layout_words()
