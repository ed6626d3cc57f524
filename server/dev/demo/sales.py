"""The demo account's sales: orders placed on the fake eBay, backdated, and then synced."""

import random
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import cast

from sqlalchemy import delete

from dev.demo.cards import add_batch, add_sample_card, load_sample_cards
from dev.ebay import get_fake_ebay
from flipstack.accounts.models import User
from flipstack.cards.attributes import CompsStatus
from flipstack.cards.drafts import refresh_draft
from flipstack.cards.image_storage import get_image_path
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.connections.context import SellerContext, get_seller_context
from flipstack.database import db, get_utc_now
from flipstack.ebay.marketplace import EbayMarketplace
from flipstack.ebay.payloads import build_inventory_item, build_offer, get_offer_format
from flipstack.listing_options import ShippingMethod
from flipstack.listings.card_updates import copy_listing_to_card
from flipstack.listings.content import build_listing
from flipstack.listings.models import Listing
from flipstack.listings.states import ListingState
from flipstack.sales.models import SyncCursor
from flipstack.sales.sync import sync_sales

# An own sale counts as a comp. The demo keeps one card without comps, and one with round medians.
UNSOLD_SAMPLE_IDS = {"derek-sato", "andre-whitlock"}

POSTAGE_CENTS = {ShippingMethod.ENVELOPE: 82, ShippingMethod.GROUND: 693}
LISTING_DURATION = timedelta(days=6)
EARLIER_ORDER_COUNT = 24


@dataclass(frozen=True)
class DemoOrder:
    age: timedelta
    card_count: int = 1
    is_promoted: bool = False
    is_shipped: bool = True
    is_refunded: bool = False


# Orders are closer together the more recent they are, and reach back about a year.
DEMO_ORDERS = [
    DemoOrder(timedelta(minutes=20), card_count=2, is_shipped=False),
    DemoOrder(timedelta(hours=3), is_promoted=True, is_shipped=False),
    DemoOrder(timedelta(days=1, hours=2), is_promoted=True),
    DemoOrder(timedelta(days=2, hours=5)),
    DemoOrder(timedelta(days=4), is_refunded=True),
    *(
        DemoOrder(timedelta(days=6 + index * 5 + index**2 * 0.43), is_promoted=index % 3 == 0)
        for index in range(EARLIER_ORDER_COUNT)
    ),
]


def _upload_photo(context: SellerContext, card: Card) -> str:
    jpeg = get_image_path(str(card.front_image_key)).read_bytes()
    return context.marketplace.upload_image(context.credentials, jpeg)


def _create_sold_listing(
    card: Card, image_url: str, context: SellerContext, order: DemoOrder
) -> Listing:
    """Put the adapter's payloads straight into the fake eBay, which saves four calls a card."""
    listing = build_listing(card, context)
    content = listing.content = replace(listing.content, image_urls=(image_url,))
    offer = {"sku": content.sku, "format": get_offer_format(content), **build_offer(content)}
    listing_id = get_fake_ebay().add_listing(
        context.account_id, build_inventory_item(content), offer
    )
    if listing.promote_rate is not None:
        context.marketplace.promote_listing(context.credentials, listing_id, listing.promote_rate)
        listing.is_promoted = True
    listing.state = ListingState.SOLD
    listing.marketplace_listing_id = listing_id
    listing.url = f"{cast(EbayMarketplace, context.marketplace).client.hosts.web}/itm/{listing_id}"
    listing.ended_at = get_utc_now() - order.age
    listing.created_at = listing.listed_at = listing.sent_at = listing.ended_at - LISTING_DURATION
    db.session.add(listing)
    copy_listing_to_card(listing, card, CardStatus.SOLD)
    card.status_changed_at = listing.ended_at
    return listing


def _place_order(order: DemoOrder, listings: list[Listing]) -> None:
    simulator = get_fake_ebay().orders
    listing_ids = [str(listing.marketplace_listing_id) for listing in listings]
    order_id = simulator.buy(*listing_ids, tax_percent="7").order_id
    if order.is_shipped:
        simulator.charge_ad_fees(order_id)
        simulator.buy_label(order_id, POSTAGE_CENTS[listings[0].shipping_method])
    if order.is_refunded:
        simulator.refund(order_id)
    simulator.backdate(order_id, order.age)


def add_demo_sales(user: User) -> None:
    context = get_seller_context(user.id)
    batch = add_batch(user, "Binder 1")
    samples = [sample for sample in load_sample_cards() if sample.id not in UNSOLD_SAMPLE_IDS]
    generator = random.Random(1)
    image_urls: dict[str, str] = {}
    scan_index = 0
    for order in DEMO_ORDERS:
        listings = []
        for _ in range(order.card_count):
            sample = samples[scan_index * 3 % len(samples)]
            card = add_sample_card(user, batch, scan_index, sample, CardStatus.READY)
            card.price_cents = round(sample.typical_price_cents * generator.uniform(0.85, 1.15))
            card.promote = order.is_promoted
            card.pricing_due_at, card.comps_status = None, CompsStatus.AVAILABLE
            refresh_draft(card, user)
            if sample.id not in image_urls:
                image_urls[sample.id] = _upload_photo(context, card)
            listings.append(_create_sold_listing(card, image_urls[sample.id], context, order))
            scan_index += 1
        _place_order(order, listings)
    # If the worker has synced this account already, its cursor is past the backdated orders.
    db.session.execute(delete(SyncCursor).where(SyncCursor.user_id == user.id))
    db.session.commit()
    sync_sales(user.id)
