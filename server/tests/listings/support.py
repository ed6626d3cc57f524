from contextlib import contextmanager
from unittest.mock import patch

import pytest

from dev.fake_ebay import EbayError, Fault
from flipstack.cards.models import Card
from flipstack.database import db
from flipstack.listings.jobs import run_next_task
from flipstack.listings.monitor import check_next_listing
from flipstack.listings.task_queue import RETRY_DELAYS
from tests.support import run_until_idle

TITLE_REFUSAL = EbayError(400, 25002, "A user error has occurred. The title is not allowed.")


class WorkerKilled(BaseException):
    """Stops an attempt as a killed process does: no handler for `Exception` runs."""


def request_preview(client, *cards):
    return client.post("/listings/preview", json={"cardIds": [str(card.id) for card in cards]})


def build_confirmation(client, *cards):
    """Return the publish request that confirms the current preview."""
    preview = request_preview(client, *cards).json
    return {
        "cards": [
            {"cardId": item["card"]["id"], "version": item["card"]["version"]}
            for item in preview["items"]
        ],
        "termsVersion": preview["termsVersion"],
    }


def request_publish(client, *cards):
    return client.post("/listings/publish", json=build_confirmation(client, *cards))


def list_cards(client, *cards):
    """Confirm the cards and run the worker."""
    response = request_publish(client, *cards)
    assert response.status_code == 202, response.json
    run_worker()


def run_worker():
    run_until_idle(run_next_task)


def run_monitor():
    run_until_idle(check_next_listing)


def run_all_retries(clock):
    for delay in RETRY_DELAYS:
        clock.shift(delay)
        run_worker()


def get_progress(client):
    return client.get("/listings/progress").json


def get_blocker_codes(client, card):
    blockers = request_preview(client, card).json["items"][0]["blockers"]
    return [blocker["code"] for blocker in blockers]


def get_live_ids(fake_ebay):
    return [listing.listing_id for listing in fake_ebay.get_active_listings()]


def is_card_deleted(card_id):
    return db.session.query(Card).filter_by(id=card_id).count() == 0


def start_outage(fake_ebay):
    """Fail every listing call, since each one starts by reading the SKU's offers."""
    fake_ebay.faults.inject("get_offers", Fault.ERROR_BEFORE_COMMIT, count=None)


@contextmanager
def run_after_call(marketplace, method_name, callback):
    """Run `callback` once, between the marketplace's answer and the recording of it."""
    method = getattr(marketplace, method_name)
    callbacks = [callback]

    def call_method(*arguments):
        result = method(*arguments)
        if callbacks:
            callbacks.pop()()
        return result

    with patch.object(marketplace, method_name, call_method):
        yield


def kill_worker():
    raise WorkerKilled


def run_worker_until_killed(fake_ebay, operation):
    """Kill the worker after eBay commits `operation` and before its response arrives."""
    fake_ebay.faults.inject(operation, kill_worker)
    with pytest.raises(WorkerKilled):
        run_worker()
    db.session.expire_all()


def publish_with_unknown_outcome(client, card, fake_ebay, *, goes_live):
    """Revoke the grant in the middle of the card's publish, so that its outcome is unknown."""

    def revoke_and_time_out():
        fake_ebay.revoke_tokens()
        raise EbayError(504, 2003, "The gateway timed out.")

    fake_ebay.faults.inject("publish_offer" if goes_live else "create_offer", revoke_and_time_out)
    list_cards(client, card)
