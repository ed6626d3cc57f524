from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Base64Bytes, ConfigDict, Field

from flipstack.accounts.schemas import GradingCostCents
from flipstack.api import ApiModel
from flipstack.cards.field_types import clean_listing_text
from flipstack.cards.schemas import MAX_BATCH_CARD_COUNT
from flipstack.listing_options import (
    MAX_PRICE_CENTS,
    MIN_PRICE_CENTS,
    ListingFormat,
    PriceCents,
    PromoteRate,
    ShippingMethod,
)
from flipstack.pricing.bulk_prices import PriceBasis
from flipstack.pricing.grading import GradingVerdict
from flipstack.pricing.importing import DateOrder
from flipstack.pricing.importing.types import EARLIEST_SALE_DATE, MAX_TITLE_LENGTH
from flipstack.pricing.interfaces import SaleFormat
from flipstack.pricing.matching import CompGrade, ExclusionReason
from flipstack.pricing.source_cache import SourceStatus


class CardQuery(ApiModel):
    card_id: UUID


class SalePath(ApiModel):
    sale_id: UUID


class SoldListingRecord(ApiModel):
    id: UUID
    title: str
    sold_price_cents: int
    sold_at: date
    source: str
    sale_format: SaleFormat | None
    is_removable: bool = Field(description="The seller added this sale, and can delete it.")


class CompRecord(SoldListingRecord):
    grade: CompGrade
    is_counted_by_seller: bool


class ExcludedSaleRecord(SoldListingRecord):
    """A sale that the seller dropped has no `reason`, and has the grade it matched."""

    reason: ExclusionReason | None
    matched_grade: CompGrade | None


class CompsSummary(ApiModel):
    sale_count: int
    median_cents: int
    low_cents: int
    high_cents: int
    lower_quartile_cents: int
    upper_quartile_cents: int
    is_thin: bool
    is_widely_spread: bool
    trend_percent: int | None


class GradeSummaries(ApiModel):
    raw: CompsSummary | None
    g9: CompsSummary | None
    g10: CompsSummary | None


class SuggestedPrices(ApiModel):
    fixed: int | None
    auction: int | None


class CardComps(ApiModel):
    card_id: UUID
    is_identified: bool = Field(description="False until the card has a player and a set.")
    pricing_grade: CompGrade | None = Field(description="Null for a slab that is not PSA 9 or 10.")
    source_status: SourceStatus
    window_start: date
    window_end: date
    summaries: GradeSummaries
    suggested_price_cents: SuggestedPrices
    comps: list[CompRecord] = Field(description="The counted sales, newest first.")
    older_comps: list[CompRecord]
    excluded_sales: list[ExcludedSaleRecord]


class CompChoiceUpdate(CardQuery):
    grade: CompGrade | None = Field(description="The grade to count the sale as. Null drops it.")


class GradeComparisonQuery(CardQuery):
    """An omitted cost is the one that the seller's account remembers."""

    grading_fee_cents: GradingCostCents | None = None
    grading_shipping_cents: GradingCostCents | None = None


class GradeOutcome(ApiModel):
    sale_count: int
    median_cents: int | None
    gain_cents: int | None


class GradeComparison(ApiModel):
    source_status: SourceStatus
    grading_fee_cents: int
    grading_shipping_cents: int
    raw: GradeOutcome
    g9: GradeOutcome
    g10: GradeOutcome
    verdict: GradingVerdict
    break_even_percent: int | None


class NetEstimateQuery(ApiModel):
    price_cents: PriceCents
    shipping_method: ShippingMethod
    format: ListingFormat = ListingFormat.FIXED
    promote_rate: PromoteRate | None = None
    is_graded: bool = False


class NetBreakdown(ApiModel):
    price_cents: int
    shipping_charge_cents: int
    fee_cents: int
    promo_fee_cents: int
    postage_cents: int
    net_cents: int


class NetEstimateResponse(ApiModel):
    estimate: NetBreakdown
    envelope_alternative: NetBreakdown | None


class BulkPriceCard(ApiModel):
    """A card as the phone shows it, with edits that can still be queued."""

    id: UUID
    format: ListingFormat
    price_cents: PriceCents | None


class BulkPriceRequest(ApiModel):
    cards: list[BulkPriceCard] = Field(max_length=MAX_BATCH_CARD_COUNT)
    basis: PriceBasis
    adjustment_percent: int = Field(default=0, ge=-90, le=200)
    floor_cents: PriceCents = MIN_PRICE_CENTS


class BulkPrice(ApiModel):
    card_id: UUID
    price_cents: int


class BulkPrices(ApiModel):
    prices: list[BulkPrice] = Field(description="A card without the rule's basis is omitted.")


class PastedText(ApiModel):
    # Leading blank lines count towards line numbers, and a leading tab is an empty cell.
    model_config = ConfigDict(str_strip_whitespace=False)

    kind: Literal["text"]
    text: str
    date_order: DateOrder | None = None


class ImportFile(ApiModel):
    """A file's bytes, which the server decodes because spreadsheets save in several encodings."""

    kind: Literal["file"]
    base64: Base64Bytes
    date_order: DateOrder | None = None


def _validate_sale_title(title: str) -> str:
    if not any(character.isalnum() for character in title):
        raise ValueError("Enter the listing's title.")
    return title


class TypedSale(ApiModel):
    kind: Literal["typed"]
    title: Annotated[
        str,
        Field(max_length=MAX_TITLE_LENGTH),
        AfterValidator(clean_listing_text),
        AfterValidator(_validate_sale_title),
    ]
    sold_price_cents: int = Field(ge=1, le=MAX_PRICE_CENTS)
    sold_at: date = Field(ge=EARLIEST_SALE_DATE)


ImportContent = PastedText | ImportFile | TypedSale


class SaleImportRequest(ApiModel):
    content: ImportContent = Field(discriminator="kind")
    card_id: UUID | None = Field(default=None, description="The card that the preview matches.")


class PreviewSale(ApiModel):
    title: str
    sold_price_cents: int
    sold_at: date
    is_duplicate: bool
    is_older: bool
    grade: CompGrade | None
    reason: ExclusionReason | None


class SkippedImportRow(ApiModel):
    line_number: int
    title: str
    reason: str


class SaleImportPreview(ApiModel):
    """The counts cover the whole import. The two lists hold its first rows."""

    new_count: int
    duplicate_count: int
    skipped_count: int
    matching_card_count: int
    sales: list[PreviewSale]
    skipped_rows: list[SkippedImportRow]


class SaleImportResult(ApiModel):
    import_id: UUID | None = Field(description="Null when every sale was already stored.")
    added_count: int
    matching_card_count: int


class SaleImportPath(ApiModel):
    import_id: UUID


class SaleImportRecord(ApiModel):
    id: UUID
    created_at: datetime
    source: str
    first_title: str
    sale_count: int


class SaleImportListQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=20, ge=1, le=100)


class SaleImportPage(ApiModel):
    imports: list[SaleImportRecord]
    next_cursor: str | None
