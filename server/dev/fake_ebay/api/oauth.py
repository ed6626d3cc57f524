"""The consent page and the token endpoint."""

import re
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.fake_ebay.context import BASE_SCOPE, get_keyset, get_state
from dev.fake_ebay.state import Token, get_current_time

CODE_LIFETIME_SECONDS = 299
ACCESS_TOKEN_LIFETIME_SECONDS = 7_200
REFRESH_TOKEN_LIFETIME_SECONDS = 47_304_000
USERNAME_PATTERN = r"[A-Za-z0-9_.\-]{3,40}"
DEFAULT_USERNAME = "cardboard_corner"

USER_SCOPE_DESCRIPTIONS = {
    BASE_SCOPE: "View public data from eBay",
    f"{BASE_SCOPE}/sell.inventory": "View and manage your inventory and offers",
    f"{BASE_SCOPE}/sell.account": "View and manage your account settings",
    f"{BASE_SCOPE}/sell.fulfillment": "View and manage your orders",
    f"{BASE_SCOPE}/sell.fulfillment.readonly": "View your orders",
    f"{BASE_SCOPE}/sell.finances": "View your payments and fees",
    f"{BASE_SCOPE}/sell.marketing": "View and manage your promoted listings",
    f"{BASE_SCOPE}/commerce.identity.readonly": "View your username",
}
APPLICATION_SCOPES = (BASE_SCOPE, f"{BASE_SCOPE}/buy.marketplace.insights")

consent_blueprint = Blueprint("consent", __name__)
blueprint = Blueprint("oauth", __name__)


def issue_token(
    tokens: dict[str, Token], username: str | None, scopes: list[str], lifetime_seconds: int
) -> str:
    # eBay's tokens hold characters that break a client which forgets to URL-encode them.
    value = f"v^1.1#i^1#{secrets.token_hex(16)}+/="
    expires_at = get_current_time() + timedelta(seconds=lifetime_seconds)
    tokens[value] = Token(scopes, expires_at, username)
    return value


def find_consent_error(scopes: list[str]) -> str | None:
    keyset = get_keyset()
    if request.args.get("client_id") != keyset.client_id:
        return "client_id is not registered."
    if request.args.get("redirect_uri") != keyset.ru_name:
        return "redirect_uri must be the application's RuName."
    if request.args.get("response_type") != "code":
        return "response_type must be code."
    if not scopes or not set(scopes) <= USER_SCOPE_DESCRIPTIONS.keys():
        return "scope is missing or holds a scope that the application does not have."
    return None


@consent_blueprint.route("/oauth2/authorize", methods=["GET", "POST"])
def request_consent() -> ResponseReturnValue:
    scopes = request.args.get("scope", "").split()
    if error := find_consent_error(scopes):
        return render_template("error.html", message=error), 400
    if request.method == "GET":
        return render_template(
            "consent.html",
            permissions=[USER_SCOPE_DESCRIPTIONS[scope] for scope in scopes],
            username=DEFAULT_USERNAME,
            username_pattern=USERNAME_PATTERN,
        )
    query = {"state": request.args["state"]} if "state" in request.args else {}
    if request.form.get("decision") == "agree":
        username = request.form.get("username", "")
        if not re.fullmatch(USERNAME_PATTERN, username):
            message = "A seller name has 3 to 40 letters, digits, dots, dashes or underscores."
            return render_template("error.html", message=message), 400
        state = get_state()
        state.get_or_create_seller(username)
        query["code"] = issue_token(
            state.authorization_codes, username, scopes, CODE_LIFETIME_SECONDS
        )
        query["expires_in"] = str(CODE_LIFETIME_SECONDS)
    else:
        query["error"] = "access_denied"
    return redirect(f"{get_keyset().callback_url}?{urlencode(query)}")


def create_token_error(error: str, description: str, status: int = 400) -> ResponseReturnValue:
    return {"error": error, "error_description": description}, status


def create_access_token(username: str | None, scopes: list[str]) -> dict[str, str | int]:
    access_tokens = get_state().access_tokens
    return {
        "access_token": issue_token(access_tokens, username, scopes, ACCESS_TOKEN_LIFETIME_SECONDS),
        "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS,
        "token_type": "User Access Token" if username else "Application Access Token",
    }


def exchange_authorization_code() -> ResponseReturnValue:
    state = get_state()
    if request.form.get("redirect_uri") != get_keyset().ru_name:
        return create_token_error("invalid_request", "redirect_uri must be the RuName")
    code = state.authorization_codes.pop(request.form.get("code", ""), None)
    if code is None or code.expires_at <= get_current_time():
        return create_token_error("invalid_grant", "the authorization grant code is invalid")
    refresh_token = issue_token(
        state.refresh_tokens, code.username, code.scopes, REFRESH_TOKEN_LIFETIME_SECONDS
    )
    return {
        **create_access_token(code.username, code.scopes),
        "refresh_token": refresh_token,
        "refresh_token_expires_in": REFRESH_TOKEN_LIFETIME_SECONDS,
    }


def exchange_refresh_token(scopes: list[str]) -> ResponseReturnValue:
    grant = get_state().refresh_tokens.get(request.form.get("refresh_token", ""))
    if grant is None or grant.expires_at <= get_current_time():
        return create_token_error("invalid_grant", "the refresh token is invalid")
    if not set(scopes) <= set(grant.scopes):
        return create_token_error("invalid_scope", "the scope exceeds the scope granted")
    return create_access_token(grant.username, scopes or grant.scopes)


@blueprint.post("/identity/v1/oauth2/token")
def create_token() -> ResponseReturnValue:
    keyset = get_keyset()
    credentials = request.authorization
    expected_credentials = (keyset.client_id, keyset.client_secret)
    if not credentials or (credentials.username, credentials.password) != expected_credentials:
        return create_token_error("invalid_client", "client authentication failed", 401)
    scopes = request.form.get("scope", "").split()
    match request.form.get("grant_type"):
        case "authorization_code":
            return exchange_authorization_code()
        case "refresh_token":
            return exchange_refresh_token(scopes)
        case "client_credentials" if scopes and set(scopes) <= set(APPLICATION_SCOPES):
            return create_access_token(None, scopes)
        case "client_credentials":
            return create_token_error("invalid_scope", "the requested scope is invalid")
        case _:
            return create_token_error("unsupported_grant_type", "grant_type is not supported")
