"""The Inventory API's offers, and the listings that they become."""

from datetime import timedelta

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.api.inventory import read_localized_body
from dev.fake_ebay.context import MARKETPLACE_ID, authenticate_seller, get_state
from dev.fake_ebay.listing_rules import (
    AUCTION_DAYS,
    get_quantity,
    validate_listing,
    validate_offer,
    validate_revision,
    validate_sku,
)
from dev.fake_ebay.state import (
    FIRST_LISTING_ID,
    FIRST_OFFER_ID,
    Listing,
    Offer,
    Seller,
    get_current_time,
)
from dev.fake_ebay.wire import EbayError, Json, require

KEY_FIELDS = ("sku", "marketplaceId", "format")

blueprint = Blueprint("offers", __name__, url_prefix="/sell/inventory/v1")


def find_offer(seller: Seller, offer_id: str) -> Offer:
    require(offer_id in seller.offers, 25713, "This Offer is not available.", status=404)
    return seller.offers[offer_id]


def find_sku_offers(seller: Seller, sku: str) -> list[Offer]:
    return [offer for offer in seller.offers.values() if offer.body["sku"] == sku]


def describe_offer(offer: Offer) -> Json:
    description = {**offer.body, "offerId": offer.offer_id, "status": "UNPUBLISHED"}
    if offer.listing_id is not None:
        listing = get_state().get_listing(offer.listing_id)
        description["status"] = "PUBLISHED"
        description["listing"] = {
            "listingId": listing.listing_id,
            "listingStatus": listing.status,
            "soldQuantity": listing.sold_quantity,
        }
    return description


def check_selling_limit(seller: Seller, new_listing: Listing) -> None:
    """eBay counts active and sold listings against the limit."""
    listings = [new_listing] + [
        listing
        for listing in get_state().listings.values()
        if listing.username == seller.username and (listing.is_active or listing.sold_quantity)
    ]
    is_within_limit = (
        len(listings) <= seller.selling_limit_quantity
        and sum(listing.price_cents for listing in listings) <= seller.selling_limit_cents
    )
    message = "Selling limit exceeded. This listing would exceed what you can list this month."
    require(is_within_limit, 25026, message)


@blueprint.post("/offer")
def create_offer() -> ResponseReturnValue:
    seller = authenticate_seller("sell.inventory")
    body = read_localized_body()
    sku = body.get("sku", "")
    validate_sku(sku)
    require(sku in seller.items, 25702, f"{sku} could not be found in the system.")
    require(body.get("marketplaceId") == MARKETPLACE_ID, 25709, "Invalid value for marketplaceId.")
    validate_offer(body)
    for existing in find_sku_offers(seller, sku):
        if existing.body["format"] == body["format"]:
            message = "A user error has occurred. Offer entity already exists."
            raise EbayError(400, 25002, message, offerId=existing.offer_id)
    offer = Offer(get_state().create_id(FIRST_OFFER_ID), body)
    seller.offers[offer.offer_id] = offer
    return {"offerId": offer.offer_id}, 201


@blueprint.put("/offer/<offer_id>")
def update_offer(offer_id: str) -> ResponseReturnValue:
    seller = authenticate_seller("sell.inventory")
    offer = find_offer(seller, offer_id)
    body = read_localized_body() | {name: offer.body[name] for name in KEY_FIELDS}
    validate_offer(body)
    if listing := get_state().get_active_listing(offer):
        require(body.get("listingDescription"), 25709, "Invalid value for listingDescription.")
        validate_revision(seller, listing, listing.item, body)
        listing.offer = body
    offer.body = body
    return "", 204


@blueprint.get("/offer")
def get_offers() -> Json:
    seller = authenticate_seller("sell.inventory")
    sku = request.args.get("sku", "")
    validate_sku(sku)
    offers = find_sku_offers(seller, sku)
    if "format" in request.args:
        offers = [offer for offer in offers if offer.body["format"] == request.args["format"]]
    require(offers, 25713, "This Offer is not available.", status=404)
    return {"total": len(offers), "size": len(offers), "offers": list(map(describe_offer, offers))}


@blueprint.post("/offer/<offer_id>/publish")
def publish_offer(offer_id: str) -> Json:
    seller = authenticate_seller("sell.inventory")
    state = get_state()
    offer = find_offer(seller, offer_id)
    # eBay does not document a repeated publish. Refusing it keeps clients from relying on it.
    message = "A user error has occurred. This offer is already published."
    require(state.get_active_listing(offer) is None, 25002, message)
    item = seller.items[offer.body["sku"]]
    validate_listing(seller, item, offer.body)
    started_at = get_current_time()
    ends_at = None
    if offer.body["format"] == "AUCTION":
        message = "shipToLocationAvailability quantity insufficient to create auction listings."
        require(get_quantity(item) >= 1, 25760, message)
        ends_at = started_at + timedelta(days=AUCTION_DAYS[offer.body["listingDuration"]])
    require(get_quantity(item) >= 1, 25004, "The listing has an invalid quantity.")
    listing_id = state.create_id(FIRST_LISTING_ID)
    listing = Listing(listing_id, seller.username, item, offer.body, started_at, ends_at)
    check_selling_limit(seller, listing)
    state.listings[listing_id] = listing
    offer.listing_id = listing_id
    return {"listingId": listing_id}


@blueprint.post("/offer/<offer_id>/withdraw")
def withdraw_offer(offer_id: str) -> Json:
    offer = find_offer(authenticate_seller("sell.inventory"), offer_id)
    listing = get_state().get_active_listing(offer)
    if listing is None:
        raise EbayError(400, 25002, "A user error has occurred. The listing is not active.")
    listing.status = "ENDED"
    offer.listing_id = None
    return {"listingId": listing.listing_id}
