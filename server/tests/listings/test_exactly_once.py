"""Each fault ends with at most one live listing, which the card tracks."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.ebay import connect_seller
from dev.fake_ebay import EbayError, Fault
from flipstack.cards.states import CardStatus
from flipstack.connections.credentials import get_seller_credentials
from flipstack.database import db
from flipstack.listings.check_schedule import RECHECK_DELAY
from flipstack.listings.jobs import run_next_task
from flipstack.listings.queries import find_current_listing
from flipstack.listings.task_queue import LEASE_DURATION, RETRY_DELAYS, claim_next_task
from tests.factories import create_ready_card
from tests.listings.support import (
    TITLE_REFUSAL,
    build_confirmation,
    get_live_ids,
    get_progress,
    list_cards,
    request_publish,
    run_after_call,
    run_all_retries,
    run_monitor,
    run_worker,
    run_worker_until_killed,
    start_outage,
)
from tests.support import create_signed_in_client, run_until_idle

WRITE_OPERATIONS = [
    "create_image_from_file",
    "create_or_replace_inventory_item",
    "create_offer",
    "publish_offer",
]


def assert_listed_once(fake_ebay, *cards):
    assert {card.status for card in cards} == {CardStatus.LISTED}
    assert sorted(fake_ebay.state.listings) == sorted(card.listing_id for card in cards)


@pytest.fixture
def abandoned_content(client, card, fake_ebay):
    """The content of a publish that was sent, and that eBay then reported as not live."""
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL)
    list_cards(client, card)
    return find_current_listing(card).content


def test_double_tap_is_accepted_and_publishes_once(client, card, fake_ebay):
    confirmation = build_confirmation(client, card)

    responses = [client.post("/listings/publish", json=confirmation) for _ in range(2)]
    run_worker()

    assert [response.status_code for response in responses] == [202, 202]
    assert_listed_once(fake_ebay, card)


def test_request_replayed_after_listing_publishes_nothing(client, card, fake_ebay):
    confirmation = build_confirmation(client, card)
    list_cards(client, card)

    client.post("/listings/publish", json=confirmation)
    run_worker()

    assert_listed_once(fake_ebay, card)


def test_concurrent_devices_publish_once(client, user, fake_ebay):
    cards = [create_ready_card(user) for _ in range(3)]
    requests = [
        (create_signed_in_client(user), build_confirmation(client, *ordered_cards))
        for ordered_cards in (cards, cards[::-1], cards)
    ]

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(device.post, "/listings/publish", json=confirmation)
            for device, confirmation in requests
        ]
    run_worker()

    assert {future.result().status_code for future in futures} == {202}
    assert_listed_once(fake_ebay, *cards)


def test_concurrent_workers_send_each_card_once(app, client, user, fake_ebay):
    cards = [create_ready_card(user) for _ in range(12)]
    request_publish(client, *cards)

    def run_worker_thread(_index):
        with app.app_context():
            run_until_idle(run_next_task)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(run_worker_thread, range(6)))
    db.session.expire_all()

    assert_listed_once(fake_ebay, *cards)
    assert len(fake_ebay.get_calls("publish_offer")) == len(cards)


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_killed_worker_is_replaced_when_its_lease_expires(
    client, card, fake_ebay, clock, operation
):
    request_publish(client, card)
    run_worker_until_killed(fake_ebay, operation)

    clock.shift(LEASE_DURATION)
    run_worker()

    assert_listed_once(fake_ebay, card)


def test_leased_task_is_not_claimed_again(client, card):
    request_publish(client, card)
    claim_next_task()

    assert claim_next_task() is None


def test_card_that_kills_every_worker_is_failed(client, card, fake_ebay, clock):
    request_publish(client, card)
    for _ in RETRY_DELAYS:
        run_worker_until_killed(fake_ebay, "create_image_from_file")
        clock.shift(LEASE_DURATION)

    run_worker()

    assert card.status is CardStatus.FAILED


@pytest.mark.parametrize("method_name", ["upload_image", "publish_listing"])
def test_worker_that_outlasts_its_lease_adds_no_listing(
    client, card, marketplace, fake_ebay, clock, method_name
):
    def run_successor():
        clock.shift(LEASE_DURATION)
        run_worker()

    with run_after_call(marketplace, method_name, run_successor):
        list_cards(client, card)

    assert_listed_once(fake_ebay, card)


@pytest.mark.parametrize("operation", [*WRITE_OPERATIONS, "get_offers"])
@pytest.mark.parametrize("fault", [Fault.ERROR_AFTER_COMMIT, Fault.TIMEOUT_AFTER_COMMIT])
def test_lasting_failure_after_a_commit_ends_in_one_listing(
    client, card, fake_ebay, clock, operation, fault
):
    fake_ebay.faults.inject(operation, fault, count=7)

    list_cards(client, card)
    run_all_retries(clock)

    assert_listed_once(fake_ebay, card)


def test_rate_limited_card_waits_longer_and_is_listed(client, card, fake_ebay, clock):
    fake_ebay.faults.inject("publish_offer", Fault.RATE_LIMIT, count=None)
    list_cards(client, card)
    fake_ebay.faults.clear()

    clock.shift(RETRY_DELAYS[0])
    run_worker()
    status_after_usual_delay = card.status
    clock.shift(timedelta(minutes=1))
    run_worker()

    assert status_after_usual_delay is CardStatus.PUBLISHING
    assert_listed_once(fake_ebay, card)


def test_retry_does_not_upload_the_photos_again(client, card, fake_ebay, clock):
    start_outage(fake_ebay)
    list_cards(client, card)
    fake_ebay.faults.clear()

    run_all_retries(clock)

    assert len(fake_ebay.get_calls("create_image_from_file")) == 2


def test_partial_result_lists_the_accepted_cards_once(client, user, fake_ebay):
    first_card, refused_card, last_card = (create_ready_card(user) for _ in range(3))
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL, skip_count=1)

    list_cards(client, first_card, refused_card, last_card)

    assert refused_card.status is CardStatus.FAILED
    assert_listed_once(fake_ebay, first_card, last_card)


# eBay documents no 207 for this call, so the default transport replaces the validating one.
@pytest.mark.parametrize("ebay_transport", [None])
def test_207_without_a_listing_id_is_not_taken_for_success(client, card, fake_ebay, clock):
    fake_ebay.faults.inject("publish_offer", EbayError(207, 25001, "A system error has occurred."))

    list_cards(client, card)
    run_all_retries(clock)

    assert_listed_once(fake_ebay, card)


def test_lasting_publish_failure_is_confirmed_and_then_reported(client, card, fake_ebay, clock):
    fake_ebay.faults.inject("publish_offer", Fault.TIMEOUT_BEFORE_COMMIT, count=None)

    list_cards(client, card)
    run_all_retries(clock)

    assert card.status is CardStatus.FAILED
    assert get_progress(client)["items"][0]["failureCode"] == "unavailable"


def test_last_attempt_adopts_a_listing_instead_of_failing(client, card, fake_ebay, clock):
    request_publish(client, card)
    run_worker_until_killed(fake_ebay, "publish_offer")
    start_outage(fake_ebay)
    for _ in RETRY_DELAYS[1:]:
        clock.shift(LEASE_DURATION)
        run_worker()
    fake_ebay.faults.clear()

    clock.shift(LEASE_DURATION)
    run_worker()

    assert_listed_once(fake_ebay, card)


def test_token_revoked_mid_batch_fails_the_rest_until_a_retry(client, user, fake_ebay):
    first_card, *other_cards = (create_ready_card(user) for _ in range(3))
    fake_ebay.faults.inject("publish_offer", fake_ebay.revoke_tokens)
    list_cards(client, first_card, *other_cards)
    failure_codes = [item["failureCode"] for item in get_progress(client)["items"]]

    connect_seller(user, fake_ebay)
    list_cards(client, *other_cards)

    assert failure_codes == ["reauth", "reauth", None]
    assert_listed_once(fake_ebay, first_card, *other_cards)


def test_request_that_commits_after_the_failure_is_adopted(
    user, card, abandoned_content, marketplace, fake_ebay, clock
):
    marketplace.publish_listing(get_seller_credentials(user.id), abandoned_content)

    clock.shift(RECHECK_DELAY)
    run_monitor()

    assert_listed_once(fake_ebay, card)


def test_request_that_commits_after_a_retry_is_ended(
    client, user, card, abandoned_content, marketplace, fake_ebay, clock
):
    list_cards(client, card)
    marketplace.publish_listing(get_seller_credentials(user.id), abandoned_content)

    clock.shift(RECHECK_DELAY)
    run_monitor()

    assert get_live_ids(fake_ebay) == [card.listing_id]
