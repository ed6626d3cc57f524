import csv
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from io import StringIO

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from flipstack.sales import export
from tests.factories import create_user
from tests.sales.factories import MARCH_NOON, create_sale
from tests.support import create_signed_in_client

MARCH = {"startDate": "2026-03-01", "endDate": "2026-03-31"}
HEADER = "date,orderId,title,sale,fees,shipping,promo fee,net\r\n"
# Havana's clocks change at midnight, and Lord Howe's by half an hour.
CLOCK_CHANGES = [
    ("America/New_York", date(2026, 3, 8)),
    ("America/New_York", date(2026, 11, 1)),
    ("America/Havana", date(2026, 3, 8)),
    ("America/Havana", date(2026, 11, 1)),
    ("Australia/Lord_Howe", date(2026, 4, 5)),
    ("Pacific/Honolulu", date(2026, 1, 1)),
]


def download_text(client, date_range=MARCH):
    return client.get("/sales/export", query_string=date_range).data.decode("utf-8-sig")


def download_rows(client, date_range=MARCH):
    return list(csv.DictReader(StringIO(download_text(client, date_range), newline="")))


def sum_cents(rows, *columns):
    return sum(int(Decimal(row[column]) * 100) for row in rows for column in columns)


def test_march_export_has_three_rows_that_sum_to_the_dashboard(client, user):
    for days, item_cents in [(-20, 999), (-9, 3000), (0, 1799), (21, 625), (22, 999)]:
        sold_at = MARCH_NOON + timedelta(days=days)
        create_sale(user, sold_at=sold_at, item_cents=item_cents, fee_cents=113, label_cents=82)

    rows = download_rows(client)

    dashboard = client.get("/dashboard?period=month&date=2026-03-01").json
    assert len(rows) == 3
    assert sum_cents(rows, "net") == dashboard["totals"]["netCents"] == 4839


def test_row_has_the_specified_columns_with_two_decimals(client, user):
    create_sale(
        user,
        order_id="12-34567-89012",
        title="A card",
        fee_cents=397,
        label_cents=125,
        promo_fee_cents=60,
    )

    expected_row = "2026-03-10,12-34567-89012,A card,30.00,3.97,1.25,0.60,24.18\r\n"
    assert download_text(client) == HEADER + expected_row


def test_empty_range_gives_only_the_header(client):
    assert download_text(client) == HEADER


def test_file_starts_with_a_byte_order_mark(client):
    assert client.get("/sales/export", query_string=MARCH).data.startswith(b"\xef\xbb\xbf")


def test_accents_commas_and_quotes_survive(client, user):
    title = 'Acuña, "El Abusador" #1'
    create_sale(user, title=title)

    assert download_rows(client)[0]["title"] == title


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_title_that_looks_like_a_formula_stays_text(client, user, title):
    create_sale(user, title=title)

    assert download_rows(client)[0]["title"] == f"'{title}"


def test_negative_amount_stays_a_number(client, user):
    create_sale(user, refund_cents=3000, fee_cents=40)

    assert download_rows(client)[0]["net"] == "-0.40"


def test_sales_at_one_instant_appear_once_across_chunks(client, user, monkeypatch):
    monkeypatch.setattr(export, "CHUNK_ROW_COUNT", 2)
    for number in range(5):
        create_sale(user, order_id=str(number))

    assert sorted(row["orderId"] for row in download_rows(client)) == list("01234")


def test_other_sellers_sales_are_not_exported(client):
    create_sale(create_user())

    assert download_rows(client) == []


def test_summary_counts_sales_with_pending_costs(client, user):
    create_sale(user)
    create_sale(user, pending_costs=["fees", "shipping"])

    totals = client.get("/sales/export/summary", query_string=MARCH).json["totals"]

    assert (totals["saleCount"], totals["pendingCount"]) == (2, 1)


def test_reversed_range_is_refused(client):
    response = client.get("/sales/export?startDate=2026-03-02&endDate=2026-03-01")

    assert (response.status_code, list(response.json["fields"])) == (422, ["endDate"])


sale_attributes = st.fixed_dictionaries(
    {
        name: st.integers(0, 50_000)
        for name in ("item_cents", "refund_cents", "fee_cents", "promo_fee_cents", "label_cents")
    }
)


# Each example has a user of its own, so the examples can share the database.
@settings(max_examples=40, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    clock_change=st.sampled_from(CLOCK_CHANGES),
    period=st.sampled_from(["day", "week", "month", "year"]),
    day_offset=st.integers(-1, 1),
    sales=st.lists(st.tuples(st.integers(-60, 90), sale_attributes), min_size=4, max_size=10),
)
def test_csv_buckets_and_totals_agree_across_clock_changes(
    app, clock_change, period, day_offset, sales
):
    time_zone, change_date = clock_change
    user = create_user(time_zone=time_zone)
    client = create_signed_in_client(user)
    midnight = datetime(change_date.year, change_date.month, change_date.day, tzinfo=UTC)
    for half_hours, attributes in sales:
        create_sale(user, sold_at=midnight + timedelta(minutes=30 * half_hours), **attributes)
    query = {"period": period, "date": change_date + timedelta(days=day_offset)}

    dashboard = client.get("/dashboard", query_string=query).json
    date_range = {name: dashboard[name] for name in ("startDate", "endDate")}
    summary = client.get("/sales/export/summary", query_string=date_range).json
    rows = download_rows(client, date_range)

    all_rows = download_rows(client, {"startDate": "2025-01-01", "endDate": "2026-12-31"})
    start_date, end_date = date_range.values()
    assert rows == [row for row in all_rows if start_date <= row["date"] <= end_date]
    assert sum(bucket["netCents"] for bucket in dashboard["buckets"]) == sum_cents(rows, "net")
    assert summary["totals"] == dashboard["totals"]
    assert dashboard["totals"] == {
        "revenueCents": sum_cents(rows, "sale"),
        "feeCents": sum_cents(rows, "fees", "promo fee"),
        "shippingCents": sum_cents(rows, "shipping"),
        "netCents": sum_cents(rows, "net"),
        "saleCount": len(rows),
        "pendingCount": 0,
    }
