from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Computed, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flipstack import marketplace
from flipstack.cards.models import Card
from flipstack.database import Base, get_utc_now
from flipstack.sales.statuses import SaleStatus

_ORDER_ADAPTER = TypeAdapter(marketplace.Order)
_TRANSACTIONS_ADAPTER = TypeAdapter(list[marketplace.Transaction])

_SALE_SQL = "item_cents + buyer_shipping_cents - refund_cents - dispute_cents + adjustment_cents"
_SHIPPING_SQL = "label_cents + external_postage_cents"


class Order(Base):
    """A marketplace order with at least one of the user's cards: the inputs of its sales."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "marketplace_order_id"),
        Index(None, "user_id", "ship_by", postgresql_where=text("is_awaiting_shipment")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    account_id: Mapped[str]
    marketplace_order_id: Mapped[str]
    snapshot_json: Mapped[dict[str, Any]] = mapped_column(JSONB)
    transactions_json: Mapped[list[Any]] = mapped_column(JSONB, default=list)
    transactions_read_at: Mapped[datetime | None]
    # Postage bought outside the marketplace. Only the seller writes it.
    external_postage_cents: Mapped[int | None]
    is_awaiting_shipment: Mapped[bool] = mapped_column(default=False)
    ship_by: Mapped[datetime | None]

    sales: Mapped[list["Sale"]] = relationship(
        back_populates="order", order_by="Sale.line_item_id", passive_deletes=True
    )

    @property
    def snapshot(self) -> marketplace.Order:
        """The order as last read from the marketplace."""
        return _ORDER_ADAPTER.validate_python(self.snapshot_json)

    @snapshot.setter
    def snapshot(self, order: marketplace.Order) -> None:
        self.snapshot_json = _ORDER_ADAPTER.dump_python(order, mode="json")

    @property
    def transactions(self) -> list[marketplace.Transaction]:
        return _TRANSACTIONS_ADAPTER.validate_python(self.transactions_json or [])

    @transactions.setter
    def transactions(self, transactions: list[marketplace.Transaction]) -> None:
        self.transactions_json = _TRANSACTIONS_ADAPTER.dump_python(transactions, mode="json")


class Sale(Base):
    """One card's share of an order. Its amounts are derived from the order, and never edited."""

    __tablename__ = "sales"
    __table_args__ = (
        UniqueConstraint("order_id", "line_item_id"),
        # The dashboard's totals are read from this index alone.
        Index(
            None,
            "user_id",
            "sold_at",
            "id",
            postgresql_include=[
                "sale_cents",
                "fee_cents",
                "promo_fee_cents",
                "shipping_cost_cents",
                "is_pending",
            ],
        ),
        Index("ix_sales_pending", "user_id", "sold_at", postgresql_where=text("is_pending")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"))
    line_item_id: Mapped[str]
    card_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cards.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    sold_at: Mapped[datetime]
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.PAID)
    # Values of PendingCost.
    pending_costs: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    item_cents: Mapped[int]
    buyer_shipping_cents: Mapped[int] = mapped_column(default=0)
    refund_cents: Mapped[int] = mapped_column(default=0)
    dispute_cents: Mapped[int] = mapped_column(default=0)
    adjustment_cents: Mapped[int] = mapped_column(default=0)
    fee_cents: Mapped[int] = mapped_column(default=0)
    promo_fee_cents: Mapped[int] = mapped_column(default=0)
    label_cents: Mapped[int] = mapped_column(default=0)
    external_postage_cents: Mapped[int] = mapped_column(default=0)

    sale_cents: Mapped[int] = mapped_column(Computed(_SALE_SQL, persisted=True))
    shipping_cost_cents: Mapped[int] = mapped_column(Computed(_SHIPPING_SQL, persisted=True))
    net_cents: Mapped[int] = mapped_column(
        Computed(f"({_SALE_SQL}) - fee_cents - ({_SHIPPING_SQL}) - promo_fee_cents", persisted=True)
    )
    is_pending: Mapped[bool] = mapped_column(
        Computed("cardinality(pending_costs) > 0", persisted=True)
    )

    order: Mapped[Order] = relationship(back_populates="sales")
    card: Mapped[Card | None] = relationship()


class SyncCursor(Base):
    """How far one marketplace account has been read. It outlives a disconnection."""

    __tablename__ = "sales_sync_cursors"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[str] = mapped_column(primary_key=True)
    orders_read_at: Mapped[datetime | None]
    transactions_read_at: Mapped[datetime | None]
    reconciled_at: Mapped[datetime | None]
    # When the job may next claim the account. A claim moves it forward, as a lease.
    due_at: Mapped[datetime] = mapped_column(default=get_utc_now)
