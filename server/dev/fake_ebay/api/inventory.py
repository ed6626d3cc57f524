"""The Inventory API's locations and items."""

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.context import authenticate_seller, get_state, read_json_body
from dev.fake_ebay.listing_rules import get_quantity, validate_item, validate_revision, validate_sku
from dev.fake_ebay.wire import Json, require

blueprint = Blueprint("inventory", __name__, url_prefix="/sell/inventory/v1")


def read_localized_body() -> Json:
    content_language = request.headers.get("Content-Language")
    require(content_language == "en-US", 25709, "Invalid value for header Content-Language.")
    accept_language = request.headers.get("Accept-Language")
    require(accept_language == "en-US", 25709, "Invalid value for header Accept-Language.")
    return read_json_body()


def validate_address(body: Json) -> None:
    address = body.get("location", {}).get("address", {})
    require(address.get("country") == "US", 25800, "Invalid country.")
    require(address.get("postalCode"), 25801, "Missing field postalCode.")


@blueprint.get("/location/<location_key>")
def get_inventory_location(location_key: str) -> Json:
    locations = authenticate_seller("sell.inventory").locations
    require(location_key in locations, 25805, "merchantLocationKey Not Found.", status=404)
    return {
        "merchantLocationKey": location_key,
        "merchantLocationStatus": "ENABLED",
        **locations[location_key],
    }


@blueprint.post("/location/<location_key>")
def create_inventory_location(location_key: str) -> ResponseReturnValue:
    locations = authenticate_seller("sell.inventory").locations
    body = read_json_body()
    require(len(location_key) <= 36, 25800, "Invalid merchantLocationKey.")
    require(location_key not in locations, 25803, "merchantLocationKey already exists.")
    validate_address(body)
    locations[location_key] = body
    return "", 204


@blueprint.put("/inventory_item/<sku>")
def create_or_replace_inventory_item(sku: str) -> ResponseReturnValue:
    seller = authenticate_seller("sell.inventory")
    item = read_localized_body()
    validate_sku(sku)
    validate_item(item)
    for offer in seller.offers.values():
        if offer.body["sku"] == sku and (listing := get_state().get_active_listing(offer)):
            validate_revision(seller, listing, item, listing.offer)
            listing.item = item
        elif offer.body["sku"] == sku and offer.listing_id and get_quantity(item) > 0:
            get_state().get_listing(offer.listing_id).restock()
    seller.items[sku] = item
    return "", 204
