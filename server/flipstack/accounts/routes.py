from flask import Response, request

from flipstack.accounts import service
from flipstack.accounts.schemas import CodeRequest, CodeVerification, SessionResponse
from flipstack.accounts.sessions import revoke_current_session
from flipstack.api import (
    create_blueprint,
    create_empty_response,
    create_public_blueprint,
    to_response,
)

public_blueprint = create_public_blueprint("sign_in")
blueprint = create_blueprint("sessions")


@public_blueprint.post("/auth/code", responses={204: None})
def request_code(body: CodeRequest) -> Response:
    """E-mail a six-digit sign-in code."""
    service.send_sign_in_code(body.email, request.remote_addr or "")
    return create_empty_response()


@public_blueprint.post("/auth/verify", responses={200: SessionResponse})
def verify_code(body: CodeVerification) -> Response:
    """Exchange a code for a session token. The first sign-in creates the account."""
    return to_response(service.verify_sign_in_code(body, request.remote_addr or ""))


@blueprint.post("/auth/sign-out", responses={204: None})
def sign_out() -> Response:
    """Revoke the session token of this request."""
    revoke_current_session()
    return create_empty_response()
