"""Returns a consent that the browser preview started to the preview, which has no deep links."""

import re
from urllib.parse import urlsplit

from flask import Flask, Response, request

AUTHORIZATION_PATH = "/marketplace/authorizations"
CALLBACK_PATH = "/marketplace/callback"


def register_preview_return(app: Flask, origin_pattern: str) -> None:
    """A phone sends no Origin header, so the same server still gives it the deep link."""
    origins_by_state: dict[str, str] = {}

    @app.after_request
    def redirect_to_preview(response: Response) -> Response:
        if request.path == AUTHORIZATION_PATH and response.is_json and response.status_code == 200:
            if request.origin and re.fullmatch(origin_pattern, request.origin):
                origins_by_state[response.get_json()["state"]] = request.origin
        elif request.path == CALLBACK_PATH and response.location:
            origin = origins_by_state.pop(request.args.get("state", ""), None)
            if origin:
                query = urlsplit(response.location).query
                response.location = f"{origin}/marketplace-return.html?{query}"
        return response
