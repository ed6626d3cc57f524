"""Routes that exist only on the dev server, for people and for the end-to-end tests."""

from dataclasses import asdict
from typing import cast
from uuid import uuid4

from flask import Blueprint, Response, jsonify, render_template, request

from dev.demo.accounts import POPULATORS_BY_PROFILE
from dev.fake_identifier import FakeIdentifier
from dev.inbox import InboxMailer
from flipstack.accounts.service import get_or_create_user
from flipstack.accounts.sessions import create_session_token
from flipstack.api import create_empty_response
from flipstack.database import db
from flipstack.errors import ApiError
from flipstack.external_services import get_external_services

DEMO_TIME_ZONE = "America/New_York"

blueprint = Blueprint("dev", __name__, url_prefix="/dev", template_folder="templates")


def _get_inbox() -> InboxMailer:
    return cast(InboxMailer, get_external_services().mailer)


@blueprint.get("/inbox")
def show_inbox() -> str:
    return render_template("inbox.html", messages=_get_inbox().list_messages())


@blueprint.get("/inbox/messages")
def list_inbox_messages() -> Response:
    messages = _get_inbox().list_messages(request.args.get("to"))
    return jsonify([asdict(message) for message in messages])


@blueprint.put("/identifier")
def set_identifier_confidence() -> Response:
    identifier = get_external_services().identifier
    if not isinstance(identifier, FakeIdentifier):
        raise ApiError(409, "conflict", "confidence is settable only with --identifier fake")
    identifier.confidence = float(request.get_json()["confidence"])
    return create_empty_response()


@blueprint.post("/accounts")
def create_account() -> Response:
    """Create a signed-in account with the data of the body's `profile`."""
    user = get_or_create_user(f"seller-{uuid4().hex[:6]}@example.com", DEMO_TIME_ZONE)
    token = create_session_token(user)
    db.session.commit()
    for populate in POPULATORS_BY_PROFILE[request.get_json()["profile"]]:
        populate(user)
    return jsonify(email=user.email, token=token, userId=user.id)
