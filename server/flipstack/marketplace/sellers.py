"""Authorisation, account status and business policies."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Protocol

from flipstack.listing_options import ShippingMethod

# A token is renewed this long before it expires, so that it outlasts a call and its retries.
_EXPIRY_MARGIN = timedelta(minutes=5)


@dataclass(frozen=True, slots=True)
class AccessToken:
    value: str = field(repr=False)
    expires_at: datetime

    def is_usable(self, rejected_token: str | None = None) -> bool:
        return self.value != rejected_token and datetime.now(UTC) < self.expires_at - _EXPIRY_MARGIN


@dataclass(frozen=True, slots=True)
class Grant:
    """The result of a seller's consent."""

    access_token: AccessToken
    refresh_token: str = field(repr=False)


@dataclass(frozen=True, slots=True)
class SellerIdentity:
    """`account_id` is immutable; the seller can change `username`."""

    account_id: str
    username: str


class SellerCredentials(Protocol):
    """Supplies one seller's access tokens. Implementations are thread-safe."""

    @property
    def account_id(self) -> str:
        """The seller's immutable marketplace user id."""

    def get_access_token(self) -> str:
        """Return an unexpired access token, or raise `ReauthRequiredError`."""

    def replace_access_token(self, rejected_token: str) -> str:
        """Return a token other than `rejected_token`, or raise `ReauthRequiredError`."""


@dataclass(frozen=True, slots=True)
class SellingLimit:
    """A monthly cap. The marketplace reports the cap, not how much of it is used."""

    quantity: int | None
    amount_cents: int | None


@dataclass(frozen=True, slots=True)
class SellerStatus:
    is_registration_complete: bool
    selling_limit: SellingLimit | None


class PolicyKind(StrEnum):
    FULFILLMENT = "fulfillment"
    PAYMENT = "payment"
    RETURN = "return"


@dataclass(frozen=True, slots=True)
class Policy:
    """A business policy on the seller's account. Fields of another `kind` keep their defaults."""

    policy_id: str
    kind: PolicyKind
    name: str
    # The first domestic service; None when it is neither envelope nor ground.
    shipping_service: ShippingMethod | None = None
    # True when any domestic service is the envelope, so that its eligibility rules apply.
    offers_envelope: bool = False
    # None when the charge is calculated for each buyer.
    shipping_charge_cents: int | None = None
    handling_days: int | None = None
    # Auctions cannot use a payment policy that requires immediate payment.
    requires_immediate_payment: bool = False
    accepts_returns: bool = False


@dataclass(frozen=True, slots=True)
class AccountDeletion:
    """A verified notice that a marketplace user closed their account."""

    account_id: str
