"""Read the text of eBay's sold search results.

Each result starts with its date, then has its title, condition, price, format and shipping:

    Sold Jul 29, 2025
    2018 Topps Chrome Sample Player #1
    Pre-Owned
    $12.50
    3 bids
    +$1.25 delivery
"""

import re

from flipstack.pricing.importing.prices import OTHER_CURRENCY
from flipstack.pricing.importing.records import ASKING_PRICE_REASON, SaleRecord, split_blocks
from flipstack.pricing.importing.types import ImportSource
from flipstack.pricing.interfaces import SaleFormat

# Searches that include completed listings also show those that "Ended" unsold.
_DATE_LINE = re.compile(
    r"(?P<outcome>sold|ended)(?: on)?:? ?"
    r"(?P<date>[a-z]{3,9}\.? \d{1,2}(?:,? \d{4})?|\d{1,2} [a-z]{3,9}\.?(?:,? \d{4})?"
    r"|\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4})(?: ?sold item)?$",
    re.IGNORECASE,
)
_TITLE_DECORATION = re.compile(
    r"^(?:new listing|sold item$)|opens in a new (?:window or tab|window|tab)$", re.IGNORECASE
)
_PRICE = re.compile(
    rf"(?:(?:US ?)?\$|{OTHER_CURRENCY}) ?\d[\d,]*(?:\.\d\d)?|\d[\d.,]* ?(?:USD|{OTHER_CURRENCY})"
)
_OTHER_CHARGE = re.compile(r" ?(?:shipping|delivery|postage|off\b|coupon|import)", re.IGNORECASE)
_PRICE_RANGE = re.compile(r" ?to ?\D{0,4}\d")
_BID_COUNT = re.compile(r"\d ?bids?\b")
_ITEM_ID = re.compile(r"(?:^item(?: number| id)?:? ?#?|/itm/)(\d{9,15})\b", re.IGNORECASE)
# Lines past these belong to the page's footer or to a result whose date was not copied.
_MAX_LINES_BEFORE_PRICE = 8
_MAX_LINES_AFTER_PRICE = 3


def read_ebay_page(lines: list[str]) -> list[SaleRecord]:
    """Return no records when `lines` are not from this page."""
    return [_read_result(number, block) for number, block in split_blocks(lines, _DATE_LINE)]


def _read_result(line_number: int, block: list[str]) -> SaleRecord:
    outcome, date_text = _DATE_LINE.findall(block[0])[0]
    undecorated = (_TITLE_DECORATION.sub("", line).strip() for line in block[1:])
    title, *details = [line for line in undecorated if line] or [""]
    price_text, after_price = _find_price(details)
    sale_format = _get_sale_format(after_price.lower())

    skip_reason = None
    if outcome.lower() == "ended":
        skip_reason = "This listing ended without a sale."
    elif sale_format is SaleFormat.BEST_OFFER:
        skip_reason = ASKING_PRICE_REASON
    elif _PRICE_RANGE.match(after_price):
        skip_reason = "It shows a range of prices, not what one card sold for."
    return SaleRecord(
        line_number=line_number,
        title=title,
        price_text=price_text,
        date_text=date_text,
        source=ImportSource.EBAY_PAGE,
        item_id=next((m[1] for m in map(_ITEM_ID.search, details) if m), None),
        sale_format=sale_format,
        skip_reason=skip_reason,
    )


def _find_price(details: list[str]) -> tuple[str, str]:
    """Return the item's price and the text that follows it."""
    for index, line in enumerate(details[:_MAX_LINES_BEFORE_PRICE]):
        price = _PRICE.match(line)
        if price and not _OTHER_CHARGE.match(line, price.end()):
            following = details[index + 1 : index + 1 + _MAX_LINES_AFTER_PRICE]
            return price[0], " ".join([line[price.end() :], *following])
    return "", ""


def _get_sale_format(after_price: str) -> SaleFormat | None:
    if "offer accepted" in after_price:
        return SaleFormat.BEST_OFFER
    if _BID_COUNT.search(after_price):
        return SaleFormat.AUCTION
    # "or Best Offer" means that offers were allowed, and the buyer paid the price shown.
    if "buy it now" in after_price or "or best offer" in after_price:
        return SaleFormat.FIXED_PRICE
    return None
