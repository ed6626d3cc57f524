"""Infers the set's year from the copyright line and the last season of statistics."""

import re
from collections import Counter

from flipstack.cards.attributes import Sport
from flipstack.database import get_utc_now
from flipstack.identification.interfaces import Reading
from flipstack.identification.parsing.line_kinds import (
    is_legal,
    is_prose,
    is_vitals,
    join_legal_text,
)
from flipstack.identification.text import CardText, TextLine

FIRST_YEAR = 1900
SPLIT_SEASON_SPORTS = {Sport.BASKETBALL, Sport.HOCKEY, Sport.SOCCER}
# Since this year, most products of a split season have been printed in its second calendar year.
FIRST_LATE_PRINTING_YEAR = 2000
# Before this year, a season's sets were all printed as it began.
FIRST_STAGGERED_RELEASE_YEAR = 1992
LAST_VINTAGE_YEAR = 1990
RELIABLE_SCORE = 0.88

_YEAR = re.compile(r"(?<![\d/#])(?:19|20)\d\d(?![\d/])")
_MISREAD_YEAR = re.compile(r"(?<![A-Za-z\d])(?=.{0,3}\d)(?:[1Iltr]9|[2Z][0O])[\dOIlZSB]{2}\b")
_PRODUCT_CODE = re.compile(r"CMP\w+")
_DIGIT_BY_LETTER = str.maketrans("OIltrZSB", "01111258")
_VINTAGE_SMALL_PRINT = re.compile("tcg|chewinggum|opeechee")
_SPLIT_SEASON = re.compile(r"'?((?:19|20)?\d\d)\s?[-–./]\s?'?((?:19|20)?\d\d)(?![\d./-])")
_FULL_YEAR_ROW = re.compile(r"((?:19|20)\d\d)(?!\d)")
_SHORT_YEAR_ROW = re.compile(r"'?(\d\d)(?![\d.]|\w\d)")
_YEAR_HEADINGS = {"yr", "year", "season", "yrclub", "yearclub", "yrteam", "yearteam"}


def is_plausible_year(year: int) -> bool:
    return FIRST_YEAR <= year <= get_utc_now().year


def infer_year(text: CardText, sport: Sport | None) -> Reading[int]:
    """Infer the year of a card that prints no product line."""
    copyright_year = parse_copyright_year(text)
    year_by_row = _parse_statistics_rows(text.back.lines, sport)
    statistics_years = list(year_by_row.values())
    year = copyright_year.value
    if season := _find_printed_season(text, year):
        return _create_reading(season, 0.85 if year else 0.7)
    if year is None:
        return _infer_undated_year(text, year_by_row)
    if sum(value > year + 1 for value in statistics_years) > 1:
        # A card cannot list seasons after its printing, so the copyright year was misread.
        return _create_reading(max(statistics_years), 0.5)
    following_year = max((value for value in statistics_years if value <= year + 1), default=0)
    if following_year == year:
        return _create_reading(year, 0.97)
    if following_year == year + 1 and _is_printed_early(text, year):
        return _create_reading(year + 1, 0.8)
    if sport is Sport.BASEBALL:
        # Topps's recent update sets list the current season. Other such sets were printed early.
        is_update = year >= FIRST_LATE_PRINTING_YEAR and "topps" in join_legal_text(text.lines)
        if following_year == year + 1 and not is_update:
            return _create_reading(year + 1, 0.5)
        return _create_reading(year, copyright_year.confidence)
    if following_year == year - 1:
        return _create_reading(year - 1, 0.8 if sport else 0.5)
    if (
        sport in SPLIT_SEASON_SPORTS
        and year >= FIRST_LATE_PRINTING_YEAR
        and not following_year > year
    ):
        # Topps issues its UEFA Chrome sets as the season ends. Other sets can precede the new year.
        legal_text = join_legal_text(text.lines)
        is_late_release = "toppschrome" in legal_text and "uefa" in legal_text
        is_reliable = is_late_release and copyright_year.confidence > 0.5
        return _create_reading(year - 1, 0.65 if is_reliable else 0.45)
    is_calendar_season = sport is Sport.FOOTBALL or year < FIRST_STAGGERED_RELEASE_YEAR
    return _create_reading(
        year, min(copyright_year.confidence, 0.65 if is_calendar_season else 0.5)
    )


def _infer_undated_year(text: CardText, year_by_row: dict[TextLine, int]) -> Reading[int]:
    """A card is no older than the latest year that it mentions."""
    mentions = [int(digits) for line in text.lines for digits in _YEAR.findall(line.text)]
    latest_mention = max(filter(is_plausible_year, mentions), default=None)
    if not year_by_row:
        return _create_reading(latest_mention, 0.5)
    last_row = max(year_by_row, key=lambda row: year_by_row[row])
    year = year_by_row[last_row]
    # A modern card can show a retired player, and a row below the last may be a misread season.
    is_vintage = year <= LAST_VINTAGE_YEAR and _VINTAGE_SMALL_PRINT.search(
        join_legal_text(text.lines)
    )
    has_later_row = any(
        _is_in_column(last_row, line) and line.text[:1].isdigit() for line in text.back.lines
    )
    is_certain = is_vintage and not has_later_row and (latest_mention or year) <= year
    return _create_reading(year, 0.65 if is_certain and len(year_by_row) > 1 else 0.5)


def parse_copyright_year(text: CardText) -> Reading[int]:
    """Return the year that the small print gives most often."""
    votes: Counter[int] = Counter()
    is_reliable = False
    for line in filter(is_legal, text.lines):
        repaired = _MISREAD_YEAR.sub(
            lambda match: match[0].translate(_DIGIT_BY_LETTER), _PRODUCT_CODE.sub("", line.text)
        )
        years = [year for year in map(int, _YEAR.findall(repaired)) if is_plausible_year(year)]
        votes.update(years * (2 if line.score >= RELIABLE_SCORE else 1))
        is_reliable |= (
            any(str(year) in line.text for year in years) and line.score >= RELIABLE_SCORE
        )
    if not votes:
        return Reading()
    year = max(votes, key=lambda value: (votes[value], value))
    return Reading(year, 0.8 if is_reliable and len(votes) == 1 else 0.5)


def _create_reading(year: int | None, confidence: float) -> Reading[int]:
    if year is None or not is_plausible_year(year):
        return Reading()
    return Reading(year, confidence, tuple(filter(is_plausible_year, (year - 1, year + 1))))


def _is_printed_early(text: CardText, copyright_year: int) -> bool:
    """Donruss printed each baseball set in the autumn before its year, under Leaf's copyright."""
    legal_text = join_legal_text(text.lines)
    return copyright_year < FIRST_LATE_PRINTING_YEAR and bool(re.search("leaf|donruss", legal_text))


def _find_printed_season(text: CardText, copyright_year: int | None) -> int | None:
    """Return the first year of a season that is printed as a logo rather than in statistics."""
    has_statistics = any(line.is_table_cell for line in text.back.lines)
    for line in text.lines:
        match = _SPLIT_SEASON.fullmatch(line.text)
        end = _parse_season_end(match) if match and not line.is_table_cell else None
        if end is None:
            continue
        is_logo = line in text.front.lines or not has_statistics
        if copyright_year == end - 1 or (is_logo and copyright_year in (None, end)):
            return end - 1
    return None


def _parse_statistics_rows(lines: list[TextLine], sport: Sport | None) -> dict[TextLine, int]:
    """Return, for each row of the statistics, the year in which the next season starts."""
    rows = [line for line in lines if not (is_legal(line) or is_vitals(line) or is_prose(line))]
    headings = [line for line in rows if line.words and line.words[0] in _YEAR_HEADINGS]
    years = {}
    for line in rows:
        is_in_year_column = any(_is_in_column(heading, line) for heading in headings)
        if (match := _SPLIT_SEASON.match(line.text)) and (end := _parse_season_end(match)):
            years[line] = end
        elif sport in SPLIT_SEASON_SPORTS:
            continue
        elif match := _FULL_YEAR_ROW.match(line.text):
            if is_in_year_column or (not headings and _starts_row(line, rows)):
                years[line] = int(match[1]) + 1
        elif is_in_year_column and (match := _SHORT_YEAR_ROW.match(line.text)):
            years[line] = _expand_year(match[1]) + 1
    return {line: year for line, year in years.items() if is_plausible_year(year)}


def _starts_row(line: TextLine, lines: list[TextLine]) -> bool:
    offsets = map(line.measure_offset, lines)
    row = [ahead for ahead, below in offsets if abs(below) < line.height / 2]
    return min(row) == 0 and (len(row) > 2 or len(line.words) > 3)


def _is_in_column(heading: TextLine, line: TextLine) -> bool:
    ahead, below = heading.measure_offset(line)
    left_offset = ahead - line.length / 2 + heading.length / 2
    return below > 0 and abs(left_offset) < 1.2 * heading.height


def _parse_season_end(match: re.Match[str]) -> int | None:
    start, end = _expand_year(match[1]), _expand_year(match[2])
    return end if end == start + 1 else None


def _expand_year(digits: str) -> int:
    if len(digits) == 4:
        return int(digits)
    year = 2000 + int(digits)
    return year if year <= get_utc_now().year + 1 else year - 100
