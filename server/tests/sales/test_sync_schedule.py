"""When a sync reads what, and how it recovers."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import select, text
from tenacity import Retrying, stop_after_delay, wait_fixed

from dev.ebay import connect_seller
from dev.fake_ebay import Fault
from flipstack.cards.models import Card
from flipstack.connections.queries import find_connection
from flipstack.database import db, get_utc_now
from flipstack.ebay import finances, orders
from flipstack.sales.ingestion import store_orders
from flipstack.sales.jobs import sync_due_account
from flipstack.sales.models import Order, SyncCursor
from flipstack.sales.sync import REQUEST_LIMIT, postpone_next_sync
from tests.connections.support import advance_clock
from tests.factories import create_user
from tests.sales.support import get_only_sale, list_card, sync_and_get_sale, sync_sales
from tests.support import run_until_idle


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
    with advance_clock(minutes=minutes):
        run_until_idle(sync_due_account)

    assert len(fake_ebay.get_calls("get_orders")) == expected_call_count


def test_concurrent_syncs_record_a_sale_once(client, order):
    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(sync_sales, [client] * 4))

    assert sum(result["newSaleCount"] for result in results) == 1
    assert get_only_sale(client)["feeCents"] == 504


def wait_until_a_lock_is_awaited():
    statement = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    for attempt in Retrying(stop=stop_after_delay(20), wait=wait_fixed(0.02), reraise=True):
        with attempt:
            assert db.session.scalar(statement) > 0


@pytest.mark.parametrize("is_first_card_sold", [True, False])
def test_sync_locks_cards_in_the_order_that_bulk_changes_do(
    client, seller, fake_ebay, is_first_card_sold
):
    """An unsold card is locked too, because the other card's sale is a new comp for it."""
    first_card, second_card = (list_card(seller, id=UUID(int=index)) for index in (1, 2))
    fake_ebay.orders.buy(second_card.listing_id)
    if is_first_card_sold:
        fake_ebay.orders.buy(first_card.listing_id)
    db.session.refresh(first_card, with_for_update=True)

    with ThreadPoolExecutor(1) as executor:
        executor.submit(sync_sales, client)
        wait_until_a_lock_is_awaited()
        unlocked_ids = db.session.scalars(select(Card.id).with_for_update(skip_locked=True)).all()
        db.session.rollback()

    assert second_card.id in unlocked_ids


def test_job_syncs_the_most_overdue_account_first(seller, fake_ebay):
    overdue_seller = create_user()
    connect_seller(overdue_seller, fake_ebay, "overdue_seller")
    for user, hours in ((seller, 1), (overdue_seller, 2)):
        cursor = postpone_next_sync(user.id, find_connection(user.id).account_id)
        cursor.due_at = get_utc_now() - timedelta(hours=hours)
    db.session.commit()

    sync_due_account()

    postponed_cursors = select(SyncCursor.user_id).where(SyncCursor.due_at > get_utc_now())
    assert db.session.scalars(postponed_cursors).all() == [overdue_seller.id]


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
    with advance_clock(**delay):
        sync_sales(client)
        fake_ebay.state.orders[order.order_id] = order

        with advance_clock(days=1):
            sale = sync_and_get_sale(client)

    assert sale["pendingCosts"] == ["shipping"]


def test_finances_is_not_polled_when_nothing_is_pending(client, fake_ebay, settled_order):
    sync_sales(client)

    assert len(fake_ebay.get_calls("get_transactions")) == 1


def test_daily_poll_finds_a_dispute_on_a_settled_order(client, fake_ebay, settled_order):
    fake_ebay.orders.open_dispute(settled_order.order_id, 2995)

    with advance_clock(hours=25):
        assert sync_and_get_sale(client)["status"] == "disputed"


def test_ad_fee_that_never_comes_stops_being_pending(client, seller, fake_ebay):
    fake_ebay.orders.buy(list_card(seller, promote=True).listing_id)
    sync_sales(client)

    with advance_clock(days=15):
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

    with advance_clock(days=60):
        connect_seller(seller, fake_ebay)
        sale = sync_and_get_sale(client)

    assert sale["pendingCosts"] == ["shipping"]


def test_requests_beyond_the_limit_are_refused(client, seller):
    for _ in range(REQUEST_LIMIT.max_count):
        REQUEST_LIMIT.consume(str(seller.id))
    db.session.commit()

    assert client.post("/sales/sync").status_code == 429
