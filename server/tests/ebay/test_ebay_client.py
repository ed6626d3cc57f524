from datetime import UTC, datetime, timedelta

import httpx
import pytest
import time_machine

from dev.ebay import create_marketplace
from dev.fake_ebay import EbayError, Fault
from flipstack.ebay.client import MAX_ATTEMPT_COUNT
from flipstack.ebay.oauth import BASE_SCOPE, ApplicationToken, TokenRefusedError
from flipstack.marketplace import (
    RateLimitedError,
    ReauthRequiredError,
    RefusedError,
    UnavailableError,
)


def create_stubbed_marketplace(fake_ebay, handle_request):
    transport = httpx.MockTransport(handle_request)
    return create_marketplace(fake_ebay, transport=transport, sleep=lambda _seconds: None)


@pytest.mark.parametrize(
    "fault", [Fault.RATE_LIMIT, Fault.ERROR_BEFORE_COMMIT, Fault.TIMEOUT_BEFORE_COMMIT]
)
def test_transient_failure_is_retried(marketplace, fake_ebay, seller, fault):
    fake_ebay.faults.inject("get_privileges", fault, count=2)

    assert marketplace.get_seller_status(seller).is_registration_complete


def test_retries_wait_longer_each_time_and_then_stop(fake_ebay, seller):
    delays = []
    marketplace = create_marketplace(fake_ebay, sleep=delays.append)
    fake_ebay.faults.inject("get_privileges", Fault.ERROR_BEFORE_COMMIT, count=None)

    with pytest.raises(UnavailableError):
        marketplace.get_seller_status(seller)

    assert len(delays) == MAX_ATTEMPT_COUNT - 1
    assert delays == sorted(delays)


def test_lasting_429_is_reported_as_a_rate_limit(marketplace, fake_ebay, seller):
    fake_ebay.faults.inject("get_privileges", Fault.RATE_LIMIT, count=None)

    with pytest.raises(RateLimitedError):
        marketplace.get_seller_status(seller)


def test_rejected_access_token_is_replaced(marketplace, fake_ebay, seller):
    fake_ebay.expire_access_tokens()

    assert marketplace.get_seller_status(seller).is_registration_complete


def test_revoked_grant_requires_reauth(marketplace, fake_ebay, seller):
    fake_ebay.revoke_tokens()

    with pytest.raises(ReauthRequiredError):
        marketplace.get_seller_status(seller)


def test_missing_permission_is_a_refusal_and_not_a_revocation(marketplace, fake_ebay, seller):
    fake_ebay.faults.inject("get_privileges", EbayError(403, 1100, "Access denied"))

    with pytest.raises(RefusedError, match="permission"):
        marketplace.get_seller_status(seller)


@pytest.mark.parametrize(
    ("status", "oauth_error"), [(401, "invalid_client"), (400, "invalid_scope"), (500, None)]
)
def test_only_invalid_grant_requires_reauth(fake_ebay, status, oauth_error):
    marketplace = create_stubbed_marketplace(
        fake_ebay, lambda _request: httpx.Response(status, json={"error": oauth_error})
    )

    with pytest.raises(UnavailableError):
        marketplace.refresh_access_token("refresh-token")


@pytest.mark.parametrize("status", [200, 502])
def test_html_response_is_an_outage(fake_ebay, seller, status):
    marketplace = create_stubbed_marketplace(
        fake_ebay, lambda _request: httpx.Response(status, text="<html>Gateway</html>")
    )

    with pytest.raises(UnavailableError):
        marketplace.get_seller_status(seller)


def test_requests_state_both_language_headers(fake_ebay, seller, content):
    requests = []
    transport = fake_ebay.create_transport(lambda request, _response: requests.append(request))

    create_marketplace(fake_ebay, transport=transport).publish_listing(seller, content)

    languages = {(r.headers["Accept-Language"], r.headers["Content-Language"]) for r in requests}
    assert languages == {("en-US", "en-US")}


def test_account_outside_the_united_states_is_refused(fake_ebay):
    user = {"userId": "u1", "username": "london_cards", "registrationMarketplaceId": "EBAY_GB"}
    marketplace = create_stubbed_marketplace(
        fake_ebay, lambda _request: httpx.Response(200, json=user)
    )

    with pytest.raises(RefusedError, match="United States"):
        marketplace.get_seller_identity("access-token")


def test_application_token_is_cached(marketplace):
    token = ApplicationToken(marketplace.oauth)

    assert token.get_access_token() == token.get_access_token()


def test_application_token_is_renewed_before_it_expires(marketplace):
    token = ApplicationToken(marketplace.oauth)
    first_value = token.get_access_token()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=119)):
        assert token.get_access_token() != first_value


def test_refused_application_scope_names_the_oauth_error(marketplace):
    token = ApplicationToken(marketplace.oauth, f"{BASE_SCOPE}/not.granted")

    with pytest.raises(TokenRefusedError) as error:
        token.get_access_token()

    assert error.value.oauth_error == "invalid_scope"
