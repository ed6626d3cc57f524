"""What a listing says, and the state that it is in."""

from dataclasses import dataclass
from enum import StrEnum

from flipstack.listing_options import ShippingMethod


@dataclass(frozen=True, slots=True)
class Grading:
    """`company` is an abbreviation such as "PSA"; `grade` is 1 to 10 in steps of 0.5."""

    company: str
    grade: float
    cert_number: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class CardDetails:
    """The source of a listing's item specifics, condition and description.

    `sport` is a display name ("Baseball") or its snake_case form. `condition` is "mint",
    "near_mint", "excellent", "very_good" or "poor", and is required unless `grading` is set.
    """

    sport: str
    player: str
    set_name: str
    year: int | None = None
    parallel: str | None = None
    card_number: str | None = None
    team: str | None = None
    is_rookie: bool = False
    print_run: int | None = None
    condition: str | None = None
    grading: Grading | None = None


@dataclass(frozen=True, slots=True)
class FixedPrice:
    """With `accepts_offers`, offers below `auto_decline_cents` (< `price_cents`) are declined."""

    price_cents: int
    accepts_offers: bool = False
    auto_decline_cents: int | None = None


@dataclass(frozen=True, slots=True)
class Auction:
    """`price_cents` is the starting bid."""

    price_cents: int
    duration_days: int


@dataclass(frozen=True, slots=True)
class ShippingCharges:
    """What the buyer pays for the first card, and for each further card in the order."""

    first_card_cents: int
    additional_card_cents: int


@dataclass(frozen=True, slots=True, kw_only=True)
class ListingTerms:
    """The policies and ship-from location of one listing.

    `charges` overrides the fulfillment policy's charges for this listing alone. None keeps the
    policy's own.
    """

    shipping_service: ShippingMethod
    charges: ShippingCharges | None
    fulfillment_policy_id: str
    payment_policy_id: str
    return_policy_id: str
    location_key: str


@dataclass(frozen=True, slots=True, kw_only=True)
class ListingContent:
    """Everything that goes live.

    `sku` is alphanumeric (a UUID's hex) and is the idempotency key: a retry keeps it, and a relist
    takes a new one. `image_urls` come from `Marketplace.upload_image`, front first.
    """

    sku: str
    title: str
    card: CardDetails
    image_urls: tuple[str, ...]
    pricing: FixedPrice | Auction
    terms: ListingTerms


class ListingStatus(StrEnum):
    ACTIVE = "active"
    # Bought, or an auction with a winner. The order appears only after checkout.
    SOLD = "sold"
    # Expired, or ended by the seller.
    ENDED = "ended"
    # Ended by the marketplace, usually for a policy violation.
    REMOVED = "removed"


@dataclass(frozen=True, slots=True, kw_only=True)
class RemoteListing:
    """A listing as the marketplace reports it."""

    offer_id: str
    listing_id: str
    url: str
    status: ListingStatus
    # Hidden from buyers until the seller resolves a policy violation.
    is_on_hold: bool = False
