"""Checks every route of the route table, so that a new route fails until it is covered."""

import re
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.api.accounts import create_populated_account, read_account_rows
from tests.api.sample_requests import FINAL_REQUESTS, READ_REQUESTS, REQUESTS

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /images/{userId}/{cardId}/{fileName}",
    "GET /marketplace/callback",
    "GET /ebay/account-deletion",
    "POST /ebay/account-deletion",
}
# A repeated request, or one with an unknown id, has a different result on these routes.
CREATING_ROUTES = {"PUT /batches/{batchId}", "PUT /cards/{cardId}", "POST /sale-imports"}
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


@pytest.fixture
def other_account(app, fake_ebay):
    return create_populated_account(fake_ebay, "beta")


def format_route(method, rule):
    path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
    return f"{method} {path}"


def list_routes(app):
    return {
        format_route(method, rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def find_route(app, request):
    path = re.sub(r"\$\w+", str(uuid4()), request.url.partition("?")[0])
    rule, _ = app.url_map.bind("").match(path, request.method, return_rule=True)
    return format_route(request.method, rule)


def list_id_names(schema, components, name=None):
    """Return the names of the UUID parameters and properties in part of an OpenAPI document."""
    if isinstance(schema, list):
        return {found for item in schema for found in list_id_names(item, components, name)}
    if not isinstance(schema, dict):
        return set()
    if "$ref" in schema:
        return list_id_names(components[schema["$ref"].rpartition("/")[2]], components, name)
    if schema.get("format") == "uuid":
        return {name}
    if "properties" in schema:
        properties = schema["properties"].items()
        return {found for key, item in properties for found in list_id_names(item, components, key)}
    return list_id_names(list(schema.values()), components, schema.get("name", name))


def list_targeted_id_names(route, request):
    """Return the names of the parameters and properties that hold an id of the target."""
    segments = zip(route.split("/"), str(request).partition("?")[0].split("/"), strict=True)
    names = {name.strip("{}") for name, value in segments if re.match(r"\$(?!own_)", value)}
    return names | set(re.findall(r"(\w+)(?:=|': \[?')\$(?!own_)", f"{request.url} {request.body}"))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_only_public_routes_answer_without_a_session(app, anonymous_client, headers):
    open_routes = set()
    for route in list_routes(app):
        method, path = route.split()
        url = re.sub(r"{\w+}", str(uuid4()), path)
        response = anonymous_client.open(url, method=method, headers=headers)
        if response.status_code != 401:
            open_routes.add(route)

    assert open_routes == PUBLIC_ROUTES


def test_every_private_route_has_a_sample_request(app):
    covered_routes = {find_route(app, request) for request in [*REQUESTS, *FINAL_REQUESTS]}

    assert covered_routes == list_routes(app) - PUBLIC_ROUTES


def test_every_id_of_a_private_route_is_targeted_by_a_sample_request(app, subtests):
    document = app.api_doc
    for route in sorted(list_routes(app) - PUBLIC_ROUTES):
        method, path = route.split()
        operation = document["paths"][path][method.lower()]
        inputs = [operation.get("parameters"), operation.get("requestBody")]
        requests = [request for request in REQUESTS if find_route(app, request) == route]

        targeted_names = {name for item in requests for name in list_targeted_id_names(route, item)}

        with subtests.test(route):
            assert list_id_names(inputs, document["components"]["schemas"]) <= targeted_names


def test_sample_requests_succeed_for_the_owner(account, subtests):
    for request in REQUESTS:
        response = request.send(account, account)

        with subtests.test(str(request)):
            expected_statuses = [request.expected_status or 200, 202, 204]
            assert response.status_code in expected_statuses, response.text


def test_no_response_reveals_another_sellers_data(account, other_account, subtests):
    rows = read_account_rows(other_account)
    own_ids = set(UUID_PATTERN.findall(str(read_account_rows(account))))
    private_ids = set(UUID_PATTERN.findall(str(rows))) - own_ids
    for request in REQUESTS:
        sent_ids = set(UUID_PATTERN.findall(str(request.fill_templates(account, other_account))))

        response = request.send(account, other_account)

        with subtests.test(str(request)):
            assert response.status_code < 500
            assert other_account.marker not in response.text.lower()
            assert set(UUID_PATTERN.findall(response.text)) & private_ids <= sent_ids


def test_another_sellers_id_is_answered_like_an_unknown_id(app, account, other_account, subtests):
    """Otherwise a status or a derived number, such as a price, could reveal something."""
    unknown_values = {
        key: UUID_PATTERN.sub(str(uuid4()), value) for key, value in other_account.values.items()
    }
    unknown_account = replace(other_account, values=unknown_values)
    targeted_requests = [item for item in REQUESTS if "$" in f"{item.url}{item.body}"]
    for request in targeted_requests:
        if find_route(app, request) in CREATING_ROUTES:
            continue
        responses = [request.send(account, target) for target in (other_account, unknown_account)]

        with subtests.test(str(request)):
            known, unknown = (UUID_PATTERN.sub("", response.text) for response in responses)
            assert responses[0].status_code == responses[1].status_code
            assert known == unknown


@pytest.mark.parametrize("final_request", FINAL_REQUESTS, ids=str)
def test_no_request_changes_another_sellers_data(
    account, other_account, image_directory, final_request
):
    other_directory = image_directory / str(other_account.user_id)
    expected_rows, expected_paths = (
        read_account_rows(other_account),
        set(other_directory.rglob("*")),
    )

    for request in [*REQUESTS, final_request]:
        request.send(account, other_account)

    assert read_account_rows(other_account) == expected_rows
    assert set(other_directory.rglob("*")) == expected_paths


def test_no_request_links_another_sellers_id_to_the_sender(account, other_account):
    for request in REQUESTS:
        request.send(account, other_account)

    stored_ids = set(UUID_PATTERN.findall(str(read_account_rows(account))))
    assert stored_ids.isdisjoint(other_account.values.values())


def test_another_sellers_data_is_in_no_list_or_total(account, fake_ebay):
    expected_texts = {str(item): item.send(account, account).text for item in READ_REQUESTS}

    create_populated_account(fake_ebay, "beta")

    assert {str(item): item.send(account, account).text for item in READ_REQUESTS} == expected_texts


def test_signature_of_own_photo_does_not_open_another_sellers(account, other_account):
    own_url, other_url = (
        seller.client.get(f"/cards/{seller.values['card']}").json["frontImageUrl"]
        for seller in (account, other_account)
    )

    response = account.client.get(f"{other_url.partition('?')[0]}?{own_url.partition('?')[2]}")

    assert response.status_code == 404
