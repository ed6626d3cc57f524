"""Sign-in by one-time code."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy import select

from flipstack.accounts.mail import MailDeliveryError
from flipstack.accounts.models import SignInCode, User
from flipstack.accounts.schemas import TIME_ZONE_NAMES, CodeVerification, SessionResponse
from flipstack.accounts.sessions import create_session_token
from flipstack.database import db, get_utc_now
from flipstack.errors import ApiError
from flipstack.external_services import get_external_services
from flipstack.rate_limits import RateLimit
from flipstack.signing import compute_signature

CODE_LIFETIME_MINUTES = 10
FAILURE_LIMIT = RateLimit("sign_in_failure", 5, timedelta(minutes=15))
ADDRESS_FAILURE_LIMIT = RateLimit("sign_in_failure_by_address", 100, timedelta(hours=1))
EMAIL_REQUEST_LIMIT = RateLimit("code_request_by_email", 5, timedelta(minutes=15))
ADDRESS_REQUEST_LIMIT = RateLimit("code_request_by_address", 60, timedelta(hours=1))

logger = structlog.get_logger()


def _hash_code(email: str, code: str) -> str:
    # The hash is keyed because an unkeyed hash of six digits is reversed by enumeration.
    return compute_signature("sign-in-code", f"{email}:{code}")


def send_sign_in_code(email: str, client_address: str) -> None:
    ADDRESS_REQUEST_LIMIT.consume(client_address)
    email_hit = EMAIL_REQUEST_LIMIT.consume(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    db.session.merge(
        SignInCode(email=email, code_hash=_hash_code(email, code), expires_at=expires_at)
    )
    db.session.commit()
    try:
        get_external_services().mailer.send_message(
            email,
            f"{code} is your Flipstack code",
            f"Your Flipstack sign-in code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n",
        )
    except MailDeliveryError as error:
        logger.error("mail_delivery_failed", error=str(error))
        db.session.delete(email_hit)
        db.session.commit()
        message = "We couldn't send the email. Check the address and try again."
        raise ApiError(503, "mail_unavailable", message) from error


def verify_sign_in_code(verification: CodeVerification, client_address: str) -> SessionResponse:
    email = verification.email
    # The attempt counts as a failure until the code matches. FAILURE_LIMIT's lock also serialises
    # attempts for this email, which makes the code single-use.
    failure_hits = [ADDRESS_FAILURE_LIMIT.consume(client_address), FAILURE_LIMIT.consume(email)]
    stored_code = db.session.get(SignInCode, email)
    code_hash = _hash_code(email, "".join(verification.code.split()))
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or not hmac.compare_digest(stored_code.code_hash, code_hash)
    ):
        db.session.commit()
        message = "That code is wrong or has expired."
        raise ApiError(400, "invalid_code", message, {"code": message})
    db.session.delete_all([*failure_hits, stored_code])
    user = get_or_create_user(email, verification.time_zone)
    response = SessionResponse(token=create_session_token(user), user_id=user.id)
    db.session.commit()
    return response


def get_or_create_user(email: str, time_zone: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, time_zone=time_zone if time_zone in TIME_ZONE_NAMES else "UTC")
        db.session.add(user)
        db.session.flush()
    return user
