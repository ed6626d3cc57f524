from datetime import timedelta

import pytest

from dev.ebay import connect_seller
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.listings.progress import RESULT_RETENTION, delete_expired_results
from flipstack.listings.task_queue import claim_next_task
from tests.factories import create_ready_card, create_user
from tests.listings.support import (
    TITLE_REFUSAL,
    get_live_ids,
    get_progress,
    list_cards,
    request_publish,
    run_after_call,
    run_worker,
    start_outage,
)
from tests.support import create_signed_in_client


@pytest.fixture
def refused_card(client, user, fake_ebay):
    """The second card of a finished publish of two."""
    cards = [create_ready_card(user), create_ready_card(user)]
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL, skip_count=1)
    list_cards(client, *cards)
    return cards[1]


def get_counts(progress):
    return progress["pendingCount"], progress["succeededCount"], progress["failedCount"]


def test_accepted_cards_are_pending(client, card):
    response = request_publish(client, card)

    assert get_counts(response.json) == (1, 0, 0)
    assert card.status is CardStatus.PUBLISHING


def test_another_device_sees_each_result_with_failures_first(user, refused_card):
    failure, success = get_progress(create_signed_in_client(user))["items"]

    assert (failure["cardId"], failure["failureCode"]) == (str(refused_card.id), "refused")
    assert failure["message"] == "eBay says: The title is not allowed."
    assert success["listingUrl"].startswith("https://www.ebay.com/itm/")


@pytest.mark.usefixtures("refused_card")
def test_another_user_sees_no_results():
    assert get_progress(create_signed_in_client(create_user()))["items"] == []


def test_retry_replaces_only_the_failed_result(client, refused_card):
    list_cards(client, refused_card)

    assert get_counts(get_progress(client)) == (0, 2, 0)


@pytest.mark.usefixtures("refused_card")
def test_unrelated_publish_starts_a_new_progress(client, card):
    assert request_publish(client, card).json["totalCount"] == 1


@pytest.mark.usefixtures("refused_card")
def test_results_can_be_dismissed(client):
    client.delete("/listings/progress")

    assert get_progress(client)["totalCount"] == 0


def test_dismissing_keeps_pending_work(client, card):
    request_publish(client, card)

    client.delete("/listings/progress")
    run_worker()

    assert card.status is CardStatus.LISTED


@pytest.mark.usefixtures("listed_card")
def test_old_results_are_deleted(client, clock):
    clock.shift(RESULT_RETENTION + timedelta(minutes=1))

    delete_expired_results()

    assert get_progress(client)["totalCount"] == 0


def test_delayed_card_says_that_it_will_be_retried(client, card, fake_ebay):
    start_outage(fake_ebay)

    list_cards(client, card)

    item = get_progress(client)["items"][0]
    assert item["status"] == "pending"
    assert "keep trying" in item["message"]


def test_failed_promotion_is_a_notice_on_a_success(client, user, fake_ebay):
    fake_ebay.get_seller().is_eligible_for_ads = False

    list_cards(client, create_ready_card(user, promote=True))

    [item] = get_progress(client)["items"]
    assert item["status"] == "succeeded"
    assert "not promoted" in item["message"]


def test_stopping_during_an_upload_publishes_nothing(client, card, marketplace, fake_ebay):
    with run_after_call(marketplace, "upload_image", lambda: client.post("/listings/stop")):
        list_cards(client, card)

    assert card.status is CardStatus.FAILED
    assert get_live_ids(fake_ebay) == []


def test_stopping_leaves_a_card_that_was_already_sent(client, card, marketplace):
    with run_after_call(marketplace, "publish_listing", lambda: client.post("/listings/stop")):
        list_cards(client, card)

    assert card.status is CardStatus.LISTED


def test_sellers_take_turns(client, user, fake_ebay):
    other_user = create_user()
    connect_seller(other_user, fake_ebay, "other_seller")
    request_publish(client, *(create_ready_card(user) for _ in range(4)))
    other_cards = [create_ready_card(other_user) for _ in range(2)]
    request_publish(create_signed_in_client(other_user), *other_cards)

    user_ids = [claim_next_task().user_id for _ in range(4)]

    assert user_ids.count(other_user.id) == 2


def test_no_database_connection_is_held_during_ebay_calls(client, user, fake_ebay):
    request_publish(client, create_ready_card(user, promote=True))
    db.session.commit()
    pool, connection_counts = db.engine.pool, []
    for operation in ("create_image_from_file", "publish_offer", "create_campaign"):
        fake_ebay.faults.inject(operation, lambda: connection_counts.append(pool.checkedout()))

    run_worker()

    assert connection_counts == [0, 0, 0]
