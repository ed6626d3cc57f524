"""The Fulfillment API's order search."""

import re
from datetime import timedelta

from flask import Blueprint, request

from dev.fake_ebay.context import MARKETPLACE_ID, authenticate_seller, get_state, paginate
from dev.fake_ebay.state import Order, OrderLine, get_current_time
from dev.fake_ebay.wire import EbayError, Json, format_amount, format_time, parse_time, require

DEFAULT_HISTORY = timedelta(days=90)
MAX_HISTORY = timedelta(days=730)
# Present so that tests can prove that Flipstack stores no buyer data.
BUYER_USERNAME = "fake_buyer_77"
BUYER_CONTACT = {
    "fullName": "Fake Buyer",
    "contactAddress": {
        "addressLine1": "1 Imitation Way",
        "city": "Cooperstown",
        "stateOrProvince": "NY",
        "postalCode": "13326",
        "countryCode": "US",
    },
}

blueprint = Blueprint("orders", __name__, url_prefix="/sell/fulfillment/v1")


def get_fulfillment_status(order: Order) -> str:
    return "FULFILLED" if order.is_fulfilled else "NOT_STARTED"


def get_payment_status(order: Order) -> str:
    if not order.is_paid:
        return "PENDING"
    if all(line.unrefunded_cents == 0 for line in order.lines):
        return "FULLY_REFUNDED"
    return "PARTIALLY_REFUNDED" if order.refunds else "PAID"


def describe_line(order: Order, line: OrderLine, *, includes_tax: bool) -> Json:
    description: Json = {
        "lineItemId": line.line_item_id,
        "legacyItemId": line.listing_id,
        "title": line.title,
        "quantity": 1,
        "soldFormat": "AUCTION" if line.is_auction else "FIXED_PRICE",
        "listingMarketplaceId": MARKETPLACE_ID,
        "lineItemCost": format_amount(line.item_cents),
        "deliveryCost": {"shippingCost": format_amount(line.shipping_cents)},
        "total": format_amount(line.gross_cents + (line.tax_cents if includes_tax else 0)),
        "lineItemFulfillmentStatus": get_fulfillment_status(order),
        "lineItemFulfillmentInstructions": {"shipByDate": format_time(order.ship_by)},
        "properties": {"buyerProtection": True},
    }
    if line.sku is not None:
        description["sku"] = line.sku
    if line.ad_rate is not None:
        description["properties"]["soldViaAdCampaign"] = True
    if line.tax_cents:
        tax = {"taxType": "STATE_SALES_TAX", "amount": format_amount(line.tax_cents)}
        description["ebayCollectAndRemitTaxes"] = [{**tax, "collectionMethod": "NET"}]
    if line.refunded_cents:
        description["refunds"] = [
            {
                "refundId": refund.refund_id,
                "refundDate": format_time(refund.refunded_at),
                "amount": format_amount(refund.net_cents_by_line[line.line_item_id]),
            }
            for refund in order.refunds
            if line.line_item_id in refund.net_cents_by_line
        ]
    return description


def describe_order(order: Order, *, includes_tax: bool) -> Json:
    gross_cents = sum(line.gross_cents for line in order.lines)
    tax_cents = sum(line.tax_cents for line in order.lines)
    fee_cents = sum(line.fee_cents for line in order.lines)
    refunded_cents = sum(sum(refund.net_cents_by_line.values()) for refund in order.refunds)
    shipping_step = {"shippingServiceCode": order.shipping_service_code, "shipTo": BUYER_CONTACT}
    return {
        "orderId": order.order_id,
        "creationDate": format_time(order.created_at),
        "lastModifiedDate": format_time(order.modified_at),
        "orderFulfillmentStatus": get_fulfillment_status(order),
        "orderPaymentStatus": get_payment_status(order),
        "sellerId": order.username,
        "buyer": {"username": BUYER_USERNAME},
        "cancelStatus": {
            "cancelState": "CANCELED" if order.is_cancelled else "NONE_REQUESTED",
            "cancelRequests": [],
        },
        "pricingSummary": {
            "priceSubtotal": format_amount(sum(line.item_cents for line in order.lines)),
            "deliveryCost": format_amount(sum(line.shipping_cents for line in order.lines)),
            "total": format_amount(gross_cents + (tax_cents if includes_tax else 0)),
        },
        "paymentSummary": {
            "totalDueSeller": format_amount(gross_cents - fee_cents - refunded_cents),
            "refunds": [
                {
                    "refundId": refund.refund_id,
                    "refundDate": format_time(refund.refunded_at),
                    "refundStatus": "REFUNDED",
                    "amount": format_amount(sum(refund.net_cents_by_line.values())),
                }
                for refund in order.refunds
            ],
        },
        "fulfillmentStartInstructions": [
            {"fulfillmentInstructionsType": "SHIP_TO", "shippingStep": shipping_step}
        ],
        "lineItems": [
            describe_line(order, line, includes_tax=includes_tax) for line in order.lines
        ],
        "totalFeeBasisAmount": format_amount(gross_cents + tax_cents),
        "totalMarketplaceFee": format_amount(fee_cents),
    }


def filter_orders(orders: list[Order]) -> list[Order]:
    now = get_current_time()
    if "orderIds" in request.args:
        order_ids = request.args["orderIds"].split(",")
        require(len(order_ids) <= 50, 30900, "Exceeded maximum number of order IDs")
        return [order for order in orders if order.order_id in order_ids]
    if "filter" not in request.args:
        return [order for order in orders if order.created_at >= now - DEFAULT_HISTORY]
    match = re.fullmatch(
        r"(creationdate|lastmodifieddate):\[(.+?Z)\.\.(.*)\]", request.args["filter"]
    )
    if match is None:
        raise EbayError(400, 30700, f"Invalid filter name: {request.args['filter']}")
    start = parse_time(match[2], 30810)
    end = parse_time(match[3], 30810) if match[3] else now
    require(max(start, end) <= now, 30850, "Start and end dates can't be in the future")
    require(start <= end, 30840, "Start date should be before end date")
    require(now - start <= MAX_HISTORY, 30830, "Time range must be within '2' years")
    if match[1] == "creationdate":
        return [order for order in orders if start <= order.created_at <= end]
    return [order for order in orders if start <= order.modified_at <= end]


@blueprint.get("/order")
def get_orders() -> Json:
    seller = authenticate_seller("sell.fulfillment", "sell.fulfillment.readonly")
    orders = [order for order in get_state().orders.values() if order.username == seller.username]
    matches = sorted(filter_orders(orders), key=lambda order: order.created_at, reverse=True)
    page, paging = paginate(matches, default_limit=50, max_limit=200, error_id=31100)
    includes_tax = request.args.get("fieldGroups") == "TAX_BREAKDOWN"
    return {
        **paging,
        "orders": [describe_order(order, includes_tax=includes_tax) for order in page],
    }
