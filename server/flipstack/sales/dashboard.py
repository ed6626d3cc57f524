"""The dashboard for one calendar period."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, func, select

from flipstack.accounts.models import User
from flipstack.database import db, get_utc_now
from flipstack.sales import queries
from flipstack.sales.models import Sale, SyncCursor
from flipstack.sales.periods import (
    PERIOD_LENGTHS,
    get_comparison_end,
    get_day_start,
    get_period_start,
    list_bucket_starts,
)
from flipstack.sales.schemas import (
    Dashboard,
    DashboardBucket,
    DashboardQuery,
    SaleListQuery,
    SalesTotals,
)
from flipstack.sales.totals import add_totals, sum_sales_by_interval

RECENT_SALE_COUNT = 10


def _describe_bucket(local_start: datetime, totals: SalesTotals) -> DashboardBucket:
    return DashboardBucket(
        date=local_start.date(),
        hour=local_start.hour,
        is_future=local_start > get_utc_now(),
        revenue_cents=totals.revenue_cents,
        net_cents=totals.net_cents,
        sale_count=totals.sale_count,
    )


def build_dashboard(user: User, query: DashboardQuery) -> Dashboard:
    time_zone = ZoneInfo(user.time_zone)
    now = get_utc_now()
    today = now.astimezone(time_zone).date()
    start_date = get_period_start(query.period, query.date or today)
    previous_date = start_date - PERIOD_LENGTHS[query.period]
    next_date = start_date + PERIOD_LENGTHS[query.period]
    end_date = next_date - timedelta(days=1)

    bucket_starts = list_bucket_starts(query.period, start_date, time_zone)
    previous_totals, _uncompared_totals, *bucket_totals = sum_sales_by_interval(
        user,
        [
            get_day_start(previous_date, time_zone),
            get_comparison_end(query.period, start_date, now, time_zone),
            *bucket_starts,
            get_day_start(next_date, time_zone),
        ],
    )
    totals = add_totals(bucket_totals)
    net_change_cents = totals.net_cents - previous_totals.net_cents
    recent_query = SaleListQuery.model_construct(
        start_date=start_date, end_date=end_date, limit=RECENT_SALE_COUNT
    )
    has_sales, synced_at = db.session.execute(
        select(exists().where(Sale.user_id == user.id), func.max(SyncCursor.orders_read_at)).where(
            SyncCursor.user_id == user.id
        )
    ).one()
    return Dashboard(
        period=query.period,
        start_date=start_date,
        end_date=end_date,
        previous_date=previous_date,
        next_date=next_date if next_date <= today else None,
        totals=totals,
        previous_totals=previous_totals,
        net_change_cents=net_change_cents,
        net_change_percent=(
            round(100 * net_change_cents / previous_totals.net_cents)
            if previous_totals.net_cents > 0
            else None
        ),
        buckets=[
            _describe_bucket(start.astimezone(time_zone), totals_in_bucket)
            for start, totals_in_bucket in zip(bucket_starts, bucket_totals, strict=True)
        ],
        recent_sales=queries.list_sales(user, recent_query).sales,
        has_sales=has_sales,
        to_ship_count=queries.count_orders_to_ship(user),
        synced_at=synced_at,
    )
