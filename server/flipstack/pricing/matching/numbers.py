"""Read years, print runs, card numbers and quantities from a folded title.

Each `extract_` function returns its values and the text without them. Call them in this file's
order: "2018/19" must be taken as a season before "/19" can be taken as a print run.
"""

import re

from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import get_brands, get_chromium_words, get_listing_words
from flipstack.pricing.matching.wording import GAP

_HONORS = "|".join(honor.replace(" ", "[- ]") for honor in get_listing_words("honors"))
_PRODUCTS = "|".join(
    normalize_text(spelling)
    for term in (*(brand.term for brand in get_brands()), *get_chromium_words())
    for spelling in term.spellings
)

# These patterns consume their first character and then look behind it, because `re` skips
# quickly to a leading character class but tries a leading assertion at every position.
_YEAR = re.compile(
    r"(?P<year>[12](?:9(?<=19)|0(?<=20))\d\d)(?<![\w#$]....)(?<![\d #]/....)(?<!project ....)"
    r"(?P<suffix>(?:\s?[-/]\s?| (?=\d\d ))(?:19|20)?(?P<end>\d\d)|)(?!\d)"
    rf"(?P<honor> (?:{_HONORS})\b|)"
)
_SHORT_SEASON = re.compile(r"[-/](?<=(?<![\w#/-])(\d\d)(.))(\d\d)(?![\w/-])")
_SHORT_YEAR = re.compile(rf"\W*([5-9]\d|[012]\d) (?=(?:{_PRODUCTS})\b)")
_CENTURY_PIVOT = 40

_PRINT_RUN = re.compile(r"/(?<!\./)(?<!/\d/)(?<!/\d\d/)(?:(?<!\d/)\s)?(\d{1,4})(?![\w/.?])")
# What precedes the print run in "12/99" and "#d 12/99".
_COPY_NUMBER = re.compile(r"[#0-9](?:(?<=#)d?\s?\d{0,4}|(?<![\w.-].)\d{0,3})$")
_ONE_OF_ONE = re.compile(r"1(?<!\w1)\s?of\s?1\b")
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
_ADDITION = re.compile(
    # After a condition, as in "NM +", the sign is half a grade.
    r" \+(?<!\b(?:nm|mt|ex|vg) \+)(?<!mint \+)"
    r"\s*(?!free|fast|ship|case|top|mag|one touch|sleeve|holder)[a-z0-9]"
)
_LEADING_QUANTITY = re.compile(r"[^\w|]*(?:[2-9]|[1-4]\d)[\s)\]]")


def extract_years(text: str) -> tuple[list[int], bool, str]:
    """Return the years in order, and whether any is a season, which counts as its first year."""
    years: list[int] = []
    has_season = False
    while len(parts := _YEAR.split(text, maxsplit=1)) > 1:
        before, year_text, suffix, end, honor, after = parts
        year = int(year_text)
        if not honor or not before:
            years.append(year)
        # In "2023 - 25 cards", the second number is no part of a season.
        if end and _is_season(year, end):
            has_season, suffix = True, ""
        text = f"{before}{GAP}{suffix}{honor}{after}"
        if "20" not in text and "19" not in text:
            break

    short_seasons = _SHORT_SEASON.findall(text) if "-" in text or "/" in text else ()
    for start, separator, end in short_seasons:
        year = _expand_year(start)
        # Beside another year, "24/25" is a serial number.
        is_serial_number = separator == "/" and years and year not in years
        if _is_season(year, end) and not is_serial_number:
            years.append(year)
            has_season = True
            text = text.replace(start + separator + end, GAP, 1)

    if not years and (match := _SHORT_YEAR.match(text)):
        return [_expand_year(match[1])], False, text[match.end() :]
    return years, has_season, text


def _is_season(year: int, end: str) -> bool:
    return int(end) == (year + 1) % 100


def _expand_year(two_digits: str) -> int:
    return int(two_digits) + (2000 if int(two_digits) < _CENTURY_PIVOT else 1900)


def extract_print_run(text: str) -> tuple[int | None, str]:
    """Return 99 for "/99", "12/99" or "#'d 12/99", and 1 for "1 of 1"."""
    if "/" in text and (match := _PRINT_RUN.search(text)):
        before, after = _COPY_NUMBER.sub("", text[: match.start()]), text[match.end() :]
        if text[len(before) : match.end()] not in _BASEBALL_FEATS:
            return int(match[1]), before + GAP + after
    if "of" in text and _ONE_OF_ONE.search(text):
        return 1, _ONE_OF_ONE.sub(GAP, text)
    return None, text


def extract_card_numbers(text: str) -> tuple[list[str], str]:
    """Return the numbers marked with "#" or "No.", as written. "#1 overall" is a draft rank."""
    if "no" in text:
        text = _NUMBER_ABBREVIATION.sub("#", text)
    parts = _MARKED_NUMBER.split(text)
    return parts[1::2], GAP.join(parts[::2])


def has_count(text: str) -> bool:
    """Tell whether a number in `text` counts several cards: "(3) ...", "x2", "5 cards"."""
    return bool(_LEADING_QUANTITY.match(text) or _QUANTITY.search(text) or _MULTIPLIER.search(text))


def has_addition(text: str) -> bool:
    """Tell whether `text` adds another card: "... + Tee Higgins"."""
    return "+" in text and _ADDITION.search(text) is not None
