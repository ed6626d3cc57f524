"""Arithmetic and formatting for amounts in integer cents."""

from decimal import ROUND_HALF_UP, Decimal


def round_to_cents(cents: Decimal) -> int:
    return int(cents.quantize(Decimal(1), ROUND_HALF_UP))


def calculate_percentage(cents: int, percent: float | Decimal) -> int:
    return round_to_cents(cents * Decimal(str(percent)) / 100)


def format_decimal_amount(cents: int) -> str:
    """Format -123456 as `-1234.56`."""
    return f"{Decimal(cents) / 100:.2f}"


def format_dollars(cents: int) -> str:
    """Format -123456 as `−$1,234.56`, for text that sellers read."""
    sign = "−" if cents < 0 else ""
    return f"{sign}${Decimal(abs(cents)) / 100:,.2f}"
