"""What the seller sees before confirming a publish."""

import hashlib
from collections import Counter
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from flipstack.accounts.models import User
from flipstack.cards.models import Card
from flipstack.cards.schemas import CardResponse
from flipstack.connections.context import SellerContext, get_seller_context
from flipstack.connections.errors import ConnectionNotReadyError
from flipstack.connections.schemas import ConnectionResponse
from flipstack.connections.service import describe_connection
from flipstack.connections.states import PolicySlot
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.listings.blockers import Allowance, find_account_blocker, find_blockers
from flipstack.listings.queries import load_cards, load_current_listings
from flipstack.listings.schemas import (
    PublishBlocker,
    PublishPreview,
    PublishPreviewItem,
    ShippingSummary,
)
from flipstack.listings.selling_limits import calculate_allowance, refresh_selling_limit
from flipstack.marketplace import ReauthRequiredError, UnavailableError
from flipstack.pricing.net import estimate_card_net

# The app requests a preview after every fix, and all sellers share the quota of account calls.
SELLING_LIMIT_MAX_AGE = timedelta(minutes=2)


def preview_publish(user: User, card_ids: Sequence[UUID]) -> PublishPreview:
    context = _find_seller_context(user.id)
    connection = describe_connection(user.id)
    cards = load_cards(user.id, card_ids)
    allowance = calculate_allowance(user.id, context.account_id) if context else Allowance()
    blockers = find_blockers(cards, load_current_listings(cards), context, allowance)
    items = [_describe_card(card, user, context, blockers[card.id]) for card in cards]
    publishable = [item for item in items if not item.blockers]
    return PublishPreview(
        connection=connection,
        account_blocker=find_account_blocker(connection),
        terms_version=compute_terms_version(context) if context else "",
        publishable_count=len(publishable),
        blocked_count=len(items) - len(publishable),
        promoted_count=sum(item.card.promote for item in publishable),
        auction_count=sum(item.card.format is ListingFormat.AUCTION for item in publishable),
        asking_value_cents=sum(item.card.price_cents or 0 for item in publishable),
        shipping_charge_cents=sum(item.shipping_charge_cents or 0 for item in publishable),
        estimated_fee_cents=sum(item.estimated_fee_cents or 0 for item in publishable),
        estimated_postage_cents=sum(item.estimated_postage_cents or 0 for item in publishable),
        estimated_net_cents=sum(item.estimated_net_cents or 0 for item in publishable),
        shipping=_summarize_shipping(publishable, connection),
        items=items,
    )


def compute_terms_version(context: SellerContext) -> str:
    """Hash everything that goes live and does not come from the card."""
    terms = [
        (context.build_terms(method, listing_format), context.get_shipping_charge_cents(method))
        for method in ShippingMethod
        for listing_format in ListingFormat
        if context.can_ship(method)
    ]
    return hashlib.sha256(repr((context.account_id, terms)).encode()).hexdigest()


def _find_seller_context(user_id: UUID) -> SellerContext | None:
    """Return None when the connection's state explains why the seller cannot publish."""
    try:
        context = get_seller_context(user_id)
        refresh_selling_limit(user_id, context, SELLING_LIMIT_MAX_AGE)
    except (ConnectionNotReadyError, ReauthRequiredError, UnavailableError):
        if describe_connection(user_id).can_publish:
            raise
        return None
    return context


def _describe_card(
    card: Card, user: User, context: SellerContext | None, blockers: list[PublishBlocker]
) -> PublishPreviewItem:
    estimate = None
    if card.price_cents is not None:
        charge_cents = None
        if context and context.can_ship(card.shipping_method):
            charge_cents = context.get_shipping_charge_cents(card.shipping_method)
        estimate = estimate_card_net(card, user, charge_cents)
    return PublishPreviewItem(
        card=CardResponse.model_validate(card),
        shipping_charge_cents=estimate.shipping_charge_cents if estimate else None,
        estimated_fee_cents=estimate.fee_cents + estimate.promo_fee_cents if estimate else None,
        estimated_postage_cents=estimate.postage_cents if estimate else None,
        estimated_net_cents=estimate.net_cents if estimate else None,
        blockers=blockers,
    )


def _summarize_shipping(
    items: Sequence[PublishPreviewItem], connection: ConnectionResponse
) -> list[ShippingSummary]:
    counts = Counter(item.card.shipping_method for item in items)
    policies = {policy.slot: policy for policy in connection.policies}
    return [
        ShippingSummary(
            method=method, card_count=counts[method], policy=policies.get(PolicySlot(method))
        )
        for method in ShippingMethod
        if counts[method]
    ]
