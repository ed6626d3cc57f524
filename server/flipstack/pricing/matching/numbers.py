"""Read years, print runs, card numbers and quantities from a folded title.

Each `extract_` function returns its values and the text without them. Call them in this file's
order: "2018/19" must be taken as a season before "/19" can be taken as a print run.
"""

# Otherwise the nested functions' annotations are evaluated again for every title.
from __future__ import annotations

import re

from flipstack.hobby.vocabulary import get_listing_words
from flipstack.pricing.matching.wording import SEPARATOR

_GAP = f" {SEPARATOR} "
_HONORS = "|".join(honor.replace(" ", "[- ]") for honor in get_listing_words("honors"))

# These patterns consume their first character and then look behind it, because `re` skips
# quickly to a leading character class but tries a leading assertion at every position.
_YEAR = re.compile(
    r"(?P<year>[12](?<![\w#$].)(?<![\d #]/.)(?<!project .)(?:(?<=1)9|(?<=2)0)\d\d)"
    r"(?:(?:\s?[-/]\s?| (?=\d\d ))(?P<end>(?:19|20)?\d\d))?(?!\d)"
    rf"(?P<honor> (?:{_HONORS})\b)?"
)
_SHORT_SEASON = re.compile(r"([0-9](?<![\w#/-].)\d)([-/])(\d\d)(?![\w/-])")
_SHORT_YEAR = re.compile(
    r"^\W*([5-9]\d|[012]\d) (?=topps|bowman|fleer|donruss|panini|prizm|upper|ud\b)"
)
_CENTURY_PIVOT = 40

_PRINT_RUN = re.compile(
    r"(?:#d?\s?)?(?:(?<![\w.-])\d{1,4}/|(?<![\d.])/\s?|(?<=\d)/)(\d{1,4})(?![\w/.?])"
    r"|\b1\s?of\s?(1)\b"
)
# Home runs and stolen bases in a season.
_BASEBALL_FEATS = ("30/30", "40/40", "50/50", "40/70")
_NUMBER_ABBREVIATION = re.compile(r"no(?<!\wno)\.?\s?(?=\d)")
_MARKED_NUMBER = re.compile(
    r"#\s?(?!d\b|ed\b)"
    r"(?!(?<=pick #)[1-5]\b|1 prospect)"
    r"(?!\d+ (?:overall|draft pick|pick|prospect in|ranked|seed)\b)"
    r"([a-z]{1,4} \d{1,3}(?![\w.])|[a-z0-9]+(?:-[a-z0-9]+)*)"
)
_QUANTITY = re.compile(
    r"[0-9](?<![\w.].)(?<!series .)(?:"
    # "5 card", "100 cards", "3x" but not "3x MVP"
    r"(?:(?<=[2-9])|\d)\+?[- ]?(?:card|ct|count|pc|different)\b"
    r"|(?:(?<=[2-9])|\d{1,3})\+?[- ]?(?:cards|rookies|rcs|copies)\b"
    rf"|(?:(?<=[2-9])|\d)\s?x\b(?![\s-]?(?:{_HONORS}|\d\b|fractor))"
    # "(2)" unless it ends the title, where it is a copy's index; "x 3", "qty 2"
    r"|(?<=\(.)(?:(?<=[2-9])|(?<=1)\d)\)\s*[a-z|]"
    r"|(?:(?<=\bx .)|(?<=qty .)|(?<=qty: .)|(?<=quantity .))(?:(?<=[2-9])|\d)\b"
    r")"
)
_MULTIPLIER = re.compile(r"x(?<!\wx)(?:[2-9]|\d\d)\b")
_ADDITION = re.compile(r" \+\s*(?!free|fast|ship|case|top|mag|one touch|sleeve|holder)[a-z0-9]")
_LEADING_QUANTITY = re.compile(r"[^\w|]*(?:[2-9]|[1-4]\d|two|three|four|five)[\s)\]]")


def extract_years(text: str) -> tuple[list[int], bool, str]:
    """Return the years in order, and whether any is a season, which counts as its first year."""
    years: list[int] = []
    seasons: list[int] = []

    def collect_year(match: re.Match[str]) -> str:
        year_text, end, honor = match.groups("")
        year = int(year_text)
        if not honor or match.start() == 0:
            years.append(year)
        # In "2023 - 25 cards", the second number is no part of a season.
        if not end or int(end) % 100 != (year + 1) % 100:
            return _GAP + end + honor
        seasons.append(year)
        return _GAP + honor

    def collect_short_season(match: re.Match[str]) -> str:
        year = _expand_year(match[1])
        is_season = int(match[3]) == (year + 1) % 100
        # Beside another year, "24/25" is a serial number.
        if not is_season or (match[2] == "/" and years and year not in years):
            return match[0]
        years.append(year)
        seasons.append(year)
        return _GAP

    text = _YEAR.sub(collect_year, text)
    if "-" in text or "/" in text:
        text = _SHORT_SEASON.sub(collect_short_season, text)
    if not years and (match := _SHORT_YEAR.match(text)):
        return [_expand_year(match[1])], False, text[match.end() :]
    return years, bool(seasons), text


def _expand_year(two_digits: str) -> int:
    return int(two_digits) + (2000 if int(two_digits) < _CENTURY_PIVOT else 1900)


def extract_print_run(text: str) -> tuple[int | None, str]:
    """Return 99 for "/99", "12/99" or "#'d 12/99", and 1 for "1 of 1"."""
    match = _PRINT_RUN.search(text) if "/" in text or "of 1" in text or "1of1" in text else None
    if match is None or match[0] in _BASEBALL_FEATS:
        return None, text
    return int(match[1] or match[2]), text[: match.start()] + _GAP + text[match.end() :]


def extract_card_numbers(text: str) -> tuple[list[str], str]:
    """Return the numbers marked with "#" or "No.", as written. "#1 overall" is a draft rank."""
    parts = _MARKED_NUMBER.split(_NUMBER_ABBREVIATION.sub("#", text) if "no" in text else text)
    return parts[1::2], _GAP.join(parts[::2])


def has_quantity(text: str) -> bool:
    """Tell whether `text` counts several cards: "(3) ...", "x2", "5 cards", "... + more"."""
    return bool(
        _LEADING_QUANTITY.match(text)
        or _QUANTITY.search(text)
        or ("x" in text and _MULTIPLIER.search(text))
        or ("+" in text and _ADDITION.search(text))
    )
