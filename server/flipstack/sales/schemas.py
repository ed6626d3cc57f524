import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from flipstack.api import ApiModel
from flipstack.listing_options import ShippingMethod
from flipstack.sales.periods import Period
from flipstack.sales.statuses import PendingCost, SaleStatus

MAX_POSTAGE_CENTS = 100_000


def _validate_year(value: dt.date) -> dt.date:
    if not 1995 <= value.year <= 2100:
        raise ValueError("Choose a date from 1995 to 2100.")
    return value


LocalDate = Annotated[dt.date, AfterValidator(_validate_year)]


class SaleSummary(ApiModel):
    """`netCents` = `saleCents` − `feeCents` − `shippingCostCents` − `promoFeeCents`."""

    id: UUID
    card_id: UUID | None = Field(description="Null once the card is deleted.")
    order_id: str = Field(description="The marketplace's order number.")
    title: str
    player: str | None
    thumbnail_url: str | None
    sold_at: dt.datetime
    sold_on: dt.date = Field(description="The date in the seller's time zone.")
    status: SaleStatus
    pending_costs: list[PendingCost] = Field(description="Costs that may still change the net.")
    item_cents: int
    sale_cents: int
    fee_cents: int
    shipping_cost_cents: int
    promo_fee_cents: int
    net_cents: int


class SaleOrder(ApiModel):
    card_count: int
    other_item_count: int = Field(description="Items that were not listed with this app.")
    is_awaiting_shipment: bool
    ship_by: dt.datetime | None
    shipping_method: ShippingMethod | None = Field(description="Null for any other service.")
    label_url: str
    external_postage_cents: int | None = Field(description="As entered, for the whole order.")


class SaleDetail(SaleSummary):
    """`saleCents` = item + buyer shipping − refund − dispute + adjustment.

    `shippingCostCents` = label + external postage. Each is this card's share of its order.
    """

    buyer_shipping_cents: int
    refund_cents: int
    dispute_cents: int
    adjustment_cents: int
    label_cents: int
    external_postage_cents: int
    order: SaleOrder


class SalePath(ApiModel):
    sale_id: UUID


class SaleListQuery(ApiModel):
    card_id: UUID | None = None
    start_date: LocalDate | None = None
    end_date: LocalDate | None = Field(default=None, description="Inclusive.")
    is_pending: bool | None = None
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=200)


class SalePage(ApiModel):
    sales: list[SaleSummary]
    next_cursor: str | None


class PostageUpdate(ApiModel):
    postage_cents: int | None = Field(
        ge=0, le=MAX_POSTAGE_CENTS, description="For the whole order. Null removes it."
    )


class CardToShip(ApiModel):
    sale_id: UUID
    card_id: UUID | None
    title: str
    player: str | None
    thumbnail_url: str | None
    storage_label: str | None
    scan_index: int | None = Field(description="Zero-based.")


class OrderToShip(SaleOrder):
    order_id: str
    sold_at: dt.datetime
    cards: list[CardToShip]


class OrdersToShip(ApiModel):
    orders: list[OrderToShip] = Field(description="The earliest ship-by dates first, up to 200.")
    order_count: int


class SyncResult(ApiModel):
    new_sale_count: int
    synced_at: dt.datetime | None = Field(description="Null when there was nothing to read.")


class SalesTotals(ApiModel):
    """`revenueCents` − `feeCents` − `shippingCents` = `netCents`. Fees include promotion."""

    revenue_cents: int = 0
    fee_cents: int = 0
    shipping_cents: int = 0
    net_cents: int = 0
    sale_count: int = 0
    pending_count: int = Field(default=0, description="Sales with a cost still pending.")


class DashboardQuery(ApiModel):
    period: Period = Period.MONTH
    date: LocalDate | None = Field(default=None, description="Any day in it; today by default.")


class DashboardBucket(ApiModel):
    """An hour of a day, a day of a week or month, or a month of a year."""

    date: dt.date = Field(description="Its first day, in the seller's time zone.")
    hour: int = Field(description="Its first hour, in the seller's time zone.")
    is_future: bool
    revenue_cents: int
    net_cents: int
    sale_count: int


class Dashboard(ApiModel):
    period: Period
    start_date: dt.date
    end_date: dt.date = Field(description="Inclusive.")
    previous_date: dt.date = Field(description="The `date` that requests the previous period.")
    next_date: dt.date | None = Field(description="Null when the next period has not begun.")
    totals: SalesTotals
    previous_totals: SalesTotals = Field(
        description="For the current period, only up to the same point in the previous one."
    )
    net_change_cents: int
    net_change_percent: int | None = Field(description="Null unless the previous net is positive.")
    buckets: list[DashboardBucket]
    recent_sales: list[SaleSummary] = Field(description="The period's latest sales.")
    has_sales: bool = Field(description="Whether the seller has a sale in any period.")
    to_ship_count: int
    synced_at: dt.datetime | None


class ExportQuery(ApiModel):
    start_date: LocalDate
    end_date: LocalDate = Field(description="Inclusive.")

    @field_validator("end_date")
    @classmethod
    def validate_order(cls, end_date: dt.date, info: ValidationInfo) -> dt.date:
        if end_date < info.data.get("start_date", end_date):
            raise ValueError("Choose an end date on or after the start date.")
        return end_date


class ExportSummary(ApiModel):
    totals: SalesTotals
    file_name: str
