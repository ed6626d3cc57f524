"""The reasons that stop a card from being published. No I/O."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from flipstack.cards.drafts import find_envelope_refusal
from flipstack.cards.editing import find_readiness_errors
from flipstack.cards.models import Card
from flipstack.cards.states import UNREVIEWED_STATUSES, CardStatus
from flipstack.connections.context import ENVELOPE_REFUSED_MESSAGE, SellerContext
from flipstack.connections.schemas import ConnectionResponse
from flipstack.connections.states import ConnectionState
from flipstack.listing_options import ShippingMethod
from flipstack.listings.models import Listing
from flipstack.listings.schemas import BlockerCode, PublishBlocker
from flipstack.listings.states import ListingState

MESSAGES = {
    BlockerCode.NOT_READY: "Review and save this card first.",
    BlockerCode.AWAITING_PAYMENT: "This auction was won, so the card can’t be listed again.",
    BlockerCode.UNCONFIRMED: (
        "This card may already be live. Flipstack is checking with the eBay account it was sent "
        "to, so reconnect that account if it isn’t connected."
    ),
    BlockerCode.MISSING_SPORT: "eBay needs this card’s sport.",
    BlockerCode.MISSING_PHOTO: "This card needs photos of its front and back.",
    BlockerCode.ENVELOPE_POLICY_REFUSED: ENVELOPE_REFUSED_MESSAGE,
    BlockerCode.SELLING_LIMIT: (
        "This card would go over your monthly eBay selling limit. "
        "Leave it out, or ask eBay for a higher limit in Seller Hub."
    ),
}
PUBLISHED_MESSAGES = {
    CardStatus.PUBLISHING: "This card is already being published.",
    CardStatus.LISTED: "This card is already listed.",
    CardStatus.SOLD: "This card has sold.",
}
CODES_BY_LISTING_STATE = {
    ListingState.WON: BlockerCode.AWAITING_PAYMENT,
    ListingState.UNCONFIRMED: BlockerCode.UNCONFIRMED,
}
CODES_BY_CONNECTION_STATE = {
    ConnectionState.NOT_CONFIGURED: BlockerCode.PUBLISHING_NOT_SET_UP,
    ConnectionState.DISCONNECTED: BlockerCode.NOT_CONNECTED,
    ConnectionState.NEEDS_RECONNECT: BlockerCode.REAUTH,
}


@dataclass(frozen=True)
class Allowance:
    """What remains of a monthly selling limit. None is unlimited."""

    quantity: int | None = None
    amount_cents: int | None = None

    def covers(self, quantity: int, amount_cents: int) -> bool:
        has_quantity = self.quantity is None or quantity <= self.quantity
        return has_quantity and (self.amount_cents is None or amount_cents <= self.amount_cents)


def find_account_blocker(connection: ConnectionResponse) -> PublishBlocker | None:
    if connection.can_publish:
        return None
    code = CODES_BY_CONNECTION_STATE.get(connection.state, BlockerCode.CONNECTION_NOT_READY)
    return PublishBlocker(code=code, message=connection.message)


def find_blockers(
    cards: Sequence[Card],
    listings: Mapping[UUID, Listing],
    context: SellerContext | None,
    allowance: Allowance,
) -> dict[UUID, list[PublishBlocker]]:
    """Map each card's id to its blockers. Earlier cards use the allowance first."""
    blockers_by_card_id = {}
    quantity = amount_cents = 0
    for card in cards:
        status_blocker = find_status_blocker(card, listings.get(card.id))
        blockers = [status_blocker] if status_blocker else _find_content_blockers(card, context)
        if not blockers:
            price_cents = card.price_cents or 0
            if allowance.covers(quantity + 1, amount_cents + price_cents):
                quantity, amount_cents = quantity + 1, amount_cents + price_cents
            else:
                blockers = [_create_blocker(BlockerCode.SELLING_LIMIT)]
        blockers_by_card_id[card.id] = blockers
    return blockers_by_card_id


def find_status_blocker(card: Card, listing: Listing | None) -> PublishBlocker | None:
    """Return None for a ready, failed or ended card whose last listing cannot be bought."""
    if card.status in UNREVIEWED_STATUSES:
        return _create_blocker(BlockerCode.NOT_READY)
    if message := PUBLISHED_MESSAGES.get(card.status):
        return PublishBlocker(code=BlockerCode.ALREADY_PUBLISHED, message=message)
    if listing and (code := CODES_BY_LISTING_STATE.get(listing.state)):
        return _create_blocker(code)
    return None


def _find_content_blockers(card: Card, context: SellerContext | None) -> list[PublishBlocker]:
    blockers = []
    if errors := find_readiness_errors(card):
        message = " ".join(errors.values())
        blockers.append(PublishBlocker(code=BlockerCode.NOT_READY, message=message))
    if card.sport is None:
        blockers.append(_create_blocker(BlockerCode.MISSING_SPORT))
    if not (card.front_image_key and card.back_image_key):
        blockers.append(_create_blocker(BlockerCode.MISSING_PHOTO))
    if card.shipping_method is ShippingMethod.ENVELOPE:
        if refusal := find_envelope_refusal(card):
            blockers.append(PublishBlocker(code=BlockerCode.ENVELOPE_CAP, message=refusal))
        elif context and not context.can_ship(ShippingMethod.ENVELOPE):
            blockers.append(_create_blocker(BlockerCode.ENVELOPE_POLICY_REFUSED))
    return blockers


def _create_blocker(code: BlockerCode) -> PublishBlocker:
    return PublishBlocker(code=code, message=MESSAGES[code])
