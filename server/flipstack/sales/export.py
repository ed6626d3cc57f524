"""The CSV export."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from datetime import timedelta
from io import StringIO
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Engine, Select, select, tuple_

from flipstack.accounts.models import User
from flipstack.database import db
from flipstack.money import format_decimal_amount
from flipstack.rate_limits import RateLimit
from flipstack.sales.models import Order, Sale
from flipstack.sales.periods import get_day_start
from flipstack.sales.queries import build_range_filters
from flipstack.sales.schemas import ExportQuery, ExportSummary
from flipstack.sales.totals import sum_sales_by_interval

COLUMNS = ("date", "orderId", "title", "sale", "fees", "shipping", "promo fee", "net")
# Without it, Excel reads UTF-8 in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
CHUNK_ROW_COUNT = 1000
EXPORT_LIMIT = RateLimit("sales_export", 120, timedelta(minutes=15))


def build_file_name(query: ExportQuery) -> str:
    return f"flipstack-sales-{query.start_date}-to-{query.end_date}.csv"


def summarize_export(user: User, query: ExportQuery) -> ExportSummary:
    dates = (query.start_date, query.end_date + timedelta(days=1))
    boundaries = [get_day_start(date, ZoneInfo(user.time_zone)) for date in dates]
    [totals] = sum_sales_by_interval(user, boundaries)
    return ExportSummary(totals=totals, file_name=build_file_name(query))


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _encode_rows(rows: Iterable[Sequence[str]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


def _generate_chunks(
    engine: Engine, statement: Select[*tuple[Any, ...]], time_zone: ZoneInfo
) -> Iterator[str]:
    yield BYTE_ORDER_MARK + _encode_rows([COLUMNS])
    chunk_statement = statement
    while True:
        # One query a chunk, so that a slow download holds no database connection.
        with engine.connect() as connection:
            rows = connection.execute(chunk_statement).all()
        if not rows:
            return
        yield _encode_rows(
            [
                sold_at.astimezone(time_zone).date().isoformat(),
                _escape_formula(order_id),
                _escape_formula(title),
                *map(format_decimal_amount, amounts),
            ]
            for sold_at, _, order_id, title, *amounts in rows
        )
        last_key = (rows[-1].sold_at, rows[-1].id)
        chunk_statement = statement.where(tuple_(Sale.sold_at, Sale.id) > last_key)


def stream_csv(user: User, query: ExportQuery) -> Iterator[str]:
    """Return the file's chunks, oldest sale first. Reading them needs no application context."""
    EXPORT_LIMIT.consume(str(user.id))
    db.session.commit()
    statement = (
        select(
            Sale.sold_at,
            Sale.id,
            Order.marketplace_order_id,
            Sale.title,
            Sale.sale_cents,
            Sale.fee_cents,
            Sale.shipping_cost_cents,
            Sale.promo_fee_cents,
            Sale.net_cents,
        )
        .join(Sale.order)
        .where(*build_range_filters(user, query.start_date, query.end_date))
        .order_by(Sale.sold_at, Sale.id)
        .limit(CHUNK_ROW_COUNT)
    )
    return _generate_chunks(db.engine, statement, ZoneInfo(user.time_zone))
