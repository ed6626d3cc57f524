"""The OAuth consent flow, from the consent page's URL to a stored grant."""

import secrets
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete

from flipstack.accounts.models import User
from flipstack.config import get_settings
from flipstack.connections.credentials import get_marketplace, store_grant
from flipstack.connections.models import AuthorizationRequest, MarketplaceConnection
from flipstack.connections.queries import lock_connection
from flipstack.connections.schemas import (
    AuthorizationResponse,
    AuthorizationResult,
    CallbackQuery,
    ConnectionResponse,
)
from flipstack.connections.service import finish_setup, remove_connection
from flipstack.connections.setup import mark_setup_started
from flipstack.database import db, get_utc_now
from flipstack.errors import ApiError, NotFoundError
from flipstack.marketplace import Grant, SellerIdentity
from flipstack.rate_limits import RateLimit
from flipstack.signing import compute_signature

STATE_LIFETIME = timedelta(minutes=30)
# The marketplace's quota of code exchanges is shared by every seller.
AUTHORIZATION_LIMIT = RateLimit("marketplace_authorization", 30, timedelta(hours=1))


def start_authorization(user_id: UUID) -> AuthorizationResponse:
    state = secrets.token_urlsafe(32)
    authorization_url = get_marketplace().build_authorization_url(state)
    AUTHORIZATION_LIMIT.consume(str(user_id))
    expires_at = get_utc_now() + STATE_LIFETIME
    db.session.add(
        AuthorizationRequest(state_hash=_hash_state(state), user_id=user_id, expires_at=expires_at)
    )
    db.session.commit()
    return AuthorizationResponse(
        authorization_url=authorization_url, state=state, return_url=get_settings().app_return_url
    )


def build_return_url(query: CallbackQuery) -> str:
    """Pass the consent's result to the app. A declined consent can arrive with no `error`."""
    result = {"code": query.code} if query.code else {"error": query.error or "access_denied"}
    return_url = get_settings().app_return_url
    separator = "&" if "?" in return_url else "?"
    return f"{return_url}{separator}{urlencode({'state': query.state, **result})}"


def complete_authorization(user_id: UUID, result: AuthorizationResult) -> ConnectionResponse:
    marketplace = get_marketplace()
    _redeem_state(user_id, result.state)
    grant = marketplace.exchange_code(result.code)
    identity = marketplace.get_seller_identity(grant.access_token.value)
    _save_connection(user_id, identity, grant)
    return finish_setup(user_id)


def _hash_state(state: str) -> str:
    return compute_signature("marketplace-state", state)


def _redeem_state(user_id: UUID, state: str) -> None:
    redeemed_hash = db.session.scalar(
        delete(AuthorizationRequest)
        .where(
            AuthorizationRequest.state_hash == _hash_state(state),
            AuthorizationRequest.user_id == user_id,
            AuthorizationRequest.expires_at > get_utc_now(),
        )
        .returning(AuthorizationRequest.state_hash)
    )
    db.session.commit()
    if redeemed_hash is None:
        raise ApiError(400, "invalid_state", "That eBay sign-in has expired. Connect again.")


def _save_connection(user_id: UUID, identity: SellerIdentity, grant: Grant) -> None:
    connection = lock_connection(user_id)
    if connection and connection.account_id != identity.account_id:
        # Policy ids and locations belong to the previous account.
        remove_connection(connection)
        connection = None
    if connection is None:
        user = db.session.get(User, user_id)
        if user is None:
            raise NotFoundError("account")
        connection = MarketplaceConnection(
            user_id=user_id, user=user, account_id=identity.account_id
        )
    connection.username = identity.username
    connection.connected_at = get_utc_now()
    store_grant(connection, grant)
    db.session.add(connection)
    mark_setup_started(connection)
    db.session.commit()
