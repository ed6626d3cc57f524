"""Previews, saves and removes the sales that a seller adds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import func, select

from flipstack.accounts.models import User
from flipstack.cards.service import get_card
from flipstack.database import acquire_transaction_lock, db
from flipstack.errors import ApiError, InvalidFieldsError, NotFoundError
from flipstack.pagination import Ordering, fetch_page
from flipstack.pricing import schemas
from flipstack.pricing.identities import get_identity, get_pricing_grade
from flipstack.pricing.importing import (
    ImportErrorCode,
    SaleImportError,
    SkippedRow,
    parse_csv,
    parse_text,
)
from flipstack.pricing.interfaces import SoldListing
from flipstack.pricing.matching import CompGrade, ExclusionReason, classify_title, parse_title
from flipstack.pricing.models import SaleImport, StoredSale, StoredSource
from flipstack.pricing.repricing import find_candidate_cards, get_local_date, schedule_repricing
from flipstack.pricing.statistics import get_window_start
from flipstack.pricing.stored_sales import (
    SOURCE_LABELS,
    find_stored_indexes,
    insert_sales,
    omit_indexes,
)
from flipstack.rate_limits import RateLimit

MAX_PREVIEW_ROW_COUNT = 250
# A larger import could outlast the app's request timeout.
MAX_IMPORT_SALE_COUNT = 20_000
MAX_STORED_SALE_COUNT = 200_000
IMPORT_LIMIT = RateLimit("sale_import", 300, timedelta(minutes=15))


@dataclass(frozen=True)
class ParsedImport:
    source: StoredSource
    listings: list[SoldListing]
    skipped_rows: list[SkippedRow]


def preview_import(user: User, request: schemas.SaleImportRequest) -> schemas.SaleImportPreview:
    identity = get_identity(get_card(user, request.card_id)) if request.card_id else None
    parsed = _parse_content(user, request.content)
    stored_indexes = find_stored_indexes(user.id, parsed.source, parsed.listings)
    new_listings = omit_indexes(parsed.listings, stored_indexes)
    window_start = get_window_start(get_local_date(user))
    sales = []
    for index, listing in enumerate(parsed.listings[:MAX_PREVIEW_ROW_COUNT]):
        verdict = classify_title(parse_title(listing.title), identity) if identity else None
        sales.append(
            schemas.PreviewSale(
                title=listing.title,
                sold_price_cents=listing.price_cents,
                sold_at=listing.sold_on,
                is_duplicate=index in stored_indexes,
                is_older=listing.sold_on < window_start,
                grade=verdict if isinstance(verdict, CompGrade) else None,
                reason=verdict if isinstance(verdict, ExclusionReason) else None,
            )
        )
    return schemas.SaleImportPreview(
        new_count=len(new_listings),
        duplicate_count=len(stored_indexes),
        skipped_count=len(parsed.skipped_rows),
        matching_card_count=_count_matching_cards(user, new_listings),
        sales=sales,
        skipped_rows=[
            schemas.SkippedImportRow.model_validate(row)
            for row in parsed.skipped_rows[:MAX_PREVIEW_ROW_COUNT]
        ],
    )


def save_import(user: User, request: schemas.SaleImportRequest) -> schemas.SaleImportResult:
    parsed = _parse_content(user, request.content)
    # Two simultaneous requests would each find the other's sales missing.
    acquire_transaction_lock(f"sale-import:{user.id}")
    stored_indexes = find_stored_indexes(user.id, parsed.source, parsed.listings)
    listings = omit_indexes(parsed.listings, stored_indexes)
    if not listings:
        return schemas.SaleImportResult(import_id=None, added_count=0, matching_card_count=0)
    stored_count = db.session.scalar(select(func.count()).where(StoredSale.user_id == user.id))
    if (stored_count or 0) + len(listings) > MAX_STORED_SALE_COUNT:
        message = f"You can keep up to {MAX_STORED_SALE_COUNT:,} sales. Remove some older ones."
        raise ApiError(409, "too_many_sales", message)
    result = schemas.SaleImportResult(
        import_id=insert_sales(user.id, parsed.source, listings).id,
        added_count=len(listings),
        matching_card_count=_count_matching_cards(user, listings),
    )
    schedule_repricing(user.id, [listing.title for listing in listings])
    db.session.commit()
    return result


def list_imports(user: User, query: schemas.SaleImportListQuery) -> schemas.SaleImportPage:
    has_sales = select(StoredSale.id).where(StoredSale.import_id == SaleImport.id).exists()
    sale_imports, next_cursor = fetch_page(
        select(SaleImport).where(SaleImport.user_id == user.id, has_sales),
        Ordering(SaleImport.created_at, SaleImport.id, is_descending=True),
        query.cursor,
        query.limit,
    )
    rows = db.session.execute(
        select(StoredSale.import_id, func.count().label("sale_count"))
        .where(StoredSale.import_id.in_([sale_import.id for sale_import in sale_imports]))
        .group_by(StoredSale.import_id)
    )
    sale_counts = {row.import_id: row.sale_count for row in rows}
    records = [
        schemas.SaleImportRecord(
            id=sale_import.id,
            created_at=sale_import.created_at,
            source=SOURCE_LABELS[sale_import.source],
            first_title=sale_import.first_title,
            sale_count=sale_counts.get(sale_import.id, 0),
        )
        for sale_import in sale_imports
    ]
    return schemas.SaleImportPage(imports=records, next_cursor=next_cursor)


def delete_import(user: User, import_id: UUID) -> None:
    sale_import = db.session.get(SaleImport, import_id)
    if sale_import is None or sale_import.user_id != user.id:
        raise NotFoundError("import")
    titles = db.session.scalars(select(StoredSale.title).where(StoredSale.import_id == import_id))
    schedule_repricing(user.id, titles.all())
    db.session.delete(sale_import)
    db.session.commit()


def delete_added_sale(user: User, sale_id: UUID) -> None:
    sale = db.session.get(StoredSale, sale_id)
    if sale is None or sale.user_id != user.id or sale.source is StoredSource.OWN_SALE:
        raise NotFoundError("sale")
    schedule_repricing(user.id, [sale.title])
    db.session.delete(sale)
    db.session.commit()


def _parse_content(user: User, content: schemas.ImportContent) -> ParsedImport:
    if isinstance(content, schemas.TypedSale):
        if content.sold_at > get_local_date(user):
            raise InvalidFieldsError({"soldAt": "Choose today or an earlier date."})
        listing = SoldListing(
            title=content.title, price_cents=content.sold_price_cents, sold_on=content.sold_at
        )
        return ParsedImport(StoredSource.TYPED, [listing], [])
    IMPORT_LIMIT.consume(str(user.id))
    # Parsing can take seconds, so it runs with no transaction open.
    db.session.commit()
    try:
        if isinstance(content, schemas.ImportFile):
            result = parse_csv(content.base64, date_order=content.date_order)
        else:
            result = parse_text(content.text, date_order=content.date_order)
    except SaleImportError as error:
        status = 413 if error.code is ImportErrorCode.TOO_LARGE else 422
        raise ApiError(status, error.code, error.message) from error
    if len(result.sales) > MAX_IMPORT_SALE_COUNT:
        message = f"You can add up to {MAX_IMPORT_SALE_COUNT:,} sales at a time. Split them up."
        raise ApiError(413, ImportErrorCode.TOO_LARGE, message)
    return ParsedImport(StoredSource(result.source), result.sales, result.skipped_rows)


def _count_matching_cards(user: User, listings: Sequence[SoldListing]) -> int:
    """Count the seller's unsold cards for which `listings` holds a sale that would count."""
    window_start = get_window_start(get_local_date(user))
    recent_titles = [listing.title for listing in listings if listing.sold_on >= window_start]
    parse_title_once = cache(parse_title)
    matching_card_count = 0
    for card, titles in find_candidate_cards(user.id, recent_titles).items():
        identity, grade = get_identity(card), get_pricing_grade(card)
        if identity and any(
            classify_title(parse_title_once(title), identity) is grade for title in titles
        ):
            matching_card_count += 1
    return matching_card_count
