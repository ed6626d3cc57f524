from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import ConfigDict, Field, computed_field

from flipstack.api import ApiModel
from flipstack.cards import field_types
from flipstack.cards.attributes import CompsStatus, Condition, GradingCompany, ImageSide, Sport
from flipstack.cards.drafts import suggest_price
from flipstack.cards.image_urls import build_image_url, build_thumbnail_url
from flipstack.cards.price_flags import suggest_new_price
from flipstack.cards.states import CardStatus, InventoryTab
from flipstack.listing_options import ListingFormat, PriceCents, PromoteRate, ShippingMethod

MAX_BATCH_CARD_COUNT = 500


class FieldReading(ApiModel):
    """How sure identification was of one field, and its other candidate values."""

    confidence: float
    alternatives: list[str] = []


class IdentificationDetails(ApiModel):
    fields: dict[str, FieldReading] = Field(
        default={}, description="Keyed by the card's JSON field name, such as `cardNumber`."
    )
    review_reason: str | None = None
    condition_reason: str | None = None


class CardResponse(ApiModel):
    model_config = ConfigDict(title="Card")

    id: UUID
    user_id: UUID
    batch_id: UUID
    scan_index: int
    version: int
    status: CardStatus
    tab: InventoryTab
    status_changed_at: datetime
    updated_at: datetime
    front_image_key: str | None
    back_image_key: str | None

    player: str
    set_name: str = Field(serialization_alias="set")
    year: int | None
    parallel: str
    card_number: str
    sport: Sport | None
    team: str
    is_rookie: bool
    print_run: int | None
    grading_company: GradingCompany | None
    grade_value: float | None
    cert_number: str
    condition: Condition
    confidence: float | None
    identification_details: IdentificationDetails | None

    title: str
    format: ListingFormat
    price_cents: int | None
    auction_days: field_types.AuctionDays
    shipping_method: ShippingMethod
    promote: bool
    promote_rate: float
    best_offer: bool
    auto_decline_cents: int | None
    is_identity_custom: bool
    is_title_custom: bool
    is_price_custom: bool
    is_shipping_custom: bool

    comps_status: CompsStatus
    median_cents: int | None
    comp_count: int

    sku: str
    listing_id: str | None
    offer_id: str | None
    listing_url: str | None
    listed_at: datetime | None
    listing_ends_at: datetime | None
    listing_notice: str | None
    error_message: str | None
    sold_price_cents: int | None

    @computed_field
    def suggested_fixed_price_cents(self) -> int | None:
        return suggest_price(self.median_cents, ListingFormat.FIXED)

    @computed_field
    def suggested_auction_price_cents(self) -> int | None:
        return suggest_price(self.median_cents, ListingFormat.AUCTION)

    @computed_field(description="Set when a live fixed price is far from the current comps.")
    def suggested_live_price_cents(self) -> int | None:
        if self.status is not CardStatus.LISTED or self.format is not ListingFormat.FIXED:
            return None
        return suggest_new_price(self.price_cents, self.median_cents, self.comp_count)

    @computed_field
    def front_image_url(self) -> str | None:
        return build_image_url(self.front_image_key)

    @computed_field
    def back_image_url(self) -> str | None:
        return build_image_url(self.back_image_key)

    @computed_field
    def front_thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.front_image_key)

    @computed_field
    def back_thumbnail_url(self) -> str | None:
        return build_thumbnail_url(self.back_image_key)


class WriteHeaders(ApiModel):
    idempotency_key: str = Field(
        default="",
        alias="Idempotency-Key",
        max_length=200,
        pattern=r"^[ -~]*$",
        description="For a day, a request with the same key changes nothing and gives the "
        "resource as it then is.",
    )


class CardPath(ApiModel):
    card_id: UUID


class CardCreation(ApiModel):
    batch_id: UUID
    scan_index: int = Field(ge=0, le=100_000, description="The zero-based index in the batch.")


class CardEdit(ApiModel):
    """An omitted field is unchanged. A null title, price or shipping method is derived again."""

    player: field_types.Name = ""
    set_name: field_types.SetName = Field(default="", alias="set")
    year: field_types.Year | None = None
    parallel: field_types.Parallel = ""
    card_number: field_types.CardNumber = ""
    sport: Sport | None = None
    team: field_types.Name = ""
    is_rookie: bool = False
    print_run: field_types.PrintRun | None = None
    grading_company: GradingCompany | None = None
    grade_value: field_types.GradeValue | None = None
    cert_number: field_types.CertNumber = ""
    condition: Condition = Condition.NEAR_MINT
    title: field_types.Title | None = None
    format: ListingFormat = ListingFormat.FIXED
    price_cents: PriceCents | None = None
    auction_days: field_types.AuctionDays = 7
    shipping_method: ShippingMethod | None = None
    promote: bool = False
    promote_rate: PromoteRate = 4.0
    best_offer: bool = False
    auto_decline_cents: PriceCents | None = None
    front_image_key: str = Field(default="", description="The back's key swaps the two sides.")
    mark_ready: bool = Field(default=False, description="Save the card as reviewed.")


class CardSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    PRICE_HIGH = "price_high"
    PRICE_LOW = "price_low"
    PLAYER = "player"
    SCAN_ORDER = "scan_order"


class CardSearchQuery(ApiModel):
    q: str = Field(default="", max_length=100)


class CardListQuery(CardSearchQuery):
    tab: InventoryTab | None = None
    batch_id: UUID | None = None
    sort: CardSort = CardSort.NEWEST
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=50, ge=1, le=MAX_BATCH_CARD_COUNT)


class CardPage(ApiModel):
    cards: list[CardResponse]
    next_cursor: str | None


class CardLookup(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_BATCH_CARD_COUNT)


class CardList(ApiModel):
    cards: list[CardResponse]


class TabSummary(ApiModel):
    count: int = 0
    value_cents: int = 0


class InventorySummary(ApiModel):
    draft: TabSummary = TabSummary()
    ready: TabSummary = TabSummary()
    listed: TabSummary = TabSummary()
    sold: TabSummary = TabSummary()
    ended: TabSummary = TabSummary()


class CardImagePath(CardPath):
    side: ImageSide


class ImageUpload(ApiModel):
    image: FileStorage


class SignedImagePath(ApiModel):
    user_id: UUID
    card_id: UUID
    file_name: str


class ImageSignature(ApiModel):
    expires: int
    signature: str


class BatchPath(ApiModel):
    batch_id: UUID


class BatchUpdate(ApiModel):
    """An omitted field is unchanged."""

    storage_label: str = Field(default="", max_length=40)
    is_closed: bool = False


class BatchResponse(ApiModel):
    model_config = ConfigDict(title="Batch")

    id: UUID
    user_id: UUID
    created_at: datetime
    status: Literal["capturing", "processing", "reviewed"]
    storage_label: str
    card_count: int
    unreviewed_count: int
    ready_count: int
    next_scan_index: int
    value_cents: int
    thumbnail_urls: list[str]


class BatchListQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


class BatchPage(ApiModel):
    batches: list[BatchResponse]
    next_cursor: str | None
