"""The listing choices and limits that account defaults and cards share."""

from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

MIN_PRICE_CENTS = 99
MAX_PRICE_CENTS = 100_000_000
# eBay Standard Envelope carries only cards that sell for less than this.
ENVELOPE_CAP_CENTS = 2000


class ListingFormat(StrEnum):
    AUCTION = "auction"
    FIXED = "fixed"


class ShippingMethod(StrEnum):
    ENVELOPE = "envelope"
    GROUND = "ground"


PriceCents = Annotated[int, Field(ge=MIN_PRICE_CENTS, le=MAX_PRICE_CENTS)]
# eBay accepts one decimal.
PromoteRate = Annotated[float, Field(ge=2, le=15), AfterValidator(lambda rate: round(rate, 1))]
