"""Finds and inserts the sold listings that are kept in the database."""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, insert, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from flipstack.database import db
from flipstack.pricing.duplicates import (
    SOURCE_DATE_TOLERANCE_DAYS,
    get_fingerprint,
    pair_duplicates,
)
from flipstack.pricing.interfaces import SoldListing
from flipstack.pricing.matching import (
    CardIdentity,
    get_title_tokens,
    get_token_sets,
    get_year_tokens,
)
from flipstack.pricing.models import SaleImport, StoredSale, StoredSource
from flipstack.pricing.statistics import get_window_start

# These bound the work for one card. The newest sales are kept.
MAX_RECENT_CANDIDATE_COUNT = 5000
MAX_OLDER_CANDIDATE_COUNT = 200
INSERT_BATCH_SIZE = 5000

SOURCE_LABELS = {
    StoredSource.EBAY_PAGE: "Pasted from eBay",
    StoredSource.POINT130_PAGE: "Pasted from 130point",
    StoredSource.EBAY_ORDERS_REPORT: "Your orders report",
    StoredSource.TABLE: "Your spreadsheet",
    StoredSource.TYPED: "Typed by you",
    StoredSource.OWN_SALE: "Your sale",
    StoredSource.FEED: "Flipstack sales feed",
}


def find_candidate_sales(user_id: UUID, identity: CardIdentity, today: date) -> list[StoredSale]:
    """Return the seller's and the feed's sales whose titles have the tokens of `identity`."""
    token_sets = get_token_sets(identity)
    if not token_sets:
        return []
    # A feed holds a player's whole career. A title with other years only can never match, so the
    # index skips it; the seller's own such sales are few, and are shown as left out.
    feed_token_sets = token_sets
    if year_tokens := get_year_tokens(identity):
        feed_token_sets = [[*tokens, year] for tokens in token_sets for year in year_tokens]
    has_tokens = StoredSale.title_tokens.contains
    statement = (
        select(StoredSale)
        .where(
            (StoredSale.user_id.is_(None) & or_(*map(has_tokens, feed_token_sets)))
            | ((StoredSale.user_id == user_id) & or_(*map(has_tokens, token_sets)))
        )
        .order_by(StoredSale.sold_on.desc(), StoredSale.id)
    )
    is_recent = StoredSale.sold_on >= get_window_start(today)
    return [
        *db.session.scalars(statement.where(is_recent).limit(MAX_RECENT_CANDIDATE_COUNT)),
        *db.session.scalars(statement.where(~is_recent).limit(MAX_OLDER_CANDIDATE_COUNT)),
    ]


def find_stored_indexes(
    user_id: UUID | None, source: StoredSource, listings: Sequence[SoldListing]
) -> set[int]:
    """Return the indexes of `listings` that `user_id`, or the feed if None, already imported."""
    fingerprints = list({get_fingerprint(listing) for listing in listings})
    stored_sales = db.session.scalars(
        select(StoredSale).where(
            StoredSale.fingerprint == any_(literal(fingerprints, ARRAY(Uuid))),
            StoredSale.user_id.is_not_distinct_from(user_id),
            StoredSale.source != StoredSource.OWN_SALE,
        )
    ).all()
    same_source_pairs = pair_duplicates(
        [sale.listing for sale in stored_sales if sale.source is source], listings
    )
    unpaired_indexes = [index for index in range(len(listings)) if index not in same_source_pairs]
    other_source_pairs = pair_duplicates(
        [sale.listing for sale in stored_sales if sale.source is not source],
        [listings[index] for index in unpaired_indexes],
        tolerance_days=SOURCE_DATE_TOLERANCE_DAYS,
    )
    return {*same_source_pairs, *(unpaired_indexes[index] for index in other_source_pairs)}


def omit_indexes(listings: Sequence[SoldListing], indexes: set[int]) -> list[SoldListing]:
    return [listing for index, listing in enumerate(listings) if index not in indexes]


def insert_sales(
    user_id: UUID | None, source: StoredSource, listings: Sequence[SoldListing]
) -> SaleImport:
    """Store the non-empty `listings` as one import."""
    sale_import = SaleImport(user_id=user_id, source=source, first_title=listings[0].title)
    db.session.add(sale_import)
    db.session.flush()
    shared_values = {"user_id": user_id, "import_id": sale_import.id, "source": source}
    for start in range(0, len(listings), INSERT_BATCH_SIZE):
        batch = listings[start : start + INSERT_BATCH_SIZE]
        db.session.execute(
            insert(StoredSale).execution_options(render_nulls=True),
            [shared_values | build_listing_values(listing) for listing in batch],
        )
    return sale_import


def build_listing_values(listing: SoldListing) -> dict[str, Any]:
    """Return the `StoredSale` column values that describe `listing`."""
    return {
        "title": listing.title,
        "title_tokens": get_title_tokens(listing.title),
        "fingerprint": get_fingerprint(listing),
        "price_cents": listing.price_cents,
        "sold_on": listing.sold_on,
        "item_id": listing.item_id,
        "sale_format": listing.sale_format,
    }
