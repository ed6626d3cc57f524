import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from flipstack.accounts.jobs import delete_expired_credentials
from flipstack.accounts.mail import MailDeliveryError
from flipstack.accounts.models import SignInCode, User
from flipstack.database import db, get_utc_now

EMAIL = "seller@example.com"


@pytest.fixture
def request_code(anonymous_client, mailer):
    def request(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", mailer.list_messages()[0].body).group()

    return request


@pytest.fixture
def verify_code(anonymous_client):
    def verify(code, email=EMAIL, **fields):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code, **fields})

    return verify


def advance_clock(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


def test_first_sign_in_creates_the_account(anonymous_client, request_code, verify_code):
    token = verify_code(request_code(), timeZone="America/Chicago").json["token"]

    profile = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (profile["email"], profile["timeZone"]) == (EMAIL, "America/Chicago")


def test_email_case_and_spaces_are_ignored(request_code, verify_code):
    verify_code(request_code())

    response = verify_code(request_code(" Seller@Example.COM "), email="SELLER@example.com ")

    assert response.status_code == 200
    assert db.session.scalar(select(func.count(User.id))) == 1


def test_malformed_email_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"email": "seller@"})

    assert response.json["fields"] == {"email": "Enter an email address like you@example.com."}


def test_code_is_stored_as_a_hash(request_code):
    code = request_code()

    code_hash = db.session.get(SignInCode, EMAIL).code_hash

    assert code_hash != code
    assert len(code_hash) == 64


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["code"] == "invalid_code"


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with advance_clock(minutes=10, seconds=1):
        assert verify_code(code).json["code"] == "invalid_code"


def test_code_is_bound_to_its_address(request_code, verify_code):
    assert verify_code(request_code(), email="other@example.com").status_code == 400


def test_four_failures_still_allow_sign_in(request_code, verify_code):
    code = request_code()
    for _ in range(4):
        verify_code("wrong")

    assert verify_code(code).status_code == 200


def test_five_failures_block_even_a_new_code(request_code, verify_code):
    request_code()
    for _ in range(5):
        verify_code("wrong")

    response = verify_code(request_code())

    assert (response.status_code, response.json["message"]) == (429, "Try again later")


def test_failures_expire_after_fifteen_minutes(request_code, verify_code):
    for _ in range(5):
        verify_code("wrong")

    with advance_clock(minutes=15, seconds=1):
        assert verify_code(request_code()).status_code == 200


def test_sixth_code_request_for_an_email_is_refused(anonymous_client, request_code):
    for _ in range(5):
        request_code()

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_code_requests_are_limited_by_client_address(anonymous_client, request_code):
    for index in range(60):
        request_code(f"seller{index}@example.com")

    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code == 429


def test_mail_outage_does_not_consume_the_request_limit(anonymous_client, mailer, monkeypatch):
    def fail_delivery(*_arguments):
        raise MailDeliveryError("connection refused")

    monkeypatch.setattr(mailer, "send_message", fail_delivery)

    responses = [anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert {response.json["code"] for response in responses} == {"mail_unavailable"}


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").json["code"] == "unauthenticated"


def test_session_expires(client):
    with advance_clock(days=91):
        assert client.get("/me").status_code == 401


def test_cleanup_deletes_an_expired_code(request_code):
    request_code()

    with advance_clock(minutes=11):
        delete_expired_credentials()

    assert db.session.get(SignInCode, EMAIL) is None
