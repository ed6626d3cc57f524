"""What listings need from a seller's connection."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flipstack.connections.credentials import (
    StoredCredentials,
    get_marketplace,
    require_connection,
)
from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.models import MarketplaceConnection
from flipstack.connections.setup import run_setup
from flipstack.connections.states import PUBLISHABLE_STATES, ConnectionState, PolicySlot
from flipstack.database import db, get_utc_now
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.marketplace import (
    ListingTerms,
    Marketplace,
    Policy,
    RefusalReason,
    RefusedError,
    SellerCredentials,
    ShippingCharges,
    UnavailableError,
)

# A seller can edit or delete policies on the marketplace, so a result is trusted for a while only.
READY_RESULT_MAX_AGE = timedelta(hours=1)
BLOCKED_RESULT_MAX_AGE = timedelta(minutes=1)
ENVELOPE_REFUSED_MESSAGE = "eBay didn’t allow envelope shipping on this account. Choose ground."


@dataclass(frozen=True, kw_only=True)
class SellerContext:
    """A snapshot that needs no session or application context, so any thread can use it."""

    marketplace: Marketplace
    credentials: SellerCredentials
    # Has no ENVELOPE entry when the marketplace refused that policy.
    policies: dict[PolicySlot, Policy]
    # Has no entry for a slot with the seller's own policy, which keeps its own charges.
    charges: dict[PolicySlot, ShippingCharges]
    auction_payment_policy_id: str
    location_key: str

    @property
    def account_id(self) -> str:
        return self.credentials.account_id

    def can_ship(self, method: ShippingMethod) -> bool:
        return PolicySlot(method) in self.policies

    def get_shipping_charge_cents(self, method: ShippingMethod) -> int:
        """Return what the buyer of one card pays. Requires `can_ship(method)`."""
        slot = PolicySlot(method)
        if charges := self.charges.get(slot):
            return charges.first_card_cents
        return self.policies[slot].shipping_charge_cents or 0

    def build_terms(self, method: ShippingMethod, listing_format: ListingFormat) -> ListingTerms:
        """Return a new listing's terms, or raise `RefusedError` unless `can_ship(method)`."""
        if not self.can_ship(method):
            raise RefusedError(ENVELOPE_REFUSED_MESSAGE, RefusalReason.ENVELOPE_INELIGIBLE)
        slot = PolicySlot(method)
        return ListingTerms(
            shipping_service=method,
            charges=self.charges.get(slot),
            fulfillment_policy_id=self.policies[slot].policy_id,
            payment_policy_id=self.auction_payment_policy_id
            if listing_format is ListingFormat.AUCTION
            else self.policies[PolicySlot.PAYMENT].policy_id,
            return_policy_id=self.policies[PolicySlot.RETURN].policy_id,
            location_key=self.location_key,
        )


def get_seller_context(user_id: UUID) -> SellerContext:
    """Return the context for new listings, first running the setup if it is out of date.

    Commits the session and may call the marketplace, so hold no row lock. Raises
    `ConnectionNotReadyError` (409), `ReauthRequiredError` (401) or `UnavailableError` (503); a
    route can let each of them propagate.
    """
    if _is_setup_outdated(require_connection(user_id)):
        try:
            run_setup(user_id)
        except UnavailableError:
            if require_connection(user_id).get_state() not in PUBLISHABLE_STATES:
                raise

    connection = require_connection(user_id)
    state = connection.get_state()
    if state is ConnectionState.SETTING_UP:
        raise UnavailableError("Your eBay settings are still being applied. Try again in a moment.")
    location_key, payment_policy_id = connection.location_key, connection.auction_payment_policy_id
    if state not in PUBLISHABLE_STATES or not location_key or not payment_policy_id:
        has_failed = state is ConnectionState.SETUP_FAILED
        raise ConnectionNotReadyError(state, connection.setup_error if has_failed else None)

    context = SellerContext(
        marketplace=get_marketplace(),
        credentials=StoredCredentials(connection),
        policies=connection.get_policies(),
        charges=get_charge_overrides(connection),
        auction_payment_policy_id=payment_policy_id,
        location_key=location_key,
    )
    db.session.commit()
    return context


def get_charge_overrides(connection: MarketplaceConnection) -> dict[PolicySlot, ShippingCharges]:
    user = connection.user
    charges_cents = {
        PolicySlot.ENVELOPE: user.envelope_charge_cents,
        PolicySlot.GROUND: user.ground_charge_cents,
    }
    return {
        slot: ShippingCharges(charge_cents, user.additional_card_charge_cents)
        for slot, charge_cents in charges_cents.items()
        if slot not in connection.chosen_policy_ids
    }


def _is_setup_outdated(connection: MarketplaceConnection) -> bool:
    state = connection.get_state()
    if state is ConnectionState.NEEDS_POSTAL_CODE:
        return False
    if state is ConnectionState.SETTING_UP or connection.setup_finished_at is None:
        return True
    max_age = READY_RESULT_MAX_AGE if state in PUBLISHABLE_STATES else BLOCKED_RESULT_MAX_AGE
    return get_utc_now() - connection.setup_finished_at > max_age
