from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from flipstack.api import ApiModel
from flipstack.cards.field_types import Title
from flipstack.cards.schemas import CardResponse
from flipstack.connections.schemas import ConnectionResponse, PolicyInUse
from flipstack.listing_options import ListingFormat, PriceCents, PromoteRate, ShippingMethod
from flipstack.listings.states import FailureCode, ListingState, TaskAction, TaskStatus

MAX_PUBLISH_COUNT = 500
MAX_BULK_COUNT = 5000
MAX_PROGRESS_ITEM_COUNT = 500


class BlockerCode(StrEnum):
    PUBLISHING_NOT_SET_UP = "publishing_not_set_up"
    NOT_CONNECTED = "not_connected"
    REAUTH = "reauth"
    CONNECTION_NOT_READY = "connection_not_ready"

    NOT_READY = "not_ready"
    ALREADY_PUBLISHED = "already_published"
    AWAITING_PAYMENT = "awaiting_payment"
    UNCONFIRMED = "unconfirmed"
    MISSING_SPORT = "missing_sport"
    MISSING_PHOTO = "missing_photo"
    ENVELOPE_CAP = "envelope_cap"
    ENVELOPE_POLICY_REFUSED = "envelope_policy_refused"
    SELLING_LIMIT = "selling_limit"


class PublishBlocker(ApiModel):
    code: BlockerCode
    message: str


class PublishSelection(ApiModel):
    card_ids: list[UUID] = Field(
        min_length=1, max_length=MAX_PUBLISH_COUNT, description="Ready, failed or ended cards."
    )


class PublishPreviewItem(ApiModel):
    card: CardResponse
    shipping_charge_cents: int | None
    estimated_fee_cents: int | None = Field(description="Includes the promotion fee.")
    estimated_postage_cents: int | None
    estimated_net_cents: int | None
    blockers: list[PublishBlocker]


class ShippingSummary(ApiModel):
    method: ShippingMethod
    card_count: int
    policy: PolicyInUse | None = Field(description="Null until the account is ready.")


class PublishPreview(ApiModel):
    """The counts and totals cover the cards without blockers. Deleted cards are left out."""

    connection: ConnectionResponse
    account_blocker: PublishBlocker | None = Field(description="Blocks every card.")
    terms_version: str = Field(description="Identifies the account, policies and charges shown.")
    publishable_count: int
    blocked_count: int
    promoted_count: int
    auction_count: int
    asking_value_cents: int
    shipping_charge_cents: int
    estimated_fee_cents: int
    estimated_postage_cents: int
    estimated_net_cents: int
    shipping: list[ShippingSummary]
    items: list[PublishPreviewItem]


class CardVersion(ApiModel):
    card_id: UUID
    version: int


class PublishRequest(ApiModel):
    cards: list[CardVersion] = Field(min_length=1, max_length=MAX_PUBLISH_COUNT)
    terms_version: str = Field(max_length=64, description="From the preview that was confirmed.")


class ProgressItem(ApiModel):
    card_id: UUID
    action: TaskAction
    status: TaskStatus
    is_running: bool = Field(description="False for a pending task that is waiting for its turn.")
    title: str
    price_cents: int
    thumbnail_url: str | None
    listing_url: str | None
    failure_code: FailureCode | None
    message: str | None = Field(
        description="Why it failed or is delayed, or a notice such as a failed promotion."
    )


class PublishProgress(ApiModel):
    """The latest publish or bulk change, with any that was requested while it was running."""

    total_count: int
    pending_count: int
    succeeded_count: int
    failed_count: int
    items: list[ProgressItem] = Field(
        description=f"Up to {MAX_PROGRESS_ITEM_COUNT}: failures first, then in request order."
    )


class ListingDetail(ApiModel):
    state: ListingState
    title: str
    format: ListingFormat
    price_cents: int
    shipping_method: ShippingMethod
    shipping_charge_cents: int
    promote_rate: float | None
    is_promoted: bool
    url: str | None
    listed_at: datetime | None
    ends_at: datetime | None
    ended_at: datetime | None
    checked_at: datetime | None
    pending_action: TaskAction | None
    is_account_connected: bool = Field(description="Whether this listing's eBay account is.")
    can_revise: bool
    can_promote: bool
    can_end: bool
    can_relist: bool
    can_forget: bool


class ListingEdit(ApiModel):
    """A null or omitted field is unchanged. The shipping method follows the price."""

    title: Title | None = None
    price_cents: PriceCents | None = None


class ListingPromotion(ApiModel):
    promote_rate: PromoteRate


class ListingChange(ListingEdit, CardVersion):
    pass


class BulkRevision(ApiModel):
    changes: list[ListingChange] = Field(min_length=1, max_length=MAX_BULK_COUNT)


class BulkSelection(ApiModel):
    card_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_COUNT)


class BulkResult(ApiModel):
    accepted_count: int
    skipped_count: int = Field(description="Cards that changed meanwhile, or are being changed.")


class MarkdownRule(ApiModel):
    percent: int = Field(ge=1, le=90)
    older_than_days: int = Field(default=0, ge=0, le=3650)
    card_ids: list[UUID] | None = Field(
        default=None, max_length=MAX_BULK_COUNT, description="Null means every live listing."
    )


class MarkdownChange(CardVersion):
    price_cents: int


class MarkdownPreview(ApiModel):
    count: int
    skipped_count: int = Field(description="Auctions, and listings at the lowest price.")
    current_value_cents: int
    new_value_cents: int
    shipping_change_count: int = Field(description="Listings whose shipping method would change.")
    changes: list[MarkdownChange] = Field(description="Send these to POST /listings/revise.")


class CardDeletionQuery(ApiModel):
    draft_only: bool = Field(default=False, description="Refuse a published card with 409.")
