"""Revocable session tokens, and the user of the current request."""

from datetime import timedelta
from typing import cast
from uuid import UUID

import jwt
from flask import g, request

from flipstack.accounts.models import User, UserSession
from flipstack.api import is_session_required
from flipstack.database import db, get_utc_now
from flipstack.errors import ApiError
from flipstack.events import publish_event
from flipstack.signing import derive_key

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


def _load_token_key() -> jwt.Key:
    return jwt.Key.load(derive_key("session"), TOKEN_ALGORITHM)


def create_session_token(user: User) -> str:
    session = UserSession(user_id=user.id, expires_at=get_utc_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, _load_token_key(), TOKEN_ALGORITHM)


def find_session(token: str) -> UserSession | None:
    try:
        claims = jwt.decode(token, _load_token_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return db.session.get(UserSession, UUID(claims["jti"]))


def authenticate_request() -> None:
    """Require a session for each route of a SessionBlueprint, before its input is parsed."""
    if not is_session_required() or request.method == "OPTIONS":
        return
    token = request.authorization.token if request.authorization else None
    session = find_session(token) if token else None
    if session is None:
        raise ApiError(401, "unauthenticated", "Sign in again to continue.")
    if request.method not in ("GET", "HEAD"):
        # A phone can take a minute to send a body, so the connection returns to the pool first.
        # Unlike a commit, close() keeps the loaded attributes.
        db.session.close()
        db.session.add(session)
    g.user_session = session
    g.user = session.user


def get_current_user() -> User:
    return cast(User, g.user)


def revoke_current_session() -> None:
    publish_event(g.user.id, "sessions", [g.user_session.id])
    db.session.delete(g.user_session)
    db.session.commit()
