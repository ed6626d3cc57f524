"""Read the text of a 130point results page, where each sale is a run of labelled lines."""

import re

from flipstack.pricing.importing.records import ASKING_PRICE_REASON, SaleRecord, split_blocks
from flipstack.pricing.importing.types import ImportSource
from flipstack.pricing.interfaces import SaleFormat

_TITLE_LABEL = re.compile(r"item title\s*:", re.IGNORECASE)
_OFFER_PRICE_LABELS = ("actual sold price", "best offer price")


def read_point130_page(lines: list[str]) -> list[SaleRecord]:
    """Return no records when `lines` are not from this page."""
    return [_read_sale(number, block) for number, block in split_blocks(lines, _TITLE_LABEL)]


def _read_sale(line_number: int, block: list[str]) -> SaleRecord:
    details = " ".join(block[1:]).lower()
    offer_price = _find_value(block, *_OFFER_PRICE_LABELS)
    sale_format = _get_sale_format(details)
    # Until the page has loaded an accepted offer, its "Sale Price" is the asking price.
    is_price_loaded = "loading" not in details and (offer_price or "list price" in details)
    has_only_asking_price = sale_format is SaleFormat.BEST_OFFER and not is_price_loaded
    return SaleRecord(
        line_number=line_number,
        title=_find_value(block, "item title"),
        price_text=offer_price or _find_value(block, "sale price", "sold price"),
        date_text=_find_value(block, "sale date", "sold date", "date"),
        source=ImportSource.POINT130_PAGE,
        sale_format=sale_format,
        skip_reason=ASKING_PRICE_REASON if has_only_asking_price else None,
    )


def _find_value(block: list[str], *labels: str) -> str:
    """Return the text after the first of `labels`, which some browsers copy to the next line."""
    for line, next_line in zip(block, [*block[1:], ""], strict=True):
        label, colon, value = line.partition(":")
        if colon and label.strip().lower() in labels:
            return value.strip() or ("" if ":" in next_line[:20] else next_line)
    return ""


def _get_sale_format(details: str) -> SaleFormat | None:
    if "best offer" in details:
        return SaleFormat.BEST_OFFER
    if "auction" in details:
        return SaleFormat.AUCTION
    if "fixed price" in details or "buy it now" in details:
        return SaleFormat.FIXED_PRICE
    return None
