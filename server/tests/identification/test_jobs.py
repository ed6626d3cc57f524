from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from dev.fake_identifier import FakeIdentifier
from flipstack.cards.models import Card
from flipstack.cards.states import CardStatus
from flipstack.database import db, get_utc_now
from flipstack.identification import jobs
from flipstack.identification.interfaces import Identification
from tests.factories import create_card, create_user
from tests.support import run_until_idle


class ScriptedIdentifier(FakeIdentifier):
    """Calls each of `side_effects` once, in order, while it identifies a card."""

    def __init__(self):
        super().__init__()
        self.side_effects = []

    def identify_card(self, front_image, back_image):
        result = self.side_effects.pop(0)() if self.side_effects else None
        if isinstance(result, BaseException):
            raise result
        return result or super().identify_card(front_image, back_image)


@pytest.fixture
def identifier():
    return ScriptedIdentifier()


def queue_card(user, **attributes):
    defaults = {"player": "", "set_name": "", "year": None, "identify_due_at": get_utc_now()}
    return create_card(
        user, status=CardStatus.SCANNING, has_images=True, **{**defaults, **attributes}
    )


def update_concurrently(card_id, **values):
    with db.engine.begin() as connection:
        connection.execute(update(Card).where(Card.id == card_id).values(**values))


def test_confident_result_identifies_the_card_and_derives_its_title(user):
    card = queue_card(user)

    run_until_idle(jobs.identify_next_card)

    assert card.status is CardStatus.IDENTIFIED
    assert card.title == "2023 Apex Chrome Mateo Vargas Silver #27 Near Mint"


def test_identified_card_is_queued_for_pricing(user):
    card = queue_card(user)

    run_until_idle(jobs.identify_next_card)

    assert card.pricing_due_at is not None


def test_low_confidence_needs_review(user, client, identifier):
    identifier.confidence = 0.4
    card = queue_card(user)

    run_until_idle(jobs.identify_next_card)

    body = client.get(f"/cards/{card.id}").json
    assert (body["status"], body["confidence"]) == ("needs_review", 0.4)


def test_low_confidence_names_the_uncertain_field_and_its_alternatives(user, client, identifier):
    identifier.confidence = 0.4
    card = queue_card(user)

    run_until_idle(jobs.identify_next_card)

    details = client.get(f"/cards/{card.id}").json["identificationDetails"]
    assert details["reviewReason"].startswith("Check the card number.")
    assert details["fields"]["cardNumber"] == {"confidence": 0.4, "alternatives": ["21", "127"]}


def test_confidence_at_the_threshold_is_identified(user, identifier):
    identifier.confidence = 0.6
    card = queue_card(user)

    run_until_idle(jobs.identify_next_card)

    assert card.status is CardStatus.IDENTIFIED


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [(TimeoutError(), jobs.TIMEOUT_PROBLEM), (RuntimeError(), jobs.FAILURE_PROBLEM)],
)
def test_failure_needs_review_and_the_queue_continues(user, identifier, error, expected_reason):
    identifier.side_effects = [lambda: error]
    failed_card, next_card = queue_card(user), queue_card(user)

    run_until_idle(jobs.identify_next_card)

    assert failed_card.status is CardStatus.NEEDS_REVIEW
    assert failed_card.identification_details["reviewReason"] == expected_reason
    assert next_card.status is CardStatus.IDENTIFIED


def test_unreadable_photos_keep_the_earlier_details(user, identifier):
    identifier.side_effects = [lambda: Identification(problem="The photo is blurry.")]
    card = queue_card(user, player="Cole Brandt")

    run_until_idle(jobs.identify_next_card)

    assert (card.status, card.player) == (CardStatus.NEEDS_REVIEW, "Cole Brandt")


def test_no_transaction_is_open_during_identification(user, identifier):
    transaction_states = []
    identifier.side_effects = [lambda: transaction_states.append(db.session().in_transaction())]
    queue_card(user)

    run_until_idle(jobs.identify_next_card)

    assert transaction_states == [False]


def test_edit_during_identification_is_not_overwritten(user, identifier):
    card = queue_card(user)
    card_id = card.id
    identifier.side_effects = [
        lambda: update_concurrently(card_id, status=CardStatus.READY, player="Cole Brandt")
    ]

    run_until_idle(jobs.identify_next_card)

    assert (card.status, card.player) == (CardStatus.READY, "Cole Brandt")


def test_result_for_a_replaced_photo_is_discarded(user, identifier):
    card = queue_card(user)
    card_id = card.id
    identifier.side_effects = [lambda: update_concurrently(card_id, back_image_key="retake.jpg")]

    run_until_idle(jobs.identify_next_card)

    assert (card.status, card.player) == (CardStatus.SCANNING, "")


def test_card_is_claimed_again_only_after_its_lease_expires(user, identifier):
    identifier.side_effects = [SystemExit]
    card = queue_card(user)
    with pytest.raises(SystemExit):
        run_until_idle(jobs.identify_next_card)

    has_claimed_during_lease = jobs.identify_next_card()
    with time_machine.travel(get_utc_now() + jobs.LEASE_DURATION + timedelta(seconds=1)):
        run_until_idle(jobs.identify_next_card)

    assert not has_claimed_during_lease
    assert card.status is CardStatus.IDENTIFIED


def test_card_that_repeatedly_kills_the_worker_needs_review(user):
    card = queue_card(user, identify_attempt_count=jobs.MAX_ATTEMPT_COUNT)

    run_until_idle(jobs.identify_next_card)

    assert card.status is CardStatus.NEEDS_REVIEW


def test_large_batch_does_not_delay_another_sellers_card(user):
    for _ in range(5):
        queue_card(user)
    later_card = queue_card(create_user())

    jobs.identify_next_card()
    jobs.identify_next_card()

    assert later_card.status is CardStatus.IDENTIFIED
