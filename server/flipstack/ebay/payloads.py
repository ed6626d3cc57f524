"""Inventory item and offer bodies, built from a listing's content without any I/O."""

import unicodedata
from html import escape

from flipstack.ebay.conditions import build_condition
from flipstack.ebay.policies import SERVICE_SORT_ORDER
from flipstack.ebay.wire import SPORTS_CARD_CATEGORY_ID, JsonObject, format_amount
from flipstack.listing_options import ENVELOPE_CAP_CENTS, ShippingMethod
from flipstack.marketplace import (
    Auction,
    CardDetails,
    FixedPrice,
    ListingContent,
    RefusalReason,
    RefusedError,
)

MAX_ASPECT_LENGTH = 50
# eBay's names for the sports that it does not call by their everyday name.
SPORT_NAMES = {
    "hockey": "Ice Hockey",
    "racing": "Auto Racing",
    "mma": "Mixed Martial Arts (MMA)",
}
# Control, format, private-use and surrogate characters, emoji, and keycap marks.
_REMOVED_CATEGORIES = {"Cc", "Cf", "Co", "Cs", "So", "Me"}
_REMOVED_CHARACTERS = {"<", ">", "\N{VARIATION SELECTOR-16}"}


def check_envelope_eligibility(content: ListingContent) -> None:
    """eBay publishes an ineligible envelope listing, and refuses only the label after the sale."""
    if content.terms.shipping_service is not ShippingMethod.ENVELOPE:
        return
    if content.card.grading:
        raise RefusedError(
            "Graded cards can’t ship by envelope. Choose ground.",
            RefusalReason.ENVELOPE_INELIGIBLE,
        )
    if content.pricing.price_cents >= ENVELOPE_CAP_CENTS:
        raise RefusedError(
            "Envelope shipping is only for cards under $20.00. Choose ground.",
            RefusalReason.ENVELOPE_INELIGIBLE,
        )


def get_offer_format(content: ListingContent) -> str:
    return "AUCTION" if isinstance(content.pricing, Auction) else "FIXED_PRICE"


def build_inventory_item(content: ListingContent) -> JsonObject:
    return {
        "availability": {"shipToLocationAvailability": {"quantity": 1}},
        **build_condition(content.card),
        "product": {
            "title": _clean_text(content.title),
            "aspects": _build_aspects(content.card),
            "imageUrls": list(content.image_urls),
        },
    }


def build_offer(content: ListingContent) -> JsonObject:
    """Return the body of updateOffer; createOffer adds the SKU, marketplace and format.

    `availableQuantity` is omitted: auctions reject it, and the item's quantity applies.
    """
    pricing = content.pricing
    price = format_amount(pricing.price_cents)
    if isinstance(pricing, Auction):
        duration, pricing_summary = f"DAYS_{pricing.duration_days}", {"auctionStartPrice": price}
    else:
        duration, pricing_summary = "GTC", {"price": price}
    return {
        "categoryId": SPORTS_CARD_CATEGORY_ID,
        # Catalog data would replace details that the seller confirmed.
        "includeCatalogProductDetails": False,
        "listingDescription": _build_description(content),
        "listingDuration": duration,
        "listingPolicies": _build_listing_policies(content),
        "merchantLocationKey": content.terms.location_key,
        "pricingSummary": pricing_summary,
    }


def _build_listing_policies(content: ListingContent) -> JsonObject:
    terms, pricing = content.terms, content.pricing
    policies: JsonObject = {
        "fulfillmentPolicyId": terms.fulfillment_policy_id,
        "paymentPolicyId": terms.payment_policy_id,
        "returnPolicyId": terms.return_policy_id,
    }
    if charges := terms.charges:
        # eBay rejects an additional charge above the first.
        additional_cents = min(charges.additional_card_cents, charges.first_card_cents)
        policies["shippingCostOverrides"] = [
            {
                "shippingServiceType": "DOMESTIC",
                "priority": SERVICE_SORT_ORDER,
                "shippingCost": format_amount(charges.first_card_cents),
                "additionalShippingCost": format_amount(additional_cents),
            }
        ]
    if isinstance(pricing, FixedPrice) and pricing.accepts_offers:
        best_offer: JsonObject = {"bestOfferEnabled": True}
        if pricing.auto_decline_cents:
            # eBay also declines an offer equal to this price, and the seller's floor is acceptable.
            best_offer["autoDeclinePrice"] = format_amount(pricing.auto_decline_cents - 1)
        policies["bestOfferTerms"] = best_offer
    return policies


def _list_details(card: CardDetails) -> dict[str, str]:
    """Return the card's non-empty details under eBay's aspect names."""
    sport = card.sport.replace("_", " ")
    details = {
        "Sport": SPORT_NAMES.get(sport.lower(), sport.title()),
        "Player/Athlete": card.player,
        "Season": card.year,
        "Set": card.set_name,
        "Parallel/Variety": card.parallel,
        "Card Number": card.card_number,
        "Team": card.team,
        "Print Run": card.print_run,
    }
    return {name: str(value) for name, value in details.items() if value}


def _build_aspects(card: CardDetails) -> dict[str, list[str]]:
    details = _list_details(card) | {"Type": "Sports Trading Card"}
    if card.year and not card.set_name.startswith(str(card.year)):
        # Buyers filter by eBay's set names, which start with the year.
        details["Set"] = f"{card.year} {card.set_name}"
    values = {name: _clean_text(value)[:MAX_ASPECT_LENGTH] for name, value in details.items()}
    aspects = {name: [value.rstrip()] for name, value in values.items() if value}
    features = {"Rookie": card.is_rookie, "Serial Numbered": bool(card.print_run)}
    if feature_names := [name for name, applies in features.items() if applies]:
        aspects["Features"] = feature_names
    return aspects


def _build_description(content: ListingContent) -> str:
    card = content.card
    details = _list_details(card)
    if card.grading:
        details["Grade"] = f"{card.grading.company.upper()} {card.grading.grade:g}"
    elif card.condition:
        details["Condition"] = card.condition.replace("_", " ").capitalize()
    rows = "".join(
        f"<li><b>{name}:</b> {escape(value, quote=False)}</li>" for name, value in details.items()
    )
    return (
        f"<h2>{escape(content.title, quote=False)}</h2><ul>{rows}</ul>"
        "<p>The photos show the front and back of the card that you will receive.</p>"
    )


def _clean_text(text: str) -> str:
    characters = (
        " "
        if character in _REMOVED_CHARACTERS
        or unicodedata.category(character) in _REMOVED_CATEGORIES
        else character
        for character in text
    )
    return " ".join("".join(characters).split())
