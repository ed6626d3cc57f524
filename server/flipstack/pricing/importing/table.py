"""Read a table of sales: eBay's orders report, or any with a title, a price and a date."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import islice

from flipstack.pricing.importing.columns import Header, parse_header
from flipstack.pricing.importing.records import ASKING_PRICE_REASON, SaleRecord
from flipstack.pricing.importing.types import ImportErrorCode, ImportSource, SaleImportError
from flipstack.pricing.interfaces import SaleFormat

_DELIMITERS = ",\t;|"
_MAX_LINES_BEFORE_HEADER = 50
_MAX_HEADER_LENGTH = 10_000
# An id that a spreadsheet rounded to 1.23E+11 does not match, and is dropped.
_ITEM_ID = re.compile(r"(?:^'?|/itm/(?:[^/]+/)?)(\d{9,15})(?:$|[/?#]|\.0+$)")


@dataclass(frozen=True)
class TableLayout:
    header: Header
    header_line_number: int
    delimiter: str


def find_table_layout(lines: list[str]) -> TableLayout | None:
    """Return the first line and delimiter that name the most required columns, if any is named."""
    layouts = (
        TableLayout(parse_header(cells), line_number, delimiter)
        for line_number, line in enumerate(islice(lines, _MAX_LINES_BEFORE_HEADER), start=1)
        for delimiter in _DELIMITERS
        if delimiter in line and len(line) <= _MAX_HEADER_LENGTH
        for cells in csv.reader([line], delimiter=delimiter, skipinitialspace=True)
    )
    candidates = [layout for layout in layouts if layout.header.indexes]
    return min(candidates, key=lambda layout: len(layout.header.missing_fields), default=None)


def read_table(lines: list[str], layout: TableLayout) -> list[SaleRecord]:
    header = layout.header
    records = []
    order_dates: dict[str, str] = {}
    for line_number, cells in _read_rows(lines, layout):
        record = _read_record(line_number, cells, header)
        if header.is_orders_report:
            # An order of several items has a summary row with the date, then a row for each item.
            record_number = header.get_cell(cells, "record_number")
            if record.date_text:
                order_dates[record_number] = record.date_text
            if not record.title and not record.skip_reason:
                continue
            if record_number and not record.date_text:
                record = replace(record, date_text=order_dates.get(record_number, ""))
        records.append(record)
    return records


def _read_rows(lines: list[str], layout: TableLayout) -> Iterator[tuple[int, list[str]]]:
    """Yield each row below the header with its first line's number, without empty rows."""
    offset = layout.header_line_number
    reader = csv.reader(lines[offset:], delimiter=layout.delimiter, skipinitialspace=True)
    line_number = offset + 1
    try:
        for cells in reader:
            is_multiline = offset + reader.line_num > line_number
            if is_multiline and len(cells) != len(layout.header.cells):
                raise _build_open_quote_error(line_number)
            if "".join(cells).strip() and cells != layout.header.cells:
                yield line_number, cells
            line_number = offset + reader.line_num + 1
    except csv.Error as error:
        raise _build_open_quote_error(line_number) from error


def _build_open_quote_error(line_number: int) -> SaleImportError:
    return SaleImportError(
        ImportErrorCode.UNREADABLE,
        f"Line {line_number} has a quotation mark that isn’t closed, or a cell that is too long. "
        "Fix that line and try again.",
    )


def _read_record(line_number: int, cells: list[str], header: Header) -> SaleRecord:
    source = ImportSource.EBAY_ORDERS_REPORT if header.is_orders_report else ImportSource.TABLE
    if "".join(cells[len(header.cells) :]).strip():
        # The cells are shifted, so any of them could hold a buyer's details.
        reason = "It has more columns than the header. Put quotation marks around text with commas."
        return SaleRecord(line_number, "", "", "", source, skip_reason=reason)

    format_text = header.get_cell(cells, "sale_format").lower()
    item_id = _ITEM_ID.search(header.get_cell(cells, "item_id") or header.get_cell(cells, "link"))
    has_only_asking_price = (
        "asking" in format_text
        or "loading" in format_text
        or ("offer accepted" in format_text and not header.has_sold_price)
    )
    return SaleRecord(
        line_number=line_number,
        title=header.get_cell(cells, "title"),
        price_text=header.get_cell(cells, "price"),
        date_text=header.get_cell(cells, "date"),
        source=source,
        currency=header.get_cell(cells, "currency") or header.currency,
        item_id=item_id[1] if item_id else None,
        sale_format=_get_sale_format(format_text),
        skip_reason=ASKING_PRICE_REASON if has_only_asking_price else None,
    )


def _get_sale_format(format_text: str) -> SaleFormat | None:
    if "auction" in format_text:
        return SaleFormat.AUCTION
    if "offer" in format_text:
        return SaleFormat.BEST_OFFER
    if "fixed" in format_text or format_text in ("buy it now", "bin"):
        return SaleFormat.FIXED_PRICE
    return None
