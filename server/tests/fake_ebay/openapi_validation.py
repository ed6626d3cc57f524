"""Validation of HTTP exchanges against eBay's OpenAPI documents, with unknown fields forbidden."""

import json
import re
from functools import cache
from pathlib import Path

from jsonschema import Draft4Validator

# eBay's gateway answers these for every call, so no document lists them.
GATEWAY_STATUSES = (401, 403, 429, 504)
OAUTH_PATHS = ("/identity/v1/oauth2/token", "/oauth2/authorize")
ERRORS_SCHEMA = {
    "type": "object",
    "required": ["errors"],
    "properties": {"errors": {"type": "array", "items": {"$ref": "#/components/schemas/Error"}}},
}
# The Inventory document types aspects as a string, but its description shows this map.
ASPECTS_SCHEMA = {
    "type": "object",
    "additionalProperties": {"type": "array", "items": {"type": "string"}},
}


class ApiDocument:
    def __init__(self, path):
        document = json.loads(path.read_text(encoding="utf-8"))
        self.base_path = document["servers"][0]["variables"]["basePath"]["default"]
        self.components = document["components"]
        for schema in self.components["schemas"].values():
            if "properties" in schema:
                schema["additionalProperties"] = False
        if self.base_path == "/sell/inventory/v1":
            self.components["schemas"]["Product"]["properties"]["aspects"] = ASPECTS_SCHEMA
        # Literal paths come first, so that get_campaign_by_name is not read as a campaign id.
        self.paths = [
            (re.compile(re.sub(r"\{\w+\}", "[^/]+", template.rstrip("/")) + "/?"), operations)
            for template, operations in sorted(
                document["paths"].items(), key=lambda entry: entry[0].count("{")
            )
        ]

    def find_operation(self, request):
        path = request.url.path.removeprefix(self.base_path)
        for pattern, operations in self.paths:
            if pattern.fullmatch(path) and request.method.lower() in operations:
                return operations[request.method.lower()]
        return None

    def find_schema_violations(self, schema, content):
        validator = Draft4Validator({**schema, "components": self.components})
        errors = validator.iter_errors(json.loads(content))
        return [f"{error.json_path}: {error.message}" for error in errors]

    def find_request_violations(self, operation, request):
        parameters = operation.get("parameters", [])
        sent = {"query": request.url.params, "header": request.headers}
        violations = [
            f"required {parameter['in']} parameter {parameter['name']} is missing"
            for parameter in parameters
            if parameter.get("required")
            and parameter["in"] in sent
            and parameter["name"] not in sent[parameter["in"]]
        ]
        query_names = {parameter["name"] for parameter in parameters if parameter["in"] == "query"}
        violations += [
            f"query parameter {name} is unknown"
            for name in request.url.params
            if name not in query_names
        ]
        if schema := get_json_schema(operation.get("requestBody", {})):
            violations += self.find_schema_violations(schema, request.read())
        return violations

    def find_response_violations(self, operation, response):
        if response.status_code in GATEWAY_STATUSES:
            return []
        documented_response = operation["responses"].get(str(response.status_code))
        if documented_response is None:
            return [f"status {response.status_code} is not documented"]
        schema = ERRORS_SCHEMA if response.is_error else get_json_schema(documented_response)
        if schema is None or not response.content:
            return []
        return self.find_schema_violations(schema, response.content)


def get_json_schema(message):
    return message.get("content", {}).get("application/json", {}).get("schema")


@cache
def load_document(directory, api_name):
    """Load the document of an API named like "sell_inventory_v1"."""
    path = Path(directory) / f"{api_name}_oas3.json"
    return ApiDocument(path) if path.exists() else None


def find_violations(directory, request, response):
    """Return a message for each way in which the exchange departs from eBay's documents."""
    if request.url.path in OAUTH_PATHS:
        return []
    document = load_document(directory, "_".join(request.url.path.split("/")[1:4]))
    operation = document and document.find_operation(request)
    if operation is None:
        violations = ["the operation is not documented"]
    else:
        violations = document.find_request_violations(operation, request)
        violations += document.find_response_violations(operation, response)
    return [f"{request.method} {request.url.path}: {violation}" for violation in violations]
