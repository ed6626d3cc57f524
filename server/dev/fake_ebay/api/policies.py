"""The Account API's fulfillment, payment and return policies."""

from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.context import MARKETPLACE_ID, authenticate_seller, get_state, read_json_body
from dev.fake_ebay.state import Seller
from dev.fake_ebay.wire import EbayError, Json, is_valid_amount, require

ENVELOPE_SERVICE_CODE = "US_eBayStandardEnvelope"
GROUND_SERVICE_CODE = "USPSParcel"
SHIPPING_SERVICE_NAMES = {
    ENVELOPE_SERVICE_CODE: "eBay Standard Envelope",
    GROUND_SERVICE_CODE: "USPS Ground Advantage",
    "USPSPriority": "USPS Priority Mail",
}
HANDLING_DAYS = (0, 1, 2, 3, 4, 5, 10, 15, 20, 30)
POLICY_PATH = "/<any(fulfillment, payment, return):kind>_policy"

blueprint = Blueprint("policies", __name__, url_prefix="/sell/account/v1")


def authenticate_opted_in_seller() -> Seller:
    seller = authenticate_seller("sell.account")
    require(seller.is_opted_in, 20403, "Invalid . User is not eligible for Business Policy.")
    return seller


def get_shipping_services(policy: Json) -> list[Json]:
    """Return the domestic services of a fulfillment policy, each with its sortOrder."""
    return [
        {"sortOrder": index, **service}
        for option in policy.get("shippingOptions", [])
        if option.get("optionType") == "DOMESTIC"
        for index, service in enumerate(option.get("shippingServices", []), start=1)
    ]


def validate_fulfillment_policy(seller: Seller, policy: Json) -> None:
    handling_time = policy.get("handlingTime", {})
    require(handling_time, 20401, "Missing field handlingTime.")
    is_valid_time = handling_time.get("unit") == "DAY" and handling_time.get("value") in (
        HANDLING_DAYS
    )
    require(is_valid_time, 20403, "Invalid handlingTime.")
    for option in policy.get("shippingOptions", []):
        require(option.get("costType") in ("FLAT_RATE", "CALCULATED"), 20403, "Invalid costType.")
    services = get_shipping_services(policy)
    require(1 <= len(services) <= 4, 20403, "Invalid shippingServices.")
    for service in services:
        code = service.get("shippingServiceCode")
        is_refused = code == ENVELOPE_SERVICE_CODE and seller.refuses_envelope_policy
        is_accepted = code in SHIPPING_SERVICE_NAMES and not is_refused
        require(is_accepted, 20403, "Invalid shippingServiceCode. Please select a valid service.")
        for cost_field in ("shippingCost", "additionalShippingCost"):
            if cost_field in service:
                require(is_valid_amount(service[cost_field]), 20403, f"Invalid {cost_field}.")


def validate_return_policy(policy: Json) -> None:
    require("returnsAccepted" in policy, 20401, "Missing field returnsAccepted.")
    if policy["returnsAccepted"]:
        periods = [{"unit": "DAY", "value": 30}, {"unit": "DAY", "value": 60}]
        require(policy.get("returnPeriod") in periods, 20406, "Invalid return option")
        payer = policy.get("returnShippingCostPayer")
        require(payer in ("BUYER", "SELLER"), 20406, "Invalid return option")


def validate_policy(seller: Seller, kind: str, policy: Json) -> None:
    require(policy.get("name"), 20401, "Missing field name.")
    require(len(policy["name"]) <= 64, 20403, "Invalid name.")
    require(policy.get("marketplaceId") == MARKETPLACE_ID, 20403, "Invalid marketplaceId.")
    category_names = [category.get("name") for category in policy.get("categoryTypes", [])]
    require(category_names == ["ALL_EXCLUDING_MOTORS_VEHICLES"], 20403, "Invalid categoryTypes.")
    if kind == "fulfillment":
        validate_fulfillment_policy(seller, policy)
    elif kind == "return":
        validate_return_policy(policy)
    else:
        require(not policy.get("paymentMethods"), 20405, "Invalid payment method. paymentMethods")


def get_policy_settings(kind: str, policy: Json) -> Json:
    ignored_fields = ("name", "description", f"{kind}PolicyId")
    return {name: value for name, value in policy.items() if name not in ignored_fields}


def reject_duplicate_policy(seller: Seller, kind: str, policy: Json) -> None:
    settings = get_policy_settings(kind, policy)
    for policy_id, existing in seller.policies[kind].items():
        if existing["name"] == policy["name"] or get_policy_settings(kind, existing) == settings:
            raise EbayError(
                400, 20400, "Invalid request. Duplicate Policy", duplicatePolicyId=policy_id
            )


@blueprint.post(POLICY_PATH)
@blueprint.post(f"{POLICY_PATH}/")
def create_policy(kind: str) -> ResponseReturnValue:
    seller = authenticate_opted_in_seller()
    body = read_json_body()
    validate_policy(seller, kind, body)
    reject_duplicate_policy(seller, kind, body)
    policy_id = get_state().create_id(6_200_000_000)
    policy = seller.policies[kind][policy_id] = {**body, f"{kind}PolicyId": policy_id}
    return policy, 201, {"Location": f"{request.base_url.rstrip('/')}/{policy_id}"}


@blueprint.get(POLICY_PATH)
def get_policies(kind: str) -> Json:
    seller = authenticate_opted_in_seller()
    require(request.args.get("marketplace_id") == MARKETPLACE_ID, 20403, "Invalid marketplace_id.")
    policies = list(seller.policies[kind].values())
    return {"total": len(policies), f"{kind}Policies": policies}
