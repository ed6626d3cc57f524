import json

import httpx
import pytest

from tests.fake_ebay.openapi_validation import find_violations

PET_CONTENT = {"content": {"application/json": {"schema": {"$ref": "#/components/schemas/Pet"}}}}
DOCUMENT = {
    "servers": [{"variables": {"basePath": {"default": "/sell/pets/v1"}}}],
    "components": {"schemas": {"Pet": {"properties": {"name": {"type": "string"}}}}},
    "paths": {"/pet": {"post": {"requestBody": PET_CONTENT, "responses": {"200": PET_CONTENT}}}},
}


@pytest.mark.parametrize(
    ("path", "request_body", "status", "response_body", "expected_count"),
    [
        pytest.param("/pet", {"name": "a"}, 200, {"name": "a"}, 0, id="valid"),
        pytest.param("/pet", {"nmae": "a"}, 200, {}, 1, id="unknown request field"),
        pytest.param("/pet", {}, 200, {"name": 1}, 1, id="wrong response type"),
        pytest.param("/pet?size=1", {}, 200, {}, 1, id="unknown query parameter"),
        pytest.param("/pet", {}, 201, {}, 1, id="undocumented status"),
        pytest.param("/pets", {}, 200, {}, 1, id="undocumented path"),
    ],
)
def test_departures_from_the_document_are_reported(
    tmp_path, path, request_body, status, response_body, expected_count
):
    (tmp_path / "sell_pets_v1_oas3.json").write_text(json.dumps(DOCUMENT))
    request = httpx.Request("POST", f"https://api.ebay.com/sell/pets/v1{path}", json=request_body)

    violations = find_violations(tmp_path, request, httpx.Response(status, json=response_body))

    assert len(violations) == expected_count
