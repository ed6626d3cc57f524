from flask import Response

from flipstack.accounts.sessions import get_current_user
from flipstack.api import create_blueprint, create_public_blueprint, to_response
from flipstack.connections import authorization, service
from flipstack.connections.errors import to_api_error
from flipstack.connections.schemas import (
    AuthorizationResponse,
    AuthorizationResult,
    CallbackQuery,
    ConnectionResponse,
    PolicyChoice,
    PolicyOptionsResponse,
    PolicySlotPath,
)
from flipstack.errors import render_api_error
from flipstack.marketplace import MarketplaceError

blueprint = create_blueprint("marketplace")
public_blueprint = create_public_blueprint("marketplace_callback")


@blueprint.app_errorhandler(MarketplaceError)
def render_marketplace_error(error: MarketplaceError) -> Response:
    """Applies to the routes of every blueprint."""
    return render_api_error(to_api_error(error))


@blueprint.get("/marketplace/connection", responses={200: ConnectionResponse})
def get_marketplace_connection() -> Response:
    """Return the stored status, without calling eBay."""
    return to_response(service.describe_connection(get_current_user().id))


@blueprint.post("/marketplace/authorizations", responses={200: AuthorizationResponse})
def start_marketplace_authorization() -> Response:
    """Create a single-use state, and the URL of eBay's consent page."""
    return to_response(authorization.start_authorization(get_current_user().id))


@public_blueprint.get("/marketplace/callback", responses={302: None}, doc_ui=False)
def redirect_marketplace_callback(query: CallbackQuery) -> Response:
    """Send the browser from eBay back to the app. The app redeems the code with its own session."""
    headers = {"Location": authorization.build_return_url(query), "Cache-Control": "no-store"}
    return Response(status=302, headers=headers)


@blueprint.post("/marketplace/connection", responses={200: ConnectionResponse})
def complete_marketplace_authorization(body: AuthorizationResult) -> Response:
    """Exchange the consent's code, then set the account up as far as it allows."""
    return to_response(authorization.complete_authorization(get_current_user().id, body))


@blueprint.post("/marketplace/setup", responses={200: ConnectionResponse})
def retry_marketplace_setup() -> Response:
    """Check the account again, and apply the current ZIP code and handling time now."""
    return to_response(service.retry_setup(get_current_user().id))


@blueprint.get("/marketplace/policies/<slot>", responses={200: PolicyOptionsResponse})
def list_marketplace_policies(path: PolicySlotPath) -> Response:
    """List the policies on the eBay account that are of the slot's kind."""
    return to_response(service.list_policy_options(get_current_user().id, path.slot))


@blueprint.put("/marketplace/policies/<slot>", responses={200: ConnectionResponse})
def choose_marketplace_policy(path: PolicySlotPath, body: PolicyChoice) -> Response:
    """Choose the slot's policy for new listings."""
    return to_response(service.choose_policy(get_current_user().id, path.slot, body.policy_id))


@blueprint.delete("/marketplace/connection", responses={200: ConnectionResponse})
def disconnect_marketplace() -> Response:
    """Delete the tokens. Live listings stay on eBay."""
    return to_response(service.disconnect_account(get_current_user().id))
