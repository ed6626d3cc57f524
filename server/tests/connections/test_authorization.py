from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import func, select

from dev.fake_ebay import Fault
from flipstack.connections.jobs import delete_expired_authorization_requests
from flipstack.connections.models import AuthorizationRequest
from flipstack.connections.queries import find_connection
from flipstack.database import db
from tests.connections.support import (
    advance_clock,
    connect_account,
    get_connection,
    get_policy_ids,
    publish_ground_listing,
    request_consent,
)
from tests.factories import create_user
from tests.support import create_signed_in_client, run_until_idle


def test_new_user_is_disconnected(client):
    connection = get_connection(client)

    assert (connection["state"], connection["canPublish"]) == ("disconnected", False)


@pytest.mark.parametrize("marketplace", [None])
def test_server_without_keys_says_that_it_is_not_configured(client):
    response = client.post("/marketplace/authorizations")

    assert (response.status_code, response.json["code"]) == (409, "marketplace_not_configured")
    assert get_connection(client)["state"] == "not_configured"


def test_consent_connects_the_account(client, fake_ebay):
    connection = connect_account(client, fake_ebay, "dayton_cards").json

    assert (connection["state"], connection["username"]) == ("ready", "dayton_cards")
    assert client.get("/me").json["marketplaceConnected"]


def test_connecting_creates_the_four_app_named_policies(client, fake_ebay):
    policies = connect_account(client, fake_ebay).json["policies"]

    assert [policy["name"] for policy in policies] == [
        "Flipstack Envelope (2-day handling)",
        "Flipstack Ground (2-day handling)",
        "Flipstack Payment",
        "Flipstack Returns",
    ]
    assert set(client.get("/me").json["policyIds"].values()) == get_policy_ids(fake_ebay)


def test_connecting_again_reuses_the_policies(client, fake_ebay):
    first_policies = connect_account(client, fake_ebay).json["policies"]
    client.delete("/marketplace/connection")

    assert connect_account(client, fake_ebay).json["policies"] == first_policies
    assert len(get_policy_ids(fake_ebay)) == 4


def test_concurrent_connects_create_the_policies_once(client, fake_ebay):
    callbacks = [request_consent(client, fake_ebay) for _ in range(4)]
    fake_ebay.faults.latency_seconds = 0.01

    with ThreadPoolExecutor(4) as executor:
        responses = list(
            executor.map(lambda body: client.post("/marketplace/connection", json=body), callbacks)
        )

    assert [response.status_code for response in responses] == [200] * 4
    assert get_connection(client)["state"] == "ready"
    assert len(get_policy_ids(fake_ebay)) == 4


def test_another_account_gets_its_own_policies_and_listings(client, fake_ebay, connected_user):
    payment_policy_id = connected_user.payment_policy_id
    client.put("/marketplace/policies/payment", json={"policyId": payment_policy_id})

    policies = connect_account(client, fake_ebay, "second_account").json["policies"]

    assert {p["policyId"] for p in policies} == get_policy_ids(fake_ebay, "second_account")
    listing_id = publish_ground_listing(connected_user)
    assert fake_ebay.get_listing(listing_id).username == "second_account"


def test_callback_passes_the_code_to_the_app_without_exchanging_it(
    client, anonymous_client, fake_ebay
):
    callback = request_consent(client, fake_ebay)

    response = anonymous_client.get("/marketplace/callback", query_string=callback)

    assert response.location.startswith("flipstack://marketplace-return?")
    query = dict(httpx.URL(response.location).params)
    assert query == {"code": callback["code"], "state": callback["state"]}
    assert fake_ebay.get_calls("create_token") == []


def test_declined_consent_returns_to_the_app_with_an_error(client, anonymous_client, fake_ebay):
    callback = request_consent(client, fake_ebay, agrees=False)

    response = anonymous_client.get("/marketplace/callback", query_string=callback)

    query = dict(httpx.URL(response.location).params)
    assert query == {"error": "access_denied", "state": callback["state"]}


def test_callback_without_a_code_counts_as_declined(anonymous_client):
    response = anonymous_client.get("/marketplace/callback?state=abc")

    assert response.location == "flipstack://marketplace-return?state=abc&error=access_denied"


def test_state_works_once(client, fake_ebay):
    callback = request_consent(client, fake_ebay)
    client.post("/marketplace/connection", json=callback)

    response = client.post("/marketplace/connection", json=callback)

    assert (response.status_code, response.json["code"]) == (400, "invalid_state")


def test_state_of_another_user_is_refused(client, fake_ebay):
    callback = request_consent(create_signed_in_client(create_user()), fake_ebay)

    response = client.post("/marketplace/connection", json=callback)

    assert response.json["code"] == "invalid_state"
    assert get_connection(client)["state"] == "disconnected"


def test_expired_state_is_refused(client, fake_ebay):
    callback = request_consent(client, fake_ebay)

    with advance_clock(hours=1):
        response = client.post("/marketplace/connection", json=callback)

    assert response.json["code"] == "invalid_state"


def test_expired_states_are_deleted(client):
    client.post("/marketplace/authorizations")

    with advance_clock(hours=1):
        run_until_idle(delete_expired_authorization_requests)

    assert db.session.scalar(select(func.count()).select_from(AuthorizationRequest)) == 0


@pytest.mark.usefixtures("connected_user")
def test_invalid_code_keeps_the_existing_connection(client, fake_ebay):
    callback = request_consent(client, fake_ebay) | {"code": "expired"}

    response = client.post("/marketplace/connection", json=callback)

    assert (response.status_code, response.json["code"]) == (409, "marketplace_refused")
    assert get_connection(client)["state"] == "ready"


def test_outage_during_the_exchange_is_reported(client, fake_ebay):
    fake_ebay.faults.inject("create_token", Fault.ERROR_BEFORE_COMMIT, count=None)

    response = connect_account(client, fake_ebay)

    assert (response.status_code, response.json["code"]) == (503, "marketplace_unavailable")


def test_disconnecting_deletes_the_tokens_and_leaves_listings_live(
    client, fake_ebay, connected_user
):
    listing_id = publish_ground_listing(connected_user)

    response = client.delete("/marketplace/connection")

    assert response.json["state"] == "disconnected"
    assert find_connection(connected_user.id) is None
    assert fake_ebay.get_listing(listing_id).is_active
