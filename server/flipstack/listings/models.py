from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flipstack.cards.models import Card
from flipstack.database import Base, get_utc_now
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.listings.states import FailureCode, ListingState, TaskAction, TaskStatus
from flipstack.marketplace import Auction, ListingContent

CONTENT_ADAPTER = TypeAdapter(ListingContent)


class Listing(Base):
    """One confirmed publication of a card. It outlives the card, and orders match it by `sku`.

    A retry or a relist is a new row with a new SKU. The card's current listing has the card's SKU.
    """

    __tablename__ = "listings"
    __table_args__ = (
        Index(None, "user_id", "state"),
        Index(None, "check_due_at", postgresql_where=text("check_due_at IS NOT NULL")),
        Index(
            "ix_listings_unconfirmed",
            "check_due_at",
            postgresql_where=text("state = 'unconfirmed'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    card_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cards.id", ondelete="SET NULL"), index=True
    )
    account_id: Mapped[str] = mapped_column(index=True)
    state: Mapped[ListingState] = mapped_column(default=ListingState.PUBLISHING)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # The card version that the seller confirmed, which identifies a repeated request.
    card_version: Mapped[int] = mapped_column(default=0)

    # Assigning `content` writes these six columns.
    content_json: Mapped[dict[str, Any]] = mapped_column(JSONB)
    sku: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    price_cents: Mapped[int]
    format: Mapped[ListingFormat]
    shipping_method: Mapped[ShippingMethod]

    shipping_charge_cents: Mapped[int]
    # The rate that the seller confirmed; `is_promoted` says whether the marketplace accepted it.
    promote_rate: Mapped[float | None]
    is_promoted: Mapped[bool] = mapped_column(default=False)
    promotion_error: Mapped[str | None]

    # Committed before the first publish request. While it is None, the listing cannot be live.
    sent_at: Mapped[datetime | None]
    offer_id: Mapped[str | None]
    marketplace_listing_id: Mapped[str | None]
    url: Mapped[str | None]
    listed_at: Mapped[datetime | None]
    # The scheduled end of an auction.
    ends_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # The marketplace's ids of the paid orders for this listing that are not cancelled.
    paid_order_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    checked_at: Mapped[datetime | None]
    # When the monitor next reads the listing's state. A claim moves it forward, as a lease.
    check_due_at: Mapped[datetime | None]

    card: Mapped[Card | None] = relationship(viewonly=True)

    @property
    def content(self) -> ListingContent:
        return CONTENT_ADAPTER.validate_python(self.content_json)

    @content.setter
    def content(self, content: ListingContent) -> None:
        is_auction = isinstance(content.pricing, Auction)
        self.content_json = CONTENT_ADAPTER.dump_python(content, mode="json")
        self.sku = content.sku
        self.title = content.title
        self.price_cents = content.pricing.price_cents
        self.format = ListingFormat.AUCTION if is_auction else ListingFormat.FIXED
        self.shipping_method = content.terms.shipping_service

    def request_check(self) -> None:
        """Make the monitor's check due now. Tasks own publishing listings; orders, sold ones."""
        if self.state not in {ListingState.PUBLISHING, ListingState.SOLD}:
            self.check_due_at = get_utc_now()


class ListingTask(Base):
    """One marketplace write: queued work while it is pending, and then its result."""

    __tablename__ = "listing_tasks"
    __table_args__ = (
        Index(
            "uq_listing_tasks_pending_write",
            "listing_id",
            unique=True,
            postgresql_where=text("status = 'pending' AND action <> 'promote'"),
        ),
        Index(None, "user_id", "due_at", "id", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "user_id", "claimed_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), index=True
    )
    action: Mapped[TaskAction]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.PENDING)
    revision_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_shown_in_progress: Mapped[bool] = mapped_column(default=True)

    # When a worker may next claim the task; None once it has finished.
    due_at: Mapped[datetime | None]
    # True from a claim until its result. `due_at` is then the lease's expiry.
    is_leased: Mapped[bool] = mapped_column(default=False)
    claimed_at: Mapped[datetime | None]
    # Also the fencing token: only the latest claim may record a result.
    attempt_count: Mapped[int] = mapped_column(default=0)

    finished_at: Mapped[datetime | None]
    failure_code: Mapped[FailureCode | None]
    message: Mapped[str | None]

    listing: Mapped[Listing] = relationship()


class SellingLimitReading(Base):
    """The latest monthly selling limit read for a user's marketplace account."""

    __tablename__ = "selling_limit_readings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[str]
    quantity: Mapped[int | None] = mapped_column(BigInteger)
    amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    read_at: Mapped[datetime]
