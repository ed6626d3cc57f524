"""Caches the `CompsSource` by card identity, across sellers and processes."""

from dataclasses import dataclass, field
from datetime import timedelta
from enum import StrEnum

import structlog
from pydantic import TypeAdapter
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from flipstack.database import db, get_utc_now
from flipstack.external_services import get_external_services
from flipstack.pricing.identities import get_identity_key
from flipstack.pricing.interfaces import CompsSourceUnavailableError, SoldListing
from flipstack.pricing.matching import CardIdentity
from flipstack.pricing.models import CachedSearch

# Shorter than the daily refresh, so that each refresh sees new sales.
MAX_FRESH_AGE = timedelta(hours=20)
# An expired answer stands in during an outage, until it is deleted.
MAX_RETAINED_AGE = timedelta(days=7)

_LISTINGS_ADAPTER = TypeAdapter(list[SoldListing])

logger = structlog.get_logger()


class SourceStatus(StrEnum):
    AVAILABLE = "available"
    UNAVAILABLE = "unavailable"
    NOT_CONFIGURED = "not_configured"


@dataclass(frozen=True)
class SourceResult:
    status: SourceStatus
    source_name: str = ""
    listings: list[SoldListing] = field(default_factory=list)
    retry_after_seconds: int = 0


def search_source(identity: CardIdentity | None) -> SourceResult:
    """Return the source's sales for `identity`. Commits, so the caller must hold no row lock."""
    source = get_external_services().comps_source
    if source is None:
        return SourceResult(SourceStatus.NOT_CONFIGURED)
    if identity is None:
        return SourceResult(SourceStatus.AVAILABLE)

    identity_key = get_identity_key(identity)
    cached = db.session.get(CachedSearch, identity_key)
    cached_listings = _LISTINGS_ADAPTER.validate_python(cached.listings) if cached else []
    if cached and get_utc_now() - cached.fetched_at < MAX_FRESH_AGE:
        return SourceResult(SourceStatus.AVAILABLE, source.name, cached_listings)

    # No transaction stays open across the network call.
    db.session.commit()
    try:
        listings = source.search_sales(identity)
    except CompsSourceUnavailableError as error:
        logger.warning("comps_source_unavailable", error=str(error))
        return SourceResult(
            SourceStatus.UNAVAILABLE, source.name, cached_listings, error.retry_after_seconds
        )
    values = {
        "fetched_at": get_utc_now(),
        "listings": _LISTINGS_ADAPTER.dump_python(listings, mode="json"),
    }
    db.session.execute(
        insert(CachedSearch)
        .values(identity_key=identity_key, **values)
        .on_conflict_do_update(index_elements=[CachedSearch.identity_key], set_=values)
    )
    db.session.commit()
    return SourceResult(SourceStatus.AVAILABLE, source.name, listings)


def delete_expired_searches() -> bool:
    cutoff = get_utc_now() - MAX_RETAINED_AGE
    db.session.execute(delete(CachedSearch).where(CachedSearch.fetched_at < cutoff))
    db.session.commit()
    return False
