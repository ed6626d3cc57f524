"""Read sold listings from pasted text and CSV files.

Both parsers raise `SaleImportError` when the input as a whole cannot be read.
"""

from flipstack.pricing.importing.parsing import parse_csv, parse_text
from flipstack.pricing.importing.types import (
    MAX_IMPORT_BYTES,
    DateOrder,
    ImportErrorCode,
    ImportResult,
    ImportSource,
    SaleImportError,
    SkippedRow,
)

__all__ = [
    "MAX_IMPORT_BYTES",
    "DateOrder",
    "ImportErrorCode",
    "ImportResult",
    "ImportSource",
    "SaleImportError",
    "SkippedRow",
    "parse_csv",
    "parse_text",
]
