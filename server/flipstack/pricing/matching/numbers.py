"""Read years, print runs, card numbers and quantities from a folded title.

Each `extract_` function returns its values and the text without them. Call them in this file's
order: "2018/19" must be taken as a season before "/19" can be taken as a print run.
"""

import re

from flipstack.hobby.text import normalize_text
from flipstack.hobby.vocabulary import (
    get_brands,
    get_chromium_words,
    get_listing_words,
    get_parallels,
)
from flipstack.pricing.matching.lexicon import collect_words
from flipstack.pricing.matching.wording import GAP

_HONORS = "|".join(honor.replace(" ", "[- ]") for honor in get_listing_words("honors"))
_PRODUCTS = "|".join(
    normalize_text(spelling)
    for term in (*(brand.term for brand in get_brands()), *get_chromium_words())
    for spelling in term.spellings
)

# `re` skips quickly to a leading literal or digit, but tries a leading assertion at every index.
# So the patterns that run on most titles check what precedes a match after its first characters.
_YEAR = re.compile(
    rf"""
    (?P<year>(?:19|20)\d\d)  # each "...." below spans these four digits
    (?<![\w\#$]....)      # not in a word, a card number or a price
    (?<![\d\ \#]/....)    # not a print run: "/2020"
    (?<!project\ ....)    # not the product "Project 2020"
    (?P<suffix>(?:\s?[-/]\s?|\ (?=\d\d\ ))(?:19|20)?(?P<end>\d\d)|)  # "-20", "/2020" or " 20"
    (?!\d)
    (?P<honor>\ (?:{_HONORS})\b|)
    """,
    re.VERBOSE,
)
_SET_YEAR = re.compile(rf"\b((?:19|20)\d\d)(?:[-/]\d\d)? (?:{_PRODUCTS})\b")
_SHORT_SEASON = re.compile(
    r"""
    ([0-9][0-9])
    (?<![\w\#/-]..)  # these two digits are not in a word, a card number or a date
    ([-/])(\d\d)(?![\w/-])
    """,
    re.VERBOSE,
)
_SHORT_YEAR = re.compile(rf"\W*([5-9]\d|[012]\d) (?=(?:{_PRODUCTS})\b)")
_CENTURY_PIVOT = 40

_PRINT_RUN = re.compile(
    r"""
    /
    (?<!\./)(?<!/\d/)(?<!/\d\d/)  # not the slash of "Jr./2" or the second of "4/17/21"
    (?:(?<!\d/)\s)?               # a space, as in "/ 99", unless a digit precedes the slash
    (?P<print_run>\d,\d{3}|\d{1,4})
    (?![\w/?]|\.\d)               # not a date or a grade: "9/10?", "9/9.5"
    """,
    re.VERBOSE,
)
# What precedes the slash in "12/99" and "#d 12/99".
_COPY_NUMBER = re.compile(r"(?:#d?\s?\d{0,4}|(?<![\w.-])\d{1,4})$")
_MAX_COPY_NUMBER_LENGTH = len("#d 1234")
# Checklists write "SN25" for "serial-numbered to 25".
_CHECKLIST_PRINT_RUN = re.compile(r"(?<![\w#-])sn ?(\d{1,4})\b")
_ONE_OF_ONE = re.compile(r"\b1\s?of\s?1\b")
# Home runs and stolen bases in a season.
_BASEBALL_FEATS = ("30/30", "40/40", "50/50", "40/70")
_WORDS_BEFORE_SERIAL_NUMBER = tuple(
    f" {word}" for word in collect_words(get_parallels().colors + get_parallels().finishes)
)
_NUMBER_ABBREVIATION = re.compile(r"\bno\.?\s?(?=\d)")
_MARKED_NUMBER = re.compile(
    r"#\s?(?!d\b|ed\b)"
    r"(?!(?<=pick #)[1-5]\b|1 prospect)"
    r"(?!\d+ (?:overall|draft pick|pick|prospect in|ranked|seed)\b)"
    r"([a-z]{1,4} \d{1,3}(?![\w.])|[a-z0-9]+(?:-[a-z0-9]+)*)"
)
_COUNT = r"(?:[2-9]|\d\d)"
_COUNT_BEFORE_UNIT = re.compile(
    rf"""
    (?=\d)(?<![\w.])(?<!series\ )(?:
        {_COUNT}\+?[-\ ]?(?:card|ct|count|pc|different)\b             # "5 card"
        | (?:[2-9]|\d{{2,4}})\+?[-\ ]?(?:cards|rookies|rcs|copies)\b  # "100 cards"
        | {_COUNT}\s?x\b(?![\s-]?(?:{_HONORS}|\d\b|fractor))          # "3x", not "3x MVP"
    )
    """,
    re.VERBOSE,
)
_COUNT_AFTER_UNIT = re.compile(rf"\b(?:x ?|qty:? |quantity ){_COUNT}\b")
# At the end of a title, "(2)" is a copy's index.
_COUNT_IN_PARENTHESES = re.compile(r"\((?:[2-9]|1\d)\)\s*[a-z|]")
_ADDITION = re.compile(
    # After a condition, as in "NM +", the sign is half a grade.
    r"(?<!\b(?:nm|mt|ex|vg))(?<!mint) \+"
    r"\s*(?!free|fast|ship|case|top|mag|one touch|sleeve|holder)[a-z0-9]"
)
_LEADING_COUNT = re.compile(r"[^\w|]*(?:[2-9]|[1-4]\d)[\s)\]]")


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


def find_latest_set_year(text: str) -> int | None:
    """Return the latest year that directly precedes a product's name, as in "1996 Topps"."""
    return max(map(int, _SET_YEAR.findall(text)), default=None)


def _is_season(year: int, end: str) -> bool:
    return int(end) == (year + 1) % 100


def _expand_year(two_digits: str) -> int:
    return int(two_digits) + (2000 if int(two_digits) < _CENTURY_PIVOT else 1900)


def extract_print_run(text: str) -> tuple[int | None, str]:
    """Return 99 for "/99", "12/99", "#'d 12/99" or "SN99", and 1 for "1 of 1"."""
    if "/" in text:
        for match in _PRINT_RUN.finditer(text):
            start, end = match.span()
            if copy_number := _COPY_NUMBER.search(text, start - _MAX_COPY_NUMBER_LENGTH, start):
                start = copy_number.start()
            before, after = text[:start], text[end:]
            if not _is_baseball_feat(before, text[start:end], after):
                return int(match["print_run"].replace(",", "")), before + GAP + after
    if "sn" in text and (checklist_match := _CHECKLIST_PRINT_RUN.search(text)):
        return int(checklist_match[1]), _CHECKLIST_PRINT_RUN.sub(GAP, text)
    if "of" in text and _ONE_OF_ONE.search(text):
        return 1, _ONE_OF_ONE.sub(GAP, text)
    return None, text


def _is_baseball_feat(before: str, fraction: str, after: str) -> bool:
    """Tell "Ohtani 50/50" and "Gold 50/50 Club" from the serial number in "Gold 50/50"."""
    if fraction not in _BASEBALL_FEATS:
        return False
    follows_parallel = before.rstrip().endswith(_WORDS_BEFORE_SERIAL_NUMBER)
    return not follows_parallel or after.startswith((" club", " season"))


def extract_card_numbers(text: str) -> tuple[list[str], str]:
    """Return the numbers marked with "#" or "No.", as written. "#1 overall" is a draft rank."""
    if "no" in text:
        text = _NUMBER_ABBREVIATION.sub("#", text)
    if "#" not in text:
        return [], text
    parts = _MARKED_NUMBER.split(text)
    return parts[1::2], GAP.join(parts[::2])


def has_count(text: str) -> bool:
    """Tell whether a number in `text` counts several cards: "(3) ...", "x2", "5 cards"."""
    return bool(
        _LEADING_COUNT.match(text)
        or _COUNT_BEFORE_UNIT.search(text)
        or _COUNT_IN_PARENTHESES.search(text)
        or (("x" in text or "q" in text) and _COUNT_AFTER_UNIT.search(text))
    )


def has_addition(text: str) -> bool:
    """Tell whether `text` adds another card: "... + Tee Higgins"."""
    return "+" in text and _ADDITION.search(text) is not None
