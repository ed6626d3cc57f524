from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.fake_ebay import Fault
from flipstack.config import get_settings
from flipstack.connections.context import get_seller_context
from flipstack.connections.credentials import get_seller_credentials
from flipstack.connections.jobs import run_due_setup
from flipstack.database import db
from flipstack.marketplace import ReauthRequiredError, UnavailableError
from tests.connections.support import advance_clock, connect_account, get_connection
from tests.support import run_until_idle

pytestmark = pytest.mark.usefixtures("connected_user")


def count_refreshes(fake_ebay):
    """Every token request after the connection's code exchange is a refresh."""
    return len(fake_ebay.get_calls("create_token")) - 1


def test_tokens_are_encrypted_at_rest(fake_ebay):
    row_text = db.session.scalar(text("SELECT c::text FROM marketplace_connections c"))

    [access_token], [refresh_token] = fake_ebay.state.access_tokens, fake_ebay.state.refresh_tokens
    assert access_token not in row_text
    assert refresh_token not in row_text


def test_expired_access_token_is_refreshed_once_and_stored(marketplace, fake_ebay, user):
    with advance_clock(hours=3):
        marketplace.get_seller_status(get_seller_credentials(user.id))
        marketplace.get_seller_status(get_seller_credentials(user.id))

    assert count_refreshes(fake_ebay) == 1


def test_threads_without_an_app_context_share_one_refresh(marketplace, fake_ebay, user):
    seller = get_seller_credentials(user.id)
    fake_ebay.expire_access_tokens()

    with ThreadPoolExecutor(4) as executor:
        statuses = list(executor.map(marketplace.get_seller_status, [seller] * 4))

    assert all(status.is_registration_complete for status in statuses)
    assert count_refreshes(fake_ebay) == 1


def test_no_database_connection_is_held_during_ebay_calls(client, fake_ebay, user):
    client.patch("/me", json={"handlingDays": 1})
    fake_ebay.expire_access_tokens()
    pool, checked_out_counts = db.engine.pool, []
    for operation in ("create_token", "get_opted_in_programs", "create_policy"):
        fake_ebay.faults.inject(operation, lambda: checked_out_counts.append(pool.checkedout()))

    get_seller_context(user.id)

    assert checked_out_counts == [0, 0, 0]


def test_revoked_grant_gives_reauth_and_keeps_the_app_session(client, fake_ebay):
    fake_ebay.revoke_tokens()

    response = client.get("/marketplace/policies/ground")

    assert (response.status_code, response.json["code"]) == (401, "reauth")
    assert client.get("/me").json["marketplaceConnected"] is False
    assert get_connection(client)["state"] == "needs_reconnect"


def test_revoked_grant_disconnects_from_a_job(client, fake_ebay):
    client.patch("/me", json={"handlingDays": 1})
    fake_ebay.revoke_tokens()

    run_until_idle(run_due_setup)

    assert get_connection(client)["state"] == "needs_reconnect"


@pytest.mark.parametrize("fault", [Fault.ERROR_BEFORE_COMMIT, Fault.TIMEOUT_BEFORE_COMMIT])
def test_refresh_outage_keeps_the_connection(client, fake_ebay, fault):
    fake_ebay.expire_access_tokens()
    fake_ebay.faults.inject("create_token", fault, count=None)

    response = client.get("/marketplace/policies/ground")

    assert response.status_code == 503
    assert get_connection(client)["state"] == "ready"


def test_reconnecting_keeps_the_sellers_choice_of_policy(client, fake_ebay, user):
    client.put("/marketplace/policies/ground", json={"policyId": user.ground_policy_id})
    fake_ebay.revoke_tokens()
    client.post("/marketplace/setup")

    connection = connect_account(client, fake_ebay).json

    assert connection["state"] == "ready"
    assert [p["slot"] for p in connection["policies"] if p["isSellerChoice"]] == ["ground"]


def test_reconnecting_during_a_failing_refresh_is_not_undone(marketplace, client, fake_ebay, user):
    seller = get_seller_credentials(user.id)
    fake_ebay.revoke_tokens()
    fake_ebay.faults.inject("create_token", lambda: connect_account(client, fake_ebay))

    with pytest.raises(UnavailableError):
        marketplace.get_seller_status(seller)

    assert get_connection(client)["state"] == "ready"


def test_credentials_never_switch_to_another_account(marketplace, client, fake_ebay, user):
    seller = get_seller_credentials(user.id)
    connect_account(client, fake_ebay, "second_account")
    fake_ebay.expire_access_tokens()

    with pytest.raises(ReauthRequiredError):
        marketplace.get_seller_status(seller)

    assert get_connection(client)["state"] == "ready"


def test_wrong_secret_key_does_not_destroy_the_tokens(marketplace, user, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(get_settings(), "secret_key", SecretStr("x" * 32))
        with pytest.raises(ReauthRequiredError):
            get_seller_credentials(user.id)

    assert marketplace.get_seller_status(get_seller_credentials(user.id)).is_registration_complete
