"""Applies a write once, however often and however late its request arrives.

A request that timed out on the phone can still arrive after the phone's later writes, and would
then overwrite them.
"""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from flipstack.accounts.models import User
from flipstack.cards.models import IdempotencyKey
from flipstack.database import db, get_utc_now

KEY_LIFETIME = timedelta(days=1)


def claim_idempotency_key(user: User, key: str) -> bool:
    """Store a non-empty `key` in the current transaction. Return False if a write has used it.

    Call this before locking a card or batch. It locks the user, which account deletion locks first.
    """
    if not key:
        return True
    statement = insert(IdempotencyKey).values(
        user_id=user.id, key=key, expires_at=get_utc_now() + KEY_LIFETIME
    )
    claimed_key = db.session.scalar(
        statement.on_conflict_do_nothing().returning(IdempotencyKey.key)
    )
    return claimed_key is not None


def delete_expired_idempotency_keys() -> bool:
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.expires_at <= get_utc_now()))
    db.session.commit()
    return False
