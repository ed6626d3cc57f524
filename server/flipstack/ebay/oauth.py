"""eBay's OAuth grants: a seller's consent and refresh, and the application's own token."""

import threading
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from urllib.parse import quote, urlencode

from pydantic import BaseModel

from flipstack.ebay.client import EbayClient
from flipstack.ebay.errors import EbayApiError
from flipstack.ebay.settings import EbaySettings
from flipstack.ebay.wire import parse_response
from flipstack.marketplace import (
    AccessToken,
    Grant,
    ReauthRequiredError,
    RefusalReason,
    RefusedError,
    UnavailableError,
)

BASE_SCOPE = "https://api.ebay.com/oauth/api_scope"
SELLER_SCOPES = (
    "sell.inventory",
    "sell.account",
    "sell.fulfillment.readonly",
    "sell.finances",
    "sell.marketing",
    "commerce.identity.readonly",
)


class TokenRefusedError(UnavailableError):
    """The token endpoint refused a request; `oauth_error` is its code, such as "invalid_scope"."""

    def __init__(self, oauth_error: str | None) -> None:
        super().__init__()
        self.oauth_error = oauth_error


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int

    def to_access_token(self) -> AccessToken:
        expires_at = datetime.now(UTC) + timedelta(seconds=self.expires_in)
        return AccessToken(self.access_token, expires_at)


class _GrantResponse(_TokenResponse):
    refresh_token: str


_ResponseT = TypeVar("_ResponseT", bound=_TokenResponse)


class OAuthApi:
    def __init__(self, client: EbayClient, settings: EbaySettings) -> None:
        self._client = client
        self._settings = settings

    def build_authorization_url(self, state: str) -> str:
        query = {
            "client_id": self._settings.client_id,
            "redirect_uri": self._settings.ru_name,
            "response_type": "code",
            "scope": " ".join(f"{BASE_SCOPE}/{scope}" for scope in SELLER_SCOPES),
            "state": state,
            # Without it, a browser that is signed in to eBay cannot connect another account.
            "prompt": "login",
        }
        return f"{self._client.hosts.auth}/oauth2/authorize?{urlencode(query, quote_via=quote)}"

    def exchange_code(self, code: str) -> Grant:
        try:
            response = self._request_token(
                _GrantResponse,
                grant_type="authorization_code",
                code=code,
                redirect_uri=self._settings.ru_name,
            )
        except TokenRefusedError as error:
            if error.oauth_error != "invalid_grant":
                raise
            raise RefusedError(
                "That eBay sign-in has expired. Connect again.", RefusalReason.AUTHORIZATION_CODE
            ) from error
        return Grant(response.to_access_token(), response.refresh_token)

    def refresh_access_token(self, refresh_token: str) -> AccessToken:
        try:
            return self._request_token(
                _TokenResponse, grant_type="refresh_token", refresh_token=refresh_token
            ).to_access_token()
        except TokenRefusedError as error:
            if error.oauth_error != "invalid_grant":
                raise
            raise ReauthRequiredError from error

    def request_application_token(self, scope: str) -> AccessToken:
        return self._request_token(
            _TokenResponse, grant_type="client_credentials", scope=scope
        ).to_access_token()

    def _request_token(self, model: type[_ResponseT], **form: str) -> _ResponseT:
        try:
            response = self._client.send(
                "POST",
                f"{self._client.hosts.api}/identity/v1/oauth2/token",
                None,
                auth=(self._settings.client_id, self._settings.client_secret.get_secret_value()),
                data=form,
            )
        except EbayApiError as error:
            raise TokenRefusedError(error.oauth_error) from error
        return parse_response(model, response)


class ApplicationToken:
    """A thread-safe `TokenSource` for one scope, cached because eBay issues 1,000 a day."""

    def __init__(self, oauth: OAuthApi, scope: str = BASE_SCOPE) -> None:
        self._oauth = oauth
        self._scope = scope
        self._lock = threading.Lock()
        self._token: AccessToken | None = None

    def get_access_token(self) -> str:
        return self.replace_access_token(None)

    def replace_access_token(self, rejected_token: str | None) -> str:
        with self._lock:
            if self._token is None or not self._token.is_usable(rejected_token):
                self._token = self._oauth.request_application_token(self._scope)
            return self._token.value
