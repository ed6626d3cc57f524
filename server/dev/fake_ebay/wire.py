"""eBay's formats for amounts, times and errors."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

Json = dict[str, Any]


class EbayError(Exception):
    """A refusal, which the app answers with eBay's `errors` container."""

    def __init__(self, status: int, error_id: int, message: str, **parameters: str) -> None:
        super().__init__(message)
        self.status = status
        self.error_id = error_id
        self.message = message
        self.parameters = parameters

    def to_json(self) -> Json:
        error: Json = {
            "errorId": self.error_id,
            "category": "APPLICATION" if self.status >= 500 else "REQUEST",
            "message": self.message,
        }
        if self.parameters:
            error["parameters"] = [
                {"name": name, "value": value} for name, value in self.parameters.items()
            ]
        return {"errors": [error]}


def require(condition: object, error_id: int, message: str, status: int = 400) -> None:
    """Refuse the request with error_id unless condition is truthy."""
    if not condition:
        raise EbayError(status, error_id, message)


def is_valid_amount(amount: object) -> bool:
    return (
        isinstance(amount, dict)
        and amount.get("currency") == "USD"
        and isinstance(amount.get("value"), str)
        and re.fullmatch(r"\d+(\.\d{1,2})?", amount["value"]) is not None
    )


def parse_cents(amount: Json) -> int:
    return int(Decimal(amount["value"]) * 100)


def format_amount(cents: int) -> Json:
    # eBay drops the second decimal when it is zero: "2.3", "30.0".
    value = f"{Decimal(cents) / 100:.2f}".removesuffix("0")
    return {"value": value, "currency": "USD"}


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def parse_time(text: str, error_id: int) -> datetime:
    """Parse a UTC timestamp, refusing the request with error_id for any other format."""
    is_valid = re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z", text)
    require(is_valid, error_id, f"Invalid date format: {text}")
    return datetime.fromisoformat(text)
