"""Read years, print runs, card numbers and quantities from a folded title.

Each `extract_` function returns its values and the text without them. Call them in this file's
order: "2018/19" must be taken as a season before "/19" can be taken as a print run.
"""

import re

from flipstack.hobby.vocabulary import get_listing_words
from flipstack.pricing.matching.wording import SEPARATOR

_GAP = f" {SEPARATOR} "
_HONORS = "|".join(honor.replace(" ", "[- ]") for honor in get_listing_words("honors"))

_YEAR = re.compile(
    r"(?=[12])(?<![\w#$])(?<!\d/)(?<![ #]/)(?<!project )(?P<year>(?:19|20)\d\d)"
    r"(?:\s?[-/]\s?(?P<end>(?:19|20)?\d\d))?(?!\d)"
    rf"(?P<honor> (?:{_HONORS})\b)?"
)
_SHORT_SEASON = re.compile(r"(?=\d)(?<![\w#/-])(\d\d)([-/])(\d\d)(?![\w/-])")
_SHORT_YEAR = re.compile(r"^\W*([5-9]\d|[012]\d) (?=topps|bowman|fleer|donruss|panini|upper|ud\b)")
_CENTURY_PIVOT = 40

_PRINT_RUN = re.compile(
    r"(?:#d?\s?)?(?:(?<![\w.-])\d{1,4}/|(?<![\d.])/\s?|(?<=\d)/)(\d{1,4})(?![\w/.])|\b1\s?of\s?(1)\b"
)
_MARKED_NUMBER = re.compile(
    r"(?:#\s?|\bno\.?\s?(?=\d))(?!d\b|ed\b)"
    r"([a-z]{1,4} \d{1,3}(?![\w.])|[a-z0-9]+(?:-[a-z0-9]+)*)"
    r"(?P<rank> (?:overall|draft pick|pick|prospect in|ranked|seed)\b)?"
)
_QUANTITY = re.compile(
    r"(?=[\d(xqt+])(?:"
    r"(?<![\w.])(?<!series )(?:[2-9]|\d\d)\+?[- ]?(?:card|ct|count|pc|different)\b"
    r"|(?<![\w.])(?<!series )(?:[2-9]|\d{2,4})\+?[- ]?(?:cards|rookies|rcs|copies)\b"
    r"|\bx\s?(?:[2-9]|\d\d)\b"
    rf"|\b(?:[2-9]|\d\d)\s?x\b(?!\s?(?:{_HONORS}|\d\b|fractor)|-fractor)"
    r"|\b(?:qty|quantity)(?: of)?[\s:]*(?:[2-9]|\d\d)\b"
    r"|\((?:[2-9]|\d\d)\)\s*(?:cards?|rookies?|rcs?)\b"
    r"|(?<=\s)\+\s*(?!free|fast|ship|case|top|mag|one touch|sleeve|holder)[a-z0-9]"
    r")"
)
_LEADING_QUANTITY = re.compile(r"\W*(?:[2-9]|[1-4]\d|two|three|four|five)[\s)\]]")


def extract_years(text: str) -> tuple[list[int], str]:
    """Return the years in order of appearance. A season counts as its first year."""
    years: list[int] = []

    def collect_year(match: re.Match[str]) -> str:
        year, end = int(match["year"]), match["end"]
        if not match["honor"] or match.start() == 0:
            years.append(year)
        # In "2023 - 25 cards", the second number is no part of a season.
        unused_end = end if end and int(end) % 100 != (year + 1) % 100 else ""
        return f"{_GAP}{unused_end}{match['honor'] or ''}"

    def collect_short_season(match: re.Match[str]) -> str:
        year = _expand_year(match[1])
        is_season = int(match[3]) == (year + 1) % 100
        # Beside another year, "24/25" is a serial number.
        if not is_season or (match[2] == "/" and years and year not in years):
            return match[0]
        years.append(year)
        return _GAP

    text = _SHORT_SEASON.sub(collect_short_season, _YEAR.sub(collect_year, text))
    if not years and (match := _SHORT_YEAR.match(text)):
        return [_expand_year(match[1])], text[match.end() :]
    return years, text


def _expand_year(two_digits: str) -> int:
    return int(two_digits) + (2000 if int(two_digits) < _CENTURY_PIVOT else 1900)


def extract_print_run(text: str) -> tuple[int | None, str]:
    """Return 99 for "/99", "12/99" or "#'d 12/99", and 1 for "1 of 1"."""
    match = _PRINT_RUN.search(text) if "/" in text or "of" in text else None
    if match is None:
        return None, text
    return int(match[1] or match[2]), text[: match.start()] + _GAP + text[match.end() :]


def extract_card_numbers(text: str) -> tuple[list[str], str]:
    """Return the numbers marked with "#" or "No.", as written. "#1 overall" is a draft rank."""
    card_numbers: list[str] = []

    def collect_card_number(match: re.Match[str]) -> str:
        if not match["rank"]:
            card_numbers.append(match[1])
        return _GAP

    return card_numbers, _MARKED_NUMBER.sub(collect_card_number, text)


def has_quantity(text: str) -> bool:
    """Tell whether `text` counts several cards: "(3) ...", "x2", "5 cards", "... + more"."""
    return bool(_LEADING_QUANTITY.match(text) or _QUANTITY.search(text))
