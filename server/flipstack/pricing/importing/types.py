"""What an import produces. No type here has a field for buyer data."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from flipstack.pricing.interfaces import SoldListing

MAX_IMPORT_BYTES = 5_000_000
MAX_TITLE_LENGTH = 200
EARLIEST_SALE_DATE = date(1995, 1, 1)


class DateOrder(StrEnum):
    """How to read an all-numeric date such as 01/02/2025."""

    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


class ImportSource(StrEnum):
    """The layout that a sale was read from."""

    EBAY_PAGE = "ebay_page"
    POINT130_PAGE = "130point_page"
    EBAY_ORDERS_REPORT = "ebay_orders_report"
    TABLE = "table"


@dataclass(frozen=True, slots=True)
class SkippedRow:
    """A row that is not imported. `reason` is shown to the seller; `title` may be empty."""

    line_number: int
    title: str
    reason: str


@dataclass(frozen=True)
class ImportResult:
    source: ImportSource
    sales: list[SoldListing]
    skipped_rows: list[SkippedRow]


class ImportErrorCode(StrEnum):
    TOO_LARGE = "import_too_large"
    UNREADABLE = "import_unreadable"
    NO_SALES_FOUND = "import_no_sales_found"
    MISSING_COLUMNS = "import_missing_columns"
    # The caller can ask the seller for a DateOrder and parse again.
    AMBIGUOUS_DATES = "import_ambiguous_dates"


class SaleImportError(Exception):
    """The whole input is refused. `message` is shown to the seller."""

    def __init__(self, code: ImportErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
