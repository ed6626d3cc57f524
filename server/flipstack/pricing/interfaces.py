"""The external source of sold listings."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Protocol

from flipstack.pricing.matching import CardIdentity


class SaleFormat(StrEnum):
    AUCTION = "auction"
    FIXED_PRICE = "fixed_price"
    BEST_OFFER = "best_offer"


@dataclass(frozen=True, slots=True, kw_only=True)
class SoldListing:
    """One sale as a source reports it. `price_cents` is the item price, without shipping."""

    title: str
    price_cents: int
    sold_on: date
    item_id: str | None = None
    sale_format: SaleFormat | None = None


class CompsSourceUnavailableError(Exception):
    """The source gave no answer, which is different from an answer of zero sales."""

    def __init__(self, message: str, *, retry_after_seconds: int = 300) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class CompsSource(Protocol):
    """A searchable source of sold listings, shared by all sellers."""

    @property
    def name(self) -> str:
        """The label that sellers see beside each sale from this source."""

    def search_sales(self, identity: CardIdentity) -> list[SoldListing]:
        """Return sales that may be `identity`, in any grade. The caller matches their titles.

        Raises `CompsSourceUnavailableError` on an outage, an exhausted quota or refused keys.
        """
