"""A seller's tokens: encrypted at rest, refreshed on demand, and dropped when revoked."""

import base64
import threading
from uuid import UUID

import structlog
from cryptography.fernet import Fernet, InvalidToken
from flask.globals import app_ctx

from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.models import MarketplaceConnection
from flipstack.connections.queries import find_connection, lock_connection
from flipstack.connections.states import ConnectionState
from flipstack.database import db
from flipstack.events import publish_event
from flipstack.external_services import get_external_services
from flipstack.marketplace import (
    AccessToken,
    Grant,
    Marketplace,
    ReauthRequiredError,
    SellerCredentials,
    UnavailableError,
)
from flipstack.signing import derive_key

logger = structlog.get_logger()


def get_marketplace() -> Marketplace:
    """Return the marketplace, or raise `ConnectionNotReadyError` if the operator has none."""
    marketplace = get_external_services().marketplace
    if marketplace is None:
        raise ConnectionNotReadyError(ConnectionState.NOT_CONFIGURED)
    return marketplace


def require_connection(user_id: UUID) -> MarketplaceConnection:
    """Raise `ConnectionNotReadyError` or `ReauthRequiredError` unless the user has a grant."""
    get_marketplace()
    connection = find_connection(user_id)
    if connection is None:
        raise ConnectionNotReadyError(ConnectionState.DISCONNECTED)
    if connection.encrypted_refresh_token is None:
        raise ReauthRequiredError
    return connection


def get_seller_credentials(user_id: UUID) -> SellerCredentials:
    """Return credentials for calls that need no policies, such as orders or ending a listing.

    Commits the session, so that no transaction is open during the marketplace calls that follow.
    Raises as `require_connection` does.
    """
    credentials = StoredCredentials(require_connection(user_id))
    db.session.commit()
    return credentials


def store_grant(connection: MarketplaceConnection, grant: Grant) -> None:
    connection.encrypted_refresh_token = _encrypt_token(grant.refresh_token)
    _store_access_token(connection, grant.access_token)
    connection.user.marketplace_connected = True


class StoredCredentials:
    """`SellerCredentials` for one account of one user, usable from any thread.

    A refresh uses its own application context, and so never touches the caller's session.
    """

    def __init__(self, connection: MarketplaceConnection) -> None:
        self.account_id = connection.account_id
        self._user_id = connection.user_id
        self._token = _read_access_token(connection)
        self._app = app_ctx.app
        self._lock = threading.Lock()

    def get_access_token(self) -> str:
        return self.replace_access_token(None)

    def replace_access_token(self, rejected_token: str | None) -> str:
        with self._lock:
            if not self._token.is_usable(rejected_token):
                with self._app.app_context():
                    self._token = self._renew_token(rejected_token)
            return self._token.value

    def _renew_token(self, rejected_token: str | None) -> AccessToken:
        connection = find_connection(self._user_id)
        if connection is None or connection.account_id != self.account_id:
            raise ReauthRequiredError
        # Another process may have refreshed it already.
        stored_token = _read_access_token(connection)
        if stored_token.is_usable(rejected_token):
            return stored_token

        encrypted_refresh_token = connection.encrypted_refresh_token
        db.session.commit()
        refresh_token = _decrypt_token(encrypted_refresh_token)
        try:
            token = get_marketplace().refresh_access_token(refresh_token)
        except ReauthRequiredError:
            self._revoke_grant(encrypted_refresh_token)
            raise
        connection = lock_connection(self._user_id)
        if connection and connection.encrypted_refresh_token == encrypted_refresh_token:
            _store_access_token(connection, token)
        db.session.commit()
        return token

    def _revoke_grant(self, encrypted_refresh_token: str | None) -> None:
        connection = lock_connection(self._user_id)
        if connection is None or connection.encrypted_refresh_token is None:
            return
        if connection.encrypted_refresh_token != encrypted_refresh_token:
            # The seller reconnected during the refresh, so a later call will succeed.
            raise UnavailableError
        connection.encrypted_refresh_token = connection.encrypted_access_token = None
        connection.setup_due_at = None
        connection.user.marketplace_connected = False
        publish_event(self._user_id, "me")
        db.session.commit()


def _store_access_token(connection: MarketplaceConnection, token: AccessToken) -> None:
    connection.encrypted_access_token = _encrypt_token(token.value)
    connection.access_token_expires_at = token.expires_at


def _read_access_token(connection: MarketplaceConnection) -> AccessToken:
    value = _decrypt_token(connection.encrypted_access_token)
    return AccessToken(value, connection.access_token_expires_at)


def _create_cipher() -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key("marketplace-tokens")))


def _encrypt_token(token: str) -> str:
    return _create_cipher().encrypt(token.encode()).decode()


def _decrypt_token(encrypted_token: str | None) -> str:
    if encrypted_token is None:
        raise ReauthRequiredError
    try:
        return _create_cipher().decrypt(encrypted_token).decode()
    except InvalidToken:
        # The row is kept, because restoring the previous SECRET_KEY makes it readable again.
        logger.error("marketplace_token_undecryptable")
        raise ReauthRequiredError from None
