"""Connection and marketplace failures as API errors."""

from flipstack.connections.states import STATE_MESSAGES, ConnectionState
from flipstack.errors import ApiError
from flipstack.marketplace import MarketplaceError, ReauthRequiredError, RefusedError

_CODES = {
    ConnectionState.NOT_CONFIGURED: "marketplace_not_configured",
    ConnectionState.DISCONNECTED: "marketplace_not_connected",
}


class ConnectionNotReadyError(ApiError):
    """The seller, or the operator, has a step to complete first. `state` names it."""

    def __init__(self, state: ConnectionState, message: str | None = None) -> None:
        code = _CODES.get(state, "marketplace_not_ready")
        super().__init__(409, code, message or STATE_MESSAGES[state])
        self.state = state


def to_api_error(error: MarketplaceError) -> ApiError:
    if isinstance(error, ReauthRequiredError):
        return ApiError(401, "reauth", error.message)
    if isinstance(error, RefusedError):
        return ApiError(409, "marketplace_refused", error.message)
    return ApiError(503, "marketplace_unavailable", error.message, retry_after_seconds=30)
