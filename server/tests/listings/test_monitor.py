from datetime import timedelta

import pytest

from dev.ebay import connect_seller
from dev.fake_ebay import EbayError, Fault
from flipstack.cards.states import CardStatus
from flipstack.listing_options import ListingFormat
from flipstack.listings.check_schedule import (
    DAILY_CHECK_BUDGET,
    MIN_CHECK_INTERVAL,
    RECHECK_DELAY,
    calculate_check_interval,
)
from flipstack.listings.details import VIEWED_LISTING_MAX_AGE
from flipstack.listings.lifecycle import PAYMENT_WINDOW
from flipstack.listings.monitor import check_next_listing
from flipstack.sales.sync import sync_sales
from tests.factories import create_ready_card
from tests.listings.support import (
    get_blocker_codes,
    get_live_ids,
    list_cards,
    request_publish,
    run_after_call,
    run_monitor,
    run_worker,
    start_outage,
)


@pytest.fixture
def run_next_check(clock):
    def run():
        clock.shift(MIN_CHECK_INTERVAL)
        run_monitor()

    return run


@pytest.fixture
def auction_card(client, user):
    card = create_ready_card(user, format=ListingFormat.AUCTION, auction_days=1)
    list_cards(client, card)
    return card


@pytest.fixture
def won_card(auction_card, fake_ebay, run_next_check):
    fake_ebay.place_bid(auction_card.listing_id, 1500)
    fake_ebay.end_auction(auction_card.listing_id)
    run_next_check()
    return auction_card


@pytest.fixture
def earlier_listing_id(client, listed_card, fake_ebay):
    """The listing of a card that then ended. It is still buyable, as it is during a checkout."""
    client.post(f"/cards/{listed_card.id}/listing/end")
    fake_ebay.get_listing(listed_card.listing_id).status = "ACTIVE"
    return listed_card.listing_id


def test_live_listing_is_checked_once_an_interval(listed_card, fake_ebay, run_next_check):
    call_count, version = len(fake_ebay.get_calls()), listed_card.version

    run_monitor()
    run_next_check()

    assert len(fake_ebay.get_calls()) == call_count + 1
    assert listed_card.version == version


def test_interval_grows_to_keep_checks_within_the_daily_budget():
    active_count = 3 * DAILY_CHECK_BUDGET

    assert calculate_check_interval(active_count) == timedelta(days=3)


def test_purchase_marks_the_card_sold(listed_card, fake_ebay, run_next_check):
    fake_ebay.orders.buy(listed_card.listing_id)

    run_next_check()

    assert listed_card.status is CardStatus.SOLD


@pytest.mark.parametrize(
    ("remote_status", "expected_notice"),
    [("ENDED", "was ended on eBay"), ("EBAY_ENDED", "eBay removed")],
)
def test_ending_on_ebay_is_explained(
    listed_card, fake_ebay, run_next_check, remote_status, expected_notice
):
    fake_ebay.end_listing(listed_card.listing_id, remote_status)

    run_next_check()

    assert listed_card.status is CardStatus.ENDED
    assert expected_notice in listed_card.listing_notice


def test_auction_is_checked_just_after_it_expires(auction_card, clock):
    clock.shift(timedelta(hours=23, minutes=50))
    run_monitor()

    clock.shift(timedelta(minutes=12))
    run_monitor()

    assert auction_card.status is CardStatus.ENDED
    assert auction_card.listing_notice == "The auction ended without a winner."


def test_won_auction_cannot_be_relisted(client, won_card):
    assert won_card.status is CardStatus.ENDED
    assert get_blocker_codes(client, won_card) == ["awaiting_payment"]
    assert not client.get(f"/cards/{won_card.id}/listing").json["canRelist"]


def test_won_auction_is_sold_at_checkout(user, won_card, fake_ebay):
    fake_ebay.orders.buy(won_card.listing_id)

    sync_sales(user.id)

    assert (won_card.status, won_card.listing_notice) == (CardStatus.SOLD, None)


def test_unpaid_auction_is_released_after_the_payment_window(user, won_card, clock):
    clock.shift(PAYMENT_WINDOW)

    run_monitor()

    assert "you can list this card again" in won_card.listing_notice


def test_unpaid_purchase_is_released_after_the_payment_window(
    client, user, listed_card, fake_ebay, run_next_check, clock
):
    fake_ebay.orders.buy(listed_card.listing_id).is_paid = False
    run_next_check()
    sync_sales(user.id)

    clock.shift(PAYMENT_WINDOW)
    run_monitor()

    assert listed_card.status is CardStatus.ENDED
    assert "you can list this card again" in listed_card.listing_notice


def test_paid_purchase_stays_sold_after_the_payment_window(
    user, listed_card, fake_ebay, run_next_check, clock
):
    fake_ebay.orders.buy(listed_card.listing_id)
    run_next_check()
    sync_sales(user.id)

    clock.shift(PAYMENT_WINDOW)
    run_monitor()

    assert listed_card.status is CardStatus.SOLD


def test_cancelled_unpaid_order_releases_a_won_card(client, user, won_card, fake_ebay):
    order = fake_ebay.orders.buy(won_card.listing_id, delays_sale_transaction=True)
    order.is_paid, order.is_cancelled = False, True

    result = sync_sales(user.id)

    assert result.new_sale_count == 0
    assert get_blocker_codes(client, won_card) == []


@pytest.mark.parametrize("cancelled_index", [0, 1])
def test_cancelling_one_of_two_orders_keeps_the_card_sold(
    user, listed_card, fake_ebay, cancelled_index
):
    first_order = fake_ebay.orders.buy(listed_card.listing_id)
    fake_ebay.get_listing(listed_card.listing_id).restock()
    orders = [first_order, fake_ebay.orders.buy(listed_card.listing_id)]
    sync_sales(user.id)

    fake_ebay.orders.cancel(orders[cancelled_index].order_id)
    sync_sales(user.id)

    assert listed_card.status is CardStatus.SOLD


def test_cancelled_order_lets_the_card_be_relisted(client, user, listed_card, fake_ebay):
    order = fake_ebay.orders.buy(listed_card.listing_id)
    sync_sales(user.id)
    fake_ebay.orders.cancel(order.order_id)
    sync_sales(user.id)

    list_cards(client, listed_card)

    assert get_live_ids(fake_ebay) == [listed_card.listing_id]


def test_order_for_an_earlier_listing_ends_the_relisting(
    client, user, listed_card, earlier_listing_id, fake_ebay
):
    fake_ebay.orders.buy(earlier_listing_id)
    list_cards(client, listed_card)

    result = sync_sales(user.id)
    run_monitor()

    assert result.new_sale_count == 1
    assert (listed_card.status, listed_card.listing_id) == (CardStatus.SOLD, earlier_listing_id)
    assert get_live_ids(fake_ebay) == []


def test_order_for_an_earlier_listing_stops_a_queued_relist(
    client, user, listed_card, earlier_listing_id, fake_ebay
):
    fake_ebay.orders.buy(earlier_listing_id)
    request_publish(client, listed_card)

    sync_sales(user.id)
    run_worker()

    assert listed_card.status is CardStatus.SOLD
    assert get_live_ids(fake_ebay) == []


def test_win_discovered_after_a_relist_ends_the_relisting(client, auction_card, fake_ebay, clock):
    first_listing = fake_ebay.get_listing(auction_card.listing_id)
    clock.shift(timedelta(days=2))
    run_monitor()
    list_cards(client, auction_card)
    first_listing.sold_quantity = 1

    clock.shift(RECHECK_DELAY)
    run_monitor()

    assert get_blocker_codes(client, auction_card) == ["awaiting_payment"]
    assert get_live_ids(fake_ebay) == []


def test_seller_is_told_when_a_relisting_of_a_sold_card_cannot_be_ended(
    client, user, listed_card, earlier_listing_id, fake_ebay
):
    fake_ebay.orders.buy(earlier_listing_id)
    list_cards(client, listed_card)
    fake_ebay.faults.inject("withdraw_offer", EbayError(400, 25002, "It has bids."))

    sync_sales(user.id)
    run_monitor()

    assert "second listing on eBay" in listed_card.listing_notice


def test_check_does_not_undo_an_ending_that_overtook_it(client, listed_card, marketplace, clock):
    end_path = f"/cards/{listed_card.id}/listing/end"
    clock.shift(MIN_CHECK_INTERVAL)

    with run_after_call(marketplace, "find_listing", lambda: client.post(end_path)):
        run_monitor()

    assert listed_card.status is CardStatus.ENDED


def test_outage_leaves_the_card_listed(listed_card, fake_ebay, run_next_check):
    start_outage(fake_ebay)

    run_next_check()

    assert listed_card.status is CardStatus.LISTED


@pytest.mark.usefixtures("listed_card")
def test_exhausted_quota_pauses_the_monitor(fake_ebay, clock):
    fake_ebay.faults.inject("get_offers", Fault.RATE_LIMIT, count=None)
    clock.shift(MIN_CHECK_INTERVAL)

    assert check_next_listing() is False


def test_listing_is_not_looked_up_on_another_account(user, listed_card, fake_ebay, run_next_check):
    connect_seller(user, fake_ebay, "other_seller")

    run_next_check()

    assert listed_card.status is CardStatus.LISTED


def test_viewing_a_listing_brings_its_check_forward(client, listed_card, fake_ebay, clock):
    fake_ebay.end_listing(listed_card.listing_id)
    clock.shift(VIEWED_LISTING_MAX_AGE)

    client.get(f"/cards/{listed_card.id}/listing")
    run_monitor()

    assert listed_card.status is CardStatus.ENDED
