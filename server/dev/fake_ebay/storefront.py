"""Pages on which a developer plays the buyer, and ships or refunds as the seller."""

from decimal import Decimal

from flask import Blueprint, Response, abort, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from dev.fake_ebay.api.media import IMAGE_URL_PREFIX
from dev.fake_ebay.api.policies import (
    ENVELOPE_SERVICE_CODE,
    SHIPPING_SERVICE_NAMES,
)
from dev.fake_ebay.context import get_state, get_store
from dev.fake_ebay.listing_rules import UNGRADED_CONDITION_NAMES
from dev.fake_ebay.order_simulator import OrderSimulator
from dev.fake_ebay.shipping import get_shipping_terms
from dev.fake_ebay.state import Listing
from dev.fake_ebay.wire import Json

SALES_TAX_PERCENT = "7"
ENVELOPE_POSTAGE_CENTS = 82
PARCEL_POSTAGE_CENTS = 693
BID_INCREMENT_CENTS = 100
MAX_SHOWN_COUNT = 200

blueprint = Blueprint("storefront", __name__)


@blueprint.app_template_filter("dollars")
def format_dollars(cents: int) -> str:
    return f"{'−' if cents < 0 else ''}${Decimal(abs(cents)) / 100:,.2f}"


@blueprint.errorhandler(ValueError)
def show_refusal(error: ValueError) -> ResponseReturnValue:
    return render_template("error.html", message=f"Refused: {error}."), 409


def find_listing(listing_id: str) -> Listing:
    if listing_id not in get_state().listings:
        abort(404)
    return get_state().get_listing(listing_id)


def describe_listing(listing: Listing) -> Json:
    image_urls = listing.item["product"]["imageUrls"]
    condition_id = listing.item["conditionDescriptors"][0].get("values", [""])[0]
    return {
        "listing": listing,
        "shipping": get_shipping_terms(get_state(), listing),
        "ad_rate": get_state().get_ad_rate(listing),
        "condition": UNGRADED_CONDITION_NAMES.get(condition_id, "Graded"),
        "image_urls": [
            url_for(".show_image", image_id=url.removeprefix(IMAGE_URL_PREFIX))
            for url in image_urls
        ],
    }


@blueprint.get("/")
def show_listings() -> str:
    state = get_state()
    listings = [entry for entry in map(state.get_listing, state.listings) if entry.is_active]
    entries = [describe_listing(listing) for listing in listings[::-1][:MAX_SHOWN_COUNT]]
    return render_template("listings.html", entries=entries)


@blueprint.get("/itm/<listing_id>")
def show_listing(listing_id: str) -> str:
    return render_template("listing.html", **describe_listing(find_listing(listing_id)))


@blueprint.get("/images/<image_id>")
def show_image(image_id: str) -> Response:
    return Response(get_store().read_image(image_id) or abort(404), mimetype="image/jpeg")


@blueprint.post("/itm/<listing_id>/<any(bid, close):action>")
def update_auction(listing_id: str, action: str) -> ResponseReturnValue:
    listing = find_listing(listing_id)
    if action == "bid":
        listing.place_bid(listing.price_cents + BID_INCREMENT_CENTS)
    elif listing.is_auction and listing.is_active:
        listing.end_auction()
    return redirect(url_for(".show_listing", listing_id=listing_id))


@blueprint.post("/checkout")
def buy_listings() -> ResponseReturnValue:
    listing_ids = [find_listing(entry).listing_id for entry in request.form.getlist("listing_id")]
    order = OrderSimulator(get_store()).buy(*listing_ids, tax_percent=SALES_TAX_PERCENT)
    return redirect(url_for(".show_orders", order_id=order.order_id))


@blueprint.get("/orders")
@blueprint.get("/ship/single/<order_id>")
def show_orders(order_id: str | None = None) -> str:
    state = get_state()
    orders = [
        order
        for order in sorted(state.orders.values(), key=lambda order: order.created_at, reverse=True)
        if order_id in (None, order.order_id)
    ]
    entries = [
        {
            "order": order,
            "service_name": SHIPPING_SERVICE_NAMES[order.shipping_service_code],
            "transactions": state.get_order_transactions(order),
        }
        for order in orders[:MAX_SHOWN_COUNT]
    ]
    return render_template("orders.html", entries=entries)


@blueprint.post("/orders/<order_id>")
def update_order(order_id: str) -> ResponseReturnValue:
    order = get_state().orders.get(order_id) or abort(404)
    simulator = OrderSimulator(get_store())
    match request.form.get("action"):
        case "buy_label":
            is_envelope = order.shipping_service_code == ENVELOPE_SERVICE_CODE
            postage_cents = ENVELOPE_POSTAGE_CENTS if is_envelope else PARCEL_POSTAGE_CENTS
            simulator.buy_label(order_id, postage_cents)
        case "mark_shipped":
            simulator.mark_shipped(order_id)
        case "charge_ad_fees":
            simulator.charge_ad_fees(order_id)
        case "refund_half":
            simulator.refund(order_id, order.lines[0].unrefunded_cents // 2)
        case "refund":
            simulator.refund(order_id)
        case "cancel":
            simulator.cancel(order_id)
        case _:
            abort(400)
    return redirect(url_for(".show_orders", order_id=order_id))
