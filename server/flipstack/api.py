"""The base model and the blueprint factories of the HTTP API."""

from flask import Response
from flask_openapi import APIBlueprint
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    """`code` is for programs, `message` is for the seller, `fields` maps a field to its error."""

    code: str
    message: str
    fields: dict[str, str] = {}


class SessionBlueprint(APIBlueprint):
    """A blueprint whose routes all require a session token."""


def _get_operation_id(*, name: str, **_route: str) -> str:
    return to_camel(name)


def create_blueprint(name: str) -> APIBlueprint:
    return SessionBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_security=[{"session": []}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=_get_operation_id,
    )


def create_public_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=_get_operation_id,
    )


def to_response(model: BaseModel, status: int = 200) -> Response:
    return Response(model.model_dump_json(), status, mimetype="application/json")


def create_empty_response() -> Response:
    return Response(status=204)
