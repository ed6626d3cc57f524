"""Sliding-window rate limits, counted in rows so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, Index, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from flipstack.database import Base, acquire_transaction_lock, db, get_utc_now
from flipstack.errors import ApiError
from flipstack.signing import compute_signature


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "subject_hash", "limit_name", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    subject_hash: Mapped[str]
    limit_name: Mapped[str]
    expires_at: Mapped[datetime]


def _hash_subject(subject: str) -> str:
    return compute_signature("rate-limit", subject)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def consume(self, subject: str) -> RateLimitHit:
        """Count one hit for `subject` in the current transaction, or raise 429 at the limit."""
        subject_hash = _hash_subject(subject)
        acquire_transaction_lock(f"{self.name}:{subject_hash}")
        now = get_utc_now()
        hit_count, earliest_expiry = db.session.execute(
            select(func.count(), func.min(RateLimitHit.expires_at)).where(
                RateLimitHit.subject_hash == subject_hash,
                RateLimitHit.limit_name == self.name,
                RateLimitHit.expires_at > now,
            )
        ).one()
        if hit_count >= self.max_count:
            delay_seconds = math.ceil((earliest_expiry - now).total_seconds())
            raise ApiError(429, "rate_limited", "Try again later", None, delay_seconds)
        hit = RateLimitHit(
            subject_hash=subject_hash, limit_name=self.name, expires_at=now + self.window
        )
        db.session.add(hit)
        db.session.flush()
        return hit


def delete_subject_hits(subject: str) -> None:
    db.session.execute(
        delete(RateLimitHit).where(RateLimitHit.subject_hash == _hash_subject(subject))
    )


def delete_expired_hits() -> None:
    db.session.execute(delete(RateLimitHit).where(RateLimitHit.expires_at <= get_utc_now()))
