"""The card state machine."""

from enum import StrEnum


class CardStatus(StrEnum):
    SCANNING = "scanning"
    IDENTIFIED = "identified"
    NEEDS_REVIEW = "needs_review"
    READY = "ready"
    PUBLISHING = "publishing"
    LISTED = "listed"
    FAILED = "failed"
    SOLD = "sold"
    ENDED = "ended"


class InventoryTab(StrEnum):
    DRAFT = "draft"
    READY = "ready"
    LISTED = "listed"
    SOLD = "sold"
    ENDED = "ended"


# An identification below this confidence needs review.
MIN_CONFIDENCE = 0.6

NEXT_STATUSES: dict[CardStatus, set[CardStatus]] = {
    CardStatus.SCANNING: {CardStatus.IDENTIFIED, CardStatus.NEEDS_REVIEW, CardStatus.READY},
    CardStatus.IDENTIFIED: {CardStatus.SCANNING, CardStatus.READY},
    CardStatus.NEEDS_REVIEW: {CardStatus.SCANNING, CardStatus.READY},
    # A publish attempt can prove to be live, and an order for an earlier listing can arrive,
    # after the card has moved on.
    CardStatus.READY: {CardStatus.PUBLISHING, CardStatus.LISTED, CardStatus.SOLD},
    CardStatus.FAILED: {CardStatus.READY, CardStatus.LISTED, CardStatus.SOLD},
    CardStatus.PUBLISHING: {CardStatus.LISTED, CardStatus.FAILED, CardStatus.SOLD},
    CardStatus.LISTED: {CardStatus.SOLD, CardStatus.ENDED},
    # A won auction ends before its order exists.
    CardStatus.ENDED: {CardStatus.SOLD, CardStatus.READY, CardStatus.LISTED},
    # A cancelled order leaves the card with the seller.
    CardStatus.SOLD: {CardStatus.ENDED},
}

TAB_BY_STATUS: dict[CardStatus, InventoryTab] = {
    CardStatus.SCANNING: InventoryTab.DRAFT,
    CardStatus.IDENTIFIED: InventoryTab.DRAFT,
    CardStatus.NEEDS_REVIEW: InventoryTab.DRAFT,
    CardStatus.READY: InventoryTab.READY,
    CardStatus.FAILED: InventoryTab.READY,
    CardStatus.PUBLISHING: InventoryTab.READY,
    CardStatus.LISTED: InventoryTab.LISTED,
    CardStatus.SOLD: InventoryTab.SOLD,
    CardStatus.ENDED: InventoryTab.ENDED,
}

UNREVIEWED_STATUSES = frozenset(
    {CardStatus.SCANNING, CardStatus.IDENTIFIED, CardStatus.NEEDS_REVIEW}
)
EDITABLE_STATUSES = UNREVIEWED_STATUSES | {CardStatus.READY, CardStatus.FAILED}


class InvalidTransitionError(Exception):
    pass


def validate_transition(status: CardStatus, next_status: CardStatus) -> None:
    if next_status not in NEXT_STATUSES[status]:
        raise InvalidTransitionError(f"status cannot change from {status} to {next_status}")
