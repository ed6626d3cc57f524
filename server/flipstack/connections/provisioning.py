"""Prepares a marketplace account for listing. Every step is idempotent and uses no database."""

from dataclasses import dataclass, field

from flipstack.connections.states import (
    POLICY_KINDS,
    ConnectionState,
    PolicySlot,
    get_unusable_reason,
)
from flipstack.listing_options import ShippingMethod
from flipstack.marketplace import (
    Marketplace,
    Policy,
    RefusalReason,
    RefusedError,
    SellerCredentials,
)


@dataclass(frozen=True)
class SetupRequest:
    postal_code: str | None
    handling_days: int
    chosen_policy_ids: dict[str, str]


@dataclass
class SetupResult:
    state: ConnectionState
    # The refusal behind SETUP_FAILED, or behind a missing envelope policy.
    error: str | None = None
    policies: dict[PolicySlot, Policy] = field(default_factory=dict)
    auction_payment_policy_id: str | None = None
    location_key: str | None = None


def provision_account(
    marketplace: Marketplace, seller: SellerCredentials, request: SetupRequest
) -> SetupResult:
    """Go as far as the account allows. Refusals become the result; other errors propagate."""
    try:
        if not marketplace.get_seller_status(seller).is_registration_complete:
            return SetupResult(ConnectionState.REGISTRATION_INCOMPLETE)
        if not marketplace.ensure_policy_opt_in(seller):
            return SetupResult(ConnectionState.OPT_IN_PENDING)
        result = _provision_policies(marketplace, seller, request)
        if request.postal_code:
            result.location_key = marketplace.ensure_location(seller, request.postal_code)
    except RefusedError as error:
        if error.reason is RefusalReason.OPT_IN_PENDING:
            return SetupResult(ConnectionState.OPT_IN_PENDING)
        return SetupResult(ConnectionState.SETUP_FAILED, error.message)
    return result


def find_usable_policy(
    marketplace: Marketplace, seller: SellerCredentials, slot: PolicySlot, policy_id: str
) -> Policy:
    """Return the seller's policy with `policy_id`, or raise `RefusedError` with the reason."""
    policies = marketplace.list_policies(seller, POLICY_KINDS[slot])
    policy = next((policy for policy in policies if policy.policy_id == policy_id), None)
    if policy is None:
        raise RefusedError(
            f"The {slot} policy you chose is no longer on your eBay account. Choose another.",
            RefusalReason.POLICY,
        )
    if reason := get_unusable_reason(slot, policy):
        raise RefusedError(
            f"“{policy.name}” can’t be your {slot} policy. {reason}", RefusalReason.POLICY
        )
    return policy


def _provision_policies(
    marketplace: Marketplace, seller: SellerCredentials, request: SetupRequest
) -> SetupResult:
    result = SetupResult(ConnectionState.READY)
    for slot in PolicySlot:
        if policy_id := request.chosen_policy_ids.get(slot):
            result.policies[slot] = find_usable_policy(marketplace, seller, slot, policy_id)
            continue
        try:
            result.policies[slot] = _ensure_app_policy(marketplace, seller, slot, request)
        except RefusedError as error:
            # An account without the envelope service can still list by ground.
            if slot is not PolicySlot.ENVELOPE:
                raise
            result.error = error.message

    auction_payment_policy = result.policies[PolicySlot.PAYMENT]
    if auction_payment_policy.requires_immediate_payment:
        auction_payment_policy = marketplace.ensure_payment_policy(seller)
    result.auction_payment_policy_id = auction_payment_policy.policy_id
    return result


def _ensure_app_policy(
    marketplace: Marketplace, seller: SellerCredentials, slot: PolicySlot, request: SetupRequest
) -> Policy:
    if slot is PolicySlot.PAYMENT:
        return marketplace.ensure_payment_policy(seller)
    if slot is PolicySlot.RETURN:
        return marketplace.ensure_return_policy(seller)
    service = ShippingMethod(slot)
    return marketplace.ensure_fulfillment_policy(seller, service, request.handling_days)
