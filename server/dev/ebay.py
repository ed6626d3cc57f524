"""Connects the real eBay adapter, and its sellers, to the fake eBay."""

import time
from collections.abc import Callable
from typing import cast

import httpx
from flask import current_app
from pydantic import SecretStr

from dev.fake_ebay import FakeEbay, Keyset
from dev.fake_ebay.api.oauth import DEFAULT_USERNAME
from flipstack.accounts.models import User
from flipstack.connections.authorization import complete_authorization, start_authorization
from flipstack.connections.schemas import AuthorizationResult, ConnectionResponse
from flipstack.ebay.client import EbayClient
from flipstack.ebay.marketplace import EbayMarketplace
from flipstack.ebay.settings import EbayHosts, EbaySettings

DEFAULT_POSTAL_CODE = "45402"


def create_ebay_settings(keyset: Keyset) -> EbaySettings:
    return EbaySettings(
        environment="production",
        client_id=keyset.client_id,
        client_secret=SecretStr(keyset.client_secret),
        ru_name=keyset.ru_name,
        deletion_verification_token="development-only-verification-token",
        deletion_endpoint_url="https://flipstack.test/ebay/account-deletion",
    )


def create_marketplace(
    fake_ebay: FakeEbay,
    *,
    base_url: str | None = None,
    transport: httpx.BaseTransport | None = None,
    sleep: Callable[[float], None] = time.sleep,
) -> EbayMarketplace:
    """Return an adapter whose calls reach `fake_ebay` in this process.

    `base_url` is where a browser finds the fake's pages. Without it the adapter names eBay's own
    hosts, which lets the fake check that each path is requested from the right one.
    """
    hosts = (
        EbayHosts.from_base_url(base_url) if base_url else EbayHosts.from_environment("production")
    )
    client = EbayClient(hosts, transport=transport or fake_ebay.create_transport(), sleep=sleep)
    return EbayMarketplace(create_ebay_settings(fake_ebay.keyset), client)


def get_fake_ebay() -> FakeEbay:
    """Return the dev server's fake eBay."""
    return cast(FakeEbay, current_app.extensions["fake_ebay"])


def connect_seller(
    user: User, fake_ebay: FakeEbay, username: str = DEFAULT_USERNAME
) -> ConnectionResponse:
    """Give `user` a ZIP code if they have none, and complete the consent flow as `username`."""
    user.postal_code = user.postal_code or DEFAULT_POSTAL_CODE
    user_id = user.id
    authorization = start_authorization(user_id)
    callback_query = fake_ebay.submit_consent(authorization.authorization_url, username)
    return complete_authorization(user_id, AuthorizationResult.model_validate(callback_query))
