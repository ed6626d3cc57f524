import json
import logging
import re

import pytest

from flipstack.logs import create_json_formatter
from tests.api.accounts import create_populated_account
from tests.api.sample_requests import REQUESTS

EMAIL = "seller@example.com"


@pytest.fixture
def read_log(app, caplog):
    """Return a function that returns the log's lines so far, formatted as in production."""
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(create_json_formatter())
    return lambda: caplog.text.splitlines()


def test_request_is_logged_with_the_id_in_its_response(client, read_log):
    response = client.get("/me")

    entry = json.loads(read_log()[-1])
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/me", 200)


def test_unexpected_error_is_logged_with_the_request_id(client, read_log, monkeypatch):
    monkeypatch.setattr("flipstack.profile.service.describe_user", lambda _user: 1 / 0)

    response = client.get("/me")

    [entry] = [entry for entry in map(json.loads, read_log()) if entry["level"] == "error"]
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert "ZeroDivisionError" in entry["exception"]
    assert "ZeroDivisionError" not in response.text


def test_sign_in_logs_no_email_code_or_token(anonymous_client, mailer, read_log):
    anonymous_client.post("/auth/code", json={"email": EMAIL})
    code = mailer.list_messages()[0].subject.split()[0]
    token = anonymous_client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["token"]
    anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    log = "\n".join(read_log())
    assert "/auth/verify" in log
    assert EMAIL not in log
    assert token not in log
    assert not re.search(rf"(?<![\w.]){code}\b", log)


def test_selling_logs_no_token_signature_or_seller_text(fake_ebay, read_log):
    account = create_populated_account(fake_ebay, "alpha")
    image_url = account.client.get(f"/cards/{account.values['card']}").json["frontImageUrl"]
    account.client.get(image_url)
    account.client.get("/marketplace/callback?code=consent-code&state=consent-state")
    for request in REQUESTS:
        request.send(account, account)

    log = "\n".join(read_log())
    tokens = [*fake_ebay.state.access_tokens, *fake_ebay.state.refresh_tokens]
    secrets = [*tokens, account.marker, image_url.partition("signature=")[2], "consent-code"]
    assert "/listings/publish" in log
    assert [secret for secret in secrets if secret in log] == []
