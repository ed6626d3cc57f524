"""The fake eBay's Python interface, for tests, benchmarks and demo data."""

from datetime import datetime
from pathlib import Path
from typing import Any

import httpx

from dev.fake_ebay.api.notifications import create_deletion_notification
from dev.fake_ebay.api.oauth import DEFAULT_USERNAME
from dev.fake_ebay.app import Call, FakeEbayApp
from dev.fake_ebay.order_simulator import OrderSimulator
from dev.fake_ebay.shipping import ShippingTerms, get_shipping_terms
from dev.fake_ebay.state import (
    FIRST_LISTING_ID,
    FIRST_OFFER_ID,
    Keyset,
    Listing,
    Offer,
    Seller,
    get_current_time,
)
from dev.fake_ebay.store import Store
from dev.fake_ebay.transport import ExchangeObserver, InProcessTransport
from dev.fake_ebay.wire import Json, format_amount, format_time


class FakeEbay:
    """One imitation of eBay. Serve `app` on a port, or give `create_transport()` to httpx.

    `faults` injects failures and latency, and `orders` buys, ships and refunds listings.
    With state_directory, sellers, listings, orders and images survive a restart.
    """

    def __init__(self, keyset: Keyset | None = None, state_directory: Path | None = None) -> None:
        self.keyset = keyset or Keyset()
        self.store = Store(state_directory)
        self.state = self.store.state
        self.app = FakeEbayApp(self.keyset, self.store)
        self.faults = self.app.faults
        self.orders = OrderSimulator(self.store)

    def create_transport(
        self, observe_exchange: ExchangeObserver | None = None
    ) -> InProcessTransport:
        return InProcessTransport(self.app, observe_exchange)

    def get_calls(self, operation: str | None = None) -> list[Call]:
        """Return the API calls received so far, oldest first."""
        if operation is not None and operation not in self.app.operations.values():
            raise ValueError(f"operation {operation!r} does not exist")
        with self.store.lock:
            return [call for call in self.app.calls if operation in (None, call.operation)]

    def create_seller(self, username: str = DEFAULT_USERNAME, **attributes: Any) -> Seller:
        """Create a seller ahead of consent, with attributes for any fields of Seller."""
        with self.store.edit() as state:
            return state.create_seller(username, **attributes)

    def get_seller(self, username: str = DEFAULT_USERNAME) -> Seller:
        return self.state.sellers[username]

    def submit_consent(
        self, authorization_url: str, username: str = DEFAULT_USERNAME, *, agrees: bool = True
    ) -> dict[str, str]:
        """Answer the consent page. Return the callback's query: state, and code or error."""
        form = {"username": username, "decision": "agree" if agrees else "decline"}
        with httpx.Client(transport=self.create_transport()) as client:
            response = client.post(authorization_url, data=form)
        if not response.is_redirect:
            raise ValueError(f"authorization_url {authorization_url!r} was refused")
        return dict(httpx.URL(response.headers["Location"]).params)

    def revoke_tokens(self, username: str = DEFAULT_USERNAME) -> None:
        """Revoke the seller's grant: API calls answer 401, and a refresh invalid_grant."""
        with self.store.edit() as state:
            for tokens in (state.access_tokens, state.refresh_tokens):
                for value in [key for key, token in tokens.items() if token.username == username]:
                    del tokens[value]

    def expire_access_tokens(self) -> None:
        with self.store.edit() as state:
            state.access_tokens.clear()

    def create_deletion_notification(self, username: str = DEFAULT_USERNAME) -> tuple[bytes, str]:
        """Return a signed account-deletion request: its body and X-EBAY-SIGNATURE header."""
        return create_deletion_notification(self.get_seller(username))

    def add_listing(self, user_id: str, item: Json, offer: Json) -> str:
        """Add an active fixed-price listing without calls or validation, and return its id."""
        with self.store.edit() as state:
            seller = next(seller for seller in state.sellers.values() if seller.user_id == user_id)
            listing_id, offer_id = (
                state.create_id(FIRST_LISTING_ID),
                state.create_id(FIRST_OFFER_ID),
            )
            seller.items[offer["sku"]] = item
            seller.offers[offer_id] = Offer(offer_id, offer, listing_id)
            state.listings[listing_id] = Listing(
                listing_id, seller.username, item, offer, get_current_time(), None
            )
            return listing_id

    def get_listing(self, listing_id: str) -> Listing:
        with self.store.lock:
            return self.state.get_listing(listing_id)

    def get_active_listings(self) -> list[Listing]:
        with self.store.lock:
            listings = map(self.state.get_listing, self.state.listings)
            return [listing for listing in listings if listing.is_active]

    def get_shipping_terms(self, listing_id: str) -> ShippingTerms:
        with self.store.lock:
            return get_shipping_terms(self.state, self.state.listings[listing_id])

    def get_ad_rate(self, listing_id: str) -> str | None:
        with self.store.lock:
            return self.state.get_ad_rate(self.state.listings[listing_id])

    def place_bid(self, listing_id: str, bid_cents: int) -> None:
        with self.store.edit() as state:
            state.get_listing(listing_id).place_bid(bid_cents)

    def end_auction(self, listing_id: str) -> None:
        """End an auction now: won if it has a bid, otherwise unsold. No order exists yet."""
        with self.store.edit() as state:
            state.listings[listing_id].end_auction()

    def end_listing(self, listing_id: str, status: str = "ENDED") -> None:
        """End a listing outside Flipstack: "ENDED" by the seller or "EBAY_ENDED" by eBay."""
        with self.store.edit() as state:
            state.listings[listing_id].status = status

    def add_item_sale(
        self,
        title: str,
        price_cents: int,
        sold_at: datetime | None = None,
        *,
        buying_options: tuple[str, ...] = ("FIXED_PRICE",),
    ) -> None:
        """Add a sold item to Marketplace Insights."""
        with self.store.edit() as state:
            listing_id = state.create_id(220_000_000_000)
            state.item_sales.append(
                {
                    "itemId": f"v1|{listing_id}|0",
                    "title": title,
                    "lastSoldPrice": format_amount(price_cents),
                    "lastSoldDate": format_time(sold_at or get_current_time()),
                    "totalSoldQuantity": 1,
                    "buyingOptions": list(buying_options),
                    "itemWebUrl": f"https://www.ebay.com/itm/{listing_id}",
                }
            )
