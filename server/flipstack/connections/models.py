from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from flipstack.accounts.models import User
from flipstack.connections.states import ConnectionState, PolicySlot
from flipstack.database import Base, get_utc_now
from flipstack.marketplace import Policy

_POLICIES_ADAPTER = TypeAdapter(dict[PolicySlot, Policy])


class MarketplaceConnection(Base):
    """A user's marketplace account. The row stays, without tokens, when its grant is revoked."""

    __tablename__ = "marketplace_connections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[str] = mapped_column(index=True)
    username: Mapped[str]
    connected_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    encrypted_refresh_token: Mapped[str | None]
    encrypted_access_token: Mapped[str | None]
    access_token_expires_at: Mapped[datetime]

    # The seller's own policy ids, by slot. A slot without one uses the app's policy.
    chosen_policy_ids: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)

    # The result of the latest setup, and the settings that it applied.
    setup_state: Mapped[ConnectionState] = mapped_column(default=ConnectionState.SETTING_UP)
    setup_error: Mapped[str | None]
    setup_finished_at: Mapped[datetime | None]
    applied_postal_code: Mapped[str | None]
    applied_handling_days: Mapped[int | None]
    location_key: Mapped[str | None]
    policies_json: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    auction_payment_policy_id: Mapped[str | None]
    # When the job next runs the setup; also its lease.
    setup_due_at: Mapped[datetime | None] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def get_policies(self) -> dict[PolicySlot, Policy]:
        return _POLICIES_ADAPTER.validate_python(self.policies_json)

    def set_policies(self, policies: dict[PolicySlot, Policy]) -> None:
        self.policies_json = _POLICIES_ADAPTER.dump_python(policies, mode="json")
        set_user_policy_ids(self.user, policies)

    def has_unapplied_settings(self) -> bool:
        applied_settings = (self.applied_postal_code, self.applied_handling_days)
        return applied_settings != (self.user.postal_code, self.user.handling_days)

    def get_state(self) -> ConnectionState:
        if self.encrypted_refresh_token is None:
            return ConnectionState.NEEDS_RECONNECT
        if self.setup_state is ConnectionState.REGISTRATION_INCOMPLETE:
            return self.setup_state
        if not self.user.postal_code:
            return ConnectionState.NEEDS_POSTAL_CODE
        if self.setup_state is ConnectionState.OPT_IN_PENDING:
            return self.setup_state
        if self.has_unapplied_settings():
            return ConnectionState.SETTING_UP
        # A threshold of 0 means that the seller chose ground for every card.
        needs_envelope = self.user.envelope_threshold_cents > 0
        lacks_envelope = needs_envelope and PolicySlot.ENVELOPE not in self.policies_json
        if self.setup_state is ConnectionState.READY and lacks_envelope:
            return ConnectionState.ENVELOPE_REFUSED
        return self.setup_state


class AuthorizationRequest(Base):
    """An OAuth `state` that its user can redeem once."""

    __tablename__ = "authorization_requests"

    state_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


def set_user_policy_ids(user: User, policies: dict[PolicySlot, Policy]) -> None:
    policy_ids = {slot: policy.policy_id for slot, policy in policies.items()}
    user.envelope_policy_id = policy_ids.get(PolicySlot.ENVELOPE)
    user.ground_policy_id = policy_ids.get(PolicySlot.GROUND)
    user.payment_policy_id = policy_ids.get(PolicySlot.PAYMENT)
    user.return_policy_id = policy_ids.get(PolicySlot.RETURN)
