"""Runs an account's setup and records its result."""

from datetime import timedelta
from uuid import UUID

from flipstack.connections.credentials import (
    StoredCredentials,
    get_marketplace,
    require_connection,
)
from flipstack.connections.models import MarketplaceConnection
from flipstack.connections.provisioning import SetupRequest, SetupResult, provision_account
from flipstack.connections.queries import lock_connection
from flipstack.connections.states import ConnectionState
from flipstack.database import db, get_utc_now
from flipstack.events import publish_event

# States that change on the marketplace's side, and how often the job looks again.
POLL_INTERVALS = {
    ConnectionState.OPT_IN_PENDING: timedelta(minutes=10),
    ConnectionState.REGISTRATION_INCOMPLETE: timedelta(hours=1),
}
# How long the job leaves a setup to the request or worker that started it.
SETUP_LEASE = timedelta(minutes=2)


def run_setup(user_id: UUID) -> None:
    """Bring the marketplace account in line with the user's settings. Commits the session.

    `UnavailableError` and `ReauthRequiredError` propagate and leave the previous result in place.
    """
    connection = require_connection(user_id)
    seller, request = StoredCredentials(connection), _build_request(connection)
    db.session.commit()

    result = provision_account(get_marketplace(), seller, request)

    current = lock_connection(user_id)
    # Whatever changed the account or the settings meanwhile has scheduled its own setup.
    if current and current.account_id == seller.account_id and _build_request(current) == request:
        _record_result(current, request, result)
    db.session.commit()


def schedule_setup_if_changed(user_id: UUID) -> None:
    """Have the job apply a new ZIP code or handling time. Joins the caller's transaction."""
    connection = lock_connection(user_id)
    if connection and connection.encrypted_refresh_token and connection.has_unapplied_settings():
        connection.setup_due_at = get_utc_now()


def mark_setup_started(connection: MarketplaceConnection) -> None:
    """Invalidate the last result. The job takes over if the caller's `run_setup` fails."""
    connection.setup_state = ConnectionState.SETTING_UP
    connection.setup_error = None
    connection.setup_due_at = get_utc_now() + SETUP_LEASE
    publish_event(connection.user_id, "me")


def _build_request(connection: MarketplaceConnection) -> SetupRequest:
    user = connection.user
    return SetupRequest(user.postal_code, user.handling_days, dict(connection.chosen_policy_ids))


def _record_result(
    connection: MarketplaceConnection, request: SetupRequest, result: SetupResult
) -> None:
    now = get_utc_now()
    poll_interval = POLL_INTERVALS.get(result.state)
    connection.setup_state = result.state
    connection.setup_error = result.error
    connection.setup_finished_at = now
    connection.setup_due_at = now + poll_interval if poll_interval else None
    connection.applied_postal_code = request.postal_code
    connection.applied_handling_days = request.handling_days
    # After a failure the previous policies stay visible, so that the seller can replace one.
    if result.state is ConnectionState.READY:
        connection.location_key = result.location_key
        connection.auction_payment_policy_id = result.auction_payment_policy_id
        connection.set_policies(result.policies)
    publish_event(connection.user_id, "me")
