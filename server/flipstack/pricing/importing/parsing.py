"""Recognise an import's layout, and check each record that its reader finds."""

import io
from datetime import UTC, date, datetime
from itertools import islice

import charset_normalizer

from flipstack.pricing.importing.dates import infer_date_order, parse_sale_date
from flipstack.pricing.importing.ebay_page import read_ebay_page
from flipstack.pricing.importing.point130_page import read_point130_page
from flipstack.pricing.importing.prices import parse_price_cents, require_us_dollars
from flipstack.pricing.importing.records import RowError, SaleRecord, clean_text
from flipstack.pricing.importing.table import find_table_layout, read_table
from flipstack.pricing.importing.types import (
    MAX_IMPORT_BYTES,
    MAX_TITLE_LENGTH,
    DateOrder,
    ImportErrorCode,
    ImportResult,
    SaleImportError,
    SkippedRow,
)
from flipstack.pricing.interfaces import SoldListing

# What Excel, Numbers and Google Sheets save in the United States.
_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The work grows with lines, not bytes, so the size limit also sets a line limit.
_MIN_BYTES_PER_LINE = 50


def parse_text(text: str, *, date_order: DateOrder | None = None) -> ImportResult:
    """Read an eBay or 130point results page, or a table."""
    _require_size_within(len(text.encode(errors="replace")), MAX_IMPORT_BYTES)
    return _parse_lines(_split_lines(text, MAX_IMPORT_BYTES), date_order)


def parse_csv(
    content: bytes, *, date_order: DateOrder | None = None, max_bytes: int = MAX_IMPORT_BYTES
) -> ImportResult:
    """Decode a file, and read it as `parse_text` does."""
    _require_size_within(len(content), max_bytes)
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=1).best()
    if decoded is None:
        raise SaleImportError(
            ImportErrorCode.UNREADABLE,
            "This file isn’t a CSV. In your spreadsheet app, save it as CSV and try again.",
        )
    return _parse_lines(_split_lines(str(decoded), max_bytes), date_order)


def _require_size_within(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise SaleImportError(
            ImportErrorCode.TOO_LARGE,
            f"That’s more than the {max_bytes / 1_000_000:g} MB that one import can take. "
            "Split it into smaller parts.",
        )


def _split_lines(text: str, max_bytes: int) -> list[str]:
    max_line_count = max_bytes // _MIN_BYTES_PER_LINE
    stream = io.StringIO(text.lstrip("\ufeff"), newline=None)
    lines = list(islice(stream, max_line_count + 1))
    if len(lines) > max_line_count:
        raise SaleImportError(
            ImportErrorCode.TOO_LARGE,
            f"That’s more than the {max_line_count:,} lines that one import can take. "
            "Split it into smaller parts.",
        )
    return lines


def _parse_lines(lines: list[str], date_order: DateOrder | None) -> ImportResult:
    records = _read_records(lines)
    date_order = date_order or infer_date_order(records)
    today = datetime.now(UTC).date()
    result = ImportResult(source=records[0].source, sales=[], skipped_rows=[])
    for record in records:
        title = clean_text(record.title)
        try:
            result.sales.append(_build_sale(record, title, date_order, today))
        except RowError as error:
            skipped_row = SkippedRow(record.line_number, title[:MAX_TITLE_LENGTH], str(error))
            result.skipped_rows.append(skipped_row)
    return result


def _read_records(lines: list[str]) -> list[SaleRecord]:
    layout = find_table_layout(lines)
    if layout and not layout.header.missing_fields:
        if records := read_table(lines, layout):
            return records
        raise SaleImportError(
            ImportErrorCode.NO_SALES_FOUND, "There are no sales below the header."
        )
    if records := read_point130_page(lines) or read_ebay_page(lines):
        return records
    if layout:
        raise SaleImportError(
            ImportErrorCode.MISSING_COLUMNS,
            f"The header on line {layout.header_line_number} has no "
            f"{' or '.join(layout.header.missing_fields)} column. "
            "Name the columns Title, Price and Date, and try again.",
        )
    raise SaleImportError(
        ImportErrorCode.NO_SALES_FOUND,
        "No sales were found. Copy the whole page of sold results from eBay or 130point, or use a "
        "CSV whose first row names its Title, Price and Date columns.",
    )


def _build_sale(
    record: SaleRecord, title: str, date_order: DateOrder | None, today: date
) -> SoldListing:
    if record.skip_reason:
        raise RowError(record.skip_reason)
    if not title:
        raise RowError("It has no title.")
    if len(title) > MAX_TITLE_LENGTH:
        raise RowError(f"The title is longer than {MAX_TITLE_LENGTH} characters.")
    require_us_dollars(record.currency)
    return SoldListing(
        title=title,
        price_cents=parse_price_cents(record.price_text),
        sold_on=parse_sale_date(record.date_text, date_order, today),
        item_id=record.item_id,
        sale_format=record.sale_format,
    )
