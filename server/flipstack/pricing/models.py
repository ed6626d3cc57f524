from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from flipstack.database import Base, get_utc_now
from flipstack.pricing.interfaces import SaleFormat, SoldListing
from flipstack.pricing.matching import CompGrade


class StoredSource(StrEnum):
    """How a stored sale arrived. Every `ImportSource` value is also a value here."""

    EBAY_PAGE = "ebay_page"
    POINT130_PAGE = "130point_page"
    EBAY_ORDERS_REPORT = "ebay_orders_report"
    TABLE = "table"
    TYPED = "typed"
    OWN_SALE = "own_sale"
    FEED = "feed"


class SaleImport(Base):
    """Sales that were added together and can be removed together. No `user_id` means the feed."""

    __tablename__ = "sale_imports"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    source: Mapped[StoredSource]
    first_title: Mapped[str]


class StoredSale(Base):
    """A sold listing that only `user_id` sees, or that every seller sees if it is null."""

    __tablename__ = "stored_sales"
    __table_args__ = (
        # Without fastupdate, a search never scans a list of pending entries after an import.
        Index(None, "title_tokens", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "user_id", postgresql_where=text("user_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    import_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sale_imports.id", ondelete="CASCADE"), index=True
    )
    source: Mapped[StoredSource]
    title: Mapped[str]
    title_tokens: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    fingerprint: Mapped[UUID] = mapped_column(index=True)
    price_cents: Mapped[int]
    sold_on: Mapped[date]
    item_id: Mapped[str | None]
    sale_format: Mapped[SaleFormat | None]

    @property
    def listing(self) -> SoldListing:
        return SoldListing(
            title=self.title,
            price_cents=self.price_cents,
            sold_on=self.sold_on,
            item_id=self.item_id,
            sale_format=self.sale_format,
        )


class CachedSearch(Base):
    """The `CompsSource`'s last answer for one card identity, shared by all sellers."""

    __tablename__ = "cached_searches"

    identity_key: Mapped[UUID] = mapped_column(primary_key=True)
    fetched_at: Mapped[datetime] = mapped_column(index=True)
    listings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class CompChoice(Base):
    """A seller's decision to count a sale as `grade`, or to drop it if `grade` is null.

    It belongs to a card identity: it covers every copy, and lapses when a card is corrected.
    """

    __tablename__ = "comp_choices"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    identity_key: Mapped[UUID] = mapped_column(primary_key=True)
    sale_id: Mapped[UUID] = mapped_column(primary_key=True)
    grade: Mapped[CompGrade | None]
