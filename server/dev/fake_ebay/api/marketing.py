"""The Marketing API's general (cost per sale) promoted listings."""

import re
from decimal import Decimal

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.context import MARKETPLACE_ID, authenticate_seller, get_state, read_json_body
from dev.fake_ebay.state import Campaign, Seller, get_current_time
from dev.fake_ebay.wire import Json, parse_time, require

blueprint = Blueprint("marketing", __name__, url_prefix="/sell/marketing/v1")


def authenticate_eligible_seller() -> Seller:
    seller = authenticate_seller("sell.marketing")
    message = (
        "To use Promoted Listings, you need to improve your seller level to Top Rated or "
        "Above Standard and have enough recent sales activity."
    )
    require(seller.is_eligible_for_ads, 35077, message, status=409)
    return seller


def validate_ad_rate(rate: object) -> None:
    is_valid = (
        isinstance(rate, str) and re.fullmatch(r"\d+(\.\d)?", rate) and 2 <= Decimal(rate) <= 100
    )
    require(is_valid, 35007, f"The 'bidPercentage' {rate} is not valid.")


def find_campaigns(seller: Seller, name: str | None) -> list[Campaign]:
    require(name, 35019, "Campaign name is required for this call.")
    return [entry for entry in seller.campaigns.values() if entry.body["campaignName"] == name]


@blueprint.post("/ad_campaign")
def create_campaign() -> ResponseReturnValue:
    seller = authenticate_eligible_seller()
    body = read_json_body()
    name = body.get("campaignName", "")
    message = f"A campaign with the name of {name} already exists."
    require(not find_campaigns(seller, name), 35021, message)
    require(len(name) <= 80, 35020, "The campaign name cannot be more than 80 characters.")
    require(body.get("marketplaceId") == MARKETPLACE_ID, 35041, "The 'marketplaceId' is required.")
    is_in_future = parse_time(body.get("startDate", ""), 35025) >= get_current_time()
    require(is_in_future, 35026, "A campaign start or end date cannot be in the past.")
    funding = body.get("fundingStrategy", {})
    require(funding.get("fundingModel") == "COST_PER_SALE", 35038, "The funding model is required.")
    validate_ad_rate(funding.get("bidPercentage"))
    campaign = Campaign(get_state().create_id(10_000_000_000), body)
    seller.campaigns[campaign.campaign_id] = campaign
    return "", 201, {"Location": f"{request.base_url}/{campaign.campaign_id}"}


@blueprint.get("/ad_campaign/get_campaign_by_name")
def get_campaign_by_name() -> Json:
    name = request.args.get("campaign_name")
    campaigns = find_campaigns(authenticate_seller("sell.marketing"), name)
    require(campaigns, 35046, f"No campaign found with the name {name}.")
    campaign = campaigns[0]
    return {**campaign.body, "campaignId": campaign.campaign_id, "campaignStatus": campaign.status}


@blueprint.post("/ad_campaign/<campaign_id>/ad")
def create_ad_by_listing_id(campaign_id: str) -> ResponseReturnValue:
    seller = authenticate_eligible_seller()
    state = get_state()
    body = read_json_body()
    require(campaign_id in seller.campaigns, 35045, f"No campaign found for id {campaign_id}.")
    campaign = seller.campaigns[campaign_id]
    require(campaign.status != "ENDED", 35035, f"The campaign with id {campaign_id} has ended.")
    validate_ad_rate(body.get("bidPercentage"))
    listing_id = body.get("listingId", "")
    require(listing_id in state.listings, 35013, f"The listing ID {listing_id} is not valid.")
    listing = state.get_listing(listing_id)
    is_promotable = listing.is_active and listing.username == seller.username
    require(is_promotable, 35048, f"The listing ID {listing_id} is invalid or has ended.")
    message = f"The listing ID {listing_id} is not a fixed price item."
    require(not listing.is_auction, 35058, message, status=409)
    message = f"An ad for listing ID {listing_id} already exists."
    require(listing_id not in campaign.ad_rates, 35036, message)
    campaign.ad_rates[listing_id] = body["bidPercentage"]
    return "", 201, {"Location": f"{request.base_url}/{state.create_id(20_000_000_000)}"}
