"""Sums sales in SQL."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import DateTime, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from flipstack.accounts.models import User
from flipstack.database import db
from flipstack.sales.models import Sale
from flipstack.sales.schemas import SalesTotals


def sum_sales_by_interval(user: User, boundaries: Sequence[datetime]) -> list[SalesTotals]:
    """Return the totals between each pair of consecutive `boundaries`, which are ascending."""
    thresholds = literal(boundaries, ARRAY(DateTime(timezone=True)))
    interval_number = func.width_bucket(Sale.sold_at, thresholds).label("interval_number")
    rows = db.session.execute(
        select(
            interval_number,
            func.sum(Sale.sale_cents),
            func.sum(Sale.fee_cents + Sale.promo_fee_cents),
            func.sum(Sale.shipping_cost_cents),
            func.count(),
            func.count().filter(Sale.is_pending),
        )
        .where(
            Sale.user_id == user.id, Sale.sold_at >= boundaries[0], Sale.sold_at < boundaries[-1]
        )
        .group_by(interval_number)
    )
    totals = [SalesTotals() for _ in boundaries[1:]]
    for number, revenue_cents, fee_cents, shipping_cents, sale_count, pending_count in rows:
        totals[number - 1] = SalesTotals(
            revenue_cents=revenue_cents,
            fee_cents=fee_cents,
            shipping_cents=shipping_cents,
            net_cents=revenue_cents - fee_cents - shipping_cents,
            sale_count=sale_count,
            pending_count=pending_count,
        )
    return totals


def add_totals(totals: Iterable[SalesTotals]) -> SalesTotals:
    sums = dict(SalesTotals())
    for addend in totals:
        for name, value in addend:
            sums[name] += value
    return SalesTotals(**sums)
