from io import BytesIO
from uuid import uuid4

import pytest

from flipstack.accounts.service import ADDRESS_FAILURE_LIMIT
from flipstack.body_limits import MAX_JSON_BODY_BYTES, MAX_PUBLIC_BODY_BYTES, MAX_UPLOAD_BYTES
from flipstack.database import db
from flipstack.listings.immediate import CHANGE_LIMIT
from flipstack.pricing.sale_imports import IMPORT_LIMIT
from flipstack.rate_limits import delete_subject_hits
from flipstack.sales.export import EXPORT_LIMIT
from tests.api.sample_requests import DATE_RANGE, ApiRequest

UPLOAD_URL = f"/cards/{uuid4()}/images/front"
CSV_CONTENT = {"kind": "text", "text": "Title,Price,Date\nA card,5.00,2020-01-01"}


def send_body(client, method, url, byte_count, **options):
    """Return the response, and the number of bytes that the server read."""
    stream = BytesIO(b" " * byte_count)
    response = client.open(
        url, method=method, input_stream=stream, content_type="application/json", **options
    )
    return response, stream.tell()


def exhaust_limit(limit, subject):
    for _ in range(limit.max_count):
        limit.consume(subject)
    db.session.commit()


@pytest.mark.parametrize(
    ("method", "url", "max_bytes", "expected_limit"),
    [
        ("POST", "/auth/code", MAX_PUBLIC_BODY_BYTES, "64 KB"),
        ("POST", "/cards/lookup", MAX_JSON_BODY_BYTES, "2 MB"),
        ("POST", "/sale-imports", MAX_UPLOAD_BYTES, "20 MB"),
        ("PUT", UPLOAD_URL, MAX_UPLOAD_BYTES, "20 MB"),
    ],
    ids=["public", "json", "import", "photo"],
)
def test_body_over_the_limit_is_refused_unread(client, method, url, max_bytes, expected_limit):
    response, read_byte_count = send_body(client, method, url, max_bytes + 1)

    assert (response.status_code, read_byte_count) == (413, 0)
    assert expected_limit in response.json["message"]


def test_upload_without_a_session_is_refused_unread(anonymous_client):
    response, read_byte_count = send_body(anonymous_client, "PUT", UPLOAD_URL, MAX_UPLOAD_BYTES)

    assert (response.status_code, read_byte_count) == (401, 0)


def test_chunked_body_is_read_only_up_to_the_limit(anonymous_client):
    response, read_byte_count = send_body(
        anonymous_client,
        "POST",
        "/auth/code",
        MAX_JSON_BODY_BYTES,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code in (413, 422)
    assert read_byte_count == MAX_PUBLIC_BODY_BYTES


def test_deeply_nested_json_is_refused(anonymous_client):
    response = anonymous_client.post(
        "/auth/code", data="[" * 50_000, content_type="application/json"
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("limit", "api_request"),
    [
        (IMPORT_LIMIT, ApiRequest("POST", "/sale-imports/preview", {"content": CSV_CONTENT})),
        (EXPORT_LIMIT, ApiRequest("GET", f"/sales/export?{DATE_RANGE}")),
        (CHANGE_LIMIT, ApiRequest("POST", "/cards/$listed_card/listing/end")),
    ],
    ids=["import", "export", "listing change"],
)
def test_expensive_route_is_refused_past_its_rate_limit(account, limit, api_request):
    delete_subject_hits(str(account.user_id))
    exhaust_limit(limit, str(account.user_id))

    response = api_request.send(account, account)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_one_address_cannot_guess_codes_for_many_emails(anonymous_client):
    exhaust_limit(ADDRESS_FAILURE_LIMIT, "127.0.0.1")

    response = anonymous_client.post("/auth/verify", json={"email": "a@example.com", "code": "1"})

    assert response.status_code == 429
