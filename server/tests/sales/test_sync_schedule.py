"""When a sync reads what, and how it recovers."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.ebay import connect_seller
from dev.fake_ebay import Fault
from flipstack.database import db, get_utc_now
from flipstack.ebay import finances, orders
from flipstack.sales.ingestion import store_orders
from flipstack.sales.jobs import sync_due_account
from flipstack.sales.models import Order
from flipstack.sales.sync import REQUEST_LIMIT
from tests.sales.support import get_only_sale, list_card, sync_and_get_sale, sync_sales
from tests.support import run_until_idle


def travel_forward(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


@pytest.fixture
def order(seller, fake_ebay):
    return fake_ebay.orders.buy(list_card(seller).listing_id)


@pytest.fixture
def settled_order(client, fake_ebay, order):
    fake_ebay.orders.buy_label(order.order_id, 693)
    sync_sales(client)
    return order


def test_sync_without_a_connection_does_nothing(client):
    assert sync_sales(client) == {"newSaleCount": 0, "syncedAt": None}


def test_seller_who_listed_nothing_uses_no_quota(client, seller, fake_ebay):
    sync_sales(client)

    assert fake_ebay.get_calls("get_orders") + fake_ebay.get_calls("get_transactions") == []


def test_job_records_a_sale_while_the_app_is_closed(client, order):
    run_until_idle(sync_due_account)

    assert get_only_sale(client)["orderId"] == order.order_id


@pytest.mark.parametrize(("minutes", "expected_call_count"), [(14, 1), (16, 2)])
def test_job_waits_15_minutes_after_any_sync(
    fake_ebay, settled_order, minutes, expected_call_count
):
    with travel_forward(minutes=minutes):
        run_until_idle(sync_due_account)

    assert len(fake_ebay.get_calls("get_orders")) == expected_call_count


def test_concurrent_syncs_record_a_sale_once(client, order):
    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(sync_sales, [client] * 4))

    assert sum(result["newSaleCount"] for result in results) == 1
    assert get_only_sale(client)["feeCents"] == 504


def test_older_snapshot_does_not_replace_a_newer_one(client, seller, settled_order):
    stored_order = db.session.scalars(select(Order)).one()
    snapshot = stored_order.snapshot
    earlier_time = snapshot.modified_at - timedelta(seconds=1)
    older_snapshot = replace(snapshot, is_fulfilled=False, modified_at=earlier_time)

    changes = store_orders(seller.id, stored_order.account_id, [older_snapshot])

    assert not changes.has_changes


def test_every_page_is_read(client, seller, fake_ebay, monkeypatch):
    monkeypatch.setattr(orders, "PAGE_SIZE", 2)
    monkeypatch.setattr(finances, "PAGE_SIZE", 2)
    for _ in range(3):
        fake_ebay.orders.buy(list_card(seller).listing_id)

    sync_sales(client)

    sales = client.get("/sales").json["sales"]
    assert [sale["pendingCosts"] for sale in sales] == [["shipping"]] * 3


@pytest.mark.parametrize("delay", [{"hours": 3}, {"days": 10}])
def test_order_that_becomes_searchable_late_is_found(client, fake_ebay, order, delay):
    del fake_ebay.state.orders[order.order_id]
    with travel_forward(**delay):
        sync_sales(client)
        fake_ebay.state.orders[order.order_id] = order

        with travel_forward(days=1):
            sale = sync_and_get_sale(client)

    assert sale["pendingCosts"] == ["shipping"]


def test_finances_is_not_polled_when_nothing_is_pending(client, fake_ebay, settled_order):
    sync_sales(client)

    assert len(fake_ebay.get_calls("get_transactions")) == 1


def test_daily_poll_finds_a_dispute_on_a_settled_order(client, fake_ebay, settled_order):
    fake_ebay.orders.open_dispute(settled_order.order_id, 2995)

    with travel_forward(hours=25):
        assert sync_and_get_sale(client)["status"] == "disputed"


def test_ad_fee_that_never_comes_stops_being_pending(client, seller, fake_ebay):
    fake_ebay.orders.buy(list_card(seller, promote=True).listing_id)
    sync_sales(client)

    with travel_forward(days=15):
        assert sync_and_get_sale(client)["pendingCosts"] == ["shipping"]


def test_fees_stay_pending_when_finances_refuses(client, fake_ebay, order):
    fake_ebay.get_seller().requires_signed_finances = True

    sale = sync_and_get_sale(client)

    assert (sale["feeCents"], sale["pendingCosts"]) == (504, ["fees", "shipping"])


def test_costs_are_read_after_a_finances_outage(client, fake_ebay, order):
    fake_ebay.orders.buy_label(order.order_id, 693)
    fake_ebay.faults.inject("get_transactions", Fault.ERROR_BEFORE_COMMIT, count=None)
    sync_sales(client)
    fake_ebay.faults.clear()

    assert sync_and_get_sale(client)["pendingCosts"] == []


def test_outage_is_reported_and_keeps_the_connection(client, seller, fake_ebay, order):
    fake_ebay.faults.inject("get_orders", Fault.ERROR_BEFORE_COMMIT, count=None)

    response = client.post("/sales/sync")

    assert (response.status_code, seller.marketplace_connected) == (503, True)


def test_revoked_grant_asks_for_reconnection(client, fake_ebay, order):
    fake_ebay.revoke_tokens()

    response = client.post("/sales/sync")

    assert (response.status_code, response.json["code"]) == (401, "reauth")


def test_job_disconnects_a_revoked_grant(seller, fake_ebay, order):
    fake_ebay.revoke_tokens()

    run_until_idle(sync_due_account)

    assert not seller.marketplace_connected


def test_reconnection_backfills_the_missed_months(client, seller, fake_ebay):
    listing_id = list_card(seller).listing_id
    sync_sales(client)
    fake_ebay.revoke_tokens()
    client.post("/sales/sync")
    fake_ebay.orders.buy(listing_id)

    with travel_forward(days=60):
        connect_seller(seller, fake_ebay)
        sale = sync_and_get_sale(client)

    assert sale["pendingCosts"] == ["shipping"]


def test_requests_beyond_the_limit_are_refused(client, seller):
    for _ in range(REQUEST_LIMIT.max_count):
        REQUEST_LIMIT.consume(str(seller.id))
    db.session.commit()

    assert client.post("/sales/sync").status_code == 429
