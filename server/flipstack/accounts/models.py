from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flipstack.database import Base, get_utc_now
from flipstack.listing_options import ListingFormat


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    postal_code: Mapped[str | None]

    envelope_threshold_cents: Mapped[int] = mapped_column(default=2000)
    envelope_charge_cents: Mapped[int] = mapped_column(default=125)
    ground_charge_cents: Mapped[int] = mapped_column(default=499)
    additional_card_charge_cents: Mapped[int] = mapped_column(default=0)
    handling_days: Mapped[int] = mapped_column(default=2)
    default_format: Mapped[ListingFormat] = mapped_column(default=ListingFormat.FIXED)
    default_promote_rate: Mapped[float] = mapped_column(default=4.0)
    grading_fee_cents: Mapped[int] = mapped_column(default=2500)
    grading_shipping_cents: Mapped[int] = mapped_column(default=500)

    marketplace_connected: Mapped[bool] = mapped_column(default=False)
    envelope_policy_id: Mapped[str | None]
    ground_policy_id: Mapped[str | None]
    payment_policy_id: Mapped[str | None]
    return_policy_id: Mapped[str | None]


class SignInCode(Base):
    """The newest code sent to an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
