from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from flipstack.cards.attributes import CompsStatus, Condition, GradingCompany, Sport
from flipstack.cards.states import TAB_BY_STATUS, CardStatus, InventoryTab, validate_transition
from flipstack.database import Base, get_utc_now
from flipstack.listing_options import ListingFormat, ShippingMethod

_TAB_CASES = " ".join(f"WHEN '{status}' THEN '{tab}'" for status, tab in TAB_BY_STATUS.items())


def _create_inventory_index(sort_column: str) -> Index:
    return Index(None, "user_id", "tab", sort_column, "id", postgresql_include=["search_text"])


class Batch(Base):
    __tablename__ = "batches"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    storage_label: Mapped[str] = mapped_column(default="")
    is_closed: Mapped[bool] = mapped_column(default=False)


class Card(Base):
    __tablename__ = "cards"
    __table_args__ = (
        Index(None, "batch_id", "scan_index", "id"),
        _create_inventory_index("status_changed_at"),
        _create_inventory_index("price_sort_key"),
        _create_inventory_index("player_sort_key"),
        Index(None, "identify_due_at", postgresql_where=text("identify_due_at IS NOT NULL")),
        Index(None, "pricing_due_at", postgresql_where=text("pricing_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    batch_id: Mapped[UUID] = mapped_column(ForeignKey("batches.id", ondelete="CASCADE"))
    scan_index: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)
    status: Mapped[CardStatus] = mapped_column(default=CardStatus.SCANNING)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
    front_image_key: Mapped[str | None]
    back_image_key: Mapped[str | None]

    player: Mapped[str] = mapped_column(default="")
    set_name: Mapped[str] = mapped_column(default="")
    year: Mapped[int | None]
    parallel: Mapped[str] = mapped_column(default="")
    card_number: Mapped[str] = mapped_column(default="")
    sport: Mapped[Sport | None]
    team: Mapped[str] = mapped_column(default="")
    is_rookie: Mapped[bool] = mapped_column(default=False)
    print_run: Mapped[int | None]
    grading_company: Mapped[GradingCompany | None]
    grade_value: Mapped[float | None]
    cert_number: Mapped[str] = mapped_column(default="")
    condition: Mapped[Condition] = mapped_column(default=Condition.NEAR_MINT)

    confidence: Mapped[float | None]
    identification_details: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # When the identification job may next claim the card. A claim moves it forward, as a lease.
    identify_due_at: Mapped[datetime | None]
    identify_attempt_count: Mapped[int] = mapped_column(default=0)

    title: Mapped[str] = mapped_column(default="")
    format: Mapped[ListingFormat] = mapped_column(default=ListingFormat.FIXED)
    price_cents: Mapped[int | None]
    auction_days: Mapped[int] = mapped_column(default=7)
    shipping_method: Mapped[ShippingMethod] = mapped_column(default=ShippingMethod.ENVELOPE)
    promote: Mapped[bool] = mapped_column(default=False)
    promote_rate: Mapped[float] = mapped_column(default=4.0)
    best_offer: Mapped[bool] = mapped_column(default=False)
    auto_decline_cents: Mapped[int | None]
    is_identity_custom: Mapped[bool] = mapped_column(default=False)
    is_title_custom: Mapped[bool] = mapped_column(default=False)
    is_price_custom: Mapped[bool] = mapped_column(default=False)
    is_shipping_custom: Mapped[bool] = mapped_column(default=False)

    comps_status: Mapped[CompsStatus] = mapped_column(default=CompsStatus.PENDING)
    median_cents: Mapped[int | None]
    comp_count: Mapped[int] = mapped_column(default=0)
    pricing_due_at: Mapped[datetime | None]

    sku: Mapped[str] = mapped_column(default=lambda: uuid4().hex)
    listing_id: Mapped[str | None]
    offer_id: Mapped[str | None]
    listing_url: Mapped[str | None]
    listed_at: Mapped[datetime | None]
    listing_ends_at: Mapped[datetime | None]
    listing_notice: Mapped[str | None]
    error_message: Mapped[str | None]
    # The item price that the buyer paid. None unless the card is sold and its order is synced.
    sold_price_cents: Mapped[int | None]

    search_text: Mapped[str] = mapped_column(default="")
    tab: Mapped[InventoryTab] = mapped_column(
        Computed(f"CASE status {_TAB_CASES} END", persisted=True)
    )
    price_sort_key: Mapped[int] = mapped_column(
        Computed("COALESCE(sold_price_cents, price_cents, 0)", persisted=True)
    )
    player_sort_key: Mapped[str] = mapped_column(Computed("lower(player)", persisted=True))

    @property
    def is_graded(self) -> bool:
        return self.grading_company is not None

    def change_status(self, next_status: CardStatus) -> None:
        validate_transition(self.status, next_status)
        self.status = next_status
        self.status_changed_at = get_utc_now()
        if next_status is not CardStatus.SCANNING:
            self.identify_due_at = None
        if next_status is not CardStatus.SOLD:
            self.sold_price_cents = None


class DeletedCard(Base):
    """A tombstone, which stops a replayed create from restoring a deleted card."""

    __tablename__ = "deleted_cards"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    card_id: Mapped[UUID] = mapped_column(primary_key=True)


class IdempotencyKey(Base):
    """The `Idempotency-Key` header of a write that has been applied."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
