"""The base model and the blueprint factories of the HTTP API."""

from functools import cache
from typing import Any

from flask import Response, current_app, request
from flask.json.provider import DefaultJSONProvider
from flask_openapi import APIBlueprint
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic_core import from_json


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *arguments: Any, **options: Any) -> dict[str, Any]:
        """Cache the default schema, which flask-openapi reads to parse every query and form."""
        if arguments or options:
            return super().model_json_schema(*arguments, **options)
        return cls._build_default_json_schema()

    @classmethod
    @cache
    def _build_default_json_schema(cls) -> dict[str, Any]:
        return super().model_json_schema()


class ErrorResponse(ApiModel):
    """`code` is for programs, `message` is for the seller, `fields` maps a field to its error."""

    code: str
    message: str
    fields: dict[str, str] = {}


class StrictJsonProvider(DefaultJSONProvider):
    """Raises ValueError for deep nesting, NaN and lone surrogates, unlike the standard parser."""

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


class SessionBlueprint(APIBlueprint):
    """A blueprint whose routes all require a session token."""


def is_session_required() -> bool:
    return isinstance(current_app.blueprints.get(request.blueprint or ""), SessionBlueprint)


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


def disable_default_caching(response: Response) -> Response:
    """Keep a seller's data out of the phone's HTTP cache, which outlives a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_empty_response() -> Response:
    return Response(status=204)
