"""Read a price in US dollars."""

import re
from decimal import ROUND_HALF_UP, Decimal

from flipstack.listing_options import MAX_PRICE_CENTS
from flipstack.pricing.importing.records import RowError, quote_value

_PRICE = re.compile(r"(?P<before>[^\d.,]*)(?P<amount>[.,]?\d(?:[\d.,'’\s]*\d)?)(?P<after>\D*)")
_GROUPED_AMOUNT = re.compile(
    r"(?P<whole>\d*|[1-9]\d{0,2}(?P<group>[.,'’\s])\d{3}(?:(?P=group)\d{3})*)"
    # Four or more decimals are a spreadsheet's rounding noise. Three would be a thousands group.
    r"(?:(?!(?P=group))[.,](?P<fraction>\d{1,2}|\d{4,}))?"
)
_AMBIGUOUS_AMOUNT = re.compile(r"[1-9]\d{0,2}\.\d{3}")
_NEGATIVE_SIGNS = frozenset("-−–(")
_US_DOLLAR_MARKS = frozenset({"", "$", "US$", "$US", "USD", "USD$", "$USD", "US", "DOLLARS"})
_MAX_PRICE_LENGTH = 40

# Signs and codes that eBay's sites and exports use for other currencies.
OTHER_CURRENCY = (
    r"[£€¥₹₩₱]|\b(?:C|CA|A|AU|NZ|HK|S|SG|MX|MXN|R|NT) ?\$"
    r"|\b(?:CAD|AUD|NZD|GBP|EUR|JPY|CNY|CHF|HKD|SGD|MXN|PLN|SEK|NOK|DKK|INR|PHP|BRL|ILS|KRW)(?![A-Z])"
)
_OTHER_CURRENCY = re.compile(OTHER_CURRENCY)


def find_other_currency(text: str) -> str | None:
    """Return the sign or code of a currency other than US dollars, if `text` has one."""
    match = _OTHER_CURRENCY.search(text.upper())
    return match[0] if match else None


def require_us_dollars(currency: str) -> None:
    """Raise `RowError` unless `currency` is empty or stands for US dollars."""
    if "".join(currency.upper().split()) not in _US_DOLLAR_MARKS:
        raise RowError(
            f"The price is in another currency ({quote_value(currency)}). "
            "Only US dollars are counted."
        )


def parse_price_cents(text: str) -> int:
    """Return the cents in "$1,525.00", "1525", "12,50 USD" and the like, or raise `RowError`."""
    text = text.strip()
    if not text:
        raise RowError("It has no price.")
    require_us_dollars(find_other_currency(text) or "")
    unreadable = RowError(f"{quote_value(text)} isn’t a price. Write it like 12.50.")
    price = _PRICE.fullmatch(text) if len(text) <= _MAX_PRICE_LENGTH else None
    if price is None:
        raise unreadable
    marks = price["before"] + price["after"]
    if not _NEGATIVE_SIGNS.isdisjoint(marks):
        raise RowError("The price is negative, so this looks like a refund.")
    if "".join(marks.upper().split()) not in _US_DOLLAR_MARKS:
        raise unreadable
    if _AMBIGUOUS_AMOUNT.fullmatch(price["amount"]):
        raise RowError(
            f"{quote_value(text)} could be dollars or thousands of dollars. "
            "Write it with two decimals, like 1525.00."
        )
    amount = _GROUPED_AMOUNT.fullmatch(price["amount"])
    if amount is None:
        raise unreadable
    dollars = Decimal(f"0{re.sub(r'[^0-9]', '', amount['whole'])}.{amount['fraction'] or 0}")
    return _require_price_in_range(int((dollars * 100).to_integral_value(ROUND_HALF_UP)))


def _require_price_in_range(price_cents: int) -> int:
    if price_cents == 0:
        raise RowError("The price is zero.")
    if price_cents > MAX_PRICE_CENTS:
        raise RowError("The price is too high to be a card sale.")
    return price_cents
