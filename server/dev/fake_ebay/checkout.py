"""Turns listings into an order, with its tax and fees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

from dev.fake_ebay.shipping import get_shipping_terms
from dev.fake_ebay.state import (
    Listing,
    Order,
    OrderLine,
    State,
    get_current_time,
)

FINAL_VALUE_FEE_PERCENT = Decimal("13.25")


@dataclass(frozen=True)
class OtherItem:
    """Something in the same order that the seller listed without Flipstack."""

    title: str
    item_cents: int
    shipping_cents: int = 0


def calculate_percentage(cents: int, percent: Decimal | str) -> int:
    return int((cents * Decimal(percent) / 100).to_integral_value(ROUND_HALF_UP))


def check_buyable(listings: list[Listing]) -> None:
    if len({listing.username for listing in listings}) != 1:
        raise ValueError("an order needs at least one listing, and all from one seller")
    for listing in listings:
        is_available = listing.sold_quantity == 1 if listing.is_auction else listing.is_active
        if not is_available or listing.order_id is not None:
            raise ValueError(f"listing {listing.listing_id} cannot be bought")


def create_lines(
    state: State,
    listings: list[Listing],
    other_items: Sequence[OtherItem],
    shipping_cents: int | None,
) -> list[OrderLine]:
    lines = []
    for listing in listings:
        # eBay applies the additional cost to further units of one listing, not to other listings.
        listed_shipping_cents = get_shipping_terms(state, listing).cost_cents
        lines.append(
            OrderLine(
                line_item_id=state.create_id(10**13),
                listing_id=listing.listing_id,
                sku=listing.sku,
                title=listing.title,
                item_cents=listing.price_cents,
                shipping_cents=listed_shipping_cents if shipping_cents is None else shipping_cents,
                ad_rate=state.get_ad_rate(listing),
                is_auction=listing.is_auction,
            )
        )
    return lines + [
        OrderLine(
            line_item_id=state.create_id(10**13),
            listing_id=state.create_id(330_000_000_000),
            sku=None,
            title=item.title,
            item_cents=item.item_cents,
            shipping_cents=item.shipping_cents,
        )
        for item in other_items
    ]


def calculate_tax_and_fees(lines: list[OrderLine], tax_percent: str) -> None:
    for line in lines:
        line.tax_cents = calculate_percentage(line.gross_cents, tax_percent)
        line.final_value_fee_cents = calculate_percentage(
            line.fee_basis_cents, FINAL_VALUE_FEE_PERCENT
        )
    total_cents = sum(line.fee_basis_cents for line in lines)
    lines[0].per_order_fee_cents = 30 if total_cents <= 1_000 else 40


def create_order(state: State, listings: list[Listing], lines: list[OrderLine]) -> Order:
    digits = state.create_id(121_000_000_000)
    order_id = f"{digits[:2]}-{digits[2:7]}-{digits[7:]}"
    terms = max(
        (get_shipping_terms(state, listing) for listing in listings),
        key=lambda terms: terms.cost_cents,
    )
    now = get_current_time()
    ship_by = now + timedelta(days=terms.handling_days)
    username = listings[0].username
    order = Order(order_id, username, lines, terms.service_code, now, now, ship_by)
    state.orders[order_id] = order
    for listing in listings:
        listing.order_id, listing.sold_quantity = order_id, 1
        listing.status = "ENDED" if listing.is_auction else "OUT_OF_STOCK"
        item = state.sellers[username].items[listing.sku]
        item["availability"] = {"shipToLocationAvailability": {"quantity": 0}}
    return order
