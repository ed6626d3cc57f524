"""Builds what goes live from a card, and what a revision changes. No I/O."""

from dataclasses import dataclass, replace
from uuid import uuid4

from pydantic import TypeAdapter

from flipstack.cards.drafts import choose_shipping_method, find_envelope_refusal
from flipstack.cards.models import Card
from flipstack.connections.context import SellerContext
from flipstack.listing_options import ListingFormat, ShippingMethod
from flipstack.listings.models import Listing
from flipstack.listings.schemas import ListingEdit
from flipstack.marketplace import Auction, CardDetails, FixedPrice, Grading, ListingContent


@dataclass(frozen=True)
class Revision:
    content: ListingContent
    shipping_charge_cents: int


REVISION_ADAPTER = TypeAdapter(Revision)


def build_listing(card: Card, context: SellerContext) -> Listing:
    """Take a snapshot of a card that has no blockers, under a new SKU."""
    return Listing(
        id=uuid4(),
        user_id=card.user_id,
        card_id=card.id,
        card_version=card.version,
        account_id=context.account_id,
        content=ListingContent(
            sku=uuid4().hex,
            title=card.title,
            card=_build_card_details(card),
            image_urls=(),
            pricing=_build_pricing(card),
            terms=context.build_terms(card.shipping_method, card.format),
        ),
        shipping_charge_cents=context.get_shipping_charge_cents(card.shipping_method),
        promote_rate=card.promote_rate if card.promote else None,
    )


def _build_card_details(card: Card) -> CardDetails:
    if card.sport is None:
        raise ValueError(f"card {card.id} has no sport")
    grading = None
    if card.grading_company is not None and card.grade_value is not None:
        grading = Grading(card.grading_company, card.grade_value, card.cert_number or None)
    return CardDetails(
        sport=card.sport,
        player=card.player,
        set_name=card.set_name,
        year=card.year,
        parallel=card.parallel or None,
        card_number=card.card_number or None,
        team=card.team or None,
        is_rookie=card.is_rookie,
        print_run=card.print_run,
        condition=card.condition,
        grading=grading,
    )


def _build_pricing(card: Card) -> FixedPrice | Auction:
    if card.price_cents is None:
        raise ValueError(f"card {card.id} has no price_cents")
    if card.format is ListingFormat.AUCTION:
        return Auction(card.price_cents, card.auction_days)
    return FixedPrice(card.price_cents, card.best_offer, card.auto_decline_cents)


def choose_revised_shipping_method(
    card: Card, price_cents: int, envelope_threshold_cents: int
) -> ShippingMethod:
    """Apply the shipping rule to a new price. The seller's override stays while it is allowed."""
    repriced_card = Card(
        price_cents=price_cents,
        format=card.format,
        median_cents=card.median_cents,
        grading_company=card.grading_company,
    )
    if find_envelope_refusal(repriced_card):
        return ShippingMethod.GROUND
    if card.is_shipping_custom or price_cents == card.price_cents:
        return card.shipping_method
    return choose_shipping_method(repriced_card, envelope_threshold_cents)


def build_revision(
    listing: Listing,
    card: Card,
    edit: ListingEdit,
    context: SellerContext,
    envelope_threshold_cents: int,
) -> Revision:
    """Change the title and price. The terms stay as confirmed unless the shipping method moves."""
    content = listing.content
    price_cents = edit.price_cents or listing.price_cents
    pricing = replace(content.pricing, price_cents=price_cents)
    if isinstance(pricing, FixedPrice) and (pricing.auto_decline_cents or 0) >= price_cents:
        pricing = replace(pricing, auto_decline_cents=None)
    content = replace(content, title=edit.title or content.title, pricing=pricing)

    method = choose_revised_shipping_method(card, price_cents, envelope_threshold_cents)
    if method is listing.shipping_method or not context.can_ship(method):
        return Revision(content, listing.shipping_charge_cents)
    shipping_terms = context.build_terms(method, listing.format)
    terms = replace(
        content.terms,
        shipping_service=shipping_terms.shipping_service,
        charges=shipping_terms.charges,
        fulfillment_policy_id=shipping_terms.fulfillment_policy_id,
    )
    return Revision(replace(content, terms=terms), context.get_shipping_charge_cents(method))
