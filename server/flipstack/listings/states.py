"""The states of a listing, and of a task that changes one."""

from enum import StrEnum


class ListingState(StrEnum):
    PUBLISHING = "publishing"
    # The publish request was sent, and the marketplace could not be asked for its outcome.
    UNCONFIRMED = "unconfirmed"
    FAILED = "failed"
    ACTIVE = "active"
    # An auction with a winner, whose order appears only after checkout.
    WON = "won"
    SOLD = "sold"
    ENDED = "ended"


# The states in which a buyer may be able to buy the card.
OPEN_STATES = frozenset({ListingState.PUBLISHING, ListingState.UNCONFIRMED, ListingState.ACTIVE})
ENDABLE_STATES = OPEN_STATES - {ListingState.PUBLISHING}


class TaskAction(StrEnum):
    PUBLISH = "publish"
    REVISE = "revise"
    END = "end"
    PROMOTE = "promote"


class TaskStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class FailureCode(StrEnum):
    """Why a task failed, for an app that offers the matching remedy."""

    REAUTH = "reauth"
    UNAVAILABLE = "unavailable"
    UNCONFIRMED = "unconfirmed"
    SELLING_LIMIT = "selling_limit"
    ACCOUNT = "account"
    PHOTO = "photo"
    REFUSED = "refused"
    STOPPED = "stopped"
