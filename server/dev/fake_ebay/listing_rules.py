"""What eBay demands of an item, an offer and a listing in Sports Trading Card Singles.

Like eBay, these rules do not enforce the Standard Envelope's price cap.
"""

import re
from datetime import timedelta

from dev.fake_ebay.api.media import IMAGE_URL_PREFIX, read_image_size
from dev.fake_ebay.api.policies import get_shipping_services
from dev.fake_ebay.context import get_store
from dev.fake_ebay.state import Listing, Seller, get_current_time
from dev.fake_ebay.wire import Json, is_valid_amount, parse_cents, require

CARD_CATEGORY_ID = "261328"
AUCTION_DAYS = {f"DAYS_{days}": days for days in (1, 3, 5, 7, 10)}
UNGRADED_CONDITION_NAMES = {
    "400010": "Near mint or better",
    "400011": "Excellent",
    "400012": "Very good",
    "400013": "Poor",
}
# The pattern of each required descriptor's value, by condition and descriptor name.
REQUIRED_DESCRIPTORS = {
    "USED_VERY_GOOD": {"40001": "|".join(UNGRADED_CONDITION_NAMES)},
    "LIKE_NEW": {"27501": r"27501\d{1,2}", "27502": r"27502\d{1,2}"},
}
CERTIFICATE_DESCRIPTOR = "27503"
POLICY_ERROR_IDS = {"fulfillment": 25007, "payment": 25008, "return": 25009}
MIN_IMAGE_SIDE_PIXELS = 500
MIN_FIXED_PRICE_CENTS = 99


def validate_sku(sku: str) -> None:
    message = "This is an invalid value for a SKU. Only alphanumeric characters can be used."
    require(re.fullmatch(r"[A-Za-z0-9-]{1,50}", sku), 25707, message)


def get_quantity(item: Json) -> int:
    availability = item.get("availability", {}).get("shipToLocationAvailability", {})
    return int(availability.get("quantity", 0))


def validate_description(description: str) -> None:
    require(len(description) <= 4_000, 25709, "Invalid value for description.")
    has_active_content = re.search(r"<\s*(script|iframe|form|object|embed)", description, re.I)
    message = "A user error has occurred. The description cannot contain active content."
    require(not has_active_content, 25002, message)


def validate_item(item: Json) -> None:
    """Check the limits that apply when an item is stored, before it has to be complete."""
    product = item.get("product", {})
    require(len(product.get("title", "")) <= 80, 25709, "Invalid value for title.")
    validate_description(product.get("description", ""))
    for name, values in product.get("aspects", {}).items():
        is_valid = (
            len(name) <= 40
            and isinstance(values, list)
            and values
            and all(isinstance(value, str) and 1 <= len(value) <= 50 for value in values)
        )
        require(is_valid, 25709, f"Invalid value for aspects.{name}.")
    image_urls = product.get("imageUrls", [])
    are_urls_valid = len(image_urls) <= 24 and all(url.startswith("https://") for url in image_urls)
    require(are_urls_valid, 25709, "Invalid value for imageUrls.")


def validate_offer(offer: Json) -> None:
    """Check the rules that apply when an offer is stored, before it has to be complete."""
    pricing = offer.get("pricingSummary", {})
    for name in ("price", "auctionStartPrice"):
        if name in pricing:
            require(is_valid_amount(pricing[name]), 25709, f"Invalid value for {name}.")
    validate_description(offer.get("listingDescription", ""))
    duration = offer.get("listingDuration")
    if offer.get("format") == "AUCTION":
        require(duration, 25755, "listingDuration is required for auction offer.")
        require(duration in AUCTION_DAYS, 25709, "Invalid value for listingDuration.")
        message = "auctionStartPrice is required for auction offer."
        require("auctionStartPrice" in pricing, 25757, message)
        message = "availableQuantity is not applicable for auction offer."
        require("availableQuantity" not in offer, 25762, message)
    else:
        require(offer.get("format") == "FIXED_PRICE", 25709, "Invalid value for format.")
        require(duration in (None, "GTC"), 25709, "Invalid value for listingDuration.")
        message = "auctionStartPrice is not supported for fixed price offer."
        require("auctionStartPrice" not in pricing, 25758, message)


def validate_condition(item: Json) -> None:
    message = "The listing has invalid item condition information."
    require(item.get("condition") in REQUIRED_DESCRIPTORS, 25021, message)
    descriptors = {entry.get("name"): entry for entry in item.get("conditionDescriptors", [])}
    for name, pattern in REQUIRED_DESCRIPTORS[item["condition"]].items():
        values = descriptors.pop(name, {}).get("values", [])
        require(len(values) == 1 and re.fullmatch(pattern, values[0]), 25021, message)
    if item["condition"] == "LIKE_NEW" and CERTIFICATE_DESCRIPTOR in descriptors:
        certificate_number = descriptors.pop(CERTIFICATE_DESCRIPTOR).get("additionalInfo", "")
        require(1 <= len(certificate_number) <= 30, 25021, message)
    require(not descriptors, 25021, message)


def validate_images(image_urls: list[str]) -> None:
    require(image_urls, 25002, "A user error has occurred. Add at least 1 photo.")
    for url in image_urls:
        content = get_store().read_image(url.removeprefix(IMAGE_URL_PREFIX))
        require(content, 25015, "The listing has an invalid picture URL.")
        is_large_enough = max(read_image_size(content or b"")) >= MIN_IMAGE_SIDE_PIXELS
        message = "A user error has occurred. Photos must be at least 500 pixels on the long side."
        require(is_large_enough, 25002, message)


def validate_policies(seller: Seller, offer: Json) -> None:
    listing_policies = offer.get("listingPolicies", {})
    policies = {}
    for kind, error_id in POLICY_ERROR_IDS.items():
        policy_id = listing_policies.get(f"{kind}PolicyId")
        message = f"The listing has invalid data in the associated {kind} policy."
        require(policy_id in seller.policies[kind], error_id, message)
        policies[kind] = seller.policies[kind][policy_id]
    if offer["format"] == "AUCTION" and "price" not in offer["pricingSummary"]:
        message = "To require immediate payment, you must specify a Buy It Now price."
        require(not policies["payment"].get("immediatePay"), 25008, message)
    priorities = [entry["sortOrder"] for entry in get_shipping_services(policies["fulfillment"])]
    for override in listing_policies.get("shippingCostOverrides", []):
        is_valid = (
            override.get("shippingServiceType") == "DOMESTIC"
            and override.get("priority") in priorities
            and is_valid_amount(override.get("shippingCost"))
        )
        require(is_valid, 25007, "The listing has an invalid shipping cost override.")


def validate_fixed_price(offer: Json) -> None:
    require(offer.get("listingDuration") == "GTC", 25709, "Invalid value for listingDuration.")
    price = offer.get("pricingSummary", {}).get("price")
    is_valid = price and parse_cents(price) >= MIN_FIXED_PRICE_CENTS
    require(is_valid, 25016, "The price value is invalid. The minimum is $0.99.")
    floor = offer["listingPolicies"].get("bestOfferTerms", {}).get("autoDeclinePrice")
    if floor is not None:
        is_valid = is_valid_amount(floor) and parse_cents(floor) < parse_cents(price)
        message = "The autoDeclinePrice value is invalid. It must be below the price."
        require(is_valid, 25016, message)


def validate_listing(seller: Seller, item: Json, offer: Json) -> None:
    """Check everything that eBay enforces at publishing."""
    require(seller.is_registered, 25018, "Incomplete account information. Register as a seller.")
    product = item.get("product", {})
    require(product.get("title"), 25017, "The title is missing.")
    has_description = offer.get("listingDescription") or product.get("description")
    require(has_description, 25017, "The description is missing.")
    require(offer.get("categoryId") == CARD_CATEGORY_ID, 25005, "The category ID is invalid.")
    message = "A user error has occurred. The item specific Sport is missing."
    require("Sport" in product.get("aspects", {}), 25002, message)
    location_key = offer.get("merchantLocationKey")
    require(location_key in seller.locations, 25012, "Invalid inventory location.")
    validate_condition(item)
    validate_images(product.get("imageUrls", []))
    validate_policies(seller, offer)
    if offer["format"] == "FIXED_PRICE":
        validate_fixed_price(offer)


def validate_revision(seller: Seller, listing: Listing, item: Json, offer: Json) -> None:
    is_ending_soon = listing.ends_at and listing.ends_at - get_current_time() < timedelta(hours=12)
    message = (
        f"{listing.listing_id} cannot be revised if the item has a bid or a best offer "
        "or is ending within 12 hours."
    )
    require(listing.high_bid_cents is None and not is_ending_soon, 25038, message)
    validate_listing(seller, item, offer)
