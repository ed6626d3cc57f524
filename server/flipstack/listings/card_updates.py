"""Keeps a card's fields equal to those of its current listing."""

from flipstack.cards.models import Card
from flipstack.cards.search import build_search_text
from flipstack.cards.service import record_card_change
from flipstack.cards.states import CardStatus
from flipstack.events import publish_event
from flipstack.listings.models import Listing
from flipstack.marketplace import Auction


def copy_listing_to_card(
    listing: Listing, card: Card, status: CardStatus, notice: str | None = None
) -> None:
    """Make `listing` the card's current listing, and give the card its terms and `status`."""
    if card.status is not status:
        card.change_status(status)
    if card.title != listing.title:
        card.title, card.is_title_custom = listing.title, True
        card.search_text = build_search_text(card)
    card.format = listing.format
    card.price_cents = listing.price_cents
    card.shipping_method = listing.shipping_method
    card.promote = listing.promote_rate is not None
    card.promote_rate = listing.promote_rate or card.promote_rate
    pricing = listing.content.pricing
    if isinstance(pricing, Auction):
        card.auction_days = pricing.duration_days
        card.best_offer, card.auto_decline_cents = False, None
    else:
        card.best_offer = pricing.accepts_offers
        card.auto_decline_cents = pricing.auto_decline_cents

    card.sku = listing.sku
    card.listing_id = listing.marketplace_listing_id
    card.offer_id = listing.offer_id
    card.listing_url = listing.url
    card.listed_at = listing.listed_at
    card.listing_ends_at = listing.ends_at
    card.listing_notice = notice
    card.error_message = None
    record_card_change(card)


def return_card_to_ready(card: Card) -> None:
    """Clear what the card shows of its last listing. It keeps the SKU, which links the two."""
    if card.status is not CardStatus.READY:
        card.change_status(CardStatus.READY)
    card.listing_id = card.offer_id = card.listing_url = None
    card.listed_at = card.listing_ends_at = None
    card.listing_notice = card.error_message = None


def set_card_notice(card: Card, notice: str | None) -> None:
    """A notice is not one of the card's terms, so its version stays."""
    if card.listing_notice != notice:
        card.listing_notice = notice
        publish_event(card.user_id, "cards", [card.id])
