"""Read sold listings from pasted text and CSV files.

    parse_pasted_text(text: str, *, date_order: DateOrder | None = None) -> ImportResult
    parse_csv(content: bytes, *, date_order=None, max_bytes=MAX_IMPORT_BYTES) -> ImportResult

Both raise `SaleImportError` when the input as a whole cannot be read.
"""

from flipstack.pricing.importing.types import (
    MAX_IMPORT_BYTES,
    DateOrder,
    ImportedSale,
    ImportErrorCode,
    ImportResult,
    ImportSource,
    SaleFormat,
    SaleImportError,
    SkippedRow,
)

__all__ = [
    "MAX_IMPORT_BYTES",
    "DateOrder",
    "ImportErrorCode",
    "ImportResult",
    "ImportSource",
    "ImportedSale",
    "SaleFormat",
    "SaleImportError",
    "SkippedRow",
]
