"""Reads a checklist from a spreadsheet saved as CSV, with one card a row."""

import csv
import re
from collections.abc import Iterator
from io import StringIO

from flipstack.cards.attributes import Sport
from flipstack.hobby.text import normalize_text
from flipstack.identification.catalog.checklists import (
    Checklist,
    ChecklistCard,
    ChecklistError,
    Release,
    is_base_subset,
    split_release_name,
)

DELIMITERS = ",;\t|"
HEADINGS_BY_COLUMN = {
    "number": {"number", "cardnumber", "cardno", "cardnum", "card#", "no", "num", "#"},
    "player": {"player", "playername", "name", "athlete", "subject"},
    "year": {"year", "season"},
    "set": {"set", "setname", "product", "release"},
    "subset": {"subset", "insert"},
    "sport": {"sport"},
    "team": {"team", "teamname", "club"},
    "rookie": {"rookie", "rc", "isrookie", "rookiecard"},
}
REQUIRED_COLUMNS = {"number", "player"}
TRUE_VALUES = {"rc", "rookie", "yes", "y", "true", "x", "1"}
FALSE_VALUES = {"", "no", "n", "false", "0", "n a", "na"}

_SEASON = re.compile(r"((?:19|20)\d\d)(?:[-–/]\d\d(?:\d\d)?|[.,]0+)?")
# A spreadsheet can save a whole number as "12.0" or "12,00".
_DECIMAL_ZEROS = re.compile(r"(?<=\d)[.,]0+$")


def parse_checklist_csv(text: str, release_name: str = "") -> list[Checklist]:
    """`release_name`, such as "2024 Topps Baseball", stands in for absent columns."""
    checklists: dict[tuple[Release, str], Checklist] = {}
    for line_number, row in _read_rows(text):
        try:
            release, card = _parse_release(row, release_name), _parse_card(row)
        except ChecklistError as error:
            raise ChecklistError(f"line {line_number}: {error}") from error
        subset = row.get("subset", "")
        empty_checklist = Checklist(release, is_base_subset(subset))
        checklists.setdefault((release, subset), empty_checklist).cards.append(card)
    return list(checklists.values())


def _read_rows(text: str) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield the line number and cells of each card row below the header."""
    for delimiter in DELIMITERS:
        reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        header = next(
            (row for row in map(_name_columns, reader) if set(row) >= REQUIRED_COLUMNS), None
        )
        if header is None:
            continue
        for cells in reader:
            if any(cell.strip() for cell in cells[len(header) :]):
                problem = f"more cells than the header has; quote values that contain {delimiter!r}"
                raise ChecklistError(f"line {reader.line_num}: {problem}")
            row = {name: " ".join(cell.split()) for name, cell in zip(header, cells, strict=False)}
            # A row with one cell is a section title or a footer.
            if sum(map(bool, row.values())) > 1 and _name_columns(cells) != header:
                yield reader.line_num, row
        return
    raise ChecklistError("no header row has both a number column and a player column")


def _name_columns(cells: list[str]) -> list[str]:
    """Return each heading's column name. An unknown heading is its own name."""
    headings = [re.sub(r"[^a-z#]", "", cell.lower()) for cell in cells]
    return [
        next((name for name, known in HEADINGS_BY_COLUMN.items() if heading in known), heading)
        for heading in headings
    ]


def _parse_release(row: dict[str, str], release_name: str) -> Release:
    default_year, default_set_name, default_sport = split_release_name(release_name)
    year, set_name, sport = split_release_name(row.get("set", ""))
    if row.get("year"):
        season = _SEASON.fullmatch(row["year"])
        if season is None:
            raise ChecklistError(f"year {row['year']!r} must look like 2024 or 2024-25")
        year = int(season[1])
    if row.get("sport"):
        if row["sport"].lower() not in list(Sport):
            raise ChecklistError(f"sport {row['sport']!r} must be one of {', '.join(Sport)}")
        sport = Sport(row["sport"].lower())
    year, set_name = year or default_year, set_name or default_set_name
    if not year or not set_name:
        raise ChecklistError("no year or set; fill both columns, or pass --release '2024 Topps'")
    return Release(year, set_name, sport or default_sport)


def _parse_card(row: dict[str, str]) -> ChecklistCard:
    if not row.get("player"):
        raise ChecklistError("player is empty")
    rookie_mark = normalize_text(row.get("rookie", ""))
    if rookie_mark not in TRUE_VALUES | FALSE_VALUES:
        raise ChecklistError(f"rookie {row['rookie']!r} must be yes, no, RC or empty")
    card_number = _DECIMAL_ZEROS.sub("", row.get("number", "").lstrip("#' "))
    return ChecklistCard(
        card_number, row["player"], row.get("team", ""), rookie_mark in TRUE_VALUES
    )
