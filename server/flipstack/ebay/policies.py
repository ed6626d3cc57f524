"""Business policies. The adapter creates and reuses them, and never edits one."""

from collections.abc import Callable
from itertools import count

from pydantic import AliasChoices, Field

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.wire import (
    MARKETPLACE_ID,
    SERVICE_CODES,
    SERVICES_BY_CODE,
    Amount,
    JsonObject,
    WireModel,
    format_amount,
    get_cents,
    parse_response,
)
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import Policy, PolicyKind, SellerCredentials

CATEGORY_TYPE = "ALL_EXCLUDING_MOTORS_VEHICLES"
# The position of the only service in the app's fulfillment policies; overrides refer to it.
SERVICE_SORT_ORDER = 1
# A flat-rate policy needs a charge, although every offer overrides it with the seller's own.
BASE_CHARGE_CENTS = {ShippingMethod.ENVELOPE: 125, ShippingMethod.GROUND: 499}
RETURN_PERIOD_DAYS = 30

_CREATE_PATHS = {
    PolicyKind.FULFILLMENT: "fulfillment_policy/",
    PolicyKind.PAYMENT: "payment_policy",
    PolicyKind.RETURN: "return_policy",
}


class _Service(WireModel):
    shipping_service_code: str = ""
    shipping_cost: Amount | None = None
    sort_order: int = 1


class _ShippingOption(WireModel):
    option_type: str
    cost_type: str = ""
    shipping_services: tuple[_Service, ...] = ()


class _Duration(WireModel):
    value: int = 0


class _Policy(WireModel):
    policy_id: str = Field(
        validation_alias=AliasChoices("fulfillmentPolicyId", "paymentPolicyId", "returnPolicyId")
    )
    name: str
    handling_time: _Duration | None = None
    shipping_options: tuple[_ShippingOption, ...] = ()
    immediate_pay: bool = False
    returns_accepted: bool = False

    def to_policy(self, kind: PolicyKind) -> Policy:
        domestic = next((o for o in self.shipping_options if o.option_type == "DOMESTIC"), None)
        services = domestic.shipping_services if domestic else ()
        first_service = min(services, key=lambda service: service.sort_order, default=_Service())
        is_flat_rate = domestic is not None and domestic.cost_type == "FLAT_RATE"
        return Policy(
            policy_id=self.policy_id,
            kind=kind,
            name=self.name,
            shipping_service=SERVICES_BY_CODE.get(first_service.shipping_service_code),
            offers_envelope=any(
                service.shipping_service_code == SERVICE_CODES[ShippingMethod.ENVELOPE]
                for service in services
            ),
            shipping_charge_cents=get_cents(first_service.shipping_cost) if is_flat_rate else None,
            handling_days=self.handling_time.value if self.handling_time else None,
            requires_immediate_payment=self.immediate_pay,
            accepts_returns=self.returns_accepted,
        )


class _PolicyList(WireModel):
    policies: list[_Policy] = Field(
        default=[],
        validation_alias=AliasChoices("fulfillmentPolicies", "paymentPolicies", "returnPolicies"),
    )


def list_policies(client: EbayClient, seller: SellerCredentials, kind: PolicyKind) -> list[Policy]:
    response = client.send(
        "GET",
        f"{client.hosts.api}/sell/account/v1/{kind}_policy",
        seller,
        params={"marketplace_id": MARKETPLACE_ID},
    )
    return [policy.to_policy(kind) for policy in parse_response(_PolicyList, response).policies]


def ensure_fulfillment_policy(
    client: EbayClient, seller: SellerCredentials, service: ShippingMethod, handling_days: int
) -> Policy:
    def has_terms(policy: Policy) -> bool:
        return (
            policy.shipping_service is service
            and policy.offers_envelope == (service is ShippingMethod.ENVELOPE)
            and policy.shipping_charge_cents is not None
            and policy.handling_days == handling_days
        )

    shipping_service = {
        "sortOrder": SERVICE_SORT_ORDER,
        "shippingServiceCode": SERVICE_CODES[service],
        "shippingCost": format_amount(BASE_CHARGE_CENTS[service]),
    }
    terms = {
        "handlingTime": {"value": handling_days, "unit": "DAY"},
        "shippingOptions": [
            {
                "optionType": "DOMESTIC",
                "costType": "FLAT_RATE",
                "shippingServices": [shipping_service],
            }
        ],
    }
    name = f"Flipstack {service.title()} ({handling_days}-day handling)"
    return _ensure_policy(client, seller, PolicyKind.FULFILLMENT, name, terms, has_terms)


def ensure_payment_policy(client: EbayClient, seller: SellerCredentials) -> Policy:
    return _ensure_policy(
        client,
        seller,
        PolicyKind.PAYMENT,
        "Flipstack Payment",
        {"immediatePay": False},
        lambda policy: not policy.requires_immediate_payment,
    )


def ensure_return_policy(client: EbayClient, seller: SellerCredentials) -> Policy:
    terms = {
        "returnsAccepted": True,
        "returnPeriod": {"value": RETURN_PERIOD_DAYS, "unit": "DAY"},
        "returnShippingCostPayer": "BUYER",
    }
    # Listings work with any return terms, so the seller's edits to this policy are kept.
    return _ensure_policy(
        client, seller, PolicyKind.RETURN, "Flipstack Returns", terms, lambda _policy: True
    )


def _ensure_policy(
    client: EbayClient,
    seller: SellerCredentials,
    kind: PolicyKind,
    name: str,
    terms: JsonObject,
    has_terms: Callable[[Policy], bool],
) -> Policy:
    def find_reusable(policies: list[Policy], duplicate_id: str | None = None) -> Policy | None:
        candidates = (p for p in policies if p.name.startswith(name) or p.policy_id == duplicate_id)
        return next(filter(has_terms, candidates), None)

    policies = list_policies(client, seller, kind)
    if reusable := find_reusable(policies):
        return reusable

    payload = {
        "name": _choose_unused_name(name, {policy.name for policy in policies}),
        "marketplaceId": MARKETPLACE_ID,
        "categoryTypes": [{"name": CATEGORY_TYPE}],
        **terms,
    }
    url = f"{client.hosts.api}/sell/account/v1/{_CREATE_PATHS[kind]}"
    try:
        response = client.send("POST", url, seller, json=payload)
    except EbayApiError as error:
        # A concurrent or retried request created it, or the seller has one with the same terms.
        duplicate_id = error.find_parameter("duplicatePolicyId", "DuplicateProfileId")
        if reusable := find_reusable(list_policies(client, seller, kind), duplicate_id):
            return reusable
        raise
    return parse_response(_Policy, response).to_policy(kind)


def _choose_unused_name(name: str, used_names: set[str]) -> str:
    if name not in used_names:
        return name
    return next(f"{name} {index}" for index in count(2) if f"{name} {index}" not in used_names)
