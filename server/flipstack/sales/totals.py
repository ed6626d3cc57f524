"""Sums sales in SQL."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import DateTime, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from flipstack.accounts.models import User
from flipstack.database import db
from flipstack.sales.models import Sale
from flipstack.sales.schemas import SalesTotals


def sum_sales_by_interval(user: User, boundaries: Sequence[datetime]) -> list[SalesTotals]:
    """Return the totals between each pair of consecutive `boundaries`, which are ascending."""
    time_array = ARRAY(DateTime(timezone=True))
    intervals = (
        func.unnest(literal(boundaries[:-1], time_array), literal(boundaries[1:], time_array))
        .table_valued("starts_at", "ends_at")
        .render_derived()
    )
    # One index range scan for each interval takes half the time of one scan with GROUP BY.
    sums = (
        select(
            func.coalesce(func.sum(Sale.sale_cents), 0),
            func.coalesce(func.sum(Sale.fee_cents + Sale.promo_fee_cents), 0),
            func.coalesce(func.sum(Sale.shipping_cost_cents), 0),
            func.count(),
            func.count().filter(Sale.is_pending),
        )
        .where(
            Sale.user_id == user.id,
            Sale.sold_at >= intervals.c.starts_at,
            Sale.sold_at < intervals.c.ends_at,
        )
        .lateral()
    )
    rows = db.session.execute(
        select(sums)
        .join_from(intervals, sums, true())
        .order_by(intervals.c.starts_at, intervals.c.ends_at)
    )
    return [
        SalesTotals(
            revenue_cents=revenue_cents,
            fee_cents=fee_cents,
            shipping_cents=shipping_cents,
            net_cents=revenue_cents - fee_cents - shipping_cents,
            sale_count=sale_count,
            pending_count=pending_count,
        )
        for revenue_cents, fee_cents, shipping_cents, sale_count, pending_count in rows
    ]


def add_totals(totals: Iterable[SalesTotals]) -> SalesTotals:
    sums = dict(SalesTotals())
    for addend in totals:
        for name, value in addend:
            sums[name] += value
    return SalesTotals(**sums)
