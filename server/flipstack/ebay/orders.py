"""Orders from the Fulfillment API. The models declare no buyer field, so none is retained."""

from datetime import UTC, datetime, timedelta

from pydantic import Field

from flipstack.ebay.client import EbayClient
from flipstack.ebay.paging import Page, read_all_pages
from flipstack.ebay.wire import (
    SERVICES_BY_CODE,
    Amount,
    WireModel,
    format_timestamp,
    get_cents,
)
from flipstack.marketplace import Order, OrderLine, PaymentStatus, SellerCredentials

PAGE_SIZE = 200
# eBay rejects a filter that reaches back more than two years.
MAX_HISTORY = timedelta(days=729)


class _DeliveryCost(WireModel):
    shipping_cost: Amount | None = None


class _Refund(WireModel):
    amount: Amount | None = None


class _LineInstructions(WireModel):
    ship_by_date: datetime | None = None


class _LineProperties(WireModel):
    sold_via_ad_campaign: bool = False


class _LineItem(WireModel):
    line_item_id: str
    legacy_item_id: str = ""
    sku: str | None = None
    title: str = ""
    quantity: int = 1
    line_item_cost: Amount
    discounted_line_item_cost: Amount | None = None
    delivery_cost: _DeliveryCost = _DeliveryCost()
    refunds: tuple[_Refund, ...] = ()
    sold_format: str = ""
    properties: _LineProperties = _LineProperties()
    line_item_fulfillment_status: str = ""
    line_item_fulfillment_instructions: _LineInstructions = _LineInstructions()

    def to_order_line(self) -> OrderLine:
        return OrderLine(
            line_item_id=self.line_item_id,
            listing_id=self.legacy_item_id,
            sku=self.sku,
            title=self.title,
            quantity=self.quantity,
            item_cents=(self.discounted_line_item_cost or self.line_item_cost).cents,
            shipping_cents=get_cents(self.delivery_cost.shipping_cost),
            refund_cents=sum(abs(get_cents(refund.amount)) for refund in self.refunds),
            is_auction=self.sold_format == "AUCTION",
            is_promoted=self.properties.sold_via_ad_campaign,
            is_fulfilled=self.line_item_fulfillment_status == "FULFILLED",
            ship_by=self.line_item_fulfillment_instructions.ship_by_date,
        )


class _PricingSummary(WireModel):
    delivery_cost: Amount | None = None
    delivery_discount: Amount | None = None


class _CancelStatus(WireModel):
    cancel_state: str = ""


class _ShippingStep(WireModel):
    shipping_service_code: str = ""


class _StartInstruction(WireModel):
    shipping_step: _ShippingStep = _ShippingStep()


class _Order(WireModel):
    order_id: str
    creation_date: datetime
    last_modified_date: datetime
    order_payment_status: str
    order_fulfillment_status: str = ""
    cancel_status: _CancelStatus = _CancelStatus()
    pricing_summary: _PricingSummary = _PricingSummary()
    total_marketplace_fee: Amount | None = None
    fulfillment_start_instructions: tuple[_StartInstruction, ...] = ()
    line_items: list[_LineItem]

    def to_order(self, web_host: str) -> Order:
        summary, fee = self.pricing_summary, self.total_marketplace_fee
        instruction = next(iter(self.fulfillment_start_instructions), _StartInstruction())
        return Order(
            order_id=self.order_id,
            created_at=self.creation_date,
            modified_at=self.last_modified_date,
            payment_status=PaymentStatus.__members__.get(
                self.order_payment_status, PaymentStatus.PENDING
            ),
            is_cancelled=self.cancel_status.cancel_state == "CANCELED",
            is_fulfilled=self.order_fulfillment_status == "FULFILLED",
            shipping_cents=get_cents(summary.delivery_cost)
            - abs(get_cents(summary.delivery_discount)),
            fee_cents=fee.cents if fee else None,
            shipping_service=SERVICES_BY_CODE.get(instruction.shipping_step.shipping_service_code),
            label_url=f"{web_host}/ship/single/{self.order_id}",
            lines=tuple(line_item.to_order_line() for line_item in self.line_items),
        )


class _OrderPage(Page[_Order]):
    records: tuple[_Order, ...] = Field(default=(), validation_alias="orders")


def list_orders(
    client: EbayClient, seller: SellerCredentials, modified_since: datetime
) -> list[Order]:
    start = max(modified_since, datetime.now(UTC) - MAX_HISTORY)
    records = read_all_pages(
        client,
        f"{client.hosts.api}/sell/fulfillment/v1/order",
        seller,
        _OrderPage,
        params={"filter": f"lastmodifieddate:[{format_timestamp(start)}..]", "limit": PAGE_SIZE},
    )
    return list({record.order_id: record.to_order(client.hosts.web) for record in records}.values())
