from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.factories import create_card, create_user
from tests.sales.factories import MARCH_NOON, create_sale

NEW_YORK = ZoneInfo("America/New_York")


@pytest.fixture
def user(app):
    return create_user(time_zone="America/New_York")


def get_dashboard(client, period="month", date="2026-03-15"):
    return client.get("/dashboard", query_string={"period": period, "date": date}).json


def test_fresh_account_has_zero_totals_and_no_sales(client):
    dashboard = client.get("/dashboard").json

    assert set(dashboard["totals"].values()) == {0}
    assert (dashboard["hasSales"], dashboard["recentSales"]) == (False, [])


def test_totals_include_promotion_in_fees(client, user):
    create_sale(user, fee_cents=397, label_cents=125, promo_fee_cents=60)

    assert get_dashboard(client)["totals"] == {
        "revenueCents": 3000,
        "feeCents": 457,
        "shippingCents": 125,
        "netCents": 2418,
        "saleCount": 1,
        "pendingCount": 0,
    }


def test_other_sellers_sales_are_excluded(client):
    create_sale(create_user())

    dashboard = get_dashboard(client)

    assert (dashboard["totals"]["saleCount"], dashboard["hasSales"]) == (0, False)


def test_new_years_eve_sale_stays_in_the_sellers_year(client, user):
    create_sale(user, sold_at=datetime(2026, 1, 1, 4, 59, tzinfo=UTC))

    dashboard = get_dashboard(client, "year", "2025-06-01")

    assert dashboard["buckets"][11]["saleCount"] == 1
    assert dashboard["recentSales"][0]["soldOn"] == "2025-12-31"


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [
        ("day", ("2024-02-27", "2024-02-28", "2024-02-28", "2024-02-29")),
        ("week", ("2024-02-18", "2024-02-25", "2024-03-02", "2024-03-03")),
        ("month", ("2024-01-01", "2024-02-01", "2024-02-29", "2024-03-01")),
        ("year", ("2023-01-01", "2024-01-01", "2024-12-31", "2025-01-01")),
    ],
)
def test_period_names_its_range_and_neighbours(client, period, expected_dates):
    dashboard = get_dashboard(client, period, "2024-02-28")

    names = ("previousDate", "startDate", "endDate", "nextDate")
    assert tuple(dashboard[name] for name in names) == expected_dates


@pytest.mark.parametrize(
    ("date", "expected_count"), [("2026-03-08", 23), ("2026-03-09", 24), ("2026-11-01", 25)]
)
def test_day_has_a_bucket_for_each_of_its_hours(client, date, expected_count):
    assert len(get_dashboard(client, "day", date)["buckets"]) == expected_count


def test_current_period_has_no_next_and_marks_future_buckets(client):
    with time_machine.travel(MARCH_NOON):
        dashboard = client.get("/dashboard?period=week").json

    assert dashboard["nextDate"] is None
    assert [bucket["isFuture"] for bucket in dashboard["buckets"]] == [False] * 3 + [True] * 4


def test_change_compares_with_the_previous_period(client, user):
    create_sale(user, item_cents=2000, sold_at=MARCH_NOON - timedelta(days=20))
    create_sale(user, item_cents=2500)

    dashboard = get_dashboard(client)

    assert (dashboard["netChangeCents"], dashboard["netChangePercent"]) == (500, 25)


@pytest.mark.parametrize(
    ("period", "previous_time"),
    [
        ("day", datetime(2026, 3, 9, 11, tzinfo=NEW_YORK)),
        # Daylight-saving time began between this time and now.
        ("week", datetime(2026, 3, 3, 11, tzinfo=NEW_YORK)),
        ("month", datetime(2026, 2, 10, 11, tzinfo=NEW_YORK)),
        ("year", datetime(2025, 3, 10, 11, tzinfo=NEW_YORK)),
    ],
)
def test_current_period_is_compared_with_the_same_part_of_the_previous_one(
    client, user, period, previous_time
):
    create_sale(user, item_cents=2000, sold_at=previous_time - timedelta(minutes=1))
    create_sale(user, item_cents=9000, sold_at=previous_time + timedelta(minutes=1))

    with time_machine.travel(datetime(2026, 3, 10, 11, tzinfo=NEW_YORK).timestamp()):
        dashboard = get_dashboard(client, period, "2026-03-10")

    assert dashboard["previousTotals"]["netCents"] == 2000


def test_end_of_a_long_month_is_compared_with_all_of_a_short_one(client, user):
    create_sale(user, item_cents=2000, sold_at=datetime(2026, 2, 28, 23, tzinfo=NEW_YORK))
    create_sale(user, item_cents=9000, sold_at=datetime(2026, 3, 1, 1, tzinfo=NEW_YORK))

    with time_machine.travel(datetime(2026, 3, 30, 16, tzinfo=UTC)):
        dashboard = get_dashboard(client)

    assert dashboard["previousTotals"]["netCents"] == 2000


def test_change_from_a_loss_has_no_percentage(client, user):
    create_sale(user, refund_cents=3000, fee_cents=40, sold_at=MARCH_NOON - timedelta(days=20))

    dashboard = get_dashboard(client)

    assert (dashboard["netChangeCents"], dashboard["netChangePercent"]) == (40, None)


def test_recent_sale_shows_its_card(client, user):
    create_sale(user, card_id=create_card(user, has_images=True).id)

    [sale] = get_dashboard(client)["recentSales"]

    assert sale["player"] == "Mateo Vargas"
    assert client.get(sale["thumbnailUrl"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("query", ["period=decade", "date=0001-01-01", "date=9999-12-31"])
def test_invalid_period_is_refused(client, query):
    assert client.get(f"/dashboard?{query}").status_code == 422


def test_sales_are_paged_newest_first(client, user):
    sales = [create_sale(user, sold_at=MARCH_NOON - timedelta(days=days)) for days in range(3)]

    first_page = client.get("/sales?limit=2").json
    last_page = client.get("/sales", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [sale["id"] for sale in first_page["sales"] + last_page["sales"]]
    assert listed_ids == [str(sale.id) for sale in sales]


def test_sales_can_be_found_by_card(client, user):
    create_sale(user)
    sale = create_sale(user, card_id=create_card(user).id)

    sales = client.get(f"/sales?cardId={sale.card_id}").json["sales"]

    assert [entry["id"] for entry in sales] == [str(sale.id)]


def test_pending_sales_can_be_listed_alone(client, user):
    create_sale(user)
    create_sale(user, pending_costs=["shipping"])

    sales = client.get("/sales?isPending=true").json["sales"]

    assert [sale["pendingCosts"] for sale in sales] == [["shipping"]]


def test_another_sellers_sale_cannot_be_read_or_changed(client):
    sale = create_sale(create_user())

    read = client.get(f"/sales/{sale.id}")
    write = client.put(f"/sales/{sale.id}/postage", json={"postageCents": 82})

    assert (read.status_code, write.status_code) == (404, 404)
    assert sale.external_postage_cents == 0
