"""Everything that the fake eBay remembers, as dataclasses that serialise to JSON."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Any

from dev.fake_ebay.wire import Json, parse_cents

FIRST_OFFER_ID = 8_400_000_000
FIRST_LISTING_ID = 110_550_000_000


def get_current_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Keyset:
    """The application as registered in eBay's developer portal."""

    client_id: str = "flipstack-dev-client"
    client_secret: str = "flipstack-dev-secret"
    ru_name: str = "Flipstack-Dev-RuName"
    # The RuName's accept and decline URL.
    callback_url: str = "https://flipstack.test/marketplace/callback"


@dataclass
class Token:
    """An authorisation code, refresh token or access token."""

    scopes: list[str]
    expires_at: datetime
    # None for an application token.
    username: str | None


@dataclass
class Offer:
    offer_id: str
    body: Json
    # None until the offer is published, and again once it is withdrawn.
    listing_id: str | None = None


@dataclass
class Listing:
    """What buyers see: the inventory item and offer as last published or revised."""

    listing_id: str
    username: str
    item: Json
    offer: Json
    started_at: datetime
    ends_at: datetime | None
    status: str = "ACTIVE"
    sold_quantity: int = 0
    high_bid_cents: int | None = None
    order_id: str | None = None

    @property
    def sku(self) -> str:
        return str(self.offer["sku"])

    @property
    def title(self) -> str:
        return str(self.item["product"]["title"])

    @property
    def is_active(self) -> bool:
        return self.status == "ACTIVE"

    @property
    def is_auction(self) -> bool:
        return bool(self.offer["format"] == "AUCTION")

    @property
    def price_cents(self) -> int:
        price_field = "auctionStartPrice" if self.is_auction else "price"
        return self.high_bid_cents or parse_cents(self.offer["pricingSummary"][price_field])

    def place_bid(self, bid_cents: int) -> None:
        if not (self.is_auction and self.is_active):
            raise ValueError(f"listing {self.listing_id} is not an active auction")
        if bid_cents < self.price_cents:
            raise ValueError(f"bid_cents {bid_cents} is below the price, {self.price_cents}")
        self.high_bid_cents = bid_cents

    def restock(self) -> None:
        """A sold-out fixed-price listing returns when its item has a quantity again."""
        if self.status == "OUT_OF_STOCK":
            self.status, self.order_id = "ACTIVE", None

    def end_auction(self) -> None:
        self.status = "ENDED"
        self.sold_quantity = 0 if self.high_bid_cents is None else 1


@dataclass
class Campaign:
    campaign_id: str
    body: Json
    status: str = "RUNNING"
    # The ad rate, such as "2.0", by listing id.
    ad_rates: dict[str, str] = field(default_factory=dict)


@dataclass
class OrderLine:
    line_item_id: str
    listing_id: str
    sku: str | None
    title: str
    item_cents: int
    shipping_cents: int
    tax_cents: int = 0
    final_value_fee_cents: int = 0
    per_order_fee_cents: int = 0
    ad_rate: str | None = None
    # None until eBay bills it.
    ad_fee_cents: int | None = None
    is_auction: bool = False
    refunded_cents: int = 0

    @property
    def gross_cents(self) -> int:
        return self.item_cents + self.shipping_cents

    @property
    def unrefunded_cents(self) -> int:
        return self.gross_cents - self.refunded_cents

    @property
    def fee_basis_cents(self) -> int:
        return self.gross_cents + self.tax_cents

    @property
    def fee_cents(self) -> int:
        return self.final_value_fee_cents + self.per_order_fee_cents


@dataclass
class Refund:
    refund_id: str
    refunded_at: datetime
    # The seller's net amount, without fee credits or tax, by line item id.
    net_cents_by_line: dict[str, int]


@dataclass
class Order:
    order_id: str
    username: str
    lines: list[OrderLine]
    shipping_service_code: str
    created_at: datetime
    modified_at: datetime
    ship_by: datetime
    is_paid: bool = True
    is_fulfilled: bool = False
    is_cancelled: bool = False
    refunds: list[Refund] = field(default_factory=list)


@dataclass
class Transaction:
    transaction_id: str
    transaction_type: str
    # Positive for a credit to the seller, negative for a debit.
    signed_cents: int
    occurred_at: datetime
    order_id: str | None
    # Fields of the Finances response that depend on transaction_type.
    details: Json


@dataclass
class Seller:
    """A seller account. Tests set its fields directly to choose how eBay treats the seller."""

    username: str
    user_id: str
    is_registered: bool = True
    is_opted_in: bool = False
    # When true, an opt-in request stays pending until is_opted_in is set.
    delays_opt_in: bool = False
    has_requested_opt_in: bool = False
    refuses_envelope_policy: bool = False
    is_eligible_for_ads: bool = True
    # When true, Finances answers 215001, as it does for unsigned calls of EU and UK sellers.
    requires_signed_finances: bool = False
    selling_limit_quantity: int = 5_000
    selling_limit_cents: int = 50_000_000
    # Request bodies with their ids, by kind ("fulfillment", "payment", "return") and id.
    policies: dict[str, dict[str, Json]] = field(
        default_factory=lambda: {"fulfillment": {}, "payment": {}, "return": {}}
    )
    locations: dict[str, Json] = field(default_factory=dict)
    items: dict[str, Json] = field(default_factory=dict)
    offers: dict[str, Offer] = field(default_factory=dict)
    campaigns: dict[str, Campaign] = field(default_factory=dict)
    transactions: list[Transaction] = field(default_factory=list)


@dataclass
class State:
    sellers: dict[str, Seller] = field(default_factory=dict)
    authorization_codes: dict[str, Token] = field(default_factory=dict)
    refresh_tokens: dict[str, Token] = field(default_factory=dict)
    access_tokens: dict[str, Token] = field(default_factory=dict)
    listings: dict[str, Listing] = field(default_factory=dict)
    orders: dict[str, Order] = field(default_factory=dict)
    # Marketplace Insights records, as they appear in its response.
    item_sales: list[Json] = field(default_factory=list)
    allows_insights: bool = True
    last_id: int = 0

    def create_id(self, first_id: int) -> str:
        """Return a numeric id above first_id, which gives it the length of eBay's."""
        self.last_id += 1
        return str(first_id + self.last_id)

    def create_seller(self, username: str, **attributes: Any) -> Seller:
        if username in self.sellers:
            raise ValueError(f"username {username!r} already exists")
        seller = Seller(username, f"u{self.create_id(10**9)}", **attributes)
        self.sellers[username] = seller
        return seller

    def get_or_create_seller(self, username: str) -> Seller:
        return self.sellers.get(username) or self.create_seller(username)

    def get_listing(self, listing_id: str) -> Listing:
        """Return the listing, first ending it if it is an auction whose time is up."""
        listing = self.listings[listing_id]
        if listing.is_active and listing.ends_at and listing.ends_at <= get_current_time():
            listing.end_auction()
        return listing

    def get_active_listing(self, offer: Offer) -> Listing | None:
        if offer.listing_id is None:
            return None
        listing = self.get_listing(offer.listing_id)
        return listing if listing.is_active else None

    def get_order_transactions(self, order: Order) -> list[Transaction]:
        transactions = self.sellers[order.username].transactions
        return [entry for entry in transactions if entry.order_id == order.order_id]

    def get_ad_rate(self, listing: Listing) -> str | None:
        for campaign in self.sellers[listing.username].campaigns.values():
            if listing.listing_id in campaign.ad_rates:
                return campaign.ad_rates[listing.listing_id]
        return None
