"""Converts every failure to the API's one error shape."""

import structlog
from flask import Flask, Response, request
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from flipstack.api import ErrorResponse, to_response
from flipstack.database import OUTAGE_ERRORS, log_database_outage

logger = structlog.get_logger()


class ApiError(Exception):
    """A refusal. `message` and the values of `fields` are shown to the seller."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        fields: dict[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields or {}
        self.retry_after_seconds = retry_after_seconds


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"This {resource_name} no longer exists.")


class InvalidFieldsError(ApiError):
    """`fields` maps a JSON field name to its message; the first becomes the overall message."""

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(422, "invalid_fields", next(iter(fields.values())), fields)


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = to_response(body, error.status)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def render_validation_error(error: ValidationError) -> Response:
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"].removeprefix("Value error, ")
        for detail in error.errors()
    }
    return render_api_error(InvalidFieldsError(fields))


def _render_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = render_api_error(ApiError(error.code or 500, code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _render_size_error(_error: RequestEntityTooLarge) -> Response:
    limit_kilobytes = (request.max_content_length or 0) // 1024
    limit = f"{limit_kilobytes // 1024} MB" if limit_kilobytes >= 1024 else f"{limit_kilobytes} KB"
    message = f"This is too large to send. The limit is {limit}."
    return render_api_error(ApiError(413, "too_large", message))


def _render_data_error(_error: exc.DataError) -> Response:
    message = "A value contains a character or number that can't be saved. Retype it."
    return render_api_error(ApiError(422, "invalid_value", message))


def _render_database_outage(error: Exception) -> Response:
    log_database_outage(error)
    message = "Flipstack is briefly unavailable. Try again in a moment."
    return render_api_error(ApiError(503, "service_unavailable", message, retry_after_seconds=5))


def _render_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=error)
    return render_api_error(ApiError(500, "server_error", "Something went wrong. Try again."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, _render_http_error)
    app.register_error_handler(RequestEntityTooLarge, _render_size_error)
    app.register_error_handler(exc.DataError, _render_data_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, _render_database_outage)
    app.register_error_handler(Exception, _render_unexpected_error)
