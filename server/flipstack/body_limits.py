"""Limits on the size of a request's body."""

from collections.abc import Callable
from typing import TypeVar

from flask import current_app, request
from werkzeug.exceptions import RequestEntityTooLarge

from flipstack.api import is_session_required

MAX_PUBLIC_BODY_BYTES = 64 * 1024
# The largest JSON request is a revision of 5,000 listings.
MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
MAX_UPLOAD_BYTES = 20 * 1024 * 1024

View = TypeVar("View", bound=Callable[..., object])


def accept_upload(view: View) -> View:
    """Raise the view's limit to MAX_UPLOAD_BYTES. Apply it below the route's decorator."""
    vars(view)["max_body_bytes"] = MAX_UPLOAD_BYTES
    return view


def limit_request_body() -> None:
    """Refuse an excessive Content-Length unread. Werkzeug stops a chunked body at the limit."""
    view = current_app.view_functions.get(request.endpoint or "")
    default_bytes = MAX_JSON_BODY_BYTES if is_session_required() else MAX_PUBLIC_BODY_BYTES
    max_body_bytes: int = getattr(view, "max_body_bytes", default_bytes)
    request.max_content_length = max_body_bytes
    if (request.content_length or 0) > max_body_bytes:
        raise RequestEntityTooLarge
