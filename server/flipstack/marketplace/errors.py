"""The ways in which a marketplace call fails."""

from enum import StrEnum


class MarketplaceError(Exception):
    """Base class. `message` is written for the seller and says what to do next."""

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class ReauthRequiredError(MarketplaceError):
    """The seller's grant is revoked, expired or too narrow. Only new consent helps."""

    def __init__(self, message: str = "Reconnect your eBay account to continue.") -> None:
        super().__init__(message)


class UnavailableError(MarketplaceError):
    """A transient failure that outlasted the adapter's retries.

    The outcome is unknown: a write may have been applied. Repeat the same call later.
    """

    def __init__(
        self, message: str = "eBay isn’t responding right now. Try again in a few minutes."
    ) -> None:
        super().__init__(message)


class RateLimitedError(UnavailableError):
    """A call quota is exhausted. Repeat the call after a longer delay."""

    def __init__(self) -> None:
        super().__init__("eBay is limiting requests right now. Try again in a few minutes.")


class RefusalReason(StrEnum):
    """Why a request was refused, for callers that offer a specific remedy."""

    AUTHORIZATION_CODE = "authorization_code"
    ACCOUNT_INCOMPLETE = "account_incomplete"
    OPT_IN_PENDING = "opt_in_pending"
    SELLING_LIMIT = "selling_limit"
    POLICY = "policy"
    ENVELOPE_INELIGIBLE = "envelope_ineligible"
    IMAGE = "image"
    REVISION_BLOCKED = "revision_blocked"
    PROMOTION = "promotion"
    OTHER = "other"


class RefusedError(MarketplaceError):
    """A definite refusal. Repeating the same request gives the same result."""

    def __init__(self, message: str, reason: RefusalReason = RefusalReason.OTHER) -> None:
        super().__init__(message)
        self.reason = reason


class InvalidSignatureError(Exception):
    """A notification's signature is missing, malformed or does not match its body."""
