"""Sends generated valid and invalid requests to every operation of openapi.json.

FUZZ_EXAMPLE_COUNT raises the number of requests for each operation and mode.
"""

import json
import os
from pathlib import Path
from uuid import UUID

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from flipstack.accounts.models import User
from flipstack.database import db
from tests.support import create_signed_in_client

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CARD_NAMES = ["card", "ready_card", "listed_card", "second_listed_card", "sold_card"]
VALUE_NAMES_BY_PARAMETER = {
    "batchId": ["batch"],
    "saleId": ["sale", "stored_sale"],
    "importId": ["sale_import"],
}
SESSION_ENDING_LABELS = ["POST /auth/sign-out", "DELETE /me"]
# Operations that remove what others need run last, in this order.
DESTRUCTIVE_LABELS = [
    "POST /cards/{cardId}/listing/end",
    "POST /listings/end",
    "POST /listings/end-all",
    "DELETE /comps/{saleId}",
    "DELETE /sale-imports/{importId}",
    "DELETE /cards/{cardId}",
    "DELETE /marketplace/connection",
    *SESSION_ENDING_LABELS,
]


def is_uuid(value):
    try:
        return bool(UUID(value))
    except (ValueError, TypeError, AttributeError):
        return False


def substitute_ids(value, account, data, name=None):
    """Replace most generated UUIDs with ids of the account's rows."""
    if isinstance(value, dict):
        return {key: substitute_ids(item, account, data, key) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_ids(item, account, data, name) for item in value]
    if not is_uuid(value):
        return value
    ids = [account.values[key] for key in VALUE_NAMES_BY_PARAMETER.get(name, CARD_NAMES)]
    return data.draw(st.sampled_from([*ids, value]))


def get_execution_order(operation):
    label = operation.label
    return DESTRUCTIVE_LABELS.index(label) if label in DESTRUCTIVE_LABELS else -1


def fuzz_operation(operation, mode, account, client):
    @given(case=operation.as_strategy(generation_mode=mode), data=st.data())
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        # Requests change the database, so a failing example cannot be replayed to shrink it.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_case(case, data):
        case.path_parameters = substitute_ids(case.path_parameters, account, data)
        case.query = substitute_ids(case.query, account, data)
        case.body = substitute_ids(case.body, account, data)
        response = case.call_and_validate(session=client, checks=CHECKS)
        assert response.status_code != 401 or operation.label in SESSION_ENDING_LABELS

    send_case()


def test_openapi_file_matches_the_routes(app):
    assert json.loads(OPENAPI_PATH.read_bytes()) == json.loads(json.dumps(app.api_doc))


def test_generated_requests_get_documented_responses(app, account, subtests):
    # A generated Authorization header would replace the client's.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)
    schema.app = app
    operations = [result.ok() for result in schema.get_all_operations()]
    for operation in sorted(operations, key=get_execution_order):
        client = create_signed_in_client(db.session.get(User, account.user_id))
        has_input = operation.body or operation.query or operation.path_parameters
        modes = schemathesis.GenerationMode if has_input else [schemathesis.GenerationMode.POSITIVE]
        for mode in modes:
            with subtests.test(operation.label, mode=mode.value):
                fuzz_operation(operation, mode, account, client)
