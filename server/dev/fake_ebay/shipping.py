"""A listing's shipping terms: its fulfillment policy with the offer's cost override."""

from dataclasses import dataclass

from dev.fake_ebay.api.policies import SHIPPING_SERVICE_NAMES, get_shipping_services
from dev.fake_ebay.state import Listing, State
from dev.fake_ebay.wire import Json, format_amount, parse_cents


@dataclass(frozen=True)
class ShippingTerms:
    service_code: str
    cost_cents: int
    additional_cost_cents: int
    handling_days: int

    @property
    def service_name(self) -> str:
        return SHIPPING_SERVICE_NAMES[self.service_code]


def get_shipping_terms(state: State, listing: Listing) -> ShippingTerms:
    """Read the policy as it is now, since editing a policy changes every live listing."""
    listing_policies = listing.offer["listingPolicies"]
    fulfillment_policies = state.sellers[listing.username].policies["fulfillment"]
    policy = fulfillment_policies[listing_policies["fulfillmentPolicyId"]]
    service = get_shipping_services(policy)[0]
    for override in listing_policies.get("shippingCostOverrides", []):
        if override["priority"] == service["sortOrder"]:
            service |= override
    cost: Json = service.get("shippingCost") or format_amount(0)
    return ShippingTerms(
        service["shippingServiceCode"],
        parse_cents(cost),
        parse_cents(service.get("additionalShippingCost", cost)),
        policy["handlingTime"]["value"],
    )
