"""How much more a seller may list this month."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from flipstack.connections.context import SellerContext
from flipstack.database import db, get_utc_now
from flipstack.listings.blockers import Allowance
from flipstack.listings.models import Listing, SellingLimitReading
from flipstack.listings.states import OPEN_STATES, ListingState
from flipstack.marketplace import RefusedError, UnavailableError


def refresh_selling_limit(user_id: UUID, context: SellerContext, max_age: timedelta) -> None:
    """Read the limit unless the last reading is within `max_age`. Commits the session.

    Raises `ReauthRequiredError`. Any other failure keeps the last reading, because the marketplace
    enforces the limit itself.
    """
    reading = _find_reading(user_id, context.account_id)
    is_recent = reading is not None and get_utc_now() - reading.read_at < max_age
    db.session.commit()
    if is_recent:
        return
    try:
        limit = context.marketplace.get_seller_status(context.credentials).selling_limit
    except (UnavailableError, RefusedError):
        return
    values = {
        "account_id": context.account_id,
        "quantity": limit.quantity if limit else None,
        "amount_cents": limit.amount_cents if limit else None,
        "read_at": get_utc_now(),
    }
    db.session.execute(
        insert(SellingLimitReading)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[SellingLimitReading.user_id], set_=values)
    )
    db.session.commit()


def calculate_allowance(user_id: UUID, account_id: str) -> Allowance:
    """Subtract the open listings and this month's sales. Listings made elsewhere are unknown."""
    reading = _find_reading(user_id, account_id)
    if reading is None:
        return Allowance()
    month_start = get_utc_now().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    is_sold = Listing.state.in_([ListingState.WON, ListingState.SOLD])
    used_quantity, used_cents = db.session.execute(
        select(func.count(), func.coalesce(func.sum(Listing.price_cents), 0)).where(
            Listing.account_id == account_id,
            Listing.state.in_(OPEN_STATES) | (is_sold & (Listing.ended_at >= month_start)),
        )
    ).one()
    return Allowance(
        None if reading.quantity is None else reading.quantity - used_quantity,
        None if reading.amount_cents is None else reading.amount_cents - used_cents,
    )


def _find_reading(user_id: UUID, account_id: str) -> SellingLimitReading | None:
    reading = db.session.get(SellingLimitReading, user_id)
    return reading if reading and reading.account_id == account_id else None
