"""When the monitor next asks the marketplace about a listing."""

from datetime import datetime, timedelta
from functools import lru_cache
from time import monotonic

from sqlalchemy import func, select

from flipstack.database import db, get_utc_now
from flipstack.listings.models import Listing
from flipstack.listings.states import ListingState

# Half of the Inventory API's 2,000,000 calls a day, which all sellers share.
DAILY_CHECK_BUDGET = 1_000_000
MIN_CHECK_INTERVAL = timedelta(hours=1)
# A request that timed out can commit late, and a read can lag a write. So a listing that has
# failed or ended is read once more, after this delay.
RECHECK_DELAY = timedelta(minutes=2)
AUCTION_END_DELAY = timedelta(minutes=1)
COUNT_PERIOD_SECONDS = 600


def calculate_check_interval(active_count: int) -> timedelta:
    return max(MIN_CHECK_INTERVAL, timedelta(days=active_count / DAILY_CHECK_BUDGET))


def calculate_next_check(listing: Listing) -> datetime:
    now = get_utc_now()
    active_count = _count_active_listings(int(monotonic() // COUNT_PERIOD_SECONDS))
    due_at = now + calculate_check_interval(active_count)
    if listing.ends_at is not None and listing.ends_at > now:
        return min(due_at, listing.ends_at + AUCTION_END_DELAY)
    return due_at


@lru_cache(maxsize=1)
def _count_active_listings(_period_index: int) -> int:
    """Count once in each period, because the count scans the listings of every seller."""
    return db.session.scalar(select(func.count()).where(Listing.state == ListingState.ACTIVE)) or 0
