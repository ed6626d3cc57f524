"""500 cards, with a fifth of all eBay calls failing and the workers killed again and again."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from itertools import count
from random import Random

import pytest
from sqlalchemy import insert, select

from dev.ebay import create_marketplace
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db
from flipstack.listing_options import ENVELOPE_CAP_CENTS
from flipstack.listings.task_queue import LEASE_DURATION
from tests.factories import create_card
from tests.listings.support import (
    TITLE_REFUSAL,
    WorkerKilled,
    get_progress,
    request_publish,
    run_monitor,
    run_worker,
)

SEED = 20270110
CARD_COUNT = 500
FAILURE_RATE = 0.2
KILL_COUNT = 24
REFUSAL_COUNT = 5
WORKER_COUNT = 4
MAX_RESTART_COUNT = 30
SHARED_COLUMNS = (
    "user_id",
    "batch_id",
    "player",
    "set_name",
    "sport",
    "front_image_key",
    "back_image_key",
)


@pytest.fixture
def killed_call_indexes():
    """The indexes of the calls after which a worker dies. Each is removed when it has happened."""
    return set(Random(SEED).sample(range(100, 3000), KILL_COUNT))


@pytest.fixture
def marketplace(fake_ebay, killed_call_indexes):
    call_indexes = count()

    def kill_worker_at_chosen_calls(_request, _response):
        if (call_index := next(call_indexes)) in killed_call_indexes:
            killed_call_indexes.remove(call_index)
            raise WorkerKilled

    transport = fake_ebay.create_transport(kill_worker_at_chosen_calls)
    return create_marketplace(fake_ebay, transport=transport, sleep=lambda _seconds: None)


def create_cards(user):
    """The cards share one pair of photos and one INSERT, because 500 factory calls are slow."""
    random, draft = Random(SEED), create_card(user, has_images=True)
    shared_values = {name: getattr(draft, name) for name in SHARED_COLUMNS}
    rows = []
    for index in range(CARD_COUNT):
        price_cents = random.randrange(99, 6000)
        is_auction = random.random() < 0.5
        rows.append(
            {
                **shared_values,
                "scan_index": index,
                "status": CardStatus.READY,
                "title": f"Card {index}",
                "price_cents": price_cents,
                "shipping_method": "envelope" if price_cents < ENVELOPE_CAP_CENTS else "ground",
                "format": "auction" if is_auction else "fixed",
                "promote": not is_auction and random.random() < 0.2,
            }
        )
    cards = db.session.execute(insert(Card).returning(Card.id), rows).all()
    db.session.commit()
    return cards


def run_workers_until_idle_or_killed(app):
    def run_worker_thread(_index):
        with app.app_context(), suppress(WorkerKilled):
            run_worker()

    with ThreadPoolExecutor(WORKER_COUNT) as executor:
        list(executor.map(run_worker_thread, range(WORKER_COUNT)))


def test_every_card_is_listed_once_or_failed_with_a_reason(
    app, client, user, fake_ebay, killed_call_indexes, clock
):
    request_publish(client, *create_cards(user))
    fake_ebay.faults.set_failure_rate(FAILURE_RATE, seed=SEED)
    fake_ebay.faults.inject("publish_offer", TITLE_REFUSAL, count=REFUSAL_COUNT, skip_count=200)

    for _ in range(MAX_RESTART_COUNT):
        run_workers_until_idle_or_killed(app)
        clock.shift(LEASE_DURATION)
        if get_progress(client)["pendingCount"] == 0:
            break
    run_monitor()

    cards = db.session.scalars(select(Card).where(Card.status != CardStatus.IDENTIFIED)).all()
    listed_cards = [card for card in cards if card.status is CardStatus.LISTED]
    failed_cards = [card for card in cards if card.status is CardStatus.FAILED]
    assert not killed_call_indexes
    assert len(listed_cards) + len(failed_cards) == CARD_COUNT
    assert len(listed_cards) >= 0.95 * CARD_COUNT
    assert all(card.error_message for card in failed_cards)
    assert {
        listing.listing_id: (listing.title, listing.price_cents, listing.is_active)
        for listing in fake_ebay.state.listings.values()
    } == {card.listing_id: (card.title, card.price_cents, True) for card in listed_cards}
