"""What every view needs from the current request: state, caller, body and paging."""

from collections.abc import Sequence
from typing import TypeVar, cast
from urllib.parse import urlencode

from flask import current_app, request

from dev.fake_ebay.state import Keyset, Seller, State, Token, get_current_time
from dev.fake_ebay.store import Store
from dev.fake_ebay.wire import Json, require

BASE_SCOPE = "https://api.ebay.com/oauth/api_scope"
MARKETPLACE_ID = "EBAY_US"

Record = TypeVar("Record")


def get_store() -> Store:
    return cast(Store, current_app.config["STORE"])


def get_state() -> State:
    return get_store().state


def get_keyset() -> Keyset:
    return cast(Keyset, current_app.config["KEYSET"])


def authenticate_token(*accepted_scopes: str) -> Token:
    scheme, _, value = request.headers.get("Authorization", "").partition(" ")
    access_tokens = get_state().access_tokens
    is_valid = (
        scheme == "Bearer"
        and value in access_tokens
        and access_tokens[value].expires_at > get_current_time()
    )
    require(is_valid, 1001, "Invalid access token", status=401)
    token = access_tokens[value]
    require(set(accepted_scopes) & set(token.scopes), 1100, "Access denied", status=403)
    return token


def authenticate_seller(*accepted_scope_names: str) -> Seller:
    token = authenticate_token(*(f"{BASE_SCOPE}/{name}" for name in accepted_scope_names))
    require(token.username, 1100, "Access denied", status=403)
    return get_state().sellers[str(token.username)]


def read_json_body() -> Json:
    body = request.get_json(silent=True)
    require(isinstance(body, dict), 2004, "Invalid request")
    return cast(Json, body)


def require_marketplace_header(error_id: int) -> None:
    require(
        request.headers.get("X-EBAY-C-MARKETPLACE-ID") == MARKETPLACE_ID,
        error_id,
        "The HTTP request header 'X-EBAY-C-MARKETPLACE-ID' is required.",
    )


def paginate(
    records: Sequence[Record], *, default_limit: int, max_limit: int, error_id: int
) -> tuple[Sequence[Record], Json]:
    """Return the requested page of records, and the paging fields of its response."""
    limit = request.args.get("limit", default_limit, type=int)
    offset = request.args.get("offset", 0, type=int)
    require(1 <= limit <= max_limit and offset >= 0, error_id, f"Invalid limit: {limit}")
    paging: Json = {"href": request.url, "limit": limit, "offset": offset, "total": len(records)}
    if offset + limit < len(records):
        query = urlencode({**request.args, "limit": limit, "offset": offset + limit})
        paging["next"] = f"{request.base_url}?{query}"
    return records[offset : offset + limit], paging
