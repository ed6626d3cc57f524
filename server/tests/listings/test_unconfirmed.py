"""A publish whose outcome eBay cannot be asked for."""

import pytest

from dev.ebay import connect_seller
from dev.fake_ebay import EbayError
from flipstack.cards.states import CardStatus
from flipstack.listings.check_schedule import RECHECK_DELAY
from flipstack.listings.monitor import CHECK_LEASE
from flipstack.listings.task_queue import LEASE_DURATION
from tests.listings.support import (
    get_blocker_codes,
    get_live_ids,
    get_progress,
    is_card_deleted,
    list_cards,
    publish_with_unknown_outcome,
    request_publish,
    run_all_retries,
    run_monitor,
    run_worker,
    run_worker_until_killed,
    start_outage,
)


@pytest.fixture
def live_card(client, card, fake_ebay):
    """A card that went live as the seller's grant was revoked."""
    publish_with_unknown_outcome(client, card, fake_ebay, goes_live=True)
    return card


def test_card_leaves_publishing_and_says_what_to_do(live_card):
    assert live_card.status is CardStatus.FAILED
    assert live_card.error_message.startswith("Reconnect your eBay account")
    assert "couldn’t confirm" in live_card.error_message


def test_reconnecting_adopts_the_live_listing(client, user, live_card, fake_ebay):
    connect_seller(user, fake_ebay)

    run_monitor()

    assert live_card.status is CardStatus.LISTED
    assert get_live_ids(fake_ebay) == [live_card.listing_id]
    assert get_progress(client)["succeededCount"] == 1


def test_reconnecting_releases_a_card_that_did_not_go_live(client, user, card, fake_ebay):
    publish_with_unknown_outcome(client, card, fake_ebay, goes_live=False)
    connect_seller(user, fake_ebay)

    run_monitor()
    list_cards(client, card)

    assert get_live_ids(fake_ebay) == [card.listing_id]


def test_edited_card_cannot_be_published_before_the_check(client, user, live_card, fake_ebay):
    client.patch(f"/cards/{live_card.id}", json={"priceCents": 1500, "markReady": True})
    connect_seller(user, fake_ebay)

    assert request_publish(client, live_card).json["code"] == "publish_blocked"


def test_edited_card_shows_what_is_live_after_the_check(client, user, live_card, fake_ebay):
    client.patch(f"/cards/{live_card.id}", json={"priceCents": 1500, "markReady": True})
    connect_seller(user, fake_ebay)

    run_monitor()

    assert (live_card.status, live_card.price_cents) == (CardStatus.LISTED, 1200)
    assert "went live after all" in live_card.listing_notice


def test_card_cannot_be_published_on_another_account(client, user, live_card, fake_ebay):
    connect_seller(user, fake_ebay, "other_seller")

    run_monitor()

    assert get_blocker_codes(client, live_card) == ["unconfirmed"]


def test_card_cannot_be_deleted_while_ebay_cannot_be_asked(client, live_card):
    response = client.delete(f"/cards/{live_card.id}")

    assert response.json["code"] == "reauth"
    assert not is_card_deleted(live_card.id)


def test_card_cannot_be_deleted_as_a_draft(client, live_card):
    assert client.delete(f"/cards/{live_card.id}?draftOnly=true").json["code"] == "card_locked"


def test_deleting_after_a_reconnect_ends_the_listing(client, user, live_card, fake_ebay):
    connect_seller(user, fake_ebay)

    response = client.delete(f"/cards/{live_card.id}")

    assert response.status_code == 204
    assert get_live_ids(fake_ebay) == []


def test_card_that_sold_meanwhile_becomes_sold(user, live_card, fake_ebay):
    fake_ebay.orders.buy(*get_live_ids(fake_ebay))
    connect_seller(user, fake_ebay)

    run_monitor()

    assert live_card.status is CardStatus.SOLD


def test_listing_that_ended_meanwhile_becomes_ended(user, live_card, fake_ebay):
    fake_ebay.end_listing(*get_live_ids(fake_ebay))
    connect_seller(user, fake_ebay)

    run_monitor()

    assert live_card.status is CardStatus.ENDED


def test_long_outage_is_resolved_when_ebay_returns(client, card, fake_ebay, clock):
    request_publish(client, card)
    run_worker_until_killed(fake_ebay, "publish_offer")
    start_outage(fake_ebay)
    clock.shift(LEASE_DURATION)
    run_worker()
    run_all_retries(clock)
    run_monitor()
    codes_during_outage = get_blocker_codes(client, card)

    fake_ebay.faults.clear()
    clock.shift(CHECK_LEASE)
    run_monitor()

    assert codes_during_outage == ["unconfirmed"]
    assert get_live_ids(fake_ebay) == [card.listing_id]


def test_refused_lookup_does_not_count_as_not_live(client, card, fake_ebay, clock):
    request_publish(client, card)
    run_worker_until_killed(fake_ebay, "publish_offer")
    fake_ebay.faults.inject("get_offers", EbayError(403, 1100, "Access denied"), count=None)

    clock.shift(LEASE_DURATION)
    run_worker()

    assert get_blocker_codes(client, card) == ["unconfirmed"]


def test_seller_can_release_a_card_of_a_lost_account(client, user, live_card, fake_ebay):
    connect_seller(user, fake_ebay, "other_seller")

    client.post(f"/cards/{live_card.id}/listing/forget")

    assert get_blocker_codes(client, live_card) == []


def test_forgotten_duplicate_is_ended_when_its_account_returns(
    client, user, live_card, fake_ebay, clock
):
    connect_seller(user, fake_ebay, "other_seller")
    client.post(f"/cards/{live_card.id}/listing/forget")
    list_cards(client, live_card)
    connect_seller(user, fake_ebay)

    clock.shift(RECHECK_DELAY)
    run_monitor()

    assert get_live_ids(fake_ebay) == [live_card.listing_id]


def test_listing_of_the_connected_account_cannot_be_forgotten(client, listed_card):
    response = client.post(f"/cards/{listed_card.id}/listing/forget")

    assert response.json["code"] == "account_connected"
