"""A connection's status, the seller's choice of policies, and disconnection."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from flipstack.connections.context import get_charge_overrides
from flipstack.connections.credentials import get_marketplace, get_seller_credentials
from flipstack.connections.models import MarketplaceConnection, set_user_policy_ids
from flipstack.connections.provisioning import find_usable_policy
from flipstack.connections.queries import find_connection, lock_connection
from flipstack.connections.schemas import (
    ConnectionResponse,
    PolicyInUse,
    PolicyOption,
    PolicyOptionsResponse,
)
from flipstack.connections.setup import mark_setup_started, run_setup
from flipstack.connections.states import (
    POLICY_KINDS,
    PUBLISHABLE_STATES,
    STATE_MESSAGES,
    ConnectionState,
    PolicySlot,
    get_unusable_reason,
)
from flipstack.database import db
from flipstack.events import publish_event
from flipstack.external_services import get_external_services
from flipstack.marketplace import UnavailableError
from flipstack.rate_limits import RateLimit

# The marketplace's quota of account calls is shared by every seller.
ACCOUNT_CALL_LIMIT = RateLimit("marketplace_account", 60, timedelta(hours=1))
IMMEDIATE_PAYMENT_NOTE = "Auctions can’t require immediate payment, so they use Flipstack’s policy."


def describe_connection(user_id: UUID) -> ConnectionResponse:
    connection = None
    state = ConnectionState.NOT_CONFIGURED
    if get_external_services().marketplace is not None:
        connection = find_connection(user_id)
        state = connection.get_state() if connection else ConnectionState.DISCONNECTED
    response = ConnectionResponse(
        state=state, can_publish=state in PUBLISHABLE_STATES, message=STATE_MESSAGES[state]
    )
    if connection:
        response.username = connection.username
        response.policies = _describe_policies(connection)
        if state in {ConnectionState.SETUP_FAILED, ConnectionState.ENVELOPE_REFUSED}:
            response.detail = connection.setup_error
    return response


def finish_setup(user_id: UUID) -> ConnectionResponse:
    """Run the setup that `mark_setup_started` announced; the job completes it after an outage."""
    with suppress(UnavailableError):
        run_setup(user_id)
    return describe_connection(user_id)


def retry_setup(user_id: UUID) -> ConnectionResponse:
    ACCOUNT_CALL_LIMIT.consume(str(user_id))
    run_setup(user_id)
    return describe_connection(user_id)


def list_policy_options(user_id: UUID, slot: PolicySlot) -> PolicyOptionsResponse:
    ACCOUNT_CALL_LIMIT.consume(str(user_id))
    seller = get_seller_credentials(user_id)
    policies = get_marketplace().list_policies(seller, POLICY_KINDS[slot])
    options = [
        PolicyOption(
            policy_id=policy.policy_id,
            name=policy.name,
            shipping_charge_cents=policy.shipping_charge_cents,
            handling_days=policy.handling_days,
            unusable_reason=get_unusable_reason(slot, policy),
            note=IMMEDIATE_PAYMENT_NOTE if policy.requires_immediate_payment else None,
        )
        for policy in sorted(policies, key=lambda policy: policy.name.casefold())
    ]
    return PolicyOptionsResponse(options=options)


def choose_policy(user_id: UUID, slot: PolicySlot, policy_id: str | None) -> ConnectionResponse:
    ACCOUNT_CALL_LIMIT.consume(str(user_id))
    seller = get_seller_credentials(user_id)
    if policy_id:
        find_usable_policy(get_marketplace(), seller, slot, policy_id)

    connection = lock_connection(user_id)
    if connection and connection.account_id == seller.account_id:
        policy_ids = {**connection.chosen_policy_ids, slot: policy_id}
        connection.chosen_policy_ids = {key: value for key, value in policy_ids.items() if value}
        mark_setup_started(connection)
    db.session.commit()
    return finish_setup(user_id)


def disconnect_account(user_id: UUID) -> ConnectionResponse:
    """Forget the account and its tokens. Its listings and policies stay on the marketplace."""
    if connection := lock_connection(user_id):
        remove_connection(connection)
    db.session.commit()
    return describe_connection(user_id)


def remove_account_connections(account_id: str) -> None:
    """Remove every user's connection to a marketplace account. Joins the caller's transaction."""
    user_ids = db.session.scalars(
        select(MarketplaceConnection.user_id)
        .where(MarketplaceConnection.account_id == account_id)
        .order_by(MarketplaceConnection.user_id)
    ).all()
    for user_id in user_ids:
        connection = lock_connection(user_id)
        if connection and connection.account_id == account_id:
            remove_connection(connection)


def remove_connection(connection: MarketplaceConnection) -> None:
    connection.user.marketplace_connected = False
    set_user_policy_ids(connection.user, {})
    publish_event(connection.user_id, "me")
    db.session.delete(connection)
    db.session.flush()


def _describe_policies(connection: MarketplaceConnection) -> list[PolicyInUse]:
    policies, overrides = connection.get_policies(), get_charge_overrides(connection)
    return [
        PolicyInUse(
            slot=slot,
            policy_id=policy.policy_id,
            name=policy.name,
            is_seller_choice=slot in connection.chosen_policy_ids,
            shipping_charge_cents=overrides[slot].first_card_cents
            if slot in overrides
            else policy.shipping_charge_cents,
            handling_days=policy.handling_days,
        )
        for slot in PolicySlot
        if (policy := policies.get(slot))
    ]
