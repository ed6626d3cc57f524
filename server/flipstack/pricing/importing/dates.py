"""Read sale dates. One day-and-month order applies to a whole import, and is never guessed."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from flipstack.pricing.importing.records import RowError, SaleRecord, quote_value
from flipstack.pricing.importing.types import (
    EARLIEST_SALE_DATE,
    DateOrder,
    ImportErrorCode,
    SaleImportError,
)

# Day and month as numbers before the year, as in 01/02/2025 or "Mon 1.2.25 14:30".
_NUMERIC_DATE = re.compile(
    r"(?:[A-Za-z]{3,9},? )?(\d{1,2})(?:[-/.] ?| )(\d{1,2})(?:[-/.] ?| )(\d{4}|\d{2})(?![\d:])"
)
_SPREADSHEET_SERIAL = re.compile(r"([34]\d{4})(?:[.,]\d+)?")
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_MAX_DATE_LENGTH = 60
_MONTH_COUNT = 12
# dateutil fills missing parts from a default, so two defaults give two results for "Jul 29".
_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001


def infer_date_order(records: Iterable[SaleRecord]) -> DateOrder | None:
    """Return the order that the numeric dates prove, or None when no date depends on one.

    Raises `SaleImportError` when a date has two readings and the others do not settle it.
    """
    orders: set[DateOrder] = set()
    ambiguous: SaleRecord | None = None
    for record in records:
        match = _NUMERIC_DATE.match(record.date_text.strip())
        if match is None:
            continue
        first, second = int(match[1]), int(match[2])
        if first > _MONTH_COUNT >= second:
            orders.add(DateOrder.DAY_FIRST)
        elif second > _MONTH_COUNT >= first:
            orders.add(DateOrder.MONTH_FIRST)
        elif first != second and first <= _MONTH_COUNT:
            ambiguous = ambiguous or record
    if len(orders) == 1:
        return orders.pop()
    if ambiguous:
        raise SaleImportError(
            ImportErrorCode.AMBIGUOUS_DATES,
            f"The date {quote_value(ambiguous.date_text)} on line {ambiguous.line_number} can be "
            "read two ways. Choose whether the month or the day comes first.",
        )
    return None


def parse_sale_date(text: str, date_order: DateOrder | None, today: date) -> date:
    """Return the calendar date as written, or raise `RowError`."""
    text = text.strip()
    if not text:
        raise RowError("It has no sale date.")
    sold_on = _parse_date(text, date_order) if len(text) <= _MAX_DATE_LENGTH else None
    if sold_on is None or sold_on < EARLIEST_SALE_DATE:
        raise RowError(f"{quote_value(text)} isn’t a full date. Write it like Jul 29, 2025.")
    # `today` is in UTC, and the seller's calendar can be a day ahead.
    if sold_on > today + timedelta(days=1):
        raise RowError(f"The sale date {quote_value(text)} is in the future.")
    return sold_on


# Dates repeat within a file, and dateutil is the slowest step of an import.
@lru_cache(maxsize=4096)
def _parse_date(text: str, date_order: DateOrder | None) -> date | None:
    if serial := _SPREADSHEET_SERIAL.fullmatch(text):
        return _SPREADSHEET_EPOCH + timedelta(days=int(serial[1]))
    try:
        if numeric := _NUMERIC_DATE.match(text):
            return _build_numeric_date(numeric, date_order)
        first, second = (parser.parse(text, default=base, ignoretz=True) for base in _DEFAULTS)
    except (ValueError, OverflowError):
        return None
    return first.date() if first == second else None


def _build_numeric_date(match: re.Match[str], date_order: DateOrder | None) -> date:
    first, second, year = map(int, match.groups())
    is_day_first = date_order is DateOrder.DAY_FIRST if date_order else first > _MONTH_COUNT
    day, month = (first, second) if is_day_first else (second, first)
    return date(year + 2000 if year < 100 else year, month, day)
